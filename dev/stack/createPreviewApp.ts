import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';

import { createBaseMapHandler } from '../map/server/createBaseMapHandler';
import {
  BASE_MAP_PATH,
  BUNDLED_PACKAGE_PATH,
  DEMO_LINK_PATH,
  MAPLIBRE_PATH,
  WORLD_PATH,
} from '../simulation/previewPaths';
import type { World } from '../world/World';
import type { PreviewRegions } from './prepareRegions';

const MAPLIBRE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
);

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(500).type('text').send(String(error));
};

/** Everything that the preview's pages load, on one origin. `servePages` serves their code. */
export function createPreviewApp(
  world: World,
  regions: PreviewRegions,
  servePages: RequestHandler,
): Express {
  const attribution = regions.hasRealMapData ? undefined : 'Generated sample area';
  return express()
    .post(WORLD_PATH, express.json(), async (request, response) => {
      response.json(await world.execute(request.body));
    })
    .get(DEMO_LINK_PATH, async (_request, response) => {
      const { balloon } = await world.execute({ type: 'getState' });
      response.redirect(balloon?.link ?? '/');
    })
    .get(BUNDLED_PACKAGE_PATH, (_request, response) => {
      response.sendFile(regions.bundledPackagePath, { dotfiles: 'allow' });
    })
    .get(`${BASE_MAP_PATH}/*path`, createBaseMapHandler(regions.osmPbfPaths, attribution))
    .use(MAPLIBRE_PATH, express.static(MAPLIBRE_DIRECTORY))
    .use(servePages)
    .use(sendError);
}
