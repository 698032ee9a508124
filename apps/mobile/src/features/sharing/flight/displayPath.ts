import { METERS_PER_DEGREE } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';
import simplify from 'simplify-js';

export const MAX_DISPLAY_PATH_LENGTH = 512;
const MIN_TOLERANCE_DEG = 1 / METERS_PER_DEGREE;

/** The line that the map draws. When it outgrows its limit, it is simplified to half of that. */
export function extendDisplayPath(
  displayPath: readonly LatLon[],
  points: readonly LatLon[],
): readonly LatLon[] {
  const extendedPath = displayPath.concat(points);
  if (extendedPath.length <= MAX_DISPLAY_PATH_LENGTH) return extendedPath;

  let vertices = extendedPath.map(({ lat, lon }) => ({ x: lon, y: lat }));
  let toleranceDeg = MIN_TOLERANCE_DEG;
  while (vertices.length > MAX_DISPLAY_PATH_LENGTH / 2) {
    vertices = simplify(vertices, toleranceDeg);
    toleranceDeg *= 1.5;
  }
  return vertices.map(({ x, y }) => ({ lat: y, lon: x }));
}
