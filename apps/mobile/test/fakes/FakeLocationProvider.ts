import type { Clock } from '@downwind/core';

import type {
  BackgroundNotification,
  LocationListener,
  LocationPermission,
  LocationProvider,
  LocationSample,
  PermissionStatus,
} from '../../src/services/LocationProvider';

export type SampleFields = Partial<LocationSample> & { lat: number; lon: number };

export class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = {
    foreground: 'granted',
    background: 'granted',
    isPrecise: true,
    areServicesEnabled: true,
  };
  /** What the user chooses in the system's permission dialogs. */
  permissionAnswer: PermissionStatus = 'granted';
  isWatching = false;
  /** Not null exactly while background location is on. */
  backgroundNotification: BackgroundNotification | null = null;
  private listener: LocationListener | null = null;

  constructor(private readonly clock: Clock) {}

  get isBackgroundOn() {
    return this.backgroundNotification !== null;
  }

  /** Delivers one batch, if any updates run. Timestamps default to the clock's time. */
  async emit(...batch: SampleFields[]) {
    if (!this.isWatching && !this.isBackgroundOn) return;
    await this.listener?.(
      batch.map((fields) => ({
        altM: null,
        altitudeSource: 'system',
        speedMs: null,
        courseDeg: null,
        accuracyM: 5,
        timestampMs: this.clock.getTimeMs(),
        ...fields,
      })),
    );
  }

  async getPermission() {
    return { ...this.permission };
  }

  async requestForegroundPermission() {
    this.permission = { ...this.permission, foreground: this.permissionAnswer };
  }

  async requestBackgroundPermission() {
    this.permission = { ...this.permission, background: this.permissionAnswer };
  }

  setListener(listener: LocationListener) {
    this.listener = listener;
  }

  async startWatching() {
    this.isWatching = true;
  }

  async stopWatching() {
    this.isWatching = false;
  }

  async startBackgroundUpdates(notification: BackgroundNotification) {
    this.backgroundNotification = notification;
  }

  async stopBackgroundUpdates() {
    this.backgroundNotification = null;
  }
}
