import type { LatLon } from '@downwind/routing/route';

/** One position from the device. Unknown values are null on every platform. */
export interface LocationSample extends LatLon {
  /** Above sea level. */
  altM: number | null;
  /** Altitudes of different sources can differ by meters, so their difference is not a climb. */
  altitudeSource: 'system' | 'geoidModel';
  speedMs: number | null;
  courseDeg: number | null;
  accuracyM: number;
  /** On the device's clock. */
  timestampMs: number;
}

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationPermission {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

/** The background task stays alive until the returned promise settles. */
export type LocationListener = (samples: LocationSample[]) => Promise<void>;

/** Text of Android's foreground service notification. */
export interface BackgroundNotification {
  title: string;
  body: string;
}

/** Starting what runs, or stopping what does not, is allowed. */
export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Receives the samples of the watcher and of the background task, which can overlap. */
  setListener(listener: LocationListener): void;
  startWatching(): Promise<void>;
  stopWatching(): Promise<void>;
  /** Android refuses this call while the app is in the background. */
  startBackgroundUpdates(notification: BackgroundNotification): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}
