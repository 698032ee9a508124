import type { OsmData, OsmNode } from '@downwind/region-builder';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@downwind/routing';

import { createBuildings } from './buildings';
import { getConnectedWays, getPointKey, insertJunctions } from './junctions';
import { createLandCover } from './landCover';
import { HALF_SIZE_M, VILLAGES } from './layout';
import { addRoundabout, createMainRoads } from './mainRoads';
import { divideIntoParcels } from './parcels';
import { findCrossings, getAngle, getDistance, movePoint, type Point } from './planar';
import type { SampleArea } from './sampleAreas';
import { createTerrain, type TaggedPoint, type Terrain, type Way } from './terrain';

const GATE_SHARE = 0.05;
const MIN_TOWN_RADIUS_M = 700;
/** The river and the motorway run past the area's edge, and the warp moves that edge. */
const BBOX_MARGIN_M = 600;

function toLatLon([x, y]: Point, { center }: SampleArea): LatLon {
  return {
    lat: center.lat + y / METERS_PER_DEGREE,
    lon: center.lon + x / (METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE)),
  };
}

/** Bends the straight cuts into the curves of a real landscape, and turns the layout. */
function warpPoint(point: Point, terrain: Terrain, area: SampleArea): Point {
  const getShift = (sample: Point): number =>
    95 * terrain.getNoise(sample, 2100) + 19 * terrain.getNoise(sample, 620);
  const [x, y] = point;
  const warped: Point = [x + getShift([x, y]), y + getShift([y + 9000, -x])];
  const angle = getAngle([0, 0], warped) + (area.quarterTurnCount * Math.PI) / 2;
  return movePoint([0, 0], angle, getDistance([0, 0], warped));
}

/** Grass tracks have no culverts. */
function createFords(ways: Way[], terrain: Terrain): TaggedPoint[] {
  return ways
    .filter((way) => way.tags.tracktype === 'grade5')
    .flatMap((way) => terrain.streams.flatMap((stream) => findCrossings(way.line, stream)))
    .map(({ point }) => ({ point, tags: { ford: 'yes' } }));
}

function createGates(ways: Way[], terrain: Terrain): TaggedPoint[] {
  return ways
    .filter(({ line, tags }) => tags.highway === 'track' && line.length > 4)
    .filter(() => terrain.random() < GATE_SHARE)
    .map(({ line }) => ({ point: line[2], tags: { barrier: 'gate' } }));
}

function createPlaces(area: SampleArea): TaggedPoint[] {
  return VILLAGES.map(({ center, radiusM }, index) => ({
    point: center,
    tags: {
      place: radiusM > MIN_TOWN_RADIUS_M ? 'town' : 'village',
      name: area.villageNames[index],
    },
  }));
}

/** About 12 by 12 km of invented countryside. The same `area` always gives the same data. */
export function generateSampleArea(area: SampleArea): OsmData {
  const terrain = createTerrain(area.seed);
  const mainRoads = createMainRoads(terrain, area);
  const { parcels, ways: minorWays } = divideIntoParcels(
    mainRoads.faces,
    terrain,
    area.streetNames,
  );
  const fords = createFords(minorWays, terrain);
  const joinedWays = insertJunctions(
    [...mainRoads.ways, ...minorWays],
    fords.map((ford) => ford.point),
  );
  const roads = getConnectedWays(addRoundabout(joinedWays, mainRoads.roundaboutCenter));
  const ways: Way[] = [
    ...roads,
    { line: terrain.river, tags: { waterway: 'river', name: area.riverName } },
    ...terrain.streams.map((line) => ({ line, tags: { waterway: 'stream' } })),
    ...createLandCover(parcels, mainRoads.corridors, roads, terrain),
    ...createBuildings(roads, terrain),
  ];

  const nodes = new Map<string, OsmNode>();
  function getNode(point: Point): OsmNode {
    const key = getPointKey(point);
    const node = nodes.get(key) ?? {
      id: nodes.size + 1,
      ...toLatLon(warpPoint(point, terrain, area), area),
    };
    nodes.set(key, node);
    return node;
  }
  const osmWays = ways.map(({ line, tags }, index) => ({
    id: index + 1,
    nodeIds: line.map((point) => getNode(point).id),
    tags,
  }));
  for (const { point, tags } of [...fords, ...createGates(roads, terrain), ...createPlaces(area)]) {
    getNode(point).tags = tags;
  }

  const extentM = HALF_SIZE_M + BBOX_MARGIN_M;
  const southwest = toLatLon([-extentM, -extentM], area);
  const northeast = toLatLon([extentM, extentM], area);
  return {
    nodes: [...nodes.values()],
    ways: osmWays,
    relations: [],
    bbox: [southwest.lon, southwest.lat, northeast.lon, northeast.lat],
  };
}
