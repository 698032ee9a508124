import type { Maneuver } from '@downwind/routing/route';

import type { NavSession } from './navSession';
import type { Phase } from './phase';
import type { Step } from './steps';

export type StatusMessage =
  | 'rerouting'
  | 'arrived'
  | 'failed'
  | 'landed'
  | 'shareEnded'
  | 'routeChanged'
  | 'routeUnavailable'
  | 'detourFound'
  | 'noAlternative'
  | 'detourUnavailable'
  | 'overhead'
  | 'lastSeenOverhead'
  | 'waiting';

/** What to say, in no particular language. */
export type Announcement =
  | { kind: 'status'; message: StatusMessage }
  | { kind: 'depart'; maneuver: Maneuver; bearingDeg: number }
  | { kind: 'approach' | 'onFoot'; distanceM: number; bearingDeg: number }
  | { kind: 'followRoute'; distanceM: number }
  /** Said at a turn, about the step directly after it. */
  | { kind: 'then'; step: Step }
  | {
      kind: 'step';
      step: Step;
      /** Null when the driver is to act now. */
      distanceM: number | null;
      /** False when an earlier prompt has named the way. */
      isWayNamed: boolean;
      thenStep: Step | null;
    };

/** In the order in which they are spoken for one step. */
export const PROMPT_STAGES = ['preview', 'prepare', 'act'] as const;
export type PromptStage = (typeof PROMPT_STAGES)[number];

export interface Voice {
  /** Status messages that wait for the current utterance to end. */
  queue: StatusMessage[];
  spokenAtMs: number;
  /** Estimated end of the current utterance. */
  silentAtMs: number;
  /** The coming steps that have been spoken. They are recognized in a later route too. */
  promptedSteps: { step: Step; stage: PromptStage; distanceM: number }[];
  /** The driver has heard nothing about the current route yet. */
  needsIntroduction: boolean;
  /** Reset when the vehicle joins a route, so that a drive on unmapped ground hears it once. */
  hasAnnouncedRerouting: boolean;
  hasAnnouncedLanding: boolean;
  /** Phases announced since the driver last had a route to drive. */
  announcedPhases: Phase[];
}

export const INITIAL_VOICE: Voice = {
  queue: [],
  spokenAtMs: -Infinity,
  silentAtMs: -Infinity,
  promptedSteps: [],
  needsIntroduction: true,
  hasAnnouncedRerouting: false,
  hasAnnouncedLanding: false,
  announcedPhases: [],
};

export function updateVoice<Session extends NavSession>(
  session: Session,
  changes: Partial<Voice>,
): Session {
  return { ...session, voice: { ...session.voice, ...changes } };
}

export function queueMessage(session: NavSession, message: StatusMessage): NavSession {
  return updateVoice(session, { queue: [...session.voice.queue, message] });
}
