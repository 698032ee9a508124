import { ApiError } from '../common/api-error.js';
import { logError } from '../common/error-log.js';

/** Rejection handler for queries. Clients retry a 503, but read a 401 or 404 as a share's end. */
export function throwUnavailable(error: unknown): never {
  logError('Database query failed', error);
  throw new ApiError('service_unavailable', 'The database is unavailable');
}
