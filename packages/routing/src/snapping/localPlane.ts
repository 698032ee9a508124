import { UNITS_PER_DEGREE } from '../format/layout.js';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry.js';
import type { LatLon } from '../route.js';
import type { Box, PolylinePage } from '../storage/polylineSection.js';

/** An equirectangular projection to meters east and north of a center, for a few kilometers. */
export interface LocalPlane {
  centerX: number;
  centerY: number;
  metersPerX: number;
  metersPerY: number;
}

/** The point of a polyline that is nearest to the plane's center. */
export interface Projection {
  eastM: number;
  northM: number;
  distanceM: number;
  segmentIndex: number;
  segmentFraction: number;
}

export function createLocalPlane({ lat, lon }: LatLon): LocalPlane {
  const metersPerY = METERS_PER_DEGREE / UNITS_PER_DEGREE;
  return {
    centerX: lon * UNITS_PER_DEGREE,
    centerY: lat * UNITS_PER_DEGREE,
    metersPerX: metersPerY * Math.cos(lat * RADIANS_PER_DEGREE),
    metersPerY,
  };
}

export function getBoxAround(plane: LocalPlane, radiusM: number): Box {
  const radiusX = radiusM / plane.metersPerX;
  const radiusY = radiusM / plane.metersPerY;
  return {
    minX: Math.floor(plane.centerX - radiusX),
    minY: Math.floor(plane.centerY - radiusY),
    maxX: Math.ceil(plane.centerX + radiusX),
    maxY: Math.ceil(plane.centerY + radiusY),
  };
}

/** Projects the plane's center onto a polyline. Returns null if it is farther than `radiusM`. */
export function projectCenter(
  plane: LocalPlane,
  page: PolylinePage,
  index: number,
  radiusM: number,
): Projection | null {
  const { centerX, centerY, metersPerX, metersPerY } = plane;
  const { pointStarts, xs, ys } = page;
  const start = pointStarts[index];
  let minSquaredDistance = radiusM * radiusM;
  let segmentIndex = -1;
  let segmentFraction = 0;
  let eastM = 0;
  let northM = 0;
  let fromEast = (xs[start] - centerX) * metersPerX;
  let fromNorth = (ys[start] - centerY) * metersPerY;
  for (let point = start + 1, end = pointStarts[index + 1]; point < end; point++) {
    const toEast = (xs[point] - centerX) * metersPerX;
    const toNorth = (ys[point] - centerY) * metersPerY;
    const eastDelta = toEast - fromEast;
    const northDelta = toNorth - fromNorth;
    const dotProduct = -fromEast * eastDelta - fromNorth * northDelta;
    const squaredLength = eastDelta * eastDelta + northDelta * northDelta;
    const fraction =
      dotProduct <= 0 ? 0 : dotProduct >= squaredLength ? 1 : dotProduct / squaredLength;
    const east = fromEast + fraction * eastDelta;
    const north = fromNorth + fraction * northDelta;
    const squaredDistance = east * east + north * north;
    if (squaredDistance <= minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      segmentIndex = point - start - 1;
      segmentFraction = fraction;
      eastM = east;
      northM = north;
    }
    fromEast = toEast;
    fromNorth = toNorth;
  }
  if (segmentIndex < 0) return null;
  return { eastM, northM, distanceM: Math.sqrt(minSquaredDistance), segmentIndex, segmentFraction };
}

export function getSegmentBearingDeg(
  plane: LocalPlane,
  page: PolylinePage,
  index: number,
  segmentIndex: number,
): number {
  const point = page.pointStarts[index] + segmentIndex;
  const eastM = (page.xs[point + 1] - page.xs[point]) * plane.metersPerX;
  const northM = (page.ys[point + 1] - page.ys[point]) * plane.metersPerY;
  return Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
}
