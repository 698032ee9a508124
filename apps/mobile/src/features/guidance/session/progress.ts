import {
  getDistanceM,
  getTurnAngleDeg,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import {
  getPointOnSegment,
  getSegmentsInRange,
  type GuidedRoute,
  type RoutePoint,
  type Segment,
} from './guidedRoute';
import { getDrivingHeadingDeg, isUnconfirmedJump, type Vehicle } from './vehicle';

/** The last point at which the vehicle was on the route, or the route's start. */
export interface Progress extends RoutePoint {
  /** Index of the next step in `GuidedRoute.steps`. */
  stepIndex: number;
  furthestDistanceM: number;
  /** The vehicle's distance from `point`; null if its last reliable fix was off the route. */
  offsetM: number | null;
  /** How far the vehicle may have driven since it was at `point`. */
  unmatchedDistanceM: number;
}

const MAX_ROUTE_OFFSET_M = 40;
const MAX_FOLLOWING_OFFSET_M = 25;
const MAX_FOLLOWING_HEADING_ERROR_DEG = 75;

const LOOKBEHIND_M = 20;
const LOOKAHEAD_M = 200;
/** Bounds the work per fix during a long excursion. */
const MAX_UNMATCHED_DISTANCE_M = 10_000;
/** Assumed during a gap between fixes, in which the road may have curved back. */
const MAX_SPEED_MS = 40;

// Costs are in meters of offset. They choose among parts of the route that lie side by side.
const OPPOSITE_HEADING_COST = 40;
const JUMP_TOLERANCE_M = 20;
const JUMP_COST_PER_METER = 0.3;
const MAX_JUMP_COST = 20;

export function createProgress({ start }: GuidedRoute): Progress {
  return { ...start, stepIndex: 0, furthestDistanceM: 0, offsetM: null, unmatchedDistanceM: 0 };
}

/** The route distance of the foot of the perpendicular from `point` to the segment's line. */
function getProjectedDistanceM(segment: Segment, point: LatLon): number {
  const northM = (point.lat - segment.start.lat) * METERS_PER_DEGREE;
  const eastM =
    (point.lon - segment.start.lon) * METERS_PER_DEGREE * Math.cos(point.lat * RADIANS_PER_DEGREE);
  const bearing = segment.bearingDeg * RADIANS_PER_DEGREE;
  return segment.startDistanceM + eastM * Math.sin(bearing) + northM * Math.cos(bearing);
}

/** From 0 to 180; 0 unless the vehicle is driving. */
function getHeadingErrorDeg(vehicle: Vehicle, segment: Segment): number {
  const headingDeg = getDrivingHeadingDeg(vehicle);
  return headingDeg === null ? 0 : Math.abs(getTurnAngleDeg(headingDeg, segment.bearingDeg));
}

/** Searches only near the last match, so the work does not depend on the route's length. */
function findMatch(
  guidedRoute: GuidedRoute,
  progress: Progress,
  vehicle: Vehicle,
  reachM: number,
): RoutePoint | null {
  const startM = progress.furthestDistanceM - LOOKBEHIND_M;
  const endM = progress.distanceM + reachM + LOOKAHEAD_M;
  const expectedDistanceM = progress.distanceM + getDistanceM(progress.point, vehicle);
  let bestMatch: RoutePoint | null = null;
  let bestCost = Infinity;
  for (const segment of getSegmentsInRange(guidedRoute, progress.segment, startM, endM)) {
    const candidate = getPointOnSegment(
      segment,
      Math.max(startM, getProjectedDistanceM(segment, vehicle)),
    );
    const offsetM = getDistanceM(candidate.point, vehicle);
    const headingCost = (OPPOSITE_HEADING_COST * getHeadingErrorDeg(vehicle, segment)) / 180;
    const jumpM = Math.max(0, Math.abs(candidate.distanceM - expectedDistanceM) - JUMP_TOLERANCE_M);
    const jumpCost = Math.min(MAX_JUMP_COST, JUMP_COST_PER_METER * jumpM);
    const cost = offsetM + headingCost + jumpCost;
    if (offsetM <= MAX_ROUTE_OFFSET_M && cost < bestCost) {
      bestMatch = candidate;
      bestCost = cost;
    }
  }
  return bestMatch;
}

/** Moves `progress` to `vehicle`, whose previous fix is `previous`. */
export function advanceProgress(
  guidedRoute: GuidedRoute,
  progress: Progress,
  previous: Vehicle,
  vehicle: Vehicle,
): Progress {
  const elapsedS = (vehicle.timestampMs - previous.timestampMs) / 1000;
  const reachM = Math.min(
    MAX_UNMATCHED_DISTANCE_M,
    progress.unmatchedDistanceM +
      Math.max(getDistanceM(previous, vehicle), elapsedS * MAX_SPEED_MS),
  );
  const match = findMatch(guidedRoute, progress, vehicle, reachM);
  if (!match) return { ...progress, offsetM: null, unmatchedDistanceM: reachM };

  // An outlier would skip a turn, and leave the true position behind the searched range.
  if (isUnconfirmedJump(previous, vehicle) && progress.offsetM !== null)
    return { ...progress, unmatchedDistanceM: reachM };

  let { stepIndex } = progress;
  while ((guidedRoute.steps[stepIndex]?.completionDistanceM ?? Infinity) < match.distanceM)
    stepIndex += 1;
  return {
    ...match,
    stepIndex,
    furthestDistanceM: Math.max(progress.furthestDistanceM, match.distanceM),
    offsetM: getDistanceM(match.point, vehicle),
    unmatchedDistanceM: 0,
  };
}

/** Whether the vehicle is on the route's own way, and not merely within the off-route limit. */
export function isFollowingRoute(progress: Progress, vehicle: Vehicle): boolean {
  return (
    progress.offsetM !== null &&
    progress.offsetM <= MAX_FOLLOWING_OFFSET_M &&
    getHeadingErrorDeg(vehicle, progress.segment) <= MAX_FOLLOWING_HEADING_ERROR_DEG
  );
}
