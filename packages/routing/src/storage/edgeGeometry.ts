import { UNITS_PER_DEGREE } from '../format/layout.js';
import { RADIANS_PER_DEGREE } from '../geometry.js';
import type { Position } from '../route.js';
import { getEdge, isReversed, orientFraction } from './links.js';
import type { PolylineSection } from './polylineSection.js';

/** The fraction of the polyline's length at each of its points. */
function getPointFractions(geometry: Position[]): number[] {
  const lonScale = Math.cos(geometry[0][1] * RADIANS_PER_DEGREE);
  const offsets = [0];
  let length = 0;
  for (let index = 1; index < geometry.length; index++) {
    const east = (geometry[index][0] - geometry[index - 1][0]) * lonScale;
    const north = geometry[index][1] - geometry[index - 1][1];
    length += Math.sqrt(east * east + north * north);
    offsets.push(length);
  }
  return offsets.map((offset, index) => (length > 0 ? offset / length : Math.min(index, 1)));
}

/** The fraction of the edge's length at `segmentFraction` of segment `segmentIndex`. */
export function getEdgeFraction(
  edges: PolylineSection,
  edge: number,
  segmentIndex: number,
  segmentFraction: number,
): number {
  const fractions = getPointFractions(edges.getGeometry(edge));
  return interpolate(fractions[segmentIndex], fractions[segmentIndex + 1], segmentFraction);
}

/** The part of a directed edge between two fractions of its length. At least two positions. */
export function sliceEdge(
  edges: PolylineSection,
  directedEdge: number,
  startFraction: number,
  endFraction: number,
): Position[] {
  const geometry = edges.getGeometry(getEdge(directedEdge));
  const fractions = getPointFractions(geometry);
  const start = orientFraction(directedEdge, startFraction);
  const end = orientFraction(directedEdge, endFraction);
  const interior = geometry.filter(
    (_, index) =>
      fractions[index] > Math.min(start, end) && fractions[index] < Math.max(start, end),
  );
  if (isReversed(directedEdge)) interior.reverse();
  return [
    getPositionAt(geometry, fractions, start),
    ...interior,
    getPositionAt(geometry, fractions, end),
  ];
}

/** Appends the points of a directed edge, except its first one, to `geometry`. */
export function appendEdge(
  edges: PolylineSection,
  directedEdge: number,
  geometry: Position[],
): void {
  const coordinates = edges.getCoordinates(getEdge(directedEdge));
  const step = isReversed(directedEdge) ? -2 : 2;
  let index = step > 0 ? 0 : coordinates.length - 2;
  for (let remainingCount = coordinates.length / 2 - 1; remainingCount > 0; remainingCount--) {
    index += step;
    geometry.push([
      coordinates[index] / UNITS_PER_DEGREE,
      coordinates[index + 1] / UNITS_PER_DEGREE,
    ]);
  }
}

function getPositionAt(geometry: Position[], fractions: number[], fraction: number): Position {
  let index = 1;
  while (index < geometry.length - 1 && fractions[index] < fraction) index++;
  const segmentLength = fractions[index] - fractions[index - 1];
  const ratio = segmentLength > 0 ? (fraction - fractions[index - 1]) / segmentLength : 0;
  const [from, to] = [geometry[index - 1], geometry[index]];
  return [
    roundCoordinate(interpolate(from[0], to[0], ratio)),
    roundCoordinate(interpolate(from[1], to[1], ratio)),
  ];
}

/** Exact at the ratios 0 and 1. */
function interpolate(from: number, to: number, ratio: number): number {
  return from * (1 - ratio) + to * ratio;
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}
