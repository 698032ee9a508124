import { INFINITE_COST } from '@downwind/routing/format';

import type { CostFunction, RoadGraph } from '../graph/roadGraph.js';
import type { ProgressReporter } from '../progress.js';

/** The values of an arc in `ArcGraph.arcs`. */
export const NEIGHBOR = 0;
export const OUT_COST = 1;
export const IN_COST = 2;
export const ARC_SIZE = 3;

/** Room for the arc lists that outgrow their capacity, as a multiple of the initial size. */
const RESERVE_FACTOR = 2;

/**
 * The graph under contraction. Both nodes of a pair hold an arc with the costs of both directions.
 * A contracted node keeps its arcs, which are then its upward arcs in the hierarchy.
 */
export class ArcGraph {
  readonly nodeCount: number;
  /** Replaced when it grows. The operating system commits no memory for its unused end. */
  arcs: Int32Array;
  readonly degrees: Int32Array;
  /** In arcs. */
  private readonly starts: Int32Array;
  private readonly capacities: Int32Array;
  private usedArcCount: number;

  constructor(graph: RoadGraph, getCost: CostFunction, progress: ProgressReporter) {
    const { nodeCount, outgoing, tailNodes } = graph;
    this.nodeCount = nodeCount;
    this.starts = outgoing.starts.slice(0, nodeCount);
    this.capacities = this.starts.map((start, node) => outgoing.starts[node + 1] - start);
    this.degrees = new Int32Array(nodeCount);
    this.usedArcCount = tailNodes.length;
    this.arcs = new Int32Array(tailNodes.length * RESERVE_FACTOR * ARC_SIZE);
    for (let directedEdge = 0; directedEdge < tailNodes.length; directedEdge++) {
      progress.reportIteration(directedEdge, tailNodes.length);
      const from = tailNodes[directedEdge];
      const to = tailNodes[directedEdge ^ 1];
      const cost = getCost(directedEdge);
      if (cost < INFINITE_COST && from !== to) this.addArc(from, to, cost);
    }
  }

  /** The index in `arcs` of the node's first arc. */
  getStart(node: number): number {
    return this.starts[node] * ARC_SIZE;
  }

  getEnd(node: number): number {
    return (this.starts[node] + this.degrees[node]) * ARC_SIZE;
  }

  /** Keeps an existing arc that is cheaper. */
  addArc(from: number, to: number, cost: number): void {
    const outIndex = this.findOrAppendArc(from, to) + OUT_COST;
    const inIndex = this.findOrAppendArc(to, from) + IN_COST;
    if (cost < this.arcs[outIndex]) this.arcs[outIndex] = this.arcs[inIndex] = cost;
  }

  /** Removes the arcs that lead to `node`, but not its own. */
  detachNode(node: number): void {
    const arcs = this.arcs;
    for (let arc = this.getStart(node), end = this.getEnd(node); arc < end; arc += ARC_SIZE) {
      const neighbor = arcs[arc + NEIGHBOR];
      const removedArc = this.findArc(neighbor, node);
      const lastArc = this.getEnd(neighbor) - ARC_SIZE;
      for (let field = 0; field < ARC_SIZE; field++)
        arcs[removedArc + field] = arcs[lastArc + field];
      this.degrees[neighbor]--;
    }
  }

  private findArc(node: number, neighbor: number): number {
    for (let arc = this.getStart(node), end = this.getEnd(node); arc < end; arc += ARC_SIZE) {
      if (this.arcs[arc + NEIGHBOR] === neighbor) return arc;
    }
    return -1;
  }

  private findOrAppendArc(node: number, neighbor: number): number {
    const existingArc = this.findArc(node, neighbor);
    if (existingArc >= 0) return existingArc;
    if (this.degrees[node] === this.capacities[node]) this.moveToLargerList(node);
    const arc = this.getEnd(node);
    this.arcs[arc + NEIGHBOR] = neighbor;
    this.arcs[arc + OUT_COST] = this.arcs[arc + IN_COST] = INFINITE_COST;
    this.degrees[node]++;
    return arc;
  }

  private moveToLargerList(node: number): void {
    const capacity = 2 * this.capacities[node];
    const requiredLength = (this.usedArcCount + capacity) * ARC_SIZE;
    if (requiredLength > this.arcs.length) {
      const arcs = new Int32Array(Math.ceil(requiredLength * 1.5));
      arcs.set(this.arcs);
      this.arcs = arcs;
    }
    this.arcs.copyWithin(this.usedArcCount * ARC_SIZE, this.getStart(node), this.getEnd(node));
    this.starts[node] = this.usedArcCount;
    this.capacities[node] = capacity;
    this.usedArcCount += capacity;
  }
}
