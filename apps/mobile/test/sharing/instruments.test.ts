import { getDestination } from '@downwind/routing/geometry';

import { applySample, NO_INSTRUMENTS } from '../../src/features/sharing/instruments';
import type { LocationSample } from '../../src/services/LocationProvider';
import { LAUNCH_SITE } from './simulatedFlight';

/** Each entry is the time in seconds and the sample's other fields. */
function readInstruments(...entries: [number, Partial<LocationSample>][]) {
  return entries
    .map(([timeS, fields]): LocationSample => ({
      ...LAUNCH_SITE,
      altM: 500,
      altitudeSource: 'system',
      speedMs: 0,
      courseDeg: null,
      accuracyM: 5,
      timestampMs: timeS * 1000,
      ...fields,
    }))
    .reduce(applySample, NO_INSTRUMENTS);
}

describe('vertical speed', () => {
  it.each([1, 5])('is 2 m/s in a climb with fixes %i s apart', (intervalS) => {
    const timesS = Array.from({ length: 10 }, (_, index) => index * intervalS);
    const entries = timesS.map((timeS): [number, object] => [timeS, { altM: 500 + 2 * timeS }]);
    expect(readInstruments(...entries).verticalSpeedMs).toBe(2);
  });

  it('measures against the altitude of 5 s ago', () => {
    const instruments = readInstruments(
      [0, { altM: 400 }],
      [4, { altM: 450 }],
      [5, { altM: 510 }],
      [6, { altM: 470 }],
      [9, { altM: 490 }],
      [10, { altM: 500 }],
    );
    expect(instruments.verticalSpeedMs).toBe(-2);
  });

  it('is unknown after one fix', () => {
    expect(readInstruments([0, {}]).verticalSpeedMs).toBeNull();
  });

  it('is unknown without altitude', () => {
    expect(readInstruments([0, {}], [5, { altM: null }]).verticalSpeedMs).toBeNull();
  });

  it('shows no climb when the altitude source changes', () => {
    const instruments = readInstruments([0, {}], [5, { altM: 512, altitudeSource: 'geoidModel' }]);
    expect(instruments.verticalSpeedMs).toBeNull();
  });

  it('compares within one source when two sources alternate', () => {
    const geoidSample = { altM: 512, altitudeSource: 'geoidModel' } as const;
    expect(readInstruments([0, geoidSample], [5, {}], [10, geoidSample]).verticalSpeedMs).toBe(0);
  });

  it('ignores the altitude of an inaccurate fix', () => {
    expect(
      readInstruments([0, {}], [5, { altM: 90, accuracyM: 1200 }], [10, {}]).verticalSpeedMs,
    ).toBe(0);
  });
});

describe('track', () => {
  const SLOW = { speedMs: 0.4, courseDeg: 10 };

  it('is the course of the location service from 0.5 m/s', () => {
    expect(readInstruments([0, { speedMs: 0.5, courseDeg: 74 }]).trackDeg).toBe(74);
  });

  it('is the bearing between fixes more than 10 m apart below 0.5 m/s', () => {
    const instruments = readInstruments(
      [0, SLOW],
      [30, { ...SLOW, ...getDestination(LAUNCH_SITE, 200, 12) }],
    );
    expect(instruments.trackDeg).toBeCloseTo(200);
  });

  it('is unknown until the balloon has moved 10 m', () => {
    const instruments = readInstruments(
      [0, SLOW],
      [30, { ...SLOW, ...getDestination(LAUNCH_SITE, 200, 9) }],
    );
    expect(instruments.trackDeg).toBeNull();
  });
});
