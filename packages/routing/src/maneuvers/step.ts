import type { Access, WayType } from '../format/header.js';
import type { AccessRestriction, Maneuver, Position, TurnDirection, WayKind } from '../route.js';
import type { Link } from '../storage/links.js';

/** A leg of a route, with its position in the route's geometry, distance and time. */
export interface Step {
  link: Link;
  startIndex: number;
  endIndex: number;
  startDistanceM: number;
  startTimeS: number;
}

export interface Itinerary {
  steps: Step[];
  geometry: Position[];
  distanceM: number;
  durationS: number;
  /** Whether the route starts against the vehicle's heading. */
  requiresUTurn: boolean;
}

/** The part of a maneuver that says what to do. */
export type Action = Pick<
  Maneuver,
  'type' | 'direction' | 'exitNumber' | 'isClockwise' | 'restriction'
>;

export const MAX_STRAIGHT_ANGLE_DEG = 20;
export const MAX_SLIGHT_ANGLE_DEG = 50;
const MAX_REGULAR_ANGLE_DEG = 130;

/** `angleDeg` is positive to the right. */
export function getTurnDirection(angleDeg: number): TurnDirection {
  const sizeDeg = Math.abs(angleDeg);
  if (sizeDeg <= MAX_STRAIGHT_ANGLE_DEG) return 'straight';
  if (sizeDeg <= MAX_SLIGHT_ANGLE_DEG) return angleDeg > 0 ? 'slightRight' : 'slightLeft';
  if (sizeDeg <= MAX_REGULAR_ANGLE_DEG) return angleDeg > 0 ? 'right' : 'left';
  return angleDeg > 0 ? 'sharpRight' : 'sharpLeft';
}

export function getWayKind({ roadClass }: WayType): WayKind {
  switch (roadClass) {
    case 'motorway':
    case 'service':
    case 'track':
    case 'ferry':
      return roadClass;
    default:
      return 'road';
  }
}

export function getRestriction(access: Access): AccessRestriction | undefined {
  return access === 'open' || access === 'closed' ? undefined : access;
}

export function isLeftHandTraffic(link: Link): boolean {
  return link.page.drivingSide === 1;
}

/** A U-turn crosses the opposite lane. */
export function createUTurn(link: Link): Action {
  return { type: 'uTurn', direction: isLeftHandTraffic(link) ? 'right' : 'left' };
}
