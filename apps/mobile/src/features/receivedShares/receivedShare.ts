import {
  getFixAgeMs as getAgeAtRelayTimeMs,
  getFixTimeMs,
  getFreshness,
  selectNewestFix,
  SHARE_LIFETIME_MS,
  type Freshness,
  type PositionFix,
  type ShareState,
} from '@downwind/core';
import type { LatLon } from '@downwind/routing/route';

export const FIX_SOURCES = ['live', 'textMessage', 'coordinates'] as const;

export interface ReceivedShare {
  /** For pasted coordinates, a local ID that the relay never sees. */
  shareId: string;
  /** Device time. */
  openedAt: number;
  lastFix: PositionFix | null;
  fixSource: (typeof FIX_SOURCES)[number];
  /** An ended share has no `lastFix`, unless that came by text message. */
  isEnded: boolean;
  /** Relay time; null until the relay has answered. */
  expiresAtMs: number | null;
  /** Relay time minus device time. */
  clockOffsetMs: number;
}

export type ShareStatus = Freshness | 'waiting' | 'ended' | 'coordinates';

export function createReceivedShare(shareId: string, openedAt: number): ReceivedShare {
  return {
    shareId,
    openedAt,
    lastFix: null,
    fixSource: 'live',
    isEnded: false,
    expiresAtMs: null,
    clockOffsetMs: 0,
  };
}

export function createCoordinatesShare(
  shareId: string,
  { lat, lon }: LatLon,
  openedAt: number,
): ReceivedShare {
  const recordedAt = new Date(openedAt).toISOString();
  const lastFix = {
    shareId,
    lat,
    lon,
    altM: null,
    speedMs: null,
    courseDeg: null,
    accuracyM: 0,
    recordedAt,
  };
  return { ...createReceivedShare(shareId, openedAt), lastFix, fixSource: 'coordinates' };
}

/** Null without a fix. */
export function getFixAgeMs(share: ReceivedShare, deviceTimeMs: number): number | null {
  return share.lastFix && getAgeAtRelayTimeMs(share.lastFix, deviceTimeMs + share.clockOffsetMs);
}

export function getShareStatus(share: ReceivedShare, deviceTimeMs: number): ShareStatus {
  const ageMs = getFixAgeMs(share, deviceTimeMs);
  if (ageMs === null) return share.isEnded ? 'ended' : 'waiting';
  return share.fixSource === 'coordinates' ? 'coordinates' : getFreshness(ageMs);
}

/** Whether the share has a position, or may still get one. */
export function isShareUsable(share: ReceivedShare): boolean {
  return !share.isEnded || share.lastFix !== null;
}

export function mergeFix(
  share: ReceivedShare,
  fix: PositionFix | null,
  fixSource: ReceivedShare['fixSource'],
): ReceivedShare {
  const lastFix = selectNewestFix(share.lastFix, fix);
  return lastFix === share.lastFix ? share : { ...share, lastFix, fixSource };
}

export function endShare(share: ReceivedShare): ReceivedShare {
  return { ...share, isEnded: true, lastFix: share.fixSource === 'live' ? null : share.lastFix };
}

export function mergeRelayState(
  share: ReceivedShare,
  state: Pick<ShareState, 'status' | 'fix' | 'expiresAtMs' | 'clockOffsetMs'>,
): ReceivedShare {
  if (state.status === 'ended') return endShare(share);
  if (state.status === 'loading') return share;
  const { expiresAtMs, clockOffsetMs } = state;
  return { ...mergeFix(share, state.fix, 'live'), isEnded: false, expiresAtMs, clockOffsetMs };
}

/** Device time at which the share ends. */
function getShareDeadlineMs({
  isEnded,
  expiresAtMs,
  clockOffsetMs,
  openedAt,
}: ReceivedShare): number {
  if (isEnded) return Infinity;
  return expiresAtMs === null ? openedAt + SHARE_LIFETIME_MS : expiresAtMs - clockOffsetMs;
}

/** Device time at which the fix is erased, whatever its source. */
function getFixDeadlineMs({ lastFix, clockOffsetMs }: ReceivedShare): number {
  return lastFix ? getFixTimeMs(lastFix) + SHARE_LIFETIME_MS - clockOffsetMs : Infinity;
}

/** Device time at which `applyExpiry` next changes the share. */
export function getNextExpiryMs(share: ReceivedShare): number {
  return Math.min(getShareDeadlineMs(share), getFixDeadlineMs(share));
}

export function applyExpiry(share: ReceivedShare, deviceTimeMs: number): ReceivedShare {
  if (deviceTimeMs >= getFixDeadlineMs(share)) return { ...share, isEnded: true, lastFix: null };
  return deviceTimeMs >= getShareDeadlineMs(share) ? endShare(share) : share;
}
