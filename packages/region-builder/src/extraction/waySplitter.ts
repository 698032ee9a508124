import type { RoadClass } from '@downwind/routing/format';

import type { OsmTags, OsmWay } from '../osm/osmTypes.js';
import { getLineTypeIndex, getRoadClass, getWayName } from '../roadModel/wayTypes.js';
import type { Extract } from './extract.js';
import { getBearingSteps, getOffsetsM } from './measurePolyline.js';
import type { NodeTable } from './nodeTable.js';
import type { Polyline } from './polylineStore.js';
import { WayTypeTable } from './wayTypeTable.js';

/** Short lines have tight bounding boxes, which keeps the spatial queries small. */
const MAX_LINE_SEGMENT_COUNT = 32;

/** Turns ways into the edges and lines of an extract. */
export class WaySplitter {
  private readonly wayTypes: WayTypeTable;

  constructor(
    private readonly extract: Extract,
    private readonly nodes: NodeTable,
  ) {
    this.wayTypes = new WayTypeTable(extract.wayTypes);
  }

  addWay({ nodeIds, tags }: OsmWay): void {
    const roadClass = getRoadClass(tags);
    const lineType = getLineTypeIndex(tags);
    if (!roadClass && lineType < 0) return;
    const name = getWayName(tags);
    for (const nodeIndices of this.getLocatedRuns(nodeIds)) {
      const xs = nodeIndices.map((index) => this.nodes.getX(index));
      const ys = nodeIndices.map((index) => this.nodes.getY(index));
      if (roadClass) this.addEdges({ name, xs, ys }, nodeIndices, tags, roadClass);
      if (lineType >= 0) this.addLines({ name, xs, ys }, lineType);
    }
  }

  /** A way that leaves the extract falls into runs of nodes that have a location. */
  private getLocatedRuns(nodeIds: number[]): number[][] {
    let run: number[] = [];
    const runs = [run];
    for (const id of nodeIds) {
      const index = this.nodes.findIndex(id);
      if (!this.nodes.hasLocation(index)) runs.push((run = []));
      else if (run.length === 0 || index !== run[run.length - 1]) run.push(index);
    }
    return runs.filter(({ length }) => length > 1);
  }

  private addLines(polyline: Polyline, lineType: number): void {
    const pointCount = polyline.xs.length;
    for (let start = 0; start < pointCount - 1; start += MAX_LINE_SEGMENT_COUNT) {
      const end = Math.min(pointCount, start + MAX_LINE_SEGMENT_COUNT + 1);
      this.extract.lines.addFeature(lineType, polyline, start, end);
    }
  }

  private addEdges(
    polyline: Polyline,
    nodeIndices: number[],
    tags: OsmTags,
    roadClass: RoadClass,
  ): void {
    const { edges, polylines } = this.extract;
    const offsetsM = getOffsetsM(polyline);
    const lastPoint = nodeIndices.length - 1;
    const [forwardType, backwardType] = this.wayTypes.getIndices(
      tags,
      roadClass,
      offsetsM[lastPoint],
    );
    const addDirection = (wayType: number, from: number, to: number): void => {
      edges.tailNodes.push(this.nodes.getOrCreateJunction(nodeIndices[from]));
      edges.wayTypes.push(wayType);
      edges.bearings.push(getBearingSteps(polyline, offsetsM, from, to));
    };
    for (let start = 0, end = 1; end <= lastPoint; end++) {
      if (end < lastPoint && !this.nodes.splitsRoad(nodeIndices[end])) continue;
      edges.addresses.push(polylines.addPolyline(polyline, start, end + 1));
      edges.lengthsM.push(Math.max(1, Math.round(offsetsM[end] - offsetsM[start])));
      addDirection(forwardType, start, end);
      addDirection(backwardType, end, start);
      start = end;
    }
  }
}
