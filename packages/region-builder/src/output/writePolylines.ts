import {
  BOX_PAGE,
  BOXES_PER_PAGE,
  getBoxLevelSizes,
  POLYLINE_PAGE,
  type PolylineSectionLocation,
  type SectionLocation,
} from '@downwind/routing/format';
import { PbfWriter } from 'pbf';

import type { Features } from '../extraction/extract.js';
import type { Polyline, PolylineStore } from '../extraction/polylineStore.js';
import type { RoadGraph } from '../graph/roadGraph.js';
import { getSpatialOrder } from '../graph/spatialOrder.js';
import { appendCodeUnits, createColumns, type PageColumns } from './columnEncoder.js';
import type { PackageWriter } from './packageWriter.js';
import { getPageCount, getPageRange } from './pageRanges.js';

type Page = PageColumns<typeof POLYLINE_PAGE>;
type Boxes = PageColumns<typeof BOX_PAGE>;

export function writeEdges(
  writer: PackageWriter,
  polylines: PolylineStore,
  graph: RoadGraph,
  connectivity: Uint8Array,
): PolylineSectionLocation {
  return writePolylines(writer, graph.edgeCount, (page, edge) => {
    const forwardType = graph.wayTypes[2 * edge];
    const isForwardClosed = graph.wayTypeTable[forwardType].access === 'closed';
    page.types.push(isForwardClosed ? graph.wayTypes[2 * edge + 1] : forwardType);
    page.startNodes.push(graph.tailNodes[2 * edge]);
    page.connectivity.push(connectivity[edge]);
    return polylines.getPolyline(graph.addresses[edge]);
  });
}

export function writeFeatures(
  writer: PackageWriter,
  polylines: PolylineStore,
  features: Features,
): PolylineSectionLocation {
  const order = getSpatialOrder(features.xs.toArray(), features.ys.toArray());
  return writePolylines(writer, order.length, (page, id) => {
    page.types.push(features.types.values[order[id]]);
    return polylines.getPolyline(features.addresses.values[order[id]]);
  });
}

/** `appendAttributes` adds the item's attributes to the page and returns its polyline. */
function writePolylines(
  writer: PackageWriter,
  itemCount: number,
  appendAttributes: (page: Page, id: number) => Polyline,
): PolylineSectionLocation {
  const pageBoxes = createColumns(BOX_PAGE);
  const pages = writer.writeSection(POLYLINE_PAGE, getPageCount(itemCount), (pageIndex) => {
    const page = createColumns(POLYLINE_PAGE);
    const [start, end] = getPageRange(pageIndex, itemCount);
    const polylines: Polyline[] = [];
    for (let id = start; id < end; id++) polylines.push(appendAttributes(page, id));
    fillPoints(page, polylines);
    fillNames(page, polylines);
    const boxes = createColumns(BOX_PAGE);
    for (const { xs, ys } of polylines)
      appendUnion(boxes, { minXs: xs, minYs: ys, maxXs: xs, maxYs: ys });
    appendUnion(pageBoxes, boxes);
    return page;
  });
  return { pages, boxes: writeBoxTree(writer, pageBoxes) };
}

function fillPoints(page: Page, polylines: Polyline[]): void {
  const writer = new PbfWriter();
  page.byteStarts.push(0);
  for (const { xs, ys } of polylines) {
    page.firstXs.push(xs[0]);
    page.firstYs.push(ys[0]);
    for (let point = 1; point < xs.length; point++) {
      writer.writeSVarint(xs[point] - xs[point - 1]);
      writer.writeSVarint(ys[point] - ys[point - 1]);
    }
    page.byteStarts.push(writer.pos);
  }
  page.pointBytes = writer.finish();
}

function fillNames(page: Page, polylines: Polyline[]): void {
  const names = [...new Set(polylines.map(({ name }) => name))];
  page.nameIndices = polylines.map(({ name }) => names.indexOf(name));
  page.nameStarts.push(0);
  for (const name of names) {
    appendCodeUnits(page.nameCodeUnits, name);
    page.nameStarts.push(page.nameCodeUnits.length);
  }
}

/** Writes the levels from the lowest to the root. */
function writeBoxTree(writer: PackageWriter, leafBoxes: Boxes): SectionLocation {
  const pages: Boxes[] = [];
  let childBoxes = leafBoxes;
  for (const levelSize of getBoxLevelSizes(leafBoxes.minXs.length)) {
    const levelBoxes = createColumns(BOX_PAGE);
    for (let pageIndex = 0; pageIndex < levelSize; pageIndex++) {
      const page = sliceBoxes(childBoxes, pageIndex * BOXES_PER_PAGE, BOXES_PER_PAGE);
      pages.push(page);
      appendUnion(levelBoxes, page);
    }
    childBoxes = levelBoxes;
  }
  return writer.writeSection(BOX_PAGE, pages.length, (pageIndex) => pages[pageIndex]);
}

function sliceBoxes({ minXs, minYs, maxXs, maxYs }: Boxes, start: number, count: number): Boxes {
  const slice = (values: number[]): number[] => values.slice(start, start + count);
  return { minXs: slice(minXs), minYs: slice(minYs), maxXs: slice(maxXs), maxYs: slice(maxYs) };
}

function appendUnion(unions: Boxes, boxes: Boxes): void {
  unions.minXs.push(boxes.minXs.reduce((min, value) => Math.min(min, value)));
  unions.minYs.push(boxes.minYs.reduce((min, value) => Math.min(min, value)));
  unions.maxXs.push(boxes.maxXs.reduce((max, value) => Math.max(max, value)));
  unions.maxYs.push(boxes.maxYs.reduce((max, value) => Math.max(max, value)));
}
