import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import type { TaskManagerTaskBody } from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import type {
  BackgroundNotification,
  LocationListener,
  LocationPermission,
  LocationProvider,
} from '../../services/LocationProvider';
import { createHeadlessRuntimeLock } from './headlessRuntimeLock';
import { createLocationSample, type LocationOrigin } from './locationSample';

export const LOCATION_TASK_NAME = 'downwind-location';

const ANDROID_13_API_LEVEL = 33;

/** How long after a fix from the iOS task the watcher's fixes are ignored. */
const TASK_PRECEDENCE_MS = 5_000;

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Any distance filter would silence a balloon that has landed.
  distanceInterval: 0,
  // Android only. Its default of 500 ms would schedule two system jobs a second.
  timeInterval: 1_000,
  // Android's dialog asks for network location, and refusing it would also block GPS.
  mayShowUserSettingsDialog: false,
};

type LocationTaskBody = TaskManagerTaskBody<{ locations: Location.LocationObject[] } | null>;

export interface ExpoLocationProvider extends LocationProvider {
  /** The executor to pass to `defineTask` for `LOCATION_TASK_NAME`. */
  executeTask(body: LocationTaskBody): Promise<void>;
}

async function getPermission(): Promise<LocationPermission> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
    areServicesEnabled,
  };
}

async function startTask({ title, body }: BackgroundNotification): Promise<void> {
  // With services off, Android would register a task that never requests a location.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error('Cannot start background updates: location services are disabled');
  }
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    ...UPDATE_OPTIONS,
    // The automotive type can snap a balloon, or a vehicle in a field, to the nearest road.
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body },
  });
}

async function stopTask(): Promise<void> {
  // Both systems reject stopping a task that is not registered.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

interface ProviderOptions {
  logError: (error: unknown) => void;
  /** Called for each delivery of the watcher and of the task, before the listener. */
  onUpdate: () => void;
}

export function createExpoLocationProvider({
  logError,
  onUpdate,
}: ProviderOptions): ExpoLocationProvider {
  const runtimeLock = createHeadlessRuntimeLock();
  // Starting takes several native calls, which a later stop must not overtake.
  const watcherMutex = new Mutex();
  const taskMutex = new Mutex();
  let listener: LocationListener | undefined;
  let watcher: Location.LocationSubscription | undefined;
  let latestTaskTimestampMs = -Infinity;

  async function deliverLocations(
    locations: Location.LocationObject[],
    origin: LocationOrigin,
  ): Promise<void> {
    onUpdate();
    await listener?.(locations.flatMap((location) => createLocationSample(location, origin) ?? []));
  }

  function handleWatcherLocation(location: Location.LocationObject): void {
    // On iOS the watcher and the task race to deliver each fix, with different altitude sources.
    // Alternating sources would leave no two altitudes to derive a vertical speed from.
    const isTaskDelivering = location.timestamp - latestTaskTimestampMs < TASK_PRECEDENCE_MS;
    if (Platform.OS === 'ios' && isTaskDelivering) return;
    deliverLocations([location], 'watcher').catch(logError);
  }

  /** iOS ends the watcher's stream on an error. Removing it lets `startWatching` begin a new one. */
  function handleWatcherError(reason: string): void {
    logError(new Error(`Position watcher failed: ${reason}`));
    stopWatching().catch(logError);
  }

  function stopWatching(): Promise<void> {
    return watcherMutex.runExclusive(() => {
      watcher?.remove();
      watcher = undefined;
    });
  }

  function createWatcher(): Promise<Location.LocationSubscription> {
    return Location.watchPositionAsync(UPDATE_OPTIONS, handleWatcherLocation, handleWatcherError);
  }

  /**
   * On Android, expo-location pauses the watchers that exist when the activity pauses, but not a
   * later one. Without it, fixes would depend on the task's jobs, which Android 16 limits by quota.
   */
  async function renewPausedWatcher(): Promise<void> {
    if (!watcher || !(await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))) return;
    watcher.remove();
    // If the next call rejects, `startWatching` must find no watcher.
    watcher = undefined;
    watcher = await createWatcher();
  }

  AppState.addEventListener('change', (state) => {
    if (Platform.OS === 'android' && state === 'background') {
      watcherMutex.runExclusive(renewPausedWatcher).catch(logError);
    }
  });

  return {
    getPermission,
    stopWatching,

    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },

    async requestBackgroundPermission() {
      // From Android 13 on, the location service's notification is hidden without this permission.
      if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
        await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      }
      await Location.requestBackgroundPermissionsAsync();
    },

    setListener(newListener) {
      listener = newListener;
    },

    startWatching: () =>
      watcherMutex.runExclusive(async () => {
        watcher ??= await createWatcher();
      }),

    startBackgroundUpdates: (notification) => taskMutex.runExclusive(() => startTask(notification)),

    stopBackgroundUpdates: () => taskMutex.runExclusive(stopTask).finally(runtimeLock.release),

    async executeTask({ data, error }) {
      if (error) logError(new Error(`Location task failed: ${error.message}`));
      // An empty batch still drives retries and expiry, since timers may not be running.
      const locations = data?.locations ?? [];
      latestTaskTimestampMs = locations.at(-1)?.timestamp ?? latestTaskTimestampMs;
      await deliverLocations(locations, 'task');
      await runtimeLock.hold();
    },
  };
}
