import { DataSource } from 'typeorm';
import { createConnectionError } from './connection-error.js';
import { CreateShares1799600000000 } from './migrations/1799600000000-create-shares.js';

const MIGRATIONS = [CreateShares1799600000000];
const CONNECT_TIMEOUT_MS = 10_000;

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const dataSource = new DataSource({
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    migrations: MIGRATIONS,
  });
  await dataSource.initialize().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    // The lock belongs to this runner's session, which ends with the data source.
    await dataSource.createQueryRunner().query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}
