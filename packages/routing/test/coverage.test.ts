import { describe, expect, it } from 'vitest';

import { isInServerCoverage } from '../src/coverage.js';

describe('isInServerCoverage', () => {
  it.each([
    ['Ankara', 39.93, 32.85],
    ['Van', 38.5, 43.38],
    ['Nicosia', 35.17, 33.36],
    ['North Nicosia', 35.21, 33.36],
    ['Reykjavík', 64.14, -21.9],
    ['Tenerife', 28.3, -16.6],
    ['Ceuta', 35.89, -5.32],
    ['Kyiv', 50.45, 30.52],
    ['Simferopol', 44.95, 34.1],
    ['Pristina', 42.66, 21.16],
    ['Heligoland', 54.18, 7.89],
    ['the Azores', 37.75, -25.6],
    ['the sea off Brest', 48.3, -4.9],
  ])('includes %s', (_name, lat, lon) => {
    expect(isInServerCoverage({ lat, lon })).toBe(true);
  });

  it.each([
    ['Kaliningrad', 54.71, 20.51],
    ['Moscow', 55.75, 37.62],
    ['Tbilisi', 41.72, 44.79],
    ['Tunis', 36.8, 10.18],
    ['Cayenne', 4.92, -52.31],
    ['Toronto', 43.65, -79.38],
    ['Nuuk', 64.18, -51.72],
    ['the middle of the Atlantic', 45, -40],
  ])('excludes %s', (_name, lat, lon) => {
    expect(isInServerCoverage({ lat, lon })).toBe(false);
  });
});
