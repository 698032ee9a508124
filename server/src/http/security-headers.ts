import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config/config.js';

const MAPBOX_ORIGINS = ['https://api.mapbox.com', 'https://*.tiles.mapbox.com'];

function getMapOrigins(config: Config): string[] {
  if (config.VIEWER_STYLE_URL) return [new URL(config.VIEWER_STYLE_URL).origin];
  return config.MAPBOX_ACCESS_TOKEN ? MAPBOX_ORIGINS : [];
}

/** Safari before 15.4 does not count the page's own WebSocket origin as 'self'. */
function getSocketOrigins(config: Config): string[] {
  return config.PUBLIC_URL ? [new URL(config.PUBLIC_URL).origin.replace(/^http/, 'ws')] : [];
}

export function createViewerHeaders(config: Config): RequestHandler {
  const mapOrigins = getMapOrigins(config);
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        workerSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...mapOrigins],
        connectSrc: ["'self'", ...getSocketOrigins(config), ...mapOrigins],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The path holds the share ID. The origin is sent, because Mapbox restricts tokens by it.
    referrerPolicy: { policy: 'strict-origin' },
  });
}

/** Only viewer assets and region packages replace `Cache-Control`. */
export const setCommonHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Robots-Tag', 'noindex, nofollow');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};
