import type { Maneuver, ManeuverType } from '@downwind/routing/route';

import type { RoutePoint } from './guidedRoute';

/** What the driver is told at one place. */
export interface Step extends RoutePoint {
  maneuver: Maneuver;
  /** Gates, fords and restrictions at or directly after `maneuver`. */
  cautions: Maneuver[];
  /** The step stays current until the vehicle is this far along the route. */
  completionDistanceM: number;
}

const CAUTION_TYPES: readonly ManeuverType[] = ['trackBegins', 'gate', 'restrictedAccess', 'ford'];
const MAX_CAUTION_GAP_M = 25;
/** Covers GPS noise while the vehicle waits at the junction. */
const COMPLETION_MARGIN_M = 12;
const ROUNDABOUT_COMPLETION_MARGIN_M = 45;
const CLOSE_GAP_M = 60;
const CLOSE_GAP_S = 10;
const MAX_CLOSE_GAP_M = 250;

export function isCaution(maneuver: Maneuver): boolean {
  return CAUTION_TYPES.includes(maneuver.type);
}

function getCompletionDistanceM(
  step: Omit<Step, 'completionDistanceM'>,
  nextStep: RoutePoint | undefined,
): number {
  if (!nextStep) return Infinity;
  const marginM =
    step.maneuver.type === 'roundabout' ? ROUNDABOUT_COMPLETION_MARGIN_M : COMPLETION_MARGIN_M;
  return Math.min(step.distanceM + marginM, (step.distanceM + nextStep.distanceM) / 2);
}

/** Leaves out `depart`. The last step is `arrive`, which is never completed. */
export function createSteps(
  maneuvers: Maneuver[],
  getRoutePoint: (atIndex: number) => RoutePoint,
): Step[] {
  const steps: Omit<Step, 'completionDistanceM'>[] = [];
  const orderedManeuvers = maneuvers
    .filter(({ type }) => type !== 'depart')
    .sort((first, second) => first.atIndex - second.atIndex || getRank(first) - getRank(second));
  for (const maneuver of orderedManeuvers) {
    const routePoint = getRoutePoint(maneuver.atIndex);
    const previousStep = steps.at(-1);
    if (
      previousStep &&
      isCaution(maneuver) &&
      routePoint.distanceM - previousStep.distanceM <= MAX_CAUTION_GAP_M
    ) {
      previousStep.cautions.push(maneuver);
    } else {
      steps.push({ ...routePoint, maneuver, cautions: [] });
    }
  }
  return steps.map((step, index) => ({
    ...step,
    completionDistanceM: getCompletionDistanceM(step, steps[index + 1]),
  }));
}

/** At one index, the turn comes before its cautions, and `arrive` last. */
function getRank(maneuver: Maneuver): number {
  if (maneuver.type === 'arrive') return 2;
  return isCaution(maneuver) ? 1 : 0;
}

/** Whether `nextStep` comes too soon after `step` to get a prompt of its own. */
export function isFollowedClosely(step: Step, nextStep: Step): boolean {
  const gapM = nextStep.distanceM - step.distanceM;
  const gapS = nextStep.timeS - step.timeS;
  return gapM <= CLOSE_GAP_M || (gapM <= MAX_CLOSE_GAP_M && gapS <= CLOSE_GAP_S);
}
