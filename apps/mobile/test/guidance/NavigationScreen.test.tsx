import { RoutingError } from '@downwind/routing/route';
import { fireEvent, screen } from '@testing-library/react-native';

import { SHARE_ID } from '../crew/crewFixtures';
import { buildRoute } from '../fakes/buildRoute';
import { performAction, pressButton } from '../renderApp';
import { createOffRouteFixes, EAST, getPoint, NORTH, START, WEST } from './guidanceFixtures';
import { BALLOON, createNavigationServices, goToBalloon } from './navigationFixtures';

const FIELD = getPoint(250, 300);
const SHORT_OF_FIELD_ROUTE = buildRoute(START, [{ bearingDeg: NORTH, lengthM: 300 }], FIELD);

function goToBalloonWithFailure(error: Error) {
  const setup = createNavigationServices();
  setup.router.failWith(error);
  return goToBalloon(setup);
}

async function driveToRouteEnd() {
  const app = await goToBalloon(createNavigationServices(SHORT_OF_FIELD_ROUTE));
  await app.drive(START, getPoint(0, 300));
  return app;
}

describe('before the first route', () => {
  it('waits for the own position', async () => {
    await goToBalloon(createNavigationServices(), null);
    expect(screen.getByText('Waiting for your position')).toBeVisible();
  });

  it('shows that it is routing', async () => {
    const setup = createNavigationServices();
    setup.router.stall();
    await goToBalloon(setup);
    expect(screen.getByText('Finding a route')).toBeVisible();
  });

  it.each([
    ['no_route', 'No route found'],
    ['no_road_data', 'No roads known here'],
    ['outside_coverage', 'Outside the routing area'],
  ] as const)('names the cause of %s, with the hand-off', async (code, title) => {
    await goToBalloonWithFailure(new RoutingError(code, ''));
    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open in another map app' })).toBeVisible();
  });

  it('offers another off-road level when there is no route', async () => {
    const { router, sendFixes } = await goToBalloonWithFailure(new RoutingError('no_route', ''));
    router.recover();
    await performAction(() => fireEvent.press(screen.getByRole('radio', { name: 'All' })));
    await sendFixes(START);
    expect(router.requests.at(-1)?.profile).toBe('all');
  });

  it('guides after Retry', async () => {
    const { router, sendFixes } = await goToBalloonWithFailure(new Error('down'));
    router.recover();
    await pressButton('Retry');
    await sendFixes(START);
    expect(screen.getByText('Turn right onto Church Road')).toBeVisible();
  });
});

describe('while guiding', () => {
  it('shows the next maneuver and its distance', async () => {
    const { drive } = await goToBalloon();
    await drive(START, getPoint(0, 200));
    expect(screen.getByRole('summary')).toHaveTextContent(/^800\smTurn right onto Church Road$/);
  });

  it('says Now in place of a distance under 10 m', async () => {
    await goToBalloon(
      createNavigationServices(
        buildRoute(START, [
          { bearingDeg: NORTH, lengthM: 5 },
          { bearingDeg: EAST, lengthM: 900 },
        ]),
      ),
    );
    expect(screen.getByRole('summary')).toHaveTextContent('NowTurn right');
  });

  it('shows the remaining time, distance and time of arrival', async () => {
    await goToBalloon();
    expect(screen.getByText('3 min')).toBeVisible();
    expect(screen.getByText(/^2\.0 km · arrive \d\d:\d2$/)).toBeVisible();
  });

  it('shows the persistent notice', async () => {
    await goToBalloon();
    expect(screen.getByText('Guidance aid – obey traffic rules and landowners')).toBeVisible();
  });

  it('shows a maneuver that follows soon', async () => {
    const legs = [NORTH, EAST, NORTH].map((bearingDeg) => ({ bearingDeg, lengthM: 200 }));
    await goToBalloon(createNavigationServices(buildRoute(START, legs)));
    expect(screen.getByLabelText('Then: Turn left')).toBeVisible();
  });

  it('points to a route that starts 120 m away', async () => {
    await goToBalloon(createNavigationServices(), getPoint(-120, 0));
    expect(screen.getByRole('summary')).toHaveTextContent(/^120\smDrive to the route$/);
  });

  it('warns of a restricted track', async () => {
    const route = buildRoute(START, [
      { bearingDeg: NORTH, lengthM: 100 },
      { bearingDeg: WEST, lengthM: 900, wayKind: 'track', isRestricted: true },
    ]);
    await goToBalloon(createNavigationServices(route));
    expect(screen.getByText('Restricted track – permission needed')).toBeVisible();
  });

  it('shows Rerouting until the new route arrives', async () => {
    const { router, sendFixes } = await goToBalloon();
    router.stall();
    await sendFixes(...createOffRouteFixes(3));
    expect(screen.getByText('Rerouting')).toBeVisible();
  });

  it('points back to the route, with a notice, when rerouting fails', async () => {
    const { router, sendFixes } = await goToBalloon();
    router.failWith(new Error('down'));
    await sendFixes(...createOffRouteFixes(3));
    expect(screen.getByText('Return to the route')).toBeVisible();
    expect(screen.getByText('Route server unavailable')).toBeVisible();
  });

  it('says when GPS is lost', async () => {
    const { advanceBy } = await goToBalloon();
    await advanceBy(12_000);
    expect(screen.getByText('No GPS signal')).toBeVisible();
  });

  it("shows the age of a stale balloon's position", async () => {
    const { advanceBy, sendFixes } = await goToBalloon();
    await advanceBy(120_000);
    await sendFixes(START);
    expect(screen.getByText('Balloon last seen 2 min ago')).toBeVisible();
  });

  it('keeps the balloon on the map when the share ends', async () => {
    const { services } = await goToBalloon();
    await performAction(() => services.fakeRelay.endShare(SHARE_ID));
    expect(screen.getByText('Guiding to the last known position')).toBeVisible();
    expect(services.mapRenderer.getMarker('balloon')?.point).toEqual(BALLOON);
  });

  it('draws the drift line of a flying balloon', async () => {
    const { services, publishBalloon } = await goToBalloon();
    await publishBalloon({ ...BALLOON, speedMs: 4, courseDeg: EAST });
    expect(services.mapRenderer.getLine('drift')).toHaveLength(3);
  });

  it('does not render the map for a ticking second', async () => {
    const { services, advanceBy } = await goToBalloon();
    const { renderCount } = services.mapRenderer;
    await advanceBy(5000);
    expect(services.mapRenderer.renderCount).toBe(renderCount);
  });

  it('keeps the screen awake', async () => {
    const { services } = await goToBalloon();
    expect(services.device.keepAwakeCount).toBe(1);
  });
});

describe('at the end of the route', () => {
  it('shows the distance on foot', async () => {
    await driveToRouteEnd();
    expect(screen.getByRole('summary')).toHaveTextContent(/^250\smContinue on foot$/);
  });

  it('still shows the route source', async () => {
    await driveToRouteEnd();
    expect(screen.getByText('Server')).toBeVisible();
  });

  it('asks the crew to wait for a flying balloon', async () => {
    const { publishBalloon } = await driveToRouteEnd();
    await publishBalloon({ ...FIELD, speedMs: 3, courseDeg: WEST });
    expect(screen.getByText('Wait – still flying')).toBeVisible();
  });

  it('says that the balloon is overhead', async () => {
    const { publishBalloon, sendFixes } = await goToBalloon(
      createNavigationServices(),
      getPoint(800, 1000),
    );
    await publishBalloon({ ...BALLOON, altM: 600 });
    await sendFixes(
      ...[820, 900, 980, 1000].map((eastM) => ({ ...getPoint(eastM, 1000), altM: 300 })),
    );
    expect(screen.getByText('The balloon is overhead')).toBeVisible();
  });

  it('shows how long ago the balloon landed', async () => {
    const { publishBalloon, jumpBy } = await driveToRouteEnd();
    await publishBalloon({ ...FIELD, isLanded: true });
    await jumpBy(6 * 60_000);
    expect(screen.getByText('Landed 6 min ago')).toBeVisible();
  });

  it('shows Arrived', async () => {
    const { sendFixes } = await goToBalloon();
    await sendFixes(BALLOON);
    expect(screen.getByRole('summary')).toHaveTextContent('ArrivedYou are at the balloon');
  });

  it('says that a fix older than 60 s is the last known position', async () => {
    const { sendFixes, advanceBy } = await goToBalloon();
    await advanceBy(61_000);
    await sendFixes(BALLOON);
    expect(screen.getByRole('summary')).toHaveTextContent('ArrivedLast known position');
  });
});
