import { UNITS_PER_DEGREE } from './format/layout.js';
import { getDistanceM } from './geometry.js';
import type { ByteSource } from './regionPackage.js';
import type { RouteRequest } from './route.js';
import { LinkSearch } from './search/linkSearch.js';
import { type PathSearch, planPath, searchWithHierarchy } from './search/planPath.js';
import type { Path, SearchProblem } from './search/searchProblem.js';
import { getEdge, getNodeLinks, isReversed } from './storage/links.js';
import { openRegionData, type RegionData } from './storage/regionData.js';

/** Both methods throw like `RegionPackage.findRoute`. Their results must be equal. */
export interface CostComparison {
  /** The cost of the route that `findRoute` returns. */
  getCost(request: RouteRequest): number;
  /** The cost that A* finds with a straight-line heuristic, without the hierarchy or a limit. */
  getReferenceCost(request: RouteRequest): number;
}

/** Keeps the heuristic a lower bound although link lengths are rounded. */
const ROUNDING_ALLOWANCE = 0.95;

/** For tests and benchmarks: verifies the hierarchy against a search that does not use it. */
export function openCostComparison(source: ByteSource): CostComparison {
  const data = openRegionData(source, Infinity);
  const getPathCost = (request: RouteRequest, searchPath: PathSearch): number =>
    data.cache.runOperation(() => planPath(data, request, searchPath).cost);
  return {
    getCost: (request) => getPathCost(request, searchWithHierarchy),
    getReferenceCost: (request) => getPathCost(request, searchWithStraightLine),
  };
}

function searchWithStraightLine(problem: SearchProblem, { to }: RouteRequest): Path | null {
  const minCostPerM = Math.min(...problem.profile.costsPerM) * ROUNDING_ALLOWANCE;
  const getPotential = (node: number): number =>
    Math.floor(minCostPerM * getNodeDistanceM(problem.data, node, to));
  return new LinkSearch(problem, { getPotential }).findPath(Infinity);
}

function getNodeDistanceM(data: RegionData, node: number, to: RouteRequest['to']): number {
  const [{ directedEdge }] = getNodeLinks(data, node);
  const coordinates = data.edges.getCoordinates(getEdge(directedEdge));
  const index = isReversed(directedEdge) ? coordinates.length - 2 : 0;
  const point = {
    lon: coordinates[index] / UNITS_PER_DEGREE,
    lat: coordinates[index + 1] / UNITS_PER_DEGREE,
  };
  return getDistanceM(point, to);
}
