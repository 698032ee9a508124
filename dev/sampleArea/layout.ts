import type { Line, Point } from './planar';

/** The hand-placed skeleton of a sample area. Everything else is generated around it. */

export const HALF_SIZE_M = 6000;

function toLine(coordinates: number[]): Line {
  return coordinates.flatMap((x, index) => (index % 2 ? [] : [[x, coordinates[index + 1]]]));
}

export const RIVER = toLine([
  -6400, -2700, -4700, -3300, -2800, -2900, -1200, -3600, 600, -3300, 2200, -4000, 4000, -3600,
  6400, -4300,
]);
export const MOTORWAY = toLine([-6400, 2900, -3500, 3400, -500, 3100, 2500, 3800, 6400, 5100]);

export const STREAMS = [
  toLine([-900, 2500, -300, 1200, 500, 300, 1300, -900, 1500, -2300, 1900, -3500]),
  toLine([-3600, 2500, -3000, 1300, -2600, -200, -2300, -1400, -2100, -2800]),
  toLine([5400, 3200, 4700, 1900, 4300, 400, 4700, -1000, 5100, -2400, 5200, -3600]),
  toLine([-5700, 1900, -5500, 300, -5200, -1100, -5400, -2800]),
  toLine([-1900, -5900, -1500, -4900, -900, -3800]),
];

export interface RoadLayout {
  highway: 'primary' | 'secondary' | 'tertiary';
  controlPoints: Line;
}

/** The first road has the motorway interchange, and meets the second one at the roundabout. */
export const ROADS: RoadLayout[] = [
  {
    highway: 'primary',
    controlPoints: toLine([
      -2600, 6300, -2300, 4700, -2100, 3300, -1900, 1900, -1200, 600, -300, -600, 500, -1900, 1000,
      -3400, 1300, -4900, 900, -6300,
    ]),
  },
  {
    highway: 'secondary',
    controlPoints: toLine([
      -6300, 700, -4700, 1000, -3200, 600, -1500, 1150, 200, 1750, 1900, 1500, 3600, 2100, 5000,
      1400, 6300, 1600,
    ]),
  },
  {
    highway: 'secondary',
    controlPoints: toLine([
      3000, 6300, 3300, 5000, 2600, 3000, 1960, 1560, 2500, 100, 3400, -1300, 3900, -2700, 4300,
      -4000, 4200, -5200, 4600, -6300,
    ]),
  },
  {
    highway: 'tertiary',
    controlPoints: toLine([
      -5000, 6300, -4600, 4800, -5000, 2500, -4650, 960, -4200, -600, -3500, -1800, -3700, -3100,
      -3300, -4700, -3800, -6300,
    ]),
  },
  {
    highway: 'tertiary',
    controlPoints: toLine([
      -6300, -1000, -5000, -1500, -3440, -1750, -1600, -1300, 450, -1950, 2000, -1700, 3450, -1350,
      5000, -1600, 6300, -700,
    ]),
  },
  {
    highway: 'tertiary',
    controlPoints: toLine([
      -6300, -5200, -3350, -4650, -1000, -5200, 1250, -4950, 4250, -5250, 6300, -5600,
    ]),
  },
  {
    highway: 'tertiary',
    controlPoints: toLine([
      -6300, 5300, -4650, 4850, -2350, 4800, 300, 5200, 2000, 4900, 3450, 5150,
    ]),
  },
];

export interface Disc {
  center: Point;
  radiusM: number;
}

export const VILLAGES: Disc[] = [
  { center: [2000, 1550], radiusM: 720 },
  { center: [-3150, 620], radiusM: 430 },
  { center: [-1550, -1330], radiusM: 470 },
  { center: [3450, -1350], radiusM: 480 },
  { center: [-100, 1680], radiusM: 340 },
  { center: [-4750, 1050], radiusM: 300 },
  { center: [-3550, -1800], radiusM: 400 },
  { center: [800, -1950], radiusM: 360 },
  { center: [5100, 1400], radiusM: 350 },
  { center: [1250, -4950], radiusM: 560 },
  { center: [-3300, -4700], radiusM: 380 },
  { center: [-2300, 4800], radiusM: 520 },
  { center: [3200, 5100], radiusM: 380 },
  { center: [4250, -5200], radiusM: 300 },
];

export const WOODS: Disc[] = [
  { center: [-600, 3300], radiusM: 1000 },
  { center: [-4000, 2700], radiusM: 950 },
  { center: [-2500, -350], radiusM: 480 },
  { center: [4700, 3300], radiusM: 1100 },
  { center: [4700, -100], radiusM: 750 },
  { center: [2300, -2800], radiusM: 620 },
  { center: [-1300, -4600], radiusM: 700 },
  { center: [-5500, -4200], radiusM: 900 },
  { center: [700, 4600], radiusM: 800 },
  { center: [-5500, -300], radiusM: 560 },
  { center: [-750, 700], radiusM: 240 },
];
