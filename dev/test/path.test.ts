import { getDestination, getDistanceM } from '@downwind/routing/geometry';
import { describe, expect, it } from 'vitest';

import { advanceOnPath, findWaypointsAhead } from '../simulation/path';

const start = { lat: 50, lon: 9 };
const corner = getDestination(start, 0, 100);
const end = getDestination(corner, 90, 100);

describe('advanceOnPath', () => {
  const progress = { position: start, courseDeg: null, waypoints: [corner, end] };

  it('carries the remaining distance around a corner', () => {
    const { position } = advanceOnPath(progress, 130);
    expect(getDistanceM(position, getDestination(corner, 90, 30))).toBeLessThan(0.01);
  });

  it('stops at the last waypoint', () => {
    expect(advanceOnPath(progress, 500)).toMatchObject({ position: end, waypoints: [] });
  });
});

describe('findWaypointsAhead', () => {
  it('drops the points that the position has passed', () => {
    expect(findWaypointsAhead([start, corner, end], getDestination(corner, 90, 20))).toEqual([end]);
  });

  it('takes the outbound leg of a line that returns on the same road', () => {
    const position = getDestination(start, 0, 30);
    expect(findWaypointsAhead([start, corner, start], position)).toEqual([corner, start]);
  });
});
