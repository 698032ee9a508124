import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Pool } from 'pg';
import { DataSource } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';
import { logError } from '../common/error-log.js';
import { CONFIG, type Config } from '../config/config.js';
import { closeStalledConnections, POOL_OPTIONS } from './pool.js';

/** Provides TypeORM's `DataSource`, and the `Pool` that it runs on. */
@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [CONFIG],
      useFactory: (config: Config) => ({
        type: 'postgres',
        url: config.DATABASE_URL,
        autoLoadEntities: true,
        extra: POOL_OPTIONS,
        poolErrorHandler: (error: unknown) => logError('Idle database connection failed', error),
      }),
    }),
  ],
  providers: [
    {
      provide: Pool,
      inject: [DataSource],
      useFactory: ({ driver }: DataSource) => {
        const pool: Pool = (driver as PostgresDriver).master;
        closeStalledConnections(pool);
        return pool;
      },
    },
  ],
  exports: [Pool],
})
export class DatabaseModule {}
