import type { RegionPackage } from '@downwind/routing';

import { isActive } from '../../src/features/guidance/session/navSession';
import type { LocationSample } from '../../src/services/LocationProvider';
import { SimulatedNavigation, type Utterance } from '../guidance/SimulatedNavigation';
import { createChaseScenario, MAX_DURATION_S, type FlightPoint } from './chaseScenario';

export interface ChaseResult {
  seed: number;
  utterances: Utterance[];
}

/** Drives the reducer alone, which is fast and shows what each utterance announces. */
export function simulateChase(
  regionPackage: RegionPackage,
  recordedFlight: FlightPoint[],
  seed: number,
): ChaseResult {
  const scenario = createChaseScenario(regionPackage, recordedFlight, seed);
  const navigation = new SimulatedNavigation(
    scenario.getBalloonFix(0),
    (request) => regionPackage.findRoute(request),
    scenario.profile,
  );
  // Every other crew waits 2 s for each route, as with the server.
  navigation.isStalled = seed % 2 === 1;
  let samples: LocationSample[] = [];

  for (
    let elapsedS = 1;
    elapsedS <= MAX_DURATION_S && isActive(navigation.session);
    elapsedS += 1
  ) {
    const walkingTarget = navigation.phase === 'onFoot' ? navigation.session.balloon : null;
    scenario.driver.advance(navigation.route, walkingTarget);

    navigation.timeMs += 1000;
    const fix = scenario.readVehicleGps();
    if (fix) samples.push(navigation.createSample(fix));
    if (scenario.isBatching()) navigation.dispatch({ type: 'tick' });
    else {
      navigation.dispatch({ type: 'locationsReceived', samples });
      samples = [];
    }
    if (!scenario.isWithoutData() && scenario.isUploadDue(elapsedS))
      navigation.sendBalloon(scenario.getBalloonFix(elapsedS));
    if (navigation.timeMs >= (navigation.requests.at(-1)?.timeMs ?? 0) + 2000)
      navigation.answerRequest();
  }
  return { seed, utterances: navigation.utterances };
}
