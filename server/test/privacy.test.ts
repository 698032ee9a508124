import { createHash } from 'node:crypto';
import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { createFix } from './support/relay-client.js';
import { startServerProcess } from './support/server-process.js';

const CLIENT_ADDRESS = '192.0.2.77';

function computeSha256(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

describe('the database', () => {
  it('holds the hashes of the ID and the token, and neither itself', async ({
    relay,
    database,
  }) => {
    const share = await relay.createShare();
    expect(await database.query('SELECT * FROM shares')).toEqual([
      {
        id_hash: computeSha256(share.id),
        write_token_hash: computeSha256(share.writeToken),
        created_at: new Date(share.serverTime),
        expires_at: new Date(share.expiresAt),
      },
    ]);
  });

  it("keeps only the ID's hash of an ended share", async ({ relay, database }) => {
    const share = await relay.createShare();
    await relay.deleteShare(share);
    expect(await database.countRows('shares')).toBe(0);
    expect(await database.query('SELECT * FROM share_id_reservations')).toEqual([
      { id_hash: computeSha256(share.id), expires_at: expect.any(Date) },
    ]);
  });

  it.for(['fixes', 'socket_io_attachments'])(
    'keeps %s out of the write-ahead log',
    async (table, { relay, database }) => {
      await relay.createShare();
      const rows = await database.query('SELECT relpersistence FROM pg_class WHERE relname = $1', [
        table,
      ]);
      expect(rows).toEqual([{ relpersistence: 'u' }]);
    },
  );

  it("keeps positions out of the planner's statistics", async ({ relay, database }) => {
    for (const lat of [49.1, 49.2, 49.3]) await relay.postFix(await relay.createShare(), { lat });
    await database.query('ANALYZE fixes');
    const rows = await database.query(
      "SELECT attname FROM pg_stats WHERE tablename = 'fixes' ORDER BY 1",
    );
    expect(rows).toEqual([{ attname: 'recorded_at' }, { attname: 'share_id_hash' }]);
  });

  it('takes the next upload after a crash has emptied the fixes', async ({ relay, database }) => {
    const share = await relay.createShare();
    await relay.postFix(share);
    await database.query('TRUNCATE fixes');
    expect((await relay.getShare(share).expect(200)).body.fix).toBeNull();
    await relay.postFix(share).expect(204);
    expect((await relay.getShare(share)).body.fix).toEqual(createFix(share));
  });
});

describe('responses', () => {
  it('carry a write token of 256 bits', async ({ relay }) => {
    const { writeToken } = await relay.createShare();
    expect(Buffer.from(writeToken, 'base64url')).toHaveLength(32);
  });

  it('forbid caching a position', async ({ relay }) => {
    await relay.getShare(await relay.createShare()).expect('Cache-Control', 'no-store');
  });
});

describe('the log', () => {
  it('holds no coordinate, share ID, token or client address', async ({ database }) => {
    const proxy = await startDatabaseProxy(database.url);
    const server = await startServerProcess({
      DATABASE_URL: proxy.url,
      TRUST_PROXY: '1',
      SHARE_LIMIT_PER_HOUR: '1',
    });
    const share = await server.createShare();
    const { lat, lon } = createFix(share);
    const viewer = await server.watchShare(share);

    // Successful requests, then each kind of refusal.
    await server.postFix(share).expect(204);
    await server.getShare(share).expect(200);
    await server.http.get(`/s/${share.id}`);
    await server.http.get(`/shares/${share.id}/unknown?lat=${lat}`).expect(404);
    await server.http.get(`/shares/${share.id}%FF`).expect(404);
    await server.postFix(share, { altM: `${lat}` }).expect(400);
    await server.postFix(share, { padding: `${lat} `.repeat(1_000) }).expect(413);
    await server.postFix({ ...share, writeToken: `${share.writeToken}x` }).expect(401);
    await server.http
      .post(`/shares/${share.id}/fix`)
      .type('json')
      .send(`{"lat":${lat},]`)
      .expect(400);
    await server.postRoute({ from: { lat, lon }, to: { lat, lon }, profile: 'all' }).expect(422);
    await server.registerId(share.id).set('X-Forwarded-For', CLIENT_ADDRESS).expect(409);
    await server.registerId(share.id).set('X-Forwarded-For', CLIENT_ADDRESS).expect(429);
    await server.getShare(share).set('X-Forwarded-For', `${CLIENT_ADDRESS}:port`).expect(200);
    await viewer.join({ id: share.id, lat });

    // A database error whose message quotes the position, then an outage.
    await database.query('ALTER TABLE fixes ADD CHECK (measurements::text::integer > 0) NOT VALID');
    await server.postFix(share).expect(503);
    proxy.disconnect();
    await server.postFix(share).expect(503);
    await viewer.join(share.id);
    await server.stop('SIGTERM');

    const output = server.getOutput();
    expect(output).toContain('Database query failed: DatabaseError 22P02');
    for (const secret of [lat, lon, share.id, share.writeToken, CLIENT_ADDRESS, '127.0.0.1']) {
      expect(output).not.toContain(String(secret));
    }
  });
});
