import { fireEvent, screen } from '@testing-library/react-native';

import { FakeRouter } from '../fakes/FakeRouter';
import { performAction, pressButton } from '../renderApp';
import {
  createServicesWithShare,
  CREW_IN_HESSE,
  FIELD_IN_HESSE,
  launchWithLink,
  SHARE_ID,
} from './crewFixtures';

const FLYING_FIX = {
  ...FIELD_IN_HESSE,
  altM: 412,
  speedMs: 4.5,
  courseDeg: 90,
  batteryPercent: 74,
};

async function launchWithOwnPosition() {
  const router = new FakeRouter();
  const app = await launchWithLink(createServicesWithShare(FLYING_FIX));
  app.services.fakeRelay.router = router;
  await performAction(() => app.services.locationProvider.emit(CREW_IN_HESSE));
  return { ...app, router };
}

it('waits for the first position', async () => {
  await launchWithLink(createServicesWithShare(null));
  expect(screen.getByRole('heading', { name: 'Waiting for the first position' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Go to balloon' })).toBeDisabled();
});

it('names the nearest place', async () => {
  await launchWithLink(createServicesWithShare({ lat: 49.86, lon: 8.76 }));
  expect(await screen.findByRole('heading', { name: 'Near Roßdorf' })).toBeVisible();
});

it('shows coordinates where no place is within 50 km', async () => {
  await launchWithLink(createServicesWithShare({ lat: 45, lon: -35 }));
  expect(screen.getByRole('heading', { name: '45.00000, -35.00000' })).toBeVisible();
});

it('shows distance and bearing from the own position', async () => {
  await launchWithOwnPosition();
  expect(screen.getByLabelText('Distance: 2.1 km')).toBeVisible();
  expect(screen.getByLabelText('Bearing: 135° SE')).toBeVisible();
});

it('shows no distance while the own position is unknown', async () => {
  await launchWithLink();
  expect(screen.getByLabelText('Distance: —')).toBeVisible();
});

it('shows speed and battery in flight', async () => {
  await launchWithOwnPosition();
  expect(screen.getByText('Flying · 16 km/h · Battery 74%')).toBeVisible();
});

it('shows that the balloon has landed', async () => {
  await launchWithLink(createServicesWithShare({ ...FIELD_IN_HESSE, isLanded: true }));
  expect(screen.getByText(/^Landed/)).toBeVisible();
});

it('counts the age without rendering the map', async () => {
  const { services, advanceBy } = await launchWithLink();
  const { renderCount } = services.mapRenderer;
  await advanceBy(12_000);
  expect(screen.getByText('Updated 12 s ago')).toBeVisible();
  expect(services.mapRenderer.renderCount).toBe(renderCount);
});

it.each([
  [60_000, 'balloon-live'],
  [61_000, 'balloon-stale'],
])('draws a fix of %d ms as %s', async (ageMs, expectedImageId) => {
  const { services, jumpBy } = await launchWithLink();
  await jumpBy(ageMs);
  expect(services.mapRenderer.getMarker('balloon')?.imageId).toBe(expectedImageId);
});

it.each([
  [60, true],
  [61, false],
])('for a fix that is %d s old, draws the drift line: %s', async (ageS, isDrawn) => {
  const { services, jumpBy } = await launchWithLink(createServicesWithShare(FLYING_FIX));
  await jumpBy(ageS * 1000);
  expect(services.mapRenderer.getLine('drift').length > 0).toBe(isDrawn);
});

it('starts on the default off-road level', async () => {
  const { features } = await launchWithLink();
  await pressButton('Back');
  await performAction(() => features.settings.updateSettings({ defaultProfile: 'all' }));
  await pressButton('Go to balloon');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it('says that a stale balloon was moving', async () => {
  const { jumpBy } = await launchWithLink(createServicesWithShare(FLYING_FIX));
  await jumpBy(120_000);
  expect(screen.getByText('Last seen 2 min ago, moving east at 16 km/h')).toBeVisible();
});

it('shows "No recent update" after 10 minutes', async () => {
  const { jumpBy } = await launchWithLink();
  await jumpBy(601_000);
  expect(screen.getByText('No recent update')).toBeVisible();
});

it('keeps the last fix without a connection', async () => {
  const { services, advanceBy } = await launchWithLink();
  await performAction(() => services.fakeRelay.setOnline(false));
  await advanceBy(20_000);
  expect(screen.getByText('No data connection')).toBeVisible();
  expect(services.mapRenderer.getMarker('balloon')?.point).toMatchObject(FIELD_IN_HESSE);
});

it('says so when the share ends', async () => {
  const { services } = await launchWithLink();
  await performAction(() => services.fakeRelay.endShare(SHARE_ID));
  expect(screen.getByText('This share has ended')).toBeVisible();
});

it('stops the position watcher and the socket in the background', async () => {
  const { services } = await launchWithLink();
  await performAction(() => services.device.setInForeground(false));
  expect(services.locationProvider.isWatching).toBe(false);
  expect(services.fakeRelay.sockets.size).toBe(0);
});

describe('the route preview', () => {
  it('follows the off-road level', async () => {
    const { router } = await launchWithOwnPosition();
    await performAction(() => fireEvent.press(screen.getByRole('radio', { name: 'All' })));
    expect(router.requests.map((request) => request.profile)).toEqual(['firm', 'all']);
  });

  it('is not requested again while nothing moves', async () => {
    const { router, advanceBy } = await launchWithOwnPosition();
    await advanceBy(45_000);
    expect(router.requests).toHaveLength(1);
  });

  it('follows the balloon', async () => {
    const { services, router, advanceBy } = await launchWithOwnPosition();
    await advanceBy(5_000);
    await performAction(() => services.fakeRelay.publishFix(SHARE_ID, { lat: 49.85, lon: 8.82 }));
    await advanceBy(15_000);
    expect(router.requests.at(-1)?.to).toEqual({ lat: 49.85, lon: 8.82 });
  });

  it('says when the route server is unavailable', async () => {
    const { services } = await launchWithLink();
    await performAction(() => services.locationProvider.emit(CREW_IN_HESSE));
    expect(screen.getByText('Route server unavailable')).toBeVisible();
  });
});

describe('the hand-off on request', () => {
  it('opens the chosen app', async () => {
    const { services } = await launchWithLink();
    await pressButton('Open in another map app');
    await pressButton('Google Maps');
    expect(services.linkHandler.openedUrls).toEqual([
      expect.stringMatching(/google.*49\.856\d*,8\.8135/),
    ]);
  });

  it('opens the website when the app is not installed', async () => {
    const { services } = await launchWithLink();
    services.linkHandler.unsupportedUrlPattern = /^geo:|apple/;
    await pressButton('Open in another map app');
    await pressButton(/Apple Maps|Default map app/);
    expect(services.linkHandler.openedUrls).toEqual([
      expect.stringContaining('https://www.google.com/maps'),
    ]);
  });

  it('says so when nothing opens', async () => {
    const { services } = await launchWithLink();
    services.linkHandler.unsupportedUrlPattern = /./;
    await pressButton('Open in another map app');
    await pressButton('Google Maps');
    expect(screen.getByText(/No map app or browser/)).toBeVisible();
  });

  it('copies the coordinates', async () => {
    const { services } = await launchWithLink();
    await pressButton('Open in another map app');
    await pressButton('Copy coordinates');
    expect(services.clipboard.text).toBe('49.85600, 8.81350');
  });
});
