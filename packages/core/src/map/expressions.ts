import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export type ZoomStop = [zoom: number, value: number];

/** A value that grows between the stops as lines do on a map: faster at higher zoom levels. */
export function interpolateByZoom(stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops.flat()];
}

export function matchProperty(name: string, values: string[]): ExpressionSpecification {
  return ['match', ['get', name], values, true, false];
}

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
