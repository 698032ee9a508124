import { getTurnAngleDeg } from '../geometry.js';
import { getSide, type Maneuver } from '../route.js';
import { getLinkCount, getOppositeEdge, type Link } from '../storage/links.js';
import type { RegionData } from '../storage/regionData.js';
import { getInstructionText } from './instructionText.js';
import { getJunction, isAhead, isEnterable } from './junction.js';
import { getLinkName, isOneWay, isRoad } from './roads.js';
import { findRoundaboutExit, getRoundaboutAction } from './roundabouts.js';
import {
  type Action,
  createUTurn,
  getWayKind,
  type Itinerary,
  MAX_SLIGHT_ANGLE_DEG,
  type Step,
} from './step.js';
import { getTurnAction } from './turns.js';
import { getWarnings } from './warnings.js';

/** An action at the start of `step`. `wayStepIndex` is the step on the way that it leads onto. */
interface Instruction {
  action: Action;
  step: Step;
  /** The link before `step`; null at the start of the route. */
  approach: Link | null;
  wayStepIndex: number;
}

/** Two turns within this distance that reverse the direction cross a dual carriageway's median. */
const MAX_MEDIAN_WIDTH_M = 35;
const MIN_U_TURN_ANGLE_DEG = 150;
const MAX_TURN_LANE_LENGTH_M = 30;
const MAX_SLIP_LANE_LENGTH_M = 100;

export function createManeuvers(data: RegionData, itinerary: Itinerary): Maneuver[] {
  const instructions = createInstructions(data, itinerary);
  return instructions.map((instruction, index) => {
    const { action, step, wayStepIndex } = instruction;
    const nextStep = index + 1 < instructions.length ? instructions[index + 1].step : step;
    const wayKind = getWayKind(itinerary.steps[wayStepIndex].link.wayType);
    const wayName = getWayName(data, itinerary.steps, instruction);
    const maneuver: Maneuver = {
      type: action.type,
      text: getInstructionText(action, wayKind, wayName),
      distanceM: nextStep.startDistanceM - step.startDistanceM,
      durationS: nextStep.startTimeS - step.startTimeS,
      atIndex: step.startIndex,
      direction: action.direction,
      wayKind,
    };
    if (wayName) maneuver.wayName = wayName;
    return Object.assign(maneuver, action);
  });
}

/**
 * Signs at a ramp name the road that it leads to. A turn or fork that stays on a road has no name,
 * because "onto" makes the driver look for another road.
 */
function getWayName(data: RegionData, steps: Step[], instruction: Instruction): string {
  const { action, approach, wayStepIndex } = instruction;
  let index = wayStepIndex;
  while (index < steps.length - 1 && steps[index].link.wayType.isRamp) index++;
  const name = getLinkName(data, steps[index].link);
  const staysOnRoad =
    (action.type === 'turn' || action.type === 'fork') &&
    approach !== null &&
    !approach.wayType.isRamp &&
    getLinkName(data, approach) === name;
  return staysOnRoad ? '' : name;
}

function createInstructions(data: RegionData, itinerary: Itinerary): Instruction[] {
  const { steps } = itinerary;
  const instructions: Instruction[] = [];
  function addInstruction(action: Action, stepIndex: number, wayStepIndex = stepIndex): void {
    const approach = stepIndex > 0 ? steps[stepIndex - 1].link : null;
    instructions.push({ action, step: steps[stepIndex], approach, wayStepIndex });
  }

  addInstruction({ type: 'depart', direction: 'straight' }, 0);
  if (itinerary.requiresUTurn) addInstruction(createUTurn(steps[0].link), 0);
  // An instruction that spans several junctions covers the steps up to this index.
  let coveredIndex = -1;
  for (let index = 0; index < steps.length; index++) {
    const { link } = steps[index];
    const previousLink = index > 0 ? steps[index - 1].link : null;
    if (link.wayType.isRoundabout && !previousLink?.wayType.isRoundabout) {
      coveredIndex = findRoundaboutExit(steps, index);
      if (coveredIndex < steps.length) {
        addInstruction(
          getRoundaboutAction(data, itinerary, index, coveredIndex),
          index,
          coveredIndex,
        );
      }
    } else if (previousLink && index > coveredIndex) {
      const action = getJunctionAction(data, previousLink, link);
      coveredIndex = action?.type === 'turn' ? findUTurnEnd(data, steps, index) : -1;
      if (coveredIndex >= 0) addInstruction(createUTurn(link), index, coveredIndex);
      else if (action) addInstruction(action, index);
    }
    for (const warning of getWarnings(previousLink, link)) addInstruction(warning, index);
  }
  instructions.push(createArrival(itinerary));
  return mergeLanes(data, instructions);
}

/** A lane that forks off and ends in a turn to the same side needs only one instruction. */
function mergeLanes(data: RegionData, instructions: Instruction[]): Instruction[] {
  const merged: Instruction[] = [];
  for (const instruction of instructions) {
    const lastIndex = merged.length - 1;
    const laneLengthM = lastIndex < 0 ? Infinity : getLaneLengthM(merged[lastIndex], instruction);
    if (laneLengthM <= MAX_TURN_LANE_LENGTH_M) {
      // A driver who hears the turn takes the lane toward it anyway.
      merged[lastIndex] = instruction;
    } else if (laneLengthM <= MAX_SLIP_LANE_LENGTH_M && isEndOfSlipLane(data, instruction)) {
      merged[lastIndex] = { ...merged[lastIndex], wayStepIndex: instruction.wayStepIndex };
    } else {
      merged.push(instruction);
    }
  }
  return merged;
}

/** `Infinity` unless `first` is a fork and `second` is a turn to the same side. */
function getLaneLengthM(first: Instruction, second: Instruction): number {
  const isLane =
    first.action.type === 'fork' &&
    second.action.type === 'turn' &&
    getSide(first.action.direction) === getSide(second.action.direction);
  return isLane ? second.step.startDistanceM - first.step.startDistanceM : Infinity;
}

/** Whether a road runs into another at a slight angle, and every other choice leads back. */
function isEndOfSlipLane(data: RegionData, { approach, step }: Instruction): boolean {
  if (!approach || !isRoad(approach) || !isRoad(step.link)) return false;
  const { exit, otherBranches } = getJunction(data, approach, step.link);
  return (
    Math.abs(exit.angleDeg) <= MAX_SLIGHT_ANGLE_DEG &&
    !otherBranches.filter(isEnterable).some(isAhead)
  );
}

function getJunctionAction(data: RegionData, approach: Link, exit: Link): Action | null {
  if (exit.directedEdge === getOppositeEdge(approach.directedEdge)) return createUTurn(exit);
  const fromClass = approach.wayType.roadClass;
  const toClass = exit.wayType.roadClass;
  if (toClass === 'ferry') {
    return fromClass === 'ferry' ? null : { type: 'ferry', direction: 'straight' };
  }
  const isJunction = getLinkCount(data, approach.headNode) > 2;
  const action = isJunction ? getTurnAction(data, getJunction(data, approach, exit)) : null;
  if (fromClass === 'ferry') return action ?? { type: 'turn', direction: 'straight' };
  // A turn onto a track says so through its `wayKind`.
  if (action || toClass !== 'track' || fromClass === 'track') return action;
  return { type: 'trackBegins', direction: 'straight' };
}

/** The index of the step onto the opposite carriageway, or -1 if the turn at `index` is no U-turn. */
function findUTurnEnd(data: RegionData, steps: Step[], index: number): number {
  const approach = steps[index - 1].link;
  if (!isOneWay(data, approach)) return -1;
  const name = getLinkName(data, approach);
  for (let endIndex = index; name && endIndex < steps.length; endIndex++) {
    const { link, startDistanceM } = steps[endIndex];
    if (startDistanceM - steps[index].startDistanceM > MAX_MEDIAN_WIDTH_M) break;
    if (link.wayType.isRoundabout) break;
    if (getLinkName(data, link) !== name) continue;
    const { approachBearingDeg } = getJunction(data, approach, steps[index].link);
    const angleDeg = getTurnAngleDeg(approachBearingDeg, link.bearingDeg);
    if (Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG) return endIndex;
  }
  return -1;
}

/** Its step has the length 0. */
function createArrival({ steps, distanceM, durationS }: Itinerary): Instruction {
  const wayStepIndex = steps.length - 1;
  const { link, endIndex } = steps[wayStepIndex];
  return {
    action: { type: 'arrive', direction: 'straight' },
    step: {
      link,
      startIndex: endIndex,
      endIndex,
      startDistanceM: distanceM,
      startTimeS: durationS,
    },
    approach: link,
    wayStepIndex,
  };
}
