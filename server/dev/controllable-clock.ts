import type { Clock } from '../src/common/clock.js';

/** System time plus an offset, so it keeps running after it has been advanced. */
export class ControllableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
