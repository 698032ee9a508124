import { getDistanceM, type Route, RoutingError, toLatLon } from '@downwind/routing';
import { expect } from 'vitest';

/** Returns the code of a `RoutingError` in place of the result. */
export function catchRoutingError<Result>(run: () => Result) {
  try {
    return run();
  } catch (error) {
    if (error instanceof RoutingError) return error.code;
    throw error;
  }
}

/** The invariants that the `Route` type documents. */
export function expectWellFormedRoute(route: Route) {
  const { geometry, maneuvers } = route;
  const indices = maneuvers.map(({ atIndex }) => atIndex);
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  const geometryLengthM = sum(
    geometry.slice(1).map((to, index) => getDistanceM(toLatLon(geometry[index]), toLatLon(to))),
  );
  expect(maneuvers[0]).toMatchObject({ type: 'depart', atIndex: 0 });
  expect(maneuvers.at(-1)).toMatchObject({ type: 'arrive', atIndex: geometry.length - 1 });
  expect(geometry.length).toBeGreaterThan(1);
  expect(indices).toEqual(indices.toSorted((first, second) => first - second));
  expect(sum(maneuvers.map(({ distanceM }) => distanceM))).toBeCloseTo(route.distanceM);
  expect(sum(maneuvers.map(({ durationS }) => durationS))).toBeCloseTo(route.durationS);
  expect(Math.abs(geometryLengthM - route.distanceM)).toBeLessThan(5 + route.distanceM / 200);
  for (const { startIndex, endIndex } of [...route.unpavedRanges, ...route.restrictedRanges]) {
    expect(startIndex).toBeLessThan(endIndex);
    expect(endIndex).toBeLessThan(geometry.length);
  }
}
