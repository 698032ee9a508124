import {
  POLYLINE_PAGE,
  type PolylineSectionLocation,
  VALUES_PER_BOX,
} from '@downwind/routing/format';
import { PbfWriter } from 'pbf';

import type { Features } from '../extraction/extract.js';
import type { Polyline, PolylineStore } from '../extraction/polylineStore.js';
import type { RoadGraph } from '../graph/roadGraph.js';
import { getSpatialOrder } from '../graph/spatialOrder.js';
import { type Box, fillBoxes, getBox, writeBoxTree } from './boxTree.js';
import { appendCodeUnits, createColumns, type PageColumns } from './columnEncoder.js';
import type { PackageWriter } from './packageWriter.js';
import { getPageCount, getPageRange } from './pageRanges.js';

type Page = PageColumns<typeof POLYLINE_PAGE>;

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
    const startNode = graph.tailNodes[2 * edge];
    if (page.startNodeOffsets.length === 0) page.baseNode = startNode;
    page.startNodeOffsets.push(startNode - page.baseNode);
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
  const pageBoxes: Box[] = [];
  const pages = writer.writeSection(POLYLINE_PAGE, getPageCount(itemCount), (pageIndex) => {
    const page = createColumns(POLYLINE_PAGE);
    const [start, end] = getPageRange(pageIndex, itemCount);
    const polylines: Polyline[] = [];
    for (let id = start; id < end; id++) polylines.push(appendAttributes(page, id));
    pageBoxes.push(
      fillBoxes(
        page,
        polylines.map(({ xs, ys }) => getBox(xs, ys)),
      ),
    );
    fillPoints(page, polylines);
    fillNames(page, polylines);
    return page;
  });
  return { pages, boxes: writeBoxTree(writer, pageBoxes) };
}

function fillPoints(page: Page, polylines: Polyline[]): void {
  const writer = new PbfWriter();
  page.byteStarts.push(0);
  polylines.forEach(({ xs, ys }, index) => {
    const cornerX = page.gridX + page.boxes[index * VALUES_PER_BOX] * page.cellSize;
    const cornerY = page.gridY + page.boxes[index * VALUES_PER_BOX + 1] * page.cellSize;
    for (let point = 0; point < xs.length; point++) {
      writer.writeSVarint(xs[point] - (point > 0 ? xs[point - 1] : cornerX));
      writer.writeSVarint(ys[point] - (point > 0 ? ys[point - 1] : cornerY));
    }
    page.byteStarts.push(writer.pos);
  });
  page.pointBytes = Array.from(writer.finish());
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
