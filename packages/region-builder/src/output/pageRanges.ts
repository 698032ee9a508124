import { ITEMS_PER_PAGE } from '@downwind/routing/format';

export function getPageCount(itemCount: number): number {
  return Math.ceil(itemCount / ITEMS_PER_PAGE);
}

/** The first item of a page, and the item after its last. */
export function getPageRange(pageIndex: number, itemCount: number): [start: number, end: number] {
  const start = pageIndex * ITEMS_PER_PAGE;
  return [start, Math.min(itemCount, start + ITEMS_PER_PAGE)];
}
