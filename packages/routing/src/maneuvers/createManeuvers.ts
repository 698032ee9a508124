import { getTurnAngleDeg } from '../geometry.js';
import type { Maneuver } from '../route.js';
import { getEdge, getLinkCount, getOppositeEdge, type Link } from '../storage/links.js';
import type { RegionData } from '../storage/regionData.js';
import { getInstructionText } from './instructionText.js';
import { getJunction } from './junction.js';
import { findRoundaboutExit, getRoundaboutAction } from './roundabouts.js';
import { type Action, createUTurn, getWayKind, type Step } from './step.js';
import { getTurnAction } from './turns.js';
import { getWarnings } from './warnings.js';

export interface Itinerary {
  steps: Step[];
  distanceM: number;
  durationS: number;
  requiresUTurn: boolean;
}

/** An action at the start of `step`. `wayLink` is the way that the instruction names. */
interface Instruction {
  action: Action;
  step: Step;
  wayLink: Link;
}

/** Two turns within this distance that reverse the direction cross a dual carriageway's median. */
const MAX_MEDIAN_WIDTH_M = 35;
const MIN_U_TURN_ANGLE_DEG = 150;

export function createManeuvers(data: RegionData, itinerary: Itinerary): Maneuver[] {
  const instructions = createInstructions(data, itinerary);
  return instructions.map(({ action, step, wayLink }, index) => {
    const nextStep = index + 1 < instructions.length ? instructions[index + 1].step : step;
    const wayKind = getWayKind(wayLink.wayType);
    const wayName = data.edges.getName(getEdge(wayLink.directedEdge));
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

function createInstructions(data: RegionData, itinerary: Itinerary): Instruction[] {
  const { steps } = itinerary;
  const instructions: Instruction[] = [];
  function addInstruction(action: Action, step: Step, wayLink = step.link): void {
    instructions.push({ action, step, wayLink });
  }

  addInstruction({ type: 'depart', direction: 'straight' }, steps[0]);
  if (itinerary.requiresUTurn) addInstruction(createUTurn(steps[0].link), steps[0]);
  // An instruction that spans several junctions covers the steps up to this index.
  let coveredIndex = -1;
  for (let index = 0; index < steps.length; index++) {
    const step = steps[index];
    const previousLink = index > 0 ? steps[index - 1].link : null;
    if (step.link.wayType.isRoundabout && !previousLink?.wayType.isRoundabout) {
      coveredIndex = findRoundaboutExit(steps, index);
      if (coveredIndex < steps.length) {
        const action = getRoundaboutAction(data, steps, index, coveredIndex);
        addInstruction(action, step, steps[coveredIndex].link);
      }
    } else if (previousLink && index > coveredIndex) {
      const action = getJunctionAction(data, previousLink, step.link);
      const uTurnEndIndex = action?.type === 'turn' ? findUTurnEnd(data, steps, index) : -1;
      if (uTurnEndIndex >= 0) {
        coveredIndex = uTurnEndIndex;
        addInstruction(createUTurn(step.link), step, steps[coveredIndex].link);
      } else if (action) addInstruction(action, step);
    }
    for (const warning of getWarnings(previousLink, step.link)) addInstruction(warning, step);
  }
  addInstruction({ type: 'arrive', direction: 'straight' }, getArrivalStep(itinerary));
  return instructions;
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

/** A step of length 0 at the end of the route. */
function getArrivalStep({ steps, distanceM, durationS }: Itinerary): Step {
  const { link, endIndex } = steps[steps.length - 1];
  return { link, startIndex: endIndex, endIndex, startDistanceM: distanceM, startTimeS: durationS };
}
