import { getDestination } from '@downwind/routing/geometry';
import { RoutingError, type Route } from '@downwind/routing/route';

import { buildRoute, type Leg } from '../fakes/buildRoute';
import { buildStraightRoute } from '../fakes/FakeRouter';
import {
  ServerUnavailableError,
  SimulatedNavigation,
  type BalloonFields,
  type SampleFields,
} from './SimulatedNavigation';

/** In Limousin, where routes come from the server. */
export const START = { lat: 45.8, lon: 1.3 };
export const [NORTH, EAST, SOUTH, WEST] = [0, 90, 180, 270];

/** Meters from `START`. */
export function getPoint(eastM: number, northM: number) {
  return getDestination(getDestination(START, NORTH, northM), EAST, eastM);
}

/** 1 km north, then 1 km east to the balloon. */
export const RIGHT_TURN_LEGS: Leg[] = [
  { bearingDeg: NORTH, lengthM: 1000, wayName: 'Mill Lane' },
  { bearingDeg: EAST, lengthM: 1000, wayName: 'Church Road' },
];
export const RIGHT_TURN_ROUTE = buildRoute(START, RIGHT_TURN_LEGS);

/** Guidance on `route` after one fix at `START`. Later requests get a straight line. */
export function startOnRoute(
  route: Route = RIGHT_TURN_ROUTE,
  balloon: Partial<BalloonFields> = {},
  position: SampleFields = START,
) {
  const navigation = new SimulatedNavigation(
    { lat: route.targetLat, lon: route.targetLon, ...balloon },
    () => route,
  );
  navigation.sendFixes(position);
  navigation.findRoute = buildStraightRoute;
  return navigation;
}

export function failWithServerUnavailable(): never {
  throw new ServerUnavailableError();
}

export function failWithNoRoute(): never {
  throw new RoutingError('no_route', 'No route exists');
}

/** `fixCount` fixes 60 m east of the first leg, heading north at 10 m/s. */
export function createOffRouteFixes(fixCount: number, accuracyM = 5) {
  return Array.from({ length: fixCount }, (_, index) => ({
    ...getPoint(60, 310 + index * 10),
    speedMs: 10,
    courseDeg: NORTH,
    accuracyM,
  }));
}
