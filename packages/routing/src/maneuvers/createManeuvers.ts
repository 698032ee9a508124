import { getTurnAngleDeg } from '../geometry.js';
import { getSide, type Maneuver } from '../route.js';
import { getEdge, getLinkCount, getOppositeEdge, type Link } from '../storage/links.js';
import type { RegionData } from '../storage/regionData.js';
import { getInstructionText } from './instructionText.js';
import { getJunction } from './junction.js';
import { findRoundaboutExit, getRoundaboutAction } from './roundabouts.js';
import { type Action, createUTurn, getWayKind, type Itinerary, type Step } from './step.js';
import { getTurnAction } from './turns.js';
import { getWarnings } from './warnings.js';

/** An action at the start of `step`. `wayStepIndex` is the step on the way that follows it. */
interface Instruction {
  action: Action;
  step: Step;
  wayStepIndex: number;
}

/** Two turns within this distance that reverse the direction cross a dual carriageway's median. */
const MAX_MEDIAN_WIDTH_M = 35;
const MIN_U_TURN_ANGLE_DEG = 150;
const MAX_TURN_LANE_LENGTH_M = 30;

export function createManeuvers(data: RegionData, itinerary: Itinerary): Maneuver[] {
  const instructions = createInstructions(data, itinerary);
  return instructions.map(({ action, step, wayStepIndex }, index) => {
    const nextStep = index + 1 < instructions.length ? instructions[index + 1].step : step;
    const wayKind = getWayKind(itinerary.steps[wayStepIndex].link.wayType);
    const wayName = getWayName(data, itinerary.steps, wayStepIndex);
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

/** Signs at a ramp name the road that it leads to. */
function getWayName(data: RegionData, steps: Step[], stepIndex: number): string {
  let index = stepIndex;
  while (index < steps.length - 1 && steps[index].link.wayType.isRamp) index++;
  return data.edges.getName(getEdge(steps[index].link.directedEdge));
}

function createInstructions(data: RegionData, itinerary: Itinerary): Instruction[] {
  const { steps } = itinerary;
  const instructions: Instruction[] = [];
  function addInstruction(action: Action, stepIndex: number, wayStepIndex = stepIndex): void {
    instructions.push({ action, step: steps[stepIndex], wayStepIndex });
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
  return instructions.filter(
    (current, index) => !isForkBeforeTurn(current, instructions[index + 1]),
  );
}

/** A driver who hears the turn takes the lane toward it anyway. `next` exists after a fork. */
function isForkBeforeTurn({ action, step }: Instruction, next: Instruction): boolean {
  return (
    action.type === 'fork' &&
    next.action.type === 'turn' &&
    next.step.startDistanceM - step.startDistanceM <= MAX_TURN_LANE_LENGTH_M &&
    getSide(action.direction) === getSide(next.action.direction)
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
  const action = isJunction ? getTurnAction(data.edges, getJunction(data, approach, exit)) : null;
  if (fromClass === 'ferry') return action ?? { type: 'turn', direction: 'straight' };
  // A turn onto a track says so through its `wayKind`.
  if (action || toClass !== 'track' || fromClass === 'track') return action;
  return { type: 'trackBegins', direction: 'straight' };
}

/** The index of the step onto the opposite carriageway, or -1 if the turn at `index` is no U-turn. */
function findUTurnEnd(data: RegionData, steps: Step[], index: number): number {
  const approach = steps[index - 1].link;
  const name = data.edges.getName(getEdge(approach.directedEdge));
  for (let endIndex = index; name && endIndex < steps.length; endIndex++) {
    const { link, startDistanceM } = steps[endIndex];
    if (startDistanceM - steps[index].startDistanceM > MAX_MEDIAN_WIDTH_M) break;
    if (link.wayType.isRoundabout) break;
    if (data.edges.getName(getEdge(link.directedEdge)) !== name) continue;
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
    wayStepIndex,
  };
}
