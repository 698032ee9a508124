import { setTimeout as delay } from 'node:timers/promises';
import type { INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { logError } from '../common/error-log.js';
import { POOL_OPTIONS, QUERY_TIMEOUT_MS } from './pool.js';

const POOL_SIZE = 4;
const POOL_END_TIMEOUT_MS = 2_000;

function logAdapterError(error: unknown): void {
  logError('Socket.IO adapter failed', error);
}

/**
 * The adapter checks out one client for LISTEN, and neither handles its errors nor releases it when
 * its connection ends. Without the listeners below, an outage would end the process, or leak one of
 * the pool's clients.
 */
function createAdapterPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    ...POOL_OPTIONS,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const checkedOutClients = new WeakSet<pg.PoolClient>();
  pool.on('error', logAdapterError);
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', logAdapterError);
    client.on('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    });
  });
  return pool;
}

/** Connects the Socket.IO servers of all instances on one database through LISTEN and NOTIFY. */
export class PostgresIoAdapter extends IoAdapter {
  static async connect(app: INestApplication, databaseUrl: string): Promise<PostgresIoAdapter> {
    const pool = createAdapterPool(databaseUrl);
    // With a connection already open, the adapter listens before the first viewer arrives.
    await pool.query('SELECT 1');
    return new PostgresIoAdapter(app, pool);
  }

  private constructor(
    app: INestApplication,
    private readonly pool: pg.Pool,
  ) {
    super(app);
  }

  override createIOServer(port: number | undefined, options?: Partial<ServerOptions>): Server {
    const server = super.createIOServer(port, options);
    return server.adapter(createAdapter(this.pool, { errorHandler: logAdapterError }));
  }

  override async dispose(): Promise<void> {
    // The adapter never releases a client that finishes connecting after it has closed.
    await Promise.race([this.pool.end(), delay(POOL_END_TIMEOUT_MS, null, { ref: false })]);
  }
}
