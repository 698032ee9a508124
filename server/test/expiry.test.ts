import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { addTime, HOUR_MS, MINUTE_MS } from './support/relay-client.js';

describe('an expired share that the timer has not deleted yet', () => {
  const itAfterExpiry = it.extend('share', async ({ relay, clock }) => {
    relay.stopSweeper();
    const share = await relay.createShare();
    await relay.postFix(share).expect(204);
    clock.advanceBy(4 * HOUR_MS);
    return share;
  });

  itAfterExpiry('cannot be read', async ({ relay, share }) => {
    await relay.getShare(share).expect(404);
  });

  itAfterExpiry('cannot be joined', async ({ relay, share }) => {
    const viewer = await relay.connectViewer();
    expect(await viewer.join(share.id)).toEqual({ code: 'share_not_found' });
  });

  itAfterExpiry('accepts no fix', async ({ relay, share }) => {
    await relay.postFix(share, { recordedAt: share.expiresAt }).expect(404);
  });

  itAfterExpiry(
    'answers 404, not 400, to a fix queued for over 4 hours',
    async ({ relay, share }) => {
      await relay.postFix(share, { recordedAt: addTime(share.serverTime, -MINUTE_MS) }).expect(404);
    },
  );
});

describe('the expiry timer', () => {
  it('keeps a share until its expiry', async ({ relay, clock }) => {
    const share = await relay.createShare();
    clock.advanceBy(4 * HOUR_MS - 5 * MINUTE_MS);
    await relay.sweepShares();
    await relay.getShare(share).expect(200);
  });

  it.for(['shares', 'fixes'])(
    'empties the table %s with no request',
    async (table, { relay, clock, database }) => {
      await relay.postFix(await relay.createShare()).expect(204);
      clock.advanceBy(4 * HOUR_MS);
      await expect.poll(() => database.countRows(table)).toBe(0);
    },
  );

  it('sends ended to the viewers of the expired share only', async ({ relay, clock }) => {
    const expiringShare = await relay.createShare();
    clock.advanceBy(2 * HOUR_MS);
    const viewer = await relay.watchShare(await relay.createShare());
    await viewer.join(expiringShare.id);
    clock.advanceBy(2 * HOUR_MS);
    await expect.poll(() => viewer.endedEvents).toEqual([{ shareId: expiringShare.id }]);
  });

  it('sends ended for a share created before a restart', async ({ relay, startRelay, clock }) => {
    const share = await relay.createShare();
    await relay.close();
    const viewer = await (await startRelay()).watchShare(share);
    clock.advanceBy(4 * HOUR_MS);
    await expect.poll(() => viewer.endedEvents).toEqual([{ shareId: share.id }]);
  });
});

describe('a fix', () => {
  it('is not served once it is over 4 hours old', async ({ relay, clock }) => {
    const share = await relay.createShare();
    await relay.postFix(share, { recordedAt: addTime(share.serverTime, -3 * HOUR_MS) }).expect(204);
    clock.advanceBy(HOUR_MS + MINUTE_MS);
    expect((await relay.getShare(share)).body.fix).toBeNull();
  });

  it.for([
    ['first', 0],
    ['second', 1],
  ] as const)(
    "does not survive a deletion that commits during the share's %s upload",
    async ([, earlierUploadCount], { relay, database }) => {
      const share = await relay.createShare();
      if (earlierUploadCount > 0) await relay.postFix(share).expect(204);
      const deletion = await database.beginTransaction('DELETE FROM shares');
      const upload = relay.postFix(share).then((response) => response.status);
      await database.waitForBlockedQuery('INSERT INTO fixes');
      await deletion.commit();
      expect(await upload).toBe(404);
      expect(await database.countRows('fixes')).toBe(0);
    },
  );

  it('does not survive a DELETE that began before the upload committed', async ({
    relay,
    database,
  }) => {
    const share = await relay.createShare();
    const upload = await database.beginTransaction(
      "INSERT INTO fixes SELECT id_hash, now(), '{}' FROM shares",
    );
    const deletion = relay.deleteShare(share).then((response) => response.status);
    await database.waitForBlockedQuery('DELETE FROM shares');
    await upload.commit();
    expect(await deletion).toBe(204);
    expect(await database.countRows('fixes')).toBe(0);
  });
});
