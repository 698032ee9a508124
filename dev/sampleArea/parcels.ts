import type { OsmTags } from '@downwind/region-builder';

import { bisectFace } from './faces';
import {
  closeRing,
  densifyLine,
  getArea,
  getVertexMean,
  splitLineByClass,
  type Line,
  type Polygon,
} from './planar';
import { pickItem, type Terrain, type Way } from './terrain';

const SQUARE_METERS_PER_HECTARE = 10_000;
const MIN_TRACK_FACE_HA = 21;

const AGRICULTURAL_ACCESS_SHARE = 0.14;

/** The way that divides a face depends on the face's size, so better ways form the wider net. */
const DIVIDING_WAYS: { minFaceHa: number; choices: OsmTags[] }[] = [
  { minFaceHa: 620, choices: [{ highway: 'unclassified', surface: 'asphalt' }] },
  {
    minFaceHa: 220,
    choices: [
      { highway: 'track', tracktype: 'grade1', surface: 'asphalt' },
      { highway: 'track', tracktype: 'grade2', surface: 'compacted' },
    ],
  },
  {
    minFaceHa: 70,
    choices: [
      { highway: 'track', tracktype: 'grade2', surface: 'gravel' },
      { highway: 'track', tracktype: 'grade2' },
      { highway: 'track', tracktype: 'grade3' },
    ],
  },
  {
    minFaceHa: MIN_TRACK_FACE_HA,
    choices: [
      { highway: 'track', tracktype: 'grade3' },
      { highway: 'track', tracktype: 'grade4', surface: 'ground' },
      { highway: 'track', tracktype: 'grade5', surface: 'grass' },
    ],
  },
];

export interface Parcels {
  parcels: Polygon[];
  /** The tracks and village streets between the parcels. */
  ways: Way[];
}

/** Divides the faces again and again, down to fields and village blocks. */
export function divideIntoParcels(
  faces: Polygon[],
  terrain: Terrain,
  streetNames: string[],
): Parcels {
  const { random } = terrain;
  const result: Parcels = { parcels: [], ways: [] };

  function getRuralTags(chord: Line, faceHa: number): OsmTags | undefined {
    const choices = DIVIDING_WAYS.find(({ minFaceHa }) => faceHa > minFaceHa)?.choices;
    const tags = choices && pickItem(choices, random);
    if (tags?.highway !== 'track' || random() > AGRICULTURAL_ACCESS_SHARE) return tags;
    const motorVehicle = terrain.isInWood(getVertexMean(chord)) ? 'forestry' : 'agricultural';
    return { ...tags, motor_vehicle: motorVehicle };
  }

  function addWays(chord: Line, faceHa: number): void {
    const ruralTags = getRuralTags(chord, faceHa);
    const streetTags = { highway: 'residential', name: pickItem(streetNames, random) };
    for (const run of splitLineByClass(densifyLine(chord), (point) => terrain.isInVillage(point))) {
      const tags = run.lineClass ? streetTags : ruralTags;
      if (tags) result.ways.push({ line: run.line, tags });
    }
  }

  function divideFace(face: Polygon): void {
    const faceHa = getArea(face) / SQUARE_METERS_PER_HECTARE;
    const isBuiltUp = densifyLine(closeRing(face), 60).some((point) => terrain.isInVillage(point));
    const parcelHa = isBuiltUp ? 1 + 2.4 * random() : 2.5 + 9 * random();
    const isFarmland = faceHa < MIN_TRACK_FACE_HA && !isBuiltUp;
    const cut =
      faceHa > parcelHa && bisectFace(face, isFarmland ? 1.9 : 1 + 0.5 * random(), random);
    if (!cut || cut.chords.length === 0) {
      result.parcels.push(face);
      return;
    }
    for (const chord of cut.chords) addWays(chord, faceHa);
    cut.faces.forEach(divideFace);
  }

  faces.forEach(divideFace);
  return result;
}
