import { buildRoute, type Leg } from '../fakes/buildRoute';
import { EAST, getPoint, NORTH, SOUTH, START, startOnRoute } from './guidanceFixtures';
import { createFixes } from './SimulatedNavigation';

function startOnLegs(...legs: Leg[]) {
  return startOnRoute(buildRoute(START, legs));
}

it('introduces the route, prepares the turn, then calls it', () => {
  const navigation = startOnRoute();
  navigation.moveTo(getPoint(0, 1000));
  expect(navigation.spokenTexts).toEqual([
    'Head north on Mill Lane. In 1 kilometer, turn right onto Church Road',
    'In 250 meters, turn right onto Church Road',
    'Turn right',
  ]);
});

it.each([
  [5, 'In 150 meters, turn right'],
  [14, 'In 350 meters, turn right'],
  [28, 'In 700 meters, turn right'],
])('at %d m/s, prepares with "%s"', (speedMs, text) => {
  const navigation = startOnLegs(
    { bearingDeg: NORTH, lengthM: 3000 },
    { bearingDeg: EAST, lengthM: 1000 },
  );
  navigation.moveTo(getPoint(0, 3000), speedMs);
  expect(navigation.spokenTexts.slice(1)).toEqual([text, 'Turn right']);
});

it('introduces a long first stretch without its distant turn', () => {
  const navigation = startOnLegs(
    { bearingDeg: NORTH, lengthM: 5000 },
    { bearingDeg: EAST, lengthM: 1000 },
  );
  expect(navigation.spokenTexts).toEqual(['Head north. Follow the road for 5 kilometers']);
});

it('takes the direction of departure from the first segment that has a length', () => {
  const route = buildRoute(START, [{ bearingDeg: EAST, lengthM: 5000 }]);
  route.geometry.unshift(route.geometry[0]);
  route.maneuvers[1].atIndex += 1;
  expect(startOnRoute(route).spokenTexts[0]).toMatch(/^Head east/);
});

it('speaks two close maneuvers as one, with "then"', () => {
  const navigation = startOnLegs(
    { bearingDeg: NORTH, lengthM: 1000 },
    { bearingDeg: EAST, lengthM: 50 },
    { bearingDeg: NORTH, lengthM: 1000 },
  );
  navigation.moveTo(getPoint(0, 1000));
  navigation.moveTo(getPoint(50, 1000));
  navigation.moveTo(getPoint(50, 1100));
  expect(navigation.spokenTexts.slice(2)).toEqual(['Turn right, then turn left']);
});

it('names the third of three close maneuvers at the second', () => {
  const navigation = startOnLegs(
    { bearingDeg: NORTH, lengthM: 1000 },
    { bearingDeg: EAST, lengthM: 50 },
    { bearingDeg: NORTH, lengthM: 50 },
    { bearingDeg: EAST, lengthM: 1000 },
  );
  [getPoint(0, 1000), getPoint(50, 1000), getPoint(50, 1050)].forEach((corner) =>
    navigation.moveTo(corner),
  );
  expect(navigation.spokenTexts.slice(2)).toEqual([
    'Turn right, then turn left',
    'Then turn right',
  ]);
});

it('adds a gate and a restriction to the turn that leads to them', () => {
  const navigation = startOnLegs(
    { bearingDeg: NORTH, lengthM: 1000 },
    { bearingDeg: EAST, lengthM: 0, wayKind: 'track' },
    { bearingDeg: EAST, lengthM: 10, type: 'restrictedAccess', restriction: 'agricultural' },
    { bearingDeg: EAST, lengthM: 900, type: 'gate' },
  );
  navigation.moveTo(getPoint(0, 1000));
  expect(navigation.spokenTexts.slice(1)).toEqual([
    'In 250 meters, turn right onto farm track',
    'Turn right. Farm traffic only. Gate ahead',
  ]);
});

it('asks a vehicle that faces away from the route to turn around', () => {
  const navigation = startOnRoute(
    buildRoute(START, [
      { bearingDeg: NORTH, lengthM: 0 },
      { bearingDeg: NORTH, lengthM: 1000, type: 'uTurn' },
    ]),
    {},
    { ...START, speedMs: 5, courseDeg: SOUTH },
  );
  expect(navigation.spokenTexts).toEqual(['Turn around where it is safe']);
});

it('speaks only the current instruction for a backlog of fixes', () => {
  const navigation = startOnLegs(
    { bearingDeg: NORTH, lengthM: 500 },
    { bearingDeg: EAST, lengthM: 500 },
    { bearingDeg: NORTH, lengthM: 1000 },
  );
  const fixes = [
    ...createFixes(START, getPoint(0, 500), 10),
    ...createFixes(getPoint(0, 500), getPoint(450, 500), 10),
  ];
  const samples = fixes.map((fix) =>
    navigation.createSample({ ...fix, timestampMs: (navigation.timeMs += 1000) }),
  );
  navigation.dispatch({ type: 'locationsReceived', samples });
  expect(navigation.spokenTexts.slice(1)).toEqual(['Turn left']);
});

it('does not repeat a prompt while the vehicle waits before the turn', () => {
  const navigation = startOnRoute();
  navigation.moveTo(getPoint(0, 980));
  const { spokenTexts } = navigation;
  navigation.standFor(60);
  navigation.moveTo(getPoint(0, 1000), 3);
  expect(navigation.spokenTexts).toEqual(spokenTexts);
});

describe('the landing', () => {
  const LANDED = { ...getPoint(1000, 1000), isLanded: true };

  it('is announced once', () => {
    const navigation = startOnRoute();
    for (let fixCount = 0; fixCount < 5; fixCount += 1) {
      navigation.standFor(10);
      navigation.sendBalloon(LANDED);
    }
    expect(navigation.spokenTexts.slice(1)).toEqual(['The balloon has landed']);
  });

  it('waits for a turn instruction to finish', () => {
    const navigation = startOnRoute();
    navigation.moveTo(getPoint(0, 940));
    navigation.sendBalloon(LANDED);
    navigation.moveTo(getPoint(0, 1000));
    const [turn, landing] = navigation.utterances.slice(-2);
    expect([turn.text, landing.timeMs - turn.timeMs]).toEqual(['Turn right', 4000]);
  });

  it('is announced again after the pilot has undone it', () => {
    const navigation = startOnRoute();
    for (const isLanded of [true, false, true]) {
      navigation.standFor(10);
      navigation.sendBalloon({ ...LANDED, isLanded });
    }
    expect(navigation.spokenTexts.slice(1)).toEqual([
      'The balloon has landed',
      'The balloon has landed',
    ]);
  });
});
