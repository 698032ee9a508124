import { METERS_PER_FOOT, type Movement, type UnitSystem } from '@downwind/core';
import { getBearingDeg, getDistanceM, RADIANS_PER_DEGREE } from '@downwind/routing/geometry';

import type { FlightPathPoint } from './flightPathPoint';

/** Round numbers in the unit that the pilot reads. */
const BAND_HEIGHT_M: Record<UnitSystem, number> = { metric: 100, aviation: 250 * METERS_PER_FOOT };
/** A longer leg spans a GPS gap or time on the ground, and says nothing about one altitude. */
const MAX_LEG_DURATION_S = 60;
/** The wind changes during a flight, so a band averages about this much of its latest time. */
const AVERAGING_DURATION_S = 60;

/** The balloon's mean velocity within an altitude range. A balloon moves with the wind. */
export interface WindBand {
  lowerAltitudeM: number;
  upperAltitudeM: number;
  eastSpeedMs: number;
  northSpeedMs: number;
  /** The time spent in the band, up to `AVERAGING_DURATION_S`. */
  durationS: number;
  /** On the relay's clock. */
  measuredAtMs: number;
}

/** Highest band first. */
export type WindBands = Record<UnitSystem, readonly WindBand[]>;

export const NO_WIND_BANDS: WindBands = { metric: [], aviation: [] };

type Leg = Omit<WindBand, 'lowerAltitudeM' | 'upperAltitudeM'> & { altitudeM: number };

export function addWindLeg(
  bands: WindBands,
  start: FlightPathPoint,
  end: FlightPathPoint,
): WindBands {
  const durationS = (end.timeMs - start.timeMs) / 1000;
  const isDurationUsable = durationS > 0 && durationS <= MAX_LEG_DURATION_S;
  if (start.altM === null || end.altM === null || !isDurationUsable) return bands;
  const speedMs = getDistanceM(start, end) / durationS;
  const bearing = getBearingDeg(start, end) * RADIANS_PER_DEGREE;
  const leg = {
    altitudeM: (start.altM + end.altM) / 2,
    eastSpeedMs: speedMs * Math.sin(bearing),
    northSpeedMs: speedMs * Math.cos(bearing),
    durationS,
    measuredAtMs: end.timeMs,
  };
  return {
    metric: updateBand(bands.metric, leg, BAND_HEIGHT_M.metric),
    aviation: updateBand(bands.aviation, leg, BAND_HEIGHT_M.aviation),
  };
}

/** `courseDeg` is the direction that the wind carries the balloon toward. */
export function getBandMovement({ eastSpeedMs, northSpeedMs }: WindBand): Movement {
  return {
    speedMs: Math.hypot(eastSpeedMs, northSpeedMs),
    courseDeg: (Math.atan2(eastSpeedMs, northSpeedMs) / RADIANS_PER_DEGREE + 360) % 360,
  };
}

export function isInBand(band: WindBand, altitudeM: number): boolean {
  return altitudeM >= band.lowerAltitudeM && altitudeM < band.upperAltitudeM;
}

function updateBand(bands: readonly WindBand[], leg: Leg, bandHeightM: number): WindBand[] {
  const lowerAltitudeM = Math.floor(leg.altitudeM / bandHeightM) * bandHeightM;
  const previous = bands.find((band) => band.lowerAltitudeM === lowerAltitudeM);
  const durationS = Math.min(AVERAGING_DURATION_S, (previous?.durationS ?? 0) + leg.durationS);
  const legWeight = leg.durationS / durationS;
  const updatedBand = {
    lowerAltitudeM,
    upperAltitudeM: lowerAltitudeM + bandHeightM,
    eastSpeedMs: interpolateSpeedMs(previous?.eastSpeedMs ?? 0, leg.eastSpeedMs, legWeight),
    northSpeedMs: interpolateSpeedMs(previous?.northSpeedMs ?? 0, leg.northSpeedMs, legWeight),
    durationS,
    measuredAtMs: leg.measuredAtMs,
  };
  return [...bands.filter((band) => band !== previous), updatedBand].sort(
    (first, second) => second.lowerAltitudeM - first.lowerAltitudeM,
  );
}

function interpolateSpeedMs(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}
