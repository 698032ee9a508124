import { describe, expect, it } from 'vitest';

import type { OsmTags } from '../src/index.js';
import {
  createRoad,
  findRoute,
  getPoints,
  type Point,
  type Restriction,
} from './support/fixture.js';

/** Two crossroads on a west-east road. A long ring road joins the ends of all arms. */
const west = createRoad('-1000,0 0,0');
const firstMiddle = createRoad('0,0 150,0');
const secondMiddle = createRoad('300,0 150,0');
const east = createRoad('300,0 1000,0');
const firstNorth = createRoad('0,0 0,1000');
const firstSouth = createRoad('0,0 0,-1000');
const secondNorth = createRoad('300,0 300,1000');
const ring = createRoad('-1000,0 -1000,-1000 0,-1000 1000,-1000 1000,0 1000,1000 300,1000 0,1000');
const ways = [west, firstMiddle, secondMiddle, east, firstNorth, firstSouth, secondNorth, ring];

const ON_WEST: Point = [-100, 0];
const ON_EAST: Point = [400, 0];
const ON_FIRST_NORTH: Point = [0, 100];
const ON_FIRST_SOUTH: Point = [0, -100];
const ON_SECOND_NORTH: Point = [300, 100];

/** Whether the restrictions leave the route as it is without them. */
function isUnchanged(restrictions: Restriction[], from: Point, to: Point) {
  const getPath = (applied: Restriction[]) =>
    getPoints(findRoute({ ways, restrictions: applied }, from, to)).join(' ');
  return getPath(restrictions) === getPath([]);
}

describe('via a node', () => {
  const createLeftTurn = (tags: OsmTags): Restriction[] => [
    { tags, from: west, via: [0, 0], to: firstNorth },
  ];

  it.each([
    [{ restriction: 'no_left_turn' }, false],
    [{ 'restriction:motorcar': 'no_left_turn' }, false],
    [{ restriction: 'no_left_turn', except: 'bicycle' }, false],
    [{ restriction: 'no_left_turn', except: 'psv;motorcar' }, true],
    [{ 'restriction:hgv': 'no_left_turn' }, true],
    [{ restriction: 'only_left_turn' }, true],
  ])('with %j, allows the left turn: %s', (tags, isAllowed) => {
    expect(isUnchanged(createLeftTurn(tags), ON_WEST, ON_FIRST_NORTH)).toBe(isAllowed);
  });

  it('allows the same exit from another approach', () => {
    const restrictions = createLeftTurn({ restriction: 'no_left_turn' });
    expect(isUnchanged(restrictions, ON_FIRST_SOUTH, ON_FIRST_NORTH)).toBe(true);
  });

  it('forbids every other exit of an only_* restriction', () => {
    const restrictions = createLeftTurn({ restriction: 'only_left_turn' });
    expect(isUnchanged(restrictions, ON_WEST, ON_EAST)).toBe(false);
  });

  it('ignores a restriction whose ways do not meet at its node', () => {
    const tags = { restriction: 'only_left_turn' };
    expect(isUnchanged([{ tags, from: west, via: [0, 0], to: east }], ON_WEST, ON_EAST)).toBe(true);
  });
});

describe('via ways', () => {
  const via = { ways: [secondMiddle, firstMiddle] };
  const noLeftTurn = { tags: { restriction: 'no_left_turn' }, from: west, via, to: secondNorth };

  it('forbids the whole sequence', () => {
    expect(isUnchanged([noLeftTurn], ON_WEST, ON_SECOND_NORTH)).toBe(false);
  });

  it('allows the exit from another approach', () => {
    expect(isUnchanged([noLeftTurn], ON_FIRST_SOUTH, ON_SECOND_NORTH)).toBe(true);
  });

  it('allows another exit from the approach', () => {
    expect(isUnchanged([noLeftTurn], ON_WEST, ON_EAST)).toBe(true);
  });

  it('reaches a balloon beside a via way', () => {
    expect(isUnchanged([noLeftTurn], ON_WEST, [220, 10])).toBe(true);
  });

  it('forbids every other exit of an only_* restriction', () => {
    const onlyLeftTurn = { ...noLeftTurn, tags: { restriction: 'only_left_turn' } };
    expect(isUnchanged([onlyLeftTurn], ON_WEST, ON_EAST)).toBe(false);
  });

  it('honors a restriction that starts within another', () => {
    const tags = { restriction: 'no_straight_on' };
    const overlapping = { tags, from: firstMiddle, via: { ways: [secondMiddle] }, to: east };
    expect(isUnchanged([noLeftTurn, overlapping], ON_WEST, ON_EAST)).toBe(false);
  });
});
