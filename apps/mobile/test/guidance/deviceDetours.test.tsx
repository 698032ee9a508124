import { fireEvent, screen } from '@testing-library/react-native';

import { performAction, pressButton } from '../renderApp';
import { createFarmlandServices, FARMLAND_START, getFarmlandPoint } from './farmlandPackage';
import { openBalloonMap } from './navigationFixtures';

async function blockRoadAt(eastM: number, northM: number) {
  const app = await openBalloonMap(createFarmlandServices());
  await performAction(() => app.services.fakeRelay.setOnline(false));
  await app.sendFixes(FARMLAND_START);
  await performAction(() => fireEvent.press(screen.getByRole('radio', { name: 'All' })));
  await pressButton('Go to balloon');
  await app.drive(FARMLAND_START, getFarmlandPoint(0, 0));
  await app.drive(getFarmlandPoint(0, 0), getFarmlandPoint(eastM, northM));
  await app.sendFixes(...Array(5).fill({ ...getFarmlandPoint(eastM, northM), speedMs: 0 }));
  await pressButton('Road blocked');
  return app;
}

it('turns the crew around on a blocked track, with the real engine in airplane mode', async () => {
  const { services } = await blockRoadAt(200, 0);
  expect(services.speechOutput.spokenTexts.at(-1)).toBe(
    'Found another way. Turn around where it is safe',
  );
  expect(screen.getByText(/^3\.5 km · arrive/)).toBeVisible();
});
