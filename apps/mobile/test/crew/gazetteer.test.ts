import { getDistanceM } from '@downwind/routing';
import fc from 'fast-check';

import { createNearestPlaceFinder } from '../../src/features/places/gazetteer';
import gazetteer from '../../src/features/places/gazetteer.generated.json';
import { decodeCell } from '../../src/features/places/gazetteerFormat';

const findNearestPlace = createNearestPlaceFinder(gazetteer);

it.each([
  ['Roßdorf', 49.86, 8.76],
  ['Göreme', 38.644, 34.83],
  ['Albuquerque', 35.085, -106.65],
  ['Canowindra', -33.56, 148.665],
])('finds %s', (name, lat, lon) => {
  expect(findNearestPlace({ lat, lon }, 50_000)?.name).toBe(name);
});

it('finds nothing in the open ocean', () => {
  expect(findNearestPlace({ lat: 45, lon: -35 }, 50_000)).toBeNull();
});

it('agrees with an exhaustive search where four cells meet', () => {
  const places = Object.entries(gazetteer)
    .flatMap(([key, encodedCell]) => {
      const [row, column] = key.split(',').map(Number);
      return decodeCell({ row, column }, encodedCell);
    })
    .filter(({ lat, lon }) => Math.abs(lat - 50) < 1 && Math.abs(lon - 8) < 1);
  const offsetDeg = fc.integer({ min: -500, max: 500 }).map((steps) => steps / 10_000);

  fc.assert(
    fc.property(offsetDeg, offsetDeg, (latOffset, lonOffset) => {
      const point = { lat: 50 + latOffset, lon: 8 + lonOffset };
      const expectedDistanceM = Math.min(...places.map((place) => getDistanceM(point, place)));
      expect(getDistanceM(point, findNearestPlace(point, 50_000)!)).toBe(expectedDistanceM);
    }),
    { seed: 1, numRuns: 50 },
  );
});
