import type { PoolConfig } from 'pg';

/** Timeouts that turn an unresponsive database into a 503 within the clients' 10 s timeout. */
export const POOL_OPTIONS = {
  connectionTimeoutMillis: 3_000,
  query_timeout: 5_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  idleTimeoutMillis: 60_000,
} satisfies PoolConfig;
