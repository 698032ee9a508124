import { getDestination, getDistanceM } from '@downwind/routing/geometry';
import { expect, it } from 'vitest';
import { DRIFT_WINDOW_MS, estimateDrift } from '../src';
import { createFix, START_TIME_MS } from './fixtures';

/** Reports 4 m/s eastward. */
const FIX = createFix();

/** Fixes every 5 s that approach `FIX` northward at `speedMs`. */
function createNorthboundTrail(speedMs, durationMs = DRIFT_WINDOW_MS) {
  return Array.from({ length: durationMs / 5_000 + 1 }, (_, index) => {
    const ageMs = durationMs - index * 5_000;
    return createFix(-ageMs, getDestination(FIX, 180, (speedMs * ageMs) / 1000));
  });
}

it("extrapolates the trail's velocity by 5 and 10 minutes", () => {
  const drift = estimateDrift(FIX, createNorthboundTrail(3), START_TIME_MS);
  expect(getDistanceM(drift.in5Minutes, getDestination(FIX, 0, 900))).toBeLessThan(1);
  expect(getDistanceM(drift.in10Minutes, getDestination(FIX, 0, 1_800))).toBeLessThan(1);
});

it('ignores fixes before the window', () => {
  const earlierFix = createFix(-DRIFT_WINDOW_MS - 1, { lon: 9 });
  const drift = estimateDrift(FIX, [earlierFix, ...createNorthboundTrail(3)], START_TIME_MS);
  expect(drift.speedMs).toBeCloseTo(3);
});

it.each([
  ['empty', []],
  ['too short', createNorthboundTrail(3, 0)],
])("uses the fix's speed and course if the trail is %s", (_name, trail) => {
  expect(estimateDrift(FIX, trail, START_TIME_MS)).toMatchObject({ speedMs: 4, courseDeg: 90 });
});

it('is null if the trail stands still', () => {
  expect(estimateDrift(FIX, createNorthboundTrail(0.1), START_TIME_MS)).toBeNull();
});

it.each([
  ['is stale', createFix(-61_000)],
  ['has landed', createFix(0, { isLanded: true })],
  ['is inaccurate', createFix(0, { accuracyM: 1_200 })],
])('is null if the fix %s', (_name, fix) => {
  expect(estimateDrift(fix, createNorthboundTrail(3), START_TIME_MS)).toBeNull();
});
