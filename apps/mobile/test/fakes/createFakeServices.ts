import type { Device } from '../../src/services/Device';
import type { Services } from '../../src/services/Services';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeLinkHandler } from './FakeLinkHandler';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeMapRenderer } from './FakeMapRenderer';
import { FakeClipboard, FakeShareSheet, FakeSpeechOutput } from './FakeOutputs';
import { FakeRegionStorage } from './FakeRegionStorage';
import { FakeRelay } from './FakeRelay';
import { FakeAppendOnlyFile, FakeKeyValueStorage } from './FakeStorage';

export const API_URL = 'https://downwind.example';

export function createFakeServices(operatingSystem: Device['operatingSystem'] = 'ios') {
  const clock = new FakeClock();
  const fakeRelay = new FakeRelay(clock);
  const loggedErrors: unknown[] = [];
  const services = {
    apiUrl: API_URL,
    appVersion: '1.0.0',
    clock,
    fetch: fakeRelay.fetch,
    createShareSocket: fakeRelay.createShareSocket,
    locationProvider: new FakeLocationProvider(clock),
    speechOutput: new FakeSpeechOutput(),
    storage: new FakeKeyValueStorage(),
    secureStorage: new FakeKeyValueStorage(),
    flightPathFile: new FakeAppendOnlyFile(),
    regionStorage: new FakeRegionStorage(),
    linkHandler: new FakeLinkHandler(),
    clipboard: new FakeClipboard(),
    shareSheet: new FakeShareSheet(),
    device: new FakeDevice(operatingSystem),
    mapRenderer: new FakeMapRenderer(),
    logError: (error: unknown) => void loggedErrors.push(error),
  } satisfies Services;
  return { ...services, fakeRelay, loggedErrors };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The same phone and relay after the process was killed: stored data stays, timers do not. */
export function restartProcess(services: FakeServices): FakeServices {
  services.clock.cancelTimers();
  services.fakeRelay.sockets.clear();
  services.locationProvider.isWatching = false;
  return { ...services, device: new FakeDevice(services.device.operatingSystem) };
}
