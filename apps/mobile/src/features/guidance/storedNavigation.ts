import { PROFILES } from '@downwind/routing/route';
import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { createStoredValue, type StoredValue } from '../storedValue';
import { isActive, isShareEnded, type NavSession } from './session/navSession';

const storedNavigationSchema = v.object({
  formatVersion: v.literal(1),
  shareId: v.string(),
  profile: v.picklist(PROFILES),
  startedAtMs: v.number(),
  blockedPoints: v.array(v.object({ lat: v.number(), lon: v.number() })),
});

/** What resumes a navigation after process death. The destination comes from the share. */
export type StoredNavigation = v.InferOutput<typeof storedNavigationSchema>;

export function createStoredNavigation(storage: KeyValueStorage): StoredValue<StoredNavigation> {
  return createStoredValue(storage, 'navigation', storedNavigationSchema);
}

/** Null once the share has ended: blocked points would reveal where its balloon was. */
export function toStoredNavigation(session: NavSession | null): StoredNavigation | null {
  if (!session || !isActive(session) || isShareEnded(session)) return null;
  const { shareId, profile, startedAtMs, blockedPoints } = session;
  return { formatVersion: 1, shareId, profile, startedAtMs, blockedPoints };
}
