import type { Clock } from '../clock';
import type { RelayClient } from '../relay/relayClient';
import { RelayError } from '../relay/relayError';
import type { ShareSnapshot } from '../relay/types';
import { openReconnectingSocket, type ShareSocket, type ShareSocketFactory } from './shareSocket';
import {
  applyEnd,
  applyFix,
  applySnapshot,
  createShareState,
  getRelayTimeMs,
  type ShareState,
  type StoredShareState,
} from './shareState';

export const POLL_INTERVAL_MS = 10_000;

export interface ShareSubscriptionOptions {
  shareId: string;
  relayClient: Pick<RelayClient, 'getShare'>;
  createSocket: ShareSocketFactory;
  clock: Clock;
  initialState?: Partial<StoredShareState>;
  /** Not called during `subscribeToShare`; read the first state with `getState`. */
  onChange(state: ShareState): void;
}

export interface ShareSubscription {
  getState(): ShareState;
  /** Polls at once. A `RelayError` does not reject: it changes the state. */
  poll(): Promise<void>;
  /**
   * Checks expiry, then polls if `POLL_INTERVAL_MS` has passed, or else awaits the latest poll.
   * For location callbacks, which keep running while Android has stopped the timers.
   */
  pollIfDue(): Promise<void>;
  /** An ended share stops by itself. */
  stop(): void;
}

/** Follows a share over the socket and by polling, starting both at once. */
export function subscribeToShare(options: ShareSubscriptionOptions): ShareSubscription {
  const { shareId, relayClient, createSocket, clock, onChange } = options;
  let state = createShareState(options.initialState);
  let isStopped = false;
  let socket: ShareSocket | undefined;
  /** Device time; null while no socket has joined. */
  let lastSocketEventMs: number | null = null;
  let latestPoll = { startedAtMs: 0, completion: Promise.resolve() };
  let cancelPollTimer: (() => void) | undefined;
  let cancelExpiryTimer: (() => void) | undefined;

  function getRemainingMs(): number {
    return (state.expiresAtMs ?? Infinity) - getRelayTimeMs(clock, state);
  }

  function setState(nextState: ShareState): void {
    if (isStopped) return;
    state = nextState;
    if (state.status === 'ended') stop();
    else scheduleExpiry();
    onChange(state);
  }

  function endShare(): void {
    setState(applyEnd(state));
  }

  function scheduleExpiry(): void {
    cancelExpiryTimer?.();
    if (state.expiresAtMs === null) return;
    cancelExpiryTimer = clock.startTimer(endShare, Math.max(0, getRemainingMs()));
  }

  function handleSnapshot(snapshot: ShareSnapshot): void {
    setState(applySnapshot(state, snapshot, clock.getTimeMs()));
  }

  function handlePollError(error: unknown): void {
    if (!(error instanceof RelayError)) throw error;
    if (error.code === 'share_not_found' || getRemainingMs() <= 0) return endShare();
    const isSocketAlive =
      lastSocketEventMs !== null && clock.getTimeMs() - lastSocketEventMs < POLL_INTERVAL_MS;
    if (!isSocketAlive) setState({ ...state, connection: 'offline' });
  }

  function poll(): Promise<void> {
    if (isStopped) return Promise.resolve();
    const completion = relayClient.getShare(shareId).then(handleSnapshot, handlePollError);
    latestPoll = { startedAtMs: clock.getTimeMs(), completion };
    cancelPollTimer?.();
    cancelPollTimer = clock.startTimer(() => void poll(), POLL_INTERVAL_MS);
    return completion;
  }

  function pollIfDue(): Promise<void> {
    if (getRemainingMs() <= 0) endShare();
    // The interval is negative after the device clock was set back.
    const intervalMs = Math.abs(clock.getTimeMs() - latestPoll.startedAtMs);
    return intervalMs >= POLL_INTERVAL_MS ? poll() : latestPoll.completion;
  }

  function openSocket(): ShareSocket {
    return openReconnectingSocket(
      (listener) => createSocket(shareId, listener),
      {
        onJoin(snapshot) {
          lastSocketEventMs = clock.getTimeMs();
          handleSnapshot(snapshot);
        },
        onFix(fix) {
          lastSocketEventMs = clock.getTimeMs();
          setState(applyFix(state, fix));
        },
        onEnded: endShare,
        onClose() {
          // After a drop, a poll tells whether the network or only the socket has failed.
          if (lastSocketEventMs !== null) void poll();
          lastSocketEventMs = null;
        },
      },
      clock,
    );
  }

  function stop(): void {
    isStopped = true;
    cancelPollTimer?.();
    cancelExpiryTimer?.();
    socket?.close();
  }

  if (getRemainingMs() <= 0) {
    state = applyEnd(state);
    stop();
  } else {
    scheduleExpiry();
    void poll();
    socket = openSocket();
  }

  return { getState: () => state, poll, pollIfDue, stop };
}
