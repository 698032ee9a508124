import { PROFILES } from '@downwind/routing/route';
import * as z from 'zod/mini';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createStoredValue, type StoredValue } from '../storedValue';
import { isActive, type NavSession } from './session/navSession';

const storedNavigationSchema = z.object({
  formatVersion: z.literal(1),
  shareId: z.string(),
  profile: z.enum(PROFILES),
  startedAtMs: z.number(),
  blockedPoints: z.array(z.object({ lat: z.number(), lon: z.number() })),
});

/** What resumes a navigation after process death. The destination comes from the share. */
export type StoredNavigation = z.infer<typeof storedNavigationSchema>;

export function createStoredNavigation(storage: KeyValueStorage): StoredValue<StoredNavigation> {
  return createStoredValue(storage, 'navigation', storedNavigationSchema);
}

/** Null once the share has ended: blocked points would reveal where its balloon was. */
export function toStoredNavigation(session: NavSession | null): StoredNavigation | null {
  if (!session || !isActive(session) || session.isShareEnded) return null;
  const { shareId, profile, startedAtMs, blockedPoints } = session;
  return { formatVersion: 1, shareId, profile, startedAtMs, blockedPoints };
}
