import { ConsoleLogger } from '@nestjs/common';
import { exitOnStartupError } from '../src/common/startup-error.js';
import { parseConfig, readEnvironment } from '../src/config/config.js';
import { createApp, startListening } from '../src/create-app.js';
import { createClockControl } from './clock-control.js';
import { ControllableClock } from './controllable-clock.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases.js';

/** Rate limits count in real time, and the simulator runs up to 100 times faster. */
const SIMULATOR_LIMITS = { FIX_LIMIT_PER_MINUTE: '60000', ROUTE_LIMIT_PER_MINUTE: '60000' };

async function startDevelopmentServer(): Promise<void> {
  const config = parseConfig({
    ...readEnvironment(),
    ...SIMULATOR_LIMITS,
    DATABASE_URL: getDatabaseUrl(),
  });
  await createDatabaseIfMissing(config.DATABASE_URL);

  const clock = new ControllableClock();
  const app = await createApp({ config, clock }, new ConsoleLogger({ logLevels: ['warn'] }));
  app.use('/dev', createClockControl(clock));
  const port = await startListening(app, config);
  console.log(`Server listening on http://localhost:${port}`);
}

await startDevelopmentServer().catch(exitOnStartupError);
