import { getFreshness, isAccurateFix, MIN_MOVING_SPEED_MS } from '@downwind/core';
import { getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import { isShareEnded, type NavSession } from './navSession';
import type { Vehicle } from './vehicle';

/** The navigation's destination. It lives in memory only, so it can outlast its share. */
export interface Balloon extends LatLon {
  altM: number | null;
  speedMs: number | null;
  accuracyM: number;
  /** On the device's clock. Null for pasted coordinates, which do not age. */
  recordedAtMs: number | null;
  isLanded: boolean;
  /** Time of the last earlier fix at which the balloon moved. */
  movedAtMs?: number;
}

const ARRIVAL_RADIUS_M = 50;
const MAX_ARRIVAL_HEIGHT_M = 100;

/** Outlasts a gap in the signal. After that, the balloon has probably landed out of coverage. */
const MAX_FLYING_FIX_AGE_MS = 5 * 60_000;
/** Near the ground, a flying balloon can stand still for a moment. */
const MAX_HOVER_DURATION_MS = 30_000;
/** A balloon at a steeper angle above the vehicle is not standing on a hillside. */
const MAX_TERRAIN_SLOPE = 0.5;

function isMoving({ speedMs }: Balloon): boolean {
  return (speedMs ?? 0) >= MIN_MOVING_SPEED_MS;
}

/** Whether `received` is inaccurate, and `held` is a better position within its radius of error. */
function isWithinError(held: Balloon, received: Balloon): boolean {
  return (
    !isAccurateFix(received) &&
    held.accuracyM < received.accuracyM &&
    getDistanceM(held, received) <= received.accuracyM
  );
}

/** An inaccurate fix moves the destination only if it rules that out. Its landed flag counts. */
export function mergeBalloon(held: Balloon, received: Balloon): Balloon {
  if (isWithinError(held, received)) return { ...held, isLanded: received.isLanded };
  return {
    ...received,
    movedAtMs: isMoving(held) ? (held.recordedAtMs ?? undefined) : held.movedAtMs,
  };
}

export function isBalloonLive({ recordedAtMs }: Balloon, timeMs: number): boolean {
  return recordedAtMs === null || getFreshness(timeMs - recordedAtMs) === 'live';
}

/** 0 unless both altitudes are known. The pilot's landed flag outranks them. */
function getHeightAboveM(balloon: Balloon, vehicle: Vehicle): number {
  return balloon.isLanded || balloon.altM === null || vehicle.altM === null
    ? 0
    : balloon.altM - vehicle.altM;
}

function isWithinArrivalRadius(balloon: Balloon, vehicle: Vehicle): boolean {
  return isAccurateFix(vehicle) && getDistanceM(vehicle, balloon) <= ARRIVAL_RADIUS_M;
}

export function hasArrived(balloon: Balloon, vehicle: Vehicle): boolean {
  return (
    isWithinArrivalRadius(balloon, vehicle) &&
    getHeightAboveM(balloon, vehicle) <= MAX_ARRIVAL_HEIGHT_M
  );
}

export function isOverhead(balloon: Balloon, vehicle: Vehicle): boolean {
  return isWithinArrivalRadius(balloon, vehicle) && !hasArrived(balloon, vehicle);
}

/** False when in doubt: the crew then goes to the last known position. */
export function isFlying(session: NavSession, timeMs: number): boolean {
  const { balloon, vehicle } = session;
  const ageMs = timeMs - (balloon.recordedAtMs ?? timeMs);
  if (!vehicle || isShareEnded(session) || balloon.isLanded || ageMs > MAX_FLYING_FIX_AGE_MS)
    return false;
  const hasJustStopped = timeMs - (balloon.movedAtMs ?? -Infinity) <= MAX_HOVER_DURATION_MS;
  const maxGroundHeightM = Math.max(
    MAX_ARRIVAL_HEIGHT_M,
    getDistanceM(vehicle, balloon) * MAX_TERRAIN_SLOPE,
  );
  return (
    isMoving(balloon) || hasJustStopped || getHeightAboveM(balloon, vehicle) > maxGroundHeightM
  );
}
