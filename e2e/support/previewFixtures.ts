import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { BrowserContext } from '@playwright/test';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import type { PhoneSettings } from '../../dev/phone/phoneStore';
import { BASE_MAP_PATH } from '../../dev/simulation/previewPaths';
import { createPreviewApp } from '../../dev/stack/createPreviewApp';
import { EXPORTED_PREVIEW_DIRECTORY } from '../../dev/stack/expo';
import { prepareRegions, type PreviewRegions } from '../../dev/stack/prepareRegions';
import { World } from '../../dev/world/World';
import { test as relayTest } from './fixtures';
import { Phone } from './Phone';

const SETUP_TIMEOUT_MS = 180_000;

interface WorkerFixtures {
  /** Replaces the sample area in Hesse, like `DEV_OSM_FILE`. */
  osmFilePath: string | undefined;
  regions: PreviewRegions;
  previewServer: Server;
  world: World;
}

interface TestFixtures {
  /** Override with `test.use`. */
  phoneSettings: Partial<PhoneSettings>;
  /** A fresh install on Home, in `page`. */
  phone: Phone;
  /** A further phone, in a page of its own. */
  secondPhone: Phone;
}

function getOrigin(server: Server) {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function createPageHandler(): RequestHandler {
  const metroUrl = process.env.PREVIEW_URL;
  if (metroUrl) return createProxyMiddleware({ target: metroUrl });
  return express
    .Router()
    .use(express.static(EXPORTED_PREVIEW_DIRECTORY))
    .use((_request, response) => {
      response.sendFile('index.html', { root: EXPORTED_PREVIEW_DIRECTORY });
    });
}

async function prepareContext(context: BrowserContext) {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Without Metro's sockets, a saved file cannot reload the page in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
}

/** Each worker has its own relay, database, clock and balloon. */
export const test = relayTest.extend<TestFixtures, WorkerFixtures>({
  osmFilePath: [undefined, { scope: 'worker', option: true }],
  regions: [
    ({ osmFilePath }, use) => use(prepareRegions(osmFilePath)),
    { scope: 'worker', timeout: SETUP_TIMEOUT_MS },
  ],
  previewServer: [
    async ({ regions: _ }, use) => {
      const server = createServer().listen(0, '127.0.0.1');
      await once(server, 'listening');
      await use(server);
      server.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
  relayEnvironment: [
    ({ regions, previewServer }, use) =>
      use({
        ...regions.serverEnvironment,
        VIEWER_STYLE_URL: `${getOrigin(previewServer)}${BASE_MAP_PATH}/style.json`,
      }),
    { scope: 'worker' },
  ],
  world: [
    async ({ relay, regions, previewServer }, use) => {
      const world = new World(relay, regions.areas);
      previewServer.on('request', createPreviewApp(world, regions, createPageHandler()));
      await use(world);
    },
    { scope: 'worker', auto: true, timeout: SETUP_TIMEOUT_MS },
  ],
  baseURL: ({ previewServer }, use) => use(getOrigin(previewServer)),
  context: async ({ context, world }, use) => {
    await prepareContext(context);
    await world.execute({ type: 'stopBalloon' });
    await use(context);
  },

  phoneSettings: [{}, { option: true }],
  phone: async ({ page, locale, phoneSettings }, use) => {
    const phone = await Phone.open(page, locale, phoneSettings);
    await use(phone);
    phone.assertNoPageErrors();
  },
  secondPhone: async ({ context, locale }, use) => {
    const phone = await Phone.open(await context.newPage(), locale, {});
    await use(phone);
    phone.assertNoPageErrors();
  },
});

export { expect } from '@playwright/test';
