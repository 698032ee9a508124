import { isAccurateFix } from '@downwind/core';
import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';

import type { LocationSample } from '../../services/LocationProvider';
import { getGeoidHeightM } from './geoid';

export type LocationOrigin = 'watcher' | 'task';

interface Measurements {
  altitudeM: number | null;
  speedMs: number | null;
  courseDeg: number | null;
}

/** Core Location marks an unknown value with a negative number. */
function readIosMeasurements(coords: LocationObjectCoords): Measurements {
  const getKnownValue = (value: number | null): number | null =>
    value !== null && value >= 0 ? value : null;
  return {
    altitudeM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
    speedMs: getKnownValue(coords.speed),
    courseDeg: getKnownValue(coords.heading),
  };
}

/** Android marks an unknown value with 0. Only an accurate fix can measure a standstill. */
function readAndroidMeasurements(coords: LocationObjectCoords, accuracyM: number): Measurements {
  return {
    altitudeM: coords.altitude === 0 ? null : coords.altitude,
    speedMs: coords.speed === 0 && !isAccurateFix({ accuracyM }) ? null : coords.speed,
    courseDeg: coords.heading === 0 ? null : coords.heading,
  };
}

/** Null for a location whose coordinates are invalid. */
export function createLocationSample(
  { coords, timestamp }: LocationObject,
  origin: LocationOrigin,
): LocationSample | null {
  const accuracyM = coords.accuracy;
  if (accuracyM === null || accuracyM < 0) return null;

  const isIos = Platform.OS === 'ios';
  const point = { lat: coords.latitude, lon: coords.longitude };
  const { altitudeM, speedMs, courseDeg } = isIos
    ? readIosMeasurements(coords)
    : readAndroidMeasurements(coords, accuracyM);
  // Only the iOS watcher reports height above sea level; the other three report ellipsoidal height.
  const isAboveSeaLevel = isIos && origin === 'watcher';
  const correctionM = isAboveSeaLevel ? 0 : getGeoidHeightM(point);
  return {
    ...point,
    altM: altitudeM === null ? null : altitudeM - correctionM,
    altitudeSource: isAboveSeaLevel ? 'system' : 'geoidModel',
    speedMs,
    courseDeg,
    accuracyM,
    timestampMs: Math.round(timestamp),
  };
}
