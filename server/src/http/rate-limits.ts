import type { Express, Request, RequestHandler } from 'express';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';
import { ApiError } from '../common/api-error.js';
import { hashSecret } from '../common/hash.js';
import type { Config } from '../config/config.js';
import { getBearerToken } from '../shares/bearer-token.decorator.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

interface Limit {
  limit: number;
  windowMs: number;
  getKey?: (request: Request) => string;
}

/** The client address, or its /56 network for IPv6. */
function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Uses the library's store only: its middleware's allocations lengthen the relay's p99. */
function createLimiter(
  description: string,
  { limit, windowMs, getKey = getAddressKey }: Limit,
): RequestHandler {
  const store = new MemoryStore();
  store.init({ windowMs } as Options);
  return async (request, response, next) => {
    const { totalHits, resetTime } = await store.increment(getKey(request));
    if (totalHits <= limit) return next();
    response.setHeader('Retry-After', Math.ceil((Number(resetTime) - Date.now()) / 1000));
    next(new ApiError('rate_limited', `The limit is ${limit} ${description}`));
  };
}

/** Includes the token, so that a viewer, who knows only the ID, cannot use up the pilot's quota. */
function getUploaderKey(request: Request): string {
  return hashSecret(`${request.params.id} ${getBearerToken(request)}`);
}

export function addRateLimits(app: Express, config: Config): void {
  app
    .use(
      createLimiter('requests per minute and address', {
        limit: config.REQUEST_LIMIT_PER_MINUTE,
        windowMs: MINUTE_MS,
      }),
    )
    .post(
      '/shares',
      createLimiter('new shares per hour and address', {
        limit: config.SHARE_LIMIT_PER_HOUR,
        windowMs: HOUR_MS,
      }),
    )
    .post(
      '/shares/:id/fix',
      createLimiter('fixes per minute and share', {
        limit: config.FIX_LIMIT_PER_MINUTE,
        windowMs: MINUTE_MS,
        getKey: getUploaderKey,
      }),
    )
    .post(
      '/route',
      createLimiter('route requests per minute and address', {
        limit: config.ROUTE_LIMIT_PER_MINUTE,
        windowMs: MINUTE_MS,
      }),
    );
}
