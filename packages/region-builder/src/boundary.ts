import { readFileSync } from 'node:fs';

import type { BoundingBox, Position } from '@downwind/routing';
import { type Polygon, UNITS_PER_DEGREE } from '@downwind/routing/format';
import { z } from 'zod';

import { BuildError } from './buildError.js';
import type { RoadGraph } from './graph/roadGraph.js';

/** A balloon can land beside the outermost road. */
const DATA_MARGIN_DEG = 0.01;

const positionSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([lon, lat]): Position => [lon, lat]);
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)));
const polygonSchema = z.array(ringSchema).min(1);
const geometrySchema = z.union([
  z
    .object({ type: z.literal('Polygon'), coordinates: polygonSchema })
    .transform(({ coordinates }) => [coordinates]),
  z
    .object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) })
    .transform(({ coordinates }) => coordinates),
]);
const featureSchema = z.object({ geometry: geometrySchema }).transform(({ geometry }) => geometry);
const boundarySchema = z.union([
  geometrySchema,
  featureSchema,
  z
    .object({ features: z.array(featureSchema).min(1) })
    .transform(({ features }) => features.flat()),
]);

/** Reads a GeoJSON polygon or multipolygon, bare or in a feature or a feature collection. */
export function readBoundary(path: string): Polygon[] {
  const text = new TextDecoder().decode(readFileSync(path));
  try {
    return boundarySchema.parse(JSON.parse(text));
  } catch (error) {
    const reason =
      error instanceof SyntaxError
        ? `Invalid JSON: ${error.message.replace(/\s+/g, ' ')}`
        : 'Not a GeoJSON Polygon or MultiPolygon with closed rings of numeric [lon, lat] pairs';
    throw new BuildError(`${path}: ${reason}`, { cause: error });
  }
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
