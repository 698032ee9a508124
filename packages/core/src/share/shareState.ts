import type { Clock } from '../clock';
import type { PositionFix, ShareSnapshot } from '../relay/types';
import { isAccurateFix, selectNewestFix } from './fix';

/** One hour at the upload interval. The limit bounds the work per fix. */
export const MAX_TRAIL_LENGTH = 720;

/** The part of `ShareState` that survives a restart. */
export interface StoredShareState {
  fix: PositionFix | null;
  /** On the relay's clock; null until the relay has answered. */
  expiresAtMs: number | null;
  /** Relay time minus device time. */
  clockOffsetMs: number;
}

export interface ShareState extends StoredShareState {
  /** `loading` until the relay has confirmed the share, in this subscription or a stored one. */
  status: 'loading' | 'active' | 'ended';
  /** Whether the relay answers, over the socket or by polling. */
  connection: 'connecting' | 'online' | 'offline';
  /** The accurate fixes that this subscription has received, oldest first. */
  trail: readonly PositionFix[];
}

export function createShareState(stored: Partial<StoredShareState> = {}): ShareState {
  const { fix = null, expiresAtMs = null, clockOffsetMs = 0 } = stored;
  const status = expiresAtMs === null ? 'loading' : 'active';
  return { status, connection: 'connecting', fix, expiresAtMs, clockOffsetMs, trail: [] };
}

export function getRelayTimeMs(clock: Clock, state: { clockOffsetMs: number }): number {
  return clock.getTimeMs() + state.clockOffsetMs;
}

/**
 * Ignores latency, so the estimated relay time lags and a share never expires early.
 * `receivedAtMs` is device time.
 */
export function getClockOffsetMs(serverTime: string, receivedAtMs: number): number {
  return Date.parse(serverTime) - receivedAtMs;
}

export function applyFix(state: ShareState, received: PositionFix | null): ShareState {
  const fix = selectNewestFix(state.fix, received);
  const extendsTrail = fix !== null && fix !== state.fix && isAccurateFix(fix);
  const trail = extendsTrail ? [...state.trail.slice(1 - MAX_TRAIL_LENGTH), fix] : state.trail;
  return { ...state, status: 'active', connection: 'online', fix, trail };
}

export function applySnapshot(
  state: ShareState,
  snapshot: ShareSnapshot,
  receivedAtMs: number,
): ShareState {
  return {
    ...applyFix(state, snapshot.fix),
    expiresAtMs: Date.parse(snapshot.expiresAt),
    clockOffsetMs: getClockOffsetMs(snapshot.serverTime, receivedAtMs),
  };
}

export function applyEnd(state: ShareState): ShareState {
  return { ...state, status: 'ended', fix: null, trail: [] };
}
