import { createRelayClient } from '@downwind/core';
import {
  RegionPackageError,
  RoutingError,
  type LatLon,
  type RegionPackage,
  type RouteRequest,
} from '@downwind/routing';

import { createRoutingFeature } from '../../src/features/routing';
import { API_URL, createFakeServices } from '../fakes/createFakeServices';
import { buildStraightRoute, FakeRouter } from '../fakes/FakeRouter';

const DARMSTADT = { lat: 49.87, lon: 8.65 };
const FRANKFURT = { lat: 50.11, lon: 8.68 };
const STUTTGART = { lat: 48.78, lon: 9.18 };
const TORONTO = { lat: 43.65, lon: -79.38 };
const IN_HESSE: RouteRequest = { from: DARMSTADT, to: FRANKFURT, profile: 'firm' };

function createPackage(
  findRoute: RegionPackage['findRoute'] = buildStraightRoute,
  region = 'hesse',
): RegionPackage {
  return {
    info: { region, dataVersion: '2027-01-01', bbox: [7.77, 49.39, 10.24, 51.66] },
    findRoute,
    containsPoint: () => true,
    findLines: () => [],
    findPlaces: () => [],
    findNearestPlace: () => null,
  };
}

function createFailingPackage(error: Error) {
  return createPackage(() => {
    throw error;
  });
}

function createRouting(...packages: RegionPackage[]) {
  const services = createFakeServices();
  const server = new FakeRouter();
  services.fakeRelay.router = server;
  const routing = createRoutingFeature({
    regions: { store: { getState: () => ({ packages }) } },
    relay: createRelayClient({ baseUrl: API_URL, fetch: services.fetch, clock: services.clock }),
    logError: services.logError,
  });
  return { routing, server, services };
}

function createLocalRequest(point: LatLon): RouteRequest {
  return { from: { lat: point.lat + 0.01, lon: point.lon }, to: point, profile: 'firm' };
}

describe('with a package', () => {
  it('routes on the device when both points are inside its bbox', async () => {
    const { routing, server } = createRouting(createPackage());
    expect((await routing.getRoute(IN_HESSE)).source).toBe('device');
    expect(server.requests).toEqual([]);
  });

  it.each([
    ['crew', { from: STUTTGART }],
    ['balloon', { to: STUTTGART }],
  ])('asks the server when the %s is outside its bbox', async (_, fields) => {
    const { routing } = createRouting(createPackage());
    expect((await routing.getRoute({ ...IN_HESSE, ...fields })).source).toBe('server');
  });

  it.each([
    ['a point is outside its boundary', new RoutingError('no_road_data', '')],
    ['it has no route', new RoutingError('no_route', '')],
    ['it is corrupt', new RegionPackageError('')],
  ])('asks the server when %s', async (_, error) => {
    const { routing } = createRouting(createFailingPackage(error));
    expect((await routing.getRoute(IN_HESSE)).source).toBe('server');
  });

  it('tries a second package whose bbox overlaps', async () => {
    const { routing } = createRouting(
      createFailingPackage(new RoutingError('no_road_data', '')),
      createPackage(),
    );
    expect((await routing.getRoute(IN_HESSE)).source).toBe('device');
  });

  it('covers its region outside Europe too', async () => {
    const ontario = createPackage();
    ontario.info.bbox = [-80, 43, -79, 44];
    expect(await createRouting(ontario).routing.hasCoverage(null, TORONTO)).toBe(true);
  });

  describe('that has no route, in airplane mode', () => {
    function getRouteOffline(request: RouteRequest) {
      const { routing, services } = createRouting(
        createFailingPackage(new RoutingError('no_route', '')),
      );
      services.fakeRelay.setOnline(false);
      return routing.getRoute(request);
    }

    it('reports the server as unreachable, since a route may leave the region', async () => {
      await expect(getRouteOffline(IN_HESSE)).rejects.toMatchObject({ code: 'unreachable' });
    });

    it('reports no route around a blocked road', async () => {
      await expect(
        getRouteOffline({ ...IN_HESSE, blockedPoints: [DARMSTADT] }),
      ).rejects.toMatchObject({ code: 'no_route' });
    });
  });
});

describe('without a package', () => {
  it.each([
    ['Frankfurt', 50.11, 8.68],
    ['Ankara', 39.93, 32.86],
    ['Van', 38.5, 43.37],
    ['Nicosia', 35.17, 33.36],
    ['Reykjavík', 64.14, -21.9],
    ['Tenerife', 28.29, -16.62],
    ['Ceuta', 35.89, -5.32],
    ['Kyiv', 50.45, 30.52],
    ['Simferopol', 44.95, 34.1],
  ])('routes to %s on the server', async (_, lat, lon) => {
    const { routing } = createRouting();
    expect((await routing.getRoute(createLocalRequest({ lat, lon }))).source).toBe('server');
  });

  it.each([
    ['Kaliningrad', 54.71, 20.51],
    ['Moscow', 55.76, 37.62],
    ['Tbilisi', 41.72, 44.79],
    ['Tunis', 36.81, 10.18],
    ['Cayenne', 4.92, -52.31],
    ['Toronto', 43.65, -79.38],
  ])('has no coverage in %s', async (_, lat, lon) => {
    expect(await createRouting().routing.hasCoverage(null, { lat, lon })).toBe(false);
  });

  it('sends no position to the server for a balloon outside the coverage', async () => {
    const { routing, services } = createRouting();
    await expect(routing.getRoute(createLocalRequest(TORONTO))).rejects.toMatchObject({
      code: 'outside_coverage',
    });
    expect(services.fakeRelay.requests).toEqual([]);
  });

  it("passes on the cause of the server's 422", async () => {
    const { routing, server } = createRouting();
    server.failWith(new RoutingError('no_road_data', ''));
    await expect(routing.getRoute(IN_HESSE)).rejects.toMatchObject({ code: 'no_road_data' });
  });

  it('gives up on a stalled server after 10 s', async () => {
    const { routing, server, services } = createRouting();
    const onError = jest.fn();
    server.stall();
    routing.getRoute(IN_HESSE).catch(onError);
    await services.clock.advanceBy(9_999);
    expect(onError).not.toHaveBeenCalled();
    await services.clock.advanceBy(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
  });
});
