import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './AppContext';

const TICK_INTERVAL_MS = 1_000;

/**
 * Evaluates `select` each second and renders only when its result changes.
 * The result must be a primitive value.
 */
export function useTimeSelector<Value>(select: (timeMs: number) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancelTimer: () => void;
      function scheduleTick(): void {
        cancelTimer = clock.startTimer(
          () => {
            scheduleTick();
            onTick();
          },
          TICK_INTERVAL_MS - (clock.getTimeMs() % TICK_INTERVAL_MS),
        );
      }
      scheduleTick();
      return () => cancelTimer();
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => {
    const timeMs = clock.getTimeMs();
    return select(timeMs - (timeMs % TICK_INTERVAL_MS));
  });
}

/** Device time in whole seconds. It renders each second, so call it in leaf components only. */
export function useTimeMs(): number {
  return useTimeSelector((timeMs) => timeMs);
}
