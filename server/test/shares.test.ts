import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { addTime, DAY_MS, HOUR_MS, UNKNOWN_SHARE_ID } from './support/relay-client.js';

const CLIENT_ID = 'Balloon0123456789abcD';

describe('POST /shares', () => {
  it("registers the client's ID", async ({ relay }) => {
    const response = await relay.registerId(CLIENT_ID).expect(201);
    expect(response.body.id).toBe(CLIENT_ID);
  });

  it('generates an ID of 21 letters and digits when none is sent', async ({ relay }) => {
    expect((await relay.createShare()).id).toMatch(/^[A-Za-z0-9]{21}$/);
  });

  it('reads the body as JSON under any Content-Type', async ({ relay }) => {
    const response = await relay.http.post('/shares').type('form').send(`{"id":"${CLIENT_ID}"}`);
    expect(response.body.id).toBe(CLIENT_ID);
  });

  it("expires 4 hours after the relay's time", async ({ relay }) => {
    const share = await relay.createShare();
    expect(share.expiresAt).toBe(addTime(share.serverTime, 4 * HOUR_MS));
  });

  it('names the field of a malformed ID', async ({ relay }) => {
    await relay
      .registerId('Balloon0123456789abc-')
      .expect(400, { code: 'invalid_request', message: 'id: expected 21 letters and digits' });
  });

  it('gives an ID to exactly one of several concurrent requests', async ({ relay }) => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => relay.registerId(CLIENT_ID)));
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409, 409]);
  });

  it("refuses a stopped share's ID for 7 days", async ({ relay, clock }) => {
    const share = await relay.createShare();
    await relay.deleteShare(share);
    clock.advanceBy(7 * DAY_MS - HOUR_MS);
    await relay.sweepShares();
    const response = await relay.registerId(share.id).expect(409);
    expect(response.body.code).toBe('share_id_in_use');
  });

  it("refuses an expired share's ID for 7 days", async ({ relay, clock }) => {
    const share = await relay.createShare();
    clock.advanceBy(4 * HOUR_MS + 7 * DAY_MS - HOUR_MS);
    await relay.sweepShares();
    await relay.registerId(share.id).expect(409);
  });

  it("forgets an ID's hash 7 days after the share was stopped", async ({
    relay,
    clock,
    database,
  }) => {
    await relay.deleteShare(await relay.createShare());
    clock.advanceBy(7 * DAY_MS);
    await expect.poll(() => database.countRows('share_id_reservations')).toBe(0);
  });
});

describe('GET /shares/:id', () => {
  it('answers fix: null before the first upload', async ({ relay }) => {
    const share = await relay.createShare();
    const response = await relay.getShare(share).expect(200);
    expect(response.body).toEqual({
      fix: null,
      expiresAt: share.expiresAt,
      serverTime: expect.any(String),
    });
  });

  it.for([UNKNOWN_SHARE_ID, 'short', "';--", '%00'])(
    'answers 404 for %s',
    async (id, { relay }) => {
      const response = await relay.getShare({ id }).expect(404);
      expect(response.body.code).toBe('share_not_found');
    },
  );

  it('answers 404 for an invalid percent-encoding', async ({ relay }) => {
    await relay.getShare({ id: '%FF' }).expect(404);
  });

  it('may be called from another origin', async ({ relay }) => {
    await relay
      .getShare(await relay.createShare())
      .set('Origin', 'http://localhost:8090')
      .expect('Access-Control-Allow-Origin', '*');
  });
});

describe('DELETE /shares/:id', () => {
  it('makes later reads answer 404', async ({ relay }) => {
    const share = await relay.createShare();
    await relay.deleteShare(share).expect(204);
    await relay.getShare(share).expect(404);
  });

  it('deletes the fix at once', async ({ relay, database }) => {
    const share = await relay.createShare();
    await relay.postFix(share).expect(204);
    await relay.deleteShare(share).expect(204);
    expect(await database.countRows('fixes')).toBe(0);
  });

  it("keeps the share when given another share's token", async ({ relay }) => {
    const share = await relay.createShare();
    const { writeToken } = await relay.createShare();
    await relay.deleteShare({ ...share, writeToken }).expect(401);
    await relay.getShare(share).expect(200);
  });

  it('answers 404 when repeated', async ({ relay }) => {
    const share = await relay.createShare();
    await relay.deleteShare(share).expect(204);
    await relay.deleteShare(share).expect(404);
  });
});
