import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { addTime, createFix, UNKNOWN_SHARE_ID } from './support/relay-client.js';

describe('Socket.IO', () => {
  it('acknowledges a join with the snapshot', async ({ relay }) => {
    const share = await relay.createShare();
    await relay.postFix(share);
    const viewer = await relay.connectViewer();
    expect(await viewer.join(share.id)).toEqual({
      fix: createFix(share),
      expiresAt: share.expiresAt,
      serverTime: expect.any(String),
    });
  });

  it.for([UNKNOWN_SHARE_ID, 'short', 7, null, { id: UNKNOWN_SHARE_ID }])(
    'acknowledges a join of %j with share_not_found',
    async (message, { relay }) => {
      const viewer = await relay.connectViewer();
      expect(await viewer.join(message)).toEqual({ code: 'share_not_found' });
    },
  );

  it('sends each fix once to every viewer of the share', async ({ relay }) => {
    const share = await relay.createShare();
    const viewers = [await relay.watchShare(share), await relay.watchShare(share)];
    await relay.postFix(share, { isLanded: true });
    for (const viewer of viewers) {
      await viewer.flush();
      expect(viewer.fixes).toEqual([createFix(share, { isLanded: true })]);
    }
  });

  it('sends no fix of another share', async ({ relay }) => {
    const viewer = await relay.watchShare(await relay.createShare());
    await relay.postFix(await relay.createShare()).expect(204);
    await viewer.flush();
    expect(viewer.fixes).toEqual([]);
  });

  it('does not send a fix that is older than the stored one', async ({ relay }) => {
    const share = await relay.createShare();
    await relay.postFix(share);
    const viewer = await relay.watchShare(share);
    await relay.postFix(share, { recordedAt: addTime(share.serverTime, -5_000) }).expect(204);
    await viewer.flush();
    expect(viewer.fixes).toEqual([]);
  });

  it('sends no fix after leave', async ({ relay }) => {
    const share = await relay.createShare();
    const viewer = await relay.watchShare(share);
    viewer.socket.emit('leave', share.id);
    await viewer.flush();
    await relay.postFix(share).expect(204);
    await viewer.flush();
    expect(viewer.fixes).toEqual([]);
  });

  it('does not relay a fix event that a viewer emits', async ({ relay }) => {
    const share = await relay.createShare();
    const [sender, receiver] = [await relay.watchShare(share), await relay.watchShare(share)];
    sender.socket.emit('fix', createFix(share));
    await sender.flush();
    await receiver.flush();
    expect(receiver.fixes).toEqual([]);
  });

  it('sends ended once when the share is deleted', async ({ relay }) => {
    const share = await relay.createShare();
    const viewer = await relay.watchShare(share);
    await relay.deleteShare(share);
    await relay.sweepShares();
    await viewer.flush();
    expect(viewer.endedEvents).toEqual([{ shareId: share.id }]);
  });
});
