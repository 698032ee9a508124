import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  createMemoryByteSource,
  type LatLon,
  METERS_PER_DEGREE,
  openRegionPackage,
  type Profile,
  RADIANS_PER_DEGREE,
  type Route,
  type RouteRequest,
} from '@downwind/routing';

import {
  buildRegion,
  encodeOsmPbf,
  type OsmData,
  type OsmMember,
  type OsmNode,
  type OsmTags,
} from '../../src/index.js';

/** Meters east and north of the fixture's center. Ways that list the same point share a node. */
export type Point = [eastM: number, northM: number];

export interface Way {
  tags: OsmTags;
  points: Point[];
}

export interface Restriction {
  tags: OsmTags;
  from: Way;
  via: Point | { ways: Way[] };
  to: Way;
}

export interface Fixture {
  ways: Way[];
  nodes?: [Point, OsmTags][];
  restrictions?: Restriction[];
  center?: LatLon;
}

export interface RouteOptions {
  profile?: Profile;
  headingDeg?: number;
  blockedPoints?: Point[];
  excludedAccessPoints?: Point[];
}

const HESSE = { lat: 49.9, lon: 8.6 };
export const ENGLAND = { lat: 52.6, lon: -0.6 };
const BBOX_RADIUS_M = 30_000;

/** `points` is written as `'0,0 100,0 100,-50'`. */
export function createWay(tags: OsmTags, points: string): Way {
  return { tags, points: points.split(' ').map((point) => point.split(',').map(Number) as Point) };
}

export function createRoad(points: string, tags: OsmTags = {}) {
  return createWay({ highway: 'tertiary', ...tags }, points);
}

export function createTrack(points: string, tags: OsmTags = {}) {
  return createWay({ highway: 'track', ...tags }, points);
}

export function toCoordinates([eastM, northM]: Point, center = HESSE): LatLon {
  const metersPerLon = METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return { lat: center.lat + northM / METERS_PER_DEGREE, lon: center.lon + eastM / metersPerLon };
}

/** Rounded to meters. */
export function toPoint([lon, lat]: number[]): Point {
  const eastM = (lon - HESSE.lon) * METERS_PER_DEGREE * Math.cos(HESSE.lat * RADIANS_PER_DEGREE);
  return [Math.round(eastM) || 0, Math.round((lat - HESSE.lat) * METERS_PER_DEGREE) || 0];
}

export function getPoints(route: Route) {
  return route.geometry.map(toPoint);
}

export function getEndPoint(route: Route) {
  return getPoints(route).at(-1);
}

export function createOsmData({ ways, nodes = [], restrictions = [], center }: Fixture): OsmData {
  const nodesByPoint = new Map<string, OsmNode>();
  function getNode(point: Point) {
    const node = { id: nodesByPoint.size + 1, ...toCoordinates(point, center) };
    if (!nodesByPoint.has(point.join())) nodesByPoint.set(point.join(), node);
    return nodesByPoint.get(point.join())!;
  }
  function getMember(way: Way, role: string): OsmMember {
    return { type: 'way', id: ways.indexOf(way) + 1, role };
  }

  for (const [point, tags] of nodes) getNode(point).tags = tags;
  const southWest = toCoordinates([-BBOX_RADIUS_M, -BBOX_RADIUS_M], center);
  const northEast = toCoordinates([BBOX_RADIUS_M, BBOX_RADIUS_M], center);
  return {
    bbox: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
    ways: ways.map(({ tags, points }, index) => ({
      id: index + 1,
      tags,
      nodeIds: points.map((point) => getNode(point).id),
    })),
    relations: restrictions.map(({ tags, from, via, to }, index) => ({
      id: index + 1,
      tags: { type: 'restriction', ...tags },
      members: [
        getMember(from, 'from'),
        ...('ways' in via
          ? via.ways.map((way) => getMember(way, 'via'))
          : [{ type: 'node' as const, id: getNode(via).id, role: 'via' }]),
        getMember(to, 'to'),
      ],
    })),
    nodes: [...nodesByPoint.values()],
  };
}

export function runInTemporaryDirectory<Result>(run: (directory: string) => Result): Result {
  const directory = mkdtempSync(join(tmpdir(), 'downwind-builder-'));
  try {
    return run(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function writeTemporaryFile(directory: string, name: string, content: string | Uint8Array) {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

export function buildPackageBytes(data: OsmData, boundary?: object): Uint8Array {
  return runInTemporaryDirectory((directory) => {
    const { outputPath } = buildRegion({
      inputPath: writeTemporaryFile(directory, 'input.osm.pbf', encodeOsmPbf(data)),
      region: 'fixture',
      outputDirectory: directory,
      boundaryPath:
        boundary && writeTemporaryFile(directory, 'area.json', JSON.stringify(boundary)),
    });
    return new Uint8Array(readFileSync(outputPath));
  });
}

export function openBytes(bytes: Uint8Array) {
  return openRegionPackage(createMemoryByteSource('fixture.db', bytes));
}

export function openFixture(fixture: Fixture) {
  return openBytes(buildPackageBytes(createOsmData(fixture)));
}

export function createRequest(
  from: Point,
  to: Point,
  options: RouteOptions = {},
  center = HESSE,
): RouteRequest {
  const convert = (point: Point) => toCoordinates(point, center);
  return {
    from: { ...convert(from), headingDeg: options.headingDeg },
    to: convert(to),
    profile: options.profile ?? 'all',
    blockedPoints: options.blockedPoints?.map(convert),
    excludedAccessPoints: options.excludedAccessPoints?.map(convert),
  };
}

/** Builds the fixture with the real builder and routes on it, on All by default. */
export function findRoute(fixture: Fixture, from: Point, to: Point, options?: RouteOptions) {
  return openFixture(fixture).findRoute(createRequest(from, to, options, fixture.center));
}
