import { isInBoundary } from './boundary.js';
import { createRoute } from './createRoute.js';
import { findLines, findNearestPlace, findPlaces } from './mapQueries.js';
import type { ByteSource, RegionPackage } from './regionPackage.js';
import { planPath, searchWithHierarchy } from './search/planPath.js';
import { openRegionData } from './storage/regionData.js';

export interface RegionPackageOptions {
  /** Memory for pages that is kept between calls. 30 MB by default. */
  cacheSizeBytes?: number;
}

/** Reads only the header. Throws a `RegionPackageError` if the file is not a valid package. */
export function openRegionPackage(
  source: ByteSource,
  options: RegionPackageOptions = {},
): RegionPackage {
  const data = openRegionData(source, options.cacheSizeBytes);
  const { cache, header } = data;
  return {
    info: { region: header.region, dataVersion: header.dataVersion, bbox: header.bbox },
    containsPoint: (point) => isInBoundary(point, header.boundary),
    findRoute: (request) =>
      cache.runOperation(() =>
        createRoute(data, planPath(data, request, searchWithHierarchy), request.to),
      ),
    findLines: (viewport, lineClasses) =>
      cache.runOperation(() => findLines(data, viewport, lineClasses)),
    findPlaces: (viewport) => cache.runOperation(() => findPlaces(data, viewport)),
    findNearestPlace: (point, maxDistanceM) =>
      cache.runOperation(() => findNearestPlace(data, point, maxDistanceM)),
  };
}
