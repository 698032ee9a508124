import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SchedulerRegistry } from '@nestjs/schedule';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { ControllableClock } from '../../dev/controllable-clock.js';
import { createTemporaryDatabase, queryDatabase } from '../../dev/databases.js';
import { type Environment, parseConfig } from '../../src/config/config.js';
import { createApp, startListening } from '../../src/create-app.js';
import { ShareSweeper, SWEEP_INTERVAL_NAME } from '../../src/shares/share-sweeper.js';
import { createRelayClient } from './relay-client.js';

/** Worker threads do not pass through Vitest's compiler. `npm test` builds this file first. */
const ROUTE_WORKER_URL = new URL(
  '../../build/src/routing/route-worker-loader.cjs',
  import.meta.url,
);

export const TEST_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  ROUTE_WORKER_COUNT: '1',
  ROUTE_TIMEOUT_MS: '60000',
};

async function createDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const query = (sql: string, parameters?: unknown[]) => queryDatabase(url, sql, parameters);
  return {
    url,
    drop,
    query,
    countRows: async (table: string) => (await query(`SELECT FROM ${table}`)).length,
    /** Runs `sql` in a transaction that holds its locks until `commit` is called. */
    async beginTransaction(sql: string) {
      const client = new pg.Client(url);
      await client.connect();
      await client.query(`BEGIN; ${sql}`);
      return { commit: () => client.query('COMMIT').then(() => client.end()) };
    },
    async waitForBlockedQuery(sqlPart: string) {
      const findBlockedQueries = () =>
        query(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock' AND strpos(query, $1) > 0`,
          [sqlPart],
        );
      await expect.poll(findBlockedQueries).not.toHaveLength(0);
    },
  };
}

/** Starts a server in this process. */
async function startRelay(
  environment: Environment,
  clock: ControllableClock,
  routeWorkerUrl = ROUTE_WORKER_URL,
) {
  const logs: string[] = [];
  const record = (message: unknown) => void logs.push(String(message));
  const config = parseConfig({ ...TEST_ENVIRONMENT, ...environment });
  const logger = { log: record, warn: record, error: record };
  const app = await createApp({ config, clock, routeWorkerUrl }, logger);
  const port = await startListening(app, config);
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= app.close());
  return {
    ...createRelayClient(`http://127.0.0.1:${port}`),
    app,
    logs,
    close,
    stopSweeper: () => app.get(SchedulerRegistry).deleteInterval(SWEEP_INTERVAL_NAME),
    sweepShares: () => app.get(ShareSweeper).sweepShares(),
  };
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'downwind-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Each test gets an empty database and a clock of its own. */
export const it = test
  .extend('database', async ({ task: _task }, { onCleanup }) => {
    const database = await createDatabase();
    onCleanup(database.drop);
    return database;
  })
  .extend('clock', () => new ControllableClock())
  .extend('startRelay', ({ database, clock }, { onCleanup }) => {
    const relays: { close(): Promise<void> }[] = [];
    onCleanup(async () => {
      for (const relay of relays) await relay.close();
    });
    return async (environment: Environment = {}, routeWorkerUrl?: URL) => {
      const relay = await startRelay(
        { DATABASE_URL: database.url, ...environment },
        clock,
        routeWorkerUrl,
      );
      relays.push(relay);
      return relay;
    };
  })
  .extend('relay', ({ startRelay }) => startRelay());
