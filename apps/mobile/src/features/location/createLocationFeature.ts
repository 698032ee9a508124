import isEqual from 'react-fast-compare';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  BackgroundNotification,
  LocationListener,
  LocationPermission,
  LocationSample,
} from '../../services/LocationProvider';
import type { Services } from '../../services/Services';
import { getLocationAccess, type LocationAccess } from './locationAccess';

/** Turning location services off from the quick settings sends the app no event. */
const PERMISSION_CHECK_INTERVAL_MS = 5_000;
/** A sample this much older than its predecessor is current: the device clock was set back. */
const MIN_CLOCK_CHANGE_MS = 60_000;

export interface LocationState {
  permission: LocationPermission;
  /** Null while no updates run, so that an old position is never taken for the current one. */
  latestSample: LocationSample | null;
  /** Background updates are required, but the system refused to start them. */
  hasBackgroundFailed: boolean;
}

export interface LocationFeature {
  store: StoreApi<LocationState>;
  restore(): Promise<void>;
  /** Receives new samples in time order. The batch is empty when only duplicates arrived. */
  addListener(listener: LocationListener): () => void;
  /** Runs foreground updates until the returned function is called. */
  watchPosition(): () => void;
  /** Null stops background updates. Only the `backgroundLocation` feature calls this. */
  setBackgroundUpdates(notification: BackgroundNotification | null): void;
  /** Passes samples of the `LocationProvider` on to the store and the listeners. */
  handleSamples: LocationListener;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
}

type Dependencies = Pick<Services, 'locationProvider' | 'device' | 'clock' | 'logError'>;

export function selectLocationAccess(state: LocationState): LocationAccess {
  return getLocationAccess(state.permission);
}

export function createLocationFeature({
  locationProvider,
  device,
  clock,
  logError,
}: Dependencies): LocationFeature {
  const store = createStore<LocationState>(() => ({
    permission: {
      foreground: 'undetermined',
      background: 'undetermined',
      isPrecise: true,
      areServicesEnabled: true,
    },
    latestSample: null,
    hasBackgroundFailed: false,
  }));
  const listeners = new Set<LocationListener>();
  let watchCount = 0;
  let backgroundNotification: BackgroundNotification | null = null;
  let cancelPermissionCheck: (() => void) | undefined;

  function isInUse(): boolean {
    return watchCount > 0 || backgroundNotification !== null;
  }

  function isPermitted(): boolean {
    return store.getState().permission.foreground === 'granted';
  }

  function syncWatcher(): void {
    const isWatching = isInUse() && isPermitted();
    (isWatching ? locationProvider.startWatching() : locationProvider.stopWatching()).catch(
      logError,
    );
    if (!isWatching) store.setState({ latestSample: null });
    schedulePermissionCheck();
  }

  async function syncBackgroundUpdates(): Promise<void> {
    try {
      if (backgroundNotification === null) await locationProvider.stopBackgroundUpdates();
      else if (isPermitted()) await locationProvider.startBackgroundUpdates(backgroundNotification);
      store.setState({ hasBackgroundFailed: false });
    } catch (error) {
      logError(error);
      store.setState({ hasBackgroundFailed: backgroundNotification !== null });
    }
  }

  function schedulePermissionCheck(): void {
    cancelPermissionCheck?.();
    if (!isInUse() || !device.isInForeground()) return;
    cancelPermissionCheck = clock.startTimer(() => {
      schedulePermissionCheck();
      refreshPermission().catch(logError);
    }, PERMISSION_CHECK_INTERVAL_MS);
  }

  async function refreshPermission(): Promise<void> {
    const permission = await locationProvider.getPermission();
    if (isEqual(permission, store.getState().permission)) return;
    store.setState({ permission });
    if (isInUse()) await restartUpdates();
  }

  async function restartUpdates(): Promise<void> {
    syncWatcher();
    if (backgroundNotification !== null) await syncBackgroundUpdates();
  }

  function selectNewSamples(samples: LocationSample[]): LocationSample[] {
    let latestTimestampMs = store.getState().latestSample?.timestampMs ?? -Infinity;
    if (latestTimestampMs - clock.getTimeMs() > MIN_CLOCK_CHANGE_MS) {
      const isClockSetBack = samples.every(
        (sample) => latestTimestampMs - sample.timestampMs > MIN_CLOCK_CHANGE_MS,
      );
      if (isClockSetBack) latestTimestampMs = -Infinity;
    }
    return [...samples]
      .sort((first, second) => first.timestampMs - second.timestampMs)
      .filter((sample, index, sorted) => sample.timestampMs !== sorted[index - 1]?.timestampMs)
      .filter((sample) => sample.timestampMs > latestTimestampMs);
  }

  device.subscribeToForeground((isInForeground) => {
    // The user may have changed the permission, and Android starts the task only from here.
    if (isInForeground) refreshPermission().then(restartUpdates).catch(logError);
  });

  return {
    store,
    restore: refreshPermission,

    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    watchPosition() {
      watchCount += 1;
      syncWatcher();
      return () => {
        watchCount -= 1;
        syncWatcher();
      };
    },

    setBackgroundUpdates(notification) {
      backgroundNotification = notification;
      void syncBackgroundUpdates();
      syncWatcher();
    },

    async handleSamples(samples) {
      if (!isInUse()) return;
      const newSamples = selectNewSamples(samples);
      const latestSample = newSamples.at(-1);
      if (latestSample) store.setState({ latestSample });
      await Promise.all([...listeners].map((listener) => listener(newSamples).catch(logError)));
    },

    requestForegroundPermission: () =>
      locationProvider.requestForegroundPermission().then(refreshPermission).catch(logError),

    requestBackgroundPermission: () =>
      locationProvider.requestBackgroundPermission().then(refreshPermission).catch(logError),
  };
}
