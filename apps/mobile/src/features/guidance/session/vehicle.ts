import { getBearingDeg, getDistanceM } from '@downwind/routing/geometry';

import type { LocationSample } from '../../../services/LocationProvider';

export interface Vehicle extends LocationSample {
  speedMs: number;
  /** The last direction of travel, which a standing vehicle keeps. Null until it has moved. */
  headingDeg: number | null;
  /** The fix is farther from the previous one than their speeds explain: one is an outlier. */
  hasJumped: boolean;
}

const MAX_RELIABLE_ACCURACY_M = 50;
/** After this time without a fix, the position no longer says where the next turn is. */
const MAX_CURRENT_AGE_MS = 10_000;
const MAX_UNRELIABLE_RUN_MS = 60_000;
const MAX_FIX_NOISE_M = 25;
const MIN_COURSE_SPEED_MS = 0.8;
const MIN_BEARING_DISTANCE_M = 10;
/** Over a longer time, a straight line says nothing about the direction of travel. */
const MAX_BEARING_INTERVAL_S = 60;
const MIN_DRIVING_SPEED_MS = 2;

/** Only a reliable fix advances the progress or counts toward off-route. */
export function isReliable(sample: LocationSample): boolean {
  return sample.accuracyM <= MAX_RELIABLE_ACCURACY_M;
}

export function isCurrent(sample: LocationSample, timeMs: number): boolean {
  return timeMs - sample.timestampMs <= MAX_CURRENT_AGE_MS;
}

export function isDriving(vehicle: Vehicle): boolean {
  return vehicle.speedMs >= MIN_DRIVING_SPEED_MS;
}

/** Null unless the vehicle is driving. */
export function getDrivingHeadingDeg(vehicle: Vehicle): number | null {
  return isDriving(vehicle) ? vehicle.headingDeg : null;
}

/** The second of two jumps in a row is the return from an outlier. */
export function isUnconfirmedJump(previous: Vehicle, vehicle: Vehicle): boolean {
  return vehicle.hasJumped && !previous.hasJumped;
}

/** A short run of unreliable fixes leaves `previous` in place. */
export function updateVehicle(previous: Vehicle | null, sample: LocationSample): Vehicle {
  if (
    previous &&
    isReliable(previous) &&
    !isReliable(sample) &&
    sample.timestampMs - previous.timestampMs <= MAX_UNRELIABLE_RUN_MS
  )
    return previous;
  const displacement = previous && getDisplacement(previous, sample);
  const speedMs = sample.speedMs ?? displacement?.speedMs ?? 0;
  const courseDeg =
    speedMs >= MIN_COURSE_SPEED_MS ? (sample.courseDeg ?? displacement?.courseDeg) : null;
  // One fix without an altitude must not turn a balloon overhead into an arrival.
  const altM = sample.altM ?? previous?.altM ?? null;
  const hasJumped = previous !== null && isJump(previous, sample);
  return {
    ...sample,
    altM,
    speedMs,
    hasJumped,
    headingDeg: courseDeg ?? previous?.headingDeg ?? null,
  };
}

function isJump(previous: Vehicle, sample: LocationSample): boolean {
  const elapsedS = (sample.timestampMs - previous.timestampMs) / 1000;
  return (
    getDistanceM(previous, sample) >
    elapsedS * Math.max(previous.speedMs, sample.speedMs ?? 0) + MAX_FIX_NOISE_M
  );
}

/** For devices that report no speed or course. Null if the movement may be GPS noise. */
function getDisplacement(
  from: LocationSample,
  to: LocationSample,
): { speedMs: number; courseDeg: number } | null {
  const distanceM = getDistanceM(from, to);
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;
  if (elapsedS <= 0 || elapsedS > MAX_BEARING_INTERVAL_S) return null;
  if (distanceM < Math.max(MIN_BEARING_DISTANCE_M, to.accuracyM)) return null;
  return { speedMs: distanceM / elapsedS, courseDeg: getBearingDeg(from, to) };
}
