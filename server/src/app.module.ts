import { type DynamicModule, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { Clock } from './common/clock.js';
import { CONFIG, type Config } from './config/config.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { SharesModule } from './shares/shares.module.js';
import { ViewerModule } from './viewer/viewer.module.js';

/** What an entry point hands in. */
export interface AppDependencies {
  config: Config;
  clock: Clock;
}

@Module({
  imports: [DatabaseModule, ScheduleModule.forRoot(), SharesModule, ViewerModule, HealthModule],
})
export class AppModule {
  static register({ config, clock }: AppDependencies): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [
        { provide: CONFIG, useValue: config },
        { provide: Clock, useValue: clock },
      ],
      exports: [CONFIG, Clock],
    };
  }
}
