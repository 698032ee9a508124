import {
  subscribeToShare,
  type RelayClient,
  type ShareState,
  type ShareSubscription,
} from '@downwind/core';

import type { Services } from '../../services/Services';
import type { ReceivedShare } from './receivedShare';

export interface ShareWatcher {
  /** Follows the share on the relay until the returned function is called. */
  watchShare(share: ReceivedShare): () => void;
  pollIfDue(): Promise<void>;
}

interface Dependencies extends Pick<Services, 'clock' | 'createShareSocket'> {
  relay: RelayClient;
  onChange(shareId: string, state: ShareState): void;
}

/** Keeps one subscription per share, however many screens and sessions watch it. */
export function createShareWatcher({
  clock,
  createShareSocket,
  relay,
  onChange,
}: Dependencies): ShareWatcher {
  const watches = new Map<string, { subscription: ShareSubscription; referenceCount: number }>();

  function startSubscription({
    shareId,
    lastFix,
    fixSource,
    expiresAtMs,
    clockOffsetMs,
  }: ReceivedShare): ShareSubscription {
    return subscribeToShare({
      shareId,
      clock,
      relayClient: relay,
      createSocket: createShareSocket,
      initialState: { fix: fixSource === 'live' ? lastFix : null, expiresAtMs, clockOffsetMs },
      onChange: (state) => onChange(shareId, state),
    });
  }

  return {
    watchShare(share) {
      const watch = watches.get(share.shareId) ?? {
        subscription: startSubscription(share),
        referenceCount: 0,
      };
      // A device clock that is set forward ends a subscription although the relay has the share.
      if (watch.subscription.getState().status === 'ended')
        watch.subscription = startSubscription(share);
      watch.referenceCount += 1;
      watches.set(share.shareId, watch);
      return () => {
        watch.referenceCount -= 1;
        if (watch.referenceCount > 0) return;
        watch.subscription.stop();
        watches.delete(share.shareId);
      };
    },

    async pollIfDue() {
      await Promise.all([...watches.values()].map(({ subscription }) => subscription.pollIfDue()));
    },
  };
}
