import { getTurnAngleDeg } from '../geometry.js';
import type { TurnDirection } from '../route.js';
import type { RegionData } from '../storage/regionData.js';
import { type Branch, isAhead, isEnterable, type Junction } from './junction.js';
import {
  getImportance,
  getLinkName,
  hasSameName,
  isCarriageway,
  isExpressway,
  isOneWay,
  isRoad,
  isSameRoad,
  isTrack,
} from './roads.js';
import {
  type Action,
  getTurnDirection,
  MAX_SLIGHT_ANGLE_DEG,
  MAX_STRAIGHT_ANGLE_DEG,
} from './step.js';

/** A branch competes with the exit unless it turns more by at least this angle. */
const COMPETITION_MARGIN_DEG = 30;
const RAMP_COMPETITION_MARGIN_DEG = 45;
/** Tracks have no signs or markings, so the exit must be straighter by more. */
const TRACK_COMPETITION_MARGIN_DEG = 55;
/** Branches that turn more than this are side roads, not the arms of a fork. */
const MAX_FORK_ANGLE_DEG = 55;
const NOTICEABLE_ANGLE_DEG = 12;
/** The angle between the two carriageways at the tip of a traffic island. */
const MAX_ISLAND_ANGLE_DEG = 75;

/** What the driver must be told at a junction, or null if the way on is obvious. */
export function getTurnAction(data: RegionData, junction: Junction): Action | null {
  if (junction.otherBranches.length === 0) return null;
  const isTurn = Math.abs(junction.exit.angleDeg) > MAX_SLIGHT_ANGLE_DEG;
  return (
    getRampAction(junction) ??
    (isTurn ? getActionForTurn(data, junction) : getActionForStraight(data, junction))
  );
}

/** Trunk roads also have links at level crossroads. Those are turns, not ramps. */
function getRampAction({ approach, exit, otherBranches }: Junction): Action | null {
  const from = approach.wayType;
  const to = exit.link.wayType;
  if (!from.isRamp && !to.isRamp) return null;
  const choices = otherBranches.filter(isEnterable);
  const isSlight = Math.abs(exit.angleDeg) <= MAX_SLIGHT_ANGLE_DEG;
  if (isCarriageway(from) && to.isRamp) {
    const isExit = choices.some(isAhead) && (isSlight || from.roadClass === 'motorway');
    return isExit ? { type: 'offRamp', direction: getRampDirection(exit, choices) } : null;
  }
  if (!from.isRamp && to.isRamp && isExpressway(to)) {
    const isAtCarriageway = otherBranches.some(({ link }) => isCarriageway(link.wayType));
    return isAtCarriageway ? null : { type: 'onRamp', direction: getRampDirection(exit, choices) };
  }
  if (from.isRamp && isCarriageway(to) && isSlight && choices.length === 0) {
    // The carriageway arrives from behind, on the side to which the driver changes lanes.
    const isOnLeft = otherBranches[0].angleDeg < 0;
    return { type: 'merge', direction: isOnLeft ? 'slightLeft' : 'slightRight' };
  }
  return null;
}

/** A turn is silent only where the road bends past ways that do not look like the way on. */
function getActionForTurn(data: RegionData, junction: Junction): Action | null {
  const { approach, exit, otherBranches } = junction;
  const isOnlyBend =
    isSameRoad(data, approach, exit.link) &&
    otherBranches.every((branch) => isNegligibleAtBend(data, junction, branch));
  return isOnlyBend ? null : { type: 'turn', direction: getTurnDirection(exit.angleDeg) };
}

function isNegligibleAtBend(data: RegionData, junction: Junction, branch: Branch): boolean {
  const { approach, exit } = junction;
  const turnsMore = getExtraAngleDeg(exit, branch) >= COMPETITION_MARGIN_DEG;
  if (getImportance(branch.link) < getImportance(exit.link)) {
    return turnsMore || !isRoad(branch.link) || !isEnterable(branch);
  }
  if (isEnterable(branch)) return false;
  return (turnsMore && hasSameName(data, approach, exit.link)) || isIsland(data, junction, branch);
}

/** Whether the road splits around a traffic island, and the closed `branch` is its other side. */
function isIsland(data: RegionData, { approach, exit }: Junction, branch: Branch): boolean {
  return (
    Math.abs(exit.angleDeg - branch.angleDeg) <= MAX_ISLAND_ANGLE_DEG &&
    getLinkName(data, approach) === getLinkName(data, exit.link) &&
    isOneWay(data, exit.link)
  );
}

function getActionForStraight(data: RegionData, junction: Junction): Action | null {
  const { exit } = junction;
  const turn: Action = { type: 'turn', direction: getTurnDirection(exit.angleDeg) };
  const choices = junction.otherBranches.filter(isEnterable);
  const competitors = choices.filter((branch) => isCompetitor(data, junction, branch));
  if (competitors.some(isForkArm)) {
    const direction = getForkDirection(exit, competitors);
    // The middle one of three arms need not lead straight on.
    const isBentMiddleArm = direction === 'straight' && turn.direction !== 'straight';
    return isBentMiddleArm ? turn : { type: 'fork', direction };
  }
  const isAnnounced =
    competitors.length > 0 ||
    (leavesMainRoad(junction, choices) && !crossesMainRoad(junction)) ||
    joinsMainRoad(data, junction, choices) ||
    isCrossroadsOnTrack(junction, choices);
  return isAnnounced ? turn : null;
}

function leavesMainRoad({ approach, exit }: Junction, choices: Branch[]): boolean {
  const importance = getImportance(approach);
  return (
    importance > getImportance(exit.link) &&
    !approach.wayType.isRamp &&
    choices.some(({ link }) => getImportance(link) >= importance && !link.wayType.isRamp)
  );
}

/** With a main road on both sides, neither is the obvious way on, and straight ahead is. */
function crossesMainRoad({ approach, exit, otherBranches }: Junction): boolean {
  const mainRoads = otherBranches.filter(
    ({ link }) => getImportance(link) >= getImportance(approach),
  );
  return (
    isRoad(exit.link) &&
    Math.abs(exit.angleDeg) <= MAX_STRAIGHT_ANGLE_DEG &&
    mainRoads.some(({ angleDeg }) => angleDeg < -MAX_FORK_ANGLE_DEG) &&
    mainRoads.some(({ angleDeg }) => angleDeg > MAX_FORK_ANGLE_DEG)
  );
}

/** The driver gives way at an oblique T-junction, and has to know which side to take. */
function joinsMainRoad(data: RegionData, junction: Junction, choices: Branch[]): boolean {
  const { approach, exit } = junction;
  const importance = getImportance(approach);
  const importanceGain = getImportance(exit.link) - importance;
  const isStraight = Math.abs(exit.angleDeg) <= MAX_STRAIGHT_ANGLE_DEG;
  const leavesTrack = isTrack(approach) && importanceGain > 0;
  if (importanceGain < 0 || (isStraight && !leavesTrack)) return false;
  const hasOtherArm = choices.some((branch) => {
    const branchGain = getImportance(branch.link) - importance;
    if (importanceGain > 0 && branchGain > 0) return true;
    return branchGain >= 0 && isOtherArmOfExit(data, exit, branch);
  });
  // A street that keeps its name does not end here. A ramp often has the name of its road.
  const canContinue = isRoad(approach) && !approach.wayType.isRamp;
  return hasOtherArm && !(canContinue && hasSameName(data, approach, exit.link));
}

/** Whether `branch` and the exit form one through road, at which the driver's own road ends. */
function isOtherArmOfExit(data: RegionData, exit: Branch, branch: Branch): boolean {
  const isInLine =
    Math.abs(getTurnAngleDeg(exit.angleDeg + 180, branch.angleDeg)) <= MAX_STRAIGHT_ANGLE_DEG;
  // A one-way branch is the opposite carriageway, at the end of a traffic island.
  return isInLine && !isOneWay(data, branch.link);
}

/** A track is never the through road of a crossroads. */
function isCrossroadsOnTrack({ approach }: Junction, choices: Branch[]): boolean {
  return isTrack(approach) && choices.filter(({ link }) => !link.wayType.isDriveway).length > 1;
}

/** Whether a driver who hears nothing could take `branch` for the way on. */
function isCompetitor(data: RegionData, { approach, exit }: Junction, branch: Branch): boolean {
  const extraAngleDeg = getExtraAngleDeg(exit, branch);
  if (isTrack(exit.link)) {
    return !branch.link.wayType.isDriveway && extraAngleDeg < TRACK_COMPETITION_MARGIN_DEG;
  }
  if (exit.link.wayType.isRamp) {
    return isRoad(branch.link) && extraAngleDeg < RAMP_COMPETITION_MARGIN_DEG;
  }
  if (extraAngleDeg >= COMPETITION_MARGIN_DEG) return false;
  if (branch.link.wayType.isRamp && !approach.wayType.isRamp) return false;
  const importanceLead = getImportance(exit.link) - getImportance(branch.link);
  if (importanceLead > 0) {
    // A lesser road competes only where it is the straighter one.
    const marginDeg = isSameRoad(data, approach, exit.link) ? NOTICEABLE_ANGLE_DEG : 0;
    return isRoad(branch.link) && extraAngleDeg < -marginDeg;
  }
  const staysOnNamedRoad =
    importanceLead === 0 &&
    Math.abs(exit.angleDeg) <= MAX_STRAIGHT_ANGLE_DEG &&
    extraAngleDeg > NOTICEABLE_ANGLE_DEG &&
    hasSameName(data, approach, exit.link) &&
    !hasSameName(data, approach, branch.link);
  return !staysOnNamedRoad;
}

/** How much more `branch` turns than the exit does. */
function getExtraAngleDeg(exit: Branch, branch: Branch): number {
  return Math.abs(branch.angleDeg) - Math.abs(exit.angleDeg);
}

function isForkArm({ angleDeg }: Branch): boolean {
  return Math.abs(angleDeg) <= MAX_FORK_ANGLE_DEG;
}

/** The side on which the exit lies among `branches`. */
function getForkDirection(exit: Branch, branches: Branch[]): TurnDirection {
  const hasLeftBranch = branches.some(({ angleDeg }) => angleDeg < exit.angleDeg);
  const hasRightBranch = branches.some(({ angleDeg }) => angleDeg > exit.angleDeg);
  if (hasLeftBranch === hasRightBranch) return 'straight';
  return hasLeftBranch ? 'slightRight' : 'slightLeft';
}

/** A ramp that diverges at a small angle is described by its side. */
function getRampDirection(exit: Branch, choices: Branch[]): TurnDirection {
  const isSlight = Math.abs(exit.angleDeg) <= MAX_SLIGHT_ANGLE_DEG;
  const side = isSlight ? getForkDirection(exit, choices.filter(isForkArm)) : 'straight';
  return side === 'straight' ? getTurnDirection(exit.angleDeg) : side;
}
