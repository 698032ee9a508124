import { screen } from '@testing-library/react-native';

import { API_URL } from '../fakes/createFakeServices';
import {
  getReadout,
  renderPilotView,
  renderShareScreen,
  stopSharing,
} from '../sharing/renderPilot';

// The browser's half of checks 1 to 3 runs in e2e/, against the real server.

it('1. Share link created', async () => {
  const { services, shareId, flyFor } = await renderShareScreen();
  expect(screen.getByText(`downwind.example/s/${shareId}`)).toBeVisible();
  expect(screen.getByText('4:00:00')).toBeVisible();

  await flyFor(5, { lat: 49.856, lon: 8.8135 });
  const response = await services.fetch(`${API_URL}/shares/${shareId}`);
  expect(await response.json()).toMatchObject({ fix: { lat: 49.856, lon: 8.8135 } });
});

it('2. Stop ends the share', async () => {
  const { services, shareId, flyFor } = await renderShareScreen();
  await flyFor(5);

  await stopSharing();

  expect(screen.getByText('Sharing stopped')).toBeVisible();
  expect((await services.fetch(`${API_URL}/shares/${shareId}`)).status).toBe(404);
  expect(services.locationProvider.isBackgroundOn).toBe(false);
});

it('3. Four-hour expiry', async () => {
  const { services, flyFor, jumpBy } = await renderShareScreen();
  await flyFor(5);
  expect(services.locationProvider.isBackgroundOn).toBe(true);

  await jumpBy(4 * 3_600_000);

  expect(screen.getByText('Share expired – start a new one')).toBeVisible();
  expect(services.locationProvider.isBackgroundOn).toBe(false);
});

it('4. Pilot readouts', async () => {
  const { services, flyFor } = await renderPilotView();
  await flyFor(10, { intervalS: 1, climbRateMs: 2 });
  expect(getReadout('Vertical speed')).toBe('+2.0 m/s');
  expect(services.mapRenderer.getFlightPathLine()).toHaveLength(10);

  await flyFor(10, { intervalS: 1, climbRateMs: 2 });
  expect(services.mapRenderer.getFlightPathLine()).toHaveLength(20);
});
