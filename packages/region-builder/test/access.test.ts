import { PROFILES } from '@downwind/routing';
import { describe, expect, it } from 'vitest';

import type { OsmTags } from '../src/index.js';
import { createRoad, createTrack, findRoute, getEndPoint } from './support/fixture.js';
import { createShortcutFixture, EAST_END, getUsingProfiles, WEST_END } from './support/shortcut.js';

/** What a driver from the west meets on a road with these tags when the detour is very long. */
function getEastboundAccess(tags: OsmTags, nodeTags?: OsmTags) {
  const fixture = createShortcutFixture({ highway: 'tertiary', ...tags }, { nodeTags });
  const { distanceM, maneuvers } = findRoute(fixture, WEST_END, EAST_END);
  if (distanceM > 10_000) return 'closed';
  return maneuvers.find(({ type }) => type === 'restrictedAccess')?.restriction ?? 'open';
}

function getOpenDirections(tags: OsmTags) {
  const fixture = createShortcutFixture(tags);
  return {
    forward: getUsingProfiles(fixture, WEST_END, EAST_END).length > 0,
    backward: getUsingProfiles(fixture, EAST_END, WEST_END).length > 0,
  };
}

describe('access tags', () => {
  it.each([
    [{ access: 'permissive' }, 'open'],
    [{ motor_vehicle: 'designated' }, 'open'],
    [{ access: 'no' }, 'closed'],
    [{ vehicle: 'psv' }, 'closed'],
    [{ access: 'emergency' }, 'closed'],
    [{ access: 'no', vehicle: 'yes' }, 'open'],
    [{ vehicle: 'yes', motor_vehicle: 'no' }, 'closed'],
    [{ motor_vehicle: 'no', motorcar: 'destination' }, 'destination'],
    [{ motor_vehicle: 'agricultural' }, 'agricultural'],
    [{ access: 'forestry' }, 'forestry'],
    [{ access: 'private' }, 'private'],
    [{ access: 'permit' }, 'private'],
    [{ access: 'no; forestry' }, 'forestry'],
    [{ access: 'psv;emergency' }, 'closed'],
    [{ 'motor_vehicle:forward': 'no' }, 'closed'],
    [{ 'motor_vehicle:backward': 'no' }, 'open'],
    [{ vehicle: 'no', 'vehicle:forward': 'yes' }, 'open'],
  ])('reads %j as %s', (tags, expectedAccess) => {
    expect(getEastboundAccess(tags)).toBe(expectedAccess);
  });

  it('reads the access of a node', () => {
    expect(getEastboundAccess({}, { motor_vehicle: 'forestry' })).toBe('forestry');
  });
});

describe('restricted ways', () => {
  const ways = [
    createRoad('0,0 1000,0'),
    createTrack('1000,0 1500,0 2000,0', { access: 'forestry' }),
  ];

  it('serve to reach the balloon', () => {
    expect(getEndPoint(findRoute({ ways }, [0, 0], [1900, 20]))).toEqual([1900, 0]);
  });

  it('serve to leave the start', () => {
    const { maneuvers } = findRoute({ ways }, [1900, 0], [0, 0]);
    expect(maneuvers[1]).toMatchObject({ type: 'restrictedAccess', atIndex: 0 });
  });

  it('are marked in the route', () => {
    const { restrictedRanges } = findRoute({ ways }, [0, 0], [1900, 20]);
    expect(restrictedRanges).toEqual([{ startIndex: 1, endIndex: 3 }]);
  });

  it('are marked from a restricted node', () => {
    const fixture = createShortcutFixture(
      { highway: 'tertiary' },
      { nodeTags: { access: 'private' } },
    );
    const { restrictedRanges } = findRoute(fixture, WEST_END, EAST_END);
    expect(restrictedRanges).toEqual([{ startIndex: 2, endIndex: 3 }]);
  });

  it('are no through route, however short', () => {
    const shortcut = createRoad('0,0 20,0', { access: 'destination' });
    const roads = createRoad('-500,0 0,0 0,1000 20,1000 20,0 500,0');
    const route = findRoute({ ways: [shortcut, roads] }, [-500, 0], [500, 0]);
    expect(route.restrictedRanges).toEqual([]);
  });

  it.each([
    ['destination', true],
    ['private', false],
  ])('with access=%s are taken instead of a 9 km detour: %s', (access, isTaken) => {
    const fixture = createShortcutFixture({ highway: 'tertiary', access }, { detourM: 9000 });
    expect(getUsingProfiles(fixture)).toEqual(isTaken ? PROFILES : []);
  });
});

describe('penalties', () => {
  it('avoids a gate where a short detour exists', () => {
    const options = { nodeTags: { barrier: 'gate' }, detourM: 1300 };
    expect(getUsingProfiles(createShortcutFixture({ highway: 'tertiary' }, options))).toEqual([]);
  });

  it.each([
    ['alley', true],
    ['driveway', false],
    ['parking_aisle', false],
  ])('takes service=%s instead of a 6 km detour: %s', (service, isTaken) => {
    const fixture = createShortcutFixture({ highway: 'service', service }, { detourM: 6000 });
    expect(getUsingProfiles(fixture)).toEqual(isTaken ? PROFILES : []);
  });
});

describe('one-ways', () => {
  it.each([
    [{ highway: 'tertiary', oneway: 'yes' }, true, false],
    [{ highway: 'tertiary', oneway: '-1' }, false, true],
    [{ highway: 'tertiary', 'oneway:vehicle': 'yes' }, true, false],
    [{ highway: 'tertiary', oneway: 'reversible' }, false, false],
    [{ highway: 'tertiary', junction: 'roundabout' }, true, false],
    [{ highway: 'motorway' }, true, false],
    [{ highway: 'motorway', oneway: 'no' }, true, true],
  ])('opens %j forward: %s, backward: %s', (tags, forward, backward) => {
    expect(getOpenDirections(tags)).toEqual({ forward, backward });
  });
});
