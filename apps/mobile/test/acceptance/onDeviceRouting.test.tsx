import { screen } from '@testing-library/react-native';

import { createFarmlandServices, FARMLAND_START } from '../guidance/farmlandPackage';
import { openBalloonMap } from '../guidance/navigationFixtures';
import { performAction, pressButton } from '../renderApp';

describe('5. On-device routing offline', () => {
  async function goToBalloonInAirplaneMode() {
    const app = await openBalloonMap(createFarmlandServices());
    await performAction(() => app.services.fakeRelay.setOnline(false));
    await app.sendFixes(FARMLAND_START);
    await pressButton('Go to balloon');
    return app;
  }

  it('marks the route as On device', async () => {
    await goToBalloonInAirplaneMode();
    expect(screen.getByText('On device')).toBeVisible();
  });

  it('speaks instructions', async () => {
    const { services } = await goToBalloonInAirplaneMode();
    expect(services.speechOutput.spokenTexts).toEqual([
      expect.stringMatching(/^Head north on Ringstraße\. /),
    ]);
  });
});
