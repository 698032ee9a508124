import { getDistanceM } from '@downwind/routing/geometry';

import {
  createOffRouteFixes,
  failWithNoRoute,
  failWithServerUnavailable,
  getPoint,
  RIGHT_TURN_ROUTE,
  startOnRoute,
} from './guidanceFixtures';

const ROAD_BLOCKED = { type: 'detourRequested', reason: 'roadBlocked' } as const;
const ANOTHER_WAY_IN = { type: 'detourRequested', reason: 'anotherWayIn' } as const;

function stopAt(northM: number) {
  const navigation = startOnRoute();
  navigation.moveTo(getPoint(0, northM));
  navigation.standFor(10);
  return navigation;
}

describe('Road blocked', () => {
  it('blocks the way 15 m ahead', () => {
    const navigation = stopAt(300);
    navigation.dispatch(ROAD_BLOCKED);
    expect(getDistanceM(navigation.session.blockedPoints[0], getPoint(0, 315))).toBeLessThan(1);
  });

  it('blocks the way behind the turn that the vehicle stands before', () => {
    const navigation = stopAt(980);
    navigation.dispatch(ROAD_BLOCKED);
    expect(getDistanceM(navigation.session.blockedPoints[0], getPoint(15, 1000))).toBeLessThan(1);
  });

  it('avoids the way in every later request', () => {
    const navigation = stopAt(300);
    navigation.dispatch(ROAD_BLOCKED);
    navigation.sendBalloon(getPoint(1300, 1000));
    expect(navigation.requests[2].blockedPoints).toEqual(navigation.requests[1].blockedPoints);
  });

  it('announces the new route', () => {
    const navigation = stopAt(300);
    navigation.dispatch(ROAD_BLOCKED);
    expect(navigation.spokenTexts.at(-1)).toMatch(/^Found another way\. Head northeast/);
  });

  it('makes one request for a double tap', () => {
    const navigation = stopAt(300);
    navigation.isStalled = true;
    navigation.dispatch(ROAD_BLOCKED);
    navigation.dispatch(ROAD_BLOCKED);
    expect(navigation.requests).toHaveLength(2);
  });

  it('does not apply a block without an alternative to later requests', () => {
    const navigation = stopAt(300);
    navigation.findRoute = failWithNoRoute;
    navigation.dispatch(ROAD_BLOCKED);
    navigation.sendFixes(...createOffRouteFixes(3));
    expect(navigation.requests[2]).not.toHaveProperty('blockedPoints');
  });
});

describe('Another way in', () => {
  it("excludes the route's end", () => {
    const navigation = stopAt(300);
    navigation.dispatch(ANOTHER_WAY_IN);
    expect(
      getDistanceM(navigation.session.excludedAccessPoints[0], getPoint(1000, 1000)),
    ).toBeLessThan(1);
  });

  it('excludes every access point that was tried', () => {
    const navigation = stopAt(300);
    navigation.dispatch(ANOTHER_WAY_IN);
    navigation.dispatch(ANOTHER_WAY_IN);
    expect(navigation.requests[2].excludedAccessPoints).toHaveLength(2);
  });

  it('keeps the exclusion when rerouting', () => {
    const navigation = stopAt(300);
    navigation.findRoute = () => RIGHT_TURN_ROUTE;
    navigation.dispatch(ANOTHER_WAY_IN);
    navigation.sendFixes(...createOffRouteFixes(3));
    expect(navigation.requests[2].excludedAccessPoints).toHaveLength(1);
  });

  it('forgets the exclusion when the balloon moves to another field', () => {
    const navigation = stopAt(300);
    navigation.dispatch(ANOTHER_WAY_IN);
    navigation.sendBalloon(getPoint(1300, 1000));
    expect(navigation.requests[2]).not.toHaveProperty('excludedAccessPoints');
  });
});

describe.each([ROAD_BLOCKED, ANOTHER_WAY_IN])('$reason with no result', (input) => {
  it.each([
    [failWithNoRoute, 'No other way found. Keeping this route'],
    [failWithServerUnavailable, 'Route server unavailable. Keeping this route'],
  ])('after %p, says "%s"', (findRoute, text) => {
    const navigation = stopAt(300);
    navigation.findRoute = findRoute;
    navigation.dispatch(input);
    expect(navigation.spokenTexts.at(-1)).toBe(text);
  });

  it('keeps guiding on the route', () => {
    const navigation = stopAt(300);
    navigation.findRoute = failWithNoRoute;
    navigation.dispatch(input);
    expect([navigation.session.status, navigation.route]).toEqual(['guiding', RIGHT_TURN_ROUTE]);
  });
});
