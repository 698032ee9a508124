import type { RegionPackage } from '@downwind/routing/region-package';
import {
  RoutingError,
  type LatLon,
  type Route,
  type Router,
  type RouteRequest,
} from '@downwind/routing/route';

import type { Services } from '../../services/Services';
import { createDeviceRouter, selectPackagesCovering } from './deviceRouter';

export type RouteSource = 'device' | 'server';

export interface SourcedRoute {
  route: Route;
  source: RouteSource;
}

export interface RoutingFeature {
  /**
   * Asks the installed packages, then the server. Rejects with a `RoutingError` if no route
   * exists, and with another error if the server is unavailable.
   */
  getRoute(request: RouteRequest): Promise<SourcedRoute>;
  /** False if only an external map app can lead to `to`. Uses no network. */
  hasCoverage(from: LatLon | null, to: LatLon): Promise<boolean>;
}

interface Dependencies extends Pick<Services, 'logError'> {
  regions: { store: { getState(): { packages: readonly RegionPackage[] } } };
  /** The server's router. The relay client aborts a request after 10 s. */
  relay: Router;
}

/** The country borders are 690 KB, so they are evaluated on first use and not at launch. */
async function isInServerCoverage(point: LatLon): Promise<boolean> {
  const coverage = await import('@downwind/routing/coverage');
  return coverage.isInServerCoverage(point);
}

function isDetourRequest({ blockedPoints, excludedAccessPoints }: RouteRequest): boolean {
  return Boolean(blockedPoints?.length || excludedAccessPoints?.length);
}

export function createRoutingFeature({ regions, relay, logError }: Dependencies): RoutingFeature {
  function getPackagesCovering(points: LatLon[]): RegionPackage[] {
    return selectPackagesCovering(regions.store.getState().packages, points);
  }

  async function getServerRoute(
    request: RouteRequest,
    deviceError: RoutingError | null,
  ): Promise<Route> {
    if (!(await isInServerCoverage(request.to))) {
      throw (
        deviceError ??
        new RoutingError('outside_coverage', 'request.to is outside the server coverage')
      );
    }
    try {
      return await relay.getRoute(request);
    } catch (error) {
      // A driver without signal at a locked gate needs to hear that the map has no other way.
      const isDeviceErrorConclusive = deviceError?.code === 'no_route' && isDetourRequest(request);
      throw isDeviceErrorConclusive ? deviceError : error;
    }
  }

  return {
    async getRoute(request) {
      let deviceError: RoutingError | null = null;
      for (const router of getPackagesCovering([request.from, request.to]).map(
        createDeviceRouter,
      )) {
        try {
          return { route: await router.getRoute(request), source: 'device' };
        } catch (error) {
          if (error instanceof RoutingError) deviceError = error;
          else logError(error);
        }
      }
      return { route: await getServerRoute(request, deviceError), source: 'server' };
    },

    async hasCoverage(from, to) {
      const packages = getPackagesCovering(from ? [from, to] : [to]);
      return (
        packages.some((regionPackage) => regionPackage.containsPoint(to)) || isInServerCoverage(to)
      );
    },
  };
}
