import { createFeatures } from '../../src/features/createFeatures';
import { selectShare } from '../../src/features/receivedShares';
import type { FakeServices } from '../fakes/createFakeServices';
import { createServicesWithShare, SHARE_ID, SHARE_LINK } from './crewFixtures';

export async function launchFeatures(services: FakeServices = createServicesWithShare()) {
  const features = createFeatures(services);
  await features.restoration;
  const { receivedShares } = features;
  return {
    ...services,
    services,
    receivedShares,
    getShare: () => selectShare(receivedShares.store.getState(), SHARE_ID),
    getShares: () => receivedShares.store.getState().shares,
    getStoredText: () => services.storage.items.get('receivedShares'),
  };
}

export async function launchWatching(services?: FakeServices) {
  const app = await launchFeatures(services);
  await app.receivedShares.openInput(SHARE_LINK);
  const stopWatching = app.receivedShares.watchShare(SHARE_ID);
  await app.clock.advanceBy(0);
  return { ...app, stopWatching };
}
