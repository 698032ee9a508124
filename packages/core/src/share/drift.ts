import { getBearingDeg, getDestination, getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';
import type { PositionFix } from '../relay/types';
import {
  getFixAgeMs,
  getFixTimeMs,
  getFreshness,
  getMovement,
  isAccurateFix,
  MIN_MOVING_SPEED_MS,
  type Movement,
} from './fix';

/** In benchmarks/drift, shorter windows score about the same and longer ones worse. */
export const DRIFT_WINDOW_MS = 30_000;

export type TrailPoint = Pick<PositionFix, 'lat' | 'lon' | 'recordedAt'>;

/** Both positions count from the time of the fix at `origin`. */
export interface DriftEstimate extends Movement {
  origin: LatLon;
  in5Minutes: LatLon;
  in10Minutes: LatLon;
}

/**
 * Extrapolates the mean velocity of the last `windowMs` of `trail` (oldest first), or the speed
 * and course of `fix` while the trail is too short. Null if `fix` is stale, landed or inaccurate,
 * or if the balloon stands still.
 */
export function estimateDrift(
  fix: PositionFix,
  trail: readonly TrailPoint[],
  relayTimeMs: number,
  windowMs: number = DRIFT_WINDOW_MS,
): DriftEstimate | null {
  const isLive = getFreshness(getFixAgeMs(fix, relayTimeMs)) === 'live';
  if (!isLive || fix.isLanded || !isAccurateFix(fix)) return null;

  const movement = getMeanMovement(fix, trail, windowMs) ?? getMovement(fix);
  if (!movement || movement.speedMs < MIN_MOVING_SPEED_MS) return null;

  const origin = { lat: fix.lat, lon: fix.lon };
  return {
    ...movement,
    origin,
    in5Minutes: getDestination(origin, movement.courseDeg, movement.speedMs * 300),
    in10Minutes: getDestination(origin, movement.courseDeg, movement.speedMs * 600),
  };
}

/** Null if `trail` covers less than half of `windowMs`. */
function getMeanMovement(
  fix: PositionFix,
  trail: readonly TrailPoint[],
  windowMs: number,
): Movement | null {
  const fixTimeMs = getFixTimeMs(fix);
  const lastIndexOutsideWindow = trail.findLastIndex(
    (point) => getFixAgeMs(point, fixTimeMs) > windowMs,
  );
  const start = trail[lastIndexOutsideWindow + 1];
  if (!start) return null;
  const elapsedMs = getFixAgeMs(start, fixTimeMs);
  if (elapsedMs < windowMs / 2) return null;
  return {
    speedMs: getDistanceM(start, fix) / (elapsedMs / 1000),
    courseDeg: getBearingDeg(start, fix),
  };
}
