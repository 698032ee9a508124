import type { LatLon, Route } from '@downwind/routing/route';

import { createServicesWithShare, launchWithLink, SHARE_ID } from '../crew/crewFixtures';
import type { SampleFields } from '../fakes/FakeLocationProvider';
import { FakeRouter } from '../fakes/FakeRouter';
import { performAction, pressButton } from '../renderApp';
import { RIGHT_TURN_ROUTE, START } from './guidanceFixtures';
import { createFixes } from './SimulatedNavigation';

export const BALLOON = { lat: RIGHT_TURN_ROUTE.targetLat, lon: RIGHT_TURN_ROUTE.targetLon };

/** A relay with a balloon at the target of `route`, and a router that answers with `route`. */
export function createNavigationServices(route: Route = RIGHT_TURN_ROUTE) {
  const services = createServicesWithShare({ lat: route.targetLat, lon: route.targetLon });
  const router = new FakeRouter();
  router.route = route;
  services.fakeRelay.router = router;
  return { services, router };
}

/** Opens the pilot's link in the real App, and stops on the balloon map. */
export async function openBalloonMap({ services, router } = createNavigationServices()) {
  const app = await launchWithLink(services);

  /** Sends each fix one second after the previous one. */
  async function sendFixes(...fixes: SampleFields[]) {
    for (const fix of fixes) {
      await performAction(async () => {
        await services.clock.advanceBy(1000);
        // Not awaited: the callback lasts as long as a stalled route request.
        void services.locationProvider.emit(fix);
      });
    }
  }

  return {
    ...app,
    router,
    sendFixes,
    drive: (from: LatLon, to: LatLon) => sendFixes(...createFixes(from, to, 20)),
    publishBalloon: (fix: Parameters<typeof services.fakeRelay.publishFix>[1]) =>
      performAction(() => services.fakeRelay.publishFix(SHARE_ID, fix)),
  };
}

/** Taps Go to balloon with the vehicle at `position`. */
export async function goToBalloon(
  setup = createNavigationServices(),
  position: SampleFields | null = START,
) {
  const app = await openBalloonMap(setup);
  if (position) await app.sendFixes(position);
  await pressButton('Go to balloon');
  return app;
}
