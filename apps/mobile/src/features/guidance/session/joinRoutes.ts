import { getDistanceM, toLatLon, toPosition } from '@downwind/routing/geometry';
import type { GeometryRange, Maneuver, Route } from '@downwind/routing/route';

import { getPointOnSegment, type RoutePoint } from './guidedRoute';
import type { Guidance } from './navSession';

const MAX_JUNCTION_GAP_M = 15;

/** The part of each range within `startIndex` to `endIndex`, counted from `startIndex`. */
function cutRanges(ranges: GeometryRange[], startIndex: number, endIndex: number): GeometryRange[] {
  return ranges
    .map((range) => ({
      startIndex: Math.max(range.startIndex, startIndex) - startIndex,
      endIndex: Math.min(range.endIndex, endIndex) - startIndex,
    }))
    .filter((range) => range.startIndex < range.endIndex);
}

function shiftRanges(ranges: GeometryRange[], offset: number): GeometryRange[] {
  return ranges.map(({ startIndex, endIndex }) => ({
    startIndex: startIndex + offset,
    endIndex: endIndex + offset,
  }));
}

/** Adds the leg of a maneuver that is left out to the maneuver before it. */
function extendManeuver(maneuver: Maneuver, { distanceM, durationS }: Maneuver): Maneuver {
  return {
    ...maneuver,
    distanceM: maneuver.distanceM + distanceM,
    durationS: maneuver.durationS + durationS,
  };
}

/** A route that starts on a restricted way warns of it, which a driver on that way has heard. */
export function removeInitialRestriction(route: Route): Route {
  const index = route.maneuvers.findIndex(
    ({ type, atIndex }) => type === 'restrictedAccess' && atIndex === 0,
  );
  const [previous, restriction] = [route.maneuvers[index - 1], route.maneuvers[index]];
  if (!previous || !restriction) return route;
  const maneuvers = [...route.maneuvers];
  maneuvers.splice(index - 1, 2, extendManeuver(previous, restriction));
  return { ...route, maneuvers };
}

/** The maneuvers from `start` to `end`, led by a `depart`. The last one runs to `end`. */
function cutManeuvers(
  { guidedRoute }: Guidance,
  start: RoutePoint,
  end: RoutePoint,
  depart: Maneuver,
): Maneuver[] {
  const startIndex = start.segment.index;
  const legs = guidedRoute.route.maneuvers.flatMap((maneuver) => {
    const segment = guidedRoute.segments[maneuver.atIndex];
    const isKept =
      segment &&
      maneuver.type !== 'depart' &&
      segment.startDistanceM >= start.distanceM &&
      segment.index <= end.segment.index;
    return isKept ? [{ maneuver, legStart: getPointOnSegment(segment, 0) }] : [];
  });
  return [{ maneuver: depart, legStart: start }, ...legs].map(({ maneuver, legStart }, index) => {
    const legEnd = legs[index]?.legStart ?? end;
    return {
      ...maneuver,
      atIndex: legStart.segment.index - startIndex,
      distanceM: legEnd.distanceM - legStart.distanceM,
      durationS: legEnd.timeS - legStart.timeS,
    };
  });
}

/**
 * The current route from the vehicle to `junction`, followed by `continuation`. Returns
 * `continuation` alone if it does not start at `junction`.
 */
export function joinRoutes(guidance: Guidance, junction: RoutePoint, continuation: Route): Route {
  const { guidedRoute, progress } = guidance;
  const { route, steps } = guidedRoute;
  const [depart, ...laterManeuvers] = continuation.maneuvers;
  const [firstPosition] = continuation.geometry;
  const isConnected =
    firstPosition && getDistanceM(toLatLon(firstPosition), junction.point) <= MAX_JUNCTION_GAP_M;
  if (!depart || !isConnected || progress.distanceM > junction.distanceM) return continuation;

  // A step stays current for a few meters after its junction.
  const stepSegment = steps[progress.stepIndex]?.segment ?? progress.segment;
  const start =
    stepSegment.index < progress.segment.index ? getPointOnSegment(stepSegment, 0) : progress;
  const startIndex = start.segment.index;
  const endIndex = junction.segment.index + 1;
  const offset = endIndex - startIndex;

  const leadingManeuvers = cutManeuvers(guidance, start, junction, depart).map(
    (maneuver, index, all) =>
      index < all.length - 1 ? maneuver : extendManeuver(maneuver, depart),
  );
  return {
    ...continuation,
    geometry: [
      toPosition(start.point),
      ...route.geometry.slice(startIndex + 1, endIndex),
      ...continuation.geometry,
    ],
    maneuvers: [
      ...leadingManeuvers,
      ...laterManeuvers.map((maneuver) => ({ ...maneuver, atIndex: maneuver.atIndex + offset })),
    ],
    distanceM: junction.distanceM - start.distanceM + continuation.distanceM,
    durationS: junction.timeS - start.timeS + continuation.durationS,
    unpavedRanges: [
      ...cutRanges(route.unpavedRanges, startIndex, endIndex),
      ...shiftRanges(continuation.unpavedRanges, offset),
    ],
    restrictedRanges: [
      ...cutRanges(route.restrictedRanges, startIndex, endIndex),
      ...shiftRanges(continuation.restrictedRanges, offset),
    ],
  };
}
