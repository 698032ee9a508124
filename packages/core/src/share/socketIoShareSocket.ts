import { io, type Socket } from 'socket.io-client';
import type { PositionFix, ShareSnapshot } from '../relay/types';
import type { ShareSocketFactory } from './shareSocket';

const JOIN_TIMEOUT_MS = 10_000;

interface RelayEvents {
  fix(fix: PositionFix): void;
  ended(): void;
}

interface ClientEvents {
  join(shareId: string, acknowledge: (reply: ShareSnapshot | { code: string }) => void): void;
}

export function createShareSocketFactory(baseUrl: string): ShareSocketFactory {
  return (shareId, listener) => {
    // HTTP long-polling needs sticky sessions, and the subscription polls as its own fallback.
    const socket: Socket<RelayEvents, ClientEvents> = io(baseUrl, {
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    let isClosed = false;

    function close(): void {
      isClosed = true;
      socket.off().disconnect();
    }

    function handleFailure(): void {
      if (isClosed) return;
      close();
      listener.onClose();
    }

    socket.on('connect', () => {
      socket.timeout(JOIN_TIMEOUT_MS).emit('join', shareId, (error, reply) => {
        if (error) handleFailure();
        else if (!('code' in reply)) listener.onJoin(reply);
        else if (reply.code === 'share_not_found') listener.onEnded();
        else handleFailure();
      });
    });
    socket.on('fix', (fix) => listener.onFix(fix));
    socket.on('ended', () => listener.onEnded());
    socket.on('connect_error', handleFailure);
    socket.on('disconnect', handleFailure);

    return { close };
  };
}
