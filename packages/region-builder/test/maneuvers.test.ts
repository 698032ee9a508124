import { describe, expect, it } from 'vitest';

import { createRoad, createTrack, createWay, ENGLAND, type Point } from './support/fixture.js';
import { getManeuvers, getSummaries, getTexts } from './support/maneuvers.js';
import { createShortcutFixture, EAST_END, WEST_END } from './support/shortcut.js';

describe('turns', () => {
  const mainRoad = createRoad('0,-500 0,0 0,500', { name: 'Hauptstraße' });

  it.each<[Point, string]>([
    [[400, 0], 'turn right'],
    [[-400, 0], 'turn left'],
    [[250, -350], 'turn sharpRight'],
    [[-250, -350], 'turn sharpLeft'],
    [[200, 400], 'fork slightRight'],
    [[-200, 400], 'fork slightLeft'],
  ])('announces a side road toward %j as %s', (end, expectedSummary) => {
    const ways = [mainRoad, createRoad(`0,0 ${end.join()}`)];
    expect(getSummaries(ways, end)).toEqual([expectedSummary]);
  });

  it('has the fields that the app needs', () => {
    const ways = [mainRoad, createRoad('0,0 500,0', { name: 'Mühlweg' })];
    expect(getManeuvers({ ways }, [400, 0])).toEqual([
      {
        type: 'turn',
        text: 'Turn right onto Mühlweg',
        direction: 'right',
        wayKind: 'road',
        wayName: 'Mühlweg',
        atIndex: 1,
        distanceM: expect.closeTo(400, 0),
        durationS: expect.closeTo(28, 0),
      },
    ]);
  });

  it('announces a T-junction whose other arm is a one-way toward it', () => {
    const ways = [createRoad('0,-500 0,0'), createRoad('-500,0 0,0 500,0', { oneway: 'yes' })];
    expect(getSummaries(ways, [400, 0])).toEqual(['turn right']);
  });

  it('announces going straight where the main road bends away', () => {
    const ways = [
      createRoad('0,-500 0,0 500,0'),
      createWay({ highway: 'residential' }, '0,0 0,500'),
    ];
    expect(getSummaries(ways, [0, 400])).toEqual(['turn straight']);
  });

  it('announces following the main road where another road goes straight on', () => {
    const ways = [
      createRoad('0,-500 0,0 500,0'),
      createWay({ highway: 'residential' }, '0,0 0,500'),
    ];
    expect(getSummaries(ways, [400, 0])).toEqual(['turn right']);
  });

  it('announces joining a main road at a shallow angle', () => {
    const ways = [
      createWay({ highway: 'residential' }, '0,-500 0,0'),
      createRoad('-300,-400 0,0 300,400'),
    ];
    expect(getSummaries(ways, [300, 400])).toEqual(['turn slightRight']);
  });

  it('announces a short turning lane as its turn alone', () => {
    const ways = [mainRoad, createRoad('0,0 8,16'), createRoad('-300,16 8,16 500,16')];
    expect(getSummaries(ways, [400, 16])).toEqual(['turn right']);
  });

  it('names a way by the first entry of a list', () => {
    const ways = [mainRoad, createRoad('0,0 500,0', { name: ' Mühlweg;Kirchweg' })];
    expect(getTexts(ways, [400, 0])).toEqual(['Turn right onto Mühlweg']);
  });

  it('names no way in a turn that stays on the same street', () => {
    const ways = [
      createRoad('0,-500 0,0 500,0', { name: 'Mühlweg' }),
      createRoad('0,0 0,500', { name: 'Kirchweg' }),
    ];
    expect(getTexts(ways, [400, 0])).toEqual(['Turn right']);
  });

  it('announces the side of a middle arm that does not lead straight on', () => {
    const ways = [mainRoad, createRoad('0,0 -300,350'), createRoad('0,0 -450,250')];
    expect(getSummaries(ways, [-300, 350])).toEqual(['turn slightLeft']);
  });

  it('announces a hairpin on a two-way road as a turn, not a U-turn', () => {
    const ways = [createRoad('0,-500 0,0 -150,-450', { name: 'D 12' }), createRoad('0,0 0,500')];
    expect(getSummaries(ways, [-150, -450])).toEqual(['turn sharpLeft']);
  });

  it('announces two turns across a median as one U-turn', () => {
    const tags = { name: 'Allee', oneway: 'yes' };
    const ways = [
      createRoad('0,-500 0,0 0,5000', tags),
      createRoad('-15,5000 -15,0 -15,-900', tags),
      createRoad('500,0 0,0 -15,0 -500,0'),
    ];
    expect(getSummaries(ways, [-15, -800])).toEqual(['uTurn left']);
  });
});

describe('unnamed tracks', () => {
  const approach = createTrack('0,-500 0,0');

  it('announces a fork', () => {
    const ways = [approach, createTrack('0,0 -150,500'), createTrack('0,0 150,500')];
    expect(getSummaries(ways, [-150, 500])).toEqual(['fork slightLeft']);
  });

  it('announces the straight arm of a fork', () => {
    const ways = [approach, createTrack('0,0 0,500'), createTrack('0,0 400,400')];
    expect(getSummaries(ways, [0, 500])).toEqual(['fork slightLeft']);
  });

  it('announces an oblique T-junction', () => {
    const ways = [approach, createTrack('-300,-400 0,0 300,400')];
    expect(getSummaries(ways, [300, 400])).toEqual(['turn slightRight']);
  });

  it('announces a T-junction', () => {
    expect(getSummaries([approach, createTrack('-500,0 0,0 500,0')], [500, 0])).toEqual([
      'turn right',
    ]);
  });

  it('announces going straight at a crossroads', () => {
    const ways = [approach, createTrack('0,0 0,500'), createTrack('-500,0 0,0 500,0')];
    expect(getSummaries(ways, [0, 500])).toEqual(['turn straight']);
  });

  it('announces going straight across a road', () => {
    const ways = [approach, createTrack('0,0 0,500'), createRoad('-500,0 0,0 500,0')];
    expect(getSummaries(ways, [0, 500])).toEqual(['turn straight']);
  });

  it('announces where a road becomes a track', () => {
    const ways = [createRoad('0,-500 0,0'), createTrack('0,0 0,500')];
    expect(getSummaries(ways, [0, 500])).toEqual(['trackBegins straight']);
  });

  it('names the track in a turn onto it', () => {
    const ways = [createRoad('0,-500 0,0 0,500'), createTrack('0,0 500,0')];
    expect(getManeuvers({ ways }, [500, 0])).toMatchObject([
      { text: 'Turn right onto the track', wayKind: 'track' },
    ]);
  });
});

describe('motorways', () => {
  const ramp = { highway: 'motorway_link' };
  const ways = [
    createRoad('0,-500 0,0 0,500'),
    createWay(ramp, '0,0 200,0 280,100 300,400'),
    createWay(
      { highway: 'motorway', ref: 'A 5;E 35' },
      '300,-900 300,400 300,2000 300,4000 300,9000',
    ),
    createWay(ramp, '300,2000 340,2300 600,2400'),
    createWay(ramp, '300,4000 340,4300 600,4400'),
    createRoad('600,4400 1500,4400'),
  ];

  it('announces the ramp, the merge and the exit, but no other exit', () => {
    expect(getSummaries(ways, [1400, 4400])).toEqual([
      'onRamp right',
      'merge slightRight',
      'offRamp slightRight',
    ]);
  });

  it('names a ramp after the number of its motorway', () => {
    expect(getManeuvers({ ways }, [1400, 4400])[0].text).toBe(
      'Take the ramp on the right onto A 5',
    );
  });
});

describe('roundabouts', () => {
  const ringPoints = '0,-20 14,-14 20,0 14,14 0,20 -14,14 -20,0 -14,-14 0,-20';
  const arms = [
    createRoad('0,-500 0,-20'),
    createRoad('20,0 500,0', { name: 'East' }),
    createRoad('0,20 0,500', { name: 'North' }),
    createRoad('-20,0 -500,0', { name: 'West' }),
  ];
  const ring = createRoad(ringPoints, { junction: 'roundabout' });

  it.each<[Point, number, string, string]>([
    [[400, 0], 1, 'right', 'East'],
    [[0, 400], 2, 'straight', 'North'],
    [[-400, 0], 3, 'left', 'West'],
  ])('announces the way to %j as exit %i', (to, exitNumber, direction, wayName) => {
    expect(getManeuvers({ ways: [ring, ...arms] }, to)).toMatchObject([
      { type: 'roundabout', exitNumber, direction, wayName, isClockwise: false },
    ]);
  });

  it('counts clockwise in left-hand traffic', () => {
    const clockwiseRing = { ...ring, points: ring.points.toReversed() };
    expect(
      getManeuvers({ ways: [clockwiseRing, ...arms], center: ENGLAND }, [400, 0]),
    ).toMatchObject([{ type: 'roundabout', exitNumber: 3, direction: 'right', isClockwise: true }]);
  });

  it('does not count a way that only enters', () => {
    const entry = createRoad('400,-400 14,-14', { oneway: 'yes' });
    const [{ exitNumber }] = getManeuvers({ ways: [ring, entry, ...arms] }, [0, 400]);
    expect(exitNumber).toBe(2);
  });

  it('announces the exit to a vehicle that starts on the ring', () => {
    const maneuvers = getManeuvers({ ways: [ring, ...arms] }, [0, 400], [14, -14]);
    expect(maneuvers).toMatchObject([{ type: 'roundabout', exitNumber: 2, atIndex: 0 }]);
  });
});

describe('warnings', () => {
  const road = { highway: 'tertiary' };

  it.each([
    [road, { barrier: 'gate' }, ['gate']],
    [road, { barrier: 'gate', access: 'private' }, ['gate', 'restrictedAccess']],
    [road, { ford: 'yes' }, ['ford']],
    [{ ...road, ford: 'yes' }, { ford: 'yes' }, ['ford']],
    [{ ...road, access: 'forestry' }, { access: 'forestry' }, ['restrictedAccess']],
    [{ route: 'ferry', motorcar: 'yes' }, undefined, ['ferry', 'turn']],
  ])('for a way %j with a node %j are %j', (tags, nodeTags, expectedTypes) => {
    const maneuvers = getManeuvers(createShortcutFixture(tags, { nodeTags }), EAST_END, WEST_END);
    expect(maneuvers.map(({ type }) => type)).toEqual(expectedTypes);
  });
});
