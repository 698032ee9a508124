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
const ROUTE_END_DISTANCE_M = 20;
const CROSS_COUNTRY_RADIUS_M = 150;

export function createDeviation({ lat, lon }: LatLon): Deviation {
  return { state: 'approaching', origin: { lat, lon }, offRouteFixCount: 0 };
}

/** Takes each reliable fix once, with the `progress` that it led to. */
export function updateDeviation(
  deviation: Deviation,
  guidedRoute: GuidedRoute,
  progress: Progress,
  vehicle: LatLon,
): Deviation {
  if (deviation.state === 'atEnd') return deviation;
  if (progress.offsetM !== null) {
    const isAtEnd = guidedRoute.end.distanceM - progress.distanceM <= ROUTE_END_DISTANCE_M;
    return { ...deviation, state: isAtEnd ? 'atEnd' : 'onRoute', offRouteFixCount: 0 };
  }

  const isNearTarget =
    getDistanceM(vehicle, getTarget(guidedRoute)) <=
    Math.max(CROSS_COUNTRY_RADIUS_M, guidedRoute.route.offNetworkDistanceM);
  if (deviation.state === 'approaching') {
    if (isNearTarget) return { ...deviation, state: 'crossCountry' };
    const hasDeparted =
      deviation.offRouteFixCount > 0 ||
      getDistanceM(deviation.origin, vehicle) >= MIN_DEPARTURE_DISTANCE_M;
    if (!hasDeparted) return deviation;
  }

  if (deviation.state === 'crossCountry' && isNearTarget)
    return { ...deviation, offRouteFixCount: 0 };
  const offRouteFixCount = deviation.offRouteFixCount + 1;
  if (offRouteFixCount < OFF_ROUTE_FIX_COUNT) return { ...deviation, offRouteFixCount };
  return isNearTarget
    ? { ...deviation, state: 'crossCountry', offRouteFixCount: 0 }
    : { ...deviation, state: 'offRoute', offRouteFixCount };
}

/** Whether an arrow to the balloon has taken over from the route. */
export function isPastRoute({ state }: Deviation): boolean {
  return state === 'atEnd' || state === 'crossCountry';
}
