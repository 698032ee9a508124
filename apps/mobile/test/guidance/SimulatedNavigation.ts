import { getBearingDeg, getDestination, getDistanceM } from '@downwind/routing/geometry';
import {
  RoutingError,
  type LatLon,
  type Profile,
  type Route,
  type RouteRequest,
} from '@downwind/routing/route';

import type { Announcement } from '../../src/features/guidance/session/announcements';
import type { Balloon } from '../../src/features/guidance/session/balloon';
import {
  createNavSession,
  isGuided,
  type NavInput,
  type NavSession,
} from '../../src/features/guidance/session/navSession';
import { getPhase } from '../../src/features/guidance/session/phase';
import { reduceNavSession } from '../../src/features/guidance/session/reduceNavSession';
import { getSpeechText } from '../../src/features/guidance/speechText';
import { createI18n } from '../../src/i18n/createI18n';
import type { LocationSample } from '../../src/services/LocationProvider';
import { START_TIME_MS } from '../fakes/FakeClock';
import { FakeDevice } from '../fakes/FakeDevice';

export type SampleFields = Partial<LocationSample> & LatLon;
export type BalloonFields = Partial<Balloon> & LatLon;

export interface Utterance {
  timeMs: number;
  text: string;
  announcements: Announcement[];
}

const i18n = createI18n(new FakeDevice());

/** Runs the reducer on a clock of its own, and records its effects. */
export class SimulatedNavigation {
  timeMs = START_TIME_MS;
  session: NavSession;
  readonly utterances: Utterance[] = [];
  readonly requests: (RouteRequest & { timeMs: number })[] = [];
  /** While true, requests wait in `unansweredRequests` for `answerRequest`. */
  isStalled = false;
  readonly unansweredRequests: { requestId: number; request: RouteRequest }[] = [];

  constructor(
    balloon: BalloonFields,
    public findRoute: (request: RouteRequest) => Route,
    profile: Profile = 'firm',
  ) {
    this.session = createNavSession({
      shareId: 'share',
      profile,
      startedAtMs: this.timeMs,
      balloon: this.createBalloon(balloon),
      blockedPoints: [],
    });
  }

  get spokenTexts() {
    return this.utterances.map(({ text }) => text);
  }

  get route() {
    return this.session.guidance?.guidedRoute.route;
  }

  get phase() {
    return isGuided(this.session) ? getPhase(this.session, this.timeMs) : null;
  }

  dispatch(input: NavInput) {
    const { session, effects } = reduceNavSession(this.session, { ...input, timeMs: this.timeMs });
    this.session = session;
    for (const effect of effects) {
      if (effect.type === 'speak') {
        const { announcements } = effect;
        this.utterances.push({
          timeMs: this.timeMs,
          text: getSpeechText(announcements, i18n),
          announcements,
        });
      } else if (effect.type === 'requestRoute') {
        this.requests.push({ ...effect.request, timeMs: this.timeMs });
        this.unansweredRequests.push(effect);
        if (!this.isStalled) this.answerRequest();
      }
    }
  }

  /** Answers the oldest unanswered request. */
  answerRequest() {
    const unanswered = this.unansweredRequests.shift();
    if (unanswered) this.dispatch(this.createResponse(unanswered.requestId, unanswered.request));
  }

  createSample(fields: SampleFields): LocationSample {
    const defaults = {
      altM: null,
      speedMs: 0,
      courseDeg: null,
      accuracyM: 5,
      timestampMs: this.timeMs,
    };
    return { altitudeSource: 'system', ...defaults, ...fields };
  }

  /** Sends each fix one second after the previous one. */
  sendFixes(...fixes: SampleFields[]) {
    for (const fields of fixes) {
      this.timeMs += 1000;
      this.dispatch({ type: 'locationsReceived', samples: [this.createSample(fields)] });
    }
  }

  /** Moves in a straight line from the last fix, with one fix per second. */
  moveTo(destination: LatLon, speedMs = 10) {
    if (!this.session.vehicle) throw new Error('moveTo needs a first fix');
    this.sendFixes(...createFixes(this.session.vehicle, destination, speedMs));
  }

  /** Repeats the last position once per second. */
  standFor(durationS: number) {
    if (!this.session.vehicle) throw new Error('standFor needs a first fix');
    const { lat, lon, altM } = this.session.vehicle;
    this.sendFixes(...Array.from({ length: durationS }, () => ({ lat, lon, altM })));
  }

  /** Lets time pass with no fix at all. */
  tickFor(durationS: number) {
    for (let second = 0; second < durationS; second += 1) {
      this.timeMs += 1000;
      this.dispatch({ type: 'tick' });
    }
  }

  sendBalloon(fields: BalloonFields) {
    this.dispatch({ type: 'balloonUpdated', balloon: this.createBalloon(fields) });
  }

  private createBalloon(fields: BalloonFields): Balloon {
    return {
      altM: null,
      speedMs: null,
      accuracyM: 5,
      recordedAtMs: this.timeMs,
      isLanded: false,
      ...fields,
    };
  }

  private createResponse(requestId: number, request: RouteRequest): NavInput {
    try {
      return { type: 'routeReceived', requestId, route: this.findRoute(request), source: 'device' };
    } catch (error) {
      if (error instanceof RoutingError)
        return { type: 'routeFailed', requestId, cause: error.code };
      if (error instanceof ServerUnavailableError)
        return { type: 'routeFailed', requestId, cause: 'server_unavailable' };
      throw error;
    }
  }
}

export class ServerUnavailableError extends Error {}

/** One fix per second on the straight line, without `start`. */
export function createFixes(start: LatLon, destination: LatLon, speedMs: number) {
  const distanceM = getDistanceM(start, destination);
  const courseDeg = getBearingDeg(start, destination);
  const fixCount = Math.max(1, Math.round(distanceM / speedMs));
  return Array.from({ length: fixCount }, (_, index) => ({
    ...getDestination(start, courseDeg, (distanceM * (index + 1)) / fixCount),
    speedMs,
    courseDeg,
  }));
}
