import type {
  LatLon,
  Profile,
  Route,
  RouteRequest,
  RoutingErrorCode,
} from '@downwind/routing/route';

import type { LocationSample } from '../../../services/LocationProvider';
import type { RouteSource } from '../../routing';
import { INITIAL_VOICE, type Announcement, type Voice } from './announcements';
import type { Balloon } from './balloon';
import type { Deviation } from './deviation';
import type { GuidedRoute, RoutePoint } from './guidedRoute';
import type { Progress } from './progress';
import type { Vehicle } from './vehicle';

export type NavStatus =
  'routing' | 'guiding' | 'offRoute' | 'rerouting' | 'arrived' | 'ended' | 'failed';
export type FailureCause = RoutingErrorCode | 'server_unavailable';
export type DetourReason = 'roadBlocked' | 'anotherWayIn';
export type RequestReason = 'start' | 'offRoute' | 'leftRouteEnd' | 'balloonMoved' | DetourReason;

/** A route that is being followed. */
export interface Guidance {
  guidedRoute: GuidedRoute;
  source: RouteSource;
  progress: Progress;
  deviation: Deviation;
}

export interface PendingRequest {
  id: number;
  reason: RequestReason;
  request: RouteRequest;
  /** The point ahead on the current route at which the requested route takes over. */
  junction: RoutePoint | null;
}

interface Failure {
  cause: FailureCause;
  attemptCount: number;
  retryAtMs: number;
}

export type NoticeKind =
  'balloonMoved' | 'landed' | 'detourFound' | 'noAlternative' | 'detourUnavailable';

export interface NavSession {
  shareId: string;
  profile: Profile;
  status: NavStatus;
  startedAtMs: number;
  balloon: Balloon;
  /** Known only if the balloon landed during this navigation. */
  landedAtMs: number | null;
  /** Null while the share, or a text message, provides the destination. */
  shareEndedAtMs: number | null;
  /** The crew arrived at a position that the balloon may have left. */
  isArrivalStale: boolean;
  /** Null until the first own fix. */
  vehicle: Vehicle | null;
  /** Null until the first route. */
  guidance: Guidance | null;
  requestCount: number;
  pendingRequest: PendingRequest | null;
  /** Of the last request. Under status `failed` only the user retries. */
  failure: Failure | null;
  retargetedAtMs: number | null;
  blockedPoints: LatLon[];
  excludedAccessPoints: LatLon[];
  notice: { kind: NoticeKind; expiresAtMs: number } | null;
  voice: Voice;
}

export interface GuidedSession extends NavSession {
  vehicle: Vehicle;
  guidance: Guidance;
}

export type NavInput =
  | { type: 'tick' }
  | { type: 'locationsReceived'; samples: LocationSample[] }
  | { type: 'balloonUpdated'; balloon: Balloon }
  | { type: 'shareEnded' }
  | { type: 'routeReceived'; requestId: number; route: Route; source: RouteSource }
  | { type: 'routeFailed'; requestId: number; cause: FailureCause }
  | { type: 'detourRequested'; reason: DetourReason }
  | { type: 'retryRequested' }
  | { type: 'endRequested' };

export type NavEvent = NavInput & { timeMs: number };

export type NavEffect =
  | { type: 'requestRoute'; requestId: number; request: RouteRequest }
  /** One utterance, which interrupts the previous one. */
  | { type: 'speak'; announcements: Announcement[] }
  | { type: 'stopSpeech' };

export type NavSessionOptions = Pick<
  NavSession,
  'shareId' | 'profile' | 'startedAtMs' | 'balloon' | 'blockedPoints'
>;

const ACTIVE_STATUSES: readonly NavStatus[] = ['routing', 'guiding', 'offRoute', 'rerouting'];
const NOTICE_DURATION_MS = 8_000;

export function createNavSession(options: NavSessionOptions): NavSession {
  return {
    ...options,
    status: 'routing',
    landedAtMs: null,
    shareEndedAtMs: null,
    isArrivalStale: false,
    vehicle: null,
    guidance: null,
    requestCount: 0,
    pendingRequest: null,
    failure: null,
    retargetedAtMs: null,
    excludedAccessPoints: [],
    notice: null,
    voice: INITIAL_VOICE,
  };
}

export function isActive(session: NavSession): boolean {
  return ACTIVE_STATUSES.includes(session.status);
}

export function isShareEnded(session: NavSession): boolean {
  return session.shareEndedAtMs !== null;
}

export function isGuided(session: NavSession): session is GuidedSession {
  return session.vehicle !== null && session.guidance !== null;
}

export function isDetour(reason: RequestReason): reason is DetourReason {
  return reason === 'roadBlocked' || reason === 'anotherWayIn';
}

export function showNotice(session: NavSession, kind: NoticeKind, timeMs: number): NavSession {
  return { ...session, notice: { kind, expiresAtMs: timeMs + NOTICE_DURATION_MS } };
}
