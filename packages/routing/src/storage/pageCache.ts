import type { Columns, PageSchema } from '../format/columns.js';
import type { SectionLocation } from '../format/header.js';
import type { ByteSource } from '../regionPackage.js';
import { PageReader } from './packageFile.js';
import { SearchMemory } from './searchMemory.js';

interface CacheEntry<Page = object> {
  page: Page;
  /** The entries of the page's section, by page index. */
  sectionEntries: (CacheEntry<Page> | undefined)[];
  pageIndex: number;
  sizeBytes: number;
  queuedEpoch: number;
  usedEpoch: number;
}

export interface PageType<Schema, Page> {
  schema: Schema;
  /** Adds the per-search columns, on the page's first use in an epoch. Returns the same object. */
  activatePage(columns: Columns<Schema>, memory: SearchMemory): Page;
}

/** Estimated heap sizes of a page without its bytes, and of the view of one of its columns. */
const PAGE_OVERHEAD_BYTES = 700;
const COLUMN_OVERHEAD_BYTES = 112;

/**
 * The cache of all sections of a package. It evicts the oldest page that has not been used again
 * (second chance), which approximates least-recently-used without work on a hit. Time is counted in
 * epochs, one per search. Pages hold the search's state, so they are evicted only between operations.
 */
export class PageCache {
  epoch = 1;
  readonly searchMemory = new SearchMemory();
  /** In the order of queueing. */
  private readonly entries = new Set<CacheEntry>();
  private sizeBytes = 0;

  constructor(
    readonly source: ByteSource,
    private readonly maxSizeBytes: number,
  ) {}

  startEpoch(): void {
    this.epoch++;
    this.searchMemory.reset();
  }

  runOperation<Result>(operation: () => Result): Result {
    this.startEpoch();
    try {
      return operation();
    } finally {
      this.trim();
    }
  }

  addEntry(entry: CacheEntry): void {
    entry.sectionEntries[entry.pageIndex] = entry;
    this.entries.add(entry);
    this.sizeBytes += entry.sizeBytes;
  }

  /** A Set's iterator also visits the entries that are queued again meanwhile. */
  private trim(): void {
    for (const entry of this.entries) {
      if (this.sizeBytes + this.searchMemory.sizeBytes <= this.maxSizeBytes) return;
      this.entries.delete(entry);
      if (entry.usedEpoch > entry.queuedEpoch) {
        entry.queuedEpoch = entry.usedEpoch;
        this.entries.add(entry);
      } else {
        entry.sectionEntries[entry.pageIndex] = undefined;
        this.sizeBytes -= entry.sizeBytes;
      }
    }
  }
}

/** The pages of one type, read on first use. */
export class Section<Schema extends PageSchema, Page extends Columns<Schema>> {
  private readonly entries: (CacheEntry<Page> | undefined)[];
  private readonly reader: PageReader<Schema>;
  private readonly overheadBytes: number;

  constructor(
    private readonly cache: PageCache,
    location: SectionLocation,
    private readonly pageType: PageType<Schema, Page>,
  ) {
    this.reader = new PageReader(cache.source, location, pageType.schema);
    this.entries = new Array<undefined>(location.pageCount).fill(undefined);
    this.overheadBytes =
      PAGE_OVERHEAD_BYTES + COLUMN_OVERHEAD_BYTES * Object.keys(pageType.schema).length;
  }

  getPage(pageIndex: number): Page {
    const entry = this.entries[pageIndex];
    if (entry === undefined) return this.loadPage(pageIndex);
    if (entry.usedEpoch !== this.cache.epoch) {
      entry.usedEpoch = this.cache.epoch;
      this.pageType.activatePage(entry.page, this.cache.searchMemory);
    }
    return entry.page;
  }

  private loadPage(pageIndex: number): Page {
    const { cache } = this;
    const { columns, byteLength } = this.reader.readPage(pageIndex);
    const page = this.pageType.activatePage(columns, cache.searchMemory);
    cache.addEntry({
      page,
      sectionEntries: this.entries,
      pageIndex,
      sizeBytes: this.overheadBytes + byteLength,
      queuedEpoch: cache.epoch,
      usedEpoch: cache.epoch,
    });
    return page;
  }
}
