import type { RoadClass } from '@downwind/routing/format';

import type { OsmTags } from '../osm/osmTypes.js';
import type { Direction } from './access.js';
import type { Surface } from './surfaces.js';

type HighwayClass = Exclude<RoadClass, 'ferry'>;

/** Average speeds: without a `maxspeed` tag, and at most with one. */
const SPEEDS_KMH: Record<HighwayClass, [untagged: number, max: number]> = {
  motorway: [105, 110],
  trunk: [80, 95],
  primary: [68, 80],
  secondary: [60, 72],
  tertiary: [52, 62],
  unclassified: [40, 50],
  residential: [28, 34],
  livingStreet: [10, 15],
  service: [18, 25],
  track: [15, 30],
};

const TRACK_SPEEDS_KMH = new Map([
  ['grade1', 30],
  ['grade2', 25],
  ['grade3', 22],
  ['grade4', 12],
  ['grade5', 8],
]);
const UNGRADED_TRACK_SPEEDS_KMH: Record<Surface, number> = {
  paved: 30,
  firm: 25,
  untagged: 15,
  soft: 12,
};
const MAX_SURFACE_SPEEDS_KMH: Record<Surface, number> = {
  paved: Infinity,
  untagged: Infinity,
  firm: 35,
  soft: 22,
};

/** Limits that `maxspeed` gives by name, with typical values where countries differ. */
const NAMED_LIMITS_KMH = new Map([
  ['none', Infinity],
  ['motorway', 120],
  ['nsl_dual', 113],
  ['nsl_single', 97],
  ['rural', 90],
  ['urban', 50],
  ['nsl_restricted', 48],
  ['bicycle_road', 30],
  ['living_street', 7],
  ['walk', 7],
]);

const MAX_RAMP_SPEED_KMH = 50;
const MAX_ROUNDABOUT_SPEED_KMH = 28;
const MAX_DRIVEWAY_SPEED_KMH = 12;
/** The average speed as a fraction of the limit, which allows for junctions and traffic. */
const SPEED_LIMIT_RATIO = 0.85;
const KMH_PER_MPH = 1.609344;
const DEFAULT_FERRY_SPEED_KMH = 12;
const MAX_FERRY_SPEED_KMH = 70;

export interface SpeedFactors {
  roadClass: HighwayClass;
  surface: Surface;
  isRamp: boolean;
  isRoundabout: boolean;
  isDriveway: boolean;
}

export function getRoadSpeedKmh(tags: OsmTags, direction: Direction, way: SpeedFactors): number {
  const directedLimit =
    direction === 'forward' ? tags['maxspeed:forward'] : tags['maxspeed:backward'];
  const limitKmh = parseSpeedLimitKmh(directedLimit ?? tags.maxspeed);
  const [untaggedKmh, maxKmh] = SPEEDS_KMH[way.roadClass];
  const trackKmh =
    TRACK_SPEEDS_KMH.get(tags.tracktype ?? '') ?? UNGRADED_TRACK_SPEEDS_KMH[way.surface];
  const roadKmh = limitKmh === undefined ? untaggedKmh : maxKmh;
  const speedKmh = Math.min(
    way.roadClass === 'track' ? trackKmh : roadKmh,
    (limitKmh ?? Infinity) * SPEED_LIMIT_RATIO,
    MAX_SURFACE_SPEEDS_KMH[way.surface],
    way.isRamp ? MAX_RAMP_SPEED_KMH : Infinity,
    way.isRoundabout ? MAX_ROUNDABOUT_SPEED_KMH : Infinity,
    way.isDriveway ? MAX_DRIVEWAY_SPEED_KMH : Infinity,
  );
  return Math.max(1, Math.round(speedKmh));
}

/** Reads `50`, `30 mph`, `none`, `walk` and implicit limits such as `DE:rural` and `DE:zone30`. */
function parseSpeedLimitKmh(value: string | undefined): number | undefined {
  if (value === undefined) return undefined;
  const limitText = value.replace(/^[A-Z-]+:(zone:?)?/, '');
  const limit = NAMED_LIMITS_KMH.get(limitText) ?? parseFloat(limitText);
  if (!(limit > 0)) return undefined;
  return /mph|^(GB|UK):zone/.test(value) ? limit * KMH_PER_MPH : limit;
}

/** `duration` is `mm`, `hh:mm` or `hh:mm:ss`. */
export function getFerrySpeedKmh({ duration = '' }: OsmTags, lengthM: number): number {
  const parts = duration.split(':').map(Number);
  const [hours, minutes, seconds = 0] = parts.length === 1 ? [0, parts[0]] : parts;
  const durationH = hours + minutes / 60 + seconds / 3600;
  if (!(durationH > 0)) return DEFAULT_FERRY_SPEED_KMH;
  return Math.max(1, Math.min(MAX_FERRY_SPEED_KMH, Math.round(lengthM / 1000 / durationH)));
}
