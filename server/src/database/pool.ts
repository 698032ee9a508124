import type { Pool, PoolClient, PoolConfig, QueryConfig, QueryResultRow } from 'pg';
import { logError } from '../common/error-log.js';

/** With the connection timeout, this gives a 503 within the clients' 10 s timeout. */
export const QUERY_TIMEOUT_MS = 6_000;

export const POOL_OPTIONS = {
  connectionTimeoutMillis: 3_000,
  // PostgreSQL cancels a blocked statement, which would otherwise outlive its closed connection.
  statement_timeout: 5_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  idleTimeoutMillis: 60_000,
} satisfies PoolConfig;

/**
 * Closes a connection that stays checked out for `QUERY_TIMEOUT_MS`, which fails its query.
 * pg's `query_timeout` would leave it open, for TypeORM to return to the pool. That option also
 * keeps every query and its result in memory until the next full garbage collection.
 */
export function closeStalledConnections(pool: Pool): void {
  const timeoutsByClient = new WeakMap<PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    timeoutsByClient.set(
      client,
      setTimeout(() => void client.end(), QUERY_TIMEOUT_MS),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timeoutsByClient.get(client)));
}

function logConnectionError(error: Error): void {
  logError('Database connection failed', error);
}

/**
 * Runs a named statement. It uses the client's callback form, because under load V8 moves the
 * promise wrappers of `pool.query` and `client.query` to the old generation, where they keep every
 * result in memory until the next full garbage collection.
 */
export async function queryPrepared<Row extends QueryResultRow>(
  pool: Pool,
  statement: QueryConfig<unknown[]> & { name: string },
): Promise<Row[]> {
  const client = await pool.connect();
  // The pool listens only to idle clients, and an unheard error would end the process.
  client.on('error', logConnectionError);
  try {
    return await new Promise((resolve, reject) => {
      client.query<Row>(statement, (error, result) =>
        error ? reject(error) : resolve(result.rows),
      );
    });
  } finally {
    client.off('error', logConnectionError);
    client.release();
  }
}
