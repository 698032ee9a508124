import type { LatLon } from '../route.js';
import { getEdgeFraction } from '../storage/edgeGeometry.js';
import { getEdge, orientFraction } from '../storage/links.js';
import type { PolylineSection } from '../storage/polylineSection.js';
import { createLocalPlane, getBoxAround, projectCenter, type Projection } from './localPlane.js';

/** The blocked fractions of each edge's geometry. */
export type RoadBlocks = Map<number, number[]>;

/** A point farther than this from every way blocks nothing. */
const MAX_BLOCK_DISTANCE_M = 25;
/** A point on a junction is equally near to all of its edges, and blocks them all. */
const TIE_DISTANCE_M = 0.2;

export function findRoadBlocks(edges: PolylineSection, blockedPoints: LatLon[]): RoadBlocks {
  const blocks: RoadBlocks = new Map();
  for (const point of blockedPoints) {
    for (const [edge, { segmentIndex, segmentFraction }] of findNearestEdges(edges, point)) {
      const fraction = getEdgeFraction(edges, edge, segmentIndex, segmentFraction);
      blocks.set(edge, [...(blocks.get(edge) ?? []), fraction]);
    }
  }
  return blocks;
}

/** Whether a block lies on the directed edge between two fractions of its length, inclusive. */
export function isBlocked(
  blocks: RoadBlocks,
  directedEdge: number,
  startFraction: number,
  endFraction: number,
): boolean {
  const fractions = blocks.get(getEdge(directedEdge));
  if (fractions === undefined) return false;
  return fractions
    .map((fraction) => orientFraction(directedEdge, fraction))
    .some((fraction) => fraction >= startFraction && fraction <= endFraction);
}

function findNearestEdges(edges: PolylineSection, point: LatLon): [number, Projection][] {
  const plane = createLocalPlane(point);
  const matches: [number, Projection][] = [];
  edges.visitPolylines(getBoxAround(plane, MAX_BLOCK_DISTANCE_M), (_page, _index, edge) => {
    for (const projection of projectCenter(
      plane,
      edges.getCoordinates(edge),
      MAX_BLOCK_DISTANCE_M,
    )) {
      matches.push([edge, projection]);
    }
  });
  const minDistanceM = Math.min(...matches.map(([, projection]) => projection.distanceM));
  return matches.filter(([, projection]) => projection.distanceM <= minDistanceM + TIE_DISTANCE_M);
}
