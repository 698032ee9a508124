import type { LatLon } from '@downwind/routing/route';

import geoidGrid from './geoidGrid.generated.json';

/**
 * Height of sea level (EGM96) above the WGS 84 ellipsoid, interpolated bilinearly.
 * `geoidGrid[lat + 90][lon + 180]` holds it in meters for each whole degree.
 */
export function getGeoidHeightM({ lat, lon }: LatLon): number {
  const rowIndex = Math.min(Math.floor(lat + 90), 179);
  const columnIndex = Math.min(Math.floor(lon + 180), 359);
  const getRowHeightM = (row: number[] = []): number =>
    interpolateLinearly(row[columnIndex] ?? 0, row[columnIndex + 1] ?? 0, lon + 180 - columnIndex);
  return interpolateLinearly(
    getRowHeightM(geoidGrid[rowIndex]),
    getRowHeightM(geoidGrid[rowIndex + 1]),
    lat + 90 - rowIndex,
  );
}

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
