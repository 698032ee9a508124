import { createMemoryByteSource, PROFILES } from '@downwind/routing';
import { openCostComparison } from '@downwind/routing/reference';
import { describe, expect, it } from 'vitest';

import {
  buildPackageBytes,
  createOsmData,
  createRequest,
  getPoints,
  openBytes,
  type Point,
  type Restriction,
} from './support/fixture.js';
import { createRandom, createRandomNetwork, createRandomPoint } from './support/randomNetwork.js';
import { catchRoutingError, expectWellFormedRoute } from './support/routeChecks.js';

const SIDE_NODE_COUNT = 24;
const REQUEST_COUNT = 150;

/** Whether the junctions of a route contain the restriction's forbidden sequence. */
function isViolated({ tags, from, via, to }: Restriction, junctions: Point[]) {
  const viaPoints = 'ways' in via ? via.ways.map(({ points }) => points[1]) : [];
  const sequence = [...from.points, ...viaPoints, to.points[1]].map(String);
  return junctions.some((_, start) => {
    const driven = junctions.slice(start, start + sequence.length).map(String);
    const mismatchIndex = driven.findIndex((point, index) => point !== sequence[index]);
    if (tags.restriction?.startsWith('only_')) return mismatchIndex >= 2;
    return mismatchIndex < 0 && driven.length === sequence.length;
  });
}

describe.each([1, 2, 3])('random network %i', (seed) => {
  const random = createRandom(seed);
  const network = createRandomNetwork(SIDE_NODE_COUNT, random);
  const bytes = buildPackageBytes(createOsmData(network));
  const createPoint = () => createRandomPoint(SIDE_NODE_COUNT, random);
  const createPointOnWay = (): Point => [
    Math.round(createPoint()[0] / 200) * 200,
    createPoint()[1],
  ];
  const requests = Array.from({ length: REQUEST_COUNT }, (_, index) =>
    createRequest(createPoint(), createPoint(), {
      profile: PROFILES[index % PROFILES.length],
      headingDeg: index % 2 === 0 ? random() * 360 : undefined,
      blockedPoints: index % 5 === 0 ? Array.from({ length: 32 }, createPointOnWay) : undefined,
    }),
  );
  const region = openBytes(bytes);
  const routes = requests
    .map((request) => catchRoutingError(() => region.findRoute(request)))
    .filter((result) => typeof result !== 'string');

  it('has a route for most requests', () => {
    expect(routes.length).toBeGreaterThan(0.8 * REQUEST_COUNT);
  });

  it('has routes that cost the same as the reference search', () => {
    const { getCost, getReferenceCost } = openCostComparison(createMemoryByteSource('', bytes));
    expect(requests.map((request) => catchRoutingError(() => getCost(request)))).toEqual(
      requests.map((request) => catchRoutingError(() => getReferenceCost(request))),
    );
  });

  it('has well-formed routes', () => {
    routes.forEach(expectWellFormedRoute);
  });

  it('has no route that violates a turn restriction', () => {
    const violations = routes.flatMap((route) => {
      const junctions = getPoints(route).slice(1, -1);
      return network.restrictions!.filter((restriction) => isViolated(restriction, junctions));
    });
    expect(violations).toEqual([]);
  });
});
