import {
  selectNewestFix,
  SHARE_LIFETIME_MS,
  type Clock,
  type DownloadableRegion,
  type PositionFix,
  type ShareSocketFactory,
  type ShareSocketListener,
} from '@downwind/core';
import { RoutingError, type Router } from '@downwind/routing/route';

interface StoredShare {
  writeToken: string;
  expiresAtMs: number;
  fix: PositionFix | null;
}

export interface RecordedRequest {
  method: string;
  path: string;
  authorization: string | null;
  body: unknown;
}

export function createErrorResponse(status: number, code: string) {
  return Response.json({ code, message: code }, { status });
}

/** The relay's HTTP and socket contract, in memory. */
export class FakeRelay {
  isOnline = true;
  /** Relay time minus the time of `clock`. */
  clockOffsetMs = 0;
  router: Router | null = null;
  regions: DownloadableRegion[] = [];
  /** Runs before each request. A returned response replaces the relay's; a promise delays it. */
  intercept: ((request: RecordedRequest) => Promise<Response | void> | Response | void) | null =
    null;
  /** The requests that arrived while online. */
  readonly requests: RecordedRequest[] = [];
  readonly shares = new Map<string, StoredShare>();
  readonly sockets = new Set<{ shareId: string; listener: ShareSocketListener }>();

  constructor(private readonly clock: Clock) {}

  getTimeMs() {
    return this.clock.getTimeMs() + this.clockOffsetMs;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (isOnline) return;
    const droppedSockets = [...this.sockets];
    this.sockets.clear();
    droppedSockets.forEach(({ listener }) => listener.onClose());
  }

  createShare(id: string) {
    const share = {
      writeToken: `token-${id}`,
      expiresAtMs: this.getTimeMs() + SHARE_LIFETIME_MS,
      fix: null,
    };
    this.shares.set(id, share);
    return share;
  }

  /** Uploads as another phone does, also while this one is offline. */
  publishFix(shareId: string, fields: Partial<PositionFix> & { lat: number; lon: number }) {
    const share = this.shares.get(shareId);
    if (!share) throw new Error(`Unknown shareId: ${shareId}`);
    const recordedAt = new Date(this.getTimeMs()).toISOString();
    const fix = {
      shareId,
      altM: null,
      speedMs: null,
      courseDeg: null,
      accuracyM: 5,
      recordedAt,
      ...fields,
    };
    share.fix = selectNewestFix(share.fix, fix);
    this.getListeners(shareId).forEach((listener) => listener.onFix(fix));
    return fix;
  }

  endShare(shareId: string) {
    this.shares.delete(shareId);
    this.getListeners(shareId).forEach((listener) => listener.onEnded());
  }

  /** Null once the share has ended. */
  getSnapshot(shareId: string) {
    const share = this.shares.get(shareId);
    if (!share || share.expiresAtMs <= this.getTimeMs()) return null;
    return {
      fix: share.fix,
      expiresAt: new Date(share.expiresAtMs).toISOString(),
      serverTime: new Date(this.getTimeMs()).toISOString(),
    };
  }

  createShareSocket: ShareSocketFactory = (shareId, listener) => {
    const socket = { shareId, listener };
    this.sockets.add(socket);
    queueMicrotask(() => {
      if (!this.sockets.has(socket)) return;
      const snapshot = this.getSnapshot(shareId);
      if (this.isOnline) return snapshot ? listener.onJoin(snapshot) : listener.onEnded();
      this.sockets.delete(socket);
      listener.onClose();
    });
    return { close: () => void this.sockets.delete(socket) };
  };

  fetch: typeof fetch = async (input, init) => {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const request = input instanceof Request ? input : new Request(input, init);
    const text = await request.text();
    const recorded = {
      method: request.method,
      path: new URL(request.url).pathname,
      authorization: request.headers.get('Authorization'),
      body: text === '' ? undefined : JSON.parse(text),
    };
    this.requests.push(recorded);
    return (await this.intercept?.(recorded)) ?? this.respond(recorded);
  };

  private getListeners(shareId: string) {
    return [...this.sockets]
      .filter((socket) => socket.shareId === shareId)
      .map((socket) => socket.listener);
  }

  private async respond({ method, path, authorization, body }: RecordedRequest) {
    if (path === '/route') return this.respondWithRoute(body as Parameters<Router['getRoute']>[0]);
    if (path === '/regions') return Response.json({ regions: this.regions });
    if (path === '/shares') {
      const { id } = body as { id: string };
      if (this.shares.has(id)) return createErrorResponse(409, 'share_id_in_use');
      const { writeToken } = this.createShare(id);
      const { expiresAt, serverTime } = this.getSnapshot(id) ?? {};
      return Response.json({ id, writeToken, expiresAt, serverTime }, { status: 201 });
    }

    const shareId = path.split('/')[2] ?? '';
    const snapshot = this.getSnapshot(shareId);
    if (!snapshot) return createErrorResponse(404, 'share_not_found');
    if (method === 'GET') return Response.json(snapshot);
    if (authorization !== `Bearer ${this.shares.get(shareId)?.writeToken}`) {
      return createErrorResponse(401, 'invalid_token');
    }
    if (method === 'DELETE') this.endShare(shareId);
    else this.publishFix(shareId, body as PositionFix);
    return new Response(null, { status: 204 });
  }

  private async respondWithRoute(request: Parameters<Router['getRoute']>[0]) {
    if (!this.router) return createErrorResponse(503, 'service_unavailable');
    return this.router.getRoute(request).then(
      (route) => Response.json(route),
      (error: unknown) =>
        error instanceof RoutingError
          ? createErrorResponse(422, error.code)
          : createErrorResponse(503, 'service_unavailable'),
    );
  }
}
