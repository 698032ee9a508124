import { REQUEST_TIMEOUT_MS, SHARE_LIFETIME_MS, type PositionFix } from '@downwind/core';
import type { StoreApi } from 'zustand/vanilla';

import { EMPTY_FLIGHT, type Flight } from './flight/flight';
import { getBestSample, NO_INSTRUMENTS, type Instruments } from './instruments';

interface ShareExpiry {
  /** On the relay's clock. */
  expiresAtMs: number;
  /** Relay time minus device time. */
  clockOffsetMs: number;
}

export interface ActiveShare extends ShareExpiry {
  status: 'active';
  id: string;
  link: string;
  isLanded: boolean;
}

export type RegistrationFailure = 'unreachable' | 'rateLimited' | 'unavailable';

export type Share =
  | ActiveShare
  | { status: 'idle' | 'creating' | 'stopped' | 'expired' }
  | { status: 'failed'; cause: RegistrationFailure };

/** A stopped share whose deletion the relay has not confirmed. */
export interface PendingDeletion extends ShareExpiry {
  id: string;
}

interface UploadState {
  /** `queued` from a failed upload until the next successful one. */
  status: 'sending' | 'queued';
  /** On the relay's clock. */
  lastUploadTimeMs: number | null;
}

export interface SharingState {
  share: Share;
  upload: UploadState;
  instruments: Instruments;
  isGpsLost: boolean;
  batteryPercent: number | null;
  /** The active share's flight, or the previous one's until it is deleted. */
  flight: Flight;
  pendingDeletions: PendingDeletion[];
  hasDeletionFailed: boolean;
}

export type SharingStore = StoreApi<SharingState>;

export const INITIAL_SHARING_STATE: SharingState = {
  share: { status: 'idle' },
  upload: { status: 'sending', lastUploadTimeMs: null },
  instruments: NO_INSTRUMENTS,
  isGpsLost: false,
  batteryPercent: null,
  flight: EMPTY_FLIGHT,
  pendingDeletions: [],
  hasDeletionFailed: false,
};

/** True from the tap on, before the relay has answered. */
export function selectIsSharing({ share }: SharingState): boolean {
  return share.status === 'creating' || share.status === 'active';
}

export function selectActiveShare({ share }: SharingState): ActiveShare | null {
  return share.status === 'active' ? share : null;
}

/** Whether a share has ended and left a path to summarize. */
export function selectHasFinishedFlight(state: SharingState): boolean {
  return !selectIsSharing(state) && state.flight.pointCount > 1;
}

/** A text message helps when data does not get through, and to report the landing site. */
export function selectOffersTextMessage(state: SharingState): boolean {
  const isUseful = state.upload.status === 'queued' || selectActiveShare(state)?.isLanded === true;
  return isUseful && getCurrentFix(state) !== null;
}

/** `deleting` during the first attempt, `pending` after a failed one. */
export function selectDeletionStatus(
  state: SharingState,
): 'deleting' | 'pending' | 'deleted' | null {
  if (state.pendingDeletions.length > 0) return state.hasDeletionFailed ? 'pending' : 'deleting';
  return state.share.status === 'stopped' ? 'deleted' : null;
}

/** From 4 h down to 0. */
export function getRemainingMs(share: ShareExpiry, deviceTimeMs: number): number {
  const remainingMs = share.expiresAtMs - (deviceTimeMs + share.clockOffsetMs);
  return Math.min(SHARE_LIFETIME_MS, Math.max(0, remainingMs));
}

/** On the relay's clock. An earlier position is a cached one, and not part of the share. */
export function getEarliestTapTimeMs(share: ShareExpiry): number {
  return share.expiresAtMs - SHARE_LIFETIME_MS - REQUEST_TIMEOUT_MS;
}

/** The fix that the crew should have now. Null without an active share or a position. */
export function getCurrentFix(state: SharingState): PositionFix | null {
  const share = selectActiveShare(state);
  const sample = getBestSample(state.instruments);
  if (!share || !sample) return null;
  const recordedAtMs = sample.timestampMs + share.clockOffsetMs;
  if (recordedAtMs <= getEarliestTapTimeMs(share)) return null;
  return {
    shareId: share.id,
    lat: sample.lat,
    lon: sample.lon,
    altM: sample.altM,
    speedMs: sample.speedMs,
    courseDeg: state.instruments.trackDeg,
    accuracyM: sample.accuracyM,
    recordedAt: new Date(recordedAtMs).toISOString(),
    isLanded: share.isLanded,
    batteryPercent: state.batteryPercent ?? undefined,
  };
}
