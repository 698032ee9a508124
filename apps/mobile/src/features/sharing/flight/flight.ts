import { getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import { extendDisplayPath } from './displayPath';
import type { FlightPathPoint } from './flightPathPoint';
import { addWindLeg, NO_WIND_BANDS, type WindBands } from './windBands';

/** A shorter move can be GPS noise, which would add distance while the balloon stands still. */
const MIN_LEG_DISTANCE_M = 20;

/** Running totals of a flight. Their size is bounded; the log file holds every point. */
export interface Flight {
  pointCount: number;
  firstPoint: FlightPathPoint | null;
  lastPoint: FlightPathPoint | null;
  /** The distance up to `legStart`. */
  distanceM: number;
  legStart: FlightPathPoint | null;
  maxAltitudeM: number | null;
  windBands: WindBands;
  displayPath: readonly LatLon[];
}

export const EMPTY_FLIGHT: Flight = {
  pointCount: 0,
  firstPoint: null,
  lastPoint: null,
  distanceM: 0,
  legStart: null,
  maxAltitudeM: null,
  windBands: NO_WIND_BANDS,
  displayPath: [],
};

/** `points` are in the order of their recording, and follow `flight.lastPoint`. */
export function extendFlight(flight: Flight, points: readonly FlightPathPoint[]): Flight {
  const displayPath = extendDisplayPath(flight.displayPath, points);
  return points.reduce(addPoint, { ...flight, displayPath });
}

export function getFlightDurationS({ firstPoint, lastPoint }: Flight): number {
  return firstPoint && lastPoint ? (lastPoint.timeMs - firstPoint.timeMs) / 1000 : 0;
}

function addPoint(flight: Flight, point: FlightPathPoint): Flight {
  const { altM } = point;
  const legStart = flight.legStart ?? point;
  const extendedFlight = {
    ...flight,
    pointCount: flight.pointCount + 1,
    firstPoint: flight.firstPoint ?? point,
    lastPoint: point,
    legStart,
    maxAltitudeM: altM === null ? flight.maxAltitudeM : Math.max(flight.maxAltitudeM ?? altM, altM),
  };
  const legDistanceM = getDistanceM(legStart, point);
  if (legDistanceM < MIN_LEG_DISTANCE_M) return extendedFlight;
  return {
    ...extendedFlight,
    distanceM: flight.distanceM + legDistanceM,
    legStart: point,
    windBands: addWindLeg(flight.windBands, legStart, point),
  };
}
