import pLimit from 'p-limit';

import { createFlight } from '../simulation/flight';
import { getMovementDurationS } from '../simulation/time';
import type { WorldCommand, WorldState } from '../simulation/worldApi';
import type { StandIns } from './createServices';
import { updateSettings } from './phoneStore';
import { sendWorldCommand } from './sendWorldCommand';
import type { SimulatedMotion } from './SimulatedMotion';
import type { Simulator } from './Simulator';

const SAMPLE_INTERVAL_MS = 1_000;
const FAST_FORWARD_LINGER_MS = 400;

/** Starts the GPS samples, one each simulated second. */
export function createSimulator(
  { store, clock, network, locationProvider, linkHandler, regionStorage, logError }: StandIns,
  motion: SimulatedMotion,
): Simulator {
  const runExclusively = pLimit(1);
  let sampledAtMs = clock.getTimeMs();
  let fastForwardTimer: ReturnType<typeof setTimeout> | undefined;
  const getTimeScale = (): number => store.getState().settings.timeScale;

  async function updateWorld(command: WorldCommand): Promise<WorldState> {
    const world = await sendWorldCommand(command);
    clock.setOffset(world.clockOffsetMs);
    store.setState({ world });
    return world;
  }

  function advanceTime(durationMs: number): Promise<void> {
    return runExclusively(async () => {
      await network.waitForIdle();
      await updateWorld(
        durationMs > 0 ? { type: 'advanceClock', durationMs } : { type: 'getState' },
      );
      const timeMs = clock.getTimeMs();
      const movement = motion.advance(getMovementDurationS(sampledAtMs, timeMs));
      sampledAtMs = timeMs;
      // Not awaited: the app's listener can wait for a stalled request, which needs time to pass.
      locationProvider.emitSample(movement, timeMs).catch(logError);
    });
  }

  async function runFor(durationS: number): Promise<void> {
    clearTimeout(fastForwardTimer);
    store.setState({ isFastForwarding: true });
    try {
      for (let second = 0; second < durationS; second++) await advanceTime(SAMPLE_INTERVAL_MS);
      await network.waitForIdle();
    } finally {
      fastForwardTimer = setTimeout(
        () => store.setState({ isFastForwarding: false }),
        FAST_FORWARD_LINGER_MS,
      );
    }
  }

  async function simulateRealSecond(timeScale: number): Promise<void> {
    if (timeScale >= 1) await advanceTime(0);
    if (timeScale > 1) await runFor(timeScale - 1);
  }

  async function runInRealTime(): Promise<never> {
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
      await simulateRealSecond(getTimeScale()).catch(logError);
    }
  }

  async function sendCommand(command: WorldCommand): Promise<void> {
    await runExclusively(() => updateWorld(command));
  }

  store.subscribe(() => clock.setPaused(getTimeScale() === 0));
  void runInRealTime();

  return {
    getState: async () => store.getState(),
    runFor,
    async skipTime(durationS) {
      await advanceTime(durationS * 1000);
      await network.waitForIdle();
    },

    async launchBalloon(plan = {}, settings = {}) {
      await sendCommand({ type: 'launchBalloon', plan, settings });
      const { balloon } = store.getState().world;
      if (!balloon) throw new Error('The world has no balloon after launchBalloon');
      return balloon;
    },
    updateBalloon: (settings) => sendCommand({ type: 'updateBalloon', settings }),
    moveBalloon: (distanceM, bearingDeg) =>
      sendCommand({ type: 'moveBalloon', distanceM, bearingDeg }),
    landBalloon: () => sendCommand({ type: 'landBalloon' }),
    stopBalloon: () => sendCommand({ type: 'stopBalloon' }),

    updatePhone: async (settings) => updateSettings(store, settings),
    openUrl: async (url) => linkHandler.receiveUrl(url),
    corruptRegionFiles: async () => regionStorage.corruptFiles(),

    async movePhone(destination) {
      const { areas } = store.getState().world;
      motion.park(typeof destination === 'string' ? areas[destination].crewStart : destination);
    },
    drive: async () => motion.drive(),
    leaveRoute: async () => motion.leaveRoute(),
    walk: async () => motion.walk(),
    park: async () => motion.park(),
    async fly({ area = 'hesse', progress = 0 } = {}) {
      motion.fly(createFlight(store.getState().world.areas[area].flightLine, progress));
    },
    async setClimbRate(climbRateMs) {
      const { flight } = store.getState();
      if (!flight) throw new Error('The phone is not flying: call fly first');
      motion.fly({ ...flight, climbRateMs });
    },
  };
}
