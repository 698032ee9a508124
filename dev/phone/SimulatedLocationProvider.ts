import type {
  LocationListener,
  LocationPermission,
  LocationProvider,
  LocationSample,
} from '@downwind/mobile/src/services/LocationProvider';

import { updateSettings, type PhoneStore } from './phoneStore';

const APPROXIMATE_ACCURACY_M = 2_000;

export type Movement = Pick<LocationSample, 'lat' | 'lon' | 'altM' | 'speedMs' | 'courseDeg'>;

/** Answers permission requests from the phone's settings. The simulator emits the samples. */
export class SimulatedLocationProvider implements LocationProvider {
  private listener: LocationListener | null = null;
  private isWatching = false;

  constructor(private readonly store: PhoneStore) {}

  async getPermission(): Promise<LocationPermission> {
    const { foreground, background, isPrecise, areServicesEnabled } =
      this.store.getState().settings;
    return { foreground, background, isPrecise, areServicesEnabled };
  }

  async requestForegroundPermission(): Promise<void> {
    const { foreground, foregroundAnswer } = this.store.getState().settings;
    if (foreground === 'undetermined') updateSettings(this.store, { foreground: foregroundAnswer });
  }

  async requestBackgroundPermission(): Promise<void> {
    const { background, backgroundAnswer } = this.store.getState().settings;
    if (background === 'undetermined') updateSettings(this.store, { background: backgroundAnswer });
  }

  setListener(listener: LocationListener): void {
    this.listener = listener;
  }

  async startWatching(): Promise<void> {
    this.isWatching = true;
  }

  async stopWatching(): Promise<void> {
    this.isWatching = false;
  }

  async startBackgroundUpdates(): Promise<void> {
    this.store.setState({ isBackgroundLocationOn: true });
  }

  async stopBackgroundUpdates(): Promise<void> {
    this.store.setState({ isBackgroundLocationOn: false });
  }

  /** Delivers nothing where a phone would not: no subscriber, no permission or no GPS. */
  async emitSample(movement: Movement, timestampMs: number): Promise<void> {
    const { settings, isBackgroundLocationOn } = this.store.getState();
    const isAllowed = settings.foreground === 'granted' && settings.areServicesEnabled;
    if (!(this.isWatching || isBackgroundLocationOn) || !isAllowed || !settings.hasGps) return;
    await this.listener?.([
      {
        ...movement,
        altM: settings.hasAltitude ? movement.altM : null,
        altitudeSource: 'system',
        accuracyM: settings.isPrecise ? settings.accuracyM : APPROXIMATE_ACCURACY_M,
        timestampMs,
      },
    ]);
  }
}
