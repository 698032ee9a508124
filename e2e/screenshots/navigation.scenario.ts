import { getDestination, toPosition } from '@downwind/routing/geometry';
import {
  TURN_DIRECTIONS,
  type Maneuver,
  type Route,
  type RouteRequest,
} from '@downwind/routing/route';
import type { Phone } from '../support/Phone';
import { test } from './fixtures';

const LANDED_IN_FRANCE = { area: 'france', progress: 1 } as const;
/** In the Hesse sample area, reached over a track for farm traffic only. */
const RESTRICTED_FIELD = '50.94405, 9.585';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function goToBalloon(phone: Phone) {
  await phone.tap(phone.t('goToBalloon'));
}

async function waitForRoute(phone: Phone, source: 'device' | 'server' = 'device') {
  await phone.waitForText(new RegExp(`^${phone.t(`guidance:source.${source}`)}$`));
}

async function openBalloonInFrance(phone: Phone) {
  await phone.simulator.movePhone('france');
  await phone.openBalloon(LANDED_IN_FRANCE);
  await phone.waitForText(phone.t('core:balloon.landed'));
}

/** Returns true in landscape, where the details open as a sheet of their own. */
async function openDetails(phone: Phone) {
  const isLandscape = await phone.getControl(phone.t('guidance:control.more')).isVisible();
  await phone.tap(phone.t(isLandscape ? 'guidance:control.more' : 'showMore'));
  return isLandscape;
}

async function failRouteRequests(phone: Phone) {
  await phone.page.route('**/route', (interception) =>
    interception.fulfill({
      status: 422,
      json: { code: 'no_route', message: 'No route' },
      headers: CORS_HEADERS,
    }),
  );
}

/** A straight line with `maneuver` after 200 m, and a right turn 200 m later. */
function createFixedRoute({ from, to }: RouteRequest, maneuver: Partial<Maneuver>): Route {
  const maneuvers: Partial<Maneuver>[] = [
    { type: 'depart' },
    maneuver,
    { direction: 'right' },
    { type: 'arrive' },
  ];
  const defaults = {
    type: 'turn',
    direction: 'straight',
    wayKind: 'road',
    text: '',
    distanceM: 200,
    durationS: 20,
  } as const;
  return {
    geometry: maneuvers.map((_, index) => toPosition(getDestination(from, 0, 200 * index))),
    maneuvers: maneuvers.map((fields, atIndex) => ({ ...defaults, atIndex, ...fields })),
    distanceM: 600,
    durationS: 60,
    targetLat: to.lat,
    targetLon: to.lon,
    offNetworkDistanceM: 0,
    unpavedRanges: [],
    restrictedRanges: [],
  };
}

test('guiding to a landed balloon', async ({ phone, capture }) => {
  const { t, simulator } = phone;
  await phone.openBalloon({ progress: 1 });
  await phone.waitForText(t('core:balloon.landed'));
  await goToBalloon(phone);
  await waitForRoute(phone);
  await capture('navigation-start');

  await phone.driveUntilRemaining(2600);
  await capture('navigation-guiding');

  await phone.tap(t('guidance:control.mute'));
  await phone.tap(t('guidance:control.overview'));
  await capture('navigation-overview-muted');

  await phone.tap(t('guidance:control.unmute'));
  await phone.tap(t('guidance:control.recenter'));
  await phone.driveUntilRemaining(500);
  await capture('navigation-track');

  await phone.runUntil(phone.getText(t('guidance:banner.onFoot')));
  await simulator.walk();
  await simulator.runFor(12);
  await capture('navigation-on-foot');

  await phone.runUntil(phone.getText(t('guidance:status.arrived')), 10);
  await capture('navigation-arrived');
});

test('chasing a flying balloon', async ({ phone, capture }) => {
  const { t, simulator } = phone;
  await phone.openBalloon({ progress: 0.45 });
  await phone.waitForText(t('core:balloon.flying'));
  await goToBalloon(phone);
  await waitForRoute(phone);
  await simulator.drive();
  await phone.runUntil(phone.getText(t('guidance:notice.balloonMoved')));
  await capture('navigation-balloon-moved');

  const isLandscape = await openDetails(phone);
  await capture('navigation-details');
  await (isLandscape ? phone.page.keyboard.press('Escape') : phone.tap(t('showLess')));

  await phone.runUntil(phone.getText(t('guidance:banner.wait')));
  await capture('navigation-waiting');

  await simulator.park();
  await simulator.stopBalloon();
  await phone.waitForText(t('guidance:notice.shareEnded'));
  await simulator.runFor(9);
  await capture('navigation-share-ended');
});

test('balloon overhead', async ({ phone, capture }) => {
  const { t, simulator } = phone;
  const { position } = await phone.openBalloon({ progress: 0.45 });
  await simulator.updateBalloon({ hasSignal: false });
  await simulator.movePhone(position);
  await phone.waitForText(t('core:balloon.flying'));
  await goToBalloon(phone);
  await waitForRoute(phone);
  await phone.runUntil(phone.getText(t('guidance:status.overhead')));
  await capture('navigation-overhead');
});

test('stale balloon, then Home', async ({ phone, capture }) => {
  const { t, simulator } = phone;
  await phone.openBalloon({ progress: 0.45 });
  await phone.waitForText(t('core:balloon.flying'));
  await goToBalloon(phone);
  await waitForRoute(phone);
  await simulator.updateBalloon({ hasSignal: false });
  await simulator.skipTime(120);
  await simulator.runFor(2);
  await capture('navigation-stale-balloon');

  await openDetails(phone);
  await phone.tap(t('guidance:control.leave'));
  await phone.waitForText(t('guidance:card.navigating'));
  await capture('home-navigating');
});

test('no other way', async ({ phone, capture }) => {
  const { t } = phone;
  await openBalloonInFrance(phone);
  await goToBalloon(phone);
  await waitForRoute(phone, 'server');
  await phone.simulator.drive();
  await phone.simulator.runFor(20);
  await phone.simulator.park();
  await failRouteRequests(phone);
  await phone.tap(t('guidance:control.roadBlocked'));
  await phone.waitForText(t('guidance:status.noAlternative'));
  await capture('navigation-no-other-way');
});

test('detours', async ({ phone, capture }) => {
  const { t, simulator } = phone;
  await phone.openBalloon({ progress: 1 });
  await phone.waitForText(t('core:balloon.landed'));
  await goToBalloon(phone);
  await waitForRoute(phone);
  await phone.driveUntilRemaining(700);
  await simulator.park();
  await simulator.runFor(3);
  await phone.tap(t('guidance:control.roadBlocked'));
  await phone.waitForText(t('guidance:status.detourFound'));
  await capture('navigation-road-blocked');

  await simulator.updatePhone({ hasGps: false });
  await phone.runUntil(phone.getText(t('guidance:notice.noGps')));
  await capture('navigation-no-gps');
});

test('on the server, which then fails', async ({ phone, capture }) => {
  const { t, simulator } = phone;
  await openBalloonInFrance(phone);
  await simulator.updatePhone({ routeServer: 'stalled' });
  await goToBalloon(phone);
  await phone.waitForText(t('guidance:banner.routing'));
  await capture('navigation-routing');

  await phone.runUntil(phone.getText(t('guidance:failure.server_unavailable.body')));
  await capture('navigation-server-unavailable');

  await simulator.updatePhone({ routeServer: 'up' });
  await phone.tap(t('retry'));
  await waitForRoute(phone, 'server');
  await simulator.drive();
  await simulator.runFor(40);
  await simulator.updatePhone({ routeServer: 'stalled' });
  await simulator.leaveRoute();
  await phone.runUntil(phone.getText(t('guidance:status.rerouting')), 1);
  await simulator.park();
  await capture('navigation-rerouting');

  await phone.runUntil(phone.getText(t('guidance:banner.offRoute')), 1);
  await capture('navigation-off-route');
});

test('no route', async ({ phone, capture }) => {
  await failRouteRequests(phone);
  await openBalloonInFrance(phone);
  await goToBalloon(phone);
  await phone.waitForText(phone.t('guidance:failure.no_route.body'));
  await capture('navigation-no-route');
});

test('restricted track', async ({ phone, capture }) => {
  await phone.page.evaluate((text) => navigator.clipboard.writeText(text), RESTRICTED_FIELD);
  await phone.tap(phone.t('home:pasteLink'));
  await phone.waitForText(phone.t('crew:map.pastedPosition'));
  await goToBalloon(phone);
  await waitForRoute(phone);
  await phone.simulator.drive();
  await phone.runUntil(phone.getText(phone.t('guidance:notice.restricted')));
  await capture('navigation-restricted');
});

const MANEUVERS: Partial<Maneuver>[] = [
  ...TURN_DIRECTIONS.map((direction) => ({ type: 'turn', direction }) as const),
  { type: 'fork', direction: 'slightLeft' },
  { type: 'onRamp', direction: 'right', wayName: 'A 20' },
  { type: 'offRamp', direction: 'slightRight', wayName: 'Avenue du Général Leclerc' },
  { type: 'merge', direction: 'slightLeft' },
  { type: 'roundabout', direction: 'left', exitNumber: 3, wayName: 'D 979' },
  { type: 'uTurn', direction: 'left' },
  { type: 'trackBegins', wayKind: 'track' },
  { type: 'gate' },
  { type: 'restrictedAccess', restriction: 'agricultural' },
  { type: 'ford' },
  { type: 'ferry', wayKind: 'ferry' },
];

test('maneuver arrows', async ({ phone, capture }) => {
  test.slow();
  await openBalloonInFrance(phone);
  for (const maneuver of MANEUVERS) {
    await phone.page.route('**/route', (interception) => {
      const json = createFixedRoute(interception.request().postDataJSON(), maneuver);
      return interception.fulfill({ json, headers: CORS_HEADERS });
    });
    await goToBalloon(phone);
    await waitForRoute(phone, 'server');
    await capture(['maneuver', maneuver.type, maneuver.direction].filter(Boolean).join('-'));
    await phone.tap(phone.t('guidance:control.end'));
  }
});
