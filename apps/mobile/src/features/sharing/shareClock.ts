import { getClockOffsetMs, RelayError, REQUEST_TIMEOUT_MS, type RelayClient } from '@downwind/core';

import type { LocationSample } from '../../services/LocationProvider';
import type { Services } from '../../services/Services';
import { createPeriodicTask } from './periodicTask';
import {
  getRemainingMs,
  selectActiveShare,
  type ActiveShare,
  type SharingStore,
} from './sharingState';

const MEASUREMENT_INTERVAL_MS = 60_000;

type ShareClockDependencies = Pick<Services, 'clock' | 'logError'> & {
  store: SharingStore;
  relay: RelayClient;
  onTimeOver(): Promise<void>;
};

/** Keeps the active share on the relay's time when the device clock changes, and expires it. */
export interface ShareClock {
  /** Calls `onTimeOver` if no time is left, or else restarts the expiry timer. Uses no network. */
  checkExpiry(): Promise<void>;
  /** Measures the clock offset if that is due, as it is after a clock change, then checks expiry. */
  syncIfDue(): Promise<void>;
  /** Call before each batch of samples. Needs no signal, and keeps the times of the fixes rising. */
  compensateSetBack(sample: LocationSample): void;
}

export function createShareClock(dependencies: ShareClockDependencies): ShareClock {
  const { store, relay, clock, logError, onTimeOver } = dependencies;
  const getShare = (): ActiveShare | null => selectActiveShare(store.getState());
  let cancelExpiryTimer: (() => void) | undefined;
  let previousSampleOffsetMs: number | undefined;

  async function measureOffset(): Promise<void> {
    const shareId = getShare()?.id;
    if (shareId === undefined) return;
    try {
      const { serverTime } = await relay.getShare(shareId);
      const clockOffsetMs = getClockOffsetMs(serverTime, clock.getTimeMs());
      const share = getShare();
      // A smaller difference can be latency, and would make the times of the fixes jump.
      if (share && Math.abs(clockOffsetMs - share.clockOffsetMs) > REQUEST_TIMEOUT_MS) {
        store.setState({ share: { ...share, clockOffsetMs } });
      }
    } catch (error) {
      // The uploader reports a missing connection and an ended share.
      if (!(error instanceof RelayError)) logError(error);
    }
  }

  const measurement = createPeriodicTask({
    clock,
    intervalMs: MEASUREMENT_INTERVAL_MS,
    hasWork: () => getShare() !== null,
    run: measureOffset,
  });

  async function checkExpiry(): Promise<void> {
    cancelExpiryTimer?.();
    const share = getShare();
    if (!share) return;
    const remainingMs = getRemainingMs(share, clock.getTimeMs());
    if (remainingMs === 0) return onTimeOver();
    cancelExpiryTimer = clock.startTimer(() => void syncIfDue(), remainingMs);
  }

  async function syncIfDue(): Promise<void> {
    await measurement.runIfDue();
    await checkExpiry();
  }

  function compensateSetBack(sample: LocationSample): void {
    const share = getShare();
    const previousTimeMs = store.getState().instruments.latestSample?.timestampMs ?? -Infinity;
    const wasSetBack = previousTimeMs > Math.max(sample.timestampMs, clock.getTimeMs());
    // A measurement since the previous sample has corrected the offset already.
    if (share && wasSetBack && share.clockOffsetMs === previousSampleOffsetMs) {
      const clockOffsetMs = share.clockOffsetMs + previousTimeMs - sample.timestampMs + 1;
      store.setState({ share: { ...share, clockOffsetMs } });
    }
    previousSampleOffsetMs = getShare()?.clockOffsetMs;
  }

  return { checkExpiry, syncIfDue, compensateSetBack };
}
