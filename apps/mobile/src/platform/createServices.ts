import { createShareSocketFactory } from '@downwind/core/socket';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '../services/Services';
import { createBackgroundClock } from './backgroundClock';
import type { BuildSettings } from './buildSettings';
import { clipboard } from './clipboard';
import { createExpoDevice } from './expoDevice';
import { createExpoRegionStorage } from './expoRegionStorage';
import { flightPathFile } from './flightPathFile';
import { linkHandler } from './linkHandler';
import {
  createExpoLocationProvider,
  type ExpoLocationProvider,
} from './location/expoLocationProvider';
import { createMapboxRenderer } from './mapbox/createMapboxRenderer';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { createAndroidSpeechOutput } from './speech/androidSpeechOutput';
import { createExpoSpeechOutput } from './speech/expoSpeechOutput';

/** The SDK needs a non-empty token. Mapbox refuses this one, which leaves the offline map. */
const PLACEHOLDER_MAPBOX_TOKEN = 'pk.unset';

/** A warning, because losing signal is routine and `console.error` covers a development build's UI. */
function logError(error: unknown): void {
  console.warn(error);
}

export function createServices(): Services & { locationProvider: ExpoLocationProvider } {
  const { version, extra } = Constants.expoConfig ?? {};
  if (!version || !extra) throw new Error('The embedded app configuration has no version or extra');
  const { apiUrl, mapboxAccessToken, bundledPackage } = extra as BuildSettings;
  const clock = createBackgroundClock();

  return {
    apiUrl,
    appVersion: version,
    clock,
    fetch,
    createShareSocket: createShareSocketFactory(apiUrl),
    locationProvider: createExpoLocationProvider({ logError, onUpdate: clock.runDueTimers }),
    speechOutput:
      Platform.OS === 'android' ? createAndroidSpeechOutput() : createExpoSpeechOutput(logError),
    storage: AsyncStorage,
    secureStorage,
    flightPathFile,
    regionStorage: createExpoRegionStorage(bundledPackage),
    linkHandler,
    clipboard,
    shareSheet,
    device: createExpoDevice(logError),
    mapRenderer: createMapboxRenderer(mapboxAccessToken ?? PLACEHOLDER_MAPBOX_TOKEN),
    logError,
  };
}
