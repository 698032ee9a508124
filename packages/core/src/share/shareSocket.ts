import type { Clock } from '../clock';
import type { PositionFix, ShareSnapshot } from '../relay/types';

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface ShareSocketListener {
  /** The socket has joined the share's room. `snapshot` replaces the events that it missed. */
  onJoin(snapshot: ShareSnapshot): void;
  onFix(fix: PositionFix): void;
  /** The share has ended, or did not exist at the join. */
  onEnded(): void;
  /** The connection or the join failed, or the connection dropped. No further event follows. */
  onClose(): void;
}

export interface ShareSocket {
  /** No event follows, not even `onClose`. */
  close(): void;
}

/** Makes one connection attempt, without reconnection. Calls `listener` asynchronously. */
export type ShareSocketFactory = (shareId: string, listener: ShareSocketListener) => ShareSocket;

/** Reopens a closed socket with exponential backoff, so events continue after `onClose`. */
export function openReconnectingSocket(
  openSocket: (listener: ShareSocketListener) => ShareSocket,
  listener: ShareSocketListener,
  clock: Clock,
): ShareSocket {
  let delayMs = INITIAL_RECONNECT_DELAY_MS;
  let cancelReconnect: (() => void) | undefined;

  const backoffListener: ShareSocketListener = {
    ...listener,
    onJoin(snapshot) {
      delayMs = INITIAL_RECONNECT_DELAY_MS;
      listener.onJoin(snapshot);
    },
    onClose() {
      // Jitter spreads the reconnections of all viewers after a restart of the relay.
      const jitteredDelayMs = delayMs * (1 - Math.random() / 2);
      delayMs = Math.min(2 * delayMs, MAX_RECONNECT_DELAY_MS);
      cancelReconnect = clock.startTimer(() => {
        socket = openSocket(backoffListener);
      }, jitteredDelayMs);
      listener.onClose();
    },
  };
  let socket = openSocket(backoffListener);

  return {
    close() {
      cancelReconnect?.();
      socket.close();
    },
  };
}
