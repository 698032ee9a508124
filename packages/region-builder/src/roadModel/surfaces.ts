import type { Profile } from '@downwind/routing';

import type { OsmTags } from '../osm/osmTypes.js';
import { isSet, splitList } from './access.js';

export type Surface = 'paved' | 'firm' | 'soft' | 'untagged';

const PAVED_SURFACES = new Set([
  'asphalt',
  'paved',
  'chipseal',
  'concrete',
  'paving_stones',
  'sett',
  'cobblestone',
  'wood',
  'metal',
]);
const FIRM_SURFACES = new Set(['compacted', 'gravel', 'fine_gravel', 'pebblestone']);

/** Least passable first. */
const SURFACES: readonly Surface[] = ['soft', 'untagged', 'firm', 'paved'];

/** Of a semicolon list, the least passable entry applies. */
export function getSurface(tags: OsmTags, isTrack: boolean): Surface {
  const surfaces = splitList(tags.surface).map((value) => classifySurface(value, isTrack));
  return SURFACES.find((surface) => surfaces.includes(surface)) ?? 'untagged';
}

function classifySurface(surface: string, isTrack: boolean): Surface {
  if (PAVED_SURFACES.has(surface) || surface.startsWith('concrete:')) return 'paved';
  if (FIRM_SURFACES.has(surface)) return 'firm';
  if (surface === 'unpaved') return isTrack ? 'untagged' : 'firm';
  return 'soft';
}

/** The most cautious profile that may use the way. Each profile includes those before it. */
export function getMinProfile(tags: OsmTags, isTrack: boolean): Profile {
  const surface = getSurface(tags, isTrack);
  if (isSet(tags.ford) || isSet(tags['4wd_only']) || surface === 'soft') return 'all';
  if (!isTrack) return surface === 'firm' ? 'firm' : 'off';
  if (surface === 'paved') return 'firm';
  if (tags.tracktype === 'grade4' || tags.tracktype === 'grade5') return 'all';
  const isFirm = tags.tracktype === 'grade1' || tags.tracktype === 'grade2' || surface === 'firm';
  return isFirm ? 'firm' : 'all';
}
