import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  getTurnAngleDeg,
} from '@downwind/routing/geometry';
import type { LatLon, Route } from '@downwind/routing/route';

import {
  createGuidedRoute,
  getPointAhead,
  getPointOnSegment,
  getSegmentsInRange,
  type GuidedRoute,
  type RoutePoint,
} from '../../src/features/guidance/session/guidedRoute';

const ACCELERATION_MS2 = 1;
const DECELERATION_MS2 = 1.2;
const TURN_SPEED_MS = 4;
const FIELD_SPEED_MS = 3;
const WALKING_SPEED_MS = 1.4;
const SAME_WAY_DISTANCE_M = 3;
const MAX_START_ERROR_M = 100;
const SEARCH_DISTANCE_M = 1500;

/** Follows the route on the screen, on the true road and at the speeds of a car with a trailer. */
export class SimulatedDriver {
  speedMs = 0;
  courseDeg = 0;
  private path: { guidedRoute: GuidedRoute; at: RoutePoint } | null = null;
  private shownRoute: GuidedRoute | null = null;

  constructor(public position: LatLon) {}

  /** False while the route on the screen does not pass the vehicle's true position. */
  private get isOnShownRoute() {
    return this.path !== null && this.path.guidedRoute === this.shownRoute;
  }

  /** Advances by one second. `walkingTarget` is set when the app says to continue on foot. */
  advance(route: Route | undefined, walkingTarget: LatLon | null) {
    if (route && route !== this.shownRoute?.route) this.shownRoute = createGuidedRoute(route);
    if (walkingTarget && this.speedMs <= TURN_SPEED_MS)
      return this.moveOverField(walkingTarget, WALKING_SPEED_MS);
    if (!this.shownRoute) return;
    if (!this.isOnShownRoute) this.joinShownRoute(this.shownRoute);

    const isStranded = !this.isOnShownRoute && (!this.path || this.speedMs === 0);
    if (isStranded) this.moveOverField(this.shownRoute.start.point, FIELD_SPEED_MS);
    else this.driveOnPath();
  }

  private joinShownRoute(guidedRoute: GuidedRoute) {
    // A vehicle just short of the start must not join where a loop passes that point again.
    const isNearStart = getDistanceM(this.position, guidedRoute.start.point) < MAX_START_ERROR_M;
    const searchDistanceM = isNearStart ? 2 * MAX_START_ERROR_M : SEARCH_DISTANCE_M;
    const matches = getSegmentsInRange(guidedRoute, guidedRoute.start.segment, 0, searchDistanceM)
      .map((segment) => {
        const angleDeg = getTurnAngleDeg(
          segment.bearingDeg,
          getBearingDeg(segment.start, this.position),
        );
        const alongM =
          getDistanceM(segment.start, this.position) * Math.cos((angleDeg * Math.PI) / 180);
        return getPointOnSegment(segment, segment.startDistanceM + alongM);
      })
      .filter(({ point }) => getDistanceM(point, this.position) <= SAME_WAY_DISTANCE_M);
    const at = matches.find(
      ({ segment }) => Math.abs(getTurnAngleDeg(this.courseDeg, segment.bearingDeg)) < 60,
    );
    if (at) this.path = { guidedRoute, at };
    else if (matches[0]?.distanceM < MAX_START_ERROR_M) {
      // The route leads back: the driver turns around.
      this.speedMs = 0;
      this.path = { guidedRoute, at: matches[0] };
    }
  }

  private moveOverField(target: LatLon, speedMs: number) {
    this.path = null;
    this.speedMs = Math.min(speedMs, getDistanceM(this.position, target));
    this.courseDeg = getBearingDeg(this.position, target);
    this.position = getDestination(this.position, this.courseDeg, this.speedMs);
  }

  private driveOnPath() {
    if (!this.path) return;
    const { guidedRoute, at } = this.path;
    const step = guidedRoute.steps.find(({ distanceM }) => distanceM > at.distanceM);
    const stepSpeedMs = step && step.maneuver.type !== 'arrive' ? TURN_SPEED_MS : 0;
    const stepDistanceM = (step?.distanceM ?? at.distanceM) - at.distanceM;
    const brakingSpeedMs = Math.sqrt(stepSpeedMs ** 2 + 2 * DECELERATION_MS2 * stepDistanceM);
    const waySpeedMs =
      at.segment.durationS > 0 ? at.segment.lengthM / at.segment.durationS : TURN_SPEED_MS;
    this.speedMs = Math.min(
      this.speedMs + ACCELERATION_MS2,
      brakingSpeedMs,
      Math.max(waySpeedMs, this.speedMs - 2 * DECELERATION_MS2),
    );
    this.path.at = getPointAhead(guidedRoute, at, at.distanceM + this.speedMs);
    this.position = this.path.at.point;
    if (this.speedMs > 0) this.courseDeg = this.path.at.segment.bearingDeg;
  }
}
