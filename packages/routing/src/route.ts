/** The routing vocabulary that the app, the server and the engine share. */

export const PROFILES = ['off', 'firm', 'all'] as const;
export type Profile = (typeof PROFILES)[number];

export interface LatLon {
  lat: number;
  lon: number;
}

/** GeoJSON axis order. */
export type Position = [lon: number, lat: number];
export type BoundingBox = [west: number, south: number, east: number, north: number];

export interface RouteOrigin extends LatLon {
  /** Direction of travel, clockwise from north. Omitted while the vehicle stands still. */
  headingDeg?: number;
}

export const MAX_BLOCKED_POINTS = 32;
export const MAX_EXCLUDED_ACCESS_POINTS = 16;

export interface RouteRequest {
  from: RouteOrigin;
  to: LatLon;
  profile: Profile;
  /** Points on ways, taken from an earlier route's geometry, that the route must not pass. */
  blockedPoints?: LatLon[];
  /** Ends of earlier routes to the same target. The route ends at a different access point. */
  excludedAccessPoints?: LatLon[];
}

export const MANEUVER_TYPES = [
  'depart',
  'turn',
  'fork',
  'onRamp',
  'offRamp',
  'merge',
  'roundabout',
  'uTurn',
  'trackBegins',
  'gate',
  'restrictedAccess',
  'ford',
  'ferry',
  'arrive',
] as const;
export type ManeuverType = (typeof MANEUVER_TYPES)[number];

export const TURN_DIRECTIONS = [
  'straight',
  'slightRight',
  'right',
  'sharpRight',
  'sharpLeft',
  'left',
  'slightLeft',
] as const;
export type TurnDirection = (typeof TURN_DIRECTIONS)[number];

/** Null for `straight`. */
export function getSide(direction: TurnDirection): 'left' | 'right' | null {
  if (direction === 'straight') return null;
  return direction === 'left' || direction.endsWith('Left') ? 'left' : 'right';
}

export const WAY_KINDS = ['motorway', 'road', 'service', 'track', 'ferry'] as const;
export type WayKind = (typeof WAY_KINDS)[number];

export const ACCESS_RESTRICTIONS = ['agricultural', 'forestry', 'destination', 'private'] as const;
export type AccessRestriction = (typeof ACCESS_RESTRICTIONS)[number];

export interface Maneuver {
  type: ManeuverType;
  /** English instruction. The app localizes from the structured fields instead. */
  text: string;
  /** Distance from this maneuver to the next one; 0 for `arrive`. */
  distanceM: number;
  /** Driving time from this maneuver to the next one; 0 for `arrive`. */
  durationS: number;
  /** Index into `Route.geometry`. Non-decreasing: a gate can share an index with a turn. */
  atIndex: number;
  /** For `roundabout`, the exit's direction relative to the approach. For `uTurn`, its side. */
  direction: TurnDirection;
  /** Kind of the way that follows the maneuver. */
  wayKind: WayKind;
  /**
   * Name or road number of the way that follows the maneuver; for a ramp, of the road after it.
   * Omitted for a turn or fork that stays on the same road.
   */
  wayName?: string;
  /** Set for `roundabout`; counts from 1. */
  exitNumber?: number;
  /** Set for `roundabout`; true in left-hand traffic. */
  isClockwise?: boolean;
  /** Set for `restrictedAccess`. */
  restriction?: AccessRestriction;
}

/** A section of `Route.geometry`; both indices are inclusive. */
export interface GeometryRange {
  startIndex: number;
  endIndex: number;
}

export interface Route {
  /** At least two positions, from the snapped origin to the access point. */
  geometry: Position[];
  /** Starts with `depart` and ends with `arrive`. */
  maneuvers: Maneuver[];
  distanceM: number;
  /** Driving time without penalties. */
  durationS: number;
  /** The requested target, not the end of `geometry`. */
  targetLat: number;
  targetLon: number;
  /** Straight-line distance from the end of `geometry` to the target. */
  offNetworkDistanceM: number;
  unpavedRanges: GeometryRange[];
  restrictedRanges: GeometryRange[];
}

export const ROUTING_ERROR_CODES = ['outside_coverage', 'no_road_data', 'no_route'] as const;
export type RoutingErrorCode = (typeof ROUTING_ERROR_CODES)[number];

/** A valid request that has no route. The message never contains coordinates. */
export class RoutingError extends Error {
  override readonly name = 'RoutingError';

  constructor(
    readonly code: RoutingErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface Router {
  /** Rejects with a `RoutingError` if no route exists, and with another error if the router fails. */
  getRoute(request: RouteRequest): Promise<Route>;
}
