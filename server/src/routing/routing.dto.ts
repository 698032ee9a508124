import {
  ACCESS_RESTRICTIONS,
  MANEUVER_TYPES,
  MAX_BLOCKED_POINTS,
  MAX_EXCLUDED_ACCESS_POINTS,
  PROFILES,
  type Route,
  type RouteRequest,
  TURN_DIRECTIONS,
  WAY_KINDS,
} from '@downwind/routing';
import { z } from 'zod';
import { bearingSchema, latitudeSchema, longitudeSchema } from '../common/coordinates.dto.js';

// The engine rejects the poles.
const latLonSchema = z
  .object({ lat: z.number().gt(-90).lt(90), lon: longitudeSchema })
  .meta({ id: 'LatLon' });

export const routeRequestSchema = z
  .object({
    from: latLonSchema.extend({ headingDeg: bearingSchema.optional() }).meta({ id: 'RouteOrigin' }),
    to: latLonSchema,
    profile: z.enum(PROFILES),
    blockedPoints: z
      .array(latLonSchema)
      .max(MAX_BLOCKED_POINTS)
      .optional()
      .describe("Points of an earlier route's geometry that the route must not pass."),
    excludedAccessPoints: z
      .array(latLonSchema)
      .max(MAX_EXCLUDED_ACCESS_POINTS)
      .optional()
      .describe('Ends of earlier routes to the same target. The route ends elsewhere.'),
  })
  .meta({ id: 'RouteRequest' }) satisfies z.ZodType<RouteRequest>;

const indexSchema = z.int32().min(0);

const maneuverSchema = z
  .object({
    type: z.enum(MANEUVER_TYPES),
    text: z.string().describe('English instruction.'),
    distanceM: z.number().describe('To the next maneuver.'),
    durationS: z.number().describe('To the next maneuver.'),
    atIndex: indexSchema.describe('Index into the geometry.'),
    direction: z.enum(TURN_DIRECTIONS),
    wayKind: z.enum(WAY_KINDS),
    wayName: z.string().optional(),
    exitNumber: z.int32().min(1).optional(),
    isClockwise: z.boolean().optional(),
    restriction: z.enum(ACCESS_RESTRICTIONS).optional(),
  })
  .meta({ id: 'Maneuver' });

const geometryRangeSchema = z
  .object({ startIndex: indexSchema, endIndex: indexSchema })
  .meta({ id: 'GeometryRange', description: 'Both indices are inclusive.' });

export const routeSchema = z
  .object({
    geometry: z.array(z.tuple([longitudeSchema, latitudeSchema])).describe('[lon, lat] pairs.'),
    maneuvers: z.array(maneuverSchema),
    distanceM: z.number(),
    durationS: z.number(),
    targetLat: latitudeSchema,
    targetLon: longitudeSchema,
    offNetworkDistanceM: z.number().describe('From the end of the geometry to the target.'),
    unpavedRanges: z.array(geometryRangeSchema),
    restrictedRanges: z.array(geometryRangeSchema),
  })
  .meta({ id: 'Route' }) satisfies z.ZodType<Route>;
