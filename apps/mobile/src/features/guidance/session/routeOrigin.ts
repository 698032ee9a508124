import type { LatLon, RouteOrigin } from '@downwind/routing/route';

import { getPointAhead, type RoutePoint } from './guidedRoute';
import type { GuidedSession } from './navSession';
import { isFollowingRoute } from './progress';
import { hasPrompted } from './stepPrompts';
import { isCaution } from './steps';
import { getDrivingHeadingDeg, isDriving, isReliable, type Vehicle } from './vehicle';

/** Covers the request, the prompt and the braking before the first turn of a new route. */
const REACTION_TIME_S = 10;
const MIN_GAP_SPEED_MS = 15;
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

/**
 * On the route, the matched point keeps GPS noise from starting on a neighboring way, and the
 * heading keeps a vehicle that waits at a red light or at the route's end from being sent backward.
 */
export function getCurrentOrigin({
  vehicle,
  guidance: { progress, deviation },
}: GuidedSession): RouteOrigin {
  const { headingDeg } = vehicle;
  if (headingDeg === null || !isReliable(vehicle) || !isFollowingRoute(progress, vehicle))
    return getVehicleOrigin(vehicle);
  return deviation.state === 'atEnd'
    ? { ...getVehicleOrigin(vehicle), headingDeg }
    : toRouteOrigin(progress);
}

/**
 * The nearest point ahead at which the driver can still follow a different route. Null unless
 * the vehicle is driving on the route.
 */
export function findJunction(
  { vehicle, guidance, voice }: GuidedSession,
  timeMs: number,
): RoutePoint | null {
  const { guidedRoute, progress, deviation } = guidance;
  if (deviation.state !== 'onRoute' || !isReliable(vehicle) || !isDriving(vehicle)) return null;
  // In a GPS gap the vehicle drives on along the route, possibly faster.
  const gapS = (timeMs - vehicle.timestampMs) / 1000;
  const gapDistanceM = Math.max(0, gapS) * Math.max(vehicle.speedMs, MIN_GAP_SPEED_MS);
  let distanceM = progress.distanceM + gapDistanceM + vehicle.speedMs * REACTION_TIME_S;
  for (const step of guidedRoute.steps.slice(progress.stepIndex, -1)) {
    // A turn that the driver has been told to take now is not withdrawn.
    if (step.distanceM > distanceM + JUNCTION_CLEARANCE_M && !hasPrompted(voice, step, 'act'))
      break;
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
