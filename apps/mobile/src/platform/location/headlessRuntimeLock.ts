import { AppState, Platform } from 'react-native';

export interface HeadlessRuntimeLock {
  /** The first call resolves at `release` or when the app is shown. Later calls resolve at once. */
  hold: () => Promise<void>;
  release: () => void;
}

/**
 * When Android starts the process for a task, expo-task-manager destroys the JavaScript runtime
 * 2 s after a task ends, unless one is unfinished at that instant. The app would restart every
 * few seconds and repeat its prompt each time, so one task execution stays unfinished.
 */
export function createHeadlessRuntimeLock(): HeadlessRuntimeLock {
  let isHoldRequired = Platform.OS === 'android' && AppState.currentState !== 'active';
  let resolveHold: (() => void) | undefined;

  function release(): void {
    isHoldRequired = false;
    resolveHold?.();
  }

  AppState.addEventListener('change', (state) => {
    if (state === 'active') release();
  });

  return {
    release,
    async hold() {
      if (!isHoldRequired) return;
      isHoldRequired = false;
      await new Promise<void>((resolve) => (resolveHold = resolve));
    },
  };
}
