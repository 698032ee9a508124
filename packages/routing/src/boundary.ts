import type { Polygon } from './format/header.js';
import type { LatLon, Position } from './route.js';

export function isInBoundary(point: LatLon, boundary: Polygon[]): boolean {
  return boundary.some(
    ([outerRing, ...holes]) =>
      isInRing(point, outerRing) && !holes.some((hole) => isInRing(point, hole)),
  );
}

/** Counts the segments that a ray to the east crosses. The ring's last position is its first. */
function isInRing({ lat, lon }: LatLon, ring: Position[]): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    if (from[1] > lat === to[1] > lat) continue;
    const crossingLon = from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1]);
    if (lon < crossingLon) isInside = !isInside;
  }
  return isInside;
}
