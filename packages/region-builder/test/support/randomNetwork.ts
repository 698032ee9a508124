import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { OsmTags } from '../../src/index.js';
import type { Fixture, Point, Restriction, Way } from './fixture.js';

const SPACING_M = 200;
const WAY_TAGS: OsmTags[] = [
  { highway: 'primary', name: 'Hauptstraße' },
  { highway: 'tertiary' },
  { highway: 'tertiary', oneway: 'yes' },
  { highway: 'residential', oneway: '-1' },
  { highway: 'residential', access: 'destination' },
  { highway: 'unclassified', surface: 'gravel' },
  { highway: 'track', tracktype: 'grade2' },
  { highway: 'track', access: 'private' },
  { highway: 'track' },
];
const NODE_TAGS: OsmTags[] = [{ barrier: 'gate' }, { barrier: 'bollard' }, { ford: 'yes' }];

/** Returns numbers in [0, 1). */
export function createRandom(seed: number) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** A square grid with random way types, gaps, barriers and turn restrictions. */
export function createRandomNetwork(sideNodeCount: number, random: () => number): Fixture {
  const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
  const ways: Way[] = [];
  const nodes: [Point, OsmTags][] = [];
  for (let column = 0; column < sideNodeCount; column++) {
    for (let row = 0; row < sideNodeCount; row++) {
      const [eastM, northM] = [column * SPACING_M, row * SPACING_M];
      const neighbors: Point[] = [
        [eastM + SPACING_M, northM],
        [eastM, northM + SPACING_M],
      ];
      for (const neighbor of neighbors) {
        if (random() < 0.85)
          ways.push({ tags: pick(WAY_TAGS), points: [[eastM, northM], neighbor] });
      }
      if (random() < 0.04) nodes.push([[eastM, northM], pick(NODE_TAGS)]);
    }
  }
  const findNextWays = ({ points }: Way) =>
    ways.filter((way) => way.points[0].join() === points[1].join());
  const restrictions = ways.flatMap((from): Restriction[] => {
    const next = random() < 0.1 ? pick(findNextWays(from)) : undefined;
    if (!next) return [];
    const tags = { restriction: pick(['no_left_turn', 'only_straight_on']) };
    const afterNext = random() < 0.5 ? pick(findNextWays(next)) : undefined;
    return afterNext
      ? [{ tags, from, via: { ways: [next] }, to: afterNext }]
      : [{ tags, from, via: from.points[1], to: next }];
  });
  return { ways, nodes, restrictions };
}

export function createRandomPoint(sideNodeCount: number, random: () => number): Point {
  return [random() * sideNodeCount * SPACING_M, random() * sideNodeCount * SPACING_M];
}
