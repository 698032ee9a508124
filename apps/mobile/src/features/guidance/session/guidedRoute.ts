import { getBearingDeg, getDistanceM, toLatLon } from '@downwind/routing/geometry';
import type { LatLon, Route } from '@downwind/routing/route';

import { createSteps, type Step } from './steps';

/** The line from `Route.geometry[index]` to the next position. */
export interface Segment {
  index: number;
  start: LatLon;
  end: LatLon;
  bearingDeg: number;
  startDistanceM: number;
  lengthM: number;
  startTimeS: number;
  durationS: number;
  isRestricted: boolean;
}

/** A point on a route. `distanceM` and the driving time `timeS` count from the route's start. */
export interface RoutePoint {
  segment: Segment;
  distanceM: number;
  timeS: number;
  point: LatLon;
}

/** A route with the sums that guidance needs, so that no fix has to traverse the whole route. */
export interface GuidedRoute {
  route: Route;
  segments: Segment[];
  steps: Step[];
  start: RoutePoint;
  end: RoutePoint;
}

const MIN_BEARING_LENGTH_M = 0.5;

function createSegments({ geometry }: Route): Segment[] {
  const segments: Segment[] = [];
  let start: LatLon | undefined;
  let startDistanceM = 0;
  for (const end of geometry.map(toLatLon)) {
    if (start) {
      const lengthM = getDistanceM(start, end);
      segments.push({
        index: segments.length,
        start,
        end,
        bearingDeg: getBearingDeg(start, end),
        startDistanceM,
        lengthM,
        startTimeS: 0,
        durationS: 0,
        isRestricted: false,
      });
      startDistanceM += lengthM;
    }
    start = end;
  }
  return segments;
}

/** A route that starts on a junction has a first segment too short to have a bearing. */
function fillBearings(segments: Segment[]): void {
  let nextBearingDeg: number | undefined;
  for (const segment of [...segments].reverse()) {
    if (segment.lengthM >= MIN_BEARING_LENGTH_M) nextBearingDeg = segment.bearingDeg;
    else segment.bearingDeg = nextBearingDeg ?? segment.bearingDeg;
  }
}

/** Spreads each maneuver's duration over its segments, in proportion to their lengths. */
function assignTimes(segments: Segment[], { maneuvers }: Route): void {
  let timeS = 0;
  maneuvers.forEach((maneuver, index) => {
    const leg = segments.slice(maneuver.atIndex, maneuvers[index + 1]?.atIndex);
    const legLengthM = leg.reduce((sum, segment) => sum + segment.lengthM, 0);
    for (const segment of leg) {
      segment.startTimeS = timeS;
      segment.durationS = legLengthM > 0 ? (maneuver.durationS * segment.lengthM) / legLengthM : 0;
      timeS += segment.durationS;
    }
  });
}

function markRestrictions(segments: Segment[], { restrictedRanges }: Route): void {
  for (const { startIndex, endIndex } of restrictedRanges) {
    for (const segment of segments.slice(startIndex, endIndex)) segment.isRestricted = true;
  }
}

export function createGuidedRoute(route: Route): GuidedRoute {
  const segments = createSegments(route);
  const [firstSegment] = segments;
  const lastSegment = segments.at(-1);
  if (!firstSegment || !lastSegment) {
    throw new Error(`route.geometry needs at least 2 positions, received ${route.geometry.length}`);
  }
  fillBearings(segments);
  assignTimes(segments, route);
  markRestrictions(segments, route);
  const start = getPointOnSegment(firstSegment, 0);
  const end = getPointOnSegment(lastSegment, Infinity);
  const steps = createSteps(route.maneuvers, (atIndex) => {
    const segment = segments[atIndex];
    return segment ? getPointOnSegment(segment, 0) : end;
  });
  return { route, segments, steps, start, end };
}

function getFraction(segment: Segment, distanceM: number): number {
  if (segment.lengthM === 0) return 0;
  return Math.min(1, Math.max(0, (distanceM - segment.startDistanceM) / segment.lengthM));
}

/** `distanceM` counts from the route's start, and is clamped to the segment. */
export function getPointOnSegment(segment: Segment, distanceM: number): RoutePoint {
  const { start, end } = segment;
  const fraction = getFraction(segment, distanceM);
  return {
    segment,
    distanceM: segment.startDistanceM + fraction * segment.lengthM,
    timeS: segment.startTimeS + fraction * segment.durationS,
    point: {
      lat: start.lat + (end.lat - start.lat) * fraction,
      lon: start.lon + (end.lon - start.lon) * fraction,
    },
  };
}

/** The segments that overlap a range of distances, found by walking from `near`. */
export function getSegmentsInRange(
  { segments }: GuidedRoute,
  near: Segment,
  startM: number,
  endM: number,
): Segment[] {
  let startIndex = near.index;
  while (startIndex > 0 && (segments[startIndex]?.startDistanceM ?? 0) > startM) startIndex -= 1;
  let endIndex = near.index + 1;
  while ((segments[endIndex]?.startDistanceM ?? Infinity) <= endM) endIndex += 1;
  return segments.slice(startIndex, endIndex);
}

/** The point at `distanceM`, which is at or after `from`. Clamped to the route's end. */
export function getPointAhead(
  guidedRoute: GuidedRoute,
  from: RoutePoint,
  distanceM: number,
): RoutePoint {
  const segment = getSegmentsInRange(guidedRoute, from.segment, from.distanceM, distanceM).at(-1);
  return getPointOnSegment(segment ?? from.segment, distanceM);
}

export function getTarget({ route }: GuidedRoute): LatLon {
  return { lat: route.targetLat, lon: route.targetLon };
}
