import type { WayType } from '../format/header.js';
import { getTargetBit } from '../format/pageSchemas.js';
import { getDistanceM, getTurnAngleDeg, RADIANS_PER_DEGREE } from '../geometry.js';
import type { LatLon, RouteRequest } from '../route.js';
import { getEdgeFraction } from '../storage/edgeGeometry.js';
import { getEdgeLinks, getNodeLinks, type Link, orientFraction } from '../storage/links.js';
import type { ProfileData, RegionData } from '../storage/regionData.js';
import {
  type Candidate,
  findCandidates,
  getOffNetworkCost,
  isSameAccessPoint,
  isStoppingAllowed,
  MAX_SNAP_DISTANCE_M,
} from './candidates.js';
import { createLocalPlane, type Projection, toPlanePoint } from './localPlane.js';

/** An access point, approached in one direction. */
export interface Target {
  link: Link;
  tailNode: number;
  fraction: number;
  /** The cost of the walk from the access point to the balloon. */
  cost: number;
}

export interface TargetLimits {
  scoreMarginM: number;
  maxConnectedCount: number;
}

export const NEAREST_TARGETS: TargetLimits = { scoreMarginM: 200, maxConnectedCount: 10 };
export const ALL_TARGETS: TargetLimits = { scoreMarginM: Infinity, maxConnectedCount: Infinity };

const PRIVATE_PENALTY_M = 60;
const RESTRICTED_PENALTY_M = 5;
const DRIVEWAY_PENALTY_M = 15;
/** An access point that is this much farther than the excluded ones leads to another field. */
const MAX_ALTERNATIVE_EXTRA_DISTANCE_M = 1000;
const MAX_APPROACH_ANGLE_DEG = 85;
/** A route enters its last link by this much, so that it never ends on the way before it. */
const MIN_LAST_LEG_M = 3;

export function findTargets(
  data: RegionData,
  profile: ProfileData,
  { to, excludedAccessPoints = [] }: RouteRequest,
  limits: TargetLimits,
): Target[] {
  const plane = createLocalPlane(to);
  const excludedPoints = excludedAccessPoints.map((point) => toPlanePoint(plane, point));
  const candidates = findCandidates(data, profile, {
    plane,
    maxDistanceM: getMaxDistanceM(to, excludedAccessPoints),
    connectivityBit: getTargetBit(profile.profileIndex),
    scoreMarginM: limits.scoreMarginM,
    maxConnectedCount: limits.maxConnectedCount,
    minObstacleDistanceM: 0,
    getPenaltyM(edge, wayType, projection) {
      const isExcluded =
        excludedPoints.length > 0 &&
        (excludedPoints.some((point) => isSameAccessPoint(point, projection)) ||
          isEnRoute(data, profile, edge, projection));
      return isExcluded ? Infinity : getStoppingPenaltyM(wayType);
    },
  });
  return candidates.flatMap((candidate) => createTargets(data, candidate));
}

function getMaxDistanceM(to: LatLon, excludedAccessPoints: LatLon[]): number {
  const nearestExcludedM = Math.min(
    ...excludedAccessPoints.map((point) => getDistanceM(point, to)),
  );
  return Math.min(MAX_SNAP_DISTANCE_M, nearestExcludedM + MAX_ALTERNATIVE_EXTRA_DISTANCE_M);
}

/**
 * Whether the position is a junction from which a way leads on toward the balloon. Stopping there
 * only shortens the route to another access point, so it is no alternative way in.
 */
function isEnRoute(
  data: RegionData,
  profile: ProfileData,
  edge: number,
  projection: Projection,
): boolean {
  const { segmentIndex, segmentFraction, eastM, northM } = projection;
  const isAtStart = segmentIndex === 0 && segmentFraction === 0;
  if (!isAtStart && segmentFraction < 1) return false;
  const node = getEdgeLinks(data, edge)[isAtStart ? 1 : 0].headNode;
  const balloonBearingDeg = Math.atan2(-eastM, -northM) / RADIANS_PER_DEGREE;
  return getNodeLinks(data, node).some(
    ({ wayType, bearingDeg }) =>
      wayType.costsPerM[profile.profileIndex] !== null &&
      Math.abs(getTurnAngleDeg(balloonBearingDeg, bearingDeg)) < MAX_APPROACH_ANGLE_DEG,
  );
}

function getStoppingPenaltyM(wayType: WayType): number {
  if (!isStoppingAllowed(wayType)) return Infinity;
  if (wayType.access === 'private') return PRIVATE_PENALTY_M;
  if (wayType.isDriveway) return DRIVEWAY_PENALTY_M;
  return wayType.access === 'open' ? 0 : RESTRICTED_PENALTY_M;
}

function createTargets(data: RegionData, candidate: Candidate): Target[] {
  const { edge, projection } = candidate;
  const { segmentIndex, segmentFraction } = projection;
  const fraction = getEdgeFraction(data.edges, edge, segmentIndex, segmentFraction);
  const links = getEdgeLinks(data, edge);
  return links
    .map((link, index) => ({
      link,
      tailNode: links[1 - index].headNode,
      fraction: Math.max(
        orientFraction(link.directedEdge, fraction),
        Math.min(0.5, MIN_LAST_LEG_M / link.lengthM),
      ),
      cost: getOffNetworkCost(candidate),
    }))
    .filter((target) => target.link.wayType.access !== 'closed');
}
