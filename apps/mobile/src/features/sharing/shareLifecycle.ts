import {
  buildShareLink,
  generateShareId,
  getClockOffsetMs,
  isRelayError,
  RelayError,
  type RelayClient,
} from '@downwind/core';

import type { Services } from '../../services/Services';
import {
  INITIAL_SHARING_STATE,
  selectActiveShare,
  selectIsSharing,
  type ActiveShare,
  type PendingDeletion,
  type RegistrationFailure,
  type Share,
  type SharingStore,
} from './sharingState';
import type { WriteTokens } from './writeTokens';

type ShareLifecycleDependencies = Pick<Services, 'apiUrl' | 'clock' | 'device' | 'logError'> & {
  store: SharingStore;
  relay: RelayClient;
  writeTokens: WriteTokens;
};

export interface ShareLifecycle {
  /** Sets `creating` synchronously. Resolves to the share if this call activated one. */
  createShare(): Promise<ActiveShare | null>;
  stopShare(): void;
  expireShare(): Promise<void>;
}

/** The transitions of `Share['status']`. */
export function createShareLifecycle(dependencies: ShareLifecycleDependencies): ShareLifecycle {
  const { store, relay, writeTokens, apiUrl, clock, device, logError } = dependencies;

  async function registerShare(): Promise<ActiveShare> {
    const created = await relay.createShare(
      generateShareId((count) => device.getRandomBytes(count)),
    );
    const clockOffsetMs = getClockOffsetMs(created.serverTime, clock.getTimeMs());
    await writeTokens.saveToken(created.id, created.writeToken);
    return {
      status: 'active',
      id: created.id,
      link: buildShareLink(apiUrl, created.id),
      expiresAtMs: Date.parse(created.expiresAt),
      clockOffsetMs,
      isLanded: false,
    };
  }

  function getPendingDeletionsWith({
    id,
    expiresAtMs,
    clockOffsetMs,
  }: ActiveShare): PendingDeletion[] {
    return [...store.getState().pendingDeletions, { id, expiresAtMs, clockOffsetMs }];
  }

  async function createShare(): Promise<ActiveShare | null> {
    if (selectIsSharing(store.getState())) return null;
    // This object's identity tells whether the pilot has stopped, or stopped and started again.
    const attempt: Share = { status: 'creating' };
    const isCurrentAttempt = (): boolean => store.getState().share === attempt;
    const { upload, instruments, isGpsLost } = INITIAL_SHARING_STATE;
    store.setState({ share: attempt, upload, instruments, isGpsLost });
    try {
      const share = await registerShare();
      if (!isCurrentAttempt()) {
        store.setState({ pendingDeletions: getPendingDeletionsWith(share) });
        return null;
      }
      store.setState({ share });
      return share;
    } catch (error) {
      if (!(error instanceof RelayError)) logError(error);
      if (isCurrentAttempt())
        store.setState({ share: { status: 'failed', cause: getCause(error) } });
      return null;
    }
  }

  function stopShare(): void {
    const { share } = store.getState();
    if (share.status === 'creating') store.setState({ share: { status: 'stopped' } });
    if (share.status !== 'active') return;
    // One update, so that no stored state has the share stopped without its deletion.
    store.setState({
      share: { status: 'stopped' },
      pendingDeletions: getPendingDeletionsWith(share),
    });
  }

  async function expireShare(): Promise<void> {
    const share = selectActiveShare(store.getState());
    if (!share) return;
    store.setState({ share: { status: 'expired' } });
    await writeTokens.removeToken(share.id);
  }

  return { createShare, stopShare, expireShare };
}

function getCause(error: unknown): RegistrationFailure {
  if (isRelayError(error, 'unreachable')) return 'unreachable';
  return isRelayError(error, 'rate_limited') ? 'rateLimited' : 'unavailable';
}
