import type { Access } from '@downwind/routing/format';

import type { OsmTags } from '../osm/osmTypes.js';

export type Direction = 'forward' | 'backward';

/** Most specific first. */
export const ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];

export const ACCESS_KEYS_BY_DIRECTION: Record<Direction, string[]> = {
  forward: ACCESS_KEYS.flatMap((key) => [`${key}:forward`, key]),
  backward: ACCESS_KEYS.flatMap((key) => [`${key}:backward`, key]),
};

/** Any other value, such as `permit` or `military`, counts as private. */
const ACCESS_BY_VALUE = new Map<string, Access>([
  ['yes', 'open'],
  ['permissive', 'open'],
  ['designated', 'open'],
  ['agricultural', 'agricultural'],
  ['forestry', 'forestry'],
  ['destination', 'destination'],
  ['customers', 'destination'],
  ['delivery', 'destination'],
  ['unknown', 'destination'],
  ['no', 'closed'],
  ['psv', 'closed'],
  ['emergency', 'closed'],
]);

/** Most permissive first. */
export const ACCESS_LEVELS: readonly Access[] = [
  'open',
  'agricultural',
  'forestry',
  'destination',
  'private',
  'closed',
];

/** Service roads that are closed to cars unless an access tag says otherwise. */
const CLOSED_SERVICES = ['emergency_access', 'bus', 'busway', 'psv'];

export const HEIGHT_KEYS = ['maxheight', 'maxheight:physical'];
const MIN_HEIGHT_M = 2.5;
const METERS_PER_FOOT = 0.3048;
const INCHES_PER_FOOT = 12;

export function splitList(value: string | undefined): string[] {
  return (value ?? '')
    .split(';')
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** The value of the first of `keys` that `tags` has. */
export function getFirstValue(tags: OsmTags, keys: string[]): string | undefined {
  return keys.map((key) => tags[key]).find((value) => value !== undefined);
}

/** Of a semicolon list, the most permissive entry applies. */
export function getAccess(tags: OsmTags, direction?: Direction): Access {
  const list = getFirstValue(tags, direction ? ACCESS_KEYS_BY_DIRECTION[direction] : ACCESS_KEYS);
  if (list === undefined) return CLOSED_SERVICES.includes(tags.service ?? '') ? 'closed' : 'open';
  const levels = splitList(list).map((value) => ACCESS_BY_VALUE.get(value) ?? 'private');
  return ACCESS_LEVELS.find((level) => levels.includes(level)) ?? 'open';
}

/** For tags such as `bridge` and `ford`, whose values other than `no` all mean yes. */
export function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function isTooLow(tags: OsmTags): boolean {
  return HEIGHT_KEYS.some((key) => parseHeightM(tags[key] ?? '') < MIN_HEIGHT_M);
}

/** Reads `2.2`, `2,2 m` and `7'6"`. Returns NaN for a value such as `default`. */
function parseHeightM(value: string): number {
  const imperial = /^([\d.]+)\s*(?:['’′]|ft|feet)\s*([\d.]+)?/.exec(value);
  if (!imperial) return parseFloat(value.replace(',', '.'));
  return (Number(imperial[1]) + Number(imperial[2] ?? 0) / INCHES_PER_FOOT) * METERS_PER_FOOT;
}
