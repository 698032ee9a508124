import { isInBoundingBox } from '@downwind/routing/geometry';
import type { RegionPackage } from '@downwind/routing/region-package';
import type { LatLon, Router } from '@downwind/routing/route';

export function selectPackagesCovering(
  packages: readonly RegionPackage[],
  points: LatLon[],
): RegionPackage[] {
  return packages.filter(({ info }) => points.every((point) => isInBoundingBox(point, info.bbox)));
}

export function createDeviceRouter(regionPackage: RegionPackage): Router {
  return { getRoute: async (request) => regionPackage.findRoute(request) };
}
