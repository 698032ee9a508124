import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createStoredValue, type StoredValue } from '../storedValue';
import { FIX_SOURCES, type ReceivedShare } from './receivedShare';

const MAX_RECENT_SHARES = 20;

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

export function createStoredRecentList(
  storage: KeyValueStorage,
): StoredValue<{ formatVersion: 1; shares: ReceivedShare[] }> {
  return createStoredValue(storage, 'receivedShares', recentListSchema);
}

/** Puts `share` first, replacing its earlier entry. */
export function prependShare(shares: ReceivedShare[], share: ReceivedShare): ReceivedShare[] {
  const otherShares = shares.filter(({ shareId }) => shareId !== share.shareId);
  return [share, ...otherShares].slice(0, MAX_RECENT_SHARES);
}
