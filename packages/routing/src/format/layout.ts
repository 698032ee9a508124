/** Constants of the package file. docs/package-format.md describes the whole format. */

export const PACKAGE_FORMAT_VERSION = 2;

/** "DWND" in ASCII, read as a little-endian integer. */
export const PACKAGE_MAGIC = 0x444e5744;

/** Byte offsets within the fixed-size start of the file. */
export const PREAMBLE = { magic: 0, version: 4, fileSize: 8, headerReference: 16 } as const;
export const PREAMBLE_BYTES = 32;

/** Byte offsets within a page reference. `offset` is a float64, so it can exceed 4 GiB. */
export const PAGE_REFERENCE = { offset: 0, length: 8, checksum: 12 } as const;
export const PAGE_REFERENCE_BYTES = 16;

export const MAX_PAGE_BYTES = 16 * 1024 * 1024;

/** Item `id` (a node, vertex, edge or line) is item `id & PAGE_MASK` of page `id >> PAGE_SHIFT`. */
export const PAGE_SHIFT = 7;
export const ITEMS_PER_PAGE = 1 << PAGE_SHIFT;
export const PAGE_MASK = ITEMS_PER_PAGE - 1;

export const BOXES_PER_PAGE = 16;
/** A box is `minX`, `minY`, `maxX` and `maxY` in the cells of its page's grid, one byte each. */
export const VALUES_PER_BOX = 4;
export const GRID_CELL_COUNT = 256;

/** Coordinates `x` (longitude) and `y` (latitude) are integers in these units, about 0.1 m. */
export const UNITS_PER_DEGREE = 1e6;

/** Bearings are stored in steps of a full circle, so that each takes one byte. */
export const BEARING_STEPS = 128;
export const DEGREES_PER_BEARING_STEP = 360 / BEARING_STEPS;

/** Page counts of a box tree's levels, from the level above the leaf pages to the root. */
export function getBoxLevelSizes(leafPageCount: number): number[] {
  const pageCount = Math.ceil(leafPageCount / BOXES_PER_PAGE);
  return pageCount > 1 ? [pageCount, ...getBoxLevelSizes(pageCount)] : [pageCount];
}

const CHECKSUM_PRIME = 4_294_967_291;
const CHECKSUM_BASE_WEIGHT = 1_000_003;

/**
 * A Fletcher checksum: a sum of the words, each with its own weight, modulo a prime. Its two
 * additions per word are three times faster on Hermes than a multiplicative hash. `pageIndex` is the
 * seed, so that a valid page is rejected at another index.
 */
export function getPageChecksum(words: Int32Array, pageIndex: number): number {
  let sum = pageIndex + 1;
  let sumOfSums = 0;
  for (let index = 0, count = words.length; index < count; index++) {
    sum += words[index];
    sumOfSums += sum;
  }
  return (((sum % CHECKSUM_PRIME) * CHECKSUM_BASE_WEIGHT + sumOfSums) % CHECKSUM_PRIME) | 0;
}
