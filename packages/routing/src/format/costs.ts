import type { PackageHeader, ProfileCosts } from './header.js';

/** Costs are integers, so that the builder's and the reader's sums are identical. */
export const COST_PER_SECOND = 5;

/** Stands for "no path" in 32-bit arrays. The sum of two costs cannot overflow. */
export const INFINITE_COST = 0x3fffffff;

/** One profile's costs by way type and end type; `Infinity` where it cannot pass. */
export interface CostTable {
  costsPerM: Float64Array;
  endCosts: Float64Array;
}

export function createCostTable(
  { wayTypes, endTypes }: Pick<PackageHeader, 'wayTypes' | 'endTypes'>,
  profileIndex: number,
): CostTable {
  const selectCost = (costs: ProfileCosts): number => costs[profileIndex] ?? Infinity;
  return {
    costsPerM: new Float64Array(wayTypes.map((wayType) => selectCost(wayType.costsPerM))),
    endCosts: new Float64Array(endTypes.map((endType) => selectCost(endType.costs))),
  };
}

/** The cost of a whole link, including its head node. `lengthM` is at least 1. */
export function getLinkCost(
  table: CostTable,
  lengthM: number,
  wayType: number,
  endType: number,
): number {
  return Math.ceil(lengthM * table.costsPerM[wayType]) + table.endCosts[endType];
}
