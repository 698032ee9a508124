import { getTurnAngleDeg } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import { getSegmentsInRange } from './session/guidedRoute';
import type { GuidedSession, NavSession } from './session/navSession';
import { isFollowingRoute } from './session/progress';
import type { Step } from './session/steps';

export interface ComingSteps {
  step: Step;
  distanceM: number;
  /** The step after `step`, if it comes soon enough to plan for. */
  thenStep: Step | null;
}

export interface VehiclePose extends LatLon {
  headingDeg: number | null;
}

const MAX_THEN_GAP_M = 300;
const MIN_FACING_AWAY_ANGLE_DEG = 120;
const RESTRICTION_WARNING_DISTANCE_M = 150;

export function getComingSteps({
  guidance: { guidedRoute, progress },
}: GuidedSession): ComingSteps | null {
  const [step, nextStep] = guidedRoute.steps.slice(progress.stepIndex, progress.stepIndex + 2);
  if (!step) return null;
  const thenStep =
    nextStep && nextStep.distanceM - step.distanceM <= MAX_THEN_GAP_M ? nextStep : null;
  return { step, distanceM: Math.max(0, step.distanceM - progress.distanceM), thenStep };
}

/** Up to the route's end. */
export function getRemaining({ guidance: { guidedRoute, progress } }: GuidedSession): {
  distanceM: number;
  durationS: number;
} {
  return {
    distanceM: guidedRoute.end.distanceM - progress.distanceM,
    durationS: guidedRoute.end.timeS - progress.timeS,
  };
}

/** Where to draw the vehicle: on the route's line while it follows that, to hide GPS noise. */
export function getVehiclePose({ vehicle, guidance }: NavSession): VehiclePose | null {
  if (!vehicle) return null;
  if (guidance?.deviation.state === 'onRoute' && isFollowingRoute(guidance.progress, vehicle)) {
    const { point, segment } = guidance.progress;
    // A standing vehicle that has yet to turn around keeps facing away from the route.
    const isFacingAway =
      Math.abs(getTurnAngleDeg(vehicle.headingDeg ?? segment.bearingDeg, segment.bearingDeg)) >
      MIN_FACING_AWAY_ANGLE_DEG;
    return { ...point, headingDeg: isFacingAway ? vehicle.headingDeg : segment.bearingDeg };
  }
  return { lat: vehicle.lat, lon: vehicle.lon, headingDeg: vehicle.headingDeg };
}

/** Also shortly before the way, while the driver can still decide against it. */
export function isOnRestrictedWay({ guidance }: NavSession): boolean {
  if (guidance?.deviation.state !== 'onRoute') return false;
  const { guidedRoute, progress } = guidance;
  const endM = progress.distanceM + RESTRICTION_WARNING_DISTANCE_M;
  return getSegmentsInRange(guidedRoute, progress.segment, progress.distanceM, endM).some(
    (segment) => segment.isRestricted,
  );
}
