import type { Origin } from '../snapping/origins.js';
import type { RoadBlocks } from '../snapping/roadBlocks.js';
import type { Target } from '../snapping/targets.js';
import type { Link } from '../storage/links.js';
import type { ProfileData, RegionData } from '../storage/regionData.js';

export interface SearchProblem {
  data: RegionData;
  profile: ProfileData;
  origins: Origin[];
  targets: Target[];
  blocks: RoadBlocks;
}

export interface Heuristic {
  /** A lower bound of the cost from `node` to a target; `INFINITE_COST` if it has no path. */
  getPotential(node: number): number;
}

/** The driven part of a link. Only a path's first and last leg can be partial. */
export interface Leg {
  link: Link;
  startFraction: number;
  endFraction: number;
}

export interface Path {
  origin: Origin;
  legs: Leg[];
  /** Includes the penalties and the off-network costs at both ends. */
  cost: number;
}

/** The cost of `fraction` of an open link, without its head node. */
export function getPartialCost(profile: ProfileData, link: Link, fraction: number): number {
  return Math.ceil(fraction * link.lengthM * profile.costsPerM[link.page.wayTypes[link.index]]);
}

/** The cost from the target's tail node to the balloon. */
export function getApproachCost(profile: ProfileData, target: Target): number {
  return getPartialCost(profile, target.link, target.fraction) + target.cost;
}
