import type { WayType } from '../format/header.js';
import { getTargetBit } from '../format/pageSchemas.js';
import { getDistanceM } from '../geometry.js';
import type { LatLon, RouteRequest } from '../route.js';
import { getEdgeFraction } from '../storage/edgeGeometry.js';
import { getEdgeLinks, type Link, orientFraction } from '../storage/links.js';
import type { ProfileData, RegionData } from '../storage/regionData.js';
import {
  type Candidate,
  findCandidates,
  getOffNetworkCost,
  isSameAccessPoint,
  isStoppingAllowed,
  MAX_SNAP_DISTANCE_M,
} from './candidates.js';
import { createLocalPlane, toPlanePoint } from './localPlane.js';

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
    getPenaltyM: (_edge, wayType, projection) =>
      excludedPoints.some((point) => isSameAccessPoint(point, projection))
        ? Infinity
        : getStoppingPenaltyM(wayType),
  });
  return candidates.flatMap((candidate) => createTargets(data, candidate));
}

function getMaxDistanceM(to: LatLon, excludedAccessPoints: LatLon[]): number {
  const nearestExcludedM = Math.min(
    ...excludedAccessPoints.map((point) => getDistanceM(point, to)),
  );
  return Math.min(MAX_SNAP_DISTANCE_M, nearestExcludedM + MAX_ALTERNATIVE_EXTRA_DISTANCE_M);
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
