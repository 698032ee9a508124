import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { logError } from '../common/error-log.js';
import { SharesService } from './shares.service.js';

export const SWEEP_INTERVAL_NAME = 'sweepShares';
/** Viewers get `ended` within 2 s of expiry: one interval, plus the time of the queries. */
const SWEEP_INTERVAL_MS = 1_000;

/** The expiry timer. It works from the database alone, so a restart loses nothing. */
@Injectable()
export class ShareSweeper {
  private isSweeping = false;

  constructor(private readonly sharesService: SharesService) {}

  @Interval(SWEEP_INTERVAL_NAME, SWEEP_INTERVAL_MS)
  async sweepShares(): Promise<void> {
    if (this.isSweeping) return;
    this.isSweeping = true;
    try {
      await this.sharesService.sweepShares();
    } catch (error) {
      logError('Expiry sweep failed', error);
    } finally {
      this.isSweeping = false;
    }
  }
}
