import type { Columns, PageSchema } from '../format/columns.js';
import type { SectionLocation } from '../format/header.js';
import type { ByteSource } from '../regionPackage.js';
import { PageReader } from './packageFile.js';

interface CacheEntry {
  section: Pick<Section<PageSchema, object>, 'epochs' | 'evictPage'>;
  pageIndex: number;
  queuedEpoch: number;
  sizeBytes: number;
}

export interface PageType<Schema, Page> {
  schema: Schema;
  /** Adds derived and per-search columns to the stored ones. */
  createPage(columns: Columns<Schema>): Page;
  /** Clears the per-search columns, on the page's first use in an epoch. */
  resetPage?(page: Page): void;
}

/** Estimated heap sizes of a typed array without its elements, and of a page without its columns. */
const COLUMN_OVERHEAD_BYTES = 112;
const PAGE_OVERHEAD_BYTES = 700;

/**
 * The cache of all sections of a package. It evicts the oldest page that has not been used again
 * (second chance), which approximates least-recently-used without work on a hit. Time is counted in
 * epochs, one per search. Pages hold the search's state, so they are evicted only between operations.
 */
export class PageCache {
  epoch = 1;
  /** In the order of queueing. */
  private readonly entries = new Set<CacheEntry>();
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
      this.trim();
    }
  }

  /** Adds the entry if it is new. */
  growEntry(entry: CacheEntry, sizeBytes: number): void {
    this.entries.add(entry);
    entry.sizeBytes += sizeBytes;
    this.sizeBytes += sizeBytes;
  }

  /** A Set's iterator also visits the entries that are queued again meanwhile. */
  private trim(): void {
    for (const entry of this.entries) {
      if (this.sizeBytes <= this.maxSizeBytes) return;
      this.entries.delete(entry);
      const usedEpoch = entry.section.epochs[entry.pageIndex];
      if (usedEpoch > entry.queuedEpoch) {
        entry.queuedEpoch = usedEpoch;
        this.entries.add(entry);
      } else {
        entry.section.evictPage(entry.pageIndex);
        this.sizeBytes -= entry.sizeBytes;
      }
    }
  }
}

/** The pages of one type, decoded on first use. */
export class Section<Schema extends PageSchema, Page extends object> {
  /** The epoch of each page's last use; 0 for a page that is not cached. */
  readonly epochs: Float64Array;
  private readonly pages: (Page | undefined)[];
  private readonly entries = new Map<number, CacheEntry>();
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

  /** Counts a column that was added to a cached page after its creation. */
  addColumn(pageIndex: number, column: ArrayBufferView): void {
    const entry = this.entries.get(pageIndex);
    if (entry) this.cache.growEntry(entry, COLUMN_OVERHEAD_BYTES + column.byteLength);
  }

  evictPage(pageIndex: number): void {
    this.entries.delete(pageIndex);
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
    const entry = { section: this, pageIndex, queuedEpoch: this.cache.epoch, sizeBytes: 0 };
    this.entries.set(pageIndex, entry);
    this.cache.growEntry(entry, getPageSizeBytes(page));
    return page;
  }
}

function getPageSizeBytes(page: object): number {
  let sizeBytes = PAGE_OVERHEAD_BYTES;
  for (const column of Object.values(page)) {
    sizeBytes += COLUMN_OVERHEAD_BYTES + (ArrayBuffer.isView(column) ? column.byteLength : 0);
  }
  return sizeBytes;
}
