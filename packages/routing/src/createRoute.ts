import { getDistanceM, toLatLon } from './geometry.js';
import { createManeuvers } from './maneuvers/createManeuvers.js';
import { getRestriction, type Step } from './maneuvers/step.js';
import type { GeometryRange, LatLon, Position, Route } from './route.js';
import type { Leg, Path } from './search/searchProblem.js';
import { appendEdge, sliceEdge } from './storage/edgeGeometry.js';
import type { RegionData } from './storage/regionData.js';

const SECONDS_PER_METER_AT_1_KMH = 3.6;
/** A shorter first leg means that the vehicle stands on the junction. */
const MIN_FIRST_LEG_M = 1;

export function createRoute(data: RegionData, path: Path, target: LatLon): Route {
  const geometry: Position[] = [];
  const steps: Step[] = [];
  let distanceM = 0;
  let durationS = 0;
  for (const leg of getDrivenLegs(path)) {
    const { link } = leg;
    const startIndex = Math.max(0, geometry.length - 1);
    appendLeg(data, leg, geometry);
    const endIndex = geometry.length - 1;
    steps.push({ link, startIndex, endIndex, startDistanceM: distanceM, startTimeS: durationS });
    const lengthM = getLegLengthM(leg);
    distanceM += lengthM;
    durationS += (lengthM * SECONDS_PER_METER_AT_1_KMH) / link.wayType.speedKmh;
  }
  const { requiresUTurn } = path.origin;
  return {
    geometry,
    maneuvers: createManeuvers(data, { steps, geometry, distanceM, durationS, requiresUTurn }),
    distanceM,
    durationS,
    targetLat: target.lat,
    targetLon: target.lon,
    offNetworkDistanceM: getDistanceM(toLatLon(geometry[geometry.length - 1]), target),
    unpavedRanges: getUnpavedRanges(steps),
    restrictedRanges: getRestrictedRanges(steps),
  };
}

function getLegLengthM({ link, startFraction, endFraction }: Leg): number {
  return link.lengthM * (endFraction - startFraction);
}

/** A vehicle that stands on a junction with no heading has no way to turn from. */
function getDrivenLegs({ legs, origin }: Path): Leg[] {
  const isOnJunction = legs.length > 1 && getLegLengthM(legs[0]) < MIN_FIRST_LEG_M;
  return isOnJunction && !origin.hasHeading ? legs.slice(1) : legs;
}

function appendLeg({ edges }: RegionData, leg: Leg, geometry: Position[]): void {
  const { link, startFraction, endFraction } = leg;
  if (geometry.length > 0 && endFraction === 1) {
    appendEdge(edges, link.directedEdge, geometry);
    return;
  }
  const positions = sliceEdge(edges, link.directedEdge, startFraction, endFraction);
  geometry.push(...positions.slice(geometry.length > 0 ? 1 : 0));
}

function getUnpavedRanges(steps: Step[]): GeometryRange[] {
  const ranges: GeometryRange[] = [];
  for (const { link, startIndex, endIndex } of steps) {
    if (link.wayType.isUnpaved) addRange(ranges, startIndex, endIndex);
  }
  return ranges;
}

/** A restricted node on an open way marks the segment that follows it. */
function getRestrictedRanges(steps: Step[]): GeometryRange[] {
  const ranges: GeometryRange[] = [];
  steps.forEach(({ link, startIndex, endIndex }, index) => {
    if (getRestriction(link.wayType.access)) addRange(ranges, startIndex, endIndex);
    else if (index > 0 && getRestriction(steps[index - 1].link.endType.access)) {
      addRange(ranges, startIndex, startIndex + 1);
    }
  });
  return ranges;
}

function addRange(ranges: GeometryRange[], startIndex: number, endIndex: number): void {
  const lastRange = ranges.length > 0 ? ranges[ranges.length - 1] : undefined;
  if (lastRange?.endIndex === startIndex) lastRange.endIndex = endIndex;
  else ranges.push({ startIndex, endIndex });
}
