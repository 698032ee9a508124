import type { PositionFix } from '@downwind/core';

import { isShareUsable, type ReceivedShare } from './receivedShare';

/** What is known about a share only in memory, from its subscription. */
export interface WatchedShare {
  /** True until a connection attempt has failed. */
  isConnected: boolean;
  trail: readonly PositionFix[];
}

export interface ReceivedSharesState {
  /** Most recently opened first. */
  shares: ReceivedShare[];
  watched: Record<string, WatchedShare>;
}

export function selectShare(
  state: ReceivedSharesState,
  shareId: string,
): ReceivedShare | undefined {
  return state.shares.find((share) => share.shareId === shareId);
}

/** The share that "Go to balloon" leads to. */
export function selectCurrentShare(state: ReceivedSharesState): ReceivedShare | undefined {
  return state.shares.find(isShareUsable);
}
