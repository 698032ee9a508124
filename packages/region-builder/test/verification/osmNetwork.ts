import type { LatLon } from '@downwind/routing';
import Flatbush from 'flatbush';

import { type OsmData, type OsmNode, type OsmWay, readOsmPbf } from '../../src/index.js';
import type { Direction } from './tagRules.js';

/** A move between two consecutive nodes of a way. */
export interface Step {
  way: OsmWay;
  direction: Direction;
  from: OsmNode;
  to: OsmNode;
}

/** Reads every highway and ferry, also those that no profile may use. */
export function readOsmData(path: string): OsmData {
  const data: OsmData = { nodes: [], ways: [], relations: [] };
  readOsmPbf(path, {
    onWay(way) {
      if (way.tags.highway !== undefined || way.tags.route === 'ferry') data.ways.push(way);
    },
    onRelation: (relation) => data.relations.push(relation),
  });
  const nodeIds = new Set<number>();
  for (const way of data.ways) for (const id of way.nodeIds) nodeIds.add(id);
  readOsmPbf(path, {
    onNode(id, lat, lon, tags) {
      if (nodeIds.has(id)) data.nodes.push({ id, lat, lon, tags });
    },
  });
  return data;
}

/** Finds steps by node and by position, in both directions and whatever the tags allow. */
export class OsmNetwork {
  private readonly nodes: Map<number, OsmNode>;
  private readonly waysByNodeId = new Map<number, OsmWay[]>();
  private readonly stepsByNodeId = new Map<number, Step[]>();
  private readonly wayIndex: Flatbush;

  constructor(readonly data: OsmData) {
    this.nodes = new Map(data.nodes.map((node) => [node.id, node]));
    this.wayIndex = new Flatbush(data.ways.length);
    for (const way of data.ways) {
      const nodes = way.nodeIds.flatMap((id) => this.nodes.get(id) ?? []);
      const [lons, lats] = [nodes.map((node) => node.lon), nodes.map((node) => node.lat)];
      this.wayIndex.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
      for (const id of new Set(way.nodeIds)) {
        this.waysByNodeId.set(id, [...(this.waysByNodeId.get(id) ?? []), way]);
      }
    }
    this.wayIndex.finish();
  }

  getStepsFrom(nodeId: number): Step[] {
    const cachedSteps = this.stepsByNodeId.get(nodeId);
    if (cachedSteps) return cachedSteps;
    const steps: Step[] = [];
    this.stepsByNodeId.set(nodeId, steps);
    for (const way of this.waysByNodeId.get(nodeId) ?? []) {
      // A closed way has its first node twice.
      for (const index of new Set([way.nodeIds.indexOf(nodeId), way.nodeIds.lastIndexOf(nodeId)])) {
        steps.push(...this.getStepsAt(way, index));
      }
    }
    return steps;
  }

  /** All steps of the ways whose bounding box contains the point. */
  getStepsNear({ lat, lon }: LatLon): Step[] {
    const marginDeg = 1e-5;
    return this.wayIndex
      .search(lon - marginDeg, lat - marginDeg, lon + marginDeg, lat + marginDeg)
      .map((index) => this.data.ways[index])
      .flatMap((way) => way.nodeIds.flatMap((_, index) => this.getStepsAt(way, index)));
  }

  private getStepsAt(way: OsmWay, index: number): Step[] {
    const [previous, from, next] = [index - 1, index, index + 1].map((nodeIndex) =>
      this.nodes.get(way.nodeIds[nodeIndex]),
    );
    const steps: Step[] = [];
    if (from && next) steps.push({ way, direction: 'forward', from, to: next });
    if (from && previous) steps.push({ way, direction: 'backward', from, to: previous });
    return steps;
  }
}
