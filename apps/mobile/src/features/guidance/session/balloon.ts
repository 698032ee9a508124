import { getFreshness, isAccurateFix } from '@downwind/core';
import { getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import type { Vehicle } from './vehicle';

/** The navigation's destination. It lives in memory only, so it can outlast its share. */
export interface Balloon extends LatLon {
  altM: number | null;
  speedMs: number | null;
  accuracyM: number;
  /** On the device's clock. Null for pasted coordinates, which do not age. */
  recordedAtMs: number | null;
  isLanded: boolean;
}

const ARRIVAL_RADIUS_M = 50;
const MAX_ARRIVAL_HEIGHT_M = 100;
const MIN_FLYING_SPEED_MS = 1;
/** A balloon at a steeper angle above the vehicle is not standing on a hillside. */
const MAX_TERRAIN_SLOPE = 0.5;

/** An inaccurate fix does not move the destination, but its landed flag counts. */
export function mergeBalloon(held: Balloon, received: Balloon): Balloon {
  return isAccurateFix(received) || !isAccurateFix(held)
    ? received
    : { ...held, isLanded: received.isLanded };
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
export function isFlying(balloon: Balloon, vehicle: Vehicle, timeMs: number): boolean {
  if (balloon.isLanded || !isBalloonLive(balloon, timeMs)) return false;
  const maxGroundHeightM = Math.max(
    MAX_ARRIVAL_HEIGHT_M,
    getDistanceM(vehicle, balloon) * MAX_TERRAIN_SLOPE,
  );
  return (
    (balloon.speedMs ?? 0) >= MIN_FLYING_SPEED_MS ||
    getHeightAboveM(balloon, vehicle) > maxGroundHeightM
  );
}
