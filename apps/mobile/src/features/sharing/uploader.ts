import {
  getRelayTimeMs,
  isRelayError,
  RelayError,
  type PositionFix,
  type RelayClient,
} from '@downwind/core';

import type { Services } from '../../services/Services';
import { createPeriodicTask, type PeriodicTask } from './periodicTask';
import { getCurrentFix, selectActiveShare, type SharingStore } from './sharingState';
import type { WriteTokens } from './writeTokens';

const UPLOAD_INTERVAL_MS = 5000;

type UploaderDependencies = Pick<Services, 'clock' | 'device' | 'logError'> & {
  store: SharingStore;
  relay: RelayClient;
  writeTokens: WriteTokens;
  /** The relay no longer accepts fixes for the active share. */
  onShareRefused(): Promise<void>;
};

/**
 * Uploads the current fix every 5 s. There is no queue: the next attempt after a failure takes
 * the fix that is newest by then. Without a new position, the last one is repeated with its
 * original time, which still delivers the landed flag and the battery level.
 */
export function createUploader(dependencies: UploaderDependencies): PeriodicTask {
  const { store, relay, writeTokens, clock, device, logError, onShareRefused } = dependencies;
  let invalidFixTime: string | null = null;

  function isActiveShare(shareId: string): boolean {
    return selectActiveShare(store.getState())?.id === shareId;
  }

  async function updateBatteryPercent(): Promise<void> {
    store.setState({ batteryPercent: await device.getBatteryPercent() });
  }

  async function postFix(fix: PositionFix): Promise<void> {
    const writeToken = await writeTokens.getToken(fix.shareId);
    if (writeToken === null) throw new RelayError('invalid_token', 'No write token is stored');
    if (isActiveShare(fix.shareId)) await relay.postFix(fix, writeToken);
  }

  async function handleFailure(fix: PositionFix, error: unknown): Promise<void> {
    if (isRelayError(error, 'invalid_token', 'share_not_found')) {
      await onShareRefused();
    } else if (isRelayError(error, 'invalid_request')) {
      invalidFixTime = fix.recordedAt;
      logError(error);
    } else {
      store.setState(({ upload }) => ({ upload: { ...upload, status: 'queued' } }));
      if (!(error instanceof RelayError)) logError(error);
    }
  }

  async function uploadCurrentFix(): Promise<void> {
    await updateBatteryPercent().catch(logError);
    const share = selectActiveShare(store.getState());
    const fix = getCurrentFix(store.getState());
    if (!share || !fix || fix.recordedAt === invalidFixTime) return;
    // The outcome of a request for a share that has ended since must not affect the next share.
    try {
      await postFix(fix);
      if (!isActiveShare(share.id)) return;
      const lastUploadTimeMs = getRelayTimeMs(clock, share);
      store.setState({ upload: { status: 'sending', lastUploadTimeMs } });
    } catch (error) {
      if (isActiveShare(share.id)) await handleFailure(fix, error);
    }
  }

  return createPeriodicTask({
    clock,
    intervalMs: UPLOAD_INTERVAL_MS,
    hasWork: () => getCurrentFix(store.getState()) !== null,
    run: uploadCurrentFix,
  });
}
