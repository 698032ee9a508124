import { getTurnAngleDeg } from '../geometry.js';
import type { RegionData } from '../storage/regionData.js';
import { type Branch, getJunction, isEnterable } from './junction.js';
import { type Action, getTurnDirection, isLeftHandTraffic, type Step } from './step.js';

/** The index of the first step after the roundabout, or `steps.length` if the route ends on it. */
export function findRoundaboutExit(steps: Step[], entryIndex: number): number {
  let index = entryIndex;
  while (index < steps.length && steps[index].link.wayType.isRoundabout) index++;
  return index;
}

/** `entryIndex` is the first step on the roundabout; it is 0 for a route that starts there. */
export function getRoundaboutAction(
  data: RegionData,
  steps: Step[],
  entryIndex: number,
  exitIndex: number,
): Action {
  let exitNumber = 1;
  for (let index = entryIndex + 1; index < exitIndex; index++) {
    const { otherBranches } = getJunction(data, steps[index - 1].link, steps[index].link);
    if (otherBranches.some(isCountedExit)) exitNumber++;
  }
  const isClockwise = isLeftHandTraffic(steps[entryIndex].link);
  const angleDeg = getExitAngleDeg(data, steps, entryIndex, exitIndex, isClockwise);
  return { type: 'roundabout', direction: getTurnDirection(angleDeg), exitNumber, isClockwise };
}

/** Signs at a roundabout do not count driveways. */
function isCountedExit(branch: Branch): boolean {
  const { isRoundabout, isDriveway } = branch.link.wayType;
  return isEnterable(branch) && !isRoundabout && !isDriveway;
}

/** Entries and exits curve toward the ring, which turns the angle between them by about this. */
const FLARE_ANGLE_DEG = 20;
/** An exit this far around the ring leads back, whichever way the bearings differ. */
const MIN_REVERSAL_ANGLE_DEG = 150;

function getExitAngleDeg(
  data: RegionData,
  steps: Step[],
  entryIndex: number,
  exitIndex: number,
  isClockwise: boolean,
): number {
  const approachIndex = Math.max(entryIndex, 1);
  const { approachBearingDeg } = getJunction(
    data,
    steps[approachIndex - 1].link,
    steps[approachIndex].link,
  );
  const ringSign = isClockwise ? 1 : -1;
  const angleDeg = getTurnAngleDeg(approachBearingDeg, steps[exitIndex].link.bearingDeg);
  if (Math.abs(angleDeg) >= MIN_REVERSAL_ANGLE_DEG) return ringSign * 180;
  return Math.abs(angleDeg) <= 2 * FLARE_ANGLE_DEG ? 0 : angleDeg;
}
