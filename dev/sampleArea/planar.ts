import Flatbush from 'flatbush';

/** Plane geometry for the generator. Points are meters east and north of the area's center. */

export type Point = [x: number, y: number];
export type Line = Point[];
/** The last point connects to the first one, and does not repeat it. */
export type Polygon = Point[];

export interface Crossing {
  point: Point;
  /** Segment index plus the fraction of that segment, on each of the two lines. */
  firstOffset: number;
  secondOffset: number;
}

const VERTEX_SPACING_M = 30;

export function getDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.sqrt((x2 - x1) ** 2 + (y2 - y1) ** 2);
}

/** Counterclockwise from east, in radians. */
export function getAngle([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.atan2(y2 - y1, x2 - x1);
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function interpolatePoint([x1, y1]: Point, [x2, y2]: Point, fraction: number): Point {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

export function getSegments(line: Line): [Point, Point][] {
  return line.slice(1).map((end, index) => [line[index], end]);
}

export function closeRing(polygon: Polygon): Line {
  return [...polygon, polygon[0]];
}

export function getArea(polygon: Polygon): number {
  const crossProducts = getSegments(closeRing(polygon)).map(([a, b]) => a[0] * b[1] - b[0] * a[1]);
  return Math.abs(crossProducts.reduce((sum, product) => sum + product)) / 2;
}

export function getVertexMean(polygon: Polygon): Point {
  const [x, y] = polygon.reduce((sum, point) => [sum[0] + point[0], sum[1] + point[1]]);
  return [x / polygon.length, y / polygon.length];
}

export function createPointIndex(points: Point[]): Flatbush {
  const index = new Flatbush(points.length);
  for (const [x, y] of points) index.add(x, y);
  index.finish();
  return index;
}

/** Returns a function that tells whether any vertex of `lines` is within a distance of a point. */
export function createProximityTest(lines: Line[]): (point: Point, distanceM: number) => boolean {
  const index = createPointIndex(lines.flat());
  return ([x, y], distanceM) => index.neighbors(x, y, 1, distanceM).length > 0;
}

export function isInPolygon([x, y]: Point, polygon: Polygon): boolean {
  const crossedEdges = getSegments(closeRing(polygon)).filter(
    ([a, b]) => a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0]),
  );
  return crossedEdges.length % 2 === 1;
}

/** Adds vertices until no segment is longer than `spacing`. */
export function densifyLine(line: Line, spacing = VERTEX_SPACING_M): Line {
  const points = getSegments(line).flatMap(([start, end]) => {
    const stepCount = Math.ceil(getDistance(start, end) / spacing);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoint(start, end, step / stepCount),
    );
  });
  return [...points, line[line.length - 1]];
}

/** A Catmull-Rom spline through the control points. */
export function createSpline(controlPoints: Line, spacing = VERTEX_SPACING_M): Line {
  const points = getSegments(controlPoints).flatMap(([start, end], index) => {
    const before = controlPoints[index - 1] ?? start;
    const after = controlPoints[index + 2] ?? end;
    const stepCount = Math.ceil(getDistance(start, end) / spacing);
    return Array.from({ length: stepCount }, (_, step): Point => {
      const t = step / stepCount;
      const getCoordinate = (axis: 0 | 1): number => {
        const [a, b, c, d] = [before[axis], start[axis], end[axis], after[axis]];
        const cubic = 3 * (b - c) + d - a;
        return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * cubic))) / 2;
      };
      return [getCoordinate(0), getCoordinate(1)];
    });
  });
  return [...points, controlPoints[controlPoints.length - 1]];
}

/** Moves each vertex to the left of the line; a negative offset moves it to the right. */
export function offsetLine(line: Line, getOffset: (point: Point, index: number) => number): Line {
  return line.map((point, index) => {
    const angle = getAngle(line[index - 1] ?? point, line[index + 1] ?? point);
    return movePoint(point, angle + Math.PI / 2, getOffset(point, index));
  });
}

/** In order along `firstLine`. */
export function findCrossings(firstLine: Line, secondLine: Line): Crossing[] {
  const crossings: Crossing[] = [];
  const secondSegments = getSegments(secondLine);
  getSegments(firstLine).forEach(([a, b], firstIndex) => {
    secondSegments.forEach(([c, d], secondIndex) => {
      const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
      const first = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant;
      const second = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant;
      if (first >= 0 && first < 1 && second >= 0 && second < 1) {
        crossings.push({
          point: interpolatePoint(a, b, first),
          firstOffset: firstIndex + first,
          secondOffset: secondIndex + second,
        });
      }
    });
  });
  return crossings.sort((left, right) => left.firstOffset - right.firstOffset);
}

/** Splits a line into the longest runs of segments whose midpoints have the same class. */
export function splitLineByClass<Class>(
  line: Line,
  getClass: (midpoint: Point) => Class,
): { line: Line; lineClass: Class }[] {
  const runs: { line: Line; lineClass: Class }[] = [];
  for (const [start, end] of getSegments(line)) {
    const lineClass = getClass(interpolatePoint(start, end, 0.5));
    const currentRun = runs.at(-1);
    if (currentRun && currentRun.lineClass === lineClass) currentRun.line.push(end);
    else runs.push({ line: [start, end], lineClass });
  }
  return runs;
}
