import { getFixTimeMs } from '@downwind/core';

import { flushPromises } from '../fakes/FakeClock';
import { createErrorResponse } from '../fakes/FakeRelay';
import { createSharingPilot, restartPilot } from './createPilot';
import { stallRequests } from './simulatedFlight';

describe('cadence', () => {
  it('uploads every 5 s when fixes arrive every second', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.flyFor(16, { intervalS: 1 });
    const timesMs = pilot.getUploads().map(getFixTimeMs);
    expect(timesMs.map((timeMs) => timeMs - timesMs[0])).toEqual([0, 5000, 10_000, 15_000]);
  });

  it('uploads each fix that jitters around 5 s while timers are stopped', async () => {
    const pilot = await createSharingPilot();
    pilot.clock.areTimersStopped = true;
    for (const intervalS of [5, 4.8, 5.3, 4.9, 5.1]) await pilot.flight.emitFix({ intervalS });
    expect(pilot.getUploads()).toHaveLength(5);
  });

  it('continues while the balloon stands still for 5 min', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.flyFor(300, { speedMs: 0 });
    expect(pilot.getUploads()).toHaveLength(60);
  });

  it('repeats the last fix with its original time when no new one arrives', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix();
    await pilot.clock.advanceBy(301_000);
    const [firstFix, ...repeatedFixes] = pilot.getUploads();
    expect(repeatedFixes).toEqual(Array(60).fill(firstFix));
  });

  it('keeps the background task alive until an upload of the watcher has finished', async () => {
    const pilot = await createSharingPilot();
    const releaseRequests = stallRequests(pilot.services, '/fix');
    const sample = await pilot.flight.createNextSample();
    const onTaskFinished = jest.fn();
    void pilot.locationProvider.emit(sample);
    void pilot.locationProvider.emit(sample).then(onTaskFinished);
    await flushPromises();
    expect(onTaskFinished).not.toHaveBeenCalled();
    releaseRequests();
    await flushPromises();
    expect(onTaskFinished).toHaveBeenCalled();
  });
});

describe('backlogs', () => {
  describe('after 10 min offline', () => {
    async function regainSignal() {
      const pilot = await createSharingPilot();
      pilot.fakeRelay.setOnline(false);
      await pilot.flight.flyFor(600);
      const newestFixTimeMs = pilot.clock.getTimeMs();
      pilot.fakeRelay.setOnline(true);
      await pilot.clock.advanceBy(6000);
      return { pilot, newestFixTimeMs };
    }

    it('uploads only the newest fix', async () => {
      const { pilot, newestFixTimeMs } = await regainSignal();
      expect(pilot.getUploads().map(getFixTimeMs)).toEqual([newestFixTimeMs]);
    });

    it('has all 120 points in the flight path', async () => {
      const { pilot } = await regainSignal();
      expect(pilot.getState().flight.pointCount).toBe(120);
    });
  });

  describe('with 60 fixes in one callback', () => {
    async function emitBacklog() {
      const pilot = await createSharingPilot();
      const samples = [];
      while (samples.length < 60)
        samples.push(await pilot.flight.createNextSample({ intervalS: 1, climbRateMs: 2 }));
      await pilot.locationProvider.emit(...samples);
      return pilot;
    }

    it('uploads only the newest', async () => {
      const pilot = await emitBacklog();
      expect(pilot.getUploads().map(getFixTimeMs)).toEqual([pilot.clock.getTimeMs()]);
    });

    it('adds all to the flight path', async () => {
      expect((await emitBacklog()).getState().flight.pointCount).toBe(60);
    });

    it('takes the vertical speed from their timestamps', async () => {
      expect((await emitBacklog()).getState().instruments.verticalSpeedMs).toBe(2);
    });
  });

  it('gives up a stalled upload and sends the newer fix', async () => {
    const pilot = await createSharingPilot();
    stallRequests(pilot.services, '/fix');
    void pilot.locationProvider.emit(await pilot.flight.createNextSample());
    void pilot.locationProvider.emit(await pilot.flight.createNextSample({ altM: 777 }));
    pilot.fakeRelay.intercept = null;
    await pilot.clock.advanceBy(6000);
    expect(pilot.fakeRelay.getSnapshot(pilot.getActiveShare().id)?.fix?.altM).toBe(777);
  });
});

describe('relay responses', () => {
  it('drops a fix that gets 400, and sends the next one', async () => {
    const pilot = await createSharingPilot();
    pilot.fakeRelay.intercept = () => createErrorResponse(400, 'invalid_request');
    await pilot.flight.emitFix({ altM: 1 });
    pilot.fakeRelay.intercept = null;
    await pilot.flight.emitFix({ intervalS: 15, altM: 2 });
    await pilot.clock.advanceBy(1000);
    expect(pilot.getUploads().map(({ altM }) => altM)).toEqual([1, 2]);
  });

  it.each([
    [401, 'invalid_token'],
    [404, 'share_not_found'],
  ])('expires the share on the relay’s own %i', async (status, code) => {
    const pilot = await createSharingPilot();
    pilot.fakeRelay.intercept = () => createErrorResponse(status, code);
    await pilot.flight.emitFix();
    expect(pilot.getState().share.status).toBe('expired');
    expect(pilot.locationProvider.isBackgroundOn).toBe(false);
  });

  it.each([
    ['429', () => createErrorResponse(429, 'rate_limited')],
    ['500', () => createErrorResponse(500, 'internal_error')],
    ['503', () => createErrorResponse(503, 'service_unavailable')],
    ['HTML with 200', () => new Response('<html>Sign in</html>')],
    ['HTML with 400', () => new Response('<html>Bad request</html>', { status: 400 })],
    ['HTML with 401', () => new Response('<html>Sign in</html>', { status: 401 })],
    ['HTML with 404', () => new Response('<html>Not found</html>', { status: 404 })],
  ])('queues the fix after %s, and retries', async (_name, createResponse) => {
    const pilot = await createSharingPilot();
    pilot.fakeRelay.intercept = createResponse;
    await pilot.flight.emitFix();
    expect(pilot.getState()).toMatchObject({
      share: { status: 'active' },
      upload: { status: 'queued' },
    });
    pilot.fakeRelay.intercept = null;
    await pilot.clock.advanceBy(6000);
    expect(pilot.getState().upload.status).toBe('sending');
  });

  it('queues the fix after a timeout', async () => {
    const pilot = await createSharingPilot();
    stallRequests(pilot.services, '/fix');
    void pilot.locationProvider.emit(await pilot.flight.createNextSample());
    await pilot.clock.advanceBy(10_000);
    expect(pilot.getState()).toMatchObject({
      share: { status: 'active' },
      upload: { status: 'queued' },
    });
  });

  it('ignores a late 401 for the previous share', async () => {
    const pilot = await createSharingPilot();
    const releaseRequests = stallRequests(pilot.services, '/fix');
    void pilot.locationProvider.emit(await pilot.flight.createNextSample());
    await flushPromises();
    await pilot.stopSharing();
    await pilot.startSharing();
    releaseRequests(createErrorResponse(401, 'invalid_token'));
    await flushPromises();
    expect(pilot.getState().share.status).toBe('active');
  });
});

describe('write token', () => {
  it('sends no request while the token cannot be read, and retries', async () => {
    const pilot = await restartPilot(await createSharingPilot());
    jest
      .spyOn(pilot.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    await pilot.flight.emitFix();
    expect(pilot.getUploads()).toHaveLength(0);
    await pilot.flight.emitFix();
    expect(pilot.getUploads()).toHaveLength(1);
  });

  it('expires a restored share whose token is gone', async () => {
    const pilot = await restartPilot(await createSharingPilot());
    pilot.secureStorage.items.clear();
    await pilot.flight.emitFix();
    expect(pilot.getState().share.status).toBe('expired');
  });
});

describe('fix contents', () => {
  it('includes the battery level', async () => {
    const pilot = await createSharingPilot();
    pilot.device.batteryPercent = 41;
    await pilot.flight.emitFix();
    expect(pilot.getUploads()[0].batteryPercent).toBe(41);
  });

  it('omits a battery level that cannot be read', async () => {
    const pilot = await createSharingPilot();
    jest.spyOn(pilot.device, 'getBatteryPercent').mockRejectedValue(new Error('Unavailable'));
    await pilot.flight.emitFix();
    expect(pilot.getUploads()[0]).not.toHaveProperty('batteryPercent');
  });

  it('sends Landed and its undo at once', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix();
    for (const isLanded of [true, false]) {
      pilot.sharing.setLanded(isLanded);
      await flushPromises();
    }
    expect(pilot.getUploads().map(({ isLanded }) => isLanded)).toEqual([false, true, false]);
  });

  it('keeps Landed across a restart', async () => {
    const pilot = await createSharingPilot();
    pilot.sharing.setLanded(true);
    await (await restartPilot(pilot)).flight.emitFix();
    expect(pilot.getUploads()[0].isLanded).toBe(true);
  });

  it('prefers a recent accurate position to an inaccurate one', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix();
    await pilot.flight.emitFix({ lat: 49.8641, accuracyM: 1200 });
    expect(pilot.getUploads().map(({ accuracyM }) => accuracyM)).toEqual([5, 5]);
  });

  it('never sends a cached position from before the share', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix({ timestampMs: pilot.clock.getTimeMs() - 3_600_000 });
    expect(pilot.getUploads()).toEqual([]);
  });

  it('sends an inaccurate position when there is no other', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix({ accuracyM: 1200 });
    expect(pilot.getUploads()[0].accuracyM).toBe(1200);
  });
});
