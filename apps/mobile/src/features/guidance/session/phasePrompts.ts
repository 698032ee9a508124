import { getBearingDeg, getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import { updateVoice, type Announcement } from './announcements';
import { isBalloonLive, isOverhead } from './balloon';
import type { GuidedSession } from './navSession';
import { getPhase, type Phase } from './phase';
import type { Prompt } from './stepPrompts';

const MIN_APPROACH_TIME_S = 10;

function createAnnouncement(
  { vehicle, balloon, guidance }: GuidedSession,
  phase: Exclude<Phase, 'drive'>,
  timeMs: number,
): Announcement {
  const getVector = (to: LatLon): { distanceM: number; bearingDeg: number } => ({
    distanceM: getDistanceM(vehicle, to),
    bearingDeg: getBearingDeg(vehicle, to),
  });
  switch (phase) {
    case 'approach':
      return { kind: 'approach', ...getVector(guidance.guidedRoute.start.point) };
    case 'onFoot':
      return { kind: 'onFoot', ...getVector(balloon) };
    case 'wait':
      return { kind: 'status', message: 'waiting' };
    case 'overhead':
      return {
        kind: 'status',
        message: isBalloonLive(balloon, timeMs) ? 'overhead' : 'lastSeenOverhead',
      };
  }
}

/** The vehicle would be on the route before the sentence ends. */
function isAboutToJoin({ vehicle, guidance }: GuidedSession): boolean {
  return (
    getDistanceM(vehicle, guidance.guidedRoute.start.point) < vehicle.speedMs * MIN_APPROACH_TIME_S
  );
}

/** Announces each phase other than `drive` once, until the driver gets a step to drive again. */
export function getPhasePrompt(session: GuidedSession, timeMs: number): Prompt | null {
  const phase = isOverhead(session.balloon, session.vehicle)
    ? 'overhead'
    : getPhase(session, timeMs);
  const { announcedPhases } = session.voice;
  if (phase === 'drive' || announcedPhases.includes(phase)) return null;
  if (phase === 'approach' && isAboutToJoin(session)) return null;
  // "Overhead" already tells the crew that the balloon is still flying.
  const coveredPhases: Phase[] = phase === 'overhead' ? ['overhead', 'wait'] : [phase];
  return {
    session: updateVoice(session, { announcedPhases: [...announcedPhases, ...coveredPhases] }),
    announcements: [createAnnouncement(session, phase, timeMs)],
  };
}
