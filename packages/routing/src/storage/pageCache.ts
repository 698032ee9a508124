import type { Columns, PageSchema } from '../format/columns.js';
import type { SectionLocation } from '../format/header.js';
import type { ByteSource } from '../regionPackage.js';
import { PageReader } from './packageFile.js';

interface CacheEntry {
  section: Pick<Section<PageSchema, object>, 'epochs' | 'evictPage'>;
  pageIndex: number;
  sizeBytes: number;
}

export interface PageType<Schema, Page> {
  schema: Schema;
  /** Adds derived and per-search columns to the stored ones. */
  createPage(columns: Columns<Schema>): Page;
  /** Clears the per-search columns, on the page's first use in an epoch. */
  resetPage?(page: Page): void;
}

/** Estimated heap size of a typed array without its elements. */
const COLUMN_OVERHEAD_BYTES = 112;
/** Evicting below the limit makes the sort in `trim` rare. */
const FILL_RATIO_AFTER_TRIM = 0.75;

/**
 * The least-recently-used cache of all sections of a package. Time is counted in epochs, one per
 * search. Pages hold the search's state, so they are evicted only between operations.
 */
export class PageCache {
  epoch = 1;
  private entries: CacheEntry[] = [];
  private sizeBytes = 0;

  constructor(
    readonly source: ByteSource,
    private readonly maxSizeBytes: number,
  ) {}

  startEpoch(): void {
    this.epoch++;
  }

  runOperation<Result>(operation: () => Result): Result {
    this.startEpoch();
    try {
      return operation();
    } finally {
      if (this.sizeBytes > this.maxSizeBytes) this.trim();
    }
  }

  addEntry(entry: CacheEntry): void {
    this.entries.push(entry);
    this.sizeBytes += entry.sizeBytes;
  }

  private trim(): void {
    const getEpoch = (entry: CacheEntry): number => entry.section.epochs[entry.pageIndex];
    this.entries.sort((first, second) => getEpoch(first) - getEpoch(second));
    let evictedCount = 0;
    while (this.sizeBytes > this.maxSizeBytes * FILL_RATIO_AFTER_TRIM) {
      const { section, pageIndex, sizeBytes } = this.entries[evictedCount++];
      section.evictPage(pageIndex);
      this.sizeBytes -= sizeBytes;
    }
    this.entries = this.entries.slice(evictedCount);
  }
}

/** The pages of one type, decoded on first use. */
export class Section<Schema extends PageSchema, Page extends object> {
  /** The epoch of each page's last use; 0 for a page that is not cached. */
  readonly epochs: Float64Array;
  private readonly pages: (Page | undefined)[];
  private readonly reader: PageReader<Schema>;

  constructor(
    private readonly cache: PageCache,
    location: SectionLocation,
    private readonly pageType: PageType<Schema, Page>,
  ) {
    this.reader = new PageReader(cache.source, location, pageType.schema);
    this.epochs = new Float64Array(location.pageCount);
    this.pages = new Array<Page | undefined>(location.pageCount).fill(undefined);
  }

  getPage(pageIndex: number): Page {
    const page = this.pages[pageIndex];
    if (page !== undefined && this.epochs[pageIndex] === this.cache.epoch) return page;
    return this.activatePage(pageIndex, page ?? this.loadPage(pageIndex));
  }

  evictPage(pageIndex: number): void {
    this.pages[pageIndex] = undefined;
    this.epochs[pageIndex] = 0;
  }

  private activatePage(pageIndex: number, page: Page): Page {
    this.epochs[pageIndex] = this.cache.epoch;
    this.pageType.resetPage?.(page);
    return page;
  }

  private loadPage(pageIndex: number): Page {
    const page = this.pageType.createPage(this.reader.readPage(pageIndex));
    this.pages[pageIndex] = page;
    this.cache.addEntry({ section: this, pageIndex, sizeBytes: getPageSizeBytes(page) });
    return page;
  }
}

function getPageSizeBytes(page: object): number {
  let sizeBytes = 0;
  for (const column of Object.values(page)) {
    sizeBytes += COLUMN_OVERHEAD_BYTES + (ArrayBuffer.isView(column) ? column.byteLength : 0);
  }
  return sizeBytes;
}
