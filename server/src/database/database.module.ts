import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { logError } from '../common/error-log.js';
import { CONFIG, type Config } from '../config/config.js';
import { POOL_OPTIONS } from './pool-options.js';

/** TypeORM returns a connection to the pool after a query timeout. This retires a stalled one. */
const CONNECTION_LIFETIME_S = 60;

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [CONFIG],
      useFactory: (config: Config) => ({
        type: 'postgres',
        url: config.DATABASE_URL,
        autoLoadEntities: true,
        extra: { ...POOL_OPTIONS, maxLifetimeSeconds: CONNECTION_LIFETIME_S },
        poolErrorHandler: (error: unknown) => logError('Idle database connection failed', error),
      }),
    }),
  ],
})
export class DatabaseModule {}
