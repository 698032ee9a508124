import { getRemainingMs } from '../../src/features/sharing';
import { flushPromises } from '../fakes/FakeClock';
import { createSharingPilot } from './createPilot';
import { stallRequests } from './simulatedFlight';

const HOUR_MS = 3_600_000;

type Pilot = Awaited<ReturnType<typeof createSharingPilot>>;

/** Sets the device clock. The relay's time stays as it is. */
async function shiftDeviceClock({ fakeRelay, clock }: Pilot, shiftMs: number) {
  fakeRelay.clockOffsetMs -= shiftMs;
  await clock.jumpBy(shiftMs);
}

describe.each([1.5, 5, -1.5])('after the device clock is shifted by %d h', (shiftHours) => {
  async function flyAcrossShift() {
    const pilot = await createSharingPilot();
    await pilot.flight.flyFor(10);
    await shiftDeviceClock(pilot, shiftHours * HOUR_MS);
    await pilot.flight.flyFor(20, { altM: 777 });
    return pilot;
  }

  it('counts down on the relay time', async () => {
    const pilot = await flyAcrossShift();
    const remainingMs = getRemainingMs(pilot.getActiveShare(), pilot.clock.getTimeMs());
    expect(Math.abs(remainingMs - (4 * HOUR_MS - 30_000))).toBeLessThanOrEqual(5_000);
  });

  it('keeps the crew updated', async () => {
    const pilot = await flyAcrossShift();
    expect(pilot.fakeRelay.getSnapshot(pilot.getActiveShare().id)?.fix?.altM).toBe(777);
  });

  it('keeps every point in the flight path', async () => {
    const pilot = await flyAcrossShift();
    expect(pilot.getState().flight.pointCount).toBe(6);
  });
});

describe('after the device clock is set forward without signal', () => {
  async function flyUntilSignalReturns() {
    const pilot = await createSharingPilot();
    pilot.fakeRelay.setOnline(false);
    await shiftDeviceClock(pilot, 1.5 * HOUR_MS);
    await pilot.flight.flyFor(60);
    pilot.fakeRelay.setOnline(true);
    await pilot.flight.flyFor(120);
    return pilot;
  }

  it('corrects the countdown once there is signal', async () => {
    const pilot = await flyUntilSignalReturns();
    expect(getRemainingMs(pilot.getActiveShare(), pilot.clock.getTimeMs())).toBe(
      4 * HOUR_MS - 180_000,
    );
  });

  it('keeps recording the flight path after the correction', async () => {
    const pilot = await flyUntilSignalReturns();
    expect(pilot.getState().flight.pointCount).toBe(36);
  });

  it('keeps the wind direction across the correction', async () => {
    const pilot = await flyUntilSignalReturns();
    expect(pilot.getState().flight.windBands.metric).toMatchObject([
      { eastSpeedMs: expect.closeTo(5, 1) },
    ]);
  });
});

it('corrects once for a clock that is set back between two samples', async () => {
  const pilot = await createSharingPilot();
  await pilot.flight.emitFix();
  await shiftDeviceClock(pilot, -1.5 * HOUR_MS);
  pilot.device.setInForeground(true);
  await pilot.flight.emitFix();
  expect(pilot.getActiveShare().clockOffsetMs).toBe(1.5 * HOUR_MS);
});

it('does not take a slow response for a changed clock', async () => {
  const pilot = await createSharingPilot();
  const { id, clockOffsetMs } = pilot.getActiveShare();
  const releaseRequests = stallRequests(pilot.services, id);
  await pilot.clock.advanceBy(61_000);
  const snapshot = pilot.fakeRelay.getSnapshot(id);
  await pilot.clock.advanceBy(8_000);
  releaseRequests(Response.json(snapshot));
  await flushPromises();
  expect(pilot.getActiveShare().clockOffsetMs).toBe(clockOffsetMs);
});

it('sends a pending deletion after the device clock is set past the expiry', async () => {
  const pilot = await createSharingPilot();
  pilot.fakeRelay.setOnline(false);
  await pilot.stopSharing();
  pilot.fakeRelay.setOnline(true);
  await shiftDeviceClock(pilot, 5 * HOUR_MS);
  expect(pilot.fakeRelay.shares.size).toBe(0);
});
