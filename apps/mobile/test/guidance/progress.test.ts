import { getRemaining, getVehiclePose, type GuidedSession } from '../../src/features/guidance';
import { buildRoute } from '../fakes/buildRoute';
import {
  EAST,
  getPoint,
  NORTH,
  RIGHT_TURN_ROUTE,
  SOUTH,
  START,
  startOnRoute,
  WEST,
} from './guidanceFixtures';

const OUT_AND_BACK_ROUTE = buildRoute(START, [
  { bearingDeg: NORTH, lengthM: 500 },
  { bearingDeg: EAST, lengthM: 20 },
  { bearingDeg: SOUTH, lengthM: 1500 },
]);

it('counts down the remaining distance and time', () => {
  const navigation = startOnRoute();
  navigation.moveTo(getPoint(0, 800));
  expect(getRemaining(navigation.session as GuidedSession)).toEqual({
    distanceM: expect.closeTo(1200, 0),
    durationS: expect.closeTo(100, 0),
  });
});

it.each([
  ['with a course', NORTH],
  ['without a course', null],
])('does not jump to a return leg 20 m alongside after 15 m of drift, %s', (_, courseDeg) => {
  const navigation = startOnRoute(OUT_AND_BACK_ROUTE);
  for (let northM = 5; northM <= 470; northM += 5) {
    navigation.sendFixes({ ...getPoint(15, northM), speedMs: 5, courseDeg });
    expect(navigation.session.guidance?.progress.distanceM).toBeCloseTo(northM, 0);
  }
});

it('moves to the return leg when the vehicle turns around early', () => {
  const navigation = startOnRoute(OUT_AND_BACK_ROUTE);
  navigation.moveTo(getPoint(0, 450));
  navigation.moveTo(getPoint(15, 400));
  expect(navigation.session.guidance?.progress.distanceM).toBeCloseTo(620, 0);
});

it('finds the vehicle after a gap in which the road curved back', () => {
  const navigation = startOnRoute(
    buildRoute(START, [
      { bearingDeg: NORTH, lengthM: 600 },
      { bearingDeg: WEST, lengthM: 100 },
      { bearingDeg: SOUTH, lengthM: 2000 },
    ]),
  );
  navigation.tickFor(90);
  navigation.sendFixes({ ...getPoint(-100, 0), speedMs: 14, courseDeg: SOUTH });
  expect(navigation.session.guidance?.progress.distanceM).toBeCloseTo(1300, 0);
});

it('ignores one outlier 90 m ahead on the route', () => {
  const navigation = startOnRoute();
  navigation.moveTo(getPoint(0, 300));
  navigation.sendFixes(
    ...[400, 320, 330, 340].map((northM) => ({ ...getPoint(0, northM), speedMs: 10 })),
  );
  expect(navigation.session.guidance?.progress.distanceM).toBeCloseTo(340, 0);
});

it('keeps the turn on screen while GPS noise moves a waiting vehicle past it', () => {
  const navigation = startOnRoute();
  navigation.moveTo(getPoint(0, 990));
  navigation.sendFixes(getPoint(9, 1001));
  expect(navigation.session.guidance?.progress.stepIndex).toBe(0);
});

it('draws a vehicle that is 10 m beside the route on the route', () => {
  const navigation = startOnRoute();
  navigation.moveTo(getPoint(10, 300));
  expect(getVehiclePose(navigation.session)?.lon).toBeCloseTo(START.lon, 6);
});

it('draws a vehicle that has yet to turn around facing away from the route', () => {
  const navigation = startOnRoute(RIGHT_TURN_ROUTE, {}, { ...START, speedMs: 3, courseDeg: SOUTH });
  navigation.standFor(1);
  expect(getVehiclePose(navigation.session)?.headingDeg).toBe(SOUTH);
});

it('derives the heading on a device that reports no speed or course', () => {
  const navigation = startOnRoute();
  navigation.sendFixes({ ...getPoint(15, 0), speedMs: null });
  expect(navigation.session.vehicle?.headingDeg).toBeCloseTo(EAST, 0);
});

it('returns the same session for a tick that changes nothing', () => {
  const navigation = startOnRoute();
  const { session } = navigation;
  navigation.tickFor(5);
  expect(navigation.session).toBe(session);
});
