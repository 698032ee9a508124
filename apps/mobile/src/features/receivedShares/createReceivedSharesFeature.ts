import {
  generateShareId,
  getClockOffsetMs,
  getRelayTimeMs,
  isRelayError,
  isTextMessageFixExpired,
  parseSharedText,
  RelayError,
  type InvalidTextCause,
  type RelayClient,
  type ShareLink,
  type ShareState,
} from '@downwind/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import {
  applyExpiry,
  createCoordinatesShare,
  createReceivedShare,
  endShare,
  getNextExpiryMs,
  isShareUsable,
  mergeFix,
  mergeRelayState,
  type ReceivedShare,
} from './receivedShare';
import { selectShare, type ReceivedSharesState } from './receivedSharesState';
import { createStoredRecentList, prependShare } from './recentList';
import { createShareWatcher } from './shareWatcher';

export type OpenResult =
  | { outcome: 'opened'; shareId: string }
  | { outcome: 'ended' }
  | { outcome: 'unreachable' }
  | { outcome: 'invalid'; cause: InvalidTextCause };

export interface ReceivedSharesFeature {
  store: StoreApi<ReceivedSharesState>;
  restore(): Promise<void>;
  /** Opens a URL or pasted text. Only `opened` adds to the recent list. */
  openInput(text: string): Promise<OpenResult>;
  removeShare(shareId: string): void;
  /** Follows a recent share until the returned function is called. */
  watchShare(shareId: string): () => void;
  /** For location callbacks, which keep running while Android has stopped the timers. */
  pollIfDue(): Promise<void>;
}

interface Dependencies extends Pick<
  Services,
  'clock' | 'createShareSocket' | 'storage' | 'device' | 'logError'
> {
  relay: RelayClient;
}

export function createReceivedSharesFeature(dependencies: Dependencies): ReceivedSharesFeature {
  const { clock, device, relay } = dependencies;
  const store = createStore<ReceivedSharesState>(() => ({ shares: [], watched: {} }));
  const storedList = createStoredRecentList(dependencies);
  const watcher = createShareWatcher({ ...dependencies, onChange: handleRelayState });
  let cancelExpiryTimer: (() => void) | undefined;

  /** Every change passes through here, so nothing expired is ever published or stored. */
  function setShares(nextShares: ReceivedShare[], nextWatched = store.getState().watched): void {
    const timeMs = clock.getTimeMs();
    const shares = nextShares
      .map((share) => applyExpiry(share, timeMs))
      .filter((share) => share.fixSource !== 'coordinates' || isShareUsable(share));
    const activeIds = shares.filter((share) => !share.isEnded).map((share) => share.shareId);
    const watched = Object.fromEntries(
      Object.entries(nextWatched).filter(([shareId]) => activeIds.includes(shareId)),
    );
    storedList.saveShares(shares);

    cancelExpiryTimer?.();
    const expiryMs = Math.min(...shares.map(getNextExpiryMs));
    if (expiryMs < Infinity) {
      cancelExpiryTimer = clock.startTimer(
        () => setShares(store.getState().shares),
        expiryMs - timeMs,
      );
    }
    store.setState({ shares, watched });
  }

  function eraseExpiredFixes(): void {
    const { shares } = store.getState();
    if (shares.some((share) => getNextExpiryMs(share) <= clock.getTimeMs())) setShares(shares);
  }

  function mapShare(
    shareId: string,
    update: (share: ReceivedShare) => ReceivedShare,
  ): ReceivedShare[] {
    return store
      .getState()
      .shares.map((share) => (share.shareId === shareId ? update(share) : share));
  }

  function handleRelayState(shareId: string, state: ShareState): void {
    const watchedShare = { isConnected: state.connection !== 'offline', trail: state.trail };
    setShares(
      // The subscription can still hold the fix of a share whose link has reported the end.
      mapShare(shareId, (share) => (share.isEnded ? share : mergeRelayState(share, state))),
      { ...store.getState().watched, [shareId]: watchedShare },
    );
  }

  function findOrCreateShare(shareId: string): ReceivedShare {
    return (
      selectShare(store.getState(), shareId) ?? createReceivedShare(shareId, clock.getTimeMs())
    );
  }

  function addToRecentList(share: ReceivedShare): OpenResult {
    setShares(prependShare(store.getState().shares, { ...share, openedAt: clock.getTimeMs() }));
    return { outcome: 'opened', shareId: share.shareId };
  }

  /** An ended share can still have a position that came by text message. */
  function openKnownShare(shareId: string): OpenResult | null {
    const share = selectShare(store.getState(), shareId);
    if (!share) return null;
    return isShareUsable(share) ? addToRecentList(share) : { outcome: 'ended' };
  }

  async function openFromRelay(shareId: string): Promise<OpenResult> {
    const wasEnded = findOrCreateShare(shareId).isEnded;
    try {
      const { fix, expiresAt, serverTime } = await relay.getShare(shareId);
      const share = findOrCreateShare(shareId);
      // The socket's `ended` event can overtake the response.
      if (share.isEnded && !wasEnded) return openKnownShare(shareId) ?? { outcome: 'ended' };
      return addToRecentList(
        mergeRelayState(share, {
          status: 'active',
          fix,
          expiresAtMs: Date.parse(expiresAt),
          clockOffsetMs: getClockOffsetMs(serverTime, clock.getTimeMs()),
        }),
      );
    } catch (error) {
      if (!(error instanceof RelayError)) throw error;
      const hasEnded = isRelayError(error, 'share_not_found');
      if (hasEnded) setShares(mapShare(shareId, endShare));
      return openKnownShare(shareId) ?? { outcome: hasEnded ? 'ended' : 'unreachable' };
    }
  }

  async function openLink({ shareId, textMessageFix }: ShareLink): Promise<OpenResult> {
    const share = findOrCreateShare(shareId);
    const relayTimeMs = getRelayTimeMs(clock, share);
    if (!textMessageFix || isTextMessageFixExpired(textMessageFix, relayTimeMs)) {
      return openFromRelay(shareId);
    }
    return addToRecentList(mergeFix(share, textMessageFix, 'textMessage'));
  }

  device.subscribeToForeground(eraseExpiredFixes);

  return {
    store,

    async restore() {
      setShares(await storedList.readShares());
    },

    async openInput(text) {
      const parsed = parseSharedText(text);
      switch (parsed.kind) {
        case 'share':
          return openLink(parsed);
        case 'coordinates': {
          const localId = generateShareId((byteCount) => device.getRandomBytes(byteCount));
          return addToRecentList(createCoordinatesShare(localId, parsed.point, clock.getTimeMs()));
        }
        case 'invalid':
          return parsed.cause === 'malformedLink'
            ? { outcome: 'ended' }
            : { outcome: 'invalid', cause: parsed.cause };
      }
    },

    removeShare(shareId) {
      setShares(store.getState().shares.filter((share) => share.shareId !== shareId));
    },

    watchShare(shareId) {
      const share = selectShare(store.getState(), shareId);
      const isOnRelay = share && !share.isEnded && share.fixSource !== 'coordinates';
      return isOnRelay ? watcher.watchShare(share) : () => undefined;
    },

    pollIfDue() {
      eraseExpiredFixes();
      return watcher.pollIfDue();
    },
  };
}
