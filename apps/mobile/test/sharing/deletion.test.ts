import { SHARE_LIFETIME_MS } from '@downwind/core';

import { selectDeletionStatus } from '../../src/features/sharing';
import { flushPromises } from '../fakes/FakeClock';
import { createSharingPilot, restartPilot } from './createPilot';

async function stopWhileOffline() {
  const pilot = await createSharingPilot();
  await pilot.flight.emitFix();
  pilot.fakeRelay.setOnline(false);
  await pilot.stopSharing();
  return pilot;
}

describe('stopping', () => {
  it('deletes the share', async () => {
    const pilot = await createSharingPilot();
    await pilot.stopSharing();
    expect(pilot.fakeRelay.shares.size).toBe(0);
  });

  it('removes the write token', async () => {
    const pilot = await createSharingPilot();
    await pilot.stopSharing();
    expect(pilot.secureStorage.items.size).toBe(0);
  });

  it('ends the uploads', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix();
    await pilot.stopSharing();
    await pilot.flight.flyFor(30);
    expect(pilot.getUploads()).toHaveLength(1);
  });

  it('counts a share that the relay no longer has as deleted', async () => {
    const pilot = await createSharingPilot();
    pilot.fakeRelay.shares.clear();
    await pilot.stopSharing();
    expect(selectDeletionStatus(pilot.getState())).toBe('deleted');
  });

  it('does not take a captive portal’s 404 for a deletion', async () => {
    const pilot = await createSharingPilot();
    pilot.fakeRelay.intercept = () => new Response('<html>Not found</html>', { status: 404 });
    await pilot.stopSharing();
    expect(selectDeletionStatus(pilot.getState())).toBe('pending');
  });
});

describe('stopping while offline', () => {
  it('turns location off at once', async () => {
    const { locationProvider } = await stopWhileOffline();
    expect(locationProvider).toMatchObject({ isBackgroundOn: false, isWatching: false });
  });

  it('retries until there is signal', async () => {
    const pilot = await stopWhileOffline();
    await pilot.clock.advanceBy(60_000);
    pilot.fakeRelay.setOnline(true);
    await pilot.clock.advanceBy(11_000);
    expect(pilot.fakeRelay.shares.size).toBe(0);
  });

  it('retries when the app returns to the foreground', async () => {
    const pilot = await stopWhileOffline();
    pilot.clock.areTimersStopped = true;
    await pilot.clock.advanceBy(60_000);
    pilot.fakeRelay.setOnline(true);
    pilot.device.setInForeground(true);
    await flushPromises();
    expect(pilot.fakeRelay.shares.size).toBe(0);
  });

  it('sends the deletion when the killed app is reopened online', async () => {
    const pilot = await stopWhileOffline();
    pilot.fakeRelay.setOnline(true);
    await restartPilot(pilot);
    expect(pilot.fakeRelay.shares.size).toBe(0);
  });

  it('deletes the previous share without affecting a new one', async () => {
    const pilot = await stopWhileOffline();
    pilot.fakeRelay.setOnline(true);
    await pilot.startSharing();
    await pilot.clock.advanceBy(11_000);
    expect([...pilot.fakeRelay.shares.keys()]).toEqual([pilot.getActiveShare().id]);
  });

  it('stops retrying once the share has expired on the relay', async () => {
    const pilot = await stopWhileOffline();
    await pilot.clock.jumpBy(SHARE_LIFETIME_MS);
    expect(pilot.getState().pendingDeletions).toEqual([]);
  });
});
