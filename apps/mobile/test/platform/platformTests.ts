import path from 'node:path';

import { AppState, Platform, type AppStateStatus } from 'react-native';

/** Tests of one system's behavior are not registered in the other system's Jest project. */
function createPlatformIt(operatingSystem: typeof Platform.OS) {
  return (name: string, test: () => void | Promise<void>) => {
    if (Platform.OS === operatingSystem) it(name, test as jest.ProvidesCallback);
  };
}

/** The native module behind a library whose `exports` do not list `fileName`. */
export function requireNativeMock(packageName: string, fileName: string) {
  return jest.requireActual(path.join(require.resolve(packageName), '..', fileName)).default;
}

/** Reaches the listeners that were added since the mock was last cleared. */
export function emitAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

export const itOnIos = createPlatformIt('ios');
export const itOnAndroid = createPlatformIt('android');
