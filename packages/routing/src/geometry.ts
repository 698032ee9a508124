import type { BoundingBox, LatLon, Position } from './route.js';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toPosition(point: LatLon): Position {
  return [point.lon, point.lat];
}

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

/** Great-circle distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing in [0, 360), clockwise from north. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Signed rotation from one bearing to another in [-180, 180); positive is clockwise. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((((toBearingDeg - fromBearingDeg) % 360) + 540) % 360) - 180;
}

/** The point at `distanceM` from `origin` along the great circle that starts at `bearingDeg`. */
export function getDestination(origin: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(angle) +
      Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * Math.sin(lat),
  );
  return {
    lat: lat / RADIANS_PER_DEGREE,
    lon: getTurnAngleDeg(0, origin.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

export function isInBoundingBox(point: LatLon, [west, south, east, north]: BoundingBox): boolean {
  return point.lon >= west && point.lon <= east && point.lat >= south && point.lat <= north;
}
