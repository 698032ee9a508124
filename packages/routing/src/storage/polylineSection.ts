import { type Columns, decodeText } from '../format/columns.js';
import type { PolylineSectionLocation } from '../format/header.js';
import {
  BOXES_PER_PAGE,
  getBoxLevelSizes,
  PAGE_MASK,
  PAGE_SHIFT,
  UNITS_PER_DEGREE,
} from '../format/layout.js';
import { BOX_PAGE, POLYLINE_PAGE } from '../format/pageSchemas.js';
import type { Position } from '../route.js';
import { type PageCache, Section } from './pageCache.js';

/** In coordinate units. */
export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface PolylinePage extends Columns<typeof POLYLINE_PAGE> {
  /** Four values per polyline, in the order of `Box`. Valid once `hasBoxes` is true. */
  boxes: Int32Array;
  hasBoxes: boolean;
  names: (string | undefined)[];
}

export type PolylineVisitor = (page: PolylinePage, index: number, id: number) => void;

const VALUES_PER_BOX = 4;

/** Polylines by ID and by location. The spatial index is a packed R-tree over the pages. */
export class PolylineSection {
  private readonly pages: Section<typeof POLYLINE_PAGE, PolylinePage>;
  private readonly boxPages: Section<typeof BOX_PAGE, Columns<typeof BOX_PAGE>>;
  /** The index of each level's first box page, from the lowest level to the root. */
  private readonly levelStarts: number[] = [];
  private readonly isEmpty: boolean;

  constructor(cache: PageCache, location: PolylineSectionLocation) {
    this.pages = new Section(cache, location.pages, {
      schema: POLYLINE_PAGE,
      createPage: (columns) =>
        Object.assign(columns, {
          boxes: new Int32Array(columns.types.length * VALUES_PER_BOX),
          hasBoxes: false,
          names: new Array<string | undefined>(columns.nameStarts.length),
        }),
    });
    this.boxPages = new Section(cache, location.boxes, {
      schema: BOX_PAGE,
      createPage: (columns) => columns,
    });
    this.isEmpty = location.pages.pageCount === 0;
    let levelStart = 0;
    for (const levelSize of getBoxLevelSizes(location.pages.pageCount)) {
      this.levelStarts.push(levelStart);
      levelStart += levelSize;
    }
  }

  getPage(id: number): PolylinePage {
    return this.pages.getPage(id >> PAGE_SHIFT);
  }

  /** The empty string for a polyline without a name. */
  getName(id: number): string {
    const { names, nameIndices, nameStarts, nameCodeUnits } = this.getPage(id);
    const index = nameIndices[id & PAGE_MASK];
    return (names[index] ??= decodeText(nameCodeUnits, nameStarts[index], nameStarts[index + 1]));
  }

  getGeometry(id: number): Position[] {
    const { pointStarts, xs, ys } = this.getPage(id);
    const geometry: Position[] = [];
    const end = pointStarts[(id & PAGE_MASK) + 1];
    for (let point = pointStarts[id & PAGE_MASK]; point < end; point++) {
      geometry.push([xs[point] / UNITS_PER_DEGREE, ys[point] / UNITS_PER_DEGREE]);
    }
    return geometry;
  }

  /** Visits every polyline whose bounding box intersects `box`. */
  visitPolylines(box: Box, visit: PolylineVisitor): void {
    if (!this.isEmpty) this.visitBoxPage(this.levelStarts.length - 1, 0, box, visit);
  }

  private visitBoxPage(level: number, pageIndex: number, box: Box, visit: PolylineVisitor): void {
    const { minX, minY, maxX, maxY } = box;
    const { minXs, minYs, maxXs, maxYs } = this.boxPages.getPage(
      this.levelStarts[level] + pageIndex,
    );
    for (let index = 0, count = minXs.length; index < count; index++) {
      if (minXs[index] > maxX || maxXs[index] < minX) continue;
      if (minYs[index] > maxY || maxYs[index] < minY) continue;
      const childIndex = pageIndex * BOXES_PER_PAGE + index;
      if (level > 0) this.visitBoxPage(level - 1, childIndex, box, visit);
      else this.visitPage(childIndex, box, visit);
    }
  }

  private visitPage(pageIndex: number, box: Box, visit: PolylineVisitor): void {
    const { minX, minY, maxX, maxY } = box;
    const page = this.pages.getPage(pageIndex);
    if (!page.hasBoxes) fillBoxes(page);
    const boxes = page.boxes;
    for (let offset = 0, end = boxes.length; offset < end; offset += VALUES_PER_BOX) {
      if (boxes[offset] > maxX || boxes[offset + 2] < minX) continue;
      if (boxes[offset + 1] > maxY || boxes[offset + 3] < minY) continue;
      const index = offset / VALUES_PER_BOX;
      visit(page, index, (pageIndex << PAGE_SHIFT) + index);
    }
  }
}

function fillBoxes(page: PolylinePage): void {
  const { pointStarts, xs, ys, boxes } = page;
  for (let index = 0, count = page.types.length; index < count; index++) {
    let minX = xs[pointStarts[index]];
    let minY = ys[pointStarts[index]];
    let maxX = minX;
    let maxY = minY;
    for (let point = pointStarts[index] + 1, end = pointStarts[index + 1]; point < end; point++) {
      const x = xs[point];
      const y = ys[point];
      if (x < minX) minX = x;
      else if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      else if (y > maxY) maxY = y;
    }
    const offset = index * VALUES_PER_BOX;
    boxes[offset] = minX;
    boxes[offset + 1] = minY;
    boxes[offset + 2] = maxX;
    boxes[offset + 3] = maxY;
  }
  page.hasBoxes = true;
}
