import FlatQueue from 'flatqueue';

import { PAGE_MASK, PAGE_SHIFT } from '../format/layout.js';
import { type HierarchySection, UNKNOWN_POTENTIAL } from '../storage/regionData.js';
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
      this.lowerDownwardCost(target.tailNode, getApproachCost(profile, target));
    }
    this.searchBackward();
  }

  /** The recursion depth is at most the number of levels in the hierarchy. */
  getPotential(vertex: number): number {
    const page = this.hierarchy.getPage(vertex >> PAGE_SHIFT);
    const index = vertex & PAGE_MASK;
    const knownPotential = page.potentials[index];
    if (knownPotential !== UNKNOWN_POTENTIAL) return knownPotential;

    const { arcStarts, upperVertices, upCosts } = page;
    let potential = page.downwardCosts[index];
    for (let arc = arcStarts[index], end = arcStarts[index + 1]; arc < end; arc++) {
      if (upCosts[arc] >= potential) continue;
      const cost = upCosts[arc] + this.getPotential(upperVertices[arc]);
      if (cost < potential) potential = cost;
    }
    page.potentials[index] = potential;
    return potential;
  }

  private searchBackward(): void {
    const queue = this.queue;
    for (let cost; (cost = queue.peekValue()) !== undefined;) {
      const vertex = queue.pop() as number;
      const { arcStarts, upperVertices, downCosts, downwardCosts } = this.hierarchy.getPage(
        vertex >> PAGE_SHIFT,
      );
      const index = vertex & PAGE_MASK;
      if (cost > downwardCosts[index]) continue;
      for (let arc = arcStarts[index], end = arcStarts[index + 1]; arc < end; arc++) {
        this.lowerDownwardCost(upperVertices[arc], cost + downCosts[arc]);
      }
    }
  }

  private lowerDownwardCost(vertex: number, cost: number): void {
    const { downwardCosts } = this.hierarchy.getPage(vertex >> PAGE_SHIFT);
    if (cost >= downwardCosts[vertex & PAGE_MASK]) return;
    downwardCosts[vertex & PAGE_MASK] = cost;
    this.queue.push(vertex, cost);
  }
}
