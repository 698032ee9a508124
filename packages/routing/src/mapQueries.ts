import { UNITS_PER_DEGREE } from './format/layout.js';
import { LINE_TYPES } from './format/pageSchemas.js';
import { getDistanceM } from './geometry.js';
import type { MapLine, MapLineClass, Place } from './regionPackage.js';
import type { BoundingBox, LatLon } from './route.js';
import { createLocalPlane, getBoxAround } from './snapping/localPlane.js';
import type { Box, PolylineSection } from './storage/polylineSection.js';
import type { RegionData } from './storage/regionData.js';

const INITIAL_PLACE_RADIUS_M = 4000;
const PLACE_RADIUS_GROWTH_FACTOR = 4;
const MAX_DISTANCE_ON_EARTH_M = 20_100_000;

export function findLines(
  data: RegionData,
  viewport: BoundingBox,
  lineClasses?: readonly MapLineClass[],
): MapLine[] {
  const box = toBox(viewport);
  const lines: MapLine[] = [];

  function collectLines(section: PolylineSection, classesByType: (MapLineClass | null)[]): void {
    const selectedClasses = classesByType.map((lineClass) =>
      lineClass && (lineClasses?.includes(lineClass) ?? true) ? lineClass : null,
    );
    if (!selectedClasses.some(Boolean)) return;
    section.visitPolylines(box, (page, index, id) => {
      const lineClass = selectedClasses[page.types[index]];
      if (!lineClass) return;
      const name = section.getName(id);
      const geometry = section.getGeometry(id);
      lines.push(name ? { lineClass, name, geometry } : { lineClass, geometry });
    });
  }

  const lineSectionClasses = LINE_TYPES.map((lineType) => lineType.lineClass);
  collectLines(data.lines, lineSectionClasses);
  collectLines(
    data.edges,
    data.header.wayTypes.map(({ lineClass }) =>
      lineSectionClasses.includes(lineClass) ? null : lineClass,
    ),
  );
  return lines;
}

export function findPlaces(data: RegionData, viewport: BoundingBox): Place[] {
  return findPlacesInBox(data, toBox(viewport));
}

export function findNearestPlace(
  data: RegionData,
  point: LatLon,
  maxDistanceM: number,
): Place | null {
  const plane = createLocalPlane(point);
  const maxRadiusM = Math.min(maxDistanceM, MAX_DISTANCE_ON_EARTH_M);
  for (let radiusM = INITIAL_PLACE_RADIUS_M; ; radiusM *= PLACE_RADIUS_GROWTH_FACTOR) {
    let nearestPlace: Place | null = null;
    let minDistanceM = Math.min(radiusM, maxRadiusM);
    for (const place of findPlacesInBox(data, getBoxAround(plane, minDistanceM))) {
      const distanceM = getDistanceM(point, place);
      if (distanceM <= minDistanceM) [nearestPlace, minDistanceM] = [place, distanceM];
    }
    if (nearestPlace || !(radiusM < maxRadiusM)) return nearestPlace;
  }
}

function findPlacesInBox({ places }: RegionData, box: Box): Place[] {
  const matches: Place[] = [];
  places.visitPolylines(box, (_page, _index, id) => {
    const [x, y] = places.getCoordinates(id);
    if (x < box.minX || x > box.maxX || y < box.minY || y > box.maxY) return;
    matches.push({
      name: places.getName(id),
      lat: y / UNITS_PER_DEGREE,
      lon: x / UNITS_PER_DEGREE,
    });
  });
  return matches;
}

function toBox(viewport: BoundingBox): Box {
  if (!viewport.every(Number.isFinite)) throw new RangeError('viewport must have finite values');
  const [minX, minY, maxX, maxY] = viewport.map((degrees) =>
    Math.round(degrees * UNITS_PER_DEGREE),
  );
  return { minX, minY, maxX, maxY };
}
