import {
  getDestination,
  getDistanceM,
  getTurnAngleDeg,
  toPosition,
} from '@downwind/routing/geometry';
import type {
  GeometryRange,
  LatLon,
  Maneuver,
  Route,
  TurnDirection,
} from '@downwind/routing/route';

/** A straight part of a route, and the maneuver that starts it: by default a turn. */
export interface Leg extends Partial<Omit<Maneuver, 'atIndex' | 'distanceM'>> {
  bearingDeg: number;
  lengthM: number;
  isRestricted?: boolean;
}

const SPEED_MS = 12;
const POSITION_SPACING_M = 50;

function getDirection(angleDeg: number): TurnDirection {
  if (Math.abs(angleDeg) < 20) return 'straight';
  return angleDeg > 0 ? 'right' : 'left';
}

/** Without `target`, the balloon is at the route's end. */
export function buildRoute(start: LatLon, legs: Leg[], target?: LatLon): Route {
  const geometry = [toPosition(start)];
  const maneuvers: Maneuver[] = [];
  const unpavedRanges: GeometryRange[] = [];
  const restrictedRanges: GeometryRange[] = [];
  let end = start;

  legs.forEach(({ bearingDeg, lengthM, isRestricted, ...fields }, index) => {
    const startIndex = geometry.length - 1;
    maneuvers.push({
      type: index === 0 ? 'depart' : 'turn',
      text: '',
      direction: getDirection(
        getTurnAngleDeg(legs[index - 1]?.bearingDeg ?? bearingDeg, bearingDeg),
      ),
      wayKind: 'road',
      distanceM: lengthM,
      durationS: lengthM / SPEED_MS,
      atIndex: startIndex,
      ...fields,
    });
    const legStart = end;
    const segmentCount = Math.ceil(lengthM / POSITION_SPACING_M);
    for (let count = 1; count <= segmentCount; count += 1) {
      end = getDestination(legStart, bearingDeg, (lengthM * count) / segmentCount);
      geometry.push(toPosition(end));
    }
    const range = { startIndex, endIndex: geometry.length - 1 };
    if (fields.wayKind === 'track') unpavedRanges.push(range);
    if (isRestricted) restrictedRanges.push(range);
  });

  if (geometry.length === 1) geometry.push(toPosition(start));
  const distanceM = legs.reduce((sum, leg) => sum + leg.lengthM, 0);
  const { lat: targetLat, lon: targetLon } = target ?? end;
  return {
    geometry,
    maneuvers: [
      ...maneuvers,
      {
        type: 'arrive',
        text: '',
        direction: 'straight',
        wayKind: 'road',
        distanceM: 0,
        durationS: 0,
        atIndex: geometry.length - 1,
      },
    ],
    distanceM,
    durationS: distanceM / SPEED_MS,
    targetLat,
    targetLon,
    offNetworkDistanceM: getDistanceM(end, target ?? end),
    unpavedRanges,
    restrictedRanges,
  };
}
