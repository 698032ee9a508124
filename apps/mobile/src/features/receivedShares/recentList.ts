import * as z from 'zod/mini';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createStoredValue, type StoredValue } from '../storedValue';
import { FIX_SOURCES, type ReceivedShare } from './receivedShare';

export const MAX_RECENT_SHARES = 20;

const fixSchema = z.object({
  shareId: z.string(),
  lat: z.number(),
  lon: z.number(),
  altM: z.nullable(z.number()),
  speedMs: z.nullable(z.number()),
  courseDeg: z.nullable(z.number()),
  accuracyM: z.number(),
  recordedAt: z.string(),
  isLanded: z.optional(z.boolean()),
  batteryPercent: z.optional(z.number()),
});

const recentListSchema = z.object({
  formatVersion: z.literal(1),
  shares: z.array(
    z.object({
      shareId: z.string(),
      openedAt: z.number(),
      lastFix: z.nullable(fixSchema),
      fixSource: z.enum(FIX_SOURCES),
      isEnded: z.boolean(),
      expiresAtMs: z.nullable(z.number()),
      clockOffsetMs: z.number(),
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
