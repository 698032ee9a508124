import { DataSource } from 'typeorm';
import { describe, expect } from 'vitest';
import { runMigrations } from '../src/database/run-migrations.js';
import { it } from './support/fixtures.js';
import { createFix } from './support/relay-client.js';
import { startServerProcess } from './support/server-process.js';

const COUNT_LISTENERS = `
  SELECT count(*)::integer FROM pg_stat_activity
  WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%'`;

describe('two instances on one database', () => {
  it('deliver a fix posted to one to a viewer on the other', async ({
    relay,
    startRelay,
    database,
  }) => {
    const otherRelay = await startRelay();
    await expect.poll(() => database.query(COUNT_LISTENERS)).toEqual([{ count: 2 }]);
    const share = await relay.createShare();
    const viewer = await otherRelay.watchShare(share);
    await relay.postFix(share).expect(204);
    await expect.poll(() => viewer.fixes).toEqual([createFix(share)]);
  });

  it('deliver the last fix of an instance that shuts down', async ({ relay, startRelay }) => {
    const share = await relay.createShare();
    const viewer = await relay.watchShare(share);
    const closingRelay = await startRelay();
    await closingRelay.postFix(share).expect(204);
    await closingRelay.close();
    await expect.poll(() => viewer.fixes).toEqual([createFix(share)]);
  });

  it('send ended on one for a share deleted on the other', async ({ relay, startRelay }) => {
    const share = await relay.createShare();
    const viewer = await (await startRelay()).watchShare(share);
    await relay.deleteShare(share).expect(204);
    await expect.poll(() => viewer.endedEvents).toEqual([{ shareId: share.id }]);
  });

  it('lose no accepted fix when one is killed', async ({ relay, database }) => {
    const killedServer = await startServerProcess({ DATABASE_URL: database.url });
    const share = await killedServer.createShare();
    await killedServer.postFix(share).expect(204);
    await killedServer.stop('SIGKILL');
    expect((await relay.getShare(share)).body.fix).toEqual(createFix(share));
  });

  it("continue a killed instance's share on the other", async ({ relay, database }) => {
    const killedServer = await startServerProcess({ DATABASE_URL: database.url });
    const share = await killedServer.createShare();
    const viewer = await relay.watchShare(share);
    await killedServer.stop('SIGKILL');
    await relay.postFix(share).expect(204);
    await expect.poll(() => viewer.fixes).toEqual([createFix(share)]);
  });
});

describe('migrations', () => {
  it('are applied once when several instances start together', async ({ database }) => {
    await Promise.all([1, 2, 3, 4].map(() => runMigrations(database.url)));
    const duplicates = await database.query(
      'SELECT name FROM migrations GROUP BY name HAVING count(*) > 1',
    );
    expect(duplicates).toEqual([]);
    expect(await database.countRows('shares')).toBe(0);
  });

  it('produce the schema that the entities describe', async ({ relay }) => {
    const { upQueries } = await relay.app.get(DataSource).driver.createSchemaBuilder().log();
    expect(upQueries.map(({ query }) => query)).toEqual([]);
  });
});
