import type { OsmTags } from '@downwind/region-builder';

import {
  closeRing,
  createProximityTest,
  densifyLine,
  getVertexMean,
  movePoint,
  offsetLine,
  splitLineByClass,
  type Line,
  type Point,
  type Polygon,
} from './planar';
import type { Terrain, Way } from './terrain';

const WOOD_TAGS = { landuse: 'forest' };
const MEADOW_TAGS = { landuse: 'meadow' };
const PARK_SHARE = 0.05;
const HEDGE_SHARE = 0.26;
const COPSE_SHARE = 0.02;
const POND_INTERVAL_VERTICES = 55;

function getParcelTags(parcel: Polygon, terrain: Terrain, isWet: boolean): OsmTags | null {
  const center = getVertexMean(parcel);
  if (terrain.isInVillage(center, 25)) {
    return terrain.random() < PARK_SHARE ? { leisure: 'park' } : { landuse: 'residential' };
  }
  if (terrain.isInWood(center) || terrain.getNoise(center, 600) > 0.88) return WOOD_TAGS;
  const isPasture =
    terrain.isInWood(center, 260 * terrain.random()) ||
    terrain.getNoise(center, 900) + terrain.random() > 1.15;
  if (isWet || isPasture) return MEADOW_TAGS;
  // Real maps leave some land unmapped.
  return terrain.random() < 0.07 ? null : { landuse: 'farmland' };
}

function createStrip(line: Line, getHalfWidth: (point: Point, index: number) => number): Polygon {
  const rightEdge = offsetLine(line, (point, index) => -getHalfWidth(point, index));
  return [...offsetLine(line, getHalfWidth), ...rightEdge.reverse()];
}

/** Belts of trees along parts of a line, narrowing toward their ends. */
function createTreeBelts(course: Line, terrain: Terrain, halfWidthM: number): Polygon[] {
  const hasTrees = (point: Point): boolean =>
    terrain.getNoise(point, 450) > -0.1 && !terrain.isInVillage(point, 30);
  return splitLineByClass(course, hasTrees)
    .filter((run) => run.lineClass && run.line.length > 3)
    .map(({ line }) =>
      createStrip(line, (point, index) => {
        const taper = Math.sqrt(Math.sin((Math.PI * (index + 0.2)) / (line.length - 0.6)));
        return halfWidthM * taper * (1 + 0.5 * terrain.getNoise(point, 90));
      }),
    );
}

function createBlob(center: Point, radiusM: number, terrain: Terrain): Polygon {
  return Array.from({ length: 32 }, (_, index) => {
    const angle = (index / 16) * Math.PI;
    const edgeNoise = terrain.getNoise(movePoint(center, angle, radiusM), radiusM * 2.5);
    return movePoint(center, angle, radiusM * (1 + 0.4 * edgeNoise));
  });
}

/** Fields, meadows, woods, villages and water. */
export function createLandCover(
  parcels: Polygon[],
  corridors: Polygon[],
  roads: Way[],
  terrain: Terrain,
): Way[] {
  const toArea = (polygon: Polygon, tags: OsmTags): Way => ({
    line: densifyLine(closeRing(polygon), 60),
    tags,
  });
  const isNearWater = createProximityTest([terrain.river, ...terrain.streams]);
  const isNearRoad = createProximityTest(roads.map((road) => road.line));
  const ponds = terrain.streams
    .flat()
    .filter((_, index) => index % POND_INTERVAL_VERTICES < 5)
    .filter((point) => !isNearRoad(point, 75) && terrain.random() < 0.5)
    .map((center) => createBlob(center, 22 + 26 * terrain.random(), terrain));
  const openParcels = parcels.filter((parcel) => !terrain.isInVillage(getVertexMean(parcel), 150));
  const hedges = openParcels
    .filter(() => terrain.random() < HEDGE_SHARE)
    .flatMap((parcel) => createTreeBelts(densifyLine(parcel.slice(0, 2)), terrain, 9));
  const copses = openParcels
    .filter(() => terrain.random() < COPSE_SHARE)
    .map((parcel) => createBlob(getVertexMean(parcel), 20 + 45 * terrain.random(), terrain));
  const woods = [
    ...hedges,
    ...copses,
    ...createTreeBelts(terrain.river, terrain, 38),
    ...terrain.streams.flatMap((stream) => createTreeBelts(stream, terrain, 24)),
  ];
  return [
    ...parcels.flatMap((parcel) => {
      const isWet = isNearWater(getVertexMean(parcel), 260 * terrain.random());
      const tags = getParcelTags(parcel, terrain, isWet);
      return tags ? [toArea(parcel, tags)] : [];
    }),
    ...corridors.map((corridor) => toArea(corridor, MEADOW_TAGS)),
    ...woods.map((wood) => toArea(wood, WOOD_TAGS)),
    ...[...ponds, createStrip(terrain.river, () => 12)].map((water) =>
      toArea(water, { natural: 'water' }),
    ),
  ];
}
