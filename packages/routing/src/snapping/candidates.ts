import { COST_PER_SECOND } from '../format/costs.js';
import type { WayType } from '../format/header.js';
import type { Box } from '../storage/polylineSection.js';
import type { ProfileData, RegionData } from '../storage/regionData.js';
import {
  getBoxAround,
  getSeparationM,
  type LocalPlane,
  type PlanePoint,
  projectCenter,
  type Projection,
} from './localPlane.js';
import { crossesObstacle, findObstacles, type Obstacle } from './obstacles.js';
import { getVisibleBox } from './visibleBox.js';

/** A position on an edge at which a route could start or end. */
export interface Candidate {
  edge: number;
  projection: Projection;
  /** The off-network distance plus penalties, in meters. */
  scoreM: number;
  /** Whether the edge is connected to a main network. Other candidates may still have a route. */
  isConnected: boolean;
}

export interface CandidateQuery {
  plane: LocalPlane;
  maxDistanceM: number;
  /** The bit of an edge's `connectivity` that makes it connected. */
  connectivityBit: number;
  /** Candidates may score this much worse than the best connected one. */
  scoreMarginM: number;
  maxConnectedCount: number;
  /** Obstacles do not count for a candidate that is nearer than this. */
  minObstacleDistanceM: number;
  /** At least 0. `Infinity` rejects the position. */
  getPenaltyM(edge: number, wayType: WayType, projection: Projection): number;
}

interface Selection {
  candidates: Candidate[];
  /** No candidate with a higher score is needed. `Infinity` until a connected one is found. */
  maxScoreM: number;
}

export const MAX_SNAP_DISTANCE_M = 5000;
/** Exceeds every off-network distance, so a penalized candidate scores worse than all others. */
export const LAST_RESORT_PENALTY_M = MAX_SNAP_DISTANCE_M + 1000;

/** The crew carries a basket, so 100 m on foot weigh as much as a detour of about 5 km. */
const OFF_NETWORK_COST_PER_M = 4 * COST_PER_SECOND;
const ACCESS_POINT_RADIUS_M = 100;
const INITIAL_RADIUS_M = 120;
const RADIUS_GROWTH_FACTOR = 2;

export function getOffNetworkCost(candidate: Candidate): number {
  return Math.round(candidate.scoreM * OFF_NETWORK_COST_PER_M);
}

export function isSameAccessPoint(first: PlanePoint, second: PlanePoint): boolean {
  return getSeparationM(first, second) < ACCESS_POINT_RADIUS_M;
}

/** Whether a vehicle may stop on the way and the crew can leave it on foot. */
export function isStoppingAllowed({ roadClass, isRamp, isBridgeOrTunnel }: WayType): boolean {
  const isThroughRoad = roadClass === 'motorway' || roadClass === 'trunk' || roadClass === 'ferry';
  return !isThroughRoad && !isRamp && !isBridgeOrTunnel;
}

/**
 * Widens the search until no edge outside its radius can be among the best candidates. Edges behind
 * an obstacle count only if no connected edge is in front of one.
 */
export function findCandidates(
  data: RegionData,
  profile: ProfileData,
  query: CandidateQuery,
): Candidate[] {
  const { plane, maxDistanceM } = query;
  let obstacles: Obstacle[] = [];
  let lastResort: Selection = { candidates: [], maxScoreM: Infinity };
  let isLastResortComplete = false;
  for (let radiusM = Math.min(INITIAL_RADIUS_M, maxDistanceM); ;) {
    // Once the best edges behind the obstacles are known, the search skips the area behind them.
    const box = isLastResortComplete
      ? getVisibleBox(plane, obstacles, radiusM)
      : getBoxAround(plane, radiusM);
    const candidates = scoreEdges(data, profile, query, radiusM, box);
    if (candidates.length > 0) obstacles = findObstacles(data.lines, plane, radiusM, box);
    const isObstructed = ({ projection }: Candidate): boolean =>
      projection.distanceM >= query.minObstacleDistanceM && crossesObstacle(obstacles, projection);
    const best = selectBest(query, candidates, (candidate) => !isObstructed(candidate));
    const hasConnected = best.maxScoreM < Infinity;
    if (!hasConnected && !isLastResortComplete) {
      lastResort = selectBest(query, candidates, isObstructed);
      isLastResortComplete = lastResort.maxScoreM <= radiusM;
    }
    if (best.maxScoreM <= radiusM || radiusM >= maxDistanceM) {
      return hasConnected
        ? best.candidates
        : [...best.candidates, ...lastResort.candidates.map(addLastResortPenalty)];
    }
    radiusM = Math.min(radiusM * RADIUS_GROWTH_FACTOR, best.maxScoreM, maxDistanceM);
  }
}

function addLastResortPenalty(candidate: Candidate): Candidate {
  return { ...candidate, scoreM: candidate.scoreM + LAST_RESORT_PENALTY_M };
}

/** The profile's edges in `box` and within `radiusM`, best score first. */
function scoreEdges(
  data: RegionData,
  { costsPerM }: ProfileData,
  query: CandidateQuery,
  radiusM: number,
  box: Box,
): Candidate[] {
  const candidates: Candidate[] = [];
  data.edges.visitPolylines(box, (page, index, edge) => {
    const wayType = page.types[index];
    if (costsPerM[wayType] === Infinity) return;
    const isConnected = (page.connectivity[index] & query.connectivityBit) !== 0;
    for (const projection of projectCenter(query.plane, data.edges.getCoordinates(edge), radiusM)) {
      const penaltyM = query.getPenaltyM(edge, data.header.wayTypes[wayType], projection);
      const scoreM = projection.distanceM + penaltyM;
      if (scoreM < Infinity) candidates.push({ edge, projection, scoreM, isConnected });
    }
  });
  return candidates.sort(
    (first, second) => first.scoreM - second.scoreM || first.edge - second.edge,
  );
}

function selectBest(
  query: CandidateQuery,
  sortedCandidates: Candidate[],
  isAccepted: (candidate: Candidate) => boolean,
): Selection {
  const candidates: Candidate[] = [];
  const bestByEdge = new Map<number, Candidate>();
  let maxScoreM = Infinity;
  let connectedCount = 0;
  for (const candidate of sortedCandidates) {
    if (candidate.scoreM > maxScoreM) break;
    // A winding way has several nearest points in a row, which are all the same way in.
    const best = bestByEdge.get(candidate.edge);
    if (best && isSameAccessPoint(best.projection, candidate.projection)) continue;
    if (!isAccepted(candidate)) continue;
    if (!best) bestByEdge.set(candidate.edge, candidate);
    candidates.push(candidate);
    if (!candidate.isConnected) continue;
    const isFull = ++connectedCount >= query.maxConnectedCount;
    maxScoreM = Math.min(maxScoreM, candidate.scoreM + (isFull ? 0 : query.scoreMarginM));
  }
  return { candidates, maxScoreM };
}
