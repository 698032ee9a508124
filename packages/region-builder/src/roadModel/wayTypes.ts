import type { MapLineClass, Profile } from '@downwind/routing';
import {
  DEFAULT_WAY_FLAGS,
  LINE_TYPES,
  type RoadClass,
  type WayType,
} from '@downwind/routing/format';

import type { OsmTags } from '../osm/osmTypes.js';
import {
  ACCESS_KEYS_BY_DIRECTION,
  type Direction,
  getAccess,
  getFirstValue,
  HEIGHT_KEYS,
  isSet,
  isTooLow,
  splitList,
} from './access.js';
import { getCostsPerM } from './costModel.js';
import { getFerrySpeedKmh, getRoadSpeedKmh } from './speeds.js';
import { getMinProfile, getSurface } from './surfaces.js';

/** A way without any of these keys is neither a road nor a line. */
export const WAY_KEYS = ['highway', 'route', 'waterway', 'railway'];

/** Most specific first. */
const ONE_WAY_KEYS = ['oneway:motorcar', 'oneway:motor_vehicle', 'oneway:vehicle', 'oneway'];

/** The only keys that `getWayType` receives. Ways that agree in them share their way types. */
export const WAY_TYPE_KEYS = new Set([
  ...Object.values(ACCESS_KEYS_BY_DIRECTION).flat(),
  ...['highway', 'service', 'junction', 'bridge', 'tunnel', 'ford', 'duration'],
  ...['surface', 'tracktype', 'smoothness', '4wd_only'],
  ...HEIGHT_KEYS,
  ...ONE_WAY_KEYS,
  ...['maxspeed', 'maxspeed:forward', 'maxspeed:backward'],
]);

const ROAD_CLASSES = new Map<string | undefined, RoadClass>([
  ...(['motorway', 'trunk', 'primary', 'secondary', 'tertiary'] as const).flatMap(
    (roadClass): [string, RoadClass][] => [
      [roadClass, roadClass],
      [`${roadClass}_link`, roadClass],
    ],
  ),
  ['unclassified', 'unclassified'],
  ['road', 'unclassified'],
  ['residential', 'residential'],
  ['living_street', 'livingStreet'],
  ['service', 'service'],
  ['track', 'track'],
]);

const LINE_CLASSES: Record<RoadClass, MapLineClass> = {
  motorway: 'motorway',
  trunk: 'major',
  primary: 'major',
  secondary: 'major',
  tertiary: 'minor',
  unclassified: 'minor',
  residential: 'minor',
  livingStreet: 'minor',
  service: 'service',
  track: 'softTrack',
  ferry: 'ferry',
};

const DRIVEWAY_SERVICES = ['driveway', 'parking_aisle', 'drive-through'];
const WATERWAYS = ['river', 'canal'];
const RAILWAYS = ['rail', 'light_rail', 'narrow_gauge'];
const MAX_NAME_LENGTH = 255;

/** Undefined for a way that is not part of the graph. Closed roads are: the driver sees them. */
export function getRoadClass(tags: OsmTags): RoadClass | undefined {
  if (tags.area === 'yes') return undefined;
  return isCarFerry(tags) ? 'ferry' : ROAD_CLASSES.get(tags.highway);
}

/** An index into `LINE_TYPES`, or -1 for a way that the line section does not hold. */
export function getLineTypeIndex(tags: OsmTags): number {
  const lineClass = getLineClass(tags);
  const isObstacle = lineClass !== 'major' && !isSet(tags.tunnel);
  return LINE_TYPES.findIndex(
    (type) => type.lineClass === lineClass && type.isObstacle === isObstacle,
  );
}

/** Signs on motorways show the number. Elsewhere they show the name. Of a list, the first counts. */
export function getWayName(tags: OsmTags): string {
  const isExpressway = tags.highway === 'motorway' || tags.highway === 'trunk';
  const value = isExpressway ? (tags.ref ?? tags.name) : (tags.name ?? tags.ref);
  return value === undefined ? '' : (splitList(value).at(0) ?? '').slice(0, MAX_NAME_LENGTH);
}

/** `lengthM` is the length of the whole way. */
export function getWayType(
  tags: OsmTags,
  roadClass: RoadClass,
  direction: Direction,
  lengthM: number,
): WayType {
  const isClosed =
    tags.smoothness === 'impassable' || isTooLow(tags) || isOneWayAgainst(tags, direction);
  const access = isClosed ? 'closed' : getAccess(tags, direction);
  if (roadClass === 'ferry') {
    const speedKmh = getFerrySpeedKmh(tags, lengthM);
    return addCosts(
      { ...DEFAULT_WAY_FLAGS, roadClass, lineClass: 'ferry', access, speedKmh },
      'off',
    );
  }
  const isTrack = roadClass === 'track';
  const surface = getSurface(tags, isTrack);
  const minProfile = getMinProfile(tags, isTrack);
  const isRamp = tags.highway?.endsWith('_link') ?? false;
  const isRoundabout = isRoundaboutWay(tags);
  const isDriveway = roadClass === 'service' && DRIVEWAY_SERVICES.includes(tags.service ?? '');
  const factors = { roadClass, surface, isRamp, isRoundabout, isDriveway };
  return addCosts(
    {
      isRamp,
      isRoundabout,
      isBridgeOrTunnel: isSet(tags.bridge) || isSet(tags.tunnel),
      isFord: isSet(tags.ford),
      isUnpaved: isTrack ? surface !== 'paved' : surface === 'firm' || surface === 'soft',
      isDriveway,
      roadClass,
      lineClass: isTrack && minProfile === 'firm' ? 'firmTrack' : LINE_CLASSES[roadClass],
      access,
      speedKmh: access === 'closed' ? 0 : getRoadSpeedKmh(tags, direction, factors),
    },
    minProfile,
  );
}

function addCosts(way: Omit<WayType, 'costsPerM'>, minProfile: Profile): WayType {
  return { ...way, costsPerM: getCostsPerM(way, minProfile) };
}

function getLineClass(tags: OsmTags): MapLineClass | undefined {
  const roadClass = getRoadClass(tags);
  if (roadClass) return LINE_CLASSES[roadClass];
  if (WATERWAYS.includes(tags.waterway ?? '')) return 'river';
  return RAILWAYS.includes(tags.railway ?? '') ? 'railway' : undefined;
}

/** A ferry without a tag that admits vehicles is usually for pedestrians. */
function isCarFerry(tags: OsmTags): boolean {
  if (tags.route !== 'ferry') return false;
  const vehicleAccess = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle;
  if (vehicleAccess !== undefined) return isSet(vehicleAccess);
  return tags.access === 'yes' || ROAD_CLASSES.has(tags.ferry);
}

function isRoundaboutWay({ junction }: OsmTags): boolean {
  return junction === 'roundabout' || junction === 'circular';
}

function isOneWayAgainst(tags: OsmTags, direction: Direction): boolean {
  const isImplied = ROAD_CLASSES.get(tags.highway) === 'motorway' || isRoundaboutWay(tags);
  const value = getFirstValue(tags, ONE_WAY_KEYS);
  switch (value) {
    case 'yes':
    case 'true':
    case '1':
      return direction === 'backward';
    case '-1':
    case 'reverse':
      return direction === 'forward';
    // The direction depends on the time of day, which the package does not know.
    case 'reversible':
      return true;
    case 'no':
    case 'false':
    case '0':
    case 'alternating':
      return false;
    default:
      return isImplied && direction === 'backward';
  }
}
