import { screen } from '@testing-library/react-native';

import { selectActiveShare } from '../../src/features/sharing';
import type { FakeServices } from '../fakes/createFakeServices';
import { performAction, pressButton, renderApp } from '../renderApp';
import { SimulatedFlight, type FlightOptions } from './simulatedFlight';

/** The real app after a tap on Share position. */
export async function renderShareScreen(services?: FakeServices) {
  const app = await renderApp(services);
  const flight = new SimulatedFlight(app.services);
  await pressButton(/Share position/);
  return {
    ...app,
    /** Empty if the relay has not created the share. */
    shareId: selectActiveShare(app.features.sharing.store.getState())?.id ?? '',
    flyFor: (durationS: number, options?: FlightOptions) =>
      performAction(() => flight.flyFor(durationS, options)),
  };
}

export async function renderPilotView(services?: FakeServices) {
  const app = await renderShareScreen(services);
  await pressButton('Pilot view');
  return app;
}

export async function stopSharing() {
  await pressButton('Stop sharing');
  await pressButton('Stop and delete link');
}

/** The value and unit of the tile with that label. */
export function getReadout(label: string): string {
  const tile = screen.getByRole('group', { name: new RegExp(`^${label}: `) });
  return tile.props['aria-label'].slice(`${label}: `.length);
}
