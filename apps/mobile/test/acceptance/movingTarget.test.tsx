import { toPosition } from '@downwind/routing/geometry';
import { screen } from '@testing-library/react-native';

import { getPoint, START } from '../guidance/guidanceFixtures';
import { goToBalloon } from '../guidance/navigationFixtures';

const MOVED_BALLOON = getPoint(1300, 1000);

describe('10. Moving target', () => {
  async function moveBalloonBy300M() {
    const app = await goToBalloon();
    await app.drive(START, getPoint(0, 100));
    app.router.route = null;
    await app.publishBalloon(MOVED_BALLOON);
    return app;
  }

  it('shows the "Balloon moved" banner', async () => {
    await moveBalloonBy300M();
    expect(screen.getByText('Balloon moved – route updated')).toBeVisible();
  });

  it('draws the route to the new position', async () => {
    const { services } = await moveBalloonBy300M();
    const expectedEnd = toPosition(MOVED_BALLOON).map((degrees) => expect.closeTo(degrees, 5));
    expect(services.mapRenderer.getRouteLine().at(-1)).toEqual(expectedEnd);
  });
});
