import { driveSide, featuresContaining } from '@rapideditor/country-coder';

import { toPosition } from './geometry.js';
import type { LatLon } from './route.js';

// Feature IDs of country-coder: ISO 3166-1, UN M49 or Wikidata. Its borders include coastal waters.
const EUROPE_ID = '150';
const TURKEY_ID = 'TR';
const CYPRUS_ISLAND_ID = 'Q644636';
const CEUTA_AND_MELILLA_ID = 'EA';
const RUSSIA_ID = 'RU';
const CRIMEA_ID = 'Q7835';

const COVERED_IDS = [EUROPE_ID, TURKEY_ID, CYPRUS_ISLAND_ID, CEUTA_AND_MELILLA_ID];

/** Whether the point is in Europe or Turkey, and not in Russia. */
export function isInServerCoverage(point: LatLon): boolean {
  const featureIds = featuresContaining(toPosition(point)).map((feature) => feature.properties.id);
  // country-coder groups Crimea under Russia.
  if (featureIds.includes(RUSSIA_ID)) return featureIds.includes(CRIMEA_ID);
  return COVERED_IDS.some((id) => featureIds.includes(id));
}

export function hasLeftHandTraffic(point: LatLon): boolean {
  return driveSide(toPosition(point)) === 'left';
}
