import { createBackgroundClock } from '../../src/platform/backgroundClock';

const callback = jest.fn();
let clock: ReturnType<typeof createBackgroundClock>;

/** Time passes and no timer fires, as in the background on Android. */
function advanceTimeWithoutTimers(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  callback.mockReset();
  clock = createBackgroundClock();
});

afterEach(() => jest.useRealTimers());

it('runs a due timer while system timers are stopped', () => {
  clock.startTimer(callback, 10_000);
  advanceTimeWithoutTimers(10_000);
  clock.runDueTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});

it('leaves a timer that is not due', () => {
  clock.startTimer(callback, 10_000);
  advanceTimeWithoutTimers(9_999);
  clock.runDueTimers();
  expect(callback).not.toHaveBeenCalled();
});

it('does not run a timer again when system timers resume', () => {
  clock.startTimer(callback, 10_000);
  advanceTimeWithoutTimers(10_000);
  clock.runDueTimers();
  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not run a timer again that the system has run', () => {
  clock.startTimer(callback, 10_000);
  jest.runAllTimers();
  clock.runDueTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});

it('skips a due timer that an earlier one cancels', () => {
  clock.startTimer(() => cancelTimer(), 1_000);
  const cancelTimer = clock.startTimer(callback, 2_000);
  advanceTimeWithoutTimers(2_000);
  clock.runDueTimers();
  expect(callback).not.toHaveBeenCalled();
});
