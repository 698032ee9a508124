import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import {
  addTime,
  createFix,
  HOUR_MS,
  MINUTE_MS,
  UNKNOWN_SHARE_ID,
} from './support/relay-client.js';

describe('POST /shares/:id/fix', () => {
  it.for([
    ['a complete fix', {}],
    ['unknown altitude, speed and course', { altM: null, speedMs: null, courseDeg: null }],
    ['the landed flag and the battery level', { isLanded: true, batteryPercent: 0 }],
    ['the limits of the coordinate ranges', { lat: -90, lon: 180 }],
  ] as const)('stores %s', async ([, overrides], { relay }) => {
    const share = await relay.createShare();
    await relay.postFix(share, overrides).expect(204);
    expect((await relay.getShare(share)).body.fix).toEqual(createFix(share, overrides));
  });

  it('takes the share ID from the path when the body has none', async ({ relay }) => {
    const share = await relay.createShare();
    await relay.postFix(share, { shareId: undefined }).expect(204);
    expect((await relay.getShare(share)).body.fix.shareId).toBe(share.id);
  });

  it('does not store unknown fields', async ({ relay }) => {
    const share = await relay.createShare();
    await relay.postFix(share, { deviceName: 'Phone' }).expect(204);
    expect((await relay.getShare(share)).body.fix).toEqual(createFix(share));
  });

  it('keeps only the latest fix', async ({ relay, database }) => {
    const share = await relay.createShare();
    await relay.postFix(share, { recordedAt: addTime(share.serverTime, -5_000) }).expect(204);
    await relay.postFix(share).expect(204);
    expect(await database.countRows('fixes')).toBe(1);
  });

  it('keeps the newer fix when a stalled older upload arrives', async ({ relay }) => {
    const share = await relay.createShare();
    await relay.postFix(share, { lat: 50 });
    await relay
      .postFix(share, { lat: 49, recordedAt: addTime(share.serverTime, -5_000) })
      .expect(204);
    expect((await relay.getShare(share)).body.fix.lat).toBe(50);
  });

  it('replaces a fix of the same time, so that Landed can be undone', async ({ relay }) => {
    const share = await relay.createShare();
    await relay.postFix(share, { isLanded: true });
    await relay.postFix(share);
    expect((await relay.getShare(share)).body.fix).not.toHaveProperty('isLanded');
  });

  it('clamps a future time, so that later fixes still count', async ({ relay, clock }) => {
    const share = await relay.createShare();
    await relay.postFix(share, { lat: 49, recordedAt: addTime(share.serverTime, 90 * MINUTE_MS) });
    await relay.postFix(share, { lat: 50, recordedAt: clock.now().toISOString() });
    expect((await relay.getShare(share)).body.fix.lat).toBe(50);
  });

  it('converts a time with an offset to UTC', async ({ relay }) => {
    const share = await relay.createShare();
    const recordedAt = addTime(share.serverTime, -5 * HOUR_MS).replace('Z', '-05:00');
    await relay.postFix(share, { recordedAt }).expect(204);
    expect((await relay.getShare(share)).body.fix.recordedAt).toBe(share.serverTime);
  });

  it("does not store a fix sent with another share's token", async ({ relay }) => {
    const share = await relay.createShare();
    const { writeToken } = await relay.createShare();
    await relay.postFix({ ...share, writeToken }).expect(401);
    expect((await relay.getShare(share)).body.fix).toBeNull();
  });

  it('answers invalid_token without an Authorization header', async ({ relay }) => {
    const share = await relay.createShare();
    const response = await relay.http
      .post(`/shares/${share.id}/fix`)
      .send(createFix(share))
      .expect(401);
    expect(response.body.code).toBe('invalid_token');
  });

  it('answers share_not_found for an unknown share', async ({ relay }) => {
    const share = { ...(await relay.createShare()), id: UNKNOWN_SHARE_ID };
    const response = await relay.postFix(share).expect(404);
    expect(response.body.code).toBe('share_not_found');
  });

  it.for([
    ['lat', 90.1],
    ['lat', '49.8'],
    ['lon', -180.1],
    ['lon', undefined],
    ['altM', 1e9],
    ['speedMs', -1],
    ['courseDeg', 361],
    ['accuracyM', null],
    ['recordedAt', 'yesterday'],
    ['recordedAt', '2020-02-30T10:00:00Z'],
    ['recordedAt', '2020-01-01T10:00:00Z'],
    ['isLanded', 'yes'],
    ['batteryPercent', 0.5],
    ['shareId', UNKNOWN_SHARE_ID],
  ] as const)('answers 400 naming %s for %s', async ([field, value], { relay }) => {
    const response = await relay.postFix(await relay.createShare(), { [field]: value }).expect(400);
    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(`^${field}: `),
    });
  });

  it('answers 400 for a body that is not JSON', async ({ relay }) => {
    await relay.http
      .post(`/shares/${UNKNOWN_SHARE_ID}/fix`)
      .type('json')
      .send('{"lat": 49.8')
      .expect(400, { code: 'invalid_request', message: 'body: expected a JSON object' });
  });
});
