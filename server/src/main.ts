import { ConsoleLogger, type INestApplication } from '@nestjs/common';
import { systemClock } from './common/clock.js';
import { logError } from './common/error-log.js';
import { exitOnStartupError } from './common/startup-error.js';
import { parseConfig, readEnvironment } from './config/config.js';
import { createApp, startListening } from './create-app.js';

/** Above the route and query timeouts. Only a download or a stalled client can exceed it. */
const DRAIN_TIMEOUT_MS = 15_000;

const logger = new ConsoleLogger('Downwind', { json: true });

async function drainAndExit(app: INestApplication): Promise<void> {
  logger.log('Draining');
  setTimeout(() => {
    logger.warn(`Closing the connections that are still open after ${DRAIN_TIMEOUT_MS} ms`);
    process.exit(0);
  }, DRAIN_TIMEOUT_MS);
  await app.close();
  process.exit(0);
}

async function startServer(): Promise<void> {
  const config = parseConfig(readEnvironment());
  const app = await createApp({ config, clock: systemClock }, logger);
  const port = await startListening(app, config);

  process.on('SIGTERM', () => void drainAndExit(app));
  process.on('SIGINT', () => void drainAndExit(app));
  // Node's default handler would print the error's message and properties.
  process.on('uncaughtException', (error) => {
    logError('Uncaught exception', error);
    process.exit(1);
  });
  logger.log(`Listening on port ${port}`);
}

await startServer().catch(exitOnStartupError);
