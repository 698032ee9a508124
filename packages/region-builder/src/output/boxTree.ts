import {
  BOX_PAGE,
  BOXES_PER_PAGE,
  getBoxLevelSizes,
  GRID_CELL_COUNT,
  type SectionLocation,
} from '@downwind/routing/format';

import { createColumns, type PageColumns } from './columnEncoder.js';
import type { PackageWriter } from './packageWriter.js';

type BoxPage = PageColumns<typeof BOX_PAGE>;

/** In coordinate units. */
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export function getBox(xs: number[], ys: number[]): Box {
  const box: Box = [xs[0], ys[0], xs[0], ys[0]];
  for (let index = 1; index < xs.length; index++) {
    box[0] = Math.min(box[0], xs[index]);
    box[1] = Math.min(box[1], ys[index]);
    box[2] = Math.max(box[2], xs[index]);
    box[3] = Math.max(box[3], ys[index]);
  }
  return box;
}

/** Stores `boxes` in the cells of a grid over their union, and returns the union. */
export function fillBoxes(page: BoxPage, boxes: Box[]): Box {
  const union = boxes.reduce(getUnion);
  const [gridX, gridY, maxX, maxY] = union;
  const cellSize = Math.floor(Math.max(maxX - gridX, maxY - gridY) / GRID_CELL_COUNT) + 1;
  Object.assign(page, { gridX, gridY, cellSize });
  for (const box of boxes) {
    box.forEach((value, index) =>
      page.boxes.push(Math.floor((value - union[index % 2]) / cellSize)),
    );
  }
  return union;
}

/** Writes the levels from the lowest to the root. */
export function writeBoxTree(writer: PackageWriter, leafBoxes: Box[]): SectionLocation {
  const pages: BoxPage[] = [];
  let childBoxes = leafBoxes;
  for (const levelSize of getBoxLevelSizes(leafBoxes.length)) {
    const levelBoxes: Box[] = [];
    for (let pageIndex = 0; pageIndex < levelSize; pageIndex++) {
      const page = createColumns(BOX_PAGE);
      const start = pageIndex * BOXES_PER_PAGE;
      levelBoxes.push(fillBoxes(page, childBoxes.slice(start, start + BOXES_PER_PAGE)));
      pages.push(page);
    }
    childBoxes = levelBoxes;
  }
  return writer.writeSection(BOX_PAGE, pages.length, (pageIndex) => pages[pageIndex]);
}

function getUnion(first: Box, second: Box): Box {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}
