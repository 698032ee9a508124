import { screen } from '@testing-library/react-native';

import { createNavigationServices, goToBalloon } from '../guidance/navigationFixtures';
import { pressButton } from '../renderApp';

describe('6. Server routing, Europe', () => {
  function goToBalloonWithServerDown() {
    const setup = createNavigationServices();
    setup.router.failWith(new Error('The router is down'));
    return goToBalloon(setup);
  }

  it('marks the route of a crew in France as Server', async () => {
    await goToBalloon();
    expect(screen.getByText('Server')).toBeVisible();
  });

  it('shows the unavailable message with Retry when the server is down', async () => {
    await goToBalloonWithServerDown();
    expect(screen.getByText('Route server unavailable')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('shows the unavailable message when the server has not answered in 10 s', async () => {
    const setup = createNavigationServices();
    setup.router.stall();
    const { advanceBy } = await goToBalloon(setup);
    await advanceBy(10_000);
    expect(screen.getByText('Route server unavailable')).toBeVisible();
  });

  it("hands the balloon's position to a map app from there", async () => {
    const { services } = await goToBalloonWithServerDown();
    await pressButton('Open in another map app');
    await pressButton('Google Maps');
    expect(services.linkHandler.openedUrls).toEqual([
      expect.stringContaining('destination=45.80899,1.31290'),
    ]);
  });
});
