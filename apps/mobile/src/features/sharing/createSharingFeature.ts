import type { RelayClient } from '@downwind/core';
import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';

import type { LocationSample } from '../../services/LocationProvider';
import type { Services } from '../../services/Services';
import type { LocationFeature } from '../location';
import { createCrewMessages, type CrewMessages } from './crewMessages';
import { createDeletionSender } from './deletionSender';
import { createFlightRecorder } from './flightRecorder';
import { applySample } from './instruments';
import { createShareClock } from './shareClock';
import { createShareLifecycle } from './shareLifecycle';
import {
  INITIAL_SHARING_STATE,
  selectActiveShare,
  selectIsSharing,
  type SharingStore,
} from './sharingState';
import { persistSharing } from './sharingStorage';
import { createUploader } from './uploader';
import { createWriteTokens } from './writeTokens';

const GPS_TIMEOUT_MS = 20_000;

export interface SharingFeature extends CrewMessages {
  store: SharingStore;
  /** Resumes a stored share and its pending deletions without waiting for the network. */
  restore(): Promise<void>;
  /** Sets the state to sharing synchronously. Failures go to the store. */
  startSharing(): void;
  stopSharing(): void;
  setLanded(isLanded: boolean): void;
  /** Clears an expired or failed share from Home. */
  dismissOutcome(): void;
  /** Opens the share sheet with the flight as GPX. */
  exportFlight(): Promise<void>;
  deleteFlight(): Promise<void>;
}

export interface SharingDependencies extends Pick<
  Services,
  | 'apiUrl'
  | 'clock'
  | 'device'
  | 'storage'
  | 'secureStorage'
  | 'flightPathFile'
  | 'clipboard'
  | 'shareSheet'
  | 'logError'
> {
  relay: RelayClient;
  i18n: I18n;
  location: Pick<LocationFeature, 'addListener'>;
}

export function createSharingFeature(dependencies: SharingDependencies): SharingFeature {
  const { clock, device, location, logError } = dependencies;
  const store = createStore(() => INITIAL_SHARING_STATE);
  const context = { ...dependencies, store, writeTokens: createWriteTokens(dependencies) };
  const restoreShare = persistSharing(store, dependencies);
  const lifecycle = createShareLifecycle(context);
  const shareClock = createShareClock({ ...context, onTimeOver: lifecycle.expireShare });
  const recorder = createFlightRecorder(context);
  const uploader = createUploader({ ...context, onShareRefused: lifecycle.expireShare });
  const deletionSender = createDeletionSender(context);
  /** The previous flight is replaced only once the relay has accepted the new share. */
  let samplesBeforeRegistration: LocationSample[] = [];
  let cancelGpsTimer: (() => void) | undefined;

  async function runDueWork(): Promise<void> {
    await shareClock.syncIfDue();
    await Promise.all([uploader.runIfDue(), deletionSender.runIfDue()]);
  }

  async function applySamples(samples: LocationSample[]): Promise<void> {
    const state = store.getState();
    const [firstSample] = samples;
    if (!selectIsSharing(state) || !firstSample) return;
    shareClock.compensateSetBack(firstSample);
    const instruments = samples.reduce(applySample, state.instruments);
    store.setState({ instruments, isGpsLost: false });
    cancelGpsTimer?.();
    cancelGpsTimer = clock.startTimer(() => store.setState({ isGpsLost: true }), GPS_TIMEOUT_MS);

    const share = selectActiveShare(store.getState());
    if (share) await recorder.recordSamples(share, samples);
    else samplesBeforeRegistration.push(...samples);
  }

  async function startSharing(): Promise<void> {
    if (selectIsSharing(store.getState())) return;
    cancelGpsTimer?.();
    samplesBeforeRegistration = [];
    const share = await lifecycle.createShare();
    if (!share) return deletionSender.runNow();
    await Promise.all([
      recorder.beginFlight(share, samplesBeforeRegistration.splice(0)),
      shareClock.syncIfDue(),
      uploader.runNow(),
    ]);
  }

  location.addListener(async (samples) => {
    await Promise.all([applySamples(samples), runDueWork()]);
  });
  device.subscribeToForeground((isInForeground) => {
    if (isInForeground) runDueWork().catch(logError);
  });

  return {
    ...createCrewMessages(context),
    store,
    exportFlight: recorder.exportFlight,
    deleteFlight: recorder.deleteFlight,

    async restore() {
      await Promise.all([restoreShare().catch(logError), recorder.restoreFlight().catch(logError)]);
      await shareClock.checkExpiry();
      deletionSender.runNow().catch(logError);
    },

    startSharing() {
      startSharing().catch(logError);
    },

    stopSharing() {
      lifecycle.stopShare();
      deletionSender.runNow().catch(logError);
    },

    setLanded(isLanded) {
      const share = selectActiveShare(store.getState());
      if (!share) return;
      store.setState({ share: { ...share, isLanded } });
      uploader.runNow().catch(logError);
    },

    dismissOutcome() {
      if (!selectIsSharing(store.getState())) store.setState({ share: { status: 'idle' } });
    },
  };
}
