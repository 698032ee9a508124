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
  /** Four values per polyline, in the order of `Box`. Computed by the first spatial query. */
  boxes: Int32Array | null;
}

/** `[x0, y0, x1, y1, ...]` in coordinate units. */
export type Coordinates = number[];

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
      createPage: (columns) => Object.assign(columns, { boxes: null }),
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
    const { nameIndices, nameStarts, nameCodeUnits } = this.getPage(id);
    const index = nameIndices[id & PAGE_MASK];
    return decodeText(nameCodeUnits, nameStarts[index], nameStarts[index + 1]);
  }

  getCoordinates(id: number): Coordinates {
    return decodeCoordinates(this.getPage(id), id & PAGE_MASK);
  }

  getGeometry(id: number): Position[] {
    const coordinates = this.getCoordinates(id);
    const geometry: Position[] = [];
    for (let index = 0; index < coordinates.length; index += 2) {
      geometry.push([
        coordinates[index] / UNITS_PER_DEGREE,
        coordinates[index + 1] / UNITS_PER_DEGREE,
      ]);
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
    if (!page.boxes) {
      page.boxes = computeBoxes(page);
      this.pages.addColumn(pageIndex, page.boxes);
    }
    const boxes = page.boxes;
    for (let offset = 0, end = boxes.length; offset < end; offset += VALUES_PER_BOX) {
      if (boxes[offset] > maxX || boxes[offset + 2] < minX) continue;
      if (boxes[offset + 1] > maxY || boxes[offset + 3] < minY) continue;
      const index = offset / VALUES_PER_BOX;
      visit(page, index, (pageIndex << PAGE_SHIFT) + index);
    }
  }
}

/** A route needs few of a page's polylines, so their points stay encoded until here. */
function decodeCoordinates(page: PolylinePage, index: number): Coordinates {
  const { pointBytes, byteStarts } = page;
  const coordinates = [page.firstXs[index], page.firstYs[index]];
  const end = byteStarts[index + 1];
  for (let position = byteStarts[index], count = 2; position < end; count++) {
    let byte = pointBytes[position++];
    let value = byte;
    for (let weight = 128; byte > 127; weight *= 128) {
      byte = pointBytes[position++];
      value += (byte - 1) * weight;
    }
    coordinates[count] = coordinates[count - 2] + (value & 1 ? ~(value >> 1) : value >> 1);
  }
  return coordinates;
}

function computeBoxes(page: PolylinePage): Int32Array {
  const boxes = new Int32Array(page.types.length * VALUES_PER_BOX);
  for (let offset = 0; offset < boxes.length; offset += VALUES_PER_BOX) {
    const coordinates = decodeCoordinates(page, offset / VALUES_PER_BOX);
    for (let axis = 0; axis < 2; axis++) {
      let min = coordinates[axis];
      let max = min;
      for (let index = axis + 2, count = coordinates.length; index < count; index += 2) {
        const value = coordinates[index];
        if (value < min) min = value;
        else if (value > max) max = value;
      }
      boxes[offset + axis] = min;
      boxes[offset + axis + 2] = max;
    }
  }
  return boxes;
}
