import { getDistanceM } from '@downwind/routing/geometry';

import {
  PROMPT_STAGES,
  updateVoice,
  type Announcement,
  type PromptStage,
  type Voice,
} from './announcements';
import { isFlying } from './balloon';
import type { Guidance, GuidedSession } from './navSession';
import { isFollowingRoute } from './progress';
import { isFollowedClosely, type Step } from './steps';
import { isReliable } from './vehicle';

export interface Prompt {
  session: GuidedSession;
  announcements: Announcement[];
}

/** A prompt is due `leadTimeS` before its step, within the limits. */
const PROMPT_TIMING = {
  prepare: { leadTimeS: 25, minDistanceM: 150, maxDistanceM: 1000 },
  act: { leadTimeS: 7, minDistanceM: 35, maxDistanceM: 250 },
};
/** A `prepare` prompt with less time before its `act` prompt is left out. */
const MIN_PROMPT_INTERVAL_S = 8;
const MIN_PROMPT_INTERVAL_M = 50;
/** A `preview` this little ahead of its `prepare` prompt replaces it. */
const PREVIEW_MERGE_FACTOR = 1.7;
const MAX_PREVIEW_DISTANCE_M = 2000;
/** A turn that lies farther behind the vehicle has been taken or missed. */
const MAX_LATE_DISTANCE_M = 5;
const SAME_STEP_RADIUS_M = 15;

function getPromptDistanceM(stage: keyof typeof PROMPT_TIMING, speedMs: number): number {
  const { leadTimeS, minDistanceM, maxDistanceM } = PROMPT_TIMING[stage];
  return Math.min(maxDistanceM, Math.max(minDistanceM, speedMs * leadTimeS));
}

function isSameStep(first: Step, second: Step): boolean {
  return (
    first.maneuver.type === second.maneuver.type &&
    first.maneuver.direction === second.maneuver.direction &&
    first.maneuver.exitNumber === second.maneuver.exitNumber &&
    getDistanceM(first.point, second.point) <= SAME_STEP_RADIUS_M
  );
}

function hasPrompted(voice: Voice, step: Step, minStage: PromptStage): boolean {
  return voice.promptedSteps.some(
    (prompted) =>
      isSameStep(prompted.step, step) &&
      PROMPT_STAGES.indexOf(prompted.stage) >= PROMPT_STAGES.indexOf(minStage),
  );
}

/** Whether the driver was told to prepare for a step of `previous` that `next` does not have. */
export function hasWithdrawnStep(voice: Voice, previous: Guidance, next: Guidance): boolean {
  const getComingSteps = ({ guidedRoute, progress }: Guidance, stepCount: number): Step[] =>
    guidedRoute.steps.slice(progress.stepIndex, progress.stepIndex + stepCount);
  const nextSteps = getComingSteps(next, 3);
  return getComingSteps(previous, 2).some(
    (step) =>
      step.distanceM > previous.progress.distanceM &&
      hasPrompted(voice, step, 'prepare') &&
      !nextSteps.some((nextStep) => isSameStep(step, nextStep)),
  );
}

function getDueStage(
  distanceM: number,
  speedMs: number,
  needsIntroduction: boolean,
): PromptStage | null {
  const actDistanceM = getPromptDistanceM('act', speedMs);
  const prepareDistanceM = getPromptDistanceM('prepare', speedMs);
  if (distanceM <= actDistanceM) return 'act';
  if (needsIntroduction)
    return distanceM <= prepareDistanceM * PREVIEW_MERGE_FACTOR ? 'prepare' : 'preview';
  const minPrepareDistanceM =
    actDistanceM + Math.max(MIN_PROMPT_INTERVAL_M, speedMs * MIN_PROMPT_INTERVAL_S);
  return distanceM <= prepareDistanceM && distanceM >= minPrepareDistanceM ? 'prepare' : null;
}

/** The prompt for the next step, if one is due and has not been spoken. */
export function getStepPrompt(
  session: GuidedSession,
  timeMs: number,
): (Prompt & { stage: PromptStage }) | null {
  const { voice, vehicle, balloon } = session;
  const { guidedRoute, progress } = session.guidance;
  const step = guidedRoute.steps[progress.stepIndex];
  if (!step || progress.offsetM === null || !isReliable(vehicle)) return null;
  const isTurningAround = step.maneuver.type === 'uTurn';
  if (!isFollowingRoute(progress, vehicle) && !isTurningAround && !voice.needsIntroduction)
    return null;

  const distanceM = step.distanceM - progress.distanceM;
  const dueStage = getDueStage(distanceM, vehicle.speedMs, voice.needsIntroduction);
  if (!dueStage || distanceM < -MAX_LATE_DISTANCE_M) return null;

  // Under a flying balloon, the route's end moves on before the vehicle gets there.
  const isAnnounced = ({ maneuver }: Step): boolean =>
    maneuver.type !== 'arrive' || !isFlying(balloon, vehicle, timeMs);
  // Reaching the route's end is announced as a phase, in place of an `act` prompt.
  const stage = step.maneuver.type === 'arrive' && dueStage === 'act' ? 'prepare' : dueStage;
  const nextStep = guidedRoute.steps[progress.stepIndex + 1];
  const thenStep =
    stage === 'act' && nextStep && isFollowedClosely(step, nextStep) && isAnnounced(nextStep)
      ? nextStep
      : null;
  const steps = thenStep ? [step, thenStep] : [step];
  if (steps.every((candidate) => hasPrompted(voice, candidate, stage))) return null;

  if (!isAnnounced(step) || distanceM > MAX_PREVIEW_DISTANCE_M) {
    if (!voice.needsIntroduction) return null;
    return {
      stage,
      session: updateVoice(session, { needsIntroduction: false }),
      announcements: [{ kind: 'followRoute', distanceM }],
    };
  }
  return {
    stage,
    session: updateVoice(session, {
      needsIntroduction: false,
      promptedSteps: steps.map((spoken) => ({ step: spoken, stage })),
    }),
    announcements: [
      {
        kind: 'step',
        step,
        distanceM: stage === 'act' ? null : distanceM,
        isWayNamed: !hasPrompted(voice, step, 'prepare'),
        thenStep,
      },
    ],
  };
}
