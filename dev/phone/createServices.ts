import { version as appVersion } from '@downwind/mobile/package.json';
import type { Services } from '@downwind/mobile/src/services/Services';

import { createMapLibreRenderer } from '../map/createMapLibreRenderer';
import { BASE_MAP_PATH, MAPLIBRE_PATH } from '../simulation/previewPaths';
import {
  browserClipboard,
  createBrowserFile,
  createBrowserSpeech,
  createBrowserStorage,
  createRecordingShareSheet,
  createSimulatedDevice,
  RecordingLinkHandler,
} from './browserServices';
import { createPhoneStore, recordEvent, type PhoneSettings, type PhoneStore } from './phoneStore';
import { PreviewRegionStorage } from './PreviewRegionStorage';
import { sendWorldCommand } from './sendWorldCommand';
import { SimulatedClock } from './SimulatedClock';
import { SimulatedLocationProvider } from './SimulatedLocationProvider';
import { SimulatedNetwork } from './SimulatedNetwork';
import { suspendMapWhileFastForwarding } from './suspendMapWhileFastForwarding';

/** The services that the simulator controls. */
export interface StandIns {
  store: PhoneStore;
  clock: SimulatedClock;
  network: SimulatedNetwork;
  locationProvider: SimulatedLocationProvider;
  linkHandler: RecordingLinkHandler;
  regionStorage: PreviewRegionStorage;
  logError: (error: unknown) => void;
}

export async function createStandIns(settings: Partial<PhoneSettings>): Promise<StandIns> {
  const world = await sendWorldCommand({ type: 'getState' });
  const store = createPhoneStore(world, settings);
  const network = new SimulatedNetwork(store);
  const regionStorage = new PreviewRegionStorage(store, network.fetch);
  await regionStorage.restoreFiles();
  return {
    store,
    network,
    regionStorage,
    clock: new SimulatedClock(world.clockOffsetMs),
    locationProvider: new SimulatedLocationProvider(store),
    linkHandler: new RecordingLinkHandler(store),
    logError(error) {
      console.warn(error);
      recordEvent(store, 'error', String(error));
    },
  };
}

export function createServices(standIns: StandIns, onAppReady: () => void): Services {
  const { store, network, ...services } = standIns;
  return {
    ...services,
    apiUrl: store.getState().world.relayUrl,
    appVersion,
    fetch: network.fetch,
    createShareSocket: network.createShareSocket,
    speechOutput: createBrowserSpeech(store),
    storage: createBrowserStorage('storage.'),
    secureStorage: createBrowserStorage('secureStorage.'),
    flightPathFile: createBrowserFile('flightPath'),
    clipboard: browserClipboard,
    shareSheet: createRecordingShareSheet(store),
    device: createSimulatedDevice(store, onAppReady),
    mapRenderer: suspendMapWhileFastForwarding(
      createMapLibreRenderer({
        baseMapUrl: location.origin + BASE_MAP_PATH,
        workerUrl: `${MAPLIBRE_PATH}/maplibre-gl-worker.mjs`,
        isOnline: () => !store.getState().settings.isAirplaneMode,
        subscribeToNetwork: store.subscribe,
      }),
      store,
    ),
  };
}
