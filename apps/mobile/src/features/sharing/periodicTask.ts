import type { Clock } from '@downwind/core';

/**
 * Location callbacks jitter around the interval. One may start a run this much early, and the
 * timer waits this much longer for one, so that a run normally has the newest position.
 */
const JITTER_MS = 500;

export interface PeriodicTask {
  /** Resolves when the current run, if any, has finished. */
  runIfDue(): Promise<void>;
  /** Runs right after the current run, if any. */
  runNow(): Promise<void>;
}

interface PeriodicTaskOptions {
  clock: Clock;
  intervalMs: number;
  /** While this is false, nothing runs and the timer is not renewed. */
  hasWork(): boolean;
  /** Must not reject. */
  run(): Promise<void>;
}

/**
 * Runs once per interval, never concurrently. Android stops timers in the background, so the
 * owner also calls `runIfDue` from location callbacks.
 */
export function createPeriodicTask(options: PeriodicTaskOptions): PeriodicTask {
  const { clock, intervalMs, hasWork, run } = options;
  let dueTimeMs = -Infinity;
  let currentRun: Promise<void> | null = null;
  let cancelTimer: (() => void) | undefined;

  function isDue(): boolean {
    const remainingMs = dueTimeMs - clock.getTimeMs();
    const wasClockSetBack = remainingMs > 2 * intervalMs;
    return remainingMs <= JITTER_MS || wasClockSetBack;
  }

  function restartTimer(): void {
    cancelTimer?.();
    if (!hasWork()) return;
    const delayMs = Math.max(0, dueTimeMs - clock.getTimeMs()) + JITTER_MS;
    cancelTimer = clock.startTimer(() => void runIfDue(), delayMs);
  }

  function startRun(): Promise<void> {
    const timeMs = clock.getTimeMs();
    const isOnSchedule = Math.abs(timeMs - dueTimeMs) < 2 * JITTER_MS;
    dueTimeMs = (isOnSchedule ? dueTimeMs : timeMs) + intervalMs;
    currentRun = run().finally(() => {
      currentRun = null;
      restartTimer();
    });
    return currentRun;
  }

  async function runIfDue(): Promise<void> {
    if (currentRun) await currentRun;
    else if (hasWork() && isDue()) await startRun();
  }

  return {
    runIfDue,
    async runNow() {
      await currentRun;
      dueTimeMs = -Infinity;
      await runIfDue();
    },
  };
}
