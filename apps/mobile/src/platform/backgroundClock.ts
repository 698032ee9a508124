import { systemClock, type Clock } from '@downwind/core';

export interface BackgroundClock extends Clock {
  runDueTimers: () => void;
}

interface Timer {
  dueTimeMs: number;
  run: () => void;
}

/**
 * Android stops JavaScript timers in the background, so a stalled request would never time out.
 * Location updates still arrive there, and each calls `runDueTimers`.
 */
export function createBackgroundClock(): BackgroundClock {
  const timers = new Set<Timer>();

  return {
    getTimeMs: () => systemClock.getTimeMs(),

    startTimer(callback, delayMs) {
      const timer = { dueTimeMs: systemClock.getTimeMs() + delayMs, run };
      const cancelSystemTimer = systemClock.startTimer(run, delayMs);
      function cancel(): void {
        cancelSystemTimer();
        timers.delete(timer);
      }
      function run(): void {
        cancel();
        callback();
      }
      timers.add(timer);
      return cancel;
    },

    runDueTimers() {
      const timeMs = systemClock.getTimeMs();
      for (const timer of [...timers]) {
        // An earlier callback may have canceled this timer.
        if (timer.dueTimeMs <= timeMs && timers.has(timer)) timer.run();
      }
    },
  };
}
