import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  type ByteSource,
  createMemoryByteSource,
  getDestination,
  openRegionPackage,
  PROFILES,
  type RegionPackage,
  type RouteRequest,
  toLatLon,
} from '@downwind/routing';
import { openCostComparison } from '@downwind/routing/reference';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildRegion } from '../src/index.js';
import { runInTemporaryDirectory } from './support/fixture.js';
import { createRandom } from './support/randomNetwork.js';
import { catchRoutingError, expectWellFormedRoute } from './support/routeChecks.js';

const DATA_DIRECTORY = process.env.OSM_DATA_DIRECTORY ?? '';
/** Per extract and profile. The reference search makes 1,000 take several minutes. */
const PAIR_COUNT = Number(process.env.ROUTING_PAIR_COUNT ?? 30);
const TIMEOUT_MS = 300_000 + 2000 * PAIR_COUNT;
const MAX_FIELD_DISTANCE_M = 300;

const EXTRACTS_WITH_MANY_TRACKS = ['hesse-darmstadt', 'fr-limousin'];
const EXTRACTS = [...EXTRACTS_WITH_MANY_TRACKS, 'uk-rutland', 'tr-istanbul'];

function buildExtract(name: string, boundaryPath?: string): ByteSource {
  return runInTemporaryDirectory((outputDirectory) => {
    const inputPath = join(DATA_DIRECTORY, `${name}.osm.pbf`);
    const { outputPath } = buildRegion({
      inputPath,
      region: 'real',
      outputDirectory,
      boundaryPath,
    });
    return createMemoryByteSource(name, readFileSync(outputPath));
  });
}

/** Pairs of points in the fields beside minor roads, anywhere in the region. */
function createPairs(region: RegionPackage): Omit<RouteRequest, 'profile'>[] {
  const random = createRandom(1);
  const roads = region.findLines(region.info.bbox, ['minor']);
  function createPoint() {
    for (;;) {
      const roadPoint = toLatLon(roads[Math.floor(random() * roads.length)].geometry[0]);
      const point = getDestination(roadPoint, random() * 360, random() * MAX_FIELD_DISTANCE_M);
      if (region.containsPoint(point)) return point;
    }
  }
  return Array.from({ length: PAIR_COUNT }, (_, index) => ({
    from: { ...createPoint(), headingDeg: index % 2 === 0 ? random() * 360 : undefined },
    to: createPoint(),
  }));
}

describe.skipIf(!DATA_DIRECTORY).each(EXTRACTS)('%s', (name) => {
  let source: ByteSource;
  let region: RegionPackage;
  let pairs: ReturnType<typeof createPairs>;

  beforeAll(() => {
    source = buildExtract(name);
    region = openRegionPackage(source);
    pairs = createPairs(region);
  });

  function findRoutes(profile: RouteRequest['profile']) {
    return pairs.map((pair) => region.findRoute({ ...pair, profile }));
  }

  it.each(PROFILES)(
    'costs the same as the reference search on %s',
    { timeout: TIMEOUT_MS },
    (profile) => {
      const { getCost, getReferenceCost } = openCostComparison(source);
      const requests = pairs.map((pair) => ({ ...pair, profile }));
      expect(requests.map((request) => catchRoutingError(() => getCost(request)))).toEqual(
        requests.map((request) => catchRoutingError(() => getReferenceCost(request))),
      );
    },
  );

  it.each(PROFILES)('has a well-formed route for every pair on %s', (profile) => {
    findRoutes(profile).forEach(expectWellFormedRoute);
  });

  it('has no unpaved range on Off', () => {
    expect(findRoutes('off').flatMap((route) => route.unpavedRanges)).toEqual([]);
  });

  if (EXTRACTS_WITH_MANY_TRACKS.includes(name)) {
    it('ends nearer to the balloon on All than on Off', () => {
      const getTotalM = (profile: RouteRequest['profile']) =>
        findRoutes(profile).reduce((total, route) => total + route.offNetworkDistanceM, 0);
      expect(getTotalM('all')).toBeLessThan(getTotalM('off'));
    });
  }
});

it.skipIf(!DATA_DIRECTORY)("takes the boundary from Geofabrik's polygon of Hesse", () => {
  const boundaryPath = join(DATA_DIRECTORY, 'hesse-boundary.geojson');
  const region = openRegionPackage(buildExtract('hesse-darmstadt', boundaryPath));
  const [kassel, wuerzburg] = [
    { lat: 51.31, lon: 9.49 },
    { lat: 49.79, lon: 9.93 },
  ];
  expect([region.containsPoint(kassel), region.containsPoint(wuerzburg)]).toEqual([true, false]);
});
