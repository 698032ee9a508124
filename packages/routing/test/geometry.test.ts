import { expect, it } from 'vitest';

import { getBearingDeg, getDestination, getDistanceM, getTurnAngleDeg } from '../src/geometry.js';

const PARIS = { lat: 48.8566, lon: 2.3522 };
const LONDON = { lat: 51.5074, lon: -0.1278 };

it('measures the great-circle distance', () => {
  expect(getDistanceM(PARIS, LONDON) / 1000).toBeCloseTo(343.6, 1);
});

it('measures the initial bearing', () => {
  expect(getBearingDeg(PARIS, LONDON)).toBeCloseTo(330, 0);
});

it('reaches a point by its bearing and distance', () => {
  const destination = getDestination(
    PARIS,
    getBearingDeg(PARIS, LONDON),
    getDistanceM(PARIS, LONDON),
  );
  expect(getDistanceM(destination, LONDON)).toBeLessThan(0.01);
});

it('turns the short way across north', () => {
  expect([getTurnAngleDeg(350, 10), getTurnAngleDeg(10, 350)]).toEqual([20, -20]);
});
