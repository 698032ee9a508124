import { isInBoundary } from '../boundary.js';
import { getDistanceM } from '../geometry.js';
import {
  MAX_BLOCKED_POINTS,
  MAX_EXCLUDED_ACCESS_POINTS,
  PROFILES,
  type RouteRequest,
  RoutingError,
} from '../route.js';
import { MAX_SNAP_DISTANCE_M } from '../snapping/candidates.js';
import { findOrigins } from '../snapping/origins.js';
import { findRoadBlocks } from '../snapping/roadBlocks.js';
import { ALL_TARGETS, findTargets, NEAREST_TARGETS } from '../snapping/targets.js';
import type { RegionData } from '../storage/regionData.js';
import { removeEnclosedTargets } from './enclosure.js';
import { HierarchyHeuristic } from './hierarchyHeuristic.js';
import { LinkSearch } from './linkSearch.js';
import type { Path, SearchProblem } from './searchProblem.js';

export type PathSearch = (problem: SearchProblem, request: RouteRequest) => Path | null;

/** Ends a search whose targets are cut off in a way that the hierarchy does not know. */
const BASE_SETTLED_LIMIT = 100_000;
const SETTLED_LIMIT_PER_KM = 200;

export function searchWithHierarchy(problem: SearchProblem, request: RouteRequest): Path | null {
  const targets = problem.blocks.size > 0 ? removeEnclosedTargets(problem) : problem.targets;
  const reducedProblem = { ...problem, targets };
  const distanceKm = getDistanceM(request.from, request.to) / 1000;
  const heuristic = new HierarchyHeuristic(reducedProblem, distanceKm);
  const search = new LinkSearch(reducedProblem, heuristic);
  return search.findPath(BASE_SETTLED_LIMIT + SETTLED_LIMIT_PER_KM * distanceKm);
}

/** Snaps both ends of the request and finds the cheapest path. Throws a `RoutingError`. */
export function planPath(data: RegionData, request: RouteRequest, searchPath: PathSearch): Path {
  assertValidRequest(request);
  for (const parameter of ['from', 'to'] as const) {
    if (!isInBoundary(request[parameter], data.header.boundary)) {
      throw new RoutingError(
        'no_road_data',
        `${parameter} is outside region ${data.header.region}`,
      );
    }
  }
  const profile = data.profiles[PROFILES.indexOf(request.profile)];
  const origins = findOrigins(data, profile, request.from);
  if (origins.length === 0) throw createNoRoadError('from', request);
  const targets = findTargets(data, profile, request, NEAREST_TARGETS);
  if (targets.length === 0 && !request.excludedAccessPoints?.length) {
    throw createNoRoadError('to', request);
  }
  const blocks = findRoadBlocks(data.edges, request.blockedPoints ?? []);
  let path = searchPath({ data, profile, origins, targets, blocks }, request);

  // The nearest targets can belong to another main network, such as an island's.
  if (!path && blocks.size === 0) {
    // A new epoch clears the search state of each page when it is next requested, so the origins
    // must be found again too.
    data.cache.startEpoch();
    const allTargets = findTargets(data, profile, request, ALL_TARGETS);
    const freshOrigins = findOrigins(data, profile, request.from);
    path = searchPath(
      { data, profile, origins: freshOrigins, targets: allTargets, blocks },
      request,
    );
  }
  if (!path) throw new RoutingError('no_route', `No route exists for profile ${request.profile}`);
  return path;
}

function createNoRoadError(parameter: string, { profile }: RouteRequest): RoutingError {
  return new RoutingError(
    'no_road_data',
    `No way for profile ${profile} is within ${MAX_SNAP_DISTANCE_M} m of ${parameter}`,
  );
}

function assertValidRequest(request: RouteRequest): void {
  const { profile, from, blockedPoints, excludedAccessPoints } = request;
  if (!PROFILES.includes(profile)) {
    throw new RangeError(`profile must be one of ${PROFILES.join(', ')}, received ${profile}`);
  }
  if (!Number.isFinite(from.headingDeg ?? 0)) {
    throw new RangeError(`from.headingDeg must be finite, received ${from.headingDeg}`);
  }
  assertValidPoints('blockedPoints', blockedPoints, MAX_BLOCKED_POINTS);
  assertValidPoints('excludedAccessPoints', excludedAccessPoints, MAX_EXCLUDED_ACCESS_POINTS);
}

function assertValidPoints(
  parameter: string,
  points: RouteRequest['blockedPoints'] = [],
  maxCount: number,
): void {
  if (points.length > maxCount) {
    throw new RangeError(
      `${parameter} must have at most ${maxCount} entries, received ${points.length}`,
    );
  }
  if (!points.every(({ lat, lon }) => Math.abs(lat) < 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(`${parameter} must have valid coordinates`);
  }
}
