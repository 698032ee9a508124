import type { Device } from '../../src/services/Device';
import type { Services } from '../../src/services/Services';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeLinkHandler } from './FakeLinkHandler';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeClipboard, FakeShareSheet, FakeSpeechOutput } from './FakeOutputs';
import { FakeRegionStorage } from './FakeRegionStorage';
import { FakeRelay } from './FakeRelay';
import { FakeAppendOnlyFile, FakeKeyValueStorage } from './FakeStorage';

export const API_URL = 'https://downwind.example';

/** The services that the features need. They import no React Native, so they run on plain Node. */
export function createHeadlessServices(operatingSystem: Device['operatingSystem'] = 'ios') {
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
    logError: (error: unknown) => void loggedErrors.push(error),
  } satisfies Omit<Services, 'mapRenderer'>;
  return { ...services, fakeRelay, loggedErrors };
}
