import type { Clock } from '@downwind/core';

interface Timer {
  dueMs: number;
  callback: () => void;
}

export const START_TIME_MS = Date.parse('2027-06-12T04:00:00Z');

/** Lets pending promises and response bodies settle. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export class FakeClock implements Clock {
  /** Android stops JavaScript timers in the background. */
  areTimersStopped = false;
  private readonly timers = new Set<Timer>();

  constructor(private timeMs = START_TIME_MS) {}

  getTimeMs = () => this.timeMs;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Runs each due timer at its own time, in order. */
  async advanceBy(durationMs: number) {
    const endMs = this.timeMs + durationMs;
    await flushPromises();
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.timers.delete(timer);
      this.timeMs = Math.max(this.timeMs, timer.dueMs);
      timer.callback();
      await flushPromises();
    }
    this.timeMs = endMs;
  }

  /** Skips the time between, as a suspended process does: a repeating timer fires once. */
  async jumpBy(durationMs: number) {
    this.timeMs += durationMs;
    await this.advanceBy(0);
  }

  cancelTimers() {
    this.timers.clear();
  }

  private findDueTimer(endMs: number) {
    if (this.areTimersStopped) return undefined;
    const dueTimers = [...this.timers].filter((timer) => timer.dueMs <= endMs);
    return dueTimers.sort((first, second) => first.dueMs - second.dueMs)[0];
  }
}
