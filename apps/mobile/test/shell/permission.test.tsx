import { screen } from '@testing-library/react-native';

import type { LocationPermission } from '../../src/services/LocationProvider';
import { createServicesWithShare, launchWithLink } from '../crew/crewFixtures';
import { createTestServices, performAction, pressButton, renderApp } from '../renderApp';

async function tapShareWith(permission: Partial<LocationPermission>) {
  const services = createTestServices();
  Object.assign(services.locationProvider.permission, permission);
  const app = await renderApp(services);
  await pressButton('Share position');
  return { ...app, ...services };
}

const FRESH_INSTALL = { foreground: 'undetermined', background: 'undetermined' } as const;

it('explains the permission before the system asks', async () => {
  const { locationProvider } = await tapShareWith(FRESH_INSTALL);
  expect(screen.getByText('Allow your location')).toBeVisible();
  expect(locationProvider.permission.foreground).toBe('undetermined');
});

it('starts sharing before it asks for background location', async () => {
  const { locationProvider } = await tapShareWith(FRESH_INSTALL);
  await pressButton('Continue');
  expect(screen.getByText('Keep going with the screen off')).toBeVisible();
  expect(locationProvider.isBackgroundOn).toBe(true);
});

it('requests background location on Continue', async () => {
  const { locationProvider } = await tapShareWith({ background: 'undetermined' });
  await pressButton('Continue');
  expect(locationProvider.permission.background).toBe('granted');
});

it('keeps sharing when background location is declined', async () => {
  const { locationProvider } = await tapShareWith({ background: 'undetermined' });
  await pressButton('Not now');
  expect(screen.getByRole('button', { name: 'Send link' })).toBeVisible();
  expect(locationProvider.isBackgroundOn).toBe(true);
});

it('shows "Location needed" after a refusal', async () => {
  const { locationProvider } = await tapShareWith(FRESH_INSTALL);
  locationProvider.permissionAnswer = 'denied';
  await pressButton('Continue');
  expect(screen.getByText('Location needed')).toBeVisible();
});

it('opens the system settings', async () => {
  const { linkHandler } = await tapShareWith({ foreground: 'denied' });
  await pressButton('Open settings');
  expect(linkHandler.systemSettingsOpenCount).toBe(1);
});

it('continues when the user returns with the permission granted', async () => {
  const { locationProvider, device } = await tapShareWith({ foreground: 'denied' });
  locationProvider.permission.foreground = 'granted';
  await performAction(() => device.setInForeground(true));
  expect(screen.getByRole('button', { name: 'Send link' })).toBeVisible();
});

it('starts nothing for a permission that is granted after the user went back', async () => {
  const { locationProvider, device } = await tapShareWith({ foreground: 'denied' });
  await pressButton('Back');
  locationProvider.permission.foreground = 'granted';
  await performAction(() => device.setInForeground(true));
  expect(locationProvider.isBackgroundOn).toBe(false);
});

describe('for the crew', () => {
  function openLinkOnFreshInstall() {
    const services = createServicesWithShare();
    Object.assign(services.locationProvider.permission, FRESH_INSTALL);
    return launchWithLink(services);
  }

  it('continues to the navigation', async () => {
    await openLinkOnFreshInstall();
    await pressButton('Go to balloon');
    await pressButton('Continue');
    await pressButton('Not now');
    expect(screen.getByText('Waiting for your position')).toBeVisible();
  });

  it('uses no background location to show the own position', async () => {
    const { services } = await openLinkOnFreshInstall();
    await pressButton('Show my position');
    await pressButton('Continue');
    expect(services.locationProvider).toMatchObject({
      permission: { background: 'undetermined' },
      isWatching: true,
      isBackgroundOn: false,
    });
  });
});

it('explains an approximate location', async () => {
  await tapShareWith({ isPrecise: false });
  expect(screen.getByText(/Turn on precise location/)).toBeVisible();
});

it('explains that location services are off', async () => {
  await tapShareWith({ areServicesEnabled: false });
  expect(screen.getByText(/Location is switched off/)).toBeVisible();
});

it('warns when the permission is revoked while sharing', async () => {
  const { locationProvider, advanceBy } = await tapShareWith({});
  locationProvider.permission.foreground = 'denied';
  await advanceBy(5_000);
  expect(screen.getByText('Location needed')).toBeVisible();
});

it('warns when the system refuses background updates', async () => {
  const { services } = await renderApp();
  jest
    .spyOn(services.locationProvider, 'startBackgroundUpdates')
    .mockRejectedValue(new Error('Refused'));
  await pressButton('Share position');
  expect(screen.getByText('Keep Downwind on screen')).toBeVisible();
});
