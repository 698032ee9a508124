import { once } from 'node:events';
import { resolve } from 'node:path';

import { execa, type ResultPromise } from 'execa';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { internalIpV4 } from 'internal-ip';
import pRetry from 'p-retry';

import { BASE_MAP_PATH, DEMO_LINK_PATH } from '../simulation/previewPaths';
import { startDemoFlight } from '../world/startDemoFlight';
import { World } from '../world/World';
import { checkPrerequisites } from './checkPrerequisites';
import { createPreviewApp } from './createPreviewApp';
import { runExpo, servePreview } from './expo';
import { APP_DIRECTORY, PORTS, REPOSITORY_DIRECTORY } from './paths';
import { prepareRegions, type PreviewRegions } from './prepareRegions';
import { advanceRelayClock } from './relayClock';
import { stopAndExit, superviseProcess } from './supervisor';

const SERVER_URL = `http://localhost:${PORTS.server}`;
const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
const STARTUP_RETRY_OPTIONS = { retries: 600, factor: 1, minTimeout: 500 };

function runNpm(npmArguments: string[], environment: Record<string, string> = {}): ResultPromise {
  return execa('npm', ['--silent', ...npmArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function waitForResponse(url: string): Promise<Response> {
  return pRetry(async () => {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    return response;
  }, STARTUP_RETRY_OPTIONS);
}

/** Metro builds a bundle on its first request. It prints a bundling error itself. */
async function requestScripts(pageResponse: Response): Promise<void> {
  for (const [, path] of (await pageResponse.text()).matchAll(/<script src="(.+?)"/g)) {
    await (await fetch(new URL(path, pageResponse.url))).arrayBuffer();
  }
}

async function startServer(osmFilePath: string | undefined): Promise<PreviewRegions> {
  await runNpm(['run', 'build', '--workspace', 'apps/viewer', '--', '--logLevel', 'error']);
  const regions = prepareRegions(osmFilePath);
  superviseProcess(
    'The server',
    runNpm(['run', 'dev', '--prefix', 'server'], {
      ...regions.serverEnvironment,
      PORT: `${PORTS.server}`,
      VIEWER_STYLE_URL: `${PREVIEW_URL}${BASE_MAP_PATH}/style.json`,
    }),
  );
  await waitForResponse(`${SERVER_URL}/health`);
  return regions;
}

async function runDev(): Promise<void> {
  const osmFilePath = process.env.DEV_OSM_FILE ? resolve(process.env.DEV_OSM_FILE) : undefined;
  await checkPrerequisites(osmFilePath);
  console.log('Starting Downwind. The first start builds the maps and bundles the app.');

  const metroPort = await getPort();
  const metroUrl = `http://localhost:${metroPort}`;
  superviseProcess('Metro for the preview', servePreview(metroPort));
  const pageResponse = await waitForResponse(metroUrl);
  const [regions] = await Promise.all([startServer(osmFilePath), requestScripts(pageResponse)]);

  const lanAddress = (await internalIpV4()) ?? 'localhost';
  superviseProcess(
    'Metro for the phone',
    runExpo(APP_DIRECTORY, ['start', '--dev-client', '--port', `${PORTS.phoneMetro}`], {
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${PORTS.server}`,
    }),
  );

  const world = new World(
    { url: SERVER_URL, advanceClock: (durationMs) => advanceRelayClock(SERVER_URL, durationMs) },
    regions.areas,
  );
  const demoLink = await startDemoFlight(world);
  const metroProxy = createProxyMiddleware({ target: metroUrl });
  const previewServer = createPreviewApp(world, regions, metroProxy).listen(PORTS.preview);
  await once(previewServer.on('upgrade', metroProxy.upgrade), 'listening');

  console.log(`
  Preview        ${PREVIEW_URL}
  Demo balloon   ${demoLink}
                 ${PREVIEW_URL}${DEMO_LINK_PATH} (always its current link)
  Server         ${SERVER_URL}
  Dev client     http://${lanAddress}:${PORTS.phoneMetro}

Press Ctrl-C to stop.`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAndExit(0));
await runDev().catch((error: Error) => stopAndExit(1, error.message));
