import { SHARE_LIFETIME_MS } from '@downwind/core';

import { queueMessage, updateVoice } from './announcements';
import { hasArrived, isBalloonLive, mergeBalloon, type Balloon } from './balloon';
import {
  isActive,
  isShareEnded,
  showNotice,
  type NavEffect,
  type NavEvent,
  type NavSession,
  type NavStatus,
} from './navSession';
import { requestDetour, requestRouteIfDue } from './routeRequests';
import { applyRoute, applyRouteFailure } from './routeResponses';
import { takeSpeech } from './speech';
import { applySample } from './tracking';
import { isCurrent } from './vehicle';

export interface NavTransition {
  session: NavSession;
  effects: NavEffect[];
}

function applyBalloon(session: NavSession, received: Balloon, timeMs: number): NavSession {
  const balloon = mergeBalloon(session.balloon, received);
  if (balloon.isLanded === session.balloon.isLanded) return { ...session, balloon };
  // The pilot can undo "Landed"; the landing that follows is then announced too.
  return updateVoice(
    { ...session, balloon, landedAtMs: balloon.isLanded ? timeMs : null },
    { hasAnnouncedLanding: false },
  );
}

function applyEvent(session: NavSession, event: NavEvent): NavSession {
  const { pendingRequest } = session;
  switch (event.type) {
    case 'locationsReceived':
      return event.samples.reduce(applySample, session);
    case 'balloonUpdated':
      // A text message can bring a position after the share has ended.
      return applyBalloon({ ...session, shareEndedAtMs: null }, event.balloon, event.timeMs);
    case 'shareEnded':
      if (isShareEnded(session)) return session;
      return queueMessage({ ...session, shareEndedAtMs: event.timeMs }, 'shareEnded');
    case 'routeReceived':
      if (pendingRequest?.id !== event.requestId) return session;
      return applyRoute(session, pendingRequest, event.route, event.source, event.timeMs);
    case 'routeFailed':
      if (pendingRequest?.id !== event.requestId) return session;
      return applyRouteFailure(session, pendingRequest, event.cause, event.timeMs);
    case 'detourRequested':
      return requestDetour(session, event.reason);
    default:
      return session;
  }
}

function announceLanding(session: NavSession, timeMs: number): NavSession {
  if (!session.balloon.isLanded || session.voice.hasAnnouncedLanding) return session;
  return queueMessage(
    showNotice(updateVoice(session, { hasAnnouncedLanding: true }), 'landed', timeMs),
    'landed',
  );
}

function applyArrival(session: NavSession, timeMs: number): NavSession {
  const isArrivalStale = !isBalloonLive(session.balloon, timeMs);
  return updateVoice(
    {
      ...session,
      status: 'arrived',
      isArrivalStale,
      pendingRequest: null,
      failure: null,
      notice: null,
    },
    { queue: ['arrived'] },
  );
}

function getActiveStatus({ guidance, pendingRequest }: NavSession): NavStatus {
  if (!guidance) return 'routing';
  // The current route stays valid while one to the moved balloon is calculated.
  if (pendingRequest && pendingRequest.reason !== 'balloonMoved') return 'rerouting';
  return guidance.deviation.state === 'offRoute' ? 'offRoute' : 'guiding';
}

/** Applies the rules that follow from the session's state, whichever event changed it. */
function applyRules(session: NavSession, timeMs: number): NavSession {
  if (!isActive(session)) return session;
  const { balloon, vehicle, shareEndedAtMs } = session;
  // A forgotten navigation must not keep background location on, nor the position in memory.
  if (shareEndedAtMs !== null && timeMs - shareEndedAtMs >= SHARE_LIFETIME_MS)
    return { ...session, status: 'ended', pendingRequest: null };
  if (vehicle && isCurrent(vehicle, timeMs) && hasArrived(balloon, vehicle))
    return applyArrival(session, timeMs);

  let next = requestRouteIfDue(announceLanding(session, timeMs), timeMs);
  if (next.voice.hasAnnouncedRerouting && next.guidance?.deviation.state === 'onRoute') {
    next = updateVoice(next, { hasAnnouncedRerouting: false });
  }
  if (next.notice && timeMs >= next.notice.expiresAtMs) next = { ...next, notice: null };
  const status = getActiveStatus(next);
  return status === next.status ? next : { ...next, status };
}

/** All of guidance, as a pure function. Returns the same `session` object if nothing changed. */
export function reduceNavSession(session: NavSession, event: NavEvent): NavTransition {
  if (event.type === 'endRequested') {
    return {
      session: { ...session, status: 'ended', pendingRequest: null },
      effects: [{ type: 'stopSpeech' }],
    };
  }
  if (event.type === 'retryRequested' && session.status === 'failed') {
    return {
      session: { ...session, status: 'routing', failure: null, vehicle: null },
      effects: [],
    };
  }
  // A failed session keeps its destination up to date, for Retry and the hand-off.
  if (session.status === 'failed') return { session: applyEvent(session, event), effects: [] };
  if (!isActive(session)) return { session, effects: [] };

  const speech = takeSpeech(applyRules(applyEvent(session, event), event.timeMs), event.timeMs);
  const { pendingRequest } = speech.session;
  const effects: NavEffect[] = [];
  if (speech.announcements.length > 0)
    effects.push({ type: 'speak', announcements: speech.announcements });
  if (pendingRequest && pendingRequest !== session.pendingRequest) {
    effects.push({
      type: 'requestRoute',
      requestId: pendingRequest.id,
      request: pendingRequest.request,
    });
  }
  return { session: speech.session, effects };
}
