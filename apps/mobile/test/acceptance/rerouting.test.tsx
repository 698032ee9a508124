import { toPosition } from '@downwind/routing/geometry';

import { createOffRouteFixes, getPoint, START } from '../guidance/guidanceFixtures';
import { goToBalloon } from '../guidance/navigationFixtures';

describe('8. Rerouting', () => {
  async function leaveRouteFor3Fixes() {
    const app = await goToBalloon();
    await app.drive(START, getPoint(0, 300));
    app.router.route = null;
    await app.sendFixes(...createOffRouteFixes(3));
    return app;
  }

  it('speaks "Rerouting" after 3 fixes 60 m off the route', async () => {
    const { services } = await leaveRouteFor3Fixes();
    expect(services.speechOutput.spokenTexts.at(-1)).toBe('Rerouting');
  });

  it('draws a new route from the vehicle', async () => {
    const { services } = await leaveRouteFor3Fixes();
    const expectedStart = toPosition(getPoint(60, 330)).map((degrees) =>
      expect.closeTo(degrees, 5),
    );
    expect(services.mapRenderer.getRouteLine()[0]).toEqual(expectedStart);
  });
});
