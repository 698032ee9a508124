import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { type AppDependencies, AppModule } from './app.module.js';
import { getErrorCode } from './common/error-log.js';
import { StartupError } from './common/startup-error.js';
import type { Config } from './config/config.js';
import { PostgresIoAdapter } from './database/postgres-io.adapter.js';
import { runMigrations } from './database/run-migrations.js';
import { configureHttp } from './http/configure-http.js';
import { PrototypeStableExpressAdapter } from './http/prototype-stable-express.adapter.js';

/** Applies pending migrations and assembles the application, which does not listen yet. */
export async function createApp(
  dependencies: AppDependencies,
  logger: LoggerService,
): Promise<NestExpressApplication> {
  const { config } = dependencies;
  await runMigrations(config.DATABASE_URL);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(dependencies),
    new PrototypeStableExpressAdapter(),
    {
      logger,
      bodyParser: false,
      abortOnError: false,
    },
  );
  configureHttp(app, config);
  app.useWebSocketAdapter(await PostgresIoAdapter.connect(app, config.DATABASE_URL));
  return app;
}

/** Starts listening and returns the port, which the system chooses if `PORT` is 0. */
export async function startListening(app: NestExpressApplication, config: Config): Promise<string> {
  await app.init();
  try {
    await (config.HOST ? app.listen(config.PORT, config.HOST) : app.listen(config.PORT));
  } catch (error) {
    throw new StartupError(`Cannot listen on PORT ${config.PORT} (${getErrorCode(error)}).`);
  }
  return new URL(await app.getUrl()).port || String(config.PORT);
}
