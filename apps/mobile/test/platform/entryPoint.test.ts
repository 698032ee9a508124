import { createFeatures } from '../../src/features/createFeatures';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';
import { createNativeFix, nativeLocation } from './native/nativeLocation';

const TASK_NAME = 'downwind-location';

// The entry point loads the whole app inside a test, which is slow with a cold transform cache.
jest.setTimeout(300_000);

/** What outlives the process: stored data and the relay. */
let mockPhone: FakeServices;
const mockNativeLocation = nativeLocation;
const mockTaskManager = Object.assign(new globalThis.expo.NativeModule(), {
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  notifyTaskFinishedAsync: jest.fn(),
});

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('../../src/platform/speech/androidSpeechOutput', () => ({
  createAndroidSpeechOutput: () => mockPhone.speechOutput,
}));
jest.mock('expo-location/build/ExpoLocation', () => mockNativeLocation);
jest.mock('expo-task-manager/build/ExpoTaskManager', () => mockTaskManager);
jest.mock(
  'expo-audio/build/AudioModule',
  () => jest.requireActual('./native/nativeAudio').nativeAudio,
);
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://downwind.example' } },
}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: (key: string) => mockPhone.secureStorage.getItem(key),
}));
jest.mock('@react-native-async-storage/async-storage', () => mockPhone.storage);
jest.mock('@rnmapbox/maps', () => ({}));

/** Resolves when the app reports the execution as finished. */
function executeTask(eventId: string, locations: object[]) {
  return new Promise((resolve) => {
    mockTaskManager.notifyTaskFinishedAsync.mockImplementation(resolve);
    mockTaskManager.emit(mockTaskManager.EVENT_NAME, {
      data: { locations },
      error: null,
      executionInfo: { eventId, taskName: TASK_NAME },
    });
  });
}

/** Loads index.ts as the system does after process death, and mounts nothing. */
async function runTaskInNewProcess() {
  const timeMs = mockPhone.clock.getTimeMs();
  jest.setSystemTime(timeMs);
  nativeLocation.tasks.set(TASK_NAME, {});
  jest.resetModules();
  // Loading Expo installs its own global fetch.
  jest.requireActual('expo');
  globalThis.fetch = mockPhone.fetch;
  jest.requireActual('../../index');

  // On Android the first execution stays unfinished, which keeps the runtime.
  void executeTask('1', []);
  await flushPromises();
  await executeTask('2', [createNativeFix({}, timeMs)]);
}

beforeEach(() => {
  // Android runs no timers in the background.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  mockPhone = createFakeServices();
  mockTaskManager.removeAllListeners(mockTaskManager.EVENT_NAME);
});

afterEach(() => jest.useRealTimers());

it('uploads the fix of a restored share before the task finishes', async () => {
  const features = createFeatures(mockPhone);
  await features.restoration;
  features.sharing.startSharing();
  await flushPromises();

  await runTaskInNewProcess();

  const [share] = mockPhone.fakeRelay.shares.values();
  expect(share.fix).toMatchObject({ lat: 49.87, lon: 8.65, altM: expect.closeTo(500, 0) });
});

it('stops the task when no share and no navigation is stored', async () => {
  await runTaskInNewProcess();
  await flushPromises();
  expect(nativeLocation.tasks.size).toBe(0);
});
