import { PROFILES } from '@downwind/routing';

import type { OsmTags } from '../../src/index.js';
import {
  createRequest,
  createRoad,
  createWay,
  type Fixture,
  getPoints,
  openFixture,
  type Point,
} from './fixture.js';

export const WEST_END: Point = [-500, 0];
export const EAST_END: Point = [1500, 0];
const SHORTCUT_MIDDLE: Point = [500, 0];

export interface ShortcutOptions {
  nodeTags?: OsmTags;
  detourM?: number;
}

/** A road whose middle kilometer is the way under test, with a paved detour around it. */
export function createShortcutFixture(
  tags: OsmTags,
  { nodeTags, detourM = 50_000 }: ShortcutOptions = {},
): Fixture {
  const northM = (detourM - 1000) / 2;
  return {
    ways: [
      createRoad('-500,0 0,0'),
      createWay(tags, '0,0 500,0 1000,0'),
      createRoad('1000,0 1500,0'),
      createRoad(`0,0 0,${northM} 1000,${northM} 1000,0`),
    ],
    nodes: nodeTags && [[SHORTCUT_MIDDLE, nodeTags]],
  };
}

/** The profiles whose route takes the shortcut. */
export function getUsingProfiles(fixture: Fixture, from = WEST_END, to = EAST_END) {
  const region = openFixture(fixture);
  return PROFILES.filter((profile) =>
    getPoints(region.findRoute(createRequest(from, to, { profile }))).some(
      (point) => point.join() === SHORTCUT_MIDDLE.join(),
    ),
  );
}
