import type { MapLine, Position } from '@downwind/routing';

import { simplifyLines } from '../../src/components/map/simplifyLines';

const TOLERANCE_DEG = 0.0001;
const WEST: Position = [9, 50];
const JUNCTION: Position = [9.01, 50];
const EAST: Position = [9.02, 50];
const NORTH: Position = [9.01, 50.01];

function createStreet(...geometry: Position[]): MapLine {
  return { lineClass: 'minor', geometry };
}

it('joins the parts of a straight street into one segment', () => {
  const lines = [createStreet(JUNCTION, EAST), createStreet(WEST, JUNCTION)];
  expect(simplifyLines(lines, TOLERANCE_DEG)).toEqual([createStreet(WEST, EAST)]);
});

it('keeps both branches of a fork', () => {
  const lines = [
    createStreet(WEST, JUNCTION),
    createStreet(JUNCTION, NORTH),
    createStreet(JUNCTION, EAST),
  ];
  expect(simplifyLines(lines, TOLERANCE_DEG)).toEqual([
    createStreet(WEST, EAST),
    createStreet(JUNCTION, NORTH),
  ]);
});

it('keeps a ring', () => {
  const lines = [createStreet(WEST, NORTH), createStreet(NORTH, EAST), createStreet(EAST, WEST)];
  expect(simplifyLines(lines, TOLERANCE_DEG)).toEqual([createStreet(WEST, NORTH, EAST, WEST)]);
});

it('does not join a track to a street', () => {
  const lines: MapLine[] = [
    createStreet(WEST, JUNCTION),
    { lineClass: 'softTrack', geometry: [JUNCTION, EAST] },
  ];
  expect(simplifyLines(lines, TOLERANCE_DEG)).toEqual(lines);
});
