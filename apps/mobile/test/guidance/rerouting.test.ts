import { getTurnAngleDeg } from '@downwind/routing/geometry';

import { buildRoute } from '../fakes/buildRoute';
import {
  createOffRouteFixes,
  failWithServerUnavailable,
  getPoint,
  NORTH,
  RIGHT_TURN_ROUTE,
  START,
  startOnRoute,
  WEST,
} from './guidanceFixtures';

function startDriving() {
  const navigation = startOnRoute();
  navigation.moveTo(getPoint(0, 300));
  return navigation;
}

describe('off-route detection', () => {
  it('reroutes from the current position at the third fix 60 m off the route', () => {
    const navigation = startDriving();
    navigation.sendFixes(...createOffRouteFixes(3));
    expect(navigation.requests[1]?.from).toMatchObject(getPoint(60, 330));
  });

  it('says "Rerouting"', () => {
    const navigation = startDriving();
    navigation.sendFixes(...createOffRouteFixes(3));
    expect(navigation.spokenTexts.at(-1)).toBe('Rerouting');
  });

  it('lets "Rerouting" finish before the new route is introduced', () => {
    const navigation = startDriving();
    navigation.sendFixes(...createOffRouteFixes(6));
    const [rerouting, introduction] = navigation.utterances.slice(-2);
    expect(introduction.timeMs - rerouting.timeMs).toBe(2000);
  });

  it('does not reroute after two fixes', () => {
    const navigation = startDriving();
    navigation.sendFixes(...createOffRouteFixes(2));
    expect(navigation.requests).toHaveLength(1);
  });

  it('counts only consecutive fixes', () => {
    const navigation = startDriving();
    navigation.sendFixes(...createOffRouteFixes(2), getPoint(0, 330), ...createOffRouteFixes(2));
    expect(navigation.requests).toHaveLength(1);
  });

  it.each([
    [39, 1],
    [41, 2],
  ])('at %d m from the route, has made %d requests', (offsetM, requestCount) => {
    const navigation = startDriving();
    navigation.sendFixes(...[310, 320, 330].map((northM) => getPoint(offsetM, northM)));
    expect(navigation.requests).toHaveLength(requestCount);
  });

  it.each([
    [200, 1],
    [51, 1],
    [50, 2],
  ])('with an accuracy of %d m, has made %d requests', (accuracyM, requestCount) => {
    const navigation = startDriving();
    navigation.sendFixes(...createOffRouteFixes(3, accuracyM));
    expect(navigation.requests).toHaveLength(requestCount);
  });

  it('reroutes a vehicle that drives back along the route', () => {
    const navigation = startDriving();
    navigation.moveTo(getPoint(0, 200));
    expect(navigation.spokenTexts).toContain('Rerouting');
  });

  it('requests the new route in the direction of travel after a missed turn', () => {
    const navigation = startOnRoute();
    navigation.moveTo(getPoint(0, 1070));
    expect(getTurnAngleDeg(NORTH, navigation.requests[1].from.headingDeg ?? NaN)).toBeCloseTo(0);
  });

  it('ignores a deviation that a backlog of fixes has already left behind', () => {
    const navigation = startDriving();
    const fixes = [...createOffRouteFixes(4), getPoint(0, 350)];
    const samples = fixes.map((fix, index) =>
      navigation.createSample({ ...fix, timestampMs: navigation.timeMs + (index + 1) * 1000 }),
    );
    navigation.timeMs += 5000;
    navigation.dispatch({ type: 'locationsReceived', samples });
    expect(navigation.requests).toHaveLength(1);
  });
});

describe('a start 120 m from the road', () => {
  const startInField = () => startOnRoute(RIGHT_TURN_ROUTE, {}, getPoint(-120, 0));

  it('makes one request while parked for 60 fixes', () => {
    const navigation = startInField();
    navigation.standFor(60);
    expect(navigation.requests).toHaveLength(1);
  });

  it('says only where the route starts while parked for 60 fixes', () => {
    const navigation = startInField();
    navigation.standFor(60);
    expect(navigation.spokenTexts).toEqual(['Head east for 100 meters to join the route']);
  });

  it('does not join the route on one outlier', () => {
    const navigation = startInField();
    navigation.sendFixes(START, ...Array(4).fill(getPoint(-120, 0)));
    expect(navigation.requests).toHaveLength(1);
  });

  it('counts off-route fixes once the vehicle has moved 50 m', () => {
    const navigation = startInField();
    navigation.moveTo(getPoint(-200, 0));
    expect(navigation.spokenTexts).toContain('Rerouting');
  });

  it('does not reroute a vehicle that drives toward the route', () => {
    const navigation = startInField();
    navigation.moveTo(START, 3);
    expect(navigation.requests).toHaveLength(1);
  });

  it('says "Rerouting" once during a long drive on unmapped ground', () => {
    const navigation = startInField();
    navigation.findRoute = () => RIGHT_TURN_ROUTE;
    navigation.moveTo(getPoint(-800, 0));
    expect(navigation.spokenTexts.filter((text) => text === 'Rerouting')).toHaveLength(1);
  });
});

describe('when rerouting fails', () => {
  function leaveRouteOffline() {
    const navigation = startDriving();
    navigation.findRoute = failWithServerUnavailable;
    navigation.sendFixes(...createOffRouteFixes(3));
    return navigation;
  }

  it('keeps the previous route', () => {
    expect(leaveRouteOffline().route).toBe(RIGHT_TURN_ROUTE);
  });

  it('has the status offRoute and a failure to show', () => {
    expect(leaveRouteOffline().session).toMatchObject({
      status: 'offRoute',
      failure: { cause: 'server_unavailable' },
    });
  });

  it('retries with backoff', () => {
    const navigation = leaveRouteOffline();
    navigation.tickFor(200);
    const timesMs = navigation.requests.slice(1).map(({ timeMs }) => timeMs);
    expect(timesMs.slice(1).map((timeMs, index) => (timeMs - timesMs[index]) / 1000)).toEqual([
      5, 10, 20, 40, 60, 60,
    ]);
  });

  it('speaks no turn while off the route', () => {
    const navigation = leaveRouteOffline();
    navigation.moveTo(getPoint(60, 950));
    expect(navigation.spokenTexts.slice(1)).toEqual([
      'Rerouting',
      'No new route yet. Return to the route if you can',
    ]);
  });

  it('resumes guidance where the vehicle rejoins the route', () => {
    const navigation = leaveRouteOffline();
    navigation.moveTo(getPoint(600, 1000));
    expect(navigation.session).toMatchObject({ status: 'guiding', failure: null });
  });
});

describe('late responses', () => {
  function leaveRouteStalled() {
    const navigation = startDriving();
    navigation.isStalled = true;
    navigation.sendFixes(...createOffRouteFixes(3));
    return navigation;
  }

  it('has the status rerouting until the response', () => {
    expect(leaveRouteStalled().session.status).toBe('rerouting');
  });

  it('ignores a response after End', () => {
    const navigation = leaveRouteStalled();
    navigation.dispatch({ type: 'endRequested' });
    navigation.answerRequest();
    expect([navigation.session.status, navigation.route]).toEqual(['ended', RIGHT_TURN_ROUTE]);
  });

  it('ignores a response after the vehicle has rejoined the route', () => {
    const navigation = leaveRouteStalled();
    navigation.moveTo(getPoint(0, 400));
    navigation.answerRequest();
    expect(navigation.route).toBe(RIGHT_TURN_ROUTE);
  });

  it('ignores a response after a newer request', () => {
    const navigation = startDriving();
    navigation.isStalled = true;
    navigation.sendBalloon(getPoint(1300, 1000));
    navigation.sendFixes(...createOffRouteFixes(3));
    navigation.findRoute = () => buildRoute(START, [{ bearingDeg: WEST, lengthM: 500 }]);
    navigation.answerRequest();
    expect(navigation.route).toBe(RIGHT_TURN_ROUTE);
  });
});
