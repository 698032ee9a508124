import type { LatLon, Route } from '@downwind/routing';

export const ORIGIN = { lat: 50, lon: 9 };

/** Points about 7 m apart, going east from `ORIGIN`. */
export function createPath(pointCount: number): LatLon[] {
  return Array.from({ length: pointCount }, (_, index) => ({ lat: 50, lon: 9 + index * 1e-4 }));
}

export function createRoute(pointCount: number): Route {
  return {
    geometry: createPath(pointCount).map(({ lat, lon }) => [lon, lat]),
    maneuvers: [],
    distanceM: 7 * pointCount,
    durationS: pointCount,
    targetLat: 50.001,
    targetLon: 9.002,
    offNetworkDistanceM: 100,
    unpavedRanges: [],
    restrictedRanges: [],
  };
}
