import FlatQueue from 'flatqueue';

import { ITEMS_PER_PAGE, PAGE_MASK, PAGE_SHIFT } from '../format/layout.js';
import {
  type HierarchyPage,
  type HierarchySection,
  UNKNOWN_POTENTIAL,
} from '../storage/regionData.js';
import { getApproachCost, type Heuristic, type SearchProblem } from './searchProblem.js';

/**
 * CH-Potentials (Strasser and Zeitz, 2021): the exact cost to the nearest target in the graph
 * without turn costs, turn restrictions and blocks. Every shortest path in a contraction hierarchy
 * goes up and then down. The constructor computes the downward halves from the targets, and
 * `getPotential` adds the upward halves on demand.
 */
export class HierarchyHeuristic implements Heuristic {
  private readonly hierarchy: HierarchySection;
  private readonly queue = new FlatQueue<number>();

  constructor({ profile, targets }: SearchProblem) {
    this.hierarchy = profile.hierarchy;
    for (const target of targets) {
      const { downwardCosts } = this.hierarchy.getPage(target.tailNode >> PAGE_SHIFT);
      const cost = getApproachCost(profile, target);
      if (cost >= downwardCosts[target.tailNode & PAGE_MASK]) continue;
      downwardCosts[target.tailNode & PAGE_MASK] = cost;
      this.queue.push(target.tailNode, cost);
    }
    for (let cost; (cost = this.queue.peekValue()) !== undefined;) {
      this.settleVertex(this.queue.pop() as number, cost);
    }
  }

  getPotential(node: number): number {
    const page = this.hierarchy.getPage(node >> PAGE_SHIFT);
    const potential = page.potentials[node & PAGE_MASK];
    return potential === UNKNOWN_POTENTIAL
      ? this.computePotential(page, node & PAGE_MASK)
      : potential;
  }

  /**
   * The recursion depth is at most the number of levels in the hierarchy. Here and below, an arc
   * within the page needs no call, which matters without a JIT.
   */
  private computePotential(page: HierarchyPage, index: number): number {
    const { arcStarts, upperPages, upperVertices, upCosts } = page;
    let potential = page.downwardCosts[index];
    for (let arc = arcStarts[index], end = arcStarts[index + 1]; arc < end; arc++) {
      const upCost = upCosts[arc] - 1;
      // The arcs are sorted by `upCost`.
      if (upCost < 0 || upCost >= potential) break;
      const upper = upperVertices[arc];
      const upperPage =
        upper < ITEMS_PER_PAGE ? page : this.hierarchy.getPage(upperPages[upper >> PAGE_SHIFT]);
      let upperPotential = upperPage.potentials[upper & PAGE_MASK];
      if (upperPotential === UNKNOWN_POTENTIAL) {
        upperPotential = this.computePotential(upperPage, upper & PAGE_MASK);
      }
      if (upCost + upperPotential < potential) potential = upCost + upperPotential;
    }
    page.potentials[index] = potential;
    return potential;
  }

  /** One step of Dijkstra's algorithm, backward over the downward arcs. */
  private settleVertex(vertex: number, cost: number): void {
    const index = vertex & PAGE_MASK;
    const page = this.hierarchy.getPage(vertex >> PAGE_SHIFT);
    if (cost > page.downwardCosts[index]) return;
    const { arcStarts, upperPages, upperVertices, upCosts, downCostOffsets } = page;
    for (let arc = arcStarts[index], end = arcStarts[index + 1]; arc < end; arc++) {
      const upper = upperVertices[arc];
      const upperPageIndex = upperPages[upper >> PAGE_SHIFT];
      const upperIndex = upper & PAGE_MASK;
      const { downwardCosts } =
        upper < ITEMS_PER_PAGE ? page : this.hierarchy.getPage(upperPageIndex);
      const knownCost = downwardCosts[upperIndex];
      const upCost = upCosts[arc] - 1;
      // Stalling: a cheaper path over an upper vertex shows that no shortest path descends here.
      if (upCost >= 0 && knownCost + upCost < cost) return;
      const downCost = upCost + downCostOffsets[arc];
      if (downCost < 0 || cost + downCost >= knownCost) continue;
      downwardCosts[upperIndex] = cost + downCost;
      this.queue.push((upperPageIndex << PAGE_SHIFT) + upperIndex, cost + downCost);
    }
  }
}
