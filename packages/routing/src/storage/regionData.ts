import type { Columns } from '../format/columns.js';
import { type CostTable, createCostTable, INFINITE_COST } from '../format/costs.js';
import type { PackageHeader } from '../format/header.js';
import { ITEMS_PER_PAGE } from '../format/layout.js';
import { HIERARCHY_PAGE, LINK_PAGE } from '../format/pageSchemas.js';
import type { ByteSource } from '../regionPackage.js';
import { PROFILES } from '../route.js';
import { readHeader } from './packageFile.js';
import { PageCache, type PageType, Section } from './pageCache.js';
import { PolylineSection } from './polylineSection.js';

export interface LinkPage extends Columns<typeof LINK_PAGE> {
  /** Per search: the lowest known cost from the origin to the end of each link. */
  costs: Int32Array;
}

export interface HierarchyPage extends Columns<typeof HIERARCHY_PAGE> {
  /** Per search: the cost from each vertex to a target over downward arcs only. */
  downwardCosts: Int32Array;
  /** Per search: the cost from each vertex to a target, or `~lowerBound` while that is unknown. */
  potentials: Int32Array;
}

export type HierarchySection = Section<typeof HIERARCHY_PAGE, HierarchyPage>;

export interface ProfileData extends CostTable {
  profileIndex: number;
  hierarchy: HierarchySection;
}

/** The sections of an open package. */
export interface RegionData {
  header: PackageHeader;
  cache: PageCache;
  links: Section<typeof LINK_PAGE, LinkPage>;
  edges: PolylineSection;
  lines: PolylineSection;
  places: PolylineSection;
  /** In the order of `PROFILES`. */
  profiles: ProfileData[];
}

const UNKNOWN_POTENTIAL = ~0;
/** With the header and the page tables of a state, a package then holds less than 32 MB. */
const DEFAULT_CACHE_SIZE_BYTES = 30_000_000;

const LINK_PAGE_TYPE: PageType<typeof LINK_PAGE, LinkPage> = {
  schema: LINK_PAGE,
  activatePage(columns, memory) {
    const page = columns as LinkPage;
    page.costs = memory.createArray(page.lengthsM.length, INFINITE_COST);
    return page;
  },
};

const HIERARCHY_PAGE_TYPE: PageType<typeof HIERARCHY_PAGE, HierarchyPage> = {
  schema: HIERARCHY_PAGE,
  activatePage(columns, memory) {
    const page = columns as HierarchyPage;
    page.downwardCosts = memory.createArray(ITEMS_PER_PAGE, INFINITE_COST);
    page.potentials = memory.createArray(ITEMS_PER_PAGE, UNKNOWN_POTENTIAL);
    return page;
  },
};

export function openRegionData(
  source: ByteSource,
  cacheSizeBytes = DEFAULT_CACHE_SIZE_BYTES,
): RegionData {
  if (!(cacheSizeBytes >= 0)) {
    throw new RangeError(`cacheSizeBytes must be at least 0, received ${cacheSizeBytes}`);
  }
  const header = readHeader(source);
  const cache = new PageCache(source, cacheSizeBytes);
  return {
    header,
    cache,
    links: new Section(cache, header.links, LINK_PAGE_TYPE),
    edges: new PolylineSection(cache, header.edges),
    lines: new PolylineSection(cache, header.lines),
    places: new PolylineSection(cache, header.places),
    profiles: PROFILES.map((profile, profileIndex) => ({
      ...createCostTable(header, profileIndex),
      profileIndex,
      hierarchy: new Section(cache, header.hierarchies[profile], HIERARCHY_PAGE_TYPE),
    })),
  };
}
