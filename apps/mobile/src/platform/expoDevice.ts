import { getBatteryLevelAsync } from 'expo-battery';
import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import type { Device } from '../services/Device';

/** iOS is `inactive` under a system dialog or the control center, while the app is still visible. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export function createExpoDevice(logError: (error: unknown) => void): Device {
  let keepAwakeCount = 0;

  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',

    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),

    // expo-crypto's `getRandomBytes` falls back to `Math.random` in development builds.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    async getBatteryPercent() {
      const level = await getBatteryLevelAsync();
      return level < 0 ? null : Math.round(level * 100);
    },

    keepScreenAwake() {
      // The screen stays on until every tag is deactivated.
      const tag = `screen-${++keepAwakeCount}`;
      activateKeepAwakeAsync(tag).catch(logError);
      return () => void deactivateKeepAwake(tag).catch(logError);
    },

    isInForeground: () => isForegroundState(AppState.currentState),

    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(isForegroundState(state));
      });
      return () => subscription.remove();
    },

    hideSplashScreen: () => SplashScreen.hide(),
  };
}
