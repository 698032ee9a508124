import type { Clock } from '@downwind/core';

interface Timer {
  callback: () => void;
  dueAtMs: number;
  handle?: ReturnType<typeof setTimeout>;
}

/** Runs at the speed of real time, ahead of it by an offset. A jump fires the timers it passes. */
export class SimulatedClock implements Clock {
  private readonly timers = new Set<Timer>();
  private pausedAtMs: number | null = null;

  constructor(private offsetMs: number) {}

  getTimeMs = (): number => (this.pausedAtMs ?? Date.now()) + this.offsetMs;

  startTimer = (callback: () => void, delayMs: number): (() => void) => {
    const timer: Timer = { callback, dueAtMs: this.getTimeMs() + delayMs };
    this.timers.add(timer);
    this.scheduleTimer(timer);
    return () => {
      clearTimeout(timer.handle);
      this.timers.delete(timer);
    };
  };

  setOffset(offsetMs: number): void {
    if (offsetMs === this.offsetMs) return;
    this.offsetMs = offsetMs;
    this.rescheduleTimers();
  }

  /** On resuming, the clock jumps over the pause. */
  setPaused(isPaused: boolean): void {
    if (isPaused === (this.pausedAtMs !== null)) return;
    this.pausedAtMs = isPaused ? Date.now() : null;
    this.rescheduleTimers();
  }

  private rescheduleTimers(): void {
    const timersByDueTime = [...this.timers].sort((left, right) => left.dueAtMs - right.dueAtMs);
    for (const timer of timersByDueTime) this.scheduleTimer(timer);
  }

  private scheduleTimer(timer: Timer): void {
    clearTimeout(timer.handle);
    const delayMs = timer.dueAtMs - this.getTimeMs();
    if (this.pausedAtMs !== null && delayMs > 0) return;
    timer.handle = setTimeout(() => {
      this.timers.delete(timer);
      timer.callback();
    }, delayMs);
  }
}
