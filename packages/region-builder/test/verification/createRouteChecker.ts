import type { GeometryRange, ManeuverType, Profile, Route } from '@downwind/routing';

import type { OsmWay } from '../../src/index.js';
import { type MatchedStep, matchGeometry } from './matchGeometry.js';
import type { OsmNetwork, Step } from './osmNetwork.js';
import {
  getAccess,
  getNodeProfiles,
  getWayProfiles,
  isAgainstOneWay,
  isBlockingBarrier,
  isForbiddenEnd,
  isGate,
  isUnpaved,
} from './tagRules.js';
import {
  getTurnRestrictions,
  isRestrictionBroken,
  type TurnRestriction,
} from './turnRestrictions.js';

export type ViolationKind =
  | 'unmatchedGeometry'
  | 'oneWay'
  | 'turnRestriction'
  | 'barrier'
  | 'access'
  | 'profile'
  | 'unmarkedUnpaved'
  | 'unmarkedRestricted'
  | 'unannouncedRestricted'
  | 'unannouncedGate'
  | 'forbiddenEnd';

export interface Violation {
  kind: ViolationKind;
  /** Such as `way 123`. */
  element: string;
}

export type CheckedRoute = Pick<Route, 'geometry' | 'unpavedRanges' | 'restrictedRanges'> & {
  maneuvers: { type: ManeuverType; atIndex: number }[];
};

function listViolations(
  type: 'node' | 'way',
  id: number,
  conditions: Partial<Record<ViolationKind, boolean>>,
): Violation[] {
  if (!Object.values(conditions).includes(true)) return [];
  return (Object.keys(conditions) as ViolationKind[])
    .filter((kind) => conditions[kind])
    .map((kind) => ({ kind, element: `${type} ${id}` }));
}

function findRange(ranges: GeometryRange[], segmentIndex: number): GeometryRange | undefined {
  return ranges.find(
    ({ startIndex, endIndex }) => startIndex <= segmentIndex && segmentIndex < endIndex,
  );
}

function hasManeuver(
  route: CheckedRoute,
  type: ManeuverType,
  startIndex: number,
  endIndex = startIndex,
): boolean {
  return route.maneuvers.some(
    (maneuver) =>
      maneuver.type === type && startIndex <= maneuver.atIndex && maneuver.atIndex <= endIndex,
  );
}

function createWayRules({ way: { tags }, direction }: Step) {
  return {
    access: getAccess(tags, direction),
    isAgainstOneWay: isAgainstOneWay(tags, direction),
    profiles: getWayProfiles(tags),
    isUnpaved: isUnpaved(tags),
  };
}

type WayRules = ReturnType<typeof createWayRules>;

/** A thousand routes take millions of steps. */
const wayRulesCache = {
  forward: new WeakMap<OsmWay, WayRules>(),
  backward: new WeakMap<OsmWay, WayRules>(),
};

function getWayRules(step: Step): WayRules {
  const cache = wayRulesCache[step.direction];
  let rules = cache.get(step.way);
  if (!rules) cache.set(step.way, (rules = createWayRules(step)));
  return rules;
}

function checkWay(route: CheckedRoute, profile: Profile, step: MatchedStep): Violation[] {
  const { way, index } = step;
  const rules = getWayRules(step);
  const restrictedRange = findRange(route.restrictedRanges, index);
  return listViolations('way', way.id, {
    oneWay: rules.isAgainstOneWay,
    access: rules.access === 'excluded',
    profile: !rules.profiles.includes(profile),
    unmarkedUnpaved: rules.isUnpaved && !findRange(route.unpavedRanges, index),
    unmarkedRestricted: rules.access === 'restricted' && !restrictedRange,
    unannouncedRestricted:
      restrictedRange !== undefined &&
      !hasManeuver(route, 'restrictedAccess', restrictedRange.startIndex, index),
  });
}

/** Checks the node that the route passes at the start of `step`. */
function checkNode(
  route: CheckedRoute,
  profile: Profile,
  { from, index }: MatchedStep,
): Violation[] {
  if (!from.tags) return [];
  const access = getAccess(from.tags);
  return listViolations('node', from.id, {
    barrier: isBlockingBarrier(from.tags),
    access: access === 'excluded',
    profile: !getNodeProfiles(from.tags).includes(profile),
    unmarkedRestricted: access === 'restricted' && !findRange(route.restrictedRanges, index),
    unannouncedGate: isGate(from.tags) && !hasManeuver(route, 'gate', index),
  });
}

function checkEnd(lastStep: MatchedStep | undefined): Violation[] {
  if (!lastStep) return [];
  return listViolations('way', lastStep.way.id, {
    forbiddenEnd: isForbiddenEnd(lastStep.way.tags),
  });
}

/** Returns a function that lists where a route breaks the rules of the source data. */
export function createRouteChecker(
  network: OsmNetwork,
): (route: CheckedRoute, profile: Profile) => Violation[] {
  const restrictionsByNodeId = new Map<number, TurnRestriction[]>();
  for (const restriction of getTurnRestrictions(network.data)) {
    const [nodeId] = restriction.viaNodeIds;
    restrictionsByNodeId.set(nodeId, [...(restrictionsByNodeId.get(nodeId) ?? []), restriction]);
  }

  function checkTurn(step: MatchedStep, index: number, steps: MatchedStep[]): Violation[] {
    return (restrictionsByNodeId.get(step.to.id) ?? [])
      .filter(
        (restriction) =>
          restriction.fromWay === step.way && isRestrictionBroken(restriction, steps, index),
      )
      .map(({ relationId }) => ({ kind: 'turnRestriction', element: `relation ${relationId}` }));
  }

  return (route, profile) => {
    // Geometry cannot tell overlapping ways apart, so the route may have taken the legal one.
    const selectStep = (candidates: MatchedStep[]) =>
      candidates.length === 1
        ? candidates[0]
        : (candidates.find((step) => checkWay(route, profile, step).length === 0) ?? candidates[0]);
    const { steps, unmatchedIndex } = matchGeometry(network, route.geometry, selectStep);
    if (unmatchedIndex !== undefined) {
      return [{ kind: 'unmatchedGeometry', element: `position ${route.geometry[unmatchedIndex]}` }];
    }
    return [
      ...steps.flatMap((step) => checkWay(route, profile, step)),
      ...steps.slice(1).flatMap((step) => checkNode(route, profile, step)),
      ...steps.flatMap(checkTurn),
      ...checkEnd(steps.at(-1)),
    ];
  };
}
