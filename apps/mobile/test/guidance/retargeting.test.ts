import { getDistanceM } from '@downwind/routing/geometry';
import type { RouteRequest } from '@downwind/routing/route';

import { buildRoute } from '../fakes/buildRoute';
import {
  EAST,
  failWithServerUnavailable,
  getPoint,
  NORTH,
  RIGHT_TURN_LEGS,
  RIGHT_TURN_ROUTE,
  START,
  startOnRoute,
} from './guidanceFixtures';

const MOVED_BALLOON = getPoint(1300, 1000);

/** Keeps the right turn of `RIGHT_TURN_ROUTE`. */
function findRouteWithSameTurn({ from, to }: RouteRequest) {
  const [firstLeg, secondLeg] = RIGHT_TURN_LEGS;
  const legs = [
    { ...firstLeg, lengthM: getDistanceM(from, getPoint(0, 1000)) },
    { ...secondLeg, lengthM: 1300 },
  ];
  return buildRoute(from, legs, to);
}

function findRouteWithLaterTurn({ from, to }: RouteRequest) {
  const legs = [
    { bearingDeg: NORTH, lengthM: getDistanceM(from, getPoint(0, 1500)) },
    { bearingDeg: EAST, lengthM: 1000 },
  ];
  return buildRoute(from, legs, to);
}

describe('when to re-target', () => {
  it.each([
    [149, 1],
    [151, 2],
  ])('after the balloon moves %d m, has made %d requests', (distanceM, requestCount) => {
    const navigation = startOnRoute();
    navigation.sendBalloon(getPoint(1000 + distanceM, 1000));
    expect(navigation.requests).toHaveLength(requestCount);
  });

  it('does not count the first route toward the 30 s', () => {
    const navigation = startOnRoute();
    navigation.sendBalloon(MOVED_BALLOON);
    expect(navigation.requests[1]).toMatchObject({
      to: MOVED_BALLOON,
      timeMs: navigation.requests[0].timeMs,
    });
  });

  it('re-targets when the 30 s are over, with no further fix', () => {
    const navigation = startOnRoute();
    navigation.sendBalloon(MOVED_BALLOON);
    navigation.tickFor(10);
    navigation.sendBalloon(getPoint(1600, 1000));
    navigation.tickFor(60);
    expect(navigation.requests.slice(2)).toMatchObject([
      { timeMs: navigation.requests[1].timeMs + 30_000 },
    ]);
  });

  it('ignores a fix 900 m away with an accuracy of 1,200 m', () => {
    const navigation = startOnRoute();
    navigation.sendBalloon({ ...getPoint(1900, 1000), accuracyM: 1200 });
    expect(navigation.requests).toHaveLength(1);
  });

  it('follows a fix 3 km away with an accuracy of 150 m', () => {
    const navigation = startOnRoute();
    navigation.sendBalloon({ ...getPoint(4000, 1000), accuracyM: 150 });
    expect(navigation.requests[1]?.to).toEqual(getPoint(4000, 1000));
  });

  it('measures from the balloon, not from a route end 250 m short of it', () => {
    const balloon = getPoint(1250, 1000);
    const navigation = startOnRoute(buildRoute(START, RIGHT_TURN_LEGS, balloon));
    navigation.sendBalloon(balloon);
    expect(navigation.requests).toHaveLength(1);
  });

  it('keeps guiding while the new route is calculated', () => {
    const navigation = startOnRoute();
    navigation.isStalled = true;
    navigation.sendBalloon(MOVED_BALLOON);
    expect(navigation.session.status).toBe('guiding');
  });
});

describe('what the driver notices', () => {
  function driveUntilTurnIsAnnounced() {
    const navigation = startOnRoute();
    navigation.moveTo(getPoint(0, 780));
    return navigation;
  }

  it('shows the notice for 8 s', () => {
    const navigation = startOnRoute();
    navigation.sendBalloon(MOVED_BALLOON);
    navigation.tickFor(7);
    expect(navigation.session.notice?.kind).toBe('balloonMoved');
    navigation.tickFor(1);
    expect(navigation.session.notice).toBeNull();
  });

  it('speaks nothing again if the next maneuver is unchanged', () => {
    const navigation = driveUntilTurnIsAnnounced();
    const { spokenTexts } = navigation;
    navigation.findRoute = findRouteWithSameTurn;
    navigation.sendBalloon(MOVED_BALLOON);
    navigation.moveTo(getPoint(0, 900));
    expect(navigation.spokenTexts).toEqual(spokenTexts);
  });

  it('says so if an announced turn is no longer on the route', () => {
    const navigation = driveUntilTurnIsAnnounced();
    navigation.findRoute = findRouteWithLaterTurn;
    navigation.sendBalloon(getPoint(1000, 1500));
    navigation.moveTo(getPoint(0, 820));
    expect(navigation.spokenTexts.at(-1)).toBe('Route changed. In 700 meters, turn right');
  });

  it('starts the new route 10 s of driving ahead', () => {
    const navigation = startOnRoute();
    navigation.moveTo(getPoint(0, 300));
    navigation.sendBalloon(MOVED_BALLOON);
    expect(getDistanceM(navigation.requests[1].from, getPoint(0, 400))).toBeLessThan(1);
  });

  it('keeps a turn that is too near to withdraw', () => {
    const navigation = startOnRoute();
    navigation.moveTo(getPoint(0, 920));
    navigation.sendBalloon(MOVED_BALLOON);
    expect(navigation.route?.maneuvers).toMatchObject([
      { type: 'depart', distanceM: expect.closeTo(80, 0) },
      { type: 'turn', wayName: 'Church Road', distanceM: expect.closeTo(1300, 0) },
      { type: 'arrive' },
    ]);
  });

  it('does not bring back a turn that the vehicle has just taken', () => {
    const navigation = startOnRoute();
    navigation.moveTo(getPoint(0, 1000));
    navigation.moveTo(getPoint(30, 1000));
    navigation.sendBalloon(MOVED_BALLOON);
    expect(navigation.route?.maneuvers.map(({ type }) => type)).toEqual(['depart', 'arrive']);
  });

  it('keeps the marks of a restricted track before the point where the new route starts', () => {
    const navigation = startOnRoute(
      buildRoute(START, [
        { bearingDeg: NORTH, lengthM: 2000, wayKind: 'track', isRestricted: true },
      ]),
    );
    navigation.moveTo(getPoint(0, 310));
    navigation.sendBalloon(getPoint(0, 2300));
    const ranges = [{ startIndex: 0, endIndex: 3 }];
    expect(navigation.route).toMatchObject({ restrictedRanges: ranges, unpavedRanges: ranges });
  });

  it('does not announce again the restriction of the track that the vehicle is on', () => {
    const findRestrictedRoute = ({ from, to }: Pick<RouteRequest, 'from' | 'to'>) =>
      buildRoute(from, [
        { bearingDeg: NORTH, lengthM: 0 },
        {
          bearingDeg: NORTH,
          lengthM: getDistanceM(from, to),
          type: 'restrictedAccess',
          isRestricted: true,
        },
      ]);
    const navigation = startOnRoute(findRestrictedRoute({ from: START, to: getPoint(0, 2000) }));
    navigation.findRoute = findRestrictedRoute;
    navigation.moveTo(getPoint(0, 300));
    navigation.sendBalloon(getPoint(0, 2300));
    navigation.moveTo(getPoint(0, 600));
    expect(navigation.spokenTexts).toEqual(['Head north. Private road']);
  });

  it('keeps the direction of a vehicle that waits at a red light', () => {
    const navigation = startOnRoute();
    navigation.moveTo(getPoint(0, 300));
    navigation.standFor(5);
    navigation.sendBalloon(MOVED_BALLOON);
    expect(navigation.requests[1].from.headingDeg).toBeCloseTo(NORTH);
  });
});

describe('when re-targeting fails', () => {
  function retargetOffline() {
    const navigation = startOnRoute();
    navigation.findRoute = failWithServerUnavailable;
    navigation.sendBalloon(MOVED_BALLOON);
    return navigation;
  }

  it('keeps guiding on the previous route, with a failure to show', () => {
    expect(retargetOffline().session).toMatchObject({
      status: 'guiding',
      guidance: { guidedRoute: { route: RIGHT_TURN_ROUTE } },
      failure: { cause: 'server_unavailable' },
    });
  });

  it('retries with backoff, and never within 30 s', () => {
    const navigation = retargetOffline();
    navigation.tickFor(190);
    const timesS = navigation.requests
      .slice(1)
      .map(({ timeMs }) => (timeMs - navigation.requests[1].timeMs) / 1000);
    expect(timesS).toEqual([0, 30, 60, 90, 130, 190]);
  });

  it('clears the failure when a retry succeeds', () => {
    const navigation = retargetOffline();
    navigation.findRoute = findRouteWithSameTurn;
    navigation.tickFor(30);
    expect(navigation.session.failure).toBeNull();
  });
});
