import { createFeatures } from '../../src/features/createFeatures';
import { selectActiveShare } from '../../src/features/sharing';
import { createFakeServices, restartProcess, type FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';
import { getUploadedFixes, SimulatedFlight } from './simulatedFlight';

/** The app's features without a mounted component, as in the background task. */
export async function createPilot(services: FakeServices = createFakeServices()) {
  const { sharing, restoration } = createFeatures(services);
  await restoration;
  await flushPromises();
  return {
    ...services,
    services,
    sharing,
    flight: new SimulatedFlight(services),
    getState: sharing.store.getState,
    getUploads: () => getUploadedFixes(services),
    getActiveShare() {
      const share = selectActiveShare(sharing.store.getState());
      if (!share)
        throw new Error(
          `Expected an active share, received ${sharing.store.getState().share.status}`,
        );
      return share;
    },
    async startSharing() {
      sharing.startSharing();
      await flushPromises();
    },
    async stopSharing() {
      sharing.stopSharing();
      await flushPromises();
    },
  };
}

export async function createSharingPilot(services?: FakeServices) {
  const pilot = await createPilot(services);
  await pilot.startSharing();
  return pilot;
}

export function restartPilot({ services }: { services: FakeServices }) {
  return createPilot(restartProcess(services));
}
