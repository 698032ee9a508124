import type { Position, Profile } from '@downwind/routing';
import { describe, expect, it } from 'vitest';

import type { OsmMember, OsmRelation, OsmTags } from '../../src/index.js';
import { type CheckedRoute, createRouteChecker } from './createRouteChecker.js';
import { OsmNetwork } from './osmNetwork.js';

/**
 * Way 12 leads from node 1 to node 2, and so on.
 *
 *         5   6
 *         |   |
 *     1 - 2 - 3 - 4
 */
const POSITIONS: Record<number, Position> = {
  1: [8.001, 50],
  2: [8.002, 50],
  3: [8.003, 50],
  4: [8.004, 50],
  5: [8.002, 50.001],
  6: [8.003, 50.001],
};
const WAY_IDS = [12, 23, 34, 25, 36];

interface Scenario {
  wayTags?: Record<number, OsmTags>;
  nodeTags?: Record<number, OsmTags>;
  relations?: OsmRelation[];
  nodeIds?: number[];
  profile?: Profile;
  route?: Partial<CheckedRoute>;
}

function findViolations({
  wayTags,
  nodeTags,
  relations = [],
  nodeIds = [1, 2, 3, 4],
  profile = 'off',
  route,
}: Scenario) {
  const nodes = Object.entries(POSITIONS).map(([id, [lon, lat]]) => ({
    id: Number(id),
    lat,
    lon,
    tags: nodeTags?.[Number(id)],
  }));
  const ways = WAY_IDS.map((id) => ({
    id,
    nodeIds: [Math.floor(id / 10), id % 10],
    tags: { highway: 'residential', ...wayTags?.[id] },
  }));
  const checkRoute = createRouteChecker(new OsmNetwork({ nodes, ways, relations }));
  const geometry = nodeIds.map((id) => POSITIONS[id]);
  return checkRoute(
    { geometry, maneuvers: [], unpavedRanges: [], restrictedRanges: [], ...route },
    profile,
  ).map(({ kind, element }) => `${kind}: ${element}`);
}

/** From way 12. */
function createRestriction(
  tags: OsmTags,
  via: Omit<OsmMember, 'role'>,
  toWayId: number,
): OsmRelation[] {
  const members: OsmMember[] = [
    { type: 'way', id: 12, role: 'from' },
    { ...via, role: 'via' },
    { type: 'way', id: toWayId, role: 'to' },
  ];
  return [{ id: 9, members, tags: { type: 'restriction', ...tags } }];
}

const VIA_NODE = { type: 'node', id: 2 } as const;
const VIA_WAY = { type: 'way', id: 23 } as const;
const NO_LEFT_TURN = { restriction: 'no_left_turn' };
const ONLY_STRAIGHT_ON = { restriction: 'only_straight_on' };
const MIDDLE_RANGE = [{ startIndex: 1, endIndex: 2 }];

describe('the route checker reports', () => {
  it.each<[string, Scenario, string]>([
    ['a jump between ways', { nodeIds: [1, 2, 6, 3] }, 'unmatchedGeometry: position 8.002,50'],
    [
      'driving against a one-way',
      { wayTags: { 23: { oneway: 'yes' } }, nodeIds: [4, 3, 2, 1] },
      'oneWay: way 23',
    ],
    ['driving against oneway=-1', { wayTags: { 23: { oneway: '-1' } } }, 'oneWay: way 23'],
    [
      'driving against a roundabout',
      { wayTags: { 23: { junction: 'roundabout' } }, nodeIds: [3, 2, 1] },
      'oneWay: way 23',
    ],
    [
      'driving against a motorway',
      { wayTags: { 23: { highway: 'motorway' } }, nodeIds: [3, 2, 1] },
      'oneWay: way 23',
    ],
    [
      'a wrong direction between two nodes',
      {
        wayTags: { 23: { oneway: 'yes' } },
        route: {
          geometry: [
            [8.0028, 50],
            [8.0022, 50],
          ],
        },
      },
      'oneWay: way 23',
    ],
    [
      'a forbidden turn',
      { relations: createRestriction(NO_LEFT_TURN, VIA_NODE, 25), nodeIds: [1, 2, 5] },
      'turnRestriction: relation 9',
    ],
    [
      'a forbidden U-turn',
      {
        relations: createRestriction({ restriction: 'no_u_turn' }, VIA_NODE, 12),
        nodeIds: [1, 2, 1],
      },
      'turnRestriction: relation 9',
    ],
    [
      'a missed mandatory turn',
      { relations: createRestriction(ONLY_STRAIGHT_ON, VIA_NODE, 23), nodeIds: [1, 2, 5] },
      'turnRestriction: relation 9',
    ],
    [
      'a forbidden turn after a via way',
      { relations: createRestriction(NO_LEFT_TURN, VIA_WAY, 36), nodeIds: [1, 2, 3, 6] },
      'turnRestriction: relation 9',
    ],
    [
      'a missed mandatory via way',
      { relations: createRestriction(ONLY_STRAIGHT_ON, VIA_WAY, 34), nodeIds: [1, 2, 5] },
      'turnRestriction: relation 9',
    ],
    [
      'a missed mandatory turn after a via way',
      { relations: createRestriction(ONLY_STRAIGHT_ON, VIA_WAY, 34), nodeIds: [1, 2, 3, 6] },
      'turnRestriction: relation 9',
    ],
    ['a bollard', { nodeTags: { 2: { barrier: 'bollard' } } }, 'barrier: node 2'],
    [
      'a locked gate',
      {
        nodeTags: { 2: { barrier: 'gate', locked: 'yes' } },
        route: { maneuvers: [{ type: 'gate', atIndex: 1 }] },
      },
      'barrier: node 2',
    ],
    ['an excluded way', { wayTags: { 23: { access: 'yes', motorcar: 'no' } } }, 'access: way 23'],
    [
      'an excluded direction',
      { wayTags: { 23: { 'vehicle:forward': 'psv;emergency' } } },
      'access: way 23',
    ],
    ['an excluded node', { nodeTags: { 3: { motor_vehicle: 'no' } } }, 'access: node 3'],
    ['a footway', { wayTags: { 23: { highway: 'footway' } }, profile: 'all' }, 'profile: way 23'],
    [
      'a low passage',
      { wayTags: { 23: { maxheight: `7'6"` } }, profile: 'all' },
      'profile: way 23',
    ],
    [
      'a paved track on Off',
      { wayTags: { 23: { highway: 'track', surface: 'asphalt' } } },
      'profile: way 23',
    ],
    [
      'an ungraded track on Firm',
      {
        wayTags: { 23: { highway: 'track' } },
        profile: 'firm',
        route: { unpavedRanges: MIDDLE_RANGE },
      },
      'profile: way 23',
    ],
    ['a ford on Firm', { nodeTags: { 2: { ford: 'yes' } }, profile: 'firm' }, 'profile: node 2'],
    [
      'gravel beyond the unpaved range',
      {
        wayTags: { 34: { surface: 'gravel' } },
        profile: 'firm',
        route: { unpavedRanges: MIDDLE_RANGE },
      },
      'unmarkedUnpaved: way 34',
    ],
    [
      'an unmarked restricted way',
      { wayTags: { 23: { motor_vehicle: 'forestry' } } },
      'unmarkedRestricted: way 23',
    ],
    [
      'an unmarked restricted node',
      { nodeTags: { 2: { access: 'private' } } },
      'unmarkedRestricted: node 2',
    ],
    [
      'an unannounced restricted way',
      { wayTags: { 23: { access: 'private' } }, route: { restrictedRanges: MIDDLE_RANGE } },
      'unannouncedRestricted: way 23',
    ],
    [
      'an unannounced gate',
      { nodeTags: { 2: { barrier: 'lift_gate' } } },
      'unannouncedGate: node 2',
    ],
    ['an end on a bridge', { wayTags: { 34: { bridge: 'yes' } } }, 'forbiddenEnd: way 34'],
  ])('%s', (_, scenario, expected) => {
    expect(findViolations(scenario)).toEqual([expected]);
  });
});

describe('the route checker accepts', () => {
  it.each<[string, Scenario]>([
    ['a one-way in its direction', { wayTags: { 23: { oneway: 'yes' } } }],
    ['an exception for cars', { wayTags: { 23: { access: 'no', motorcar: 'yes' } } }],
    ['a mandatory turn', { relations: createRestriction(ONLY_STRAIGHT_ON, VIA_WAY, 34) }],
    [
      'a restricted turn from another way',
      { relations: createRestriction(NO_LEFT_TURN, VIA_WAY, 36), nodeIds: [5, 2, 3, 6] },
    ],
    [
      'a turn restriction that exempts cars',
      {
        relations: createRestriction({ ...NO_LEFT_TURN, except: 'psv;motorcar' }, VIA_NODE, 25),
        nodeIds: [1, 2, 5],
      },
    ],
    ['an end in front of a bollard', { nodeTags: { 4: { barrier: 'bollard' } } }],
    [
      'a marked and announced forestry track on All',
      {
        wayTags: { 23: { highway: 'track', access: 'forestry' } },
        profile: 'all',
        route: {
          unpavedRanges: MIDDLE_RANGE,
          restrictedRanges: MIDDLE_RANGE,
          maneuvers: [{ type: 'restrictedAccess', atIndex: 1 }],
        },
      },
    ],
  ])('%s', (_, scenario) => {
    expect(findViolations(scenario)).toEqual([]);
  });
});
