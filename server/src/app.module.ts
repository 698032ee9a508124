import { type DynamicModule, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { Clock } from './common/clock.js';
import { CONFIG, type Config } from './config/config.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { RegionsModule } from './regions/regions.module.js';
import { RoutingModule } from './routing/routing.module.js';
import { ROUTE_WORKER_URL } from './routing/routing.service.js';
import { SharesModule } from './shares/shares.module.js';
import { ViewerModule } from './viewer/viewer.module.js';

/** What an entry point hands in. */
export interface AppDependencies {
  config: Config;
  clock: Clock;
  /** The module that worker threads run. Defaults to the routing engine. */
  routeWorkerUrl?: URL;
}

@Module({
  imports: [
    DatabaseModule,
    ScheduleModule.forRoot(),
    SharesModule,
    RoutingModule,
    RegionsModule,
    ViewerModule,
    HealthModule,
  ],
})
export class AppModule {
  static register({
    config,
    clock,
    routeWorkerUrl = new URL('./routing/route-worker-loader.cjs', import.meta.url),
  }: AppDependencies): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [
        { provide: CONFIG, useValue: config },
        { provide: Clock, useValue: clock },
        { provide: ROUTE_WORKER_URL, useValue: routeWorkerUrl },
      ],
      exports: [CONFIG, Clock, ROUTE_WORKER_URL],
    };
  }
}
