import { fireEvent, screen } from '@testing-library/react-native';

import { createFeatures } from '../../src/features/createFeatures';
import { restartProcess, type FakeServices } from '../fakes/createFakeServices';
import { createTestServices, performAction, pressButton, renderApp } from '../renderApp';

async function openSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

async function getSettingsAfterRestart(services: FakeServices) {
  const features = createFeatures(restartProcess(services));
  await features.restoration;
  return features.settings.store.getState();
}

it.each([
  ['Aviation', { units: 'aviation' }],
  ['All', { defaultProfile: 'all' }],
  ['Google Maps', { externalApp: 'google' }],
])('keeps the choice of %s across a restart', async (name, expectedSettings) => {
  const { services } = await openSettings();
  await performAction(() => fireEvent.press(screen.getByRole('radio', { name })));
  expect(await getSettingsAfterRestart(services)).toMatchObject(expectedSettings);
});

it('keeps the voice off across a restart', async () => {
  const { services } = await openSettings();
  await performAction(() => fireEvent(screen.getByRole('switch'), 'valueChange', false));
  expect(await getSettingsAfterRestart(services)).toMatchObject({ voice: false });
});

it('shows a failed save', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await performAction(() => fireEvent.press(screen.getByRole('radio', { name: 'Aviation' })));
  expect(screen.getByText(/could not be saved/)).toBeVisible();
});

it('starts with the defaults when the stored settings are corrupt', async () => {
  const services = createTestServices();
  services.storage.items.set('settings', '{"formatVersion":1,"sett');
  expect(await getSettingsAfterRestart(services)).toMatchObject({ units: 'metric', voice: true });
});

it.each(['Disclaimer', 'Privacy', 'Data credits', 'Version 1.0.0'])('shows %s', async (text) => {
  await openSettings();
  expect(screen.getByText(text)).toBeVisible();
});
