import { describe, expect } from 'vitest';
import { startDatabaseProxy } from './support/database-proxy.js';
import { it } from './support/fixtures.js';
import { HOUR_MS } from './support/relay-client.js';
import {
  DEVELOPMENT_ENTRY,
  PRODUCTION_ENTRY,
  spawnServer,
  startServerProcess,
} from './support/server-process.js';

describe('start-up', () => {
  it.for([PRODUCTION_ENTRY, DEVELOPMENT_ENTRY])(
    'of %s prints one line that names DATABASE_URL when PostgreSQL is down',
    async (entry, { database }) => {
      const proxy = await startDatabaseProxy(database.url);
      proxy.disconnect();
      const server = spawnServer({ DATABASE_URL: proxy.url }, entry);
      expect(await server.waitForExitCode()).toBe(1);
      expect(server.getOutput()).toMatch(/^Cannot connect to PostgreSQL at 127.*DATABASE_URL\.\n$/);
    },
  );

  it('names PORT when it is in use', async ({ relay, database }) => {
    const { port } = new URL(relay.url);
    const server = spawnServer({ DATABASE_URL: database.url, PORT: port });
    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toContain(`Cannot listen on PORT ${port} (EADDRINUSE).`);
  });
});

describe('SIGTERM', () => {
  it('lets a running request finish', async ({ database }) => {
    const server = await startServerProcess({ DATABASE_URL: database.url });
    const share = await server.createShare();
    const lock = await database.beginTransaction('LOCK TABLE fixes');
    const upload = server.postFix(share).then((response) => response.status);
    await database.waitForBlockedQuery('INSERT INTO fixes');
    const exitCode = server.stop('SIGTERM');
    await expect.poll(server.getOutput).toContain('Draining');
    await lock.commit();
    expect(await upload).toBe(204);
    expect(await exitCode).toBe(0);
  });

  it('closes sockets in a way that makes clients reconnect', async ({ database }) => {
    const server = await startServerProcess({ DATABASE_URL: database.url });
    const { socket } = await server.watchShare(await server.createShare());
    const reason = new Promise((resolve) => socket.on('disconnect', resolve));
    await server.stop('SIGTERM');
    expect(await reason).toBe('transport close');
  });

  it('does not need the drain timeout for idle connections', async ({ database }) => {
    const server = await startServerProcess({ DATABASE_URL: database.url });
    await server.watchShare(await server.createShare());
    await (await fetch(`${server.url}/health`)).json();
    await server.stop('SIGTERM');
    expect(server.getOutput()).not.toContain('still open');
  });
});

describe('the development entry point', () => {
  it('creates a missing database', async ({ database }) => {
    await database.drop();
    const server = await startServerProcess({ DATABASE_URL: database.url }, DEVELOPMENT_ENTRY);
    await server.http.get('/health').expect(200, { status: 'ok' });
  });

  it('ends shares when its clock is advanced by 4 hours', async ({ database }) => {
    const server = await startServerProcess({ DATABASE_URL: database.url }, DEVELOPMENT_ENTRY);
    const share = await server.createShare();
    await server.http
      .post('/dev/clock')
      .send({ advanceMs: 4 * HOUR_MS })
      .expect(200);
    await server.getShare(share).expect(404);
  });

  it('is the only one with a clock control', async ({ database }) => {
    const server = await startServerProcess({ DATABASE_URL: database.url });
    await server.http.get('/dev/clock').expect(404);
  });
});
