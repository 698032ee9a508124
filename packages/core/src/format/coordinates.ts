import type { LatLon } from '@downwind/routing/route';

/** Five decimals resolve about 1 m. */
const DECIMAL_COUNT = 5;

/** Uses a decimal point in every language, so that any map app accepts the pasted text. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

export function formatLatLonParameter({ lat, lon }: LatLon): string {
  return `${formatDegrees(lat)},${formatDegrees(lon)}`;
}

function formatDegrees(degrees: number): string {
  // The round trip turns "-0.00000" into "0.00000".
  return Number(degrees.toFixed(DECIMAL_COUNT)).toFixed(DECIMAL_COUNT);
}
