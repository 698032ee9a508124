import { createPointIndex, getDistance, getSegments, type Point } from './planar';
import type { Way } from './terrain';

const TOLERANCE_M = 1e-4;

/** The same for points that differ only by rounding. */
export function getPointKey([x, y]: Point): string {
  return `${Math.round(x * 100)},${Math.round(y * 100)}`;
}

/** Gives each way a vertex wherever another way ends on it, or one of `extraPoints` lies on it. */
export function insertJunctions(ways: Way[], extraPoints: Point[]): Way[] {
  const points = [...extraPoints, ...ways.flatMap(({ line }) => [line[0], line[line.length - 1]])];
  const index = createPointIndex(points);

  function findPointsOnSegment(start: Point, end: Point): Point[] {
    const [minX, maxX] = [start[0], end[0]].sort((left, right) => left - right);
    const [minY, maxY] = [start[1], end[1]].sort((left, right) => left - right);
    const getDetour = (point: Point): number =>
      getDistance(start, point) + getDistance(point, end) - getDistance(start, end);
    return index
      .search(minX - TOLERANCE_M, minY - TOLERANCE_M, maxX + TOLERANCE_M, maxY + TOLERANCE_M)
      .map((pointIndex) => points[pointIndex])
      .filter((point) => getDetour(point) < TOLERANCE_M)
      .sort((left, right) => getDistance(start, left) - getDistance(start, right));
  }

  return ways.map(({ line, tags }) => {
    const vertices = getSegments(line).flatMap(([start, end]) => [
      start,
      ...findPointsOnSegment(start, end),
      end,
    ]);
    const isNew = (point: Point, position: number): boolean =>
      position === 0 || getPointKey(point) !== getPointKey(vertices[position - 1]);
    return { line: vertices.filter(isNew), tags };
  });
}

/** The ways that can be reached from the first one. */
export function getConnectedWays(ways: Way[]): Way[] {
  const waysByPoint = new Map<string, Way[]>();
  for (const way of ways) {
    for (const key of way.line.map(getPointKey)) {
      waysByPoint.set(key, [...(waysByPoint.get(key) ?? []), way]);
    }
  }
  // A Set's iterator also visits the ways that are added during the loop.
  const connectedWays = new Set([ways[0]]);
  for (const way of connectedWays) {
    for (const point of way.line) {
      waysByPoint.get(getPointKey(point))?.forEach((neighbor) => connectedWays.add(neighbor));
    }
  }
  return [...connectedWays];
}
