import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { SimulatedClock } from '../phone/SimulatedClock';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('fires the timers that a jump passes, in order', () => {
  const clock = new SimulatedClock(0);
  const firedDelaysMs = [];
  for (const delayMs of [9_000, 3_000, 60_000]) {
    clock.startTimer(() => firedDelaysMs.push(delayMs), delayMs);
  }

  clock.setOffset(10_000);
  vi.advanceTimersByTime(1);

  expect(firedDelaysMs).toEqual([3_000, 9_000]);
});

it('fires no timer while paused', () => {
  const clock = new SimulatedClock(0);
  const callback = vi.fn();
  clock.startTimer(callback, 1_000);

  clock.setPaused(true);
  vi.advanceTimersByTime(5_000);

  expect(callback).not.toHaveBeenCalled();
});
