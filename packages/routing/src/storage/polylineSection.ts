import { type Columns, decodeText } from '../format/columns.js';
import type { PolylineSectionLocation } from '../format/header.js';
import {
  BOXES_PER_PAGE,
  getBoxLevelSizes,
  PAGE_MASK,
  PAGE_SHIFT,
  UNITS_PER_DEGREE,
  VALUES_PER_BOX,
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

type BoxPage = Columns<typeof BOX_PAGE>;
export type PolylinePage = Columns<typeof POLYLINE_PAGE>;

/** `[x0, y0, x1, y1, ...]` in coordinate units. */
export type Coordinates = number[];

export type PolylineVisitor = (page: PolylinePage, index: number, id: number) => void;

/** Polylines by ID and by location. The spatial index is a packed R-tree over the pages. */
export class PolylineSection {
  private readonly pages: Section<typeof POLYLINE_PAGE, PolylinePage>;
  private readonly boxPages: Section<typeof BOX_PAGE, BoxPage>;
  /** The index of each level's first box page, from the lowest level to the root. */
  private readonly levelStarts: number[] = [];
  private readonly isEmpty: boolean;

  constructor(cache: PageCache, location: PolylineSectionLocation) {
    this.pages = new Section(cache, location.pages, {
      schema: POLYLINE_PAGE,
      activatePage: (columns) => columns,
    });
    this.boxPages = new Section(cache, location.boxes, {
      schema: BOX_PAGE,
      activatePage: (columns) => columns,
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

  /** Visits every polyline whose bounding box intersects `box`, and some that are just outside. */
  visitPolylines(box: Box, visit: PolylineVisitor): void {
    if (!this.isEmpty) this.visitBoxPage(this.levelStarts.length - 1, 0, box, visit);
  }

  private visitBoxPage(level: number, pageIndex: number, box: Box, visit: PolylineVisitor): void {
    const page = this.boxPages.getPage(this.levelStarts[level] + pageIndex);
    for (const index of findIntersectingBoxes(page, box)) {
      const childIndex = pageIndex * BOXES_PER_PAGE + index;
      if (level > 0) this.visitBoxPage(level - 1, childIndex, box, visit);
      else this.visitPage(childIndex, box, visit);
    }
  }

  private visitPage(pageIndex: number, box: Box, visit: PolylineVisitor): void {
    const page = this.pages.getPage(pageIndex);
    for (const index of findIntersectingBoxes(page, box)) {
      visit(page, index, (pageIndex << PAGE_SHIFT) + index);
    }
  }
}

function findIntersectingBoxes({ gridX, gridY, cellSize, boxes }: BoxPage, box: Box): number[] {
  const minX = Math.floor((box.minX - gridX) / cellSize);
  const minY = Math.floor((box.minY - gridY) / cellSize);
  const maxX = Math.floor((box.maxX - gridX) / cellSize);
  const maxY = Math.floor((box.maxY - gridY) / cellSize);
  const indices: number[] = [];
  for (let offset = 0, end = boxes.length; offset < end; offset += VALUES_PER_BOX) {
    if (boxes[offset] > maxX || boxes[offset + 2] < minX) continue;
    if (boxes[offset + 1] > maxY || boxes[offset + 3] < minY) continue;
    indices.push(offset / VALUES_PER_BOX);
  }
  return indices;
}

/** A route needs few of a page's polylines, so their points stay encoded until here. */
function decodeCoordinates(page: PolylinePage, index: number): Coordinates {
  const { pointBytes, byteStarts, boxes, cellSize } = page;
  const coordinates: Coordinates = [];
  // The values alternate between the axes, so each step applies to the one before the last.
  let secondLast = page.gridX + boxes[index * VALUES_PER_BOX] * cellSize;
  let last = page.gridY + boxes[index * VALUES_PER_BOX + 1] * cellSize;
  const end = byteStarts[index + 1];
  for (let position = byteStarts[index], count = 0; position < end; count++) {
    let byte = pointBytes[position++];
    let value = byte;
    // Subtracting 1 from a byte cancels the continuation bit of the byte before it.
    for (let weight = 128; byte > 127; weight *= 128) {
      byte = pointBytes[position++];
      value += (byte - 1) * weight;
    }
    const coordinate = secondLast + (value & 1 ? ~(value >> 1) : value >> 1);
    coordinates[count] = coordinate;
    secondLast = last;
    last = coordinate;
  }
  return coordinates;
}
