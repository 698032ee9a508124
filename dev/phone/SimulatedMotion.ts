import type { NavSession } from '@downwind/mobile/src/features/guidance';
import { getDestination, getDistanceM, toLatLon } from '@downwind/routing/geometry';
import type { LatLon, Route } from '@downwind/routing/route';

import {
  advanceFlight,
  getGroundSpeedMs,
  GROUND_ALTITUDE_M,
  type Flight,
} from '../simulation/flight';
import { advanceOnPath, findWaypointsAhead, getRemainingDistanceM } from '../simulation/path';
import type { PhoneStore } from './phoneStore';
import type { Movement } from './SimulatedLocationProvider';

const WALKING_SPEED_MS = 1.5;
const DEVIATION_DISTANCE_M = 80;

/** Carries the phone: in a basket, in a vehicle on the app's current route, or on foot. */
export class SimulatedMotion {
  private courseDeg: number | null = null;
  private waypoints: LatLon[] = [];
  /** The route that `waypoints` were taken from. */
  private followedRoute: Route | null = null;

  constructor(
    private readonly store: PhoneStore,
    private readonly getSession: () => NavSession | null,
  ) {}

  park(position = this.store.getState().position): void {
    this.store.setState({ motion: 'parked', position, flight: null, remainingRouteM: null });
  }

  fly(flight: Flight): void {
    this.store.setState({ motion: 'flying', position: flight.position, flight });
  }

  drive(): void {
    this.followedRoute = null;
    this.store.setState({ motion: 'driving', flight: null, remainingRouteM: null });
  }

  /** Turns off to the right, waits for a new route, and drives that. */
  leaveRoute(): void {
    const { position } = this.store.getState();
    this.followedRoute = this.getRoute();
    this.waypoints = [getDestination(position, (this.courseDeg ?? 0) + 90, DEVIATION_DISTANCE_M)];
    this.store.setState({ motion: 'leavingRoute', flight: null, remainingRouteM: null });
  }

  walk(): void {
    this.store.setState({ motion: 'walking', flight: null });
  }

  advance(durationS: number): Movement {
    const { flight } = this.store.getState();
    return flight ? this.advanceInAir(flight, durationS) : this.advanceOnGround(durationS);
  }

  private getRoute(): Route | null {
    return this.getSession()?.guidance?.guidedRoute.route ?? null;
  }

  private advanceInAir(previousFlight: Flight, durationS: number): Movement {
    const flight = advanceFlight(previousFlight, durationS);
    this.fly(flight);
    return {
      ...flight.position,
      altM: GROUND_ALTITUDE_M + flight.heightM,
      speedMs: getGroundSpeedMs(flight),
      courseDeg: flight.courseDeg,
    };
  }

  private advanceOnGround(durationS: number): Movement {
    this.updateWaypoints();
    const { motion, position, settings } = this.store.getState();
    const speedMs = motion === 'walking' ? WALKING_SPEED_MS : settings.drivingSpeedKmh / 3.6;
    const { courseDeg, waypoints } = this;
    const progress = advanceOnPath({ position, courseDeg, waypoints }, speedMs * durationS);
    this.courseDeg = progress.courseDeg;
    this.waypoints = progress.waypoints;
    const isOnRoute = motion === 'driving' && this.followedRoute !== null;
    this.store.setState({
      position: progress.position,
      remainingRouteM: isOnRoute ? getRemainingDistanceM(progress) : null,
    });
    const isMoving = getDistanceM(position, progress.position) > 0;
    return {
      ...progress.position,
      altM: GROUND_ALTITUDE_M,
      speedMs: isMoving ? speedMs : 0,
      courseDeg: isMoving ? progress.courseDeg : null,
    };
  }

  private updateWaypoints(): void {
    const { motion, position } = this.store.getState();
    const route = this.getRoute();
    const balloon = this.getSession()?.balloon;
    if (!route || !balloon || motion === 'parked') {
      this.waypoints = [];
      this.followedRoute = null;
    } else if (motion === 'walking') {
      // The route's target can be 150 m from the balloon's latest fix.
      this.waypoints = [{ lat: balloon.lat, lon: balloon.lon }];
    } else if (route !== this.followedRoute) {
      this.waypoints = findWaypointsAhead(route.geometry.map(toLatLon), position);
      this.followedRoute = route;
      this.store.setState({ motion: 'driving' });
    }
  }
}
