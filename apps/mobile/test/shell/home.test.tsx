import { screen } from '@testing-library/react-native';

import { launchWithLink, SHARE_ID } from '../crew/crewFixtures';
import { performAction, pressButton, renderApp } from '../renderApp';

async function launchWithRecentShare() {
  const app = await launchWithLink();
  await pressButton('Back');
  return app;
}

it('starts with the hint and a disabled "Go to balloon"', async () => {
  await renderApp();
  expect(screen.getByText('Open a link from your pilot')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Go to balloon' })).toBeDisabled();
});

it('hides the splash screen', async () => {
  const { services } = await renderApp();
  expect(services.device.isSplashScreenVisible).toBe(false);
});

it('leads to the balloon once a link was opened', async () => {
  await launchWithRecentShare();
  await pressButton('Go to balloon');
  expect(screen.getByText('Updated 0 s ago')).toBeVisible();
});

it('lists a recent share with its ID and opened time', async () => {
  await launchWithRecentShare();
  expect(screen.getByText(/^k7Qm2x… · opened \d\d:\d\d$/)).toBeVisible();
});

it('says that a share was opened yesterday', async () => {
  const { jumpBy } = await launchWithRecentShare();
  await jumpBy(24 * 3_600_000);
  expect(screen.getByText(/opened yesterday/)).toBeVisible();
});

it('turns a live entry stale after 60 s', async () => {
  const { jumpBy } = await launchWithRecentShare();
  expect(screen.getByText('Live')).toBeVisible();
  await jumpBy(61_000);
  expect(screen.getByText('Stale')).toBeVisible();
});

it('marks an entry as ended', async () => {
  const { services } = await launchWithRecentShare();
  await performAction(() => services.fakeRelay.endShare(SHARE_ID));
  expect(screen.getByText('Ended')).toBeVisible();
});

it('removes a live entry after confirmation', async () => {
  await launchWithRecentShare();
  await pressButton(/^Remove /);
  await pressButton('Remove');
  expect(screen.getByText('Open a link from your pilot')).toBeVisible();
});
