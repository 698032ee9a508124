import { findRoute, type Fixture, type Point, type Way } from './fixture.js';

/** Every fixture is entered from the south. */
const SOUTH: Point = [0, -400];

/** The maneuvers between `depart` and `arrive`. */
export function getManeuvers(fixture: Fixture, to: Point, from = SOUTH) {
  return findRoute(fixture, from, to).maneuvers.slice(1, -1);
}

export function getSummaries(ways: Way[], to: Point) {
  return getManeuvers({ ways }, to).map(({ type, direction }) => `${type} ${direction}`);
}

export function getTexts(ways: Way[], to: Point) {
  return getManeuvers({ ways }, to).map(({ text }) => text);
}
