import { launchWithLink, SHARE_ID } from '../crew/crewFixtures';
import { createTestServices, performAction, pressButton, renderApp } from '../renderApp';

async function startSharingAndNavigating() {
  const { services, features } = await launchWithLink();
  await performAction(() => features.sharing.startSharing());
  await performAction(() => features.guidance.startNavigation(SHARE_ID, 'firm'));
  return { ...services, ...features };
}

describe('11. Background location scope', () => {
  it('is off with no share and no navigation', async () => {
    const { services } = await renderApp();
    expect(services.locationProvider.isBackgroundOn).toBe(false);
  });

  it('is off while the crew only watches the balloon', async () => {
    const { services } = await launchWithLink();
    expect(services.locationProvider.isBackgroundOn).toBe(false);
  });

  it('is on from the tap on "Go to balloon"', async () => {
    const { services } = await launchWithLink();
    await pressButton('Go to balloon');
    expect(services.locationProvider.isBackgroundOn).toBe(true);
  });

  it('stays on for the navigation when the share ends', async () => {
    const { locationProvider, sharing } = await startSharingAndNavigating();
    await performAction(() => sharing.stopSharing());
    expect(locationProvider.isBackgroundOn).toBe(true);
  });

  it('stays on for the share when the navigation ends', async () => {
    const { locationProvider, guidance } = await startSharingAndNavigating();
    await performAction(() => guidance.endNavigation());
    expect(locationProvider.isBackgroundOn).toBe(true);
  });

  it('is off once both have ended', async () => {
    const { locationProvider, sharing, guidance } = await startSharingAndNavigating();
    await performAction(() => guidance.endNavigation());
    await performAction(() => sharing.stopSharing());
    expect(locationProvider.isBackgroundOn).toBe(false);
  });

  it('stops a task that outlived the process with nothing active', async () => {
    const services = createTestServices();
    services.locationProvider.backgroundNotification = { title: 'Sharing', body: '' };
    await renderApp(services);
    expect(services.locationProvider.isBackgroundOn).toBe(false);
  });
});
