import { describe, expect, it } from 'vitest';

import {
  createRoad,
  createTrack,
  createWay,
  findRoute,
  getEndPoint,
  getPoints,
  type Point,
  toCoordinates,
} from './support/fixture.js';
import { catchRoutingError } from './support/routeChecks.js';

const START: Point = [-2000, 0];
const BALLOON: Point = [0, 0];

/** A road through the start with two arms: one `nearM` north of the balloon, one `farM` south. */
function createArms(nearTags: object, nearM: number, farTags: object, farM: number) {
  return [
    createRoad(`-2000,${nearM} -2000,0 -2000,${-farM}`),
    createWay({ ...nearTags }, `-2000,${nearM} 1000,${nearM}`),
    createWay({ ...farTags }, `-2000,${-farM} 1000,${-farM}`),
  ];
}

const LANE = { highway: 'unclassified' };

describe('the access point', () => {
  it('is on a lane at 250 m, not on a motorway at 120 m', () => {
    const ways = createArms({ highway: 'motorway' }, 120, LANE, 250);
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, -250]);
  });

  it('is on a track at 200 m on the same bank, not on a road at 60 m across a river', () => {
    const river = createWay({ waterway: 'river' }, '-3000,30 3000,30');
    const ways = [...createArms(LANE, 60, { highway: 'track' }, 200), river];
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, -200]);
  });

  it('is on a tertiary road at 95 m, not on a private grade5 track at 65 m', () => {
    const track = createTrack('0,95 0,65', { tracktype: 'grade5', access: 'private' });
    const ways = [createRoad('-2000,95 0,95 1000,95'), track];
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, 95]);
  });

  it('is on the nearest reachable way when the nearest track is disconnected', () => {
    const ways = [...createArms(LANE, 700, LANE, 900), createTrack('-100,20 100,20')];
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, 700]);
  });

  it('is on a reachable way when a separate network of equal size is nearer', () => {
    const ways = [createRoad('-2000,0 -900,0'), createRoad('0,20 1000,20')];
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([-900, 0]);
  });

  it.each([
    { highway: 'trunk' },
    { highway: 'primary_link' },
    { highway: 'tertiary', tunnel: 'yes' },
    { highway: 'tertiary', bridge: 'viaduct' },
    { route: 'ferry', motorcar: 'yes' },
  ])('is never on %j', (tags) => {
    const ways = createArms(tags, 10, LANE, 250);
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, -250]);
  });

  it('is past the end of a bridge, not on it', () => {
    const ways = [createRoad('-2000,0 0,0', { bridge: 'yes' }), createRoad('0,0 500,0')];
    expect(getEndPoint(findRoute({ ways }, START, [-20, 40]))).toEqual([3, 0]);
  });

  it.each([{ waterway: 'canal' }, { railway: 'rail' }, { highway: 'motorway' }])(
    'is not across %j',
    (tags) => {
      const ways = [...createArms(LANE, 60, LANE, 1500), createWay(tags, '-3000,30 3000,30')];
      expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, -1500]);
    },
  );

  it('may be across a railway in a tunnel', () => {
    const railway = createWay({ railway: 'rail', tunnel: 'yes' }, '-3000,30 3000,30');
    const ways = [...createArms(LANE, 60, LANE, 300), railway];
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, 60]);
  });

  it('is across a river as a last resort', () => {
    const ways = [
      createRoad('-2000,60 1000,60'),
      createWay({ waterway: 'river' }, '-3000,30 3000,30'),
    ];
    expect(getEndPoint(findRoute({ ways }, [-2000, 60], BALLOON))).toEqual([0, 60]);
  });

  it.each([
    ['east', 1],
    ['west', -1],
  ])('is at the far %s end of a strip between a river and a railway', (_side, sign) => {
    const toPoints = (...points: Point[]) => points.map(([x, y]) => `${sign * x},${y}`).join(' ');
    const ways = [
      createRoad(toPoints([-500, 100], [3000, 100], [3000, 0])),
      createWay({ waterway: 'river' }, toPoints([2900, 40], [-60, 40], [-60, -40])),
      createWay({ railway: 'rail' }, toPoints([-60, -40], [2900, -40])),
    ];
    const route = findRoute({ ways }, [sign * -500, 100], BALLOON);
    expect(getEndPoint(route)).toEqual([sign * 3000, 0]);
  });

  it('is the nearest one across the water for a balloon on an island', () => {
    const ways = [
      ...createArms(LANE, 150, LANE, 900),
      createWay({ waterway: 'river' }, '-80,-80 80,-80 80,80 -80,80 -80,-80'),
    ];
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, 150]);
  });

  it('is a little farther from the balloon where that saves a long drive', () => {
    const ways = [createRoad('-2000,-110 5000,-110 5000,100 -100,100')];
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, -110]);
  });

  it('is much nearer to the balloon at the price of a detour', () => {
    const ways = [createRoad('-2000,-150 1000,-150'), createRoad('1000,-150 1000,20 -100,20')];
    expect(getEndPoint(findRoute({ ways }, START, BALLOON))).toEqual([0, 20]);
  });

  it('is before a bollard', () => {
    const nodes: [Point, Record<string, string>][] = [[[-300, 0], { barrier: 'bollard' }]];
    const ways = [createRoad('-2000,0 -1000,0'), createRoad('-1000,0 -300,0 500,0')];
    expect(getEndPoint(findRoute({ ways, nodes }, START, BALLOON))).toEqual([-300, 0]);
  });

  it('is reported with the balloon and the remaining distance', () => {
    const route = findRoute({ ways: [createRoad('-2000,250 1000,250')] }, START, BALLOON);
    const { lat, lon } = toCoordinates(BALLOON);
    expect(route).toMatchObject({ targetLat: lat, targetLon: lon });
    expect(route.offNetworkDistanceM).toBeCloseTo(250, 0);
  });
});

describe('the start', () => {
  const ways = [
    createWay({ highway: 'motorway' }, '-3000,0 0,0'),
    createRoad('0,0 0,400 -3000,400'),
  ];

  it('may be on a motorway', () => {
    expect(getPoints(findRoute({ ways }, [-2000, 5], [0, 200]))[0]).toEqual([-2000, 0]);
  });

  it('is not on a motorway that passes the field where the vehicle stands', () => {
    expect(getPoints(findRoute({ ways }, [-2000, 120], [0, 200]))[0]).toEqual([-2000, 400]);
  });

  it('skips a way that leads nowhere', () => {
    const isolated = createRoad('-2050,300 -1950,300');
    const route = findRoute(
      { ways: [...ways, isolated], nodes: [[[0, 400], { barrier: 'gate' }]] },
      [-2000, 310],
      [0, 200],
    );
    expect(getPoints(route)[0]).toEqual([-2000, 400]);
  });

  it('can share its edge with the access point', () => {
    const route = findRoute({ ways }, [-500, 400], [-700, 390]);
    expect(getPoints(route)).toEqual([
      [-500, 400],
      [-700, 400],
    ]);
  });

  it('can be the access point', () => {
    const route = findRoute({ ways }, [-500, 400], [-500, 400]);
    expect([route.geometry.length, route.distanceM]).toEqual([2, 0]);
  });

  it('leads around the block to a point behind it on a one-way', () => {
    const loop = createRoad('0,0 400,0 400,100 0,100 0,0', { oneway: 'yes' });
    expect(findRoute({ ways: [loop] }, [350, 0], [50, 0]).distanceM).toBeCloseTo(700, -1);
  });
});

describe('errors', () => {
  const ways = [createRoad('0,0 1000,0'), createRoad('20000,0 21000,0')];
  const getErrorCode = (from: Point, to: Point) =>
    catchRoutingError(() => findRoute({ ways }, from, to));

  it('reports no_road_data for a balloon over 5 km from every road', () => {
    expect(getErrorCode([0, 0], [500, 5100])).toBe('no_road_data');
  });

  it('reports no_road_data for a start over 5 km from every road', () => {
    expect(getErrorCode([500, 5100], [0, 0])).toBe('no_road_data');
  });

  it('routes to a balloon just within 5 km of a road', () => {
    expect(getEndPoint(findRoute({ ways }, [0, 0], [500, 4900]))).toEqual([500, 0]);
  });

  it('reports no_route between separate networks', () => {
    expect(getErrorCode([0, 0], [20500, 0])).toBe('no_route');
  });

  it('rejects a heading that is not a number', () => {
    expect(() => findRoute({ ways }, [0, 0], [9, 0], { headingDeg: NaN })).toThrow(
      'from.headingDeg must be finite, received NaN',
    );
  });
});
