import { findNearestArea } from '../simulation/areas';
import type { World } from './World';

const UPDATE_INTERVAL_MS = 1_000;
/** Long enough for a crew to reach the landed balloon before it launches again. */
const GROUND_TIME_MS = 20 * 60_000;

/** Launches the balloon and keeps it moving while no phone page is open. Resolves with its link. */
export async function startDemoFlight(world: World): Promise<string | undefined> {
  let lastAirborneMs = Date.now();
  let hasFailed = false;

  async function updateFlight(): Promise<void> {
    const { balloon, areas } = await world.execute({ type: 'getState' });
    if (!balloon?.isLanded) lastAirborneMs = Date.now();
    if (balloon && Date.now() - lastAirborneMs > GROUND_TIME_MS) {
      const area = findNearestArea(areas, balloon.position);
      await world.execute({ type: 'launchBalloon', plan: { area, progress: 0 }, settings: {} });
    }
    hasFailed = false;
  }

  function reportFirstFailure(error: unknown): void {
    if (!hasFailed) console.warn(`The demo balloon cannot reach the server and retries: ${error}`);
    hasFailed = true;
  }

  const { balloon } = await world.execute({ type: 'launchBalloon', plan: {}, settings: {} });
  setInterval(() => updateFlight().catch(reportFirstFailure), UPDATE_INTERVAL_MS);
  return balloon?.link;
}
