import { createFeatures } from '../../src/features/createFeatures';
import { createFakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';
import { FakeRouter } from '../fakes/FakeRouter';
import { corruptFiles, HESSE_BYTES } from './regionFixtures';

/** The ends of the package's only road. `VILLAGE` is its only place. */
const ROAD_START = { lat: 49.85, lon: 8.8 };
const VILLAGE = { lat: 49.86, lon: 8.81 };
const REQUEST = { from: ROAD_START, to: VILLAGE, profile: 'firm' } as const;

async function launchWithHesse() {
  const services = createFakeServices();
  services.fakeRelay.router = new FakeRouter();
  services.regionStorage.setBundledPackage(HESSE_BYTES.slice(), 'hesse', '2027-01-01-5ac1e2f0');
  const features = createFeatures(services);
  await features.restoration;
  await flushPromises();
  return { services, ...features };
}

it("names a position after the package's village", async () => {
  const { places } = await launchWithHesse();
  expect(await places.findPlaceName({ lat: 49.851, lon: 8.801 })).toBe('Zeilhard');
});

it('routes on the device while the package is intact', async () => {
  const { routing } = await launchWithHesse();
  expect(await routing.getRoute(REQUEST)).toMatchObject({ source: 'device' });
});

it('routes on the server once the package is corrupt', async () => {
  const { services, routing } = await launchWithHesse();
  corruptFiles(services);
  expect(await routing.getRoute(REQUEST)).toMatchObject({ source: 'server' });
});
