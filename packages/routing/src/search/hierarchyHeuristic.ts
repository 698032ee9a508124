import FlatQueue from 'flatqueue';

import { COST_PER_SECOND, INFINITE_COST } from '../format/costs.js';
import { ITEMS_PER_PAGE, PAGE_MASK, PAGE_SHIFT } from '../format/layout.js';
import type { HierarchyPage, HierarchySection } from '../storage/regionData.js';
import { getApproachCost, type Heuristic, type SearchProblem } from './searchProblem.js';

/** A generous guess of a route's cost. If it is too low, the search only takes longer. */
const EXPECTED_BASE_COST = 300 * COST_PER_SECOND;
const EXPECTED_COST_PER_KM = 180 * COST_PER_SECOND;

/**
 * CH-Potentials (Strasser and Zeitz, 2021): the exact cost to the nearest target in the graph
 * without turn costs, turn restrictions and blocks. Every shortest path in a contraction hierarchy
 * goes up and then down. A backward search from the targets computes the downward halves, and
 * `getPotential` adds the upward halves on demand. Both stop at `costLimit`, which rises when a
 * potential reaches it, so a short route leaves most of the hierarchy's top unvisited.
 */
export class HierarchyHeuristic implements Heuristic {
  private readonly hierarchy: HierarchySection;
  private readonly queue = new FlatQueue<number>();
  /** Every downward cost below this is final. */
  private costLimit = 0;

  /** `distanceKm` is the straight-line distance from the origin to the targets. */
  constructor({ profile, targets }: SearchProblem, distanceKm: number) {
    this.hierarchy = profile.hierarchy;
    for (const target of targets) {
      const { downwardCosts } = this.hierarchy.getPage(target.tailNode >> PAGE_SHIFT);
      const cost = getApproachCost(profile, target);
      if (cost >= downwardCosts[target.tailNode & PAGE_MASK]) continue;
      downwardCosts[target.tailNode & PAGE_MASK] = cost;
      this.queue.push(target.tailNode, cost);
    }
    const minTargetCost = this.queue.peekValue() ?? 0;
    this.raiseCostLimit(minTargetCost + EXPECTED_BASE_COST + EXPECTED_COST_PER_KM * distanceKm);
  }

  getPotential(node: number): number {
    const page = this.hierarchy.getPage(node >> PAGE_SHIFT);
    const knownPotential = page.potentials[node & PAGE_MASK];
    if (knownPotential >= 0) return knownPotential;
    for (;;) {
      const potential = this.computePotential(page, node & PAGE_MASK);
      if (potential < this.costLimit || this.costLimit === INFINITE_COST) return potential;
      this.raiseCostLimit(2 * this.costLimit);
    }
  }

  private raiseCostLimit(minCostLimit: number): void {
    let cost;
    while ((cost = this.queue.peekValue()) !== undefined && cost < minCostLimit) {
      this.settleVertex(this.queue.pop() as number, cost);
    }
    this.costLimit = cost ?? INFINITE_COST;
  }

  /**
   * Returns at most `costLimit`. The recursion depth is at most the number of levels in the
   * hierarchy. Here and below, an arc within the page needs no call, which matters without a JIT.
   */
  private computePotential(page: HierarchyPage, index: number): number {
    const { costLimit } = this;
    const { arcStarts, upperPages, upperVertices, upCosts } = page;
    const downwardCost = page.downwardCosts[index];
    let potential = downwardCost < costLimit ? downwardCost : costLimit;
    for (let arc = arcStarts[index], end = arcStarts[index + 1]; arc < end; arc++) {
      const upCost = upCosts[arc] - 1;
      // The arcs are sorted by `upCost`.
      if (upCost < 0 || upCost >= potential) break;
      const upper = upperVertices[arc];
      const upperPage =
        upper < ITEMS_PER_PAGE ? page : this.hierarchy.getPage(upperPages[upper >> PAGE_SHIFT]);
      let upperPotential = upperPage.potentials[upper & PAGE_MASK];
      if (upperPotential < 0) {
        const lowerBound = ~upperPotential;
        if (upCost + lowerBound >= potential) continue;
        upperPotential = this.computePotential(upperPage, upper & PAGE_MASK);
      }
      if (upCost + upperPotential < potential) potential = upCost + upperPotential;
    }
    page.potentials[index] = potential < costLimit ? potential : ~costLimit;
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
