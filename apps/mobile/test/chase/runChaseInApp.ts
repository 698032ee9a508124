import { buildShareLink } from '@downwind/core';

import { createFeatures } from '../../src/features/createFeatures';
import { getPhase, isActive, isGuided } from '../../src/features/guidance';
import { createHeadlessServices } from '../fakes/createHeadlessServices';
import { flushPromises } from '../fakes/FakeClock';
import type { SampleFields } from '../fakes/FakeLocationProvider';
import { MAX_DURATION_S, type ChaseScenario } from './chaseScenario';

const SHARE_ID = 'k7Qm2xHd81LpZs0VbN3eT';

/**
 * Runs a chase through all features, from the link to the speech output, with `packageBytes`
 * installed. As on a locked Android phone, no timer fires. Returns the phone's services.
 */
export async function runChaseInApp(packageBytes: Uint8Array, scenario: ChaseScenario) {
  const services = createHeadlessServices('android');
  const { clock, fakeRelay, locationProvider } = services;
  services.regionStorage.setBundledPackage(packageBytes, 'darmstadt');
  fakeRelay.createShare(SHARE_ID);
  fakeRelay.publishFix(SHARE_ID, scenario.getBalloonFix(0));

  const { receivedShares, guidance, restoration } = createFeatures(services);
  await restoration;
  await flushPromises();
  await receivedShares.openInput(buildShareLink(services.apiUrl, SHARE_ID));
  guidance.startNavigation(SHARE_ID, scenario.profile);
  services.device.setInForeground(false);
  clock.areTimersStopped = true;
  let samples: SampleFields[] = [];

  for (let elapsedS = 1; elapsedS <= MAX_DURATION_S; elapsedS += 1) {
    const { session } = guidance.store.getState();
    if (!session || !isActive(session)) break;
    const isOnFoot = isGuided(session) && getPhase(session, clock.getTimeMs()) === 'onFoot';
    scenario.driver.advance(session.guidance?.guidedRoute.route, isOnFoot ? session.balloon : null);

    await clock.advanceBy(1000);
    fakeRelay.setOnline(!scenario.isWithoutData());
    if (scenario.isUploadDue(elapsedS))
      fakeRelay.publishFix(SHARE_ID, scenario.getBalloonFix(elapsedS));
    const fix = scenario.readVehicleGps();
    if (fix) samples.push({ ...fix, timestampMs: clock.getTimeMs() });
    if (!scenario.isBatching() && samples.length > 0) {
      await locationProvider.emit(...samples);
      samples = [];
    }
  }
  return services;
}
