import { METERS_PER_FOOT } from '@downwind/core';

import { getBandMovement, type WindBand } from '../../src/features/sharing';
import { createSharingPilot } from './createPilot';

function describeBand(band: WindBand) {
  const { speedMs, courseDeg } = getBandMovement(band);
  return {
    fromM: band.lowerAltitudeM,
    speedMs: Math.round(speedMs),
    courseDeg: Math.round(courseDeg),
  };
}

describe('wind bands', () => {
  it('hold the drift of each layer, highest first', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.flyFor(60, { altM: 550, speedMs: 5, courseDeg: 70 });
    await pilot.flight.flyFor(60, { altM: 660, speedMs: 8, courseDeg: 120 });
    expect(pilot.getState().flight.windBands.metric.map(describeBand)).toEqual([
      { fromM: 600, speedMs: 8, courseDeg: 120 },
      { fromM: 500, speedMs: 5, courseDeg: 70 },
    ]);
  });

  it('average courses on both sides of north', async () => {
    const pilot = await createSharingPilot();
    for (const courseDeg of [0, 350, 14]) await pilot.flight.emitFix({ courseDeg });
    expect(describeBand(pilot.getState().flight.windBands.metric[0]).courseDeg).toBe(2);
  });

  it('follow a wind that changes during the flight', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.flyFor(1200, { courseDeg: 90 });
    await pilot.flight.flyFor(300, { courseDeg: 180 });
    expect(describeBand(pilot.getState().flight.windBands.metric[0]).courseDeg).toBe(180);
  });

  it('leave out the wait on the launch field', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.flyFor(600, { speedMs: 0 });
    await pilot.flight.flyFor(15, { speedMs: 5 });
    expect(describeBand(pilot.getState().flight.windBands.metric[0]).speedMs).toBe(5);
  });

  it('start at multiples of 250 ft in aviation units', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.flyFor(15, { altM: 1800 * METERS_PER_FOOT });
    expect(
      pilot.getState().flight.windBands.aviation[0].lowerAltitudeM / METERS_PER_FOOT,
    ).toBeCloseTo(1750);
  });

  it('stay empty without altitude', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.flyFor(60, { altM: null });
    expect(pilot.getState().flight.windBands.metric).toEqual([]);
  });
});
