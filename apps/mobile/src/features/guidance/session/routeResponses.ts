import type { Route } from '@downwind/routing/route';

import type { RouteSource } from '../../routing';
import { queueMessage, updateVoice } from './announcements';
import { isPastRoute } from './deviation';

import {
  isDetour,
  showNotice,
  type FailureCause,
  type Guidance,
  type NavSession,
  type PendingRequest,
} from './navSession';
import { hasWithdrawnStep } from './stepPrompts';
import { createGuidance, replaceGuidance } from './tracking';
import { isDriving } from './vehicle';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A crew that waits at the route's end is not asked to move up by less. */
const MIN_ONWARD_DISTANCE_M = 100;

function restartPrompts(session: NavSession): NavSession {
  return updateVoice(session, { needsIntroduction: true, promptedSteps: [] });
}

/** Speaks only if the new route changes what the driver is about to do. */
function applyRetargeting(session: NavSession, previous: Guidance, guidance: Guidance): NavSession {
  if (isPastRoute(previous.deviation)) {
    if (guidance.guidedRoute.end.distanceM < MIN_ONWARD_DISTANCE_M) {
      return {
        ...session,
        guidance: { ...guidance, deviation: { ...guidance.deviation, state: 'atEnd' } },
      };
    }
    if (isPastRoute(guidance.deviation)) return session;
    // A driver who is still rolling through the last turn has just heard it.
    const isRolling = session.vehicle !== null && isDriving(session.vehicle);
    return isRolling ? updateVoice(session, { needsIntroduction: true }) : restartPrompts(session);
  }
  return hasWithdrawnStep(session.voice, previous, guidance)
    ? queueMessage(updateVoice(session, { needsIntroduction: true }), 'routeChanged')
    : session;
}

export function applyRoute(
  session: NavSession,
  pending: PendingRequest,
  route: Route,
  source: RouteSource,
  timeMs: number,
): NavSession {
  const { vehicle, guidance: previous } = session;
  if (!vehicle) return session;
  const { reason, request, junction } = pending;
  const guidance = previous
    ? replaceGuidance(previous, junction, { route, source }, vehicle)
    : createGuidance(route, source, vehicle);
  const updated: NavSession = {
    ...session,
    guidance,
    pendingRequest: null,
    failure: null,
    blockedPoints: request.blockedPoints ?? [],
    excludedAccessPoints: request.excludedAccessPoints ?? [],
  };
  if (previous && reason === 'balloonMoved')
    return showNotice(applyRetargeting(updated, previous, guidance), 'balloonMoved', timeMs);
  if (!isDetour(reason)) return restartPrompts(updated);
  const rerouted = updateVoice(restartPrompts(updated), { announcedPhases: [] });
  return queueMessage(showNotice(rerouted, 'detourFound', timeMs), 'detourFound');
}

/** Any route that the session already has stays. */
export function applyRouteFailure(
  session: NavSession,
  { reason }: PendingRequest,
  cause: FailureCause,
  timeMs: number,
): NavSession {
  const settled = { ...session, pendingRequest: null };
  if (isDetour(reason)) {
    const outcome = cause === 'server_unavailable' ? 'detourUnavailable' : 'noAlternative';
    return queueMessage(showNotice(settled, outcome, timeMs), outcome);
  }

  const attemptCount = (session.failure?.attemptCount ?? 0) + 1;
  const retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1));
  const failed = { ...settled, failure: { cause, attemptCount, retryAtMs: timeMs + retryDelayMs } };
  if (reason === 'start')
    return updateVoice({ ...failed, status: 'failed' }, { queue: ['failed'] });
  return reason === 'offRoute' && attemptCount === 1
    ? queueMessage(failed, 'routeUnavailable')
    : failed;
}
