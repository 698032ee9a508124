import type { OsmTags } from '@downwind/region-builder';

import { cutFaces } from './faces';
import { HALF_SIZE_M, ROADS } from './layout';
import {
  createProximityTest,
  createSpline,
  findCrossings,
  getAngle,
  getDistance,
  movePoint,
  offsetLine,
  splitLineByClass,
  type Line,
  type Point,
  type Polygon,
} from './planar';
import type { SampleArea } from './sampleAreas';
import type { Terrain, Way } from './terrain';

const SIDES = [1, -1];
const VALLEY_HALF_WIDTH_M = 95;
const CARRIAGEWAY_OFFSET_M = 9;
const RAMP_OFFSET_M = 85;
const RAMP_VERTEX_COUNT = 13;
const ROUNDABOUT_RADIUS_M = 24;

export interface MainRoads {
  ways: Way[];
  /** The land between the roads. */
  faces: Polygon[];
  /** The strips along the river and the motorway, which no track crosses. */
  corridors: Polygon[];
  roundaboutCenter: Point;
}

/** Both carriageways, and a diamond interchange with `crossRoad`. */
function createMotorway(centerLine: Line, crossRoad: Line, ref: string): Way[] {
  return [centerLine, [...centerLine].reverse()].flatMap((line) => {
    const getParallel = (offsetM: number): Line => offsetLine(line, () => -offsetM);
    const carriageway = getParallel(CARRIAGEWAY_OFFSET_M);
    const [junction] = findCrossings(getParallel(RAMP_OFFSET_M), crossRoad);
    const createRamp = (direction: number): Line => {
      const getIndex = (fraction: number): number =>
        Math.round(junction.firstOffset + direction * RAMP_VERTEX_COUNT * fraction);
      const controlPoints = [
        carriageway[getIndex(1)],
        getParallel(24)[getIndex(0.6)],
        getParallel(65)[getIndex(0.25)],
        junction.point,
      ];
      return createSpline(controlPoints, 15);
    };
    const rampTags = { highway: 'motorway_link', oneway: 'yes' };
    return [
      { line: carriageway, tags: { highway: 'motorway', oneway: 'yes', ref } },
      { line: createRamp(-1), tags: rampTags },
      { line: createRamp(1).reverse(), tags: rampTags },
    ];
  });
}

/** Cuts the area along the river, the motorway and the main roads. */
export function createMainRoads(terrain: Terrain, area: SampleArea): MainRoads {
  const roadLines = ROADS.map((road) =>
    offsetLine(createSpline(road.controlPoints), (point) => 70 * terrain.getNoise(point, 1100)),
  );
  const [interchange] = findCrossings(roadLines[0], terrain.motorway);
  const getVergeWidth = (point: Point): number =>
    42 + 90 * Math.exp(-((getDistance(point, interchange.point) / 330) ** 2));

  const size = HALF_SIZE_M;
  let faces: Polygon[] = [
    [
      [-size, -size],
      [size, -size],
      [size, size],
      [-size, size],
    ],
  ];
  const ways = createMotorway(terrain.motorway, roadLines[0], area.motorwayRef);
  function cutAlong(line: Line, getTags: (midpoint: Point) => OsmTags): void {
    const cut = cutFaces(faces, line);
    faces = cut.faces;
    const runs = cut.chords.flatMap((chord) => splitLineByClass(chord, getTags));
    ways.push(...runs.map((run) => ({ line: run.line, tags: run.lineClass })));
  }

  const isNearBarrier = createProximityTest([terrain.river, terrain.motorway]);
  const corridorTrackTags = { highway: 'track', tracktype: 'grade2' };
  for (const side of SIDES) {
    cutAlong(
      offsetLine(terrain.valley, () => side * VALLEY_HALF_WIDTH_M),
      () => corridorTrackTags,
    );
    cutAlong(
      offsetLine(terrain.motorway, (point) => side * getVergeWidth(point)),
      () => corridorTrackTags,
    );
  }
  ROADS.forEach(({ highway }, index) => {
    const roadTags = { highway, ref: area.roadRefs[index], surface: 'asphalt' };
    const bridgeTags = { ...roadTags, bridge: 'yes', layer: '1' };
    const villageTags = { ...roadTags, maxspeed: '50' };
    cutAlong(roadLines[index], (point) => {
      if (isNearBarrier(point, 40)) return bridgeTags;
      return terrain.isInVillage(point) ? villageTags : roadTags;
    });
  });

  const isCorridor = (face: Polygon): boolean => face.every((point) => isNearBarrier(point, 170));
  return {
    ways,
    faces: faces.filter((face) => !isCorridor(face)),
    corridors: faces.filter(isCorridor),
    roundaboutCenter: findCrossings(roadLines[0], roadLines[1])[0].point,
  };
}

/** Ends every way at a ring around `center`, and adds that ring, counterclockwise. */
export function addRoundabout(ways: Way[], center: Point): Way[] {
  const ringAngles = Array.from({ length: 20 }, (_, index) => (index / 10 - 1) * Math.PI);
  const isInside = (point: Point): boolean => getDistance(point, center) < ROUNDABOUT_RADIUS_M + 8;
  function moveToRing(point: Point): Point {
    const angle = getAngle(center, point);
    ringAngles.push(angle);
    return movePoint(center, angle, ROUNDABOUT_RADIUS_M);
  }

  const approaches = ways.flatMap(({ line, tags }) => {
    const firstIndex = line.findIndex(isInside);
    if (firstIndex < 0) return [{ line, tags }];
    const before = line.slice(0, firstIndex);
    const after = line.slice(firstIndex).filter((point) => !isInside(point));
    return [before, after.reverse()]
      .filter((approach) => approach.length > 0)
      .map((approach) => ({
        line: [...approach, moveToRing(approach[approach.length - 1])],
        tags,
      }));
  });
  const ring = ringAngles
    .sort((left, right) => left - right)
    .map((angle) => movePoint(center, angle, ROUNDABOUT_RADIUS_M));
  const ringTags = { highway: 'primary', junction: 'roundabout' };
  return [...approaches, { line: [...ring, ring[0]], tags: ringTags }];
}
