import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  getTurnAngleDeg,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@downwind/routing';

import type { CameraMove, MapPadding } from '../../services/MapRenderer';

export type CameraTarget =
  /** Frames the points and the route, north up. */
  | { mode: 'fit'; points: readonly LatLon[] }
  | { mode: 'center'; point: LatLon; zoom?: number }
  /** Heading up and pitched, for driving. */
  | { mode: 'follow'; point: LatLon; headingDeg: number | null; speedMs: number | null }
  /** Heading up and flat, with both the crew and the balloon in view. */
  | { mode: 'walk'; point: LatLon; headingDeg: number | null; destination: LatLon };

export interface MapSize {
  width: number;
  height: number;
}

/** The interval between fixes, so that one glide ends as the next one starts. */
export const GLIDE_DURATION_MS = 1000;
const FIT_DURATION_MS = 600;

const TILE_SIZE = 512;
const MAX_MERCATOR_LAT = 85;
const DEFAULT_ZOOM = 13;
const MAX_FIT_ZOOM = 15.5;
const MAX_WALK_ZOOM = 17;
/** Room for the markers around framed points. The balloon extends upward from its position. */
const FIT_MARGIN: MapPadding = { top: 72, right: 44, bottom: 44, left: 44 };
const MIN_VISIBLE_SIZE = 64;

const FOLLOW_PITCH_DEG = 45;
const STANDSTILL_ZOOM = 16.4;
const HIGHWAY_ZOOM = 14.8;
const HIGHWAY_SPEED_MS = 30;
const VEHICLE_SCREEN_FRACTION = 0.75;
const MIN_VEHICLE_CLEARANCE = 72;

/** Web Mercator northing, with the equator at 0 and the world 1 high. */
function toMercatorY(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

function fromMercatorY(y: number): number {
  return Math.asin(Math.tanh(y * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** The southwest and northeast corners. Longitudes continue past 180° across the antimeridian. */
export function getCorners(points: readonly LatLon[]): [LatLon, LatLon] | [] {
  const [firstPoint] = points;
  if (!firstPoint) return [];
  const southwest = { lat: firstPoint.lat, lon: firstPoint.lon };
  const northeast = { ...southwest };
  for (const point of points) {
    const lon = firstPoint.lon + getTurnAngleDeg(firstPoint.lon, point.lon);
    southwest.lat = Math.min(southwest.lat, point.lat);
    southwest.lon = Math.min(southwest.lon, lon);
    northeast.lat = Math.max(northeast.lat, point.lat);
    northeast.lon = Math.max(northeast.lon, lon);
  }
  return [southwest, northeast];
}

/** Shrinks two opposite insets in proportion, so that `MIN_VISIBLE_SIZE` remains between them. */
function limitInsets(start: number, end: number, size: number): [number, number] {
  const scale = Math.min(1, Math.max(0, size - MIN_VISIBLE_SIZE) / Math.max(1, start + end));
  return [start * scale, end * scale];
}

function limitPadding(padding: MapPadding, size: MapSize): MapPadding {
  const [top, bottom] = limitInsets(padding.top, padding.bottom, size.height);
  const [left, right] = limitInsets(padding.left, padding.right, size.width);
  return { top, right, bottom, left };
}

function getFitMove(
  points: readonly LatLon[],
  coveredEdges: MapPadding,
  size: MapSize,
  maxZoom: number,
): CameraMove | null {
  const [southwest, northeast] = getCorners(points);
  if (!southwest || !northeast) return null;
  const padding = limitPadding(
    {
      top: coveredEdges.top + FIT_MARGIN.top,
      right: coveredEdges.right + FIT_MARGIN.right,
      bottom: coveredEdges.bottom + FIT_MARGIN.bottom,
      left: coveredEdges.left + FIT_MARGIN.left,
    },
    size,
  );
  const southY = toMercatorY(southwest.lat);
  const northY = toMercatorY(northeast.lat);
  const worldSize = Math.min(
    (size.width - padding.left - padding.right) / ((northeast.lon - southwest.lon) / 360),
    (size.height - padding.top - padding.bottom) / (northY - southY),
  );
  return {
    center: {
      lat: fromMercatorY((southY + northY) / 2),
      lon: getTurnAngleDeg(0, (southwest.lon + northeast.lon) / 2),
    },
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE))),
    headingDeg: 0,
    pitchDeg: 0,
    padding,
    durationMs: FIT_DURATION_MS,
    easing: 'ease',
  };
}

function getWalkMove(
  target: Extract<CameraTarget, { mode: 'walk' }>,
  coveredEdges: MapPadding,
  size: MapSize,
): CameraMove | null {
  const { point, destination } = target;
  const headingDeg = target.headingDeg ?? 0;
  const bearingDeg = getBearingDeg(point, destination);
  const distanceM = getDistanceM(point, destination);
  // A north-up map needs the same zoom level for the destination turned back by the heading.
  const turnedDestination = getDestination(point, bearingDeg - headingDeg, distanceM);
  const move = getFitMove([point, turnedDestination], coveredEdges, size, MAX_WALK_ZOOM);
  return move && { ...move, center: getDestination(point, bearingDeg, distanceM / 2), headingDeg };
}

function getFollowPadding(coveredEdges: MapPadding, size: MapSize): MapPadding {
  const vehicleY = Math.min(
    size.height * VEHICLE_SCREEN_FRACTION,
    size.height - coveredEdges.bottom - MIN_VEHICLE_CLEARANCE,
  );
  // The center is drawn midway between the top and bottom padding.
  const offset = 2 * vehicleY - size.height;
  return limitPadding(
    { ...coveredEdges, top: Math.max(0, offset), bottom: Math.max(0, -offset) },
    size,
  );
}

function getFollowZoom(speedMs: number): number {
  const speedFraction = Math.min(1, speedMs / HIGHWAY_SPEED_MS);
  return STANDSTILL_ZOOM + (HIGHWAY_ZOOM - STANDSTILL_ZOOM) * speedFraction;
}

/** The move that shows `target` on a map of `size`. Null if there are no points to fit. */
export function getCameraMove(
  target: CameraTarget,
  coveredEdges: MapPadding,
  size: MapSize,
): CameraMove | null {
  if (target.mode === 'fit') return getFitMove(target.points, coveredEdges, size, MAX_FIT_ZOOM);
  if (target.mode === 'walk') return getWalkMove(target, coveredEdges, size);
  const glide = {
    center: { lat: target.point.lat, lon: target.point.lon },
    durationMs: GLIDE_DURATION_MS,
    easing: 'linear',
  } as const;
  if (target.mode === 'center') {
    return {
      ...glide,
      zoom: target.zoom ?? DEFAULT_ZOOM,
      headingDeg: 0,
      pitchDeg: 0,
      padding: limitPadding(coveredEdges, size),
    };
  }
  return {
    ...glide,
    zoom: getFollowZoom(target.speedMs ?? 0),
    headingDeg: target.headingDeg ?? 0,
    pitchDeg: FOLLOW_PITCH_DEG,
    padding: getFollowPadding(coveredEdges, size),
  };
}
