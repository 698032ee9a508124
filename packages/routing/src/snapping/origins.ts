import { getOriginBit } from '../format/pageSchemas.js';
import { getTurnAngleDeg } from '../geometry.js';
import type { RouteOrigin } from '../route.js';
import { MID_ROAD_U_TURN_COST } from '../search/turnCosts.js';
import { getEdgeFraction } from '../storage/edgeGeometry.js';
import { getEdgeLinks, isReversed, type Link, orientFraction } from '../storage/links.js';
import type { ProfileData, RegionData } from '../storage/regionData.js';
import {
  findCandidates,
  getOffNetworkCost,
  isStoppingAllowed,
  LAST_RESORT_PENALTY_M,
  MAX_SNAP_DISTANCE_M,
} from './candidates.js';
import { createLocalPlane, getSegmentBearingDeg, type Projection } from './localPlane.js';

/** A position and direction in which a route can start. */
export interface Origin {
  link: Link;
  fraction: number;
  cost: number;
  /** Whether the vehicle is driving on the edge, so that its heading applies. */
  hasHeading: boolean;
  requiresUTurn: boolean;
}

/** A vehicle this near to a way may be on it, given the error of GPS and of the map. */
const ON_WAY_DISTANCE_M = 50;
/** A way at a right angle to the heading counts as this much farther away. */
const RIGHT_ANGLE_PENALTY_M = 20;
const MIN_REVERSAL_ANGLE_DEG = 110;
/** The vehicle is on one way; only the ties at a junction are alternatives. */
const SCORE_MARGIN_M = 0.5;

export function findOrigins(data: RegionData, profile: ProfileData, from: RouteOrigin): Origin[] {
  const plane = createLocalPlane(from);

  /** The open directions of an edge, with their deviation from the heading if that applies. */
  function getDirections(edge: number, projection: Projection): [Link, number | undefined][] {
    const links = getEdgeLinks(data, edge).filter((link) => link.wayType.access !== 'closed');
    const { headingDeg } = from;
    if (headingDeg === undefined || projection.distanceM > ON_WAY_DISTANCE_M) {
      return links.map((link) => [link, undefined]);
    }
    const coordinates = data.edges.getCoordinates(edge);
    const bearingDeg = getSegmentBearingDeg(plane, coordinates, projection.segmentIndex);
    const deviationDeg = Math.abs(getTurnAngleDeg(headingDeg, bearingDeg));
    return links.map((link) => [
      link,
      isReversed(link.directedEdge) ? 180 - deviationDeg : deviationDeg,
    ]);
  }

  function getHeadingPenaltyM(edge: number, projection: Projection): number {
    if (from.headingDeg === undefined) return 0;
    const deviationsDeg =
      projection.distanceM > ON_WAY_DISTANCE_M
        ? [180]
        : getDirections(edge, projection).map(([, deviationDeg]) => deviationDeg ?? 0);
    return (Math.min(...deviationsDeg) / 90) * RIGHT_ANGLE_PENALTY_M;
  }

  const candidates = findCandidates(data, profile, {
    plane,
    maxDistanceM: MAX_SNAP_DISTANCE_M,
    connectivityBit: getOriginBit(profile.profileIndex),
    scoreMarginM: SCORE_MARGIN_M,
    maxConnectedCount: Infinity,
    minObstacleDistanceM: ON_WAY_DISTANCE_M,
    getPenaltyM: (edge, wayType, projection) =>
      projection.distanceM > ON_WAY_DISTANCE_M && !isStoppingAllowed(wayType)
        ? LAST_RESORT_PENALTY_M
        : getHeadingPenaltyM(edge, projection),
  });

  return candidates.flatMap((candidate) => {
    const { edge, projection } = candidate;
    const { segmentIndex, segmentFraction } = projection;
    const fraction = getEdgeFraction(data.edges, edge, segmentIndex, segmentFraction);
    const directions = getDirections(edge, projection);
    return directions.map(([link, deviationDeg]) => {
      // Against a one-way, the heading or the map is wrong, and a U-turn would be dangerous advice.
      const requiresUTurn = directions.length > 1 && (deviationDeg ?? 0) >= MIN_REVERSAL_ANGLE_DEG;
      return {
        link,
        fraction: orientFraction(link.directedEdge, fraction),
        cost: getOffNetworkCost(candidate) + (requiresUTurn ? MID_ROAD_U_TURN_COST : 0),
        hasHeading: deviationDeg !== undefined,
        requiresUTurn,
      };
    });
  });
}
