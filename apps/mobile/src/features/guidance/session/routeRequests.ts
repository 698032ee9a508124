import { getDistanceM } from '@downwind/routing/geometry';
import {
  MAX_BLOCKED_POINTS,
  MAX_EXCLUDED_ACCESS_POINTS,
  type RouteRequest,
} from '@downwind/routing/route';

import { queueMessage, updateVoice } from './announcements';
import { getTarget, type RoutePoint } from './guidedRoute';
import {
  isGuided,
  type DetourReason,
  type GuidedSession,
  type NavSession,
  type RequestReason,
} from './navSession';
import {
  findBlockedPoint,
  findJunction,
  getCurrentOrigin,
  getVehicleOrigin,
  toRouteOrigin,
} from './routeOrigin';
import { isCurrent, isReliable } from './vehicle';

const RETARGET_DISTANCE_M = 150;
const RETARGET_INTERVAL_MS = 30_000;
/** A crew this much farther from the balloon than the route's end has driven on. */
const LEFT_ROUTE_END_DISTANCE_M = 300;

type RequestOptions = Pick<RouteRequest, 'from' | 'blockedPoints' | 'excludedAccessPoints'>;

/** Replaces a pending request, whose response is then ignored. */
function startRequest(
  session: NavSession,
  reason: RequestReason,
  options: RequestOptions,
  junction: RoutePoint | null = null,
): NavSession {
  const { balloon, profile } = session;
  const {
    from,
    blockedPoints = session.blockedPoints,
    excludedAccessPoints = session.excludedAccessPoints,
  } = options;
  const request: RouteRequest = {
    from,
    to: { lat: balloon.lat, lon: balloon.lon },
    profile,
    ...(blockedPoints.length > 0 && { blockedPoints }),
    ...(excludedAccessPoints.length > 0 && { excludedAccessPoints }),
  };
  const id = session.requestCount + 1;
  return { ...session, requestCount: id, pendingRequest: { id, reason, request, junction } };
}

function hasBalloonMoved({ balloon, guidance }: GuidedSession): boolean {
  return getDistanceM(balloon, getTarget(guidance.guidedRoute)) > RETARGET_DISTANCE_M;
}

function hasLeftRouteEnd({
  vehicle,
  guidance: { guidedRoute, deviation },
}: GuidedSession): boolean {
  const maxDistanceM = guidedRoute.route.offNetworkDistanceM + LEFT_ROUTE_END_DISTANCE_M;
  return (
    deviation.state === 'atEnd' &&
    isReliable(vehicle) &&
    getDistanceM(vehicle, getTarget(guidedRoute)) > maxDistanceM
  );
}

/** Why the current route no longer serves, or null if it does. */
function getUpdateReason(session: GuidedSession): RequestReason | null {
  if (session.guidance.deviation.state === 'offRoute') return 'offRoute';
  if (hasBalloonMoved(session)) return 'balloonMoved';
  return hasLeftRouteEnd(session) ? 'leftRouteEnd' : null;
}

/** Access points were excluded for one field, and say nothing about the next. */
function getExcludedAccessPoints(session: GuidedSession): NavSession['excludedAccessPoints'] {
  return hasBalloonMoved(session) ? [] : session.excludedAccessPoints;
}

/** The last fix is an outlier or the start of a deviation. The next ones will tell which. */
function isPositionInDoubt({ vehicle, guidance }: GuidedSession, timeMs: number): boolean {
  return (
    (vehicle.hasJumped || guidance.deviation.offRouteFixCount > 0) && isCurrent(vehicle, timeMs)
  );
}

function startRetargeting(session: GuidedSession, timeMs: number): NavSession {
  const junction = findJunction(session, timeMs);
  const from = junction ? toRouteOrigin(junction) : getCurrentOrigin(session);
  return startRequest(
    { ...session, retargetedAtMs: timeMs },
    'balloonMoved',
    { from, excludedAccessPoints: [] },
    junction,
  );
}

function startRerouting(session: GuidedSession, reason: RequestReason): NavSession {
  const rerouting = startRequest(session, reason, {
    from: getVehicleOrigin(session.vehicle),
    excludedAccessPoints: getExcludedAccessPoints(session),
  });
  if (reason !== 'offRoute' || session.voice.hasAnnouncedRerouting) return rerouting;
  return queueMessage(updateVoice(rerouting, { hasAnnouncedRerouting: true }), 'rerouting');
}

function requestUpdateIfDue(session: GuidedSession, timeMs: number): NavSession {
  const reason = getUpdateReason(session);
  const pendingReason = session.pendingRequest?.reason;
  if (pendingReason === 'offRoute' && reason !== 'offRoute') {
    // The vehicle is back on the route, and the requested one starts where it no longer is.
    return { ...session, pendingRequest: null, failure: null };
  }
  if (reason === null) return session.failure ? { ...session, failure: null } : session;

  const isNewlyOffRoute = reason === 'offRoute' && !session.voice.hasAnnouncedRerouting;
  if (isNewlyOffRoute && (!pendingReason || pendingReason === 'balloonMoved')) {
    return startRerouting({ ...session, failure: null }, reason);
  }
  if (pendingReason || timeMs < (session.failure?.retryAtMs ?? timeMs)) return session;
  if (reason !== 'balloonMoved') return startRerouting(session, reason);
  const isIntervalOver =
    session.retargetedAtMs === null || timeMs - session.retargetedAtMs >= RETARGET_INTERVAL_MS;
  return isIntervalOver && !isPositionInDoubt(session, timeMs)
    ? startRetargeting(session, timeMs)
    : session;
}

/** Starts the first request, a rerouting or a re-targeting. Runs after every event. */
export function requestRouteIfDue(session: NavSession, timeMs: number): NavSession {
  if (isGuided(session)) return requestUpdateIfDue(session, timeMs);
  const { vehicle, pendingRequest } = session;
  // The location service can start with a cached position from another place.
  if (!vehicle || !isCurrent(vehicle, timeMs) || pendingRequest) return session;
  return startRequest(session, 'start', { from: getVehicleOrigin(vehicle) });
}

/** The avoided point joins the session only with a route that avoids it. */
export function requestDetour(session: NavSession, reason: DetourReason): NavSession {
  if (!isGuided(session) || session.status !== 'guiding') return session;
  const from = getCurrentOrigin(session);
  const excludedAccessPoints = getExcludedAccessPoints(session);
  if (reason === 'roadBlocked') {
    const blockedPoints = [...session.blockedPoints, findBlockedPoint(session)].slice(
      -MAX_BLOCKED_POINTS,
    );
    return startRequest(session, reason, { from, blockedPoints, excludedAccessPoints });
  }
  const accessPoint = session.guidance.guidedRoute.end.point;
  return startRequest(session, reason, {
    from,
    excludedAccessPoints: [...excludedAccessPoints, accessPoint].slice(-MAX_EXCLUDED_ACCESS_POINTS),
  });
}
