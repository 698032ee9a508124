import { buildRoute } from '../fakes/buildRoute';
import { getPoint, NORTH, RIGHT_TURN_ROUTE, START, startOnRoute } from './guidanceFixtures';
import { SimulatedNavigation, type BalloonFields } from './SimulatedNavigation';

const WALKING_SPEED_MS = 1.4;
const ROUTE_END = getPoint(0, 1000);
const FIELD = getPoint(250, 1000);
const SHORT_OF_FIELD_ROUTE = buildRoute(START, [{ bearingDeg: NORTH, lengthM: 1000 }], FIELD);

function approachBalloon(
  balloon: Partial<BalloonFields>,
  vehicleAltM: number | null = null,
  distanceM = 30,
) {
  const navigation = startOnRoute(RIGHT_TURN_ROUTE, balloon);
  navigation.sendFixes({ ...getPoint(1000 - distanceM, 1000), altM: vehicleAltM });
  return navigation;
}

describe('arrival', () => {
  it.each([
    [49, 'arrived'],
    [51, 'guiding'],
  ])('%d m from the balloon, has the status %s', (distanceM, status) => {
    expect(approachBalloon({}, null, distanceM).session.status).toBe(status);
  });

  it('says "Arrived" once', () => {
    const navigation = approachBalloon({});
    navigation.standFor(10);
    expect(navigation.spokenTexts.slice(1)).toEqual(['Arrived']);
  });

  it('measures to the latest balloon fix, not to the target of the route', () => {
    const navigation = startOnRoute();
    navigation.sendBalloon(getPoint(1100, 1000));
    navigation.sendFixes(getPoint(1000, 1000));
    expect(navigation.session.status).toBe('guiding');
  });

  it('arrives without a route when the crew already stands at the balloon', () => {
    const navigation = new SimulatedNavigation(getPoint(20, 0), () => RIGHT_TURN_ROUTE);
    navigation.sendFixes(START);
    expect([navigation.session.status, navigation.requests]).toEqual(['arrived', []]);
  });

  it('does not arrive on an own fix with an accuracy of 500 m', () => {
    const navigation = new SimulatedNavigation(getPoint(20, 0), () => RIGHT_TURN_ROUTE);
    navigation.sendFixes({ ...START, accuracyM: 500 });
    expect(navigation.session.status).not.toBe('arrived');
  });

  it('does not arrive when the balloon passes a position that the vehicle had 2 min ago', () => {
    const navigation = startOnRoute();
    navigation.tickFor(120);
    navigation.sendBalloon(getPoint(20, 0));
    expect(navigation.session.status).not.toBe('arrived');
  });

  it.each([
    [59, false],
    [60, true],
  ])(
    'after %d s without a balloon fix and one more to arrive, isArrivalStale is %s',
    (durationS, isArrivalStale) => {
      const navigation = startOnRoute();
      navigation.sendBalloon(getPoint(1000, 1000));
      navigation.tickFor(durationS);
      navigation.sendFixes(getPoint(980, 1000));
      expect(navigation.session).toMatchObject({ status: 'arrived', isArrivalStale });
    },
  );

  it.each([WALKING_SPEED_MS, 5])(
    'hears only "Arrived" when cutting across the field at %d m/s',
    (speedMs) => {
      const navigation = startOnRoute(
        buildRoute(START, [{ bearingDeg: NORTH, lengthM: 1000 }], getPoint(100, 950)),
      );
      navigation.moveTo(getPoint(0, 900));
      const utteranceCount = navigation.utterances.length;
      navigation.moveTo(getPoint(70, 950), speedMs);
      expect(
        navigation.spokenTexts
          .slice(utteranceCount)
          .filter((text) => /Arrived|Rerouting/.test(text)),
      ).toEqual(['Arrived']);
    },
  );
});

describe('a balloon above the vehicle', () => {
  it.each([
    [100, 'arrived'],
    [101, 'guiding'],
  ])('at %d m, has the status %s', (heightM, status) => {
    expect(approachBalloon({ altM: 200 + heightM }, 200).session.status).toBe(status);
  });

  it('says once that the balloon is overhead', () => {
    const navigation = approachBalloon({ altM: 500 }, 200);
    navigation.standFor(30);
    expect(
      navigation.spokenTexts.filter((text) => text === 'The balloon is overhead'),
    ).toHaveLength(1);
  });

  it('arrives when the balloon comes down', () => {
    const navigation = approachBalloon({ altM: 500 }, 200);
    navigation.sendBalloon({ ...getPoint(1000, 1000), altM: 230 });
    expect(navigation.session.status).toBe('arrived');
  });

  it("arrives if the vehicle's altitude is unknown", () => {
    expect(approachBalloon({ altM: 500 }, null).session.status).toBe('arrived');
  });

  it('does not arrive on one own fix that lacks an altitude', () => {
    const navigation = approachBalloon({ altM: 500 }, 200);
    navigation.sendFixes(getPoint(975, 1000));
    expect(navigation.session.status).toBe('guiding');
  });

  it('trusts the landed flag over the altitudes', () => {
    expect(approachBalloon({ altM: 500, isLanded: true }, 200).session.status).toBe('arrived');
  });
});

describe('a route that ends 250 m from the balloon', () => {
  function driveToRouteEnd(balloon: Partial<BalloonFields> = {}) {
    const navigation = startOnRoute(SHORT_OF_FIELD_ROUTE, balloon);
    navigation.moveTo(ROUTE_END);
    return navigation;
  }

  it('gives distance and direction for the walk', () => {
    expect(driveToRouteEnd().spokenTexts.at(-1)).toBe('Continue on foot, 250 meters east');
  });

  it('does not reroute on the walk to the balloon', () => {
    const navigation = driveToRouteEnd();
    navigation.moveTo(getPoint(100, 1150), WALKING_SPEED_MS);
    navigation.moveTo(FIELD, WALKING_SPEED_MS);
    expect([navigation.session.status, navigation.requests.length]).toEqual(['arrived', 1]);
  });

  it('finds a new route, without "Rerouting", for a crew that drives on', () => {
    const navigation = driveToRouteEnd();
    navigation.moveTo(getPoint(0, 1520));
    expect(navigation.requests).toHaveLength(2);
    expect(navigation.spokenTexts).not.toContain('Rerouting');
  });

  describe('while the balloon is still flying', () => {
    const FLYING = { speedMs: 3 };

    it('asks the crew to wait instead of walking', () => {
      expect(driveToRouteEnd(FLYING).spokenTexts.at(-1)).toBe(
        'Wait where it is safe. The balloon is still flying',
      );
    });

    it('stays silent while new routes end at the same place', () => {
      const navigation = driveToRouteEnd(FLYING);
      const { spokenTexts } = navigation;
      navigation.findRoute = ({ from, to }) =>
        buildRoute(from, [{ bearingDeg: NORTH, lengthM: 40 }], to);
      for (const eastM of [450, 650, 850]) {
        navigation.sendBalloon({ ...getPoint(eastM, 1000), ...FLYING });
        navigation.standFor(35);
      }
      expect(navigation.spokenTexts).toEqual(spokenTexts);
    });

    it('sends the crew on when a road leads nearer', () => {
      const navigation = driveToRouteEnd(FLYING);
      navigation.standFor(10);
      navigation.sendBalloon({ ...getPoint(0, 1600), ...FLYING });
      expect(navigation.spokenTexts.at(-1)).toBe('Head north. Follow the road for 600 meters');
    });

    it('sends the crew off on foot when the balloon lands', () => {
      const navigation = driveToRouteEnd(FLYING);
      navigation.standFor(10);
      navigation.sendBalloon({ ...FIELD, isLanded: true });
      expect(navigation.spokenTexts.at(-1)).toBe(
        'The balloon has landed. Continue on foot, 250 meters east',
      );
    });

    it.each([
      [20, 'wait'],
      [40, 'onFoot'],
    ])('%d s after the balloon last moved, is in the phase %s', (durationS, phase) => {
      const navigation = driveToRouteEnd();
      navigation.sendBalloon({ ...FIELD, ...FLYING });
      navigation.standFor(durationS);
      navigation.sendBalloon({ ...FIELD, speedMs: 0 });
      expect(navigation.phase).toBe(phase);
    });

    it('leads to the last known position when the share ends', () => {
      const navigation = driveToRouteEnd(FLYING);
      navigation.dispatch({ type: 'shareEnded' });
      expect(navigation.phase).toBe('onFoot');
    });

    it('leads to the last known position after 5 min without a fix', () => {
      const navigation = driveToRouteEnd(FLYING);
      navigation.standFor(300);
      expect(navigation.phase).toBe('onFoot');
    });
  });
});
