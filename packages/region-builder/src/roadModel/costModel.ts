import { type Profile, PROFILES } from '@downwind/routing';
import {
  type Access,
  COST_PER_SECOND,
  type ProfileCosts,
  type RoadClass,
  type WayType,
} from '@downwind/routing/format';

/**
 * Cost is driving time plus a distance term plus penalties, all in seconds here. The package
 * stores the results, so a change to these values needs a rebuild but no new format version.
 */

/** On All, 1 km of a grade3 track costs less than 3 km of any paved road. */
const DISTANCE_TERMS_S_PER_M: Record<Profile, number> = { off: 0.012, firm: 0.025, all: 0.04 };

const CLASS_FACTORS: Partial<Record<RoadClass, number>> = {
  residential: 1.2,
  livingStreet: 1.2,
  service: 1.4,
};
const DRIVEWAY_FACTOR = 2.5;
const RESTRICTED_FACTOR = 2.5;
const PRIVATE_FACTOR = 5;

const GATE_PENALTY_S = 60;
const FORD_PENALTY_S = 120;
const RESTRICTED_PENALTY_S = 240;
const PRIVATE_PENALTY_S = 600;

/**
 * Charged where a restricted way or a ferry ends at an open road. A through route pays it however
 * short the section is, whereas a route that ends within the section does not.
 */
export const EXIT_PENALTIES_S = {
  none: 0,
  restricted: RESTRICTED_PENALTY_S,
  private: PRIVATE_PENALTY_S,
  ferry: 900,
};
export type ExitKind = keyof typeof EXIT_PENALTIES_S;

export interface NodeType {
  isGate: boolean;
  isFord: boolean;
  access: Access;
}

const SECONDS_PER_METER_AT_1_KMH = 3.6;
const COST_PRECISION = 1000;

export function getCostsPerM(way: Omit<WayType, 'costsPerM'>, minProfile: Profile): ProfileCosts {
  const factor =
    (way.isDriveway ? DRIVEWAY_FACTOR : (CLASS_FACTORS[way.roadClass] ?? 1)) *
    selectByAccess(way.access, 1, RESTRICTED_FACTOR, PRIVATE_FACTOR);
  return PROFILES.map((profile, profileIndex) => {
    if (way.access === 'closed' || profileIndex < PROFILES.indexOf(minProfile)) return null;
    const secondsPerM = SECONDS_PER_METER_AT_1_KMH / way.speedKmh + DISTANCE_TERMS_S_PER_M[profile];
    return Math.round(secondsPerM * factor * COST_PER_SECOND * COST_PRECISION) / COST_PRECISION;
  });
}

export function getEndCosts(node: NodeType, exitKind: ExitKind): ProfileCosts {
  const accessPenaltyS = selectByAccess(node.access, 0, RESTRICTED_PENALTY_S, PRIVATE_PENALTY_S);
  const penaltyS =
    Math.max(accessPenaltyS, EXIT_PENALTIES_S[exitKind]) +
    (node.isGate ? GATE_PENALTY_S : 0) +
    (node.isFord ? FORD_PENALTY_S : 0);
  return PROFILES.map((profile) =>
    node.access === 'closed' || (node.isFord && profile !== 'all')
      ? null
      : penaltyS * COST_PER_SECOND,
  );
}

export function getExitKind({ roadClass, access }: WayType): ExitKind {
  if (roadClass === 'ferry') return 'ferry';
  if (access === 'open' || access === 'closed') return 'none';
  return access === 'private' ? 'private' : 'restricted';
}

function selectByAccess(
  access: Access,
  openValue: number,
  restrictedValue: number,
  privateValue: number,
): number {
  if (access === 'open') return openValue;
  return access === 'private' ? privateValue : restrictedValue;
}
