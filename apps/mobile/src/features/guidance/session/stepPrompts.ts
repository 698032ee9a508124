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
import { isCaution, isFollowedClosely, type Step } from './steps';
import { isReliable } from './vehicle';

export interface Prompt {
  session: GuidedSession;
  announcements: Announcement[];
}

export interface StepPrompt extends Prompt {
  stage: PromptStage;
}

/** A prompt is due `leadTimeS` before its step, within the limits. */
const PROMPT_TIMING = {
  prepare: { leadTimeS: 25, minDistanceM: 150, maxDistanceM: 1000 },
  act: { leadTimeS: 7, minDistanceM: 35, maxDistanceM: 250 },
};
/** A `prepare` prompt with less time before its `act` prompt is left out. */
const MIN_PROMPT_INTERVAL_S = 8;
const MIN_PROMPT_INTERVAL_M = 50;
/** A `prepare` prompt follows a `preview` only after this distance, and half of the way. */
const MIN_PREVIEW_GAP_M = 150;
const MAX_PREVIEW_DISTANCE_M = 2000;
/** A turn that lies farther behind the vehicle has been taken or missed. */
const MAX_LATE_DISTANCE_M = 5;
/** Said any earlier, "Then turn left" could be taken for the turn that is still ahead. */
const THEN_DISTANCE_M = 15;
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

function findPrompted(voice: Voice, step: Step): Voice['promptedSteps'][number] | undefined {
  return voice.promptedSteps.findLast((prompted) => isSameStep(prompted.step, step));
}

export function hasPrompted(voice: Voice, step: Step, minStage: PromptStage): boolean {
  const stage = findPrompted(voice, step)?.stage;
  return stage !== undefined && PROMPT_STAGES.indexOf(stage) >= PROMPT_STAGES.indexOf(minStage);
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

/** Going straight and passing a gate need no preparation. */
function needsPreparation({ maneuver }: Step): boolean {
  return !isCaution(maneuver) && !(maneuver.type === 'turn' && maneuver.direction === 'straight');
}

function isPrepareDue(
  { voice, vehicle: { speedMs } }: GuidedSession,
  step: Step,
  distanceM: number,
): boolean {
  const intervalM = Math.max(MIN_PROMPT_INTERVAL_M, speedMs * MIN_PROMPT_INTERVAL_S);
  const previewDistanceM = findPrompted(voice, step)?.distanceM ?? Infinity;
  return (
    needsPreparation(step) &&
    distanceM <= getPromptDistanceM('prepare', speedMs) &&
    distanceM >= getPromptDistanceM('act', speedMs) + intervalM &&
    distanceM <= Math.min(previewDistanceM / 2, previewDistanceM - MIN_PREVIEW_GAP_M)
  );
}

function getDueStage(session: GuidedSession, step: Step, distanceM: number): PromptStage | null {
  const { voice, vehicle } = session;
  if (distanceM < -MAX_LATE_DISTANCE_M) return null;
  // Reaching the route's end is announced as a phase, in place of an `act` prompt.
  if (distanceM <= getPromptDistanceM('act', vehicle.speedMs) && step.maneuver.type !== 'arrive')
    return 'act';
  if (isPrepareDue(session, step, distanceM)) return 'prepare';
  return voice.needsIntroduction ? 'preview' : null;
}

/** Not after a missed turn, when the vehicle is still within 40 m of the route. */
function isHeadingForStep(
  { voice, vehicle, guidance: { progress } }: GuidedSession,
  step: Step,
): boolean {
  if (progress.offsetM === null || !isReliable(vehicle)) return false;
  return (
    isFollowingRoute(progress, vehicle) || voice.needsIntroduction || step.maneuver.type === 'uTurn'
  );
}

/** The prompt for the next step, if one is due and has not been spoken. */
export function getStepPrompt(session: GuidedSession, timeMs: number): StepPrompt | null {
  const { voice } = session;
  const { guidedRoute, progress } = session.guidance;
  const [step, nextStep] = guidedRoute.steps.slice(progress.stepIndex, progress.stepIndex + 2);
  if (!step || !isHeadingForStep(session, step)) return null;
  const distanceM = step.distanceM - progress.distanceM;
  const stage = getDueStage(session, step, distanceM);
  if (!stage) return null;

  const createPrompt = (announcement: Announcement, ...steps: Step[]): StepPrompt => ({
    stage,
    announcements: [announcement],
    session: updateVoice(session, {
      needsIntroduction: false,
      promptedSteps: [
        ...voice.promptedSteps.filter(
          (prompted) => nextStep && isSameStep(prompted.step, nextStep),
        ),
        ...steps.map((promptedStep) => ({ step: promptedStep, stage, distanceM })),
      ],
    }),
  });
  // Under a flying balloon, the route's end moves on before the vehicle gets there.
  const isAnnounced = ({ maneuver }: Step): boolean =>
    maneuver.type !== 'arrive' || !isFlying(session, timeMs);
  if (!isAnnounced(step) || distanceM > MAX_PREVIEW_DISTANCE_M) {
    return voice.needsIntroduction ? createPrompt({ kind: 'followRoute', distanceM }) : null;
  }

  const thenStep =
    stage === 'act' && nextStep && isFollowedClosely(step, nextStep) && isAnnounced(nextStep)
      ? nextStep
      : null;
  if (!hasPrompted(voice, step, stage)) {
    const isWayNamed = !hasPrompted(voice, step, 'prepare');
    const announcement = {
      step,
      distanceM: stage === 'act' ? null : distanceM,
      isWayNamed,
      thenStep,
    };
    return createPrompt({ kind: 'step', ...announcement }, step, ...(thenStep ? [thenStep] : []));
  }
  const isThenDue =
    thenStep && !hasPrompted(voice, thenStep, 'act') && distanceM <= THEN_DISTANCE_M;
  return isThenDue ? createPrompt({ kind: 'then', step: thenStep }, step, thenStep) : null;
}
