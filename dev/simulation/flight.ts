import { getDestination } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import { advanceOnPath, getRemainingDistanceM, type PathProgress } from './path';

export const GROUND_ALTITUDE_M = 150;
export const LANDING_CLIMB_RATE_MS = -3;
const MAX_CLIMB_RATE_MS = 2;
const CLIMB_SLOPE = 0.6;
const DESCENT_SLOPE = 0.25;

export interface Flight extends PathProgress {
  flownM: number;
  /** Above ground. */
  heightM: number;
  /** Replaces the planned height profile. A descent lands the balloon wherever it is. */
  climbRateMs: number | null;
  isLanded: boolean;
}

/** `progress` is the fraction of `flightLine` already flown; 1 is landed at its end. */
export function createFlight(flightLine: LatLon[], progress: number): Flight {
  const launch = { position: flightLine[0], courseDeg: null, waypoints: flightLine.slice(1) };
  const lengthM = getRemainingDistanceM(launch);
  const flownM = lengthM * progress;
  return {
    ...advanceOnPath(launch, flownM),
    flownM,
    heightM: getPlannedHeightM(flownM, lengthM - flownM),
    climbRateMs: null,
    isLanded: progress >= 1,
  };
}

export function advanceFlight(flight: Flight, durationS: number): Flight {
  if (flight.isLanded) return flight;
  const distanceM = getGroundSpeedMs(flight) * durationS;
  const path = advanceOnPath(flight, distanceM);
  const flownM = flight.flownM + distanceM;
  const plannedClimbM = getPlannedHeightM(flownM, getRemainingDistanceM(path)) - flight.heightM;
  const maxClimbM = MAX_CLIMB_RATE_MS * durationS;
  const climbM =
    flight.climbRateMs === null
      ? Math.min(maxClimbM, Math.max(-maxClimbM, plannedClimbM))
      : flight.climbRateMs * durationS;
  const heightM = Math.max(0, flight.heightM + climbM);
  const isLanded = heightM === 0 && (climbM < 0 || path.waypoints.length === 0);
  return { ...flight, ...path, flownM, heightM, isLanded };
}

/** The wind grows with height. */
export function getGroundSpeedMs({ isLanded, waypoints, heightM }: Flight): number {
  return isLanded || waypoints.length === 0 ? 0 : 2.5 + heightM / 200;
}

/** Moves the balloon and the rest of its flight line. */
export function translateFlight(flight: Flight, bearingDeg: number, distanceM: number): Flight {
  const translatePoint = (point: LatLon): LatLon => getDestination(point, bearingDeg, distanceM);
  return {
    ...flight,
    position: translatePoint(flight.position),
    waypoints: flight.waypoints.map(translatePoint),
  };
}

function getPlannedHeightM(flownM: number, remainingM: number): number {
  const cruiseHeightM = 420 + 160 * Math.sin(flownM / 700);
  return Math.min(flownM * CLIMB_SLOPE, cruiseHeightM, remainingM * DESCENT_SLOPE);
}
