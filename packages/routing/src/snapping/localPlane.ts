import { UNITS_PER_DEGREE } from '../format/layout.js';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geometry.js';
import type { LatLon } from '../route.js';
import type { Box, Coordinates } from '../storage/polylineSection.js';

/** An equirectangular projection to meters east and north of a center, for a few kilometers. */
export interface LocalPlane {
  centerX: number;
  centerY: number;
  metersPerX: number;
  metersPerY: number;
}

export interface PlanePoint {
  eastM: number;
  northM: number;
}

/** A point on a polyline, with its distance from the plane's center. */
export interface Projection extends PlanePoint {
  distanceM: number;
  segmentIndex: number;
  /** 1 only at the polyline's last point. Any other point starts a segment. */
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

/**
 * The points of a polyline within `radiusM` that are locally nearest to the plane's center. A track
 * that runs around a field has one on each side.
 */
export function projectCenter(
  plane: LocalPlane,
  coordinates: Coordinates,
  radiusM: number,
): Projection[] {
  const { centerX, centerY, metersPerX, metersPerY } = plane;
  const last = coordinates.length - 2;
  const projections: Projection[] = [];
  let fromEastM = (coordinates[0] - centerX) * metersPerX;
  let fromNorthM = (coordinates[1] - centerY) * metersPerY;
  let wasApproaching = true;
  for (let index = 2; index <= last; index += 2) {
    const eastDeltaM = (coordinates[index] - centerX) * metersPerX - fromEastM;
    const northDeltaM = (coordinates[index + 1] - centerY) * metersPerY - fromNorthM;
    const dotProduct = -fromEastM * eastDeltaM - fromNorthM * northDeltaM;
    const squaredLength = eastDeltaM * eastDeltaM + northDeltaM * northDeltaM;
    const isApproaching = dotProduct >= squaredLength;
    if (isApproaching ? index === last : dotProduct > 0 || wasApproaching) {
      const segmentFraction = isApproaching ? 1 : Math.max(0, dotProduct / squaredLength);
      const eastM = fromEastM + segmentFraction * eastDeltaM;
      const northM = fromNorthM + segmentFraction * northDeltaM;
      const distanceM = Math.sqrt(eastM * eastM + northM * northM);
      if (distanceM <= radiusM) {
        const segmentIndex = index / 2 - 1;
        projections.push({ eastM, northM, distanceM, segmentIndex, segmentFraction });
      }
    }
    wasApproaching = isApproaching;
    fromEastM += eastDeltaM;
    fromNorthM += northDeltaM;
  }
  return projections;
}

export function getSeparationM(first: PlanePoint, second: PlanePoint): number {
  return Math.hypot(first.eastM - second.eastM, first.northM - second.northM);
}

export function toPlanePoint(plane: LocalPlane, { lat, lon }: LatLon): PlanePoint {
  return {
    eastM: (lon * UNITS_PER_DEGREE - plane.centerX) * plane.metersPerX,
    northM: (lat * UNITS_PER_DEGREE - plane.centerY) * plane.metersPerY,
  };
}

export function getSegmentBearingDeg(
  plane: LocalPlane,
  coordinates: Coordinates,
  segmentIndex: number,
): number {
  const [fromX, fromY, toX, toY] = coordinates.slice(2 * segmentIndex, 2 * segmentIndex + 4);
  return (
    Math.atan2((toX - fromX) * plane.metersPerX, (toY - fromY) * plane.metersPerY) /
    RADIANS_PER_DEGREE
  );
}
