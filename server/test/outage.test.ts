import { describe, expect } from 'vitest';
import { startDatabaseProxy } from './support/database-proxy.js';
import { it as baseIt } from './support/fixtures.js';
import { createFix, type RelayClient, UNKNOWN_SHARE_ID } from './support/relay-client.js';

async function waitUntilHealthy(relay: RelayClient) {
  await expect.poll(async () => (await relay.http.get('/health')).status).toBe(200);
}

const it = baseIt.extend('setup', async ({ database, startRelay }) => {
  const proxy = await startDatabaseProxy(database.url);
  const relay = await startRelay({ DATABASE_URL: proxy.url });
  return { proxy, relay, share: await relay.createShare() };
});

describe.for(['disconnect', 'stall'] as const)('when database connections %s', (failure) => {
  it('every request answers 503, never 401 or 404', async ({ setup: { proxy, relay, share } }) => {
    proxy[failure]();
    const responses = await Promise.all([
      relay.http.get('/health'),
      relay.http.post('/shares'),
      relay.getShare(share),
      relay.getShare({ id: UNKNOWN_SHARE_ID }),
      relay.postFix(share),
      relay.postFix({ ...share, writeToken: 'wrong' }),
      relay.deleteShare(share),
    ]);
    for (const { status, body } of responses) {
      expect([status, body.code]).toEqual([503, 'service_unavailable']);
    }
    proxy.restore();
  });

  it('the server recovers by itself', async ({ setup: { proxy, relay, share } }) => {
    proxy[failure]();
    await relay.getShare(share).expect(503);
    proxy.restore();
    await waitUntilHealthy(relay);
    await relay.postFix(share).expect(204);
  });
});

describe('a connection that never answers again', () => {
  it('is replaced', async ({ setup: { proxy, relay } }) => {
    relay.stopSweeper();
    proxy.stallOpenConnections();
    await relay.http.get('/health').expect(503);
    await waitUntilHealthy(relay);
    proxy.restore();
  });
});

describe('an upload that is blocked by a lock', () => {
  it('is not stored after it has answered 503', async ({ relay, database }) => {
    const share = await relay.createShare();
    const transaction = await database.beginTransaction('LOCK fixes');
    await relay.postFix(share).expect(503);
    await transaction.commit();
    // This lock is granted only after every statement that waited for the first one has ended.
    await database.query('DO $$ BEGIN LOCK fixes; END $$');
    expect(await database.countRows('fixes')).toBe(0);
  });
});

describe('during an outage', () => {
  it('viewers do not get ended', async ({ setup: { proxy, relay, share } }) => {
    const viewer = await relay.watchShare(share);
    proxy.disconnect();
    await relay.sweepShares();
    await viewer.flush();
    expect(viewer.endedEvents).toEqual([]);
  });

  it('a join answers service_unavailable, and gets fixes afterwards', async ({
    setup: { proxy, relay, share },
  }) => {
    const viewer = await relay.connectViewer();
    proxy.disconnect();
    expect(await viewer.join(share.id)).toEqual({ code: 'service_unavailable' });
    proxy.restore();
    await waitUntilHealthy(relay);
    await relay.postFix(share).expect(204);
    await expect.poll(() => viewer.fixes).toEqual([createFix(share)]);
  });
});

describe('after more outages than the adapter has connections', () => {
  it("an instance still receives another instance's fixes", async ({
    setup: { proxy, relay, share },
    startRelay,
  }) => {
    const otherRelay = await startRelay({ FIX_LIMIT_PER_MINUTE: '100000' });
    const viewer = await relay.watchShare(share);
    for (let outageIndex = 0; outageIndex < 5; outageIndex++) {
      proxy.disconnect();
      proxy.restore();
      const uploadAndGetAltitude = async () => {
        await otherRelay.postFix(share, { altM: outageIndex });
        return viewer.fixes.at(-1)?.altM;
      };
      await expect.poll(uploadAndGetAltitude).toBe(outageIndex);
    }
  });
});
