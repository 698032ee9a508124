import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getErrorCode } from '../src/common/error-log.js';
import { readEnvironment } from '../src/config/config.js';
import { createConnectionError } from '../src/database/connection-error.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/downwind';
const CONNECT_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE = '3D000';

export interface TemporaryDatabase {
  url: string;
  /** Also closes the connections that are still open. */
  drop(): Promise<void>;
}

export function getDatabaseUrl(): string {
  return readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

async function runMaintenanceStatement(databaseUrl: string, sql: string): Promise<void> {
  try {
    await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql);
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE) throw createConnectionError(databaseUrl, error);
    const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `downwind_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await runMaintenanceStatement(url, `CREATE DATABASE ${name}`);
  return { url, drop: () => runMaintenanceStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
