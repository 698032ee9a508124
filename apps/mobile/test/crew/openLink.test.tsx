import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, pressButton, renderApp } from '../renderApp';
import { createServicesWithShare, launchWithLink, SHARE_LINK } from './crewFixtures';

async function submitText(text: string) {
  await pressButton('Paste link');
  fireEvent.changeText(screen.getByLabelText('Link or coordinates'), text);
  await pressButton('Open');
}

it('opens the link that launched the app', async () => {
  await launchWithLink();
  expect(screen.getByText('Updated 0 s ago')).toBeVisible();
});

it('opens a link that arrives while the app runs', async () => {
  const { services } = await renderApp(createServicesWithShare());
  await performAction(() => services.linkHandler.receiveUrl(SHARE_LINK));
  expect(screen.getByText('Updated 0 s ago')).toBeVisible();
});

it('stays on Home for a URL that is not a share link', async () => {
  await launchWithLink(undefined, 'downwind://expo-development-client/?url=x');
  expect(screen.getByText('Open a link from your pilot')).toBeVisible();
});

it('shows progress until the relay answers', async () => {
  const services = createServicesWithShare();
  services.fakeRelay.intercept = () => new Promise(() => undefined);
  await launchWithLink(services);
  expect(screen.getByText('Opening the link…')).toBeVisible();
});

it('opens the share on Retry once there is signal', async () => {
  const services = createServicesWithShare();
  services.fakeRelay.setOnline(false);
  await launchWithLink(services);
  expect(screen.getByText('No connection')).toBeVisible();

  services.fakeRelay.setOnline(true);
  await pressButton('Retry');
  expect(screen.getByText('Updated 0 s ago')).toBeVisible();
});

it('opens the link in the clipboard', async () => {
  const { services } = await renderApp(createServicesWithShare());
  services.clipboard.text = `Follow me: ${SHARE_LINK}.`;
  await pressButton('Paste link');
  expect(screen.getByText('Updated 0 s ago')).toBeVisible();
});

it('opens typed coordinates when the clipboard is empty', async () => {
  await renderApp();
  await submitText('49,856 8,8135');
  expect(screen.getByText('Pasted position')).toBeVisible();
});

it('names the cause beside invalid text', async () => {
  await renderApp();
  await submitText('99.123, 8.813');
  expect(screen.getByText(/out of range/)).toBeVisible();
});

it('keeps invalid text for correction', async () => {
  await renderApp();
  await submitText('99.123, 8.813');
  expect(screen.getByDisplayValue('99.123, 8.813')).toBeVisible();
});
