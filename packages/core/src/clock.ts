/** Wall time and timers. Tests and the dev entry point pass a controllable implementation. */
export interface Clock {
  /** Milliseconds since the Unix epoch on this device, which may differ from the relay's time. */
  getTimeMs(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
