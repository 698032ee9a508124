import { gzipSync } from 'node:zlib';
import {
  type RegionPackage,
  RegionPackageError,
  type Route,
  type RouteRequest,
  RoutingError,
} from '@downwind/routing';
import { isInServerCoverage } from '@downwind/routing/coverage';
import type { RouteOutcome, RouteTaskResult } from './route-task.js';

const OUTSIDE_COVERAGE: RouteOutcome = {
  kind: 'error',
  code: 'outside_coverage',
  message: 'to: outside Europe and Turkey',
};
const NO_PACKAGE: RouteOutcome = {
  kind: 'error',
  code: 'no_road_data',
  message: 'No region package contains both from and to',
};
const CORRUPT_PACKAGE: RouteOutcome = {
  kind: 'error',
  code: 'service_unavailable',
  message: 'The road data for this area is damaged',
};

function compressRoute(route: Route): Uint8Array {
  // zlib returns a view of a 16 KB buffer, all of which a message between threads would copy.
  return new Uint8Array(gzipSync(JSON.stringify(route)));
}

/** Tries each package that contains both ends. If none has a route, the first failure counts. */
export function findRoute(regionPackages: RegionPackage[], request: RouteRequest): RouteTaskResult {
  const packageErrors: string[] = [];
  if (!isInServerCoverage(request.to)) return { outcome: OUTSIDE_COVERAGE, packageErrors };

  let firstFailure: RouteOutcome | undefined;
  for (const regionPackage of regionPackages) {
    try {
      if (!regionPackage.containsPoint(request.from)) continue;
      if (!regionPackage.containsPoint(request.to)) continue;
      const gzippedJson = compressRoute(regionPackage.findRoute(request));
      return { outcome: { kind: 'route', gzippedJson }, packageErrors };
    } catch (error) {
      if (error instanceof RoutingError) {
        firstFailure ??= { kind: 'error', code: error.code, message: error.message };
      } else if (error instanceof RegionPackageError) {
        firstFailure ??= CORRUPT_PACKAGE;
        packageErrors.push(error.message);
      } else {
        throw error;
      }
    }
  }
  return { outcome: firstFailure ?? NO_PACKAGE, packageErrors };
}
