import { INFINITE_COST } from '@downwind/routing/format';
import FlatQueue from 'flatqueue';

import { ARC_SIZE, type ArcGraph, IN_COST, NEIGHBOR, OUT_COST } from './arcGraph.js';

export interface Shortcut {
  from: number;
  to: number;
  cost: number;
}

/** Finds the shortcuts that keep all distances when a node is removed. */
export class ShortcutFinder {
  private readonly queue = new FlatQueue<number>();
  /** `INFINITE_COST` everywhere between searches. */
  private readonly costs: Int32Array;
  private readonly reachedNodes: number[] = [];

  constructor(private readonly graph: ArcGraph) {
    this.costs = new Int32Array(graph.nodeCount).fill(INFINITE_COST);
  }

  /** A search that gives up at `maxSettledCount` nodes adds a needless shortcut, never a wrong one. */
  findShortcuts(node: number, maxSettledCount: number): Shortcut[] {
    const { graph, costs } = this;
    const arcs = graph.arcs;
    const start = graph.getStart(node);
    const end = graph.getEnd(node);
    const shortcuts: Shortcut[] = [];
    for (let inArc = start; inArc < end; inArc += ARC_SIZE) {
      const from = arcs[inArc + NEIGHBOR];
      const inCost = arcs[inArc + IN_COST];
      if (inCost === INFINITE_COST) continue;
      this.searchWitnesses(from, node, inCost, maxSettledCount);
      for (let outArc = start; outArc < end; outArc += ARC_SIZE) {
        const to = arcs[outArc + NEIGHBOR];
        const cost = inCost + arcs[outArc + OUT_COST];
        if (cost < costs[to]) shortcuts.push({ from, to, cost });
      }
      this.clearSearch();
    }
    return shortcuts;
  }

  /** Dijkstra from `from` that avoids `node`, while a path through `node` may still be beaten. */
  private searchWitnesses(
    from: number,
    node: number,
    inCost: number,
    maxSettledCount: number,
  ): void {
    const { graph, costs, queue, reachedNodes } = this;
    const arcs = graph.arcs;
    costs[from] = 0;
    reachedNodes.push(from);
    queue.push(from, 0);
    let maxCost = this.getMaxUnbeatenCost(node, inCost);
    for (let settledCount = 0; settledCount < maxSettledCount;) {
      const cost = queue.peekValue();
      if (cost === undefined || cost >= maxCost) return;
      const current = queue.pop() as number;
      if (cost > costs[current]) continue;
      settledCount++;
      let isNeighborOfNode = false;
      const end = graph.getEnd(current);
      for (let arc = graph.getStart(current); arc < end; arc += ARC_SIZE) {
        const neighbor = arcs[arc + NEIGHBOR];
        const neighborCost = cost + arcs[arc + OUT_COST];
        if (neighbor === node) isNeighborOfNode = true;
        else if (neighborCost <= maxCost && neighborCost < costs[neighbor]) {
          costs[neighbor] = neighborCost;
          reachedNodes.push(neighbor);
          queue.push(neighbor, neighborCost);
        }
      }
      if (isNeighborOfNode) maxCost = this.getMaxUnbeatenCost(node, inCost);
    }
  }

  /** The highest cost of a path through `node` that has no witness yet, or 0. */
  private getMaxUnbeatenCost(node: number, inCost: number): number {
    const { graph, costs } = this;
    const arcs = graph.arcs;
    let maxCost = 0;
    for (let arc = graph.getStart(node), end = graph.getEnd(node); arc < end; arc += ARC_SIZE) {
      const cost = inCost + arcs[arc + OUT_COST];
      if (cost > maxCost && cost < costs[arcs[arc + NEIGHBOR]]) maxCost = cost;
    }
    return maxCost;
  }

  private clearSearch(): void {
    for (let node; (node = this.reachedNodes.pop()) !== undefined;)
      this.costs[node] = INFINITE_COST;
    this.queue.clear();
  }
}
