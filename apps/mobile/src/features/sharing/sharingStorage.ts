import * as z from 'zod/mini';

import type { Services } from '../../services/Services';
import { createStoredValue } from '../storedValue';
import type { SharingState, SharingStore } from './sharingState';

const shareFields = { id: z.string(), expiresAtMs: z.number(), clockOffsetMs: z.number() };

const storedSharingSchema = z.object({
  formatVersion: z.literal(1),
  share: z.union([
    z.object({
      ...shareFields,
      status: z.literal('active'),
      link: z.string(),
      isLanded: z.boolean(),
    }),
    z.object({ status: z.enum(['idle', 'expired']) }),
  ]),
  pendingDeletions: z.array(z.object(shareFields)),
});

type StoredSharing = z.infer<typeof storedSharingSchema>;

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
