import isEqual from 'react-fast-compare';
import * as v from 'valibot';

import type { Services } from '../../services/Services';
import { createStoredValue } from '../storedValue';
import { FIX_SOURCES, type ReceivedShare } from './receivedShare';

const MAX_RECENT_SHARES = 20;
export const FIX_WRITE_DELAY_MS = 30_000;

const fixSchema = v.object({
  shareId: v.string(),
  lat: v.number(),
  lon: v.number(),
  altM: v.nullable(v.number()),
  speedMs: v.nullable(v.number()),
  courseDeg: v.nullable(v.number()),
  accuracyM: v.number(),
  recordedAt: v.string(),
  isLanded: v.optional(v.boolean()),
  batteryPercent: v.optional(v.number()),
});

const recentListSchema = v.object({
  formatVersion: v.literal(1),
  shares: v.array(
    v.object({
      shareId: v.string(),
      openedAt: v.number(),
      lastFix: v.nullable(fixSchema),
      fixSource: v.picklist(FIX_SOURCES),
      isEnded: v.boolean(),
      expiresAtMs: v.nullable(v.number()),
      clockOffsetMs: v.number(),
    }),
  ),
});

export interface StoredRecentList {
  readShares(): Promise<ReceivedShare[]>;
  /**
   * Writes at once, unless only live fixes and clock offsets have changed, as they do every few
   * seconds. Those are written within `FIX_WRITE_DELAY_MS`, or when the app leaves the foreground.
   */
  saveShares(shares: ReceivedShare[]): void;
}

/** Keeps whether there is a fix, so that a first fix and an erased one are never delayed. */
function omitFrequentChanges({ lastFix, clockOffsetMs, ...share }: ReceivedShare): object {
  const isLive = lastFix !== null && share.fixSource === 'live';
  return { ...share, lastFix: isLive ? { isLanded: lastFix.isLanded } : lastFix };
}

export function createStoredRecentList({
  storage,
  clock,
  device,
  logError,
}: Pick<Services, 'storage' | 'clock' | 'device' | 'logError'>): StoredRecentList {
  const storedValue = createStoredValue(storage, 'receivedShares', recentListSchema);
  let latestShares: ReceivedShare[] = [];
  let cancelDelayedWrite: (() => void) | null = null;

  function writeShares(): void {
    cancelDelayedWrite?.();
    cancelDelayedWrite = null;
    storedValue.write({ formatVersion: 1, shares: latestShares }).catch(logError);
  }

  device.subscribeToForeground((isInForeground) => {
    if (!isInForeground && cancelDelayedWrite) writeShares();
  });

  return {
    async readShares() {
      latestShares = (await storedValue.read())?.shares ?? [];
      return latestShares;
    },

    saveShares(shares) {
      if (isEqual(shares, latestShares)) return;
      const canDelay = isEqual(
        shares.map(omitFrequentChanges),
        latestShares.map(omitFrequentChanges),
      );
      latestShares = shares;
      if (canDelay) cancelDelayedWrite ??= clock.startTimer(writeShares, FIX_WRITE_DELAY_MS);
      else writeShares();
    },
  };
}

/** Puts `share` first, replacing its earlier entry. */
export function prependShare(shares: ReceivedShare[], share: ReceivedShare): ReceivedShare[] {
  const otherShares = shares.filter(({ shareId }) => shareId !== share.shareId);
  return [share, ...otherShares].slice(0, MAX_RECENT_SHARES);
}
