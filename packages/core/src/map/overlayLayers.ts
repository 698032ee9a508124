import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from './colors';
import { interpolateByZoom, matchProperty, ROUND_LINE_LAYOUT } from './expressions';
import type { OverlaySourceId } from './overlaySources';

type LineStyle = Pick<LineLayerSpecification, 'filter' | 'layout' | 'paint'>;

const ROUTE_SOURCE_IDS: OverlaySourceId[] = ['routeFar', 'routeNear'];
const FLIGHT_PATH_SOURCE_IDS: OverlaySourceId[] = ['flightPathHistory', 'flightPathRecent'];
const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];

/** `navigationWidth` at the zoom levels of navigation, and half of it in an overview. */
function getRouteWidth(navigationWidth: number): ExpressionSpecification {
  return interpolateByZoom([
    [13.5, navigationWidth / 2],
    [15, navigationWidth],
  ]);
}

function createLineLayers(
  name: string,
  sourceIds: OverlaySourceId[],
  style: LineStyle,
): LayerSpecification[] {
  return sourceIds.map((source) => ({
    id: `${source}-${name}`,
    type: 'line',
    source,
    layout: ROUND_LINE_LAYOUT,
    ...style,
  }));
}

function createDottedLayers(
  source: OverlaySourceId,
  color: string,
  width: number | ExpressionSpecification,
): LayerSpecification[] {
  return createLineLayers('dots', [source], {
    paint: { 'line-color': color, 'line-width': width, 'line-dasharray': [0, 2.2] },
  });
}

function createRouteLayers(colors: MapColors): LayerSpecification[] {
  return [
    ...createLineLayers('casing', ROUTE_SOURCE_IDS, {
      filter: matchProperty('kind', ['route']),
      paint: { 'line-color': colors.routeCasing, 'line-width': getRouteWidth(16) },
    }),
    ...createLineLayers('line', ROUTE_SOURCE_IDS, {
      filter: matchProperty('kind', ['route']),
      paint: { 'line-color': colors.route, 'line-width': getRouteWidth(10) },
    }),
    ...createLineLayers('restricted', ROUTE_SOURCE_IDS, {
      filter: matchProperty('kind', ['restricted']),
      paint: { 'line-color': colors.restrictedRoute, 'line-width': getRouteWidth(10) },
    }),
    ...createLineLayers('unpaved', ROUTE_SOURCE_IDS, {
      filter: matchProperty('kind', ['unpaved']),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.unpavedRoute,
        'line-width': getRouteWidth(3.2),
        'line-dasharray': [2.4, 2.2],
      },
    }),
  ];
}

function createDriftLayers(colors: MapColors, labelFont: string[]): LayerSpecification[] {
  return [
    ...createDottedLayers('drift', colors.drift, 3),
    {
      id: 'drift-marks',
      type: 'circle',
      source: 'drift',
      filter: IS_POINT,
      paint: {
        'circle-radius': 3,
        'circle-color': colors.labelHalo,
        'circle-stroke-color': colors.drift,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'driftLabels-text',
      type: 'symbol',
      source: 'driftLabels',
      filter: IS_POINT,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': labelFont,
        'text-size': 12,
        // Two short lines fit between a framed mark and the screen's edge.
        'text-max-width': 4,
        'text-line-height': 1.1,
        'text-anchor': ['get', 'labelAnchor'],
        'text-radial-offset': 0.9,
      },
      paint: {
        'text-color': colors.drift,
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.5,
      },
    },
  ];
}

/** The layers of `OVERLAY_SOURCE_IDS`, bottom first. */
export function createOverlayLayers(colors: MapColors, labelFont: string[]): LayerSpecification[] {
  return [
    ...createDottedLayers('trail', colors.flightPath, 3.5),
    ...createLineLayers('casing', FLIGHT_PATH_SOURCE_IDS, {
      paint: { 'line-color': colors.flightPathCasing, 'line-width': 7.5 },
    }),
    ...createLineLayers('line', FLIGHT_PATH_SOURCE_IDS, {
      paint: { 'line-color': colors.flightPath, 'line-width': 4.5 },
    }),
    ...createRouteLayers(colors),
    ...createDottedLayers('offNetwork', colors.offNetwork, getRouteWidth(6)),
    ...createDriftLayers(colors, labelFont),
  ];
}
