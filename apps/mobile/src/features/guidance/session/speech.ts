import { updateVoice, type Announcement, type StatusMessage } from './announcements';
import { isGuided, type GuidedSession, type NavSession } from './navSession';
import { getPhase } from './phase';
import { getPhasePrompt } from './phasePrompts';
import { getStepPrompt, type Prompt } from './stepPrompts';
import { isCurrent, isDriving } from './vehicle';

export interface Speech {
  session: NavSession;
  /** One utterance; empty if there is nothing to say. */
  announcements: Announcement[];
}

/** An utterance interrupts the previous one, so each waits for an estimate of that one's end. */
const DURATION_MS: Record<Announcement['kind'], number> = {
  status: 2_000,
  depart: 2_500,
  followRoute: 2_500,
  then: 2_500,
  step: 4_000,
  approach: 4_000,
  onFoot: 5_000,
};
/** These make the utterance that is being spoken obsolete. */
const INTERRUPTING_MESSAGES: readonly StatusMessage[] = ['rerouting', 'arrived', 'failed'];
/** An instruction to act now interrupts an utterance that has run for this long. */
const MIN_UNINTERRUPTED_MS = 2_000;

/** A standing driver needs to know which way to set off. */
function getDeparture({ voice, vehicle, guidance }: GuidedSession): Announcement[] {
  const { route, steps } = guidance.guidedRoute;
  const [maneuver] = route.maneuvers;
  const startsWithUTurn = steps[0]?.maneuver.type === 'uTurn' && steps[0].distanceM === 0;
  if (!maneuver || !voice.needsIntroduction || isDriving(vehicle) || startsWithUTurn) return [];
  return [{ kind: 'depart', maneuver, bearingDeg: guidance.progress.segment.bearingDeg }];
}

function getDrivingPrompt(session: GuidedSession, timeMs: number): Prompt | null {
  const { voice } = session;
  const prompt = getStepPrompt(session, timeMs);
  if (!prompt) return null;
  const isUrgent = prompt.stage === 'act' && timeMs >= voice.spokenAtMs + MIN_UNINTERRUPTED_MS;
  if (timeMs < voice.silentAtMs && !isUrgent) return null;
  return {
    session: updateVoice(prompt.session, { announcedPhases: [] }),
    announcements: [...getDeparture(session), ...prompt.announcements],
  };
}

function getPrompt(session: NavSession, timeMs: number): Prompt | null {
  if (session.status !== 'guiding' || !isGuided(session) || !isCurrent(session.vehicle, timeMs))
    return null;
  const drivingPrompt =
    getPhase(session, timeMs) === 'drive' ? getDrivingPrompt(session, timeMs) : null;
  return (
    drivingPrompt ?? (timeMs < session.voice.silentAtMs ? null : getPhasePrompt(session, timeMs))
  );
}

/** Takes what is to be said now. Runs once per event, so a backlog of fixes yields one prompt. */
export function takeSpeech(session: NavSession, timeMs: number): Speech {
  const { queue, silentAtMs } = session.voice;
  const prompt = getPrompt(session, timeMs);
  const isInterrupting = queue.some((message) => INTERRUPTING_MESSAGES.includes(message));
  const isQueueDue = isInterrupting || timeMs >= silentAtMs;
  const messages = isQueueDue
    ? queue.map((message): Announcement => ({ kind: 'status', message }))
    : [];
  const announcements = [...messages, ...(prompt?.announcements ?? [])];
  if (announcements.length === 0) return { session, announcements };

  const durationMs = announcements.reduce((sum, { kind }) => sum + DURATION_MS[kind], 0);
  const voiceChanges = {
    queue: isQueueDue ? [] : queue,
    spokenAtMs: timeMs,
    silentAtMs: timeMs + durationMs,
  };
  return { session: updateVoice(prompt?.session ?? session, voiceChanges), announcements };
}
