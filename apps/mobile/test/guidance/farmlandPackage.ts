import type { OsmData } from '@downwind/region-builder';
import { getDestination } from '@downwind/routing/geometry';

import { createServicesWithShare } from '../crew/crewFixtures';
import { buildTestPackage } from '../fakes/buildTestPackage';
import { FakeRouter } from '../fakes/FakeRouter';

/** Meters from a junction in Hesse. */
export function getFarmlandPoint(eastM: number, northM: number) {
  return getDestination(getDestination({ lat: 49.85, lon: 8.8 }, 0, northM), 90, eastM);
}

export const FARMLAND_START = getFarmlandPoint(0, -300);
const FARMLAND_BALLOON = getFarmlandPoint(1020, -300);

/**
 * A paved road makes a loop of 3 km that a grade3 track of 1 km cuts short.
 *
 *     3 ─── 4
 *     2 ╌╌╌ 5
 *     1     6
 */
const FARMLAND: OsmData = {
  bbox: [8.75, 49.8, 8.87, 49.9],
  nodes: [
    [0, -600],
    [0, 0],
    [0, 1000],
    [1000, 1000],
    [1000, 0],
    [1000, -600],
  ].map(([eastM, northM], index) => ({ id: index + 1, ...getFarmlandPoint(eastM, northM) })),
  ways: [
    { id: 1, nodeIds: [1, 2, 3, 4, 5, 6], tags: { highway: 'unclassified', name: 'Ringstraße' } },
    { id: 2, nodeIds: [2, 5], tags: { highway: 'track', tracktype: 'grade3' } },
  ],
  relations: [],
};

/** A phone with the farmland as its Hesse package, and a server router that nothing should ask. */
export function createFarmlandServices() {
  const services = createServicesWithShare(FARMLAND_BALLOON);
  const bytes = buildTestPackage('hesse', FARMLAND);
  services.regionStorage.setBundledPackage(bytes, 'hesse', '2027-01-01-5ac1e2f0');
  const router = new FakeRouter();
  services.fakeRelay.router = router;
  return { services, router };
}
