import { createMemoryByteSource, openRegionPackage } from '@downwind/routing';
import { describe, expect, it } from 'vitest';

import {
  buildPackageBytes,
  createOsmData,
  createRequest,
  createRoad,
  createTrack,
  findRoute,
  getEndPoint,
  getPoints,
  type Point,
} from './support/fixture.js';
import { createRandom, createRandomNetwork } from './support/randomNetwork.js';
import { catchRoutingError } from './support/routeChecks.js';

const block = createRoad('0,0 1000,0 1000,300 0,300 0,0');

describe('the start heading', () => {
  it('leads around the block instead of turning around', () => {
    const route = findRoute({ ways: [block] }, [800, 0], [100, 0], { headingDeg: 90 });
    expect(getPoints(route)[1]).toEqual([1000, 0]);
  });

  it('is free without one', () => {
    expect(findRoute({ ways: [block] }, [800, 0], [100, 0]).distanceM).toBeCloseTo(700, -1);
  });

  it('prefers a junction ahead to turning around on the spot', () => {
    const ways = [createRoad('0,0 1000,0 9000,0'), createRoad('1000,0 1000,9000')];
    const { maneuvers } = findRoute({ ways }, [800, 0], [100, 0], { headingDeg: 90 });
    expect(maneuvers[1]).toMatchObject({ type: 'uTurn', atIndex: 1 });
  });

  it('announces a U-turn at the start when the way ahead is long', () => {
    const ways = [createRoad('0,0 20000,0')];
    const { maneuvers } = findRoute({ ways }, [800, 0], [100, 0], { headingDeg: 90 });
    expect(maneuvers[1]).toMatchObject({ type: 'uTurn', atIndex: 0, direction: 'left' });
  });

  it('selects the carriageway that runs in its direction', () => {
    const ways = [createRoad('0,0 1000,0 1000,20 0,20 0,0', { oneway: 'yes' })];
    const route = findRoute({ ways }, [500, 14], [900, -5], { headingDeg: 90 });
    expect(getPoints(route)[0]).toEqual([500, 0]);
  });

  it('does not apply far from the road', () => {
    const route = findRoute({ ways: [block] }, [800, -120], [100, 0], { headingDeg: 90 });
    expect(route.distanceM).toBeCloseTo(700, -1);
  });
});

describe('blocked points', () => {
  it('lead the route around the block', () => {
    const route = findRoute({ ways: [block] }, [100, 0], [900, 0], { blockedPoints: [[500, 0]] });
    expect(route.distanceM).toBeCloseTo(1800, -1);
  });

  it('leave the part of the way before them open', () => {
    const route = findRoute({ ways: [block] }, [100, 0], [400, 0], { blockedPoints: [[500, 0]] });
    expect(route.distanceM).toBeCloseTo(300, -1);
  });

  it('close every way of a junction', () => {
    const ways = [block, createRoad('0,0 500,-200 1000,0'), createRoad('500,-200 500,-900')];
    const route = findRoute({ ways }, [400, -160], [600, -160], { blockedPoints: [[500, -200]] });
    expect(getPoints(route)).not.toContainEqual([500, -200]);
  });

  it('move the end to another access point nearby', () => {
    const ways = [block, createTrack('1000,0 1400,0'), createTrack('1000,300 1400,150')];
    const route = findRoute({ ways }, [100, 0], [1400, 20], { blockedPoints: [[1100, 0]] });
    expect(getEndPoint(route)).toEqual([1400, 150]);
  });

  it('give no_route when they enclose the balloon', () => {
    const ways = [block, createTrack('1000,0 2000,0'), createTrack('2000,0 3000,0')];
    const run = () => findRoute({ ways }, [100, 0], [2900, 0], { blockedPoints: [[1500, 0]] });
    expect(catchRoutingError(run)).toBe('no_route');
  });

  it('give no_route without reading the rest of the network', () => {
    const network = createRandomNetwork(60, createRandom(1));
    const spur = [createRoad('0,200 0,0 -1000,0'), createRoad('-1000,0 -2000,0')];
    const bytes = buildPackageBytes(createOsmData({ ways: [...network.ways, ...spur] }));
    const source = createMemoryByteSource('fixture.db', bytes);
    let readByteCount = 0;
    const region = openRegionPackage({
      ...source,
      readBytes(offset, length) {
        readByteCount += length;
        return source.readBytes(offset, length);
      },
    });
    readByteCount = 0;
    const request = createRequest([0, 100], [-1900, 0], { blockedPoints: [[-500, 0]] });
    expect(catchRoutingError(() => region.findRoute(request))).toBe('no_route');
    expect(readByteCount).toBeLessThan(bytes.length / 10);
  });

  it('are limited in number', () => {
    const blockedPoints = Array.from({ length: 33 }, (): Point => [500, 0]);
    expect(() => findRoute({ ways: [block] }, [0, 0], [9, 0], { blockedPoints })).toThrow(
      'blockedPoints must have at most 32 entries, received 33',
    );
  });
});

describe('excluded access points', () => {
  it('move the end to another side of the field', () => {
    const ways = [createRoad('0,0 1000,0'), createRoad('0,0 0,300'), createRoad('0,300 1000,300')];
    const route = findRoute({ ways }, [0, 0], [600, 40], { excludedAccessPoints: [[600, 0]] });
    expect(getEndPoint(route)).toEqual([600, 300]);
  });

  it('move the end to another side of a track that runs around the field', () => {
    const route = findRoute({ ways: [block] }, [0, 0], [600, 40], {
      excludedAccessPoints: [[600, 0]],
    });
    expect(getEndPoint(route)).toEqual([600, 300]);
  });

  it('do not merely stop earlier on the same way in', () => {
    const ways = [
      createRoad('0,0 400,0'),
      createRoad('400,0 1000,0'),
      createRoad('0,0 0,400 1000,400'),
    ];
    const route = findRoute({ ways }, [0, 0], [600, 40], { excludedAccessPoints: [[600, 0]] });
    expect(getEndPoint(route)).toEqual([600, 400]);
  });

  it('give no_route when every other way is far from the field', () => {
    const ways = [createRoad('0,0 3000,0'), createRoad('0,0 0,300')];
    const run = () =>
      findRoute({ ways }, [0, 0], [2500, 40], { excludedAccessPoints: [[2500, 0]] });
    expect(catchRoutingError(run)).toBe('no_route');
  });
});
