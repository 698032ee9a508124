import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { logError } from '../common/error-log.js';
import { SharesGateway } from './shares.gateway.js';
import { SharesService } from './shares.service.js';

/** The expiry timer. It keeps no state, so a restart or another instance changes nothing. */
@Injectable()
export class ShareSweeper {
  constructor(
    private readonly sharesService: SharesService,
    private readonly gateway: SharesGateway,
  ) {}

  @Cron(CronExpression.EVERY_SECOND, { waitForCompletion: true })
  async sweepShares(): Promise<void> {
    try {
      await this.sharesService.sweepShares(this.gateway.getWatchedShareIds());
    } catch (error) {
      logError('Expiry sweep failed', error);
    }
  }
}
