import { COST_PER_SECOND } from '../format/costs.js';
import { BEARING_STEPS, DEGREES_PER_BEARING_STEP } from '../format/layout.js';

/**
 * The vehicle tows a trailer. Ordinary turns are free: the hierarchy does not know turn costs, so
 * each one that a typical route pays would widen the search.
 */
export const MID_ROAD_U_TURN_COST = 420 * COST_PER_SECOND;
const JUNCTION_U_TURN_COST = 180 * COST_PER_SECOND;
const HAIRPIN_COST = 45 * COST_PER_SECOND;
/** A turn between two ways that meet at a smaller angle is a hairpin. */
const HAIRPIN_STEPS = Math.round(25 / DEGREES_PER_BEARING_STEP);

/** `linkCount` is the node's; with two links, the node is in the middle of a road. */
export function getUTurnCost(linkCount: number): number {
  return linkCount === 2 ? MID_ROAD_U_TURN_COST : JUNCTION_U_TURN_COST;
}

/** Both bearings point away from the node, in bearing steps. */
export function getTurnCost(linkCount: number, backBearing: number, exitBearing: number): number {
  const steps = (exitBearing - backBearing) & (BEARING_STEPS - 1);
  const isHairpin = steps < HAIRPIN_STEPS || steps > BEARING_STEPS - HAIRPIN_STEPS;
  return isHairpin && linkCount > 2 ? HAIRPIN_COST : 0;
}
