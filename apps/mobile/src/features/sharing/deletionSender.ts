import { isRelayError, RelayError, type RelayClient } from '@downwind/core';

import type { Services } from '../../services/Services';
import { createPeriodicTask, type PeriodicTask } from './periodicTask';
import { getRemainingMs, type PendingDeletion, type SharingStore } from './sharingState';
import type { WriteTokens } from './writeTokens';

const DELETION_RETRY_INTERVAL_MS = 10_000;

type DeletionSenderDependencies = Pick<Services, 'clock' | 'logError'> & {
  store: SharingStore;
  relay: RelayClient;
  writeTokens: WriteTokens;
};

/** Sends DELETE for each pending deletion until the relay no longer has the share. */
export function createDeletionSender(dependencies: DeletionSenderDependencies): PeriodicTask {
  const { store, relay, writeTokens, clock, logError } = dependencies;

  /** Returns false if another attempt is needed. */
  async function sendDeletion(deletion: PendingDeletion): Promise<boolean> {
    try {
      const writeToken = await writeTokens.getToken(deletion.id);
      if (writeToken !== null) await relay.deleteShare(deletion.id, writeToken);
      return true;
    } catch (error) {
      if (!(error instanceof RelayError)) logError(error);
      const hasExpired = getRemainingMs(deletion, clock.getTimeMs()) === 0;
      return hasExpired || isRelayError(error, 'invalid_token', 'share_not_found');
    }
  }

  async function sendPendingDeletions(): Promise<void> {
    let hasDeletionFailed = false;
    for (const deletion of store.getState().pendingDeletions) {
      if (await sendDeletion(deletion)) {
        store.setState(({ pendingDeletions }) => ({
          pendingDeletions: pendingDeletions.filter(({ id }) => id !== deletion.id),
        }));
        await writeTokens.removeToken(deletion.id);
      } else {
        hasDeletionFailed = true;
      }
    }
    store.setState({ hasDeletionFailed });
  }

  return createPeriodicTask({
    clock,
    intervalMs: DELETION_RETRY_INTERVAL_MS,
    hasWork: () => store.getState().pendingDeletions.length > 0,
    run: sendPendingDeletions,
  });
}
