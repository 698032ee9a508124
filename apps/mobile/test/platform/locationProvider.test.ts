import { AppState, PermissionsAndroid, Platform } from 'react-native';

import {
  createExpoLocationProvider,
  LOCATION_TASK_NAME,
} from '../../src/platform/location/expoLocationProvider';
import { flushPromises } from '../fakes/FakeClock';
import { createNativeFix, nativeLocation } from './native/nativeLocation';
import { emitAppState, itOnAndroid, itOnIos } from './platformTests';

jest.mock(
  'expo-location/build/ExpoLocation',
  () => jest.requireActual('./native/nativeLocation').nativeLocation,
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const NOTIFICATION = { title: 'Sharing', body: 'Tap to open' };
const executionInfo = { eventId: '1', taskName: LOCATION_TASK_NAME };
const listener = jest.fn();
const logError = jest.fn();
const onUpdate = jest.fn();
let provider: ReturnType<typeof createExpoLocationProvider>;

function executeTask(...locations: ReturnType<typeof createNativeFix>[]) {
  return provider.executeTask({ data: { locations }, error: null, executionInfo });
}

function createProvider(initialState: 'active' | 'background') {
  AppState.currentState = initialState;
  provider = createExpoLocationProvider({ logError, onUpdate });
  provider.setListener(listener);
}

async function lockScreen() {
  nativeLocation.pauseWatchers();
  emitAppState('background');
  await flushPromises();
}

beforeEach(() => {
  nativeLocation.reset();
  jest.mocked(AppState.addEventListener).mockClear();
  listener.mockReset();
  logError.mockReset();
  onUpdate.mockReset();
  createProvider('active');
});

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  it('reports both permissions and the services', async () => {
    nativeLocation.areServicesEnabled = false;
    expect(await provider.getPermission()).toEqual({
      foreground: 'granted',
      background: 'undetermined',
      isPrecise: true,
      areServicesEnabled: false,
    });
  });

  it('detects approximate location', async () => {
    nativeLocation.isPrecise = false;
    expect((await provider.getPermission()).isPrecise).toBe(false);
  });

  it('asks for foreground location alone first', async () => {
    nativeLocation.foregroundStatus = 'undetermined';
    await provider.requestForegroundPermission();
    expect(await provider.getPermission()).toMatchObject({
      foreground: 'granted',
      background: 'undetermined',
    });
  });

  itOnAndroid(
    'asks for notifications on Android 13, and for background location despite a refusal',
    async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
      const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
      await provider.requestBackgroundPermission();
      expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
      expect(nativeLocation.backgroundStatus).toBe('granted');
    },
  );
});

describe('watcher', () => {
  it('requests navigation accuracy once, with no distance filter', async () => {
    await Promise.all([provider.startWatching(), provider.startWatching()]);
    expect([...nativeLocation.watchers.values()]).toEqual([
      expect.objectContaining({ accuracy: 6, distanceInterval: 0 }),
    ]);
  });

  it('delivers each location as a sample', async () => {
    await provider.startWatching();
    nativeLocation.emitLocation(createNativeFix());
    expect(listener).toHaveBeenCalledWith([expect.objectContaining({ lat: 49.87, lon: 8.65 })]);
  });

  it('stops when told to while it is still starting', async () => {
    await Promise.all([provider.startWatching(), provider.stopWatching()]);
    expect(nativeLocation.watchers.size).toBe(0);
  });

  it('starts after an earlier attempt was refused', async () => {
    nativeLocation.foregroundStatus = 'denied';
    await expect(provider.startWatching()).rejects.toThrow('Not authorized');
    nativeLocation.foregroundStatus = 'granted';
    await provider.startWatching();
    expect(nativeLocation.watchers.size).toBe(1);
  });

  itOnIos('opens a new stream after an error ended the previous one', async () => {
    await provider.startWatching();
    const [failedWatchId] = nativeLocation.watchers.keys();
    nativeLocation.emitWatcherError('Location services are disabled');
    await provider.startWatching();
    expect([...nativeLocation.watchers.keys()]).toEqual([failedWatchId + 1]);
  });

  itOnIos('yields to the task, so that altitudes have one source', async () => {
    await provider.startWatching();
    await executeTask(createNativeFix({}, 1_000));
    nativeLocation.emitLocation(createNativeFix({}, 2_000));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  itOnIos('takes over when the task has been silent for 5 s', async () => {
    await provider.startWatching();
    await executeTask(createNativeFix({}, 1_000));
    nativeLocation.emitLocation(createNativeFix({}, 6_000));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  itOnAndroid('delivers beside the task, whose jobs can be late', async () => {
    await provider.startWatching();
    await executeTask(createNativeFix({}, 1_000));
    nativeLocation.emitLocation(createNativeFix({}, 2_000));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  itOnAndroid('delivers with the screen locked while the task is registered', async () => {
    await provider.startWatching();
    await provider.startBackgroundUpdates(NOTIFICATION);
    await lockScreen();
    nativeLocation.emitLocation(createNativeFix());
    expect(listener).toHaveBeenCalledTimes(1);
  });

  itOnAndroid('stays paused with the screen locked when no task is registered', async () => {
    await provider.startWatching();
    await lockScreen();
    nativeLocation.emitLocation(createNativeFix());
    expect(listener).not.toHaveBeenCalled();
  });

  itOnAndroid('stops after it was renewed in the background', async () => {
    await provider.startWatching();
    await provider.startBackgroundUpdates(NOTIFICATION);
    await lockScreen();
    await provider.stopWatching();
    expect(nativeLocation.watchers.size).toBe(0);
  });

  it('reports each delivery, which drives the timers', async () => {
    await provider.startWatching();
    nativeLocation.emitLocation(createNativeFix());
    expect(onUpdate).toHaveBeenCalledTimes(1);
  });
});

describe('background task', () => {
  it('starts as a foreground service that never pauses, without the background permission', async () => {
    nativeLocation.backgroundStatus = 'denied';
    await provider.startBackgroundUpdates(NOTIFICATION);
    expect(nativeLocation.tasks.get(LOCATION_TASK_NAME)).toMatchObject({
      accuracy: 6,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Sharing', notificationBody: 'Tap to open' },
    });
  });

  it('refuses to start while location services are off', async () => {
    nativeLocation.areServicesEnabled = false;
    await expect(provider.startBackgroundUpdates(NOTIFICATION)).rejects.toThrow('disabled');
  });

  it('stops when told to while it is still starting', async () => {
    await Promise.all([
      provider.startBackgroundUpdates(NOTIFICATION),
      provider.stopBackgroundUpdates(),
    ]);
    expect(nativeLocation.tasks.size).toBe(0);
  });

  it('allows stopping a task that is not registered', async () => {
    await expect(provider.stopBackgroundUpdates()).resolves.toBeUndefined();
  });

  it('delivers a backlog as one batch', async () => {
    await executeTask(createNativeFix({}, 1_000), createNativeFix({}, 2_000));
    expect(listener.mock.calls).toMatchObject([[[{ timestampMs: 1_000 }, { timestampMs: 2_000 }]]]);
  });

  it('stays alive while the listener works', async () => {
    listener.mockReturnValue(new Promise(() => undefined));
    const onFinished = jest.fn();
    void executeTask(createNativeFix()).then(onFinished);
    await flushPromises();
    expect(onFinished).not.toHaveBeenCalled();
  });

  it('logs an error event and delivers it as an empty batch', async () => {
    await provider.executeTask({
      data: null,
      error: { code: 0, message: 'kCLErrorDomain' },
      executionInfo,
    });
    expect(logError).toHaveBeenCalledWith(new Error('Location task failed: kCLErrorDomain'));
    expect(listener).toHaveBeenCalledWith([]);
  });
});

describe('process started for the task', () => {
  const onFinished = jest.fn();

  beforeEach(async () => {
    onFinished.mockReset();
    createProvider('background');
    void executeTask(createNativeFix()).then(onFinished);
    await flushPromises();
  });

  itOnAndroid('leaves the first execution unfinished, which keeps the runtime', () => {
    expect(onFinished).not.toHaveBeenCalled();
  });

  itOnIos('finishes the first execution', () => {
    expect(onFinished).toHaveBeenCalled();
  });

  it('finishes later executions', async () => {
    await expect(executeTask(createNativeFix())).resolves.toBeUndefined();
  });

  itOnAndroid('finishes the first execution when background updates stop', async () => {
    await provider.stopBackgroundUpdates();
    await flushPromises();
    expect(onFinished).toHaveBeenCalled();
  });

  itOnAndroid('finishes the first execution when the user opens the app', async () => {
    emitAppState('active');
    await flushPromises();
    expect(onFinished).toHaveBeenCalled();
  });
});
