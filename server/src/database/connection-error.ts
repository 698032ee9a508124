import { getErrorCode } from '../common/error-log.js';
import { StartupError } from '../common/startup-error.js';

/** Names the database without its credentials. */
export function createConnectionError(databaseUrl: string, error: unknown): StartupError {
  const { host, pathname } = new URL(databaseUrl);
  // Node reports the failure of several addresses as an AggregateError with an empty message.
  const cause = (error instanceof Error && error.message) || getErrorCode(error);
  return new StartupError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${cause}). Start it or set DATABASE_URL.`,
  );
}
