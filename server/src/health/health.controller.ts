import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { ApiErrorResponses } from '../common/api-error.js';
import { throwUnavailable } from '../database/throw-unavailable.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @ApiOkResponse({ description: 'The database answers.', standardSchema: healthSchema })
  @ApiErrorResponses()
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.dataSource.query('SELECT 1').catch(throwUnavailable);
    return { status: 'ok' };
  }
}
