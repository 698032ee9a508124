import type { LatLon, RouteOrigin } from '@downwind/routing/route';

import { getPointAhead, type RoutePoint } from './guidedRoute';
import type { GuidedSession } from './navSession';
import { isFollowingRoute } from './progress';
import { isCaution } from './steps';
import { getDrivingHeadingDeg, isDriving, isReliable, type Vehicle } from './vehicle';

/** Covers the request, the prompt and the braking before the first turn of a new route. */
const REACTION_TIME_S = 10;
/** At a junction itself, the router could start on any of its ways. */
const JUNCTION_CLEARANCE_M = 20;
const ROUNDABOUT_CLEARANCE_M = 150;
const BLOCKAGE_DISTANCE_M = 15;
/** A driver who stops this close before a turn or gate means the way behind it. */
const BLOCKAGE_SIGHT_DISTANCE_M = 40;
const BLOCKAGE_OFFSET_M = 5;

export function getVehicleOrigin(vehicle: Vehicle): RouteOrigin {
  const headingDeg = getDrivingHeadingDeg(vehicle);
  return { lat: vehicle.lat, lon: vehicle.lon, ...(headingDeg !== null && { headingDeg }) };
}

export function toRouteOrigin({ point, segment }: RoutePoint): RouteOrigin {
  return { ...point, headingDeg: segment.bearingDeg };
}

function isOnRoute({ guidance, vehicle }: GuidedSession): boolean {
  return (
    guidance.deviation.state === 'onRoute' &&
    isReliable(vehicle) &&
    isFollowingRoute(guidance.progress, vehicle)
  );
}

/**
 * On the route, the matched point keeps GPS noise from starting on a neighboring way, and the
 * route's bearing keeps a vehicle at a red light from being sent backward.
 */
export function getCurrentOrigin(session: GuidedSession): RouteOrigin {
  const hasDriven = session.vehicle.headingDeg !== null;
  return hasDriven && isOnRoute(session)
    ? toRouteOrigin(session.guidance.progress)
    : getVehicleOrigin(session.vehicle);
}

/**
 * The nearest point ahead at which the driver can still follow a different route. Null unless
 * the vehicle is driving on the route.
 */
export function findJunction(session: GuidedSession): RoutePoint | null {
  const { vehicle, guidance } = session;
  if (!isOnRoute(session) || !isDriving(vehicle)) return null;
  const { guidedRoute, progress } = guidance;
  let distanceM = progress.distanceM + vehicle.speedMs * REACTION_TIME_S;
  for (const step of guidedRoute.steps.slice(progress.stepIndex, -1)) {
    if (step.distanceM > distanceM + JUNCTION_CLEARANCE_M) break;
    const clearanceM =
      step.maneuver.type === 'roundabout' ? ROUNDABOUT_CLEARANCE_M : JUNCTION_CLEARANCE_M;
    distanceM = Math.max(distanceM, step.distanceM + clearanceM);
  }
  const lastDistanceM = guidedRoute.end.distanceM - JUNCTION_CLEARANCE_M / 2;
  return getPointAhead(
    guidedRoute,
    progress,
    Math.max(progress.distanceM, Math.min(distanceM, lastDistanceM)),
  );
}

/** The point that "Road blocked" refers to. */
export function findBlockedPoint({ guidance: { guidedRoute, progress } }: GuidedSession): LatLon {
  const step = guidedRoute.steps[progress.stepIndex];
  const isStepInSight =
    step !== undefined &&
    step.maneuver.type !== 'arrive' &&
    step.distanceM - progress.distanceM <= BLOCKAGE_SIGHT_DISTANCE_M;
  if (!isStepInSight)
    return getPointAhead(guidedRoute, progress, progress.distanceM + BLOCKAGE_DISTANCE_M).point;
  const offsetM = isCaution(step.maneuver) ? BLOCKAGE_OFFSET_M : BLOCKAGE_DISTANCE_M;
  return getPointAhead(
    guidedRoute,
    progress,
    Math.max(step.distanceM, progress.distanceM) + offsetM,
  ).point;
}
