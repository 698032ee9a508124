import type { LocationPermission } from '@downwind/mobile/src/services/LocationProvider';
import type { LatLon } from '@downwind/routing/route';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Flight } from '../simulation/flight';
import type { WorldState } from '../simulation/worldApi';

/** `down` fails at once; `stalled` never answers. */
export type ServiceCondition = 'up' | 'down' | 'stalled';

export interface PhoneSettings extends LocationPermission {
  /** The user's answers to the system's permission dialogs. */
  foregroundAnswer: 'granted' | 'denied';
  backgroundAnswer: 'granted' | 'denied';
  hasGps: boolean;
  hasAltitude: boolean;
  accuracyM: number;
  batteryPercent: number;
  isAirplaneMode: boolean;
  /** Applies to every request and socket. */
  relay: ServiceCondition;
  /** Applies to `POST /route`. */
  routeServer: ServiceCondition;
  /** Applies halfway through the download or installation of a region package. */
  regionTransfer: ServiceCondition;
  isDiskFull: boolean;
  /** Read when the app starts. */
  hasBundledPackage: boolean;
  /** Null follows the browser. */
  language: string | null;
  /** The system's font size, as a multiple of its default. Read when the app starts. */
  fontScale: number;
  isMuted: boolean;
  drivingSpeedKmh: number;
  /** Takes off when a share starts, and drives and walks when a navigation starts. */
  movesAutomatically: boolean;
  /** Simulated seconds per real second. 0 stops this phone's clock, but not the relay's. */
  timeScale: number;
}

export type Motion = 'parked' | 'driving' | 'leavingRoute' | 'walking' | 'flying';

/** Output of the app that a phone would hand to the system. */
export interface PhoneEvent {
  type: 'speech' | 'openedUrl' | 'sharedText' | 'sharedFile' | 'textMessage' | 'error';
  text: string;
  timeMs: number;
}

export interface PhoneState {
  settings: PhoneSettings;
  motion: Motion;
  position: LatLon;
  /** Set while `motion` is `flying`, also after the landing. */
  flight: Flight | null;
  /** Null unless the vehicle follows a route. */
  remainingRouteM: number | null;
  isBackgroundLocationOn: boolean;
  /** True during `runFor`, and briefly after it so that consecutive calls count as one. */
  isFastForwarding: boolean;
  /** Oldest first. */
  events: PhoneEvent[];
  world: WorldState;
}

export type PhoneStore = StoreApi<PhoneState>;

const DEFAULT_SETTINGS: PhoneSettings = {
  foreground: 'undetermined',
  background: 'undetermined',
  isPrecise: true,
  areServicesEnabled: true,
  foregroundAnswer: 'granted',
  backgroundAnswer: 'granted',
  hasGps: true,
  hasAltitude: true,
  accuracyM: 4,
  batteryPercent: 82,
  isAirplaneMode: false,
  relay: 'up',
  routeServer: 'up',
  regionTransfer: 'up',
  isDiskFull: false,
  hasBundledPackage: true,
  language: null,
  fontScale: 1,
  isMuted: false,
  drivingSpeedKmh: 50,
  movesAutomatically: true,
  timeScale: 1,
};

const PHONE_STORAGE_KEY = 'simulator.phone';

/** The state survives a reload, which is the simulator's restart of the app. */
export function createPhoneStore(world: WorldState, settings: Partial<PhoneSettings>): PhoneStore {
  return createStore<PhoneState>()(
    persist(
      (): PhoneState => ({
        settings: { ...DEFAULT_SETTINGS, ...settings },
        motion: 'parked',
        position: world.areas.hesse.crewStart,
        flight: null,
        remainingRouteM: null,
        isBackgroundLocationOn: false,
        isFastForwarding: false,
        events: [],
        world,
      }),
      {
        name: PHONE_STORAGE_KEY,
        storage: createJSONStorage(() => sessionStorage),
        partialize: ({ world, events, isFastForwarding, ...persistedState }) => persistedState,
      },
    ),
  );
}

export function updateSettings(store: PhoneStore, settings: Partial<PhoneSettings>): void {
  store.setState((state) => ({ settings: { ...state.settings, ...settings } }));
}

export function recordEvent(store: PhoneStore, type: PhoneEvent['type'], text: string): void {
  store.setState(({ events, world }) => ({
    events: [...events, { type, text, timeMs: Date.now() + world.clockOffsetMs }],
  }));
}
