import { DRIFT_WINDOW_MS, isAccurateFix, MIN_MOVING_SPEED_MS } from '@downwind/core';
import { getBearingDeg, getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import type { LocationSample } from '../../services/LocationProvider';

const VERTICAL_SPEED_INTERVAL_MS = 5000;
const MIN_TRACK_DISTANCE_M = 10;

export interface Instruments {
  latestSample: LocationSample | null;
  /** The accurate samples within `DRIFT_WINDOW_MS` of `latestSample`, oldest first. */
  recentSamples: readonly LocationSample[];
  verticalSpeedMs: number | null;
  trackDeg: number | null;
  /** The end of the last move longer than `MIN_TRACK_DISTANCE_M`, and that move's bearing. */
  lastMove: { end: LatLon; bearingDeg: number | null } | null;
}

export const NO_INSTRUMENTS: Instruments = {
  latestSample: null,
  recentSamples: [],
  verticalSpeedMs: null,
  trackDeg: null,
  lastMove: null,
};

export function applySample(instruments: Instruments, sample: LocationSample): Instruments {
  const earlierSamples = instruments.recentSamples.filter(({ timestampMs }) => {
    const ageMs = sample.timestampMs - timestampMs;
    return ageMs > 0 && ageMs <= DRIFT_WINDOW_MS;
  });
  const isAccurate = isAccurateFix(sample);
  const lastMove = isAccurate ? getLastMove(instruments.lastMove, sample) : instruments.lastMove;
  return {
    latestSample: sample,
    recentSamples: isAccurate ? [...earlierSamples, sample] : earlierSamples,
    verticalSpeedMs: isAccurate ? getVerticalSpeedMs(earlierSamples, sample) : null,
    trackDeg: getCourseDeg(sample) ?? lastMove?.bearingDeg ?? null,
    lastMove,
  };
}

/** A recent accurate sample locates the balloon better than a newer inaccurate one. */
export function getBestSample(instruments: Instruments): LocationSample | null {
  return instruments.recentSamples.at(-1) ?? instruments.latestSample;
}

/** Measures from the sample of the same altitude source that is closest to 5 s old. */
function getVerticalSpeedMs(
  earlierSamples: readonly LocationSample[],
  sample: LocationSample,
): number | null {
  if (sample.altM === null) return null;
  let verticalSpeedMs = null;
  let smallestDeviationMs = Infinity;
  for (const { altM, altitudeSource, timestampMs } of earlierSamples) {
    if (altM === null || altitudeSource !== sample.altitudeSource) continue;
    const elapsedMs = sample.timestampMs - timestampMs;
    const deviationMs = Math.abs(elapsedMs - VERTICAL_SPEED_INTERVAL_MS);
    if (deviationMs < smallestDeviationMs) {
      smallestDeviationMs = deviationMs;
      verticalSpeedMs = (sample.altM - altM) / (elapsedMs / 1000);
    }
  }
  return verticalSpeedMs;
}

function getCourseDeg({ speedMs, courseDeg }: LocationSample): number | null {
  return speedMs !== null && speedMs >= MIN_MOVING_SPEED_MS ? courseDeg : null;
}

function getLastMove(lastMove: Instruments['lastMove'], point: LatLon): Instruments['lastMove'] {
  if (!lastMove) return { end: point, bearingDeg: null };
  if (getDistanceM(lastMove.end, point) <= MIN_TRACK_DISTANCE_M) return lastMove;
  return { end: point, bearingDeg: getBearingDeg(lastMove.end, point) };
}
