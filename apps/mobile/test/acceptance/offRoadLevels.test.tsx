import { fireEvent, screen } from '@testing-library/react-native';

import { createFarmlandServices, FARMLAND_START } from '../guidance/farmlandPackage';
import { openBalloonMap } from '../guidance/navigationFixtures';
import { performAction, pressButton } from '../renderApp';

describe('9. Off-road levels', () => {
  async function goToBalloonOn(level: 'Off' | 'All') {
    const { features, sendFixes } = await openBalloonMap(createFarmlandServices());
    await sendFixes(FARMLAND_START);
    await performAction(() => fireEvent.press(screen.getByRole('radio', { name: level })));
    await pressButton('Go to balloon');
    return features.guidance.store.getState().session?.guidance?.guidedRoute.route;
  }

  it('takes the 1.6 km over the farm track on All', async () => {
    await goToBalloonOn('All');
    expect(screen.getByText(/^1\.6 km · arrive/)).toBeVisible();
    expect(screen.getByText('Turn right onto farm track')).toBeVisible();
  });

  it('takes the 3.6 km on paved roads on Off', async () => {
    const route = await goToBalloonOn('Off');
    expect(screen.getByText(/^3\.6 km · arrive/)).toBeVisible();
    expect(route?.unpavedRanges).toEqual([]);
  });
});
