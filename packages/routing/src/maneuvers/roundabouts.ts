import { getBearingDeg, getDistanceM, getTurnAngleDeg, toLatLon } from '../geometry.js';
import type { Position } from '../route.js';
import type { RegionData } from '../storage/regionData.js';
import { type Branch, getJunction, isEnterable } from './junction.js';
import {
  type Action,
  getTurnDirection,
  isLeftHandTraffic,
  type Itinerary,
  type Step,
} from './step.js';

/** Entries and exits curve toward the ring, so their bearings are measured over this distance. */
const ARM_LENGTH_M = 80;
const MAX_STRAIGHT_EXIT_DEG = 35;
/** An exit at this angle leads back, after nearly a full circle. */
const MIN_REVERSAL_ANGLE_DEG = 150;

/** The index of the first step after the roundabout, or `steps.length` if the route ends on it. */
export function findRoundaboutExit(steps: Step[], entryIndex: number): number {
  let index = entryIndex;
  while (index < steps.length && steps[index].link.wayType.isRoundabout) index++;
  return index;
}

/** `entryIndex` is the first step on the roundabout; it is 0 for a route that starts there. */
export function getRoundaboutAction(
  data: RegionData,
  { steps, geometry }: Itinerary,
  entryIndex: number,
  exitIndex: number,
): Action {
  let exitNumber = 1;
  for (let index = entryIndex + 1; index < exitIndex; index++) {
    const { otherBranches } = getJunction(data, steps[index - 1].link, steps[index].link);
    if (otherBranches.some(isCountedExit)) exitNumber++;
  }
  const entry = steps[entryIndex];
  const approachBearingDeg =
    entryIndex === 0
      ? entry.link.bearingDeg
      : getArmBearingDeg(geometry, entry.startIndex, -1) + 180;
  const exitBearingDeg = getArmBearingDeg(geometry, steps[exitIndex].startIndex, 1);
  const isClockwise = isLeftHandTraffic(entry.link);
  const direction = getExitDirection(
    getTurnAngleDeg(approachBearingDeg, exitBearingDeg),
    isClockwise,
  );
  return { type: 'roundabout', direction, exitNumber, isClockwise };
}

/** Signs at a roundabout do not count driveways. */
function isCountedExit(branch: Branch): boolean {
  const { isRoundabout, isDriveway } = branch.link.wayType;
  return isEnterable(branch) && !isRoundabout && !isDriveway;
}

/** The bearing from a position to one farther along the route (`increment` 1) or back along it (-1). */
function getArmBearingDeg(geometry: Position[], startIndex: number, increment: 1 | -1): number {
  const start = toLatLon(geometry[startIndex]);
  let end = start;
  for (
    let index = startIndex + increment;
    index >= 0 && index < geometry.length;
    index += increment
  ) {
    end = toLatLon(geometry[index]);
    if (getDistanceM(start, end) >= ARM_LENGTH_M) break;
  }
  return getBearingDeg(start, end);
}

function getExitDirection(angleDeg: number, isClockwise: boolean): Action['direction'] {
  if (Math.abs(angleDeg) >= MIN_REVERSAL_ANGLE_DEG) return isClockwise ? 'sharpRight' : 'sharpLeft';
  return Math.abs(angleDeg) <= MAX_STRAIGHT_EXIT_DEG ? 'straight' : getTurnDirection(angleDeg);
}
