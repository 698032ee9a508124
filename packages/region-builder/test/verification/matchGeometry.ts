import {
  getDistanceM,
  type LatLon,
  METERS_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
  toLatLon,
} from '@downwind/routing';

import type { OsmNetwork, Step } from './osmNetwork.js';

/** The step that the route takes from `geometry[index]` to `geometry[index + 1]`. */
export interface MatchedStep extends Step {
  index: number;
}

/** Packages round coordinates to six decimals. Real nodes can be as close as 0.1 m. */
const ROUNDING_ERROR_DEG = 0.51e-6;
/** For a route's ends, which are interpolated between rounded coordinates. */
const TOLERANCE_M = 0.2;

/** The distance from the step's start, or NaN if the point is not on the step. */
function getOffsetM({ from, to }: Step, point: LatLon): number {
  const metersPerLon = METERS_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const [stepX, pointX] = [to, point].map(({ lon }) => (lon - from.lon) * metersPerLon);
  const [stepY, pointY] = [to, point].map(({ lat }) => (lat - from.lat) * METERS_PER_DEGREE);
  const lengthM = Math.hypot(stepX, stepY);
  const alongM = (pointX * stepX + pointY * stepY) / lengthM;
  const acrossM = (pointX * stepY - pointY * stepX) / lengthM;
  const isOnStep =
    Math.abs(acrossM) <= TOLERANCE_M && alongM >= -TOLERANCE_M && alongM <= lengthM + TOLERANCE_M;
  return isOnStep ? alongM : NaN;
}

function isAtNode(point: LatLon, node: LatLon): boolean {
  return (
    Math.max(Math.abs(point.lat - node.lat), Math.abs(point.lon - node.lon)) <= ROUNDING_ERROR_DEG
  );
}

/**
 * Follows `geometry` from node to node. Only its two ends may lie between nodes. Where several ways
 * overlap, `selectStep` decides. Returns the index of the first segment that no step matches, if any.
 */
export function matchGeometry(
  network: OsmNetwork,
  geometry: Position[],
  selectStep: (candidates: MatchedStep[]) => MatchedStep,
): { steps: MatchedStep[]; unmatchedIndex?: number } {
  const points = geometry.map(toLatLon);
  const steps: MatchedStep[] = [];
  for (let index = 0; index < points.length - 1; index++) {
    const [start, end] = [points[index], points[index + 1]];
    const previousStep = steps.at(-1);
    const isLast = index === points.length - 2;
    // A segment of no length at either end has no direction to check.
    if ((isLast || !previousStep) && getDistanceM(start, end) <= TOLERANCE_M) continue;
    const candidates = (
      previousStep ? network.getStepsFrom(previousStep.to.id) : network.getStepsNear(start)
    )
      .filter((step) => isLast || isAtNode(end, step.to))
      .filter(
        (step) => (previousStep && !isLast) || getOffsetM(step, start) < getOffsetM(step, end),
      );
    if (candidates.length === 0) return { steps, unmatchedIndex: index };
    steps.push(
      selectStep(
        candidates.map(({ way, direction, from, to }) => ({ way, direction, from, to, index })),
      ),
    );
  }
  return { steps };
}
