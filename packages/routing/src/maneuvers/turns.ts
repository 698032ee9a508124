import type { RoadClass, WayType } from '../format/header.js';
import { getTurnAngleDeg } from '../geometry.js';
import type { TurnDirection } from '../route.js';
import { getEdge, type Link } from '../storage/links.js';
import type { PolylineSection } from '../storage/polylineSection.js';
import { type Branch, isEnterable, type Junction } from './junction.js';
import {
  type Action,
  getTurnDirection,
  MAX_SLIGHT_ANGLE_DEG,
  MAX_STRAIGHT_ANGLE_DEG,
} from './step.js';

/** How much a way looks like the through road. */
const IMPORTANCE: Record<RoadClass, number> = {
  motorway: 8,
  trunk: 7,
  primary: 6,
  secondary: 5,
  tertiary: 4,
  unclassified: 3,
  residential: 3,
  livingStreet: 2,
  service: 1,
  track: 1,
  ferry: 1,
};
const DRIVEWAY_IMPORTANCE = 0;

/** A branch competes with the exit unless it turns more by at least this angle. */
const COMPETITION_MARGIN_DEG = 30;
const RAMP_COMPETITION_MARGIN_DEG = 45;
/** Tracks have no signs or markings, so the exit must be straighter by more. */
const TRACK_COMPETITION_MARGIN_DEG = 55;
/** Branches that turn more than this are side roads, not the tines of a fork. */
const MAX_FORK_ANGLE_DEG = 55;
const NOTICEABLE_ANGLE_DEG = 12;

/** What the driver must be told at a junction, or null if the way on is obvious. */
export function getTurnAction(edges: PolylineSection, junction: Junction): Action | null {
  if (junction.otherBranches.length === 0) return null;
  const isTurn = Math.abs(junction.exit.angleDeg) > MAX_SLIGHT_ANGLE_DEG;
  return (
    getRampAction(junction) ??
    (isTurn ? getActionForTurn(edges, junction) : getActionForStraight(edges, junction))
  );
}

function getRampAction(junction: Junction): Action | null {
  const from = junction.approach.wayType;
  const { link, angleDeg } = junction.exit;
  const to = link.wayType;
  const choices = junction.otherBranches.filter(isEnterable);
  if (isCarriageway(from) && to.isRamp && choices.length > 0) {
    return { type: 'offRamp', direction: getDivergingDirection(angleDeg, choices) };
  }
  if (!from.isRamp && to.isRamp && isExpressway(to) && !isCarriageway(from)) {
    return { type: 'onRamp', direction: getDivergingDirection(angleDeg, choices) };
  }
  const isMerge = choices.length === 0 && Math.abs(angleDeg) <= MAX_SLIGHT_ANGLE_DEG;
  if (from.isRamp && isCarriageway(to) && isMerge) {
    // The carriageway arrives from behind, on the side to which the driver changes lanes.
    const isOnLeft = junction.otherBranches[0].angleDeg < 0;
    return { type: 'merge', direction: isOnLeft ? 'slightLeft' : 'slightRight' };
  }
  return null;
}

/** A turn is silent only where the road bends past lesser ways that do not look like the way on. */
function getActionForTurn(edges: PolylineSection, junction: Junction): Action | null {
  const { approach, exit, otherBranches } = junction;
  const isNegligible = (branch: Branch): boolean =>
    getImportance(branch.link.wayType) < getImportance(exit.link.wayType) &&
    !(
      isRoad(branch) &&
      isEnterable(branch) &&
      getExtraAngleDeg(exit, branch) < COMPETITION_MARGIN_DEG
    );
  const isOnlyBend = isSameRoad(edges, approach, exit.link) && otherBranches.every(isNegligible);
  return isOnlyBend ? null : { type: 'turn', direction: getTurnDirection(exit.angleDeg) };
}

function getActionForStraight(edges: PolylineSection, junction: Junction): Action | null {
  const { angleDeg } = junction.exit;
  const choices = junction.otherBranches.filter(isEnterable);
  const competitors = choices.filter((branch) => isCompetitor(edges, junction, branch));
  if (competitors.some((branch) => Math.abs(branch.angleDeg) <= MAX_FORK_ANGLE_DEG)) {
    return { type: 'fork', direction: getForkDirection(angleDeg, competitors) };
  }
  const isAnnounced =
    competitors.length > 0 ||
    leavesMainRoad(junction, choices) ||
    joinsMainRoad(junction, choices) ||
    isCrossroadsOnTrack(junction, choices);
  return isAnnounced ? { type: 'turn', direction: getTurnDirection(angleDeg) } : null;
}

function leavesMainRoad({ approach, exit }: Junction, choices: Branch[]): boolean {
  const importance = getImportance(approach.wayType);
  return (
    importance > getImportance(exit.link.wayType) &&
    !approach.wayType.isRamp &&
    choices.some(({ link }) => getImportance(link.wayType) >= importance && !link.wayType.isRamp)
  );
}

/** The driver gives way at an oblique T-junction, and has to know which side to take. */
function joinsMainRoad({ approach, exit }: Junction, choices: Branch[]): boolean {
  const importance = getImportance(approach.wayType);
  const importanceGain = getImportance(exit.link.wayType) - importance;
  const isStraight = Math.abs(exit.angleDeg) <= MAX_STRAIGHT_ANGLE_DEG;
  const leavesTrack = approach.wayType.roadClass === 'track' && importanceGain > 0;
  if (importanceGain < 0 || (isStraight && !leavesTrack)) return false;
  return choices.some(({ link, angleDeg }) => {
    const isInLineWithExit =
      Math.abs(getTurnAngleDeg(exit.angleDeg + 180, angleDeg)) <= MAX_STRAIGHT_ANGLE_DEG;
    const branchGain = getImportance(link.wayType) - importance;
    return (importanceGain > 0 && branchGain > 0) || (branchGain >= 0 && isInLineWithExit);
  });
}

/** A track is never the through road of a crossroads. */
function isCrossroadsOnTrack({ approach }: Junction, choices: Branch[]): boolean {
  return (
    approach.wayType.roadClass === 'track' &&
    choices.filter(({ link }) => !link.wayType.isDriveway).length > 1
  );
}

/** Whether a driver who hears nothing could take `branch` for the way on. */
function isCompetitor(edges: PolylineSection, junction: Junction, branch: Branch): boolean {
  const { approach, exit } = junction;
  const exitType = exit.link.wayType;
  const branchType = branch.link.wayType;
  const extraAngleDeg = getExtraAngleDeg(exit, branch);
  if (exitType.roadClass === 'track') {
    return !branchType.isDriveway && extraAngleDeg < TRACK_COMPETITION_MARGIN_DEG;
  }
  if (exitType.isRamp) return isRoad(branch) && extraAngleDeg < RAMP_COMPETITION_MARGIN_DEG;
  if (extraAngleDeg >= COMPETITION_MARGIN_DEG) return false;
  if (branchType.isRamp && !approach.wayType.isRamp) return false;
  const importanceLead = getImportance(exitType) - getImportance(branchType);
  if (importanceLead > 0) {
    // A lesser road competes only where it is the straighter one.
    const marginDeg = isSameRoad(edges, approach, exit.link) ? NOTICEABLE_ANGLE_DEG : 0;
    return isRoad(branch) && extraAngleDeg < -marginDeg;
  }
  const staysOnNamedRoad =
    importanceLead === 0 &&
    Math.abs(exit.angleDeg) <= MAX_STRAIGHT_ANGLE_DEG &&
    extraAngleDeg > NOTICEABLE_ANGLE_DEG &&
    hasSameName(edges, approach, exit.link) &&
    !hasSameName(edges, approach, branch.link);
  return !staysOnNamedRoad;
}

/** How much more `branch` turns than the exit does. */
function getExtraAngleDeg(exit: Branch, branch: Branch): number {
  return Math.abs(branch.angleDeg) - Math.abs(exit.angleDeg);
}

function isRoad({ link }: Branch): boolean {
  return getImportance(link.wayType) > IMPORTANCE.service;
}

/** The side on which the exit lies among `branches`. */
function getForkDirection(angleDeg: number, branches: Branch[]): TurnDirection {
  const hasLeftBranch = branches.some((branch) => branch.angleDeg < angleDeg);
  const hasRightBranch = branches.some((branch) => branch.angleDeg > angleDeg);
  if (hasLeftBranch === hasRightBranch) return 'straight';
  return hasLeftBranch ? 'slightRight' : 'slightLeft';
}

/** A ramp that diverges at a small angle is described by its side. */
function getDivergingDirection(angleDeg: number, choices: Branch[]): TurnDirection {
  const tines = choices.filter((branch) => Math.abs(branch.angleDeg) <= MAX_FORK_ANGLE_DEG);
  const isFork = tines.length > 0 && Math.abs(angleDeg) <= MAX_SLIGHT_ANGLE_DEG;
  return isFork ? getForkDirection(angleDeg, tines) : getTurnDirection(angleDeg);
}

function getImportance(wayType: WayType): number {
  return wayType.isDriveway ? DRIVEWAY_IMPORTANCE : IMPORTANCE[wayType.roadClass];
}

function isExpressway({ roadClass }: WayType): boolean {
  return roadClass === 'motorway' || roadClass === 'trunk';
}

function isCarriageway(wayType: WayType): boolean {
  return isExpressway(wayType) && !wayType.isRamp;
}

function hasSameName(edges: PolylineSection, first: Link, second: Link): boolean {
  const name = edges.getName(getEdge(first.directedEdge));
  return name !== '' && name === edges.getName(getEdge(second.directedEdge));
}

function isSameRoad(edges: PolylineSection, first: Link, second: Link): boolean {
  return (
    getImportance(first.wayType) === getImportance(second.wayType) ||
    hasSameName(edges, first, second)
  );
}
