import { Platform } from 'react-native';

type Status = 'undetermined' | 'granted' | 'denied';

/** The ExpoLocation module, with the checks and responses of its Kotlin and Swift source. */
class NativeLocation extends globalThis.expo.NativeModule {
  foregroundStatus: Status = 'granted';
  backgroundStatus: Status = 'undetermined';
  isPrecise = true;
  areServicesEnabled = true;
  watchers = new Map<number, object>();
  pausedWatchIds = new Set<number>();
  tasks = new Map<string, object>();

  reset() {
    this.foregroundStatus = 'granted';
    this.backgroundStatus = 'undetermined';
    this.isPrecise = true;
    this.areServicesEnabled = true;
    this.watchers.clear();
    this.pausedWatchIds.clear();
    this.tasks.clear();
  }

  /** Android's `OnActivityEntersBackground`. */
  pauseWatchers() {
    this.pausedWatchIds = new Set(this.watchers.keys());
  }

  emitLocation(location: object) {
    for (const watchId of this.watchers.keys()) {
      if (!this.pausedWatchIds.has(watchId))
        this.emit('Expo.locationChanged', { watchId, location });
    }
  }

  emitWatcherError(reason: string) {
    for (const watchId of [...this.watchers.keys()])
      this.emit('Expo.locationError', { watchId, reason });
  }

  async getForegroundPermissionsAsync() {
    const details =
      Platform.OS === 'ios'
        ? { ios: { scope: 'whenInUse', accuracy: this.isPrecise ? 'full' : 'reduced' } }
        : { android: { accuracy: this.isPrecise ? 'fine' : 'coarse' } };
    return { status: this.foregroundStatus, ...details };
  }

  async getBackgroundPermissionsAsync() {
    return { status: this.backgroundStatus };
  }

  async requestForegroundPermissionsAsync() {
    this.foregroundStatus = 'granted';
  }

  async requestBackgroundPermissionsAsync() {
    this.backgroundStatus = 'granted';
  }

  async hasServicesEnabledAsync() {
    return this.areServicesEnabled;
  }

  async watchPositionImplAsync(watchId: number, options: object) {
    if (this.foregroundStatus !== 'granted')
      throw new Error('Not authorized to use location services');
    this.watchers.set(watchId, options);
  }

  async removeWatchAsync(watchId: number) {
    this.watchers.delete(watchId);
  }

  async startLocationUpdatesAsync(taskName: string, options: object) {
    if (this.foregroundStatus !== 'granted')
      throw new Error('Not authorized to use location services');
    this.tasks.set(taskName, options);
  }

  async stopLocationUpdatesAsync(taskName: string) {
    if (!this.tasks.delete(taskName)) throw new Error(`Task '${taskName}' not found`);
  }

  async hasStartedLocationUpdatesAsync(taskName: string) {
    return this.tasks.has(taskName);
  }
}

export const nativeLocation = new NativeLocation();

/** Near Darmstadt, where sea level is 48 m above the ellipsoid. */
export function createNativeFix(coords = {}, timestamp = 1_000_000) {
  return {
    timestamp,
    coords: {
      latitude: 49.87,
      longitude: 8.65,
      altitude: 548,
      accuracy: 4,
      altitudeAccuracy: 6,
      speed: 5,
      heading: 74,
      ...coords,
    },
  };
}
