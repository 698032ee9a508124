import { readFileSync } from 'node:fs';

import type { BoundingBox, Position } from '@downwind/routing';
import { type Polygon, UNITS_PER_DEGREE } from '@downwind/routing/format';
import { z } from 'zod';

import { BuildError } from './buildError.js';
import type { RoadGraph } from './graph/roadGraph.js';

/** A balloon can land beside the outermost road. */
const DATA_MARGIN_DEG = 0.01;

const LON_ERROR = 'expected a longitude from -180 to 180, in WGS 84';
const LAT_ERROR = 'expected a latitude from -90 to 90, in WGS 84';

const positionSchema = z
  .tuple([z.number(LON_ERROR).min(-180).max(180), z.number(LAT_ERROR).min(-90).max(90)], z.number())
  .transform(([lon, lat]): Position => [lon, lat]);
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'the ring is not closed');
const polygonSchema = z.array(ringSchema).min(1);

/** Yields the polygons. Exports of an administrative boundary also have its capital as a point. */
const geoJsonSchema: z.ZodType<Polygon[]> = z.lazy(() =>
  z.discriminatedUnion('type', [
    z
      .object({ type: z.literal('Polygon'), coordinates: polygonSchema })
      .transform(({ coordinates }) => [coordinates]),
    z
      .object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) })
      .transform(({ coordinates }) => coordinates),
    z.object({ type: z.literal('Point') }).transform(() => []),
    z
      .object({ type: z.literal('GeometryCollection'), geometries: z.array(geoJsonSchema) })
      .transform(({ geometries }) => geometries.flat()),
    z
      .object({ type: z.literal('Feature'), geometry: geoJsonSchema })
      .transform(({ geometry }) => geometry),
    z
      .object({ type: z.literal('FeatureCollection'), features: z.array(geoJsonSchema) })
      .transform(({ features }) => features.flat()),
  ]),
);
const boundarySchema = geoJsonSchema.refine(({ length }) => length > 0, 'it has no polygon');

/** Reads the polygons and multipolygons of a GeoJSON file, bare or in features and collections. */
export function readBoundary(path: string): Polygon[] {
  const result = boundarySchema.safeParse(readJson(path));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const location = issue.path.length > 0 ? `${issue.path.join('.')}: ` : '';
  throw new BuildError(
    `${path}: Not a GeoJSON Polygon or MultiPolygon: ${location}${issue.message}`,
  );
}

function readJson(path: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    // A syntax error quotes the file, which may be binary.
    const reason = error.message.replace(/[\s\p{Cc}]+/gu, ' ');
    const summary = error instanceof SyntaxError ? 'Invalid JSON, expected GeoJSON' : 'Unreadable';
    throw new BuildError(`${path}: ${summary}: ${reason}`, { cause: error });
  }
}

/** A package whose boundary misses its roads would answer no request. `path` is its source. */
export function assertOverlap(path: string, boundaryBox: BoundingBox, graphBox: BoundingBox): void {
  const [west, south, east, north] = boundaryBox;
  const [graphWest, graphSouth, graphEast, graphNorth] = graphBox;
  if (west < graphEast && east > graphWest && south < graphNorth && north > graphSouth) return;
  throw new BuildError(
    `${path}: The boundary (${formatBox(boundaryBox)}) does not overlap the roads (${formatBox(graphBox)})`,
  );
}

function formatBox(box: BoundingBox): string {
  const [west, south, east, north] = box.map((degrees) => degrees.toFixed(2));
  return `lon ${west} to ${east}, lat ${south} to ${north}`;
}

export function createRectangle([west, south, east, north]: BoundingBox): Polygon {
  const corners: Position[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return [[...corners, corners[0]]];
}

export function getBoundaryBox(boundary: Polygon[]): BoundingBox {
  const positions = boundary.flatMap(([outerRing]) => outerRing);
  const [west, east] = getRange(positions.map(([lon]) => lon));
  const [south, north] = getRange(positions.map(([, lat]) => lat));
  return [west, south, east, north];
}

export function getGraphBox(graph: RoadGraph): BoundingBox {
  const [west, east] = getRange(graph.xs).map((x) => x / UNITS_PER_DEGREE);
  const [south, north] = getRange(graph.ys).map((y) => y / UNITS_PER_DEGREE);
  const margin = DATA_MARGIN_DEG;
  return [west - margin, south - margin, east + margin, north + margin];
}

function getRange(values: Iterable<number>): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return [min, max];
}
