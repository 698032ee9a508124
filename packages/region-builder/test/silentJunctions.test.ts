import { describe, expect, it } from 'vitest';

import { createRoad, createTrack, createWay } from './support/fixture.js';
import { getSummaries } from './support/maneuvers.js';

describe('no maneuver', () => {
  it('is announced where a road bends', () => {
    expect(getSummaries([createRoad('0,-500 0,0'), createRoad('0,0 500,0')], [400, 0])).toEqual([]);
  });

  it('is announced where a road changes its name', () => {
    const ways = [createRoad('0,-500 0,0', { name: 'A' }), createRoad('0,0 0,500', { name: 'B' })];
    expect(getSummaries(ways, [0, 400])).toEqual([]);
  });

  it('is announced straight through a crossroads', () => {
    const ways = [createRoad('0,-500 0,0 0,500'), createRoad('-500,0 0,0 500,0')];
    expect(getSummaries(ways, [0, 400])).toEqual([]);
  });

  it('is announced straight across a main road onto a lesser one', () => {
    const ways = [
      createRoad('0,-500 0,0'),
      createRoad('-500,0 0,0 500,0'),
      createWay({ highway: 'residential' }, '0,0 0,500'),
    ];
    expect(getSummaries(ways, [0, 400])).toEqual([]);
  });

  it('is announced where a street bends and a side road leads back', () => {
    const ways = [createRoad('0,-500 0,0 300,400', { name: 'A' }), createRoad('0,0 -300,-400')];
    expect(getSummaries(ways, [300, 400])).toEqual([]);
  });

  it('is announced where a street keeps its name and changes its class', () => {
    const name = 'Rue Jules Guesde';
    const ways = [
      createWay({ highway: 'living_street', name }, '0,-500 0,0'),
      createWay({ highway: 'residential', name }, '0,0 200,400'),
      createWay({ highway: 'residential' }, '0,0 -400,200'),
    ];
    expect(getSummaries(ways, [200, 400])).toEqual([]);
  });

  it('is announced where a street bends and a one-way enters from behind', () => {
    const ways = [
      createRoad('0,-500 0,0 -450,200', { name: 'A' }),
      createRoad('450,-200 0,0', { oneway: 'yes' }),
    ];
    expect(getSummaries(ways, [-450, 200])).toEqual([]);
  });

  it('is announced where a track leaves a bend', () => {
    const ways = [createRoad('0,-500 0,0 500,0'), createTrack('0,0 0,500')];
    expect(getSummaries(ways, [400, 0])).toEqual([]);
  });

  it('is announced on entering a driveway straight ahead', () => {
    const driveway = createWay({ highway: 'service', service: 'driveway' }, '0,0 0,100');
    expect(getSummaries([createRoad('0,-500 0,0'), driveway], [0, 100])).toEqual([]);
  });
});
