import { type Request, type RequestHandler, Router } from 'express';
import { type Options, rateLimit } from 'express-rate-limit';
import { ApiError } from '../common/api-error.js';
import { hashSecret } from '../common/hash.js';
import type { Config } from '../config/config.js';
import { getBearerToken } from '../shares/bearer-token.decorator.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Counts per client address (per /56 network for IPv6) unless `options` has a `keyGenerator`. */
function createLimiter(
  description: string,
  options: Pick<Options, 'limit' | 'windowMs'> & Partial<Options>,
): RequestHandler {
  return rateLimit({
    ...options,
    legacyHeaders: false,
    standardHeaders: 'draft-7',
    // The library's configuration checks print client addresses.
    validate: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `The limit is ${options.limit} ${description}`)),
  });
}

/** Includes the token, so that a viewer, who knows only the ID, cannot use up the pilot's quota. */
function getUploaderKey(request: Request): string {
  return hashSecret(`${request.params.id} ${getBearerToken(request)}`);
}

export function createRateLimits(config: Config): Router {
  return Router()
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
        keyGenerator: getUploaderKey,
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
