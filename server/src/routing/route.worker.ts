import { openRegionPackage, type RegionPackage, type RouteRequest } from '@downwind/routing';
import { openFileByteSource } from '@downwind/routing/node';
import { workerData } from 'piscina';
import { findRoute } from './find-route.js';
import type { RouteTaskResult, RouteWorkerData } from './route-task.js';

const PAGE_CACHE_BYTES = 128 * 2 ** 20;

const { packagePaths }: RouteWorkerData = workerData;
const regionPackages: RegionPackage[] = [];
/** A replacement thread starts long after boot, when a file may have been moved or overwritten. */
const openErrors: string[] = [];

for (const filePath of packagePaths) {
  try {
    regionPackages.push(
      openRegionPackage(openFileByteSource(filePath), { cacheSizeBytes: PAGE_CACHE_BYTES }),
    );
  } catch (error) {
    openErrors.push(String(error));
  }
}

export function runRouteTask(request: RouteRequest): RouteTaskResult {
  const { outcome, packageErrors } = findRoute(regionPackages, request);
  return { outcome, packageErrors: [...openErrors, ...packageErrors] };
}
