import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import express from 'express';
import { ApiErrorFilter } from '../common/api-error.filter.js';
import { MAX_BODY_BYTES } from '../common/limits.js';
import type { Config } from '../config/config.js';
import { addRateLimits } from './rate-limits.js';
import { createViewerHeaders, setCommonHeaders } from './security-headers.js';

const PREFLIGHT_MAX_AGE_S = 7_200;
/** Above the 60 s of common proxies, which otherwise reuse a connection as the server closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export function configureHttp(app: NestExpressApplication, config: Config): void {
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(setCommonHeaders);
  // Only the viewer needs these. Uploads and polls are small, and routes come compressed.
  app.use(['/s', '/assets'], createViewerHeaders(config), compression());
  // Any origin may call the API: it has no cookies, so a page gains nothing from its visitor.
  app.enableCors({ maxAge: PREFLIGHT_MAX_AGE_S, exposedHeaders: ['Retry-After', 'Content-Range'] });
  addRateLimits(app.getHttpAdapter().getInstance(), config);
  // Every body is read as JSON, so that a wrong Content-Type cannot make it count as absent.
  app.useBodyParser('json', { limit: MAX_BODY_BYTES, type: () => true });
  app.use(
    '/assets',
    express.static(path.join(config.VIEWER_DIRECTORY, 'assets'), {
      // Asset names contain a content hash.
      setHeaders: (response) => response.setHeader('Cache-Control', 'max-age=31536000, immutable'),
    }),
  );

  app.useGlobalFilters(new ApiErrorFilter());
}
