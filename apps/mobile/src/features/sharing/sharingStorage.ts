import * as v from 'valibot';

import type { Services } from '../../services/Services';
import { createStoredValue } from '../storedValue';
import type { SharingState, SharingStore } from './sharingState';

const shareFields = { id: v.string(), expiresAtMs: v.number(), clockOffsetMs: v.number() };

const storedSharingSchema = v.object({
  formatVersion: v.literal(1),
  share: v.union([
    v.object({
      ...shareFields,
      status: v.literal('active'),
      link: v.string(),
      isLanded: v.boolean(),
    }),
    v.object({ status: v.picklist(['idle', 'expired']) }),
  ]),
  pendingDeletions: v.array(v.object(shareFields)),
});

type StoredSharing = v.InferOutput<typeof storedSharingSchema>;

/**
 * Writes the share and the pending deletions whenever they change, which a fix never causes.
 * Returns a function that reads them back into `store`.
 */
export function persistSharing(
  store: SharingStore,
  { storage, logError }: Pick<Services, 'storage' | 'logError'>,
): () => Promise<void> {
  const storedSharing = createStoredValue(storage, 'sharing', storedSharingSchema);

  store.subscribe((state, previous) => {
    if (state.share !== previous.share || state.pendingDeletions !== previous.pendingDeletions) {
      storedSharing.write(toStoredSharing(state)).catch(logError);
    }
  });

  return async () => {
    const stored = await storedSharing.read();
    if (stored) store.setState({ share: stored.share, pendingDeletions: stored.pendingDeletions });
  };
}

function toStoredSharing({ share, pendingDeletions }: SharingState): StoredSharing {
  const status = share.status === 'expired' ? 'expired' : 'idle';
  return {
    formatVersion: 1,
    share: share.status === 'active' ? share : { status },
    pendingDeletions,
  };
}
