import type { PositionFix } from '../relay/types';

export const STALE_FIX_AGE_MS = 60_000;
export const NO_RECENT_UPDATE_AGE_MS = 10 * 60_000;
/** The lifetime of a share, and of a position sent by text message. */
export const SHARE_LIFETIME_MS = 4 * 60 * 60_000;
/** Below this ground speed, the location service's course is noise. */
export const MIN_MOVING_SPEED_MS = 0.5;
const MAX_ACCURATE_FIX_RADIUS_M = 100;

export type Freshness = 'live' | 'stale' | 'noRecentUpdate';

export interface Movement {
  speedMs: number;
  courseDeg: number;
}

export function getFixTimeMs(fix: Pick<PositionFix, 'recordedAt'>): number {
  return Date.parse(fix.recordedAt);
}

/** Never negative. */
export function getFixAgeMs(fix: Pick<PositionFix, 'recordedAt'>, relayTimeMs: number): number {
  return Math.max(0, relayTimeMs - getFixTimeMs(fix));
}

export function getFreshness(ageMs: number): Freshness {
  if (ageMs > NO_RECENT_UPDATE_AGE_MS) return 'noRecentUpdate';
  return ageMs > STALE_FIX_AGE_MS ? 'stale' : 'live';
}

/** Whether the fix may extend a drawn path or move a route's target. */
export function isAccurateFix(fix: Pick<PositionFix, 'accuracyM'>): boolean {
  return fix.accuracyM <= MAX_ACCURATE_FIX_RADIUS_M;
}

/** Null if the balloon has landed, stands still, or reports no speed or course. */
export function getMovement({ speedMs, courseDeg, isLanded }: PositionFix): Movement | null {
  if (isLanded || speedMs === null || courseDeg === null) return null;
  return speedMs >= MIN_MOVING_SPEED_MS ? { speedMs, courseDeg } : null;
}

/** The movement of a fix that is no longer live: the balloon is probably not there any more. */
export function getLastSeenMovement(fix: PositionFix, relayTimeMs: number): Movement | null {
  return getFreshness(getFixAgeMs(fix, relayTimeMs)) === 'live' ? null : getMovement(fix);
}

/** Returns `held` unless `received` is newer, or repeats its time with another landed flag. */
export function selectNewestFix(
  held: PositionFix | null,
  received: PositionFix | null,
): PositionFix | null {
  if (!held || !received) return held ?? received;
  const intervalMs = getFixTimeMs(received) - getFixTimeMs(held);
  const hasLandedFlagChanged = Boolean(received.isLanded) !== Boolean(held.isLanded);
  return intervalMs > 0 || (intervalMs === 0 && hasLandedFlagChanged) ? received : held;
}
