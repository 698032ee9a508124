import { getDestination } from '@downwind/routing/geometry';

import {
  extendDisplayPath,
  MAX_DISPLAY_PATH_LENGTH,
} from '../../src/features/sharing/flight/displayPath';
import { createPilot, createSharingPilot, restartPilot } from './createPilot';
import { LAUNCH_SITE, stallRequests } from './simulatedFlight';

async function flyOneMinute() {
  const pilot = await createSharingPilot();
  await pilot.flight.flyFor(60, { climbRateMs: 1 });
  return pilot;
}

describe('recording', () => {
  it('totals distance and highest altitude', async () => {
    const { flight } = (await flyOneMinute()).getState();
    expect(flight).toMatchObject({
      pointCount: 12,
      distanceM: expect.closeTo(275),
      maxAltitudeM: 560,
    });
  });

  it('adds no distance for GPS noise on the ground', async () => {
    const pilot = await createSharingPilot();
    for (const courseDeg of [0, 180, 90, 270, 0, 180])
      await pilot.flight.emitFix({ courseDeg, speedMs: 1 });
    expect(pilot.getState().flight.distanceM).toBe(0);
  });

  it('draws no spike for a fix 900 m away with an accuracy of 1,200 m', async () => {
    const pilot = await flyOneMinute();
    await pilot.flight.emitFix({ ...getDestination(LAUNCH_SITE, 0, 900), accuracyM: 1200 });
    expect(pilot.getState().flight.displayPath).toHaveLength(12);
  });

  it('skips a cached position from before the share', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix({ timestampMs: pilot.clock.getTimeMs() - 600_000 });
    expect(pilot.getState().flight.pointCount).toBe(0);
  });

  it('includes the fixes that arrived before the relay answered', async () => {
    const pilot = await createPilot();
    const releaseRequests = stallRequests(pilot.services, '/shares');
    await pilot.startSharing();
    await pilot.flight.flyFor(8, { intervalS: 1 });
    releaseRequests();
    await pilot.flight.emitFix();
    expect(pilot.getState().flight.pointCount).toBe(9);
  });

  it('pauses after Landed', async () => {
    const pilot = await flyOneMinute();
    pilot.sharing.setLanded(true);
    await pilot.flight.flyFor(60);
    expect(pilot.getState().flight.pointCount).toBe(12);
  });

  it('does not interrupt uploads when the disk is full', async () => {
    const pilot = await createSharingPilot();
    jest.spyOn(pilot.flightPathFile, 'appendText').mockRejectedValue(new Error('Disk full'));
    await pilot.flight.flyFor(15);
    expect(pilot.getUploads()).toHaveLength(3);
  });
});

describe('storage', () => {
  it('appends one record for a fix and rewrites nothing', async () => {
    const pilot = await flyOneMinute();
    const appendText = jest.spyOn(pilot.flightPathFile, 'appendText');
    const setItem = jest.spyOn(pilot.storage, 'setItem');
    await pilot.flight.emitFix();
    expect(appendText.mock.calls).toEqual([[expect.stringMatching(/^\n[^\n]+$/)]]);
    expect(setItem).not.toHaveBeenCalled();
  });

  it('restores the flight after a restart', async () => {
    const { flight } = (await restartPilot(await flyOneMinute())).getState();
    expect(flight).toMatchObject({
      pointCount: 12,
      distanceM: expect.closeTo(275, 0),
      maxAltitudeM: 560,
    });
  });

  it('restores a point without altitude', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix({ lat: -33.5, lon: -70.25, altM: null });
    expect((await restartPilot(pilot)).getState().flight.lastPoint).toMatchObject({
      lat: -33.5,
      lon: -70.25,
      altM: null,
    });
  });

  it('loses only the record that a killed process truncated', async () => {
    const pilot = await flyOneMinute();
    pilot.flightPathFile.text = pilot.flightPathFile.text.slice(0, -4);
    await (await restartPilot(pilot)).flight.emitFix();
    expect((await restartPilot(pilot)).getState().flight.pointCount).toBe(12);
  });
});

describe('after the share has ended', () => {
  async function finishFlight() {
    const pilot = await flyOneMinute();
    await pilot.stopSharing();
    return pilot;
  }

  it('keeps the flight across a restart', async () => {
    expect((await restartPilot(await finishFlight())).getState().flight.pointCount).toBe(12);
  });

  it('erases the flight when a new share starts', async () => {
    const pilot = await finishFlight();
    await pilot.startSharing();
    expect(pilot.getState().flight.pointCount).toBe(0);
    expect(pilot.flightPathFile.text).toBe('');
  });

  it('keeps the flight when a new share cannot be created', async () => {
    const pilot = await finishFlight();
    pilot.fakeRelay.setOnline(false);
    await pilot.startSharing();
    expect((await restartPilot(pilot)).getState().flight.pointCount).toBe(12);
  });

  it('exports each point as GPX', async () => {
    const pilot = await createSharingPilot();
    await pilot.flight.emitFix({ ...LAUNCH_SITE, altM: 512.34 });
    await pilot.flight.emitFix({ lat: 49.857, lon: 8.814, altM: null });
    await pilot.stopSharing();
    await pilot.sharing.exportFlight();
    expect(pilot.shareSheet.sharedFiles[0].text.split('\n')).toEqual([
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<gpx version="1.1" creator="Downwind" xmlns="http://www.topografix.com/GPX/1/1">',
      expect.stringMatching(/^<trk><name>downwind-2027-06-1\d-\d{4}<\/name><trkseg>$/),
      '<trkpt lat="49.856" lon="8.8135"><ele>512.3</ele><time>2027-06-12T04:00:05.000Z</time></trkpt>',
      '<trkpt lat="49.857" lon="8.814"><time>2027-06-12T04:00:10.000Z</time></trkpt>',
      '</trkseg></trk>',
      '</gpx>',
    ]);
  });
});

describe('display path', () => {
  const corner = getDestination(LAUNCH_SITE, 0, 36_000);
  /** Two hours north, then two hours east, at one point a second. */
  const points = Array.from({ length: 14_400 }, (_, index) =>
    index < 7200
      ? getDestination(LAUNCH_SITE, 0, index * 5)
      : getDestination(corner, 90, (index - 7200) * 5),
  );
  const displayPath = points.reduce(
    (path, point) => extendDisplayPath(path, [point]),
    extendDisplayPath([], []),
  );

  it('stays within its limit for 4 h', () => {
    expect(displayPath.length).toBeLessThanOrEqual(MAX_DISPLAY_PATH_LENGTH);
  });

  it('keeps the start, a turn and the end', () => {
    expect(displayPath).toEqual(expect.arrayContaining([points[0], points[7200], points[14_399]]));
  });
});
