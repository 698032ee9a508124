import { SHARE_LIFETIME_MS } from '@downwind/core';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../renderApp';
import { getReadout, renderPilotView, stopSharing } from './renderPilot';

async function renderAfterFlight() {
  const app = await renderPilotView();
  await app.flyFor(20, { climbRateMs: 1, speedMs: 10 });
  return app;
}

async function renderSummary() {
  const app = await renderAfterFlight();
  await stopSharing();
  return app;
}

async function deleteFlight() {
  await pressButton('Delete flight');
  await pressButton('Delete');
}

it('opens after Stop with the totals', async () => {
  await renderSummary();
  expect(['Duration', 'Distance', 'Highest'].map(getReadout)).toEqual(['1 min', '150 m', '520 m']);
});

it('draws the whole path', async () => {
  const { services } = await renderSummary();
  expect(services.mapRenderer.getFlightPathLine()).toHaveLength(4);
});

it('is offered after expiry', async () => {
  const { jumpBy } = await renderAfterFlight();
  await jumpBy(SHARE_LIFETIME_MS);
  await pressButton('Flight summary');
  expect(getReadout('Distance')).toBe('150 m');
});

it('opens again from Home', async () => {
  await renderSummary();
  await pressButton('Back');
  await pressButton(/Last flight/);
  expect(getReadout('Distance')).toBe('150 m');
});

it('shows a pending deletion', async () => {
  const { services } = await renderAfterFlight();
  services.fakeRelay.setOnline(false);
  await stopSharing();
  expect(screen.getByText('Deletion pending')).toBeVisible();
});

it('exports GPX through the share sheet', async () => {
  const { services } = await renderSummary();
  await pressButton('Export GPX');
  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(/\.gpx$/), mimeType: 'application/gpx+xml' },
  ]);
});

it('deletes the flight after a confirmation', async () => {
  const { services } = await renderSummary();
  await deleteFlight();
  expect(services.flightPathFile.text).toBe('');
  expect(screen.queryByText('Last flight')).toBeNull();
});

it('says when the flight could not be deleted', async () => {
  const { services } = await renderSummary();
  jest.spyOn(services.flightPathFile, 'deleteFile').mockRejectedValue(new Error('I/O error'));
  await deleteFlight();
  expect(screen.getByRole('alert')).toHaveTextContent('That did not work. Try again.');
});
