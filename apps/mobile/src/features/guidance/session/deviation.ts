import { getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import { getTarget, type GuidedRoute } from './guidedRoute';
import type { Progress } from './progress';

/** How the vehicle relates to the route. Detection only: `routeRequests.ts` decides to reroute. */
export interface Deviation {
  state:
    | 'approaching' // Has not joined the route, nor moved far from `origin`.
    | 'onRoute'
    | 'offRoute'
    | 'crossCountry' // Off the route, but about as near to the balloon as a route can get.
    | 'atEnd';
  /** Where the vehicle was when the route was requested. */
  origin: LatLon;
  offRouteFixCount: number;
}

const OFF_ROUTE_FIX_COUNT = 3;
const MIN_DEPARTURE_DISTANCE_M = 50;
const MIN_APPROACH_FRACTION = 0.7;
const ROUTE_END_DISTANCE_M = 20;
const CROSS_COUNTRY_RADIUS_M = 150;

export function createDeviation({ lat, lon }: LatLon): Deviation {
  return { state: 'approaching', origin: { lat, lon }, offRouteFixCount: 0 };
}

/** A vehicle that heads for the route's start is doing what it was told, however far it moves. */
function hasDeparted({ origin }: Deviation, { start }: GuidedRoute, vehicle: LatLon): boolean {
  const movedM = getDistanceM(origin, vehicle);
  const gainedM = getDistanceM(origin, start.point) - getDistanceM(vehicle, start.point);
  return movedM >= MIN_DEPARTURE_DISTANCE_M && gainedM < movedM * MIN_APPROACH_FRACTION;
}

function isNearTarget(guidedRoute: GuidedRoute, vehicle: LatLon): boolean {
  const radiusM = Math.max(CROSS_COUNTRY_RADIUS_M, guidedRoute.route.offNetworkDistanceM);
  return getDistanceM(vehicle, getTarget(guidedRoute)) <= radiusM;
}

/** Takes each reliable fix once, with the `progress` that it led to. */
export function updateDeviation(
  deviation: Deviation,
  guidedRoute: GuidedRoute,
  progress: Progress,
  vehicle: LatLon,
): Deviation {
  const { state, origin } = deviation;
  if (state === 'atEnd') return deviation;
  if (progress.offsetM !== null) {
    const isAtEnd = guidedRoute.end.distanceM - progress.distanceM <= ROUTE_END_DISTANCE_M;
    return { origin, state: isAtEnd ? 'atEnd' : 'onRoute', offRouteFixCount: 0 };
  }

  const offRouteFixCount = deviation.offRouteFixCount + 1;
  const isConfirmed = offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
  if (isNearTarget(guidedRoute, vehicle) && (isConfirmed || state !== 'onRoute')) {
    return { origin, state: 'crossCountry', offRouteFixCount: 0 };
  }
  if (state === 'approaching' && !hasDeparted(deviation, guidedRoute, vehicle)) return deviation;
  return { origin, state: isConfirmed ? 'offRoute' : state, offRouteFixCount };
}

/** Whether an arrow to the balloon has taken over from the route. */
export function isPastRoute({ state }: Deviation): boolean {
  return state === 'atEnd' || state === 'crossCountry';
}
