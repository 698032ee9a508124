import FlatQueue from 'flatqueue';

import { getLinkCost, INFINITE_COST } from '../format/costs.js';
import { PAGE_MASK, PAGE_SHIFT } from '../format/layout.js';
import type { Origin } from '../snapping/origins.js';
import { isBlocked } from '../snapping/roadBlocks.js';
import type { Target } from '../snapping/targets.js';
import { getDirectedEdge, getHeadNode, getLink, getOppositeEdge } from '../storage/links.js';
import type { LinkPage } from '../storage/regionData.js';
import {
  getApproachCost,
  getPartialCost,
  type Heuristic,
  type Leg,
  type Path,
  type SearchProblem,
} from './searchProblem.js';
import { getTurnCost, getUTurnCost } from './turnCosts.js';

/** A path from an origin to the head node of a link, or to `target` on that link. */
interface Label {
  page: LinkPage;
  index: number;
  cost: number;
  origin: Origin;
  parent: Label | null;
  target: Target | null;
}

/**
 * A* over links rather than nodes, so that a turn can have a cost or be forbidden. The heuristic is
 * almost exact, so a new label mostly has the same estimate as its parent. The search follows such
 * labels depth-first, and computes the potentials of the side roads only if it must return to them.
 */
export class LinkSearch {
  /** Labels by their estimate: the cost plus the potential. */
  private readonly queue = new FlatQueue<Label>();
  /** Labels whose potential is not computed yet. */
  private readonly newLabels: Label[] = [];
  /** No path costs less than this. */
  private lowerBound = 0;
  private readonly targetsByDirectedEdge = new Map<number, Target[]>();

  constructor(
    private readonly problem: SearchProblem,
    private readonly heuristic: Heuristic,
  ) {
    for (const target of problem.targets) {
      const { directedEdge } = target.link;
      const otherTargets = this.targetsByDirectedEdge.get(directedEdge) ?? [];
      this.targetsByDirectedEdge.set(directedEdge, [...otherTargets, target]);
    }
  }

  /** Returns null if no target is reached within `maxSettledCount` links. */
  findPath(maxSettledCount: number): Path | null {
    for (const origin of this.problem.origins) this.addOrigin(origin);
    let settledCount = 0;
    for (let label; settledCount < maxSettledCount && (label = this.popBestLabel());) {
      if (label.target) return this.createPath(label, label.target);
      if (label.cost > label.page.costs[label.index]) continue;
      this.expandLabel(label);
      settledCount++;
    }
    return null;
  }

  private popBestLabel(): Label | undefined {
    for (let label; (label = this.newLabels.pop());) {
      const potential = label.target
        ? 0
        : this.heuristic.getPotential(getHeadNode(label.page, label.index));
      if (label.cost + potential <= this.lowerBound) return label;
      if (potential < INFINITE_COST) this.queue.push(label, label.cost + potential);
    }
    this.lowerBound = this.queue.peekValue() ?? Infinity;
    return this.queue.pop();
  }

  private addOrigin(origin: Origin): void {
    const { profile, blocks } = this.problem;
    const { link, fraction } = origin;
    const { page, index, directedEdge } = link;
    for (const target of this.targetsByDirectedEdge.get(directedEdge) ?? []) {
      if (target.fraction < fraction) continue;
      if (isBlocked(blocks, directedEdge, fraction, target.fraction)) continue;
      const travelCost = getPartialCost(profile, link, target.fraction - fraction);
      const cost = origin.cost + travelCost + target.cost;
      this.newLabels.push({ page, index, cost, origin, parent: null, target });
    }
    if (isBlocked(blocks, directedEdge, fraction, 1)) return;
    const endCost = profile.endCosts[page.endTypes[index]];
    const cost = origin.cost + getPartialCost(profile, link, 1 - fraction) + endCost;
    this.relaxLink(page, index, cost, origin, null);
  }

  private expandLabel(label: Label): void {
    const { data, profile, blocks } = this.problem;
    const node = getHeadNode(label.page, label.index);
    const forbiddenTurns = label.page.forbiddenTurns[label.index];
    const backEdge = getOppositeEdge(getDirectedEdge(label.page, label.index));
    const page = data.links.getPage(node >> PAGE_SHIFT);
    const { baseDirectedEdge, directedEdgeOffsets, bearings, lengthsM, wayTypes, endTypes } = page;
    const start = page.linkStarts[node & PAGE_MASK];
    const end = page.linkStarts[(node & PAGE_MASK) + 1];
    let backIndex = start;
    while (backIndex < end - 1 && baseDirectedEdge + directedEdgeOffsets[backIndex] !== backEdge)
      backIndex++;

    for (let index = start; index < end; index++) {
      if (profile.costsPerM[wayTypes[index]] === Infinity) continue;
      if ((forbiddenTurns >> (index - start)) & 1) continue;
      const directedEdge = baseDirectedEdge + directedEdgeOffsets[index];
      const turnCost =
        directedEdge === backEdge
          ? getUTurnCost(end - start)
          : getTurnCost(end - start, bearings[backIndex], bearings[index]);
      const entryCost = label.cost + turnCost;
      const targets = this.targetsByDirectedEdge.get(directedEdge);
      if (targets) for (const target of targets) this.relaxTarget(target, entryCost, label);
      if (blocks.size > 0 && isBlocked(blocks, directedEdge, 0, 1)) continue;
      const linkCost = getLinkCost(profile, lengthsM[index], wayTypes[index], endTypes[index]);
      this.relaxLink(page, index, entryCost + linkCost, label.origin, label);
    }
  }

  private relaxLink(
    page: LinkPage,
    index: number,
    cost: number,
    origin: Origin,
    parent: Label | null,
  ): void {
    if (cost >= page.costs[index]) return;
    page.costs[index] = cost;
    this.newLabels.push({ page, index, cost, origin, parent, target: null });
  }

  private relaxTarget(target: Target, entryCost: number, parent: Label): void {
    const { page, index, directedEdge } = target.link;
    if (isBlocked(this.problem.blocks, directedEdge, 0, target.fraction)) return;
    const cost = entryCost + getApproachCost(this.problem.profile, target);
    this.newLabels.push({ page, index, cost, origin: parent.origin, parent, target });
  }

  private createPath(lastLabel: Label, target: Target): Path {
    const { origin, cost } = lastLabel;
    const legs: Leg[] = [];
    for (let label: Label | null = lastLabel; label; label = label.parent) {
      legs.push({
        link: getLink(this.problem.data, label.page, label.index),
        startFraction: label.parent ? 0 : origin.fraction,
        endFraction: label === lastLabel ? target.fraction : 1,
      });
    }
    return { origin, legs: legs.reverse(), cost };
  }
}
