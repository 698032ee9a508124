import { SHARE_LIFETIME_MS } from '@downwind/core';

import { getRemainingMs } from '../../src/features/sharing';
import { API_URL, createFakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';
import { createErrorResponse } from '../fakes/FakeRelay';
import { createPilot, createSharingPilot, restartPilot } from './createPilot';
import { stallRequests } from './simulatedFlight';

describe('creating a share', () => {
  it('derives an ID of 21 letters and digits from the secure random source', async () => {
    const services = createFakeServices();
    services.device.getRandomBytes = (byteCount) => new Uint8Array(byteCount).fill(10);
    const pilot = await createSharingPilot(services);
    expect(pilot.getActiveShare().link).toBe(`${API_URL}/s/${'A'.repeat(21)}`);
  });

  it('starts background location on the tap, before the relay answers', async () => {
    const pilot = await createPilot();
    pilot.sharing.startSharing();
    expect(pilot.locationProvider.isBackgroundOn).toBe(true);
  });

  it('uploads the first fix as soon as a slow relay has created the share', async () => {
    const pilot = await createPilot();
    const releaseRequests = stallRequests(pilot.services, '/shares');
    await pilot.startSharing();
    pilot.clock.areTimersStopped = true;
    await pilot.flight.emitFix({ intervalS: 1 });
    await pilot.clock.advanceBy(7000);
    releaseRequests();
    await flushPromises();
    expect(pilot.getUploads()).toHaveLength(1);
  });

  it('fails with location off when there is no signal', async () => {
    const pilot = await createPilot();
    pilot.fakeRelay.setOnline(false);
    await pilot.startSharing();
    expect(pilot.getState().share).toEqual({ status: 'failed', cause: 'unreachable' });
    expect(pilot.locationProvider.isBackgroundOn).toBe(false);
  });

  it('fails after 10 s without an answer', async () => {
    const pilot = await createPilot();
    stallRequests(pilot.services, '/shares');
    await pilot.startSharing();
    await pilot.clock.advanceBy(10_000);
    expect(pilot.getState().share.status).toBe('failed');
  });

  it('creates one share for a double tap', async () => {
    const pilot = await createPilot();
    pilot.sharing.startSharing();
    await pilot.startSharing();
    expect(pilot.fakeRelay.shares.size).toBe(1);
  });

  it('retries with a new ID', async () => {
    const pilot = await createPilot();
    pilot.fakeRelay.intercept = () => createErrorResponse(409, 'share_id_in_use');
    await pilot.startSharing();
    pilot.fakeRelay.intercept = null;
    await pilot.startSharing();
    expect(pilot.fakeRelay.requests[0].body).not.toEqual({ id: pilot.getActiveShare().id });
  });

  it('stores the write token in secure storage only', async () => {
    const pilot = await createSharingPilot();
    const writeToken = `token-${pilot.getActiveShare().id}`;
    expect([...pilot.secureStorage.items.values()]).toEqual([writeToken]);
    expect([...pilot.storage.items.values()].join()).not.toContain(writeToken);
  });
});

describe('stopping while the registration is in flight', () => {
  it('deletes the share that the relay then creates', async () => {
    const pilot = await createPilot();
    const releaseRequests = stallRequests(pilot.services, '/shares');
    await pilot.startSharing();
    await pilot.flight.emitFix();
    await pilot.stopSharing();
    releaseRequests();
    await flushPromises();
    expect(pilot.fakeRelay.requests.map(({ method }) => method)).toEqual(['POST', 'DELETE']);
    expect(pilot.fakeRelay.shares.size).toBe(0);
  });

  it('deletes a share that the relay creates after a later one was stopped', async () => {
    const pilot = await createPilot();
    const releaseRequests = stallRequests(pilot.services, '/shares');
    await pilot.startSharing();
    await pilot.stopSharing();
    pilot.fakeRelay.intercept = null;
    await pilot.startSharing();
    await pilot.stopSharing();
    releaseRequests();
    await pilot.clock.advanceBy(11_000);
    expect(pilot.fakeRelay.shares.size).toBe(0);
  });

  it('keeps only the second share when the pilot starts again', async () => {
    const pilot = await createPilot();
    const releaseRequests = stallRequests(pilot.services, '/shares');
    await pilot.startSharing();
    await pilot.stopSharing();
    await pilot.startSharing();
    releaseRequests();
    await flushPromises();
    expect([...pilot.fakeRelay.shares.keys()]).toEqual([pilot.getActiveShare().id]);
  });
});

describe.each([
  ['fast', -90 * 60_000],
  ['slow', 90 * 60_000],
])('with a device clock that is 90 min %s', (_name, relayOffsetMs) => {
  function createSkewedPilot() {
    const services = createFakeServices();
    services.fakeRelay.clockOffsetMs = relayOffsetMs;
    return createSharingPilot(services);
  }

  it('counts down on the relay time', async () => {
    const pilot = await createSkewedPilot();
    await pilot.clock.advanceBy(60_000);
    expect(getRemainingMs(pilot.getActiveShare(), pilot.clock.getTimeMs())).toBe(
      SHARE_LIFETIME_MS - 60_000,
    );
  });

  it('stamps fixes with the relay time', async () => {
    const pilot = await createSkewedPilot();
    await pilot.flight.emitFix();
    expect(Date.parse(pilot.getUploads()[0].recordedAt)).toBe(pilot.fakeRelay.getTimeMs());
  });
});

describe('expiry', () => {
  it('happens after exactly 4 h, also offline', async () => {
    const pilot = await createSharingPilot();
    pilot.fakeRelay.setOnline(false);
    await pilot.clock.jumpBy(4 * 3_600_000 - 1);
    expect(pilot.getState().share.status).toBe('active');
    await pilot.clock.advanceBy(1);
    expect(pilot.getState().share.status).toBe('expired');
  });

  it('is noticed by a location callback while timers are stopped', async () => {
    const pilot = await createSharingPilot();
    pilot.clock.areTimersStopped = true;
    await pilot.flight.emitFix({ intervalS: SHARE_LIFETIME_MS / 1000 });
    expect(pilot.locationProvider.isBackgroundOn).toBe(false);
    expect(pilot.getUploads()).toEqual([]);
  });

  it('removes the write token', async () => {
    const pilot = await createSharingPilot();
    await pilot.clock.jumpBy(SHARE_LIFETIME_MS);
    expect(pilot.secureStorage.items.size).toBe(0);
  });
});

describe('after the process was killed', () => {
  it('resumes with the same link and expiry', async () => {
    const pilot = await createSharingPilot();
    const restartedPilot = await restartPilot(pilot);
    expect(restartedPilot.getActiveShare()).toEqual(pilot.getActiveShare());
  });

  it('resumes uploads with the stored token', async () => {
    const pilot = await restartPilot(await createSharingPilot());
    await pilot.flight.emitFix();
    expect(pilot.fakeRelay.getSnapshot(pilot.getActiveShare().id)?.fix).toMatchObject({
      altM: 500,
    });
  });

  it('expires a share whose time ran out meanwhile', async () => {
    const pilot = await createSharingPilot();
    pilot.clock.cancelTimers();
    await pilot.clock.jumpBy(SHARE_LIFETIME_MS);
    const restartedPilot = await restartPilot(pilot);
    expect(restartedPilot.getState().share.status).toBe('expired');
    expect(restartedPilot.locationProvider.isBackgroundOn).toBe(false);
  });

  it('resumes the share even if the flight path cannot be read', async () => {
    const pilot = await createSharingPilot();
    jest.spyOn(pilot.flightPathFile, 'readText').mockRejectedValue(new Error('I/O error'));
    expect((await restartPilot(pilot)).getState().share.status).toBe('active');
  });
});
