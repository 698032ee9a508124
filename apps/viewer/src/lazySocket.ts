import type { ShareSocket, ShareSocketFactory } from '@downwind/core';

/** Downloads Socket.IO once `startSignal` resolves. A failed download counts as a closed socket. */
export function createLazySocketFactory(
  baseUrl: string,
  startSignal: Promise<void>,
): ShareSocketFactory {
  return (shareId, listener) => {
    let socket: ShareSocket | undefined;
    let isClosed = false;

    void startSignal
      .then(() => import('@downwind/core/socket'))
      .then(
        ({ createShareSocketFactory }) => {
          if (!isClosed) socket = createShareSocketFactory(baseUrl)(shareId, listener);
        },
        (error: unknown) => {
          console.warn('Socket.IO failed to load; polling continues', error);
          if (!isClosed) listener.onClose();
        },
      );

    return {
      close() {
        isClosed = true;
        socket?.close();
      },
    };
  };
}
