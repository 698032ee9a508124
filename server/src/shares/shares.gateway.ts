import type { BeforeApplicationShutdown } from '@nestjs/common';
import { type OnGatewayInit, WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import { Subject } from 'rxjs';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { toApiError } from '../common/api-error.filter.js';
import type { ApiErrorCode } from '../common/api-error.js';
import {
  MAX_PENDING_JOINS_PER_SOCKET,
  MAX_ROOMS_PER_SOCKET,
  MAX_SOCKET_MESSAGE_BYTES,
} from '../common/limits.js';
import { batchFixes } from './batch-fixes.js';
import { type PositionFix, shareIdSchema, type ShareSnapshot } from './shares.dto.js';
import { SharesService } from './shares.service.js';

const ROOM_PREFIX = 'share:';

interface ViewerEvents {
  fix(fix: PositionFix): void;
  ended(event: { shareId: string }): void;
}

interface InstanceEvents {
  fixes(fixes: PositionFix[]): void;
}

@WebSocketGateway({
  cors: { origin: '*' },
  maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  serveClient: false,
})
export class SharesGateway implements OnGatewayInit, BeforeApplicationShutdown {
  @WebSocketServer()
  private readonly server!: Server<DefaultEventsMap, ViewerEvents, InstanceEvents>;
  private readonly shutdown = new Subject<void>();

  constructor(private readonly sharesService: SharesService) {}

  afterInit(): void {
    this.server.on('connection', (socket) => this.listenToViewer(socket));
    this.watchRooms();

    const { savedFixes } = this.sharesService;
    // A cluster-wide broadcast would cost one NOTIFY per fix, and hold back this instance's viewers
    // until PostgreSQL has answered it. They are served at once, and other instances in batches.
    savedFixes.subscribe((fix) => this.emitFix(fix));
    batchFixes(savedFixes, this.shutdown).subscribe((fixes) =>
      this.server.serverSideEmit('fixes', fixes),
    );
    this.server.on('fixes', (fixes) => fixes.forEach((fix) => this.emitFix(fix)));
    this.sharesService.endedShareIds.subscribe((shareId) => this.closeRoom(shareId));
  }

  beforeApplicationShutdown(): void {
    this.shutdown.next();
  }

  /** A room exists from its first viewer's join until its last viewer leaves. */
  private watchRooms(): void {
    const { adapter } = this.server.sockets;
    adapter.on('create-room', (room: string) => {
      if (room.startsWith(ROOM_PREFIX))
        this.sharesService.watchShare(room.slice(ROOM_PREFIX.length));
    });
    adapter.on('delete-room', (room: string) => {
      if (room.startsWith(ROOM_PREFIX))
        this.sharesService.unwatchShare(room.slice(ROOM_PREFIX.length));
    });
  }

  /** Plain listeners: the RxJS pipelines of `@SubscribeMessage` nearly double a socket's memory. */
  private listenToViewer(socket: Socket): void {
    let pendingJoinCount = 0;
    socket.on('join', async (message: unknown, acknowledge: unknown) => {
      if (pendingJoinCount >= MAX_PENDING_JOINS_PER_SOCKET) {
        socket.disconnect(true);
        return;
      }
      pendingJoinCount++;
      const acknowledgement = await this.joinShare(socket, message);
      pendingJoinCount--;
      if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    });
    socket.on('leave', async (shareId: unknown) => {
      if (typeof shareId === 'string') await socket.leave(ROOM_PREFIX + shareId);
    });
  }

  private async joinShare(
    socket: Socket,
    message: unknown,
  ): Promise<ShareSnapshot | { code: ApiErrorCode }> {
    const { data: shareId } = shareIdSchema.safeParse(message);
    if (!shareId) return { code: 'share_not_found' };
    const room = ROOM_PREFIX + shareId;
    // Socket.IO also puts each socket in a room of its own.
    const joinedRoomCount = socket.rooms.size - 1;
    if (!socket.rooms.has(room) && joinedRoomCount >= MAX_ROOMS_PER_SOCKET) {
      return { code: 'rate_limited' };
    }
    // Joining before reading leaves no gap in which a fix could be missed.
    await socket.join(room);
    try {
      return await this.sharesService.getSnapshot(shareId);
    } catch (error) {
      const { code } = toApiError(error);
      // After any other error the socket stays, and receives fixes once the database is back.
      if (code === 'share_not_found') await socket.leave(room);
      return { code };
    }
  }

  private emitFix(fix: PositionFix): void {
    this.server.local.to(ROOM_PREFIX + fix.shareId).emit('fix', fix);
  }

  private closeRoom(shareId: string): void {
    const room = ROOM_PREFIX + shareId;
    this.server.local.to(room).emit('ended', { shareId });
    this.server.local.in(room).socketsLeave(room);
  }
}
