import { describe, expect, it } from 'vitest';

import { readBoundary } from '../src/boundary.js';
import {
  buildPackageBytes,
  createOsmData,
  createRequest,
  createRoad,
  openBytes,
  type Point,
  runInTemporaryDirectory,
  toCoordinates,
  writeTemporaryFile,
} from './support/fixture.js';
import { catchRoutingError } from './support/routeChecks.js';

const roadData = createOsmData({ ways: [createRoad('0,0 1000,0 2000,0 9000,0 9500,0')] });
const triangle = createRing('-500,-500 5000,-500 -500,5000 -500,-500');

function createRing(points: string) {
  return createRoad(points)
    .points.map((point) => toCoordinates(point))
    .map(({ lat, lon }) => [lon, lat]);
}

function createPolygon(...rings: unknown[]) {
  return { type: 'Polygon', coordinates: rings };
}

function createFeature(geometry: object) {
  return { type: 'Feature', geometry };
}

function readText(text: string) {
  return runInTemporaryDirectory((directory) =>
    readBoundary(writeTemporaryFile(directory, 'area.json', text)),
  );
}

describe('the boundary of a package', () => {
  const hole = createRing('100,900 900,900 100,1700 100,900');
  const region = openBytes(buildPackageBytes(roadData, createPolygon(triangle, hole)));

  it.each<[Point, boolean]>([
    [[1000, 100], true],
    [[4000, 4000], false],
    [[200, 1000], false],
  ])('contains %j: %s', (point, isContained) => {
    expect(region.containsPoint(toCoordinates(point))).toBe(isContained);
  });

  it('gives no_road_data for a balloon outside it', () => {
    const request = createRequest([0, 0], [4900, 10]);
    expect(catchRoutingError(() => region.findRoute(request))).toBe('no_road_data');
  });

  it('is rejected with latitude and longitude swapped', () => {
    const swapped = createPolygon(triangle.map((position) => position.toReversed()));
    expect(() => buildPackageBytes(roadData, swapped)).toThrow(
      'area.json: The boundary (lon 49.90 to 49.94, lat 8.59 to 8.67) does not overlap the roads',
    );
  });
});

describe('readBoundary', () => {
  const polygon = createPolygon(triangle);
  const point = { type: 'Point', coordinates: [8, 50] };

  it.each([
    { type: 'MultiPolygon', coordinates: [[triangle]] },
    createFeature(polygon),
    { type: 'GeometryCollection', geometries: [polygon] },
    { type: 'FeatureCollection', features: [createFeature(polygon), createFeature(point)] },
  ])('reads the polygon of a $type', (geoJson) => {
    expect(readText(JSON.stringify(geoJson))).toEqual([[triangle]]);
  });

  it.each([
    ['it has no polygon', point],
    ['geometry.type: ', createFeature({ type: 'LineString', coordinates: triangle })],
    ['coordinates.0: the ring is not closed', createPolygon([...triangle, [8, 50]])],
    ['coordinates.0.0.0: expected a longitude', createPolygon([[476_000, 5_524_000], ...triangle])],
  ])('names the cause "%s"', (cause, geoJson) => {
    expect(() => readText(JSON.stringify(geoJson))).toThrow(
      `area.json: Not a GeoJSON Polygon or MultiPolygon: ${cause}`,
    );
  });

  it('rejects invalid JSON', () => {
    expect(() => readText('{"type": "Polygon",}')).toThrow('area.json: Invalid JSON');
  });

  it('quotes no control character of a binary file', () => {
    expect(() => readText('\0\0\r\n\tOSMHeader')).toThrow(/^\P{Cc}+$/u);
  });
});
