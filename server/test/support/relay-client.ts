import { io } from 'socket.io-client';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import type { CreatedShare, PositionFix } from '../../src/shares/shares.dto.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const UNKNOWN_SHARE_ID = 'UnknownShare000000000';

export function createFix(share: CreatedShare, overrides: object = {}): PositionFix {
  return {
    shareId: share.id,
    lat: 49.856123,
    lon: 8.813579,
    altM: 640,
    speedMs: 4.5,
    courseDeg: 74,
    accuracyM: 4,
    recordedAt: share.serverTime,
    ...overrides,
  };
}

export function addTime(timestamp: string, durationMs: number) {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

/** Connects a socket that records the events it receives. It is closed when the test ends. */
async function connectViewer(url: string) {
  const socket = io(url, { transports: ['websocket'], reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  const fixes: PositionFix[] = [];
  const endedEvents: object[] = [];
  socket.on('fix', (fix) => fixes.push(fix));
  socket.on('ended', (event) => endedEvents.push(event));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  const join = (shareId: unknown) => socket.emitWithAck('join', shareId);
  /** Resolves after every event that the server has already sent on this socket. */
  const flush = () => join(UNKNOWN_SHARE_ID);
  return { socket, fixes, endedEvents, join, flush };
}

export function createRelayClient(url: string) {
  const http = supertest(url);
  return {
    url,
    http,
    async createShare(): Promise<CreatedShare> {
      return (await http.post('/shares').expect(201)).body;
    },
    registerId: (id: unknown) => http.post('/shares').send({ id }),
    getShare: (share: { id: string }) => http.get(`/shares/${share.id}`),
    postFix: (share: CreatedShare, overrides: object = {}) =>
      http
        .post(`/shares/${share.id}/fix`)
        .auth(share.writeToken, { type: 'bearer' })
        .send(createFix(share, overrides)),
    deleteShare: (share: CreatedShare) =>
      http.delete(`/shares/${share.id}`).auth(share.writeToken, { type: 'bearer' }),
    postRoute: (request: object) => http.post('/route').send(request),
    connectViewer: () => connectViewer(url),
    async watchShare(share: CreatedShare) {
      const viewer = await connectViewer(url);
      await viewer.join(share.id);
      return viewer;
    },
  };
}

export type RelayClient = ReturnType<typeof createRelayClient>;
