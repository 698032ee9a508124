import { describe, expect } from 'vitest';
import {
  MAX_BODY_BYTES,
  MAX_PENDING_JOINS_PER_SOCKET,
  MAX_ROOMS_PER_SOCKET,
  MAX_SOCKET_MESSAGE_BYTES,
} from '../src/common/limits.js';
import { parseConfig } from '../src/config/config.js';
import { it } from './support/fixtures.js';
import { type RelayClient, UNKNOWN_SHARE_ID } from './support/relay-client.js';

function createShareFrom(relay: RelayClient, forwardedFor: string) {
  return relay.http.post('/shares').set('X-Forwarded-For', forwardedFor);
}

describe('HTTP limits', () => {
  it('answers 413 to an oversized body', async ({ relay }) => {
    const response = await relay.registerId('x'.repeat(MAX_BODY_BYTES)).expect(413);
    expect(response.body.code).toBe('payload_too_large');
  });

  it('answers 429 with Retry-After past the shares per address', async ({ startRelay }) => {
    const relay = await startRelay({ SHARE_LIMIT_PER_HOUR: '1' });
    await relay.createShare();
    await relay.http.post('/shares').expect('Retry-After', /^\d+$/).expect(429, {
      code: 'rate_limited',
      message: 'The limit is 1 new shares per hour and address',
    });
  });

  it('answers 429 past the requests per address', async ({ startRelay }) => {
    const relay = await startRelay({ REQUEST_LIMIT_PER_MINUTE: '1' });
    await relay.getShare(await relay.createShare()).expect(429);
  });

  it('answers 429 past the route requests per address', async ({ startRelay }) => {
    const relay = await startRelay({ ROUTE_LIMIT_PER_MINUTE: '1' });
    await relay.postRoute({}).expect(400);
    await relay.postRoute({}).expect(429);
  });

  it('limits fixes for each share separately', async ({ startRelay }) => {
    const relay = await startRelay({ FIX_LIMIT_PER_MINUTE: '1' });
    const share = await relay.createShare();
    await relay.postFix(share).expect(204);
    await relay.postFix(share).expect(429);
    await relay.postFix(await relay.createShare()).expect(204);
  });

  it("does not count uploads with a wrong token against the pilot's limit", async ({
    startRelay,
  }) => {
    const relay = await startRelay({ FIX_LIMIT_PER_MINUTE: '1' });
    const share = await relay.createShare();
    await relay.postFix({ ...share, writeToken: 'wrong' }).expect(401);
    await relay.postFix(share).expect(204);
  });

  it('ignores X-Forwarded-For by default', async ({ startRelay }) => {
    const relay = await startRelay({ SHARE_LIMIT_PER_HOUR: '1' });
    await createShareFrom(relay, '192.0.2.1').expect(201);
    await createShareFrom(relay, '192.0.2.2').expect(429);
  });

  it('counts by the address that the trusted proxy appended', async ({ startRelay }) => {
    const relay = await startRelay({ SHARE_LIMIT_PER_HOUR: '1', TRUST_PROXY: '1' });
    await createShareFrom(relay, '192.0.2.1').expect(201);
    await createShareFrom(relay, '192.0.2.2').expect(201);
    await createShareFrom(relay, '192.0.2.3, 192.0.2.1').expect(429);
  });

  it('counts the addresses of one IPv6 network together', async ({ startRelay }) => {
    const relay = await startRelay({ SHARE_LIMIT_PER_HOUR: '1', TRUST_PROXY: '1' });
    await createShareFrom(relay, '2001:db8::1').expect(201);
    await createShareFrom(relay, '2001:db8::2').expect(429);
  });
});

describe('the default limits, behind one carrier address', () => {
  const PILOT_COUNT = 200;
  const VIEWER_COUNT = 2_000;
  const defaults = parseConfig({ DATABASE_URL: 'postgres://localhost/downwind' });

  it('admit 200 pilots', async ({ relay }) => {
    for (let index = 0; index < PILOT_COUNT; index++) {
      await relay.postFix(await relay.createShare()).expect(204);
    }
  });

  it('cover the minute in which 2,000 viewers load the page and poll, while 200 pilots upload', () => {
    const requestsPerViewer = { page: 18, polls: 6 };
    const uploadsPerPilot = 12;
    expect(defaults.REQUEST_LIMIT_PER_MINUTE).toBeGreaterThan(
      VIEWER_COUNT * (requestsPerViewer.page + requestsPerViewer.polls) +
        PILOT_COUNT * uploadsPerPilot +
        defaults.ROUTE_LIMIT_PER_MINUTE,
    );
  });
});

describe('socket limits', () => {
  it('refuses a join past the rooms per socket', async ({ relay }) => {
    const viewer = await relay.connectViewer();
    for (let index = 0; index < MAX_ROOMS_PER_SOCKET; index++) {
      expect(await viewer.join((await relay.createShare()).id)).toHaveProperty('expiresAt');
    }
    expect(await viewer.join((await relay.createShare()).id)).toEqual({ code: 'rate_limited' });
  });

  it('does not count failed joins as rooms', async ({ relay }) => {
    const viewer = await relay.connectViewer();
    for (let index = 0; index < MAX_ROOMS_PER_SOCKET; index++) {
      await viewer.join(String(index).padStart(21, '0'));
    }
    expect(await viewer.join((await relay.createShare()).id)).toHaveProperty('expiresAt');
  });

  it('closes a socket that sends an oversized message', async ({ relay }) => {
    const { socket } = await relay.connectViewer();
    socket.emit('join', 'x'.repeat(MAX_SOCKET_MESSAGE_BYTES));
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('closes a socket that floods joins', async ({ relay, database }) => {
    const { socket } = await relay.connectViewer();
    const lock = await database.beginTransaction('LOCK TABLE shares');
    for (let index = 0; index <= MAX_PENDING_JOINS_PER_SOCKET; index++)
      socket.emit('join', UNKNOWN_SHARE_ID);
    await expect.poll(() => socket.connected).toBe(false);
    await lock.commit();
  });
});
