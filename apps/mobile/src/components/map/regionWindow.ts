import { RADIANS_PER_DEGREE, type BoundingBox, type MapLineClass } from '@downwind/routing';

import type { MapViewport } from '../../services/MapRenderer';

/** The part of the region packages that the offline map draws. */
export interface RegionWindow {
  bbox: BoundingBox;
  lineClasses: readonly MapLineClass[];
  /** How far a drawn line may deviate from its geometry. */
  toleranceDeg: number;
}

/** A package indexes these apart from the other ways. One more class would make it read them all. */
const THROUGH_LINES: MapLineClass[] = ['motorway', 'major', 'river', 'railway'];
const LOCAL_LINES: MapLineClass[] = [...THROUGH_LINES, 'ferry', 'minor', 'firmTrack', 'softTrack'];

interface DetailLevel {
  minZoom: number;
  /** Sets the window's size and tolerance. */
  zoom: number;
  lineClasses: MapLineClass[];
}

/**
 * Highest first. A window grows as the zoom level drops, so it holds fewer classes: iOS parses
 * a source's JSON on the main thread.
 */
const DETAIL_LEVELS: DetailLevel[] = [
  { minZoom: 16, zoom: 15, lineClasses: [...LOCAL_LINES, 'service'] },
  { minZoom: 14, zoom: 14, lineClasses: LOCAL_LINES },
  { minZoom: 13, zoom: 13, lineClasses: LOCAL_LINES },
  { minZoom: 12, zoom: 12, lineClasses: THROUGH_LINES },
  { minZoom: 10, zoom: 11, lineClasses: THROUGH_LINES },
];

/** Half a point, as a fraction of a tile. */
const TOLERANCE_TILES = 0.5 / 512;

/** In tiles of 512 points. The window extends at least one tile from the viewport's center. */
const GRID_STEP_TILES = 0.5;
const HALF_SIZE_TILES = 1 + GRID_STEP_TILES / 2;

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Snapped to a grid, so it stays equal while the camera moves a little. Null when zoomed out. */
export function getRegionWindow({ center, zoom }: MapViewport): RegionWindow | null {
  const level = DETAIL_LEVELS.find((candidate) => zoom >= candidate.minZoom);
  if (!level) return null;
  const tileWidthDeg = 360 / 2 ** level.zoom;
  const tileHeightDeg = tileWidthDeg * Math.cos(Math.round(center.lat) * RADIANS_PER_DEGREE);
  const lon = roundToStep(center.lon, tileWidthDeg * GRID_STEP_TILES);
  const lat = roundToStep(center.lat, tileHeightDeg * GRID_STEP_TILES);
  const halfWidthDeg = tileWidthDeg * HALF_SIZE_TILES;
  const halfHeightDeg = tileHeightDeg * HALF_SIZE_TILES;
  return {
    bbox: [lon - halfWidthDeg, lat - halfHeightDeg, lon + halfWidthDeg, lat + halfHeightDeg],
    lineClasses: level.lineClasses,
    toleranceDeg: tileWidthDeg * TOLERANCE_TILES,
  };
}
