/**
 * The road rules, written from the documented profiles and the OpenStreetMap wiki. This directory
 * shares no tag logic with the builder, so that a mistake in one shows as a difference.
 */
import type { Profile } from '@downwind/routing';

import type { OsmTags } from '../../src/index.js';

export type Direction = 'forward' | 'backward';
export type Access = 'open' | 'restricted' | 'excluded';

const HIGHWAY_PATTERN =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|road|service|track)$/;
const PAVED_PATTERN =
  /^(asphalt|paved|chipseal|concrete(:.*)?|paving_stones|sett|cobblestone|wood|metal)$/;
const FIRM_PATTERN = /^(compacted|gravel|fine_gravel|pebblestone)$/;
const GATE_PATTERN = /^(gate|lift_gate|swing_gate)$/;
const BLOCKING_BARRIER_PATTERN =
  /^(bollard|block|jersey_barrier|log|debris|cycle_barrier|motorcycle_barrier|stile|horse_stile|kissing_gate|(full-height_)?turnstile)$/;

/** Most specific first. */
const VEHICLE_KEYS = ['motorcar', 'motor_vehicle', 'vehicle'];
const OPEN_VALUES = ['yes', 'permissive', 'designated'];
const EXCLUDED_VALUES = ['no', 'psv', 'emergency'];
const VEHICLE_HEIGHT_M = 2.5;

function splitList(value: string): string[] {
  return value.split(';').map((item) => item.trim());
}

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** In a list of values, the most permissive one applies. */
export function getAccess(tags: OsmTags, direction?: Direction): Access {
  const value = [...VEHICLE_KEYS, 'access']
    .flatMap((key) => (direction ? [tags[`${key}:${direction}`], tags[key]] : [tags[key]]))
    .find((candidate) => candidate !== undefined);
  const values = splitList(value ?? 'yes');
  if (values.some((item) => OPEN_VALUES.includes(item))) return 'open';
  return values.every((item) => EXCLUDED_VALUES.includes(item)) ? 'excluded' : 'restricted';
}

export function isAgainstOneWay(tags: OsmTags, direction: Direction): boolean {
  const isImplied = tags.highway === 'motorway' || tags.junction === 'roundabout';
  const value =
    VEHICLE_KEYS.map((key) => tags[`oneway:${key}`]).find((candidate) => candidate !== undefined) ??
    tags.oneway ??
    (isImplied ? 'yes' : 'no');
  if (['yes', 'true', '1'].includes(value)) return direction === 'backward';
  return value === '-1' && direction === 'forward';
}

function isTooLow({ maxheight = '' }: OsmTags): boolean {
  const imperial = /^(\d+)'\s*(?:(\d+)")?$/.exec(maxheight);
  const heightM = imperial
    ? Number(imperial[1]) * 0.3048 + Number(imperial[2] ?? 0) * 0.0254
    : parseFloat(maxheight.replace(',', '.'));
  return heightM < VEHICLE_HEIGHT_M;
}

function isPaved(surface: string): boolean {
  return splitList(surface).every((item) => PAVED_PATTERN.test(item));
}

function getSurface({ surface, highway }: OsmTags): 'paved' | 'firm' | 'soft' | undefined {
  if (surface === undefined) return undefined;
  if (isPaved(surface)) return 'paved';
  const unpavedItems = splitList(surface).filter((item) => !isPaved(item));
  if (unpavedItems.some((item) => item !== 'unpaved' && !FIRM_PATTERN.test(item))) return 'soft';
  return highway === 'track' && unpavedItems.includes('unpaved') ? undefined : 'firm';
}

function isCarFerry(tags: OsmTags): boolean {
  return tags.route === 'ferry' && [...VEHICLE_KEYS, 'access'].some((key) => isSet(tags[key]));
}

/** The profile table. The first matching row wins. */
export function getWayProfiles(tags: OsmTags): Profile[] {
  const surface = getSurface(tags);
  const isRoutable = HIGHWAY_PATTERN.test(tags.highway ?? '') || isCarFerry(tags);
  if (!isRoutable || tags.area === 'yes') return [];
  if (tags.smoothness === 'impassable' || isTooLow(tags)) return [];
  if (isSet(tags.ford) || isSet(tags['4wd_only']) || surface === 'soft') return ['all'];
  if (tags.highway !== 'track')
    return surface === 'firm' ? ['firm', 'all'] : ['off', 'firm', 'all'];
  if (surface === 'paved') return ['firm', 'all'];
  if (tags.tracktype === 'grade4' || tags.tracktype === 'grade5') return ['all'];
  const isFirm = tags.tracktype === 'grade1' || tags.tracktype === 'grade2' || surface === 'firm';
  return isFirm ? ['firm', 'all'] : ['all'];
}

export function getNodeProfiles(tags: OsmTags): Profile[] {
  if (isTooLow(tags)) return [];
  return isSet(tags.ford) ? ['all'] : ['off', 'firm', 'all'];
}

/** A grade1 track is usually sealed, so it counts as unpaved only if its surface says so. */
export function isUnpaved(tags: OsmTags): boolean {
  if (tags.surface !== undefined) return !isPaved(tags.surface);
  return tags.highway === 'track' && tags.tracktype !== 'grade1';
}

export function isGate(tags: OsmTags): boolean {
  return GATE_PATTERN.test(tags.barrier ?? '');
}

export function isBlockingBarrier(tags: OsmTags): boolean {
  if (tags.barrier === undefined) return false;
  return BLOCKING_BARRIER_PATTERN.test(tags.barrier) || tags.locked === 'yes';
}

export function isForbiddenEnd(tags: OsmTags): boolean {
  const isMotorwayOrRamp = /^(motorway|trunk)(_link)?$/.test(tags.highway ?? '');
  return isMotorwayOrRamp || isSet(tags.tunnel) || isSet(tags.bridge) || tags.route === 'ferry';
}

/** The `no_*` or `only_*` value of a turn restriction that applies to cars. */
export function getRestrictionValue(tags: OsmTags): string | undefined {
  const isExempt = splitList(tags.except ?? '').some((vehicle) => VEHICLE_KEYS.includes(vehicle));
  if (!tags.type?.startsWith('restriction') || isExempt) return undefined;
  return [...VEHICLE_KEYS.map((key) => tags[`restriction:${key}`]), tags.restriction].find(
    (value) => /^(no|only)_/.test(value ?? ''),
  );
}
