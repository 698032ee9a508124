import { test as baseTest } from '@playwright/test';
import { type Relay, startRelay } from './startRelay';
import { startShare, type TestShare } from './startShare';

const RELAY_START_TIMEOUT_MS = 120_000;

interface WorkerFixtures {
  /** Variables for the server, such as `MAPBOX_ACCESS_TOKEN`. */
  relayEnvironment: Record<string, string>;
  /** One per worker, so that advancing its clock affects no other running test. */
  relay: Relay;
}

export const test = baseTest.extend<{ share: TestShare }, WorkerFixtures>({
  relayEnvironment: [{}, { scope: 'worker', option: true }],
  relay: [
    async ({ relayEnvironment }, use) => {
      const relay = await startRelay(relayEnvironment);
      await use(relay);
      await relay.stop();
    },
    { scope: 'worker', timeout: RELAY_START_TIMEOUT_MS },
  ],
  share: async ({ relay }, use) => use(await startShare(relay)),
});
