import type { BoundingBox } from '@downwind/routing';
import { describe, expect, it } from 'vitest';

import {
  createRoad,
  createTrack,
  createWay,
  openFixture,
  type Point,
  toCoordinates,
  toPoint,
} from './support/fixture.js';
import { createRandom, createRandomNetwork } from './support/randomNetwork.js';

function createViewport(southWest: Point, northEast: Point): BoundingBox {
  const [min, max] = [toCoordinates(southWest), toCoordinates(northEast)];
  return [min.lon, min.lat, max.lon, max.lat];
}

const region = openFixture({
  ways: [
    createWay({ highway: 'motorway' }, '0,0 900,0'),
    createWay({ highway: 'primary' }, '0,100 900,100'),
    createRoad('0,200 900,200', { name: 'Çamlıca 🎈' }),
    createWay({ highway: 'service' }, '0,300 900,300'),
    createTrack('0,400 900,400', { tracktype: 'grade1' }),
    createTrack('0,500 900,500'),
    createWay({ route: 'ferry', motorcar: 'yes' }, '0,600 900,600'),
    createWay({ waterway: 'river' }, '0,700 900,700'),
    createWay({ railway: 'rail' }, '0,800 900,800'),
    createWay({ building: 'yes' }, '0,850 900,850'),
  ],
  nodes: [
    [[0, 1000], { place: 'village', name: 'Messel' }],
    [[0, 25000], { place: 'city', name: 'Frankfurt' }],
    [[0, 50], { place: 'locality', name: 'Am Graben' }],
  ],
});
const everything = createViewport([-100, -100], [1000, 2000]);

describe('findLines', () => {
  it('returns each line once, with its class', () => {
    const classes = region.findLines(everything).map(({ lineClass }) => lineClass);
    expect(classes.sort().join(' ')).toBe(
      'ferry firmTrack major minor motorway railway river service softTrack',
    );
  });

  it('returns only the requested classes, with their names', () => {
    expect(region.findLines(everything, ['minor'])).toMatchObject([{ name: 'Çamlıca 🎈' }]);
  });

  it('agrees with a scan of all ways', () => {
    const network = createRandomNetwork(50, createRandom(2));
    const viewport = createViewport([3050, 4050], [5150, 5150]);
    const lines = openFixture(network).findLines(viewport);
    const expectedWays = network.ways.filter(
      ({ points: [from, to] }) => to[0] > 3050 && from[0] < 5150 && to[1] > 4050 && from[1] < 5150,
    );
    expect(lines.map(({ geometry }) => geometry.map(toPoint).join()).sort()).toEqual(
      expectedWays.map(({ points }) => points.join()).sort(),
    );
  });
});

describe('places', () => {
  it('lists the villages in a viewport', () => {
    expect(region.findPlaces(everything).map(({ name }) => name)).toEqual(['Messel']);
  });

  it('leaves out a village just outside the viewport', () => {
    expect(region.findPlaces(createViewport([-100, -100], [1000, 995]))).toEqual([]);
  });

  it('finds the nearest one', () => {
    expect(region.findNearestPlace(toCoordinates([0, 14000]), 50_000)?.name).toBe('Frankfurt');
  });

  it('finds none beyond the maximum distance', () => {
    expect(region.findNearestPlace(toCoordinates([0, 14000]), 10_000)).toBeNull();
  });

  it('finds none in a package without places', () => {
    const withoutPlaces = openFixture({ ways: [createRoad('0,0 100,0')] });
    expect(withoutPlaces.findNearestPlace(toCoordinates([0, 0]), Infinity)).toBeNull();
  });
});
