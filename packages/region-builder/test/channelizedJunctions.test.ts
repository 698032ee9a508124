import { describe, expect, it } from 'vitest';

import { createRoad, createTrack, createWay } from './support/fixture.js';
import { getSummaries, getTexts } from './support/maneuvers.js';

const ONE_WAY = { oneway: 'yes' };

describe('a traffic island', () => {
  it('is silent where the road splits around it', () => {
    const ways = [
      createRoad('0,-500 0,0'),
      createRoad('0,0 25,15 25,500', ONE_WAY),
      createRoad('0,500 0,0', ONE_WAY),
    ];
    expect(getSummaries(ways, [25, 400])).toEqual([]);
  });

  it('is silent where its two sides rejoin', () => {
    const ways = [
      createRoad('0,-500 0,0', ONE_WAY),
      createRoad('0,0 -15,-25 -15,-500', ONE_WAY),
      createRoad('0,0 250,430'),
    ];
    expect(getSummaries(ways, [250, 430])).toEqual([]);
  });
});

describe('a slip lane', () => {
  const mainRoad = createRoad('0,-500 0,0 0,60 0,500');
  const crossRoad = createRoad('-500,60 0,60 50,60 500,60', { name: 'B 44' });
  const lanePoints = '0,0 10,25 30,45 50,60';

  it('is one instruction, which names the road at its end', () => {
    const ways = [mainRoad, crossRoad, createRoad(lanePoints, ONE_WAY)];
    expect(getTexts(ways, [400, 60])).toEqual(['Keep right onto B 44']);
  });

  it('has a second instruction if its end has another way ahead', () => {
    const ways = [mainRoad, crossRoad, createRoad(lanePoints, ONE_WAY), createRoad('50,60 0,500')];
    expect(getSummaries(ways, [400, 60])).toEqual(['fork slightRight', 'turn slightRight']);
  });

  it('has a second instruction if it is a track', () => {
    const ways = [
      createTrack('0,-500 0,0 0,60 0,500'),
      createTrack('-500,60 0,60 50,60 500,60'),
      createTrack(lanePoints),
    ];
    expect(getSummaries(ways, [400, 60])).toEqual(['fork slightRight', 'turn slightRight']);
  });
});

describe('a link at a level crossroads', () => {
  const trunk = { highway: 'trunk', ...ONE_WAY };
  const link = { highway: 'trunk_link' };

  it('is a turn off the trunk road, not an exit', () => {
    const ways = [
      createWay(trunk, '0,-500 0,0 0,500'),
      createWay(link, '0,0 20,0'),
      createRoad('20,0 500,0'),
    ];
    expect(getSummaries(ways, [400, 0])).toEqual(['turn right']);
  });

  it('is no ramp where it crosses the median', () => {
    const ways = [
      createRoad('0,-500 0,0'),
      createWay(trunk, '-500,0 0,0 500,0'),
      createWay(link, '0,0 0,20'),
      createWay(trunk, '500,20 0,20 -500,20'),
      createRoad('-500,20 -1500,20'),
    ];
    expect(getSummaries(ways, [-1400, 20])).toEqual(['turn left']);
  });
});

it('announces no exit where a motorway ends in a link', () => {
  const ways = [
    createWay({ highway: 'motorway' }, '0,-500 0,0'),
    createWay({ highway: 'motorway' }, '0,0 -20,-500'),
    createWay({ highway: 'motorway_link', oneway: 'no' }, '0,0 0,200'),
    createRoad('0,200 0,1000'),
  ];
  expect(getSummaries(ways, [0, 900])).toEqual([]);
});
