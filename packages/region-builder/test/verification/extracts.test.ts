import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createMemoryByteSource,
  openRegionPackage,
  type Profile,
  PROFILES,
  type RegionPackage,
  RoutingError,
} from '@downwind/routing';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildRegion } from '../../src/index.js';
import { runInTemporaryDirectory } from '../support/fixture.js';
import { createRouteChecker } from './createRouteChecker.js';
import { OsmNetwork, readOsmData } from './osmNetwork.js';
import {
  createObstaclePairs,
  createRandomPairs,
  createRestrictionPairs,
  type Pair,
} from './requests.js';

const PAIR_COUNT = 1000;
const MIN_ROUTED_RATIO = 0.95;

const dataDirectory = process.env.OSM_DATA_DIRECTORY ?? '';
const fileNames = dataDirectory
  ? readdirSync(dataDirectory).filter((name) => name.endsWith('.osm.pbf'))
  : [];

function buildPackage(inputPath: string): RegionPackage {
  return runInTemporaryDirectory((outputDirectory) => {
    const { outputPath } = buildRegion({ inputPath, region: 'extract', outputDirectory });
    return openRegionPackage(createMemoryByteSource(outputPath, readFileSync(outputPath)), {
      cacheSizeBytes: Infinity,
    });
  });
}

function openExtract(inputPath: string) {
  const regionPackage = buildPackage(inputPath);
  const network = new OsmNetwork(readOsmData(inputPath));
  const checkRoute = createRouteChecker(network);

  /** `violations` has one request that reproduces each. */
  function checkPairs(pairs: Pair[], profile: Profile) {
    const violations: Record<string, string> = {};
    let routeCount = 0;
    for (const pair of pairs) {
      const request = { ...pair, profile };
      try {
        for (const { kind, element } of checkRoute(regionPackage.findRoute(request), profile)) {
          violations[`${kind}: ${element}`] = JSON.stringify(request);
        }
        routeCount++;
      } catch (error) {
        if (!(error instanceof RoutingError)) throw error;
      }
    }
    return { violations, routeCount };
  }

  return { regionPackage, network, checkPairs };
}

it.skipIf(!dataDirectory)('finds extracts in OSM_DATA_DIRECTORY', () => {
  expect(fileNames).not.toEqual([]);
});

describe.each(fileNames)('routes on %s', (fileName) => {
  let extract: ReturnType<typeof openExtract>;

  beforeAll(() => {
    extract = openExtract(join(dataDirectory, fileName));
  });

  it.each(PROFILES)('obey the source data between 1,000 seeded pairs on %s', (profile) => {
    const pairs = createRandomPairs(extract.network, extract.regionPackage, PAIR_COUNT);
    const { violations, routeCount } = extract.checkPairs(pairs, profile);
    expect(violations).toEqual({});
    expect(routeCount).toBeGreaterThan(PAIR_COUNT * MIN_ROUTED_RATIO);
  });

  it.each(PROFILES)('obey the source data at every restriction and obstacle on %s', (profile) => {
    const pairs = [
      ...createRestrictionPairs(extract.network),
      ...createObstaclePairs(extract.network),
    ];
    const { violations, routeCount } = extract.checkPairs(pairs, profile);
    expect(violations).toEqual({});
    expect(routeCount).toBeGreaterThan(0);
  });
});
