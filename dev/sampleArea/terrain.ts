import type { OsmTags } from '@downwind/region-builder';
import alea from 'alea';
import { createNoise2D } from 'simplex-noise';

import { MOTORWAY, RIVER, STREAMS, VILLAGES, WOODS, type Disc } from './layout';
import {
  createSpline,
  findCrossings,
  getDistance,
  offsetLine,
  type Line,
  type Point,
} from './planar';

/** A generated OpenStreetMap way. A closed one repeats its first point. */
export interface Way {
  line: Line;
  tags: OsmTags;
}

export interface TaggedPoint {
  point: Point;
  tags: OsmTags;
}

/** The seeded landscape that every step of the generator works from. */
export interface Terrain {
  random(): number;
  /** Smooth noise in [-1, 1] with features of about `wavelengthM`. */
  getNoise(point: Point, wavelengthM: number): number;
  /** The river without its meanders. */
  valley: Line;
  river: Line;
  streams: Line[];
  motorway: Line;
  /** With a positive `marginM`, also true that far outside the village. */
  isInVillage(point: Point, marginM?: number): boolean;
  isInWood(point: Point, marginM?: number): boolean;
}

export function createTerrain(seed: string): Terrain {
  const random = alea(seed);
  const noise = createNoise2D(random);
  // The wavelength shifts the sample too, so that each scale is independent of the others.
  const getNoise = ([x, y]: Point, wavelengthM: number): number =>
    noise(x / wavelengthM + wavelengthM, y / wavelengthM);
  const isInDisc = (point: Point, { center, radiusM }: Disc, marginM: number): boolean => {
    const distanceM = getDistance(point, center) - marginM;
    return distanceM < radiusM * 1.4 && distanceM < radiusM * (1 + 0.4 * getNoise(point, 650));
  };

  const valley = createSpline(RIVER);
  const river = offsetLine(valley, (point) => 60 * getNoise(point, 520));
  const streams = STREAMS.map((controlPoints) => {
    // The last control point is near the river; the stream continues south or north into it.
    const [x, y] = controlPoints[controlPoints.length - 1];
    const beyondRiver: Point = [x, y + Math.sign(y - controlPoints[0][1]) * 900];
    const course = offsetLine(
      createSpline([...controlPoints, beyondRiver]),
      (point) => 70 * getNoise(point, 700) + 12 * getNoise(point, 160),
    );
    const [mouth] = findCrossings(course, river);
    return [...course.slice(0, Math.ceil(mouth.firstOffset)), mouth.point];
  });

  return {
    random,
    getNoise,
    valley,
    river,
    streams,
    motorway: createSpline(MOTORWAY),
    isInVillage: (point, marginM = 0) => VILLAGES.some((disc) => isInDisc(point, disc, marginM)),
    isInWood: (point, marginM = 0) => WOODS.some((disc) => isInDisc(point, disc, marginM)),
  };
}

export function pickItem<Item>(items: Item[], random: () => number): Item {
  return items[Math.floor(random() * items.length)];
}
