import { describe, expect, it } from 'vitest';

import { createRoad, createTrack, findRoute, getPoints } from './support/fixture.js';
import { createShortcutFixture, EAST_END, getUsingProfiles, WEST_END } from './support/shortcut.js';

const NONE: string[] = [];
const ALL_ONLY = ['all'];
const FIRM_AND_ALL = ['firm', 'all'];
const EVERY_PROFILE = ['off', 'firm', 'all'];

describe('way types', () => {
  it.each([
    [{ highway: 'tertiary', smoothness: 'impassable' }, NONE],
    [{ highway: 'tertiary', maxheight: '2.4' }, NONE],
    [{ highway: 'tertiary', maxheight: '2,2 m' }, NONE],
    [{ highway: 'tertiary', maxheight: `7'6"` }, NONE],
    [{ highway: 'tertiary', maxheight: '7’6”' }, NONE],
    [{ highway: 'tertiary', 'maxheight:physical': '2.2' }, NONE],
    [{ highway: 'tertiary', maxheight: `9'0"` }, EVERY_PROFILE],
    [{ highway: 'tertiary', maxheight: '2.5' }, EVERY_PROFILE],
    [{ highway: 'tertiary', maxheight: 'default' }, EVERY_PROFILE],
    [{ highway: 'tertiary', ford: 'yes' }, ALL_ONLY],
    [{ highway: 'tertiary', '4wd_only': 'yes' }, ALL_ONLY],
    [{ highway: 'tertiary', surface: 'dirt' }, ALL_ONLY],
    [{ highway: 'tertiary', surface: 'concrete; asphalt' }, EVERY_PROFILE],
    [{ highway: 'tertiary', surface: 'asphalt;gravel' }, FIRM_AND_ALL],
    [{ highway: 'tertiary', surface: 'gravel;grass' }, ALL_ONLY],
    [{ highway: 'track', tracktype: 'grade1', surface: 'grass' }, ALL_ONLY],
    [{ highway: 'track', surface: 'asphalt' }, FIRM_AND_ALL],
    [{ highway: 'track', tracktype: 'grade5', surface: 'concrete:lanes' }, FIRM_AND_ALL],
    [{ highway: 'track', tracktype: 'grade4', surface: 'gravel' }, ALL_ONLY],
    [{ highway: 'track', tracktype: 'grade5' }, ALL_ONLY],
    [{ highway: 'track', tracktype: 'grade1' }, FIRM_AND_ALL],
    [{ highway: 'track', tracktype: 'grade2', surface: 'unpaved' }, FIRM_AND_ALL],
    [{ highway: 'track', tracktype: 'grade3', surface: 'compacted' }, FIRM_AND_ALL],
    [{ highway: 'track', tracktype: 'grade3' }, ALL_ONLY],
    [{ highway: 'track', surface: 'unpaved' }, ALL_ONLY],
    [{ highway: 'track' }, ALL_ONLY],
    [{ highway: 'unclassified', surface: 'unpaved' }, FIRM_AND_ALL],
    [{ highway: 'service', surface: 'gravel' }, FIRM_AND_ALL],
    [{ highway: 'service' }, EVERY_PROFILE],
    [{ highway: 'service', service: 'emergency_access' }, NONE],
    [{ highway: 'service', service: 'emergency_access', access: 'yes' }, EVERY_PROFILE],
    [{ highway: 'living_street', surface: 'sett' }, EVERY_PROFILE],
    [{ highway: 'road' }, EVERY_PROFILE],
    [{ highway: 'primary_link' }, EVERY_PROFILE],
    [{ highway: 'service', area: 'yes' }, NONE],
    [{ highway: 'path' }, NONE],
    [{ highway: 'constructor' }, NONE],
    [{ route: 'ferry', motorcar: 'yes' }, EVERY_PROFILE],
    [{ route: 'ferry', access: 'yes' }, EVERY_PROFILE],
    [{ route: 'ferry', access: 'yes', motor_vehicle: 'no' }, NONE],
    [{ route: 'ferry', foot: 'yes' }, NONE],
  ])('opens %j to %j', (tags, expectedProfiles) => {
    expect(getUsingProfiles(createShortcutFixture(tags))).toEqual(expectedProfiles);
  });
});

describe('node types', () => {
  it.each([
    [{ ford: 'yes' }, ALL_ONLY],
    [{ barrier: 'gate' }, EVERY_PROFILE],
    [{ barrier: 'lift_gate' }, EVERY_PROFILE],
    [{ barrier: 'swing_gate' }, EVERY_PROFILE],
    [{ barrier: 'cattle_grid' }, EVERY_PROFILE],
    [{ barrier: 'gate', access: 'private' }, EVERY_PROFILE],
    [{ barrier: 'gate', access: 'no', motorcar: 'yes' }, EVERY_PROFILE],
    [{ barrier: 'gate', access: 'no' }, NONE],
    [{ barrier: 'gate', locked: 'yes' }, NONE],
    [{ barrier: 'bollard' }, NONE],
    [{ barrier: 'block' }, NONE],
    [{ barrier: 'cycle_barrier' }, NONE],
    [{ barrier: 'kissing_gate' }, NONE],
    [{ barrier: 'height_restrictor', maxheight: '2.1' }, NONE],
    [{ 'maxheight:physical': '2.1' }, NONE],
  ])('opens %j to %j', (nodeTags, expectedProfiles) => {
    const fixture = createShortcutFixture({ highway: 'tertiary' }, { nodeTags });
    expect(getUsingProfiles(fixture)).toEqual(expectedProfiles);
  });
});

describe('acceptance check 9: off-road levels', () => {
  const fixture = createShortcutFixture(
    { highway: 'track', tracktype: 'grade3' },
    { detourM: 3000 },
  );

  it('takes a 1 km grade3 track instead of a 3 km paved detour on All', () => {
    const route = findRoute(fixture, WEST_END, EAST_END, { profile: 'all' });
    expect(route.distanceM).toBeCloseTo(2000, -1);
    expect(route.unpavedRanges).toEqual([{ startIndex: 1, endIndex: 3 }]);
  });

  it('takes the paved detour on Off', () => {
    const route = findRoute(fixture, WEST_END, EAST_END, { profile: 'off' });
    expect(route.distanceM).toBeCloseTo(4000, -1);
    expect(route.unpavedRanges).toEqual([]);
  });
});

it('starts and ends on pavement on Off when both points are on tracks', () => {
  const ways = [
    createRoad('0,0 100,0 900,0 1000,0'),
    createTrack('100,0 100,300'),
    createTrack('900,0 900,300'),
  ];
  const route = findRoute({ ways }, [100, 200], [900, 200], { profile: 'off' });
  expect(getPoints(route)).toEqual([
    [100, 0],
    [900, 0],
  ]);
});

describe('duration', () => {
  function getDurationS(tags: Record<string, string>) {
    return findRoute({ ways: [createRoad('0,0 1000,0', tags)] }, [0, 0], [1000, 0]).durationS;
  }

  it('grows under a low speed limit', () => {
    expect(getDurationS({ maxspeed: '30' })).toBeGreaterThan(120);
  });

  it.each([
    ['30 mph', '48'],
    ['FR:urban', '50'],
    ['DE:rural', '90'],
    ['DE:zone30', '30'],
    ['BE-VLG:zone:30', '30'],
    ['GB:zone20', '20 mph'],
    ['DE:living_street', 'walk'],
  ])('reads the limit %s as %s', (maxspeed, equivalentLimit) => {
    expect(getDurationS({ maxspeed })).toBe(getDurationS({ maxspeed: equivalentLimit }));
  });

  it('ignores a limit without a value', () => {
    expect(getDurationS({ maxspeed: 'signals' })).toBe(getDurationS({}));
  });

  it('uses the limit of the direction of travel', () => {
    const tags = { 'maxspeed:forward': '30', 'maxspeed:backward': '70' };
    expect(getDurationS(tags)).toBe(getDurationS({ maxspeed: '30' }));
  });

  it('has no share of the penalties', () => {
    expect(getDurationS({ access: 'private' })).toBe(getDurationS({}));
  });

  it("follows a ferry's timetable", () => {
    const getTotalS = (duration: string) =>
      findRoute(
        createShortcutFixture({ route: 'ferry', motorcar: 'yes', duration }),
        WEST_END,
        EAST_END,
      ).durationS;
    expect(getTotalS('00:15') - getTotalS('10')).toBeCloseTo(300);
  });
});
