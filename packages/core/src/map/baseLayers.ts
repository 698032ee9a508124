import type {
  FillLayerSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from './colors';
import { interpolateByZoom, matchProperty } from './expressions';
import { createRoadLayers, createWaterwayLayers, type LayerSource } from './wayLayers';

/** Vector tiles in the schema of Mapbox Streets v8. */
export const BASE_SOURCE_ID = 'base';

function getTileLayer(sourceLayer: string): LayerSource {
  return { source: BASE_SOURCE_ID, 'source-layer': sourceLayer };
}

function createLandUseLayer(
  name: string,
  classes: string[],
  paint: FillLayerSpecification['paint'],
): FillLayerSpecification {
  return {
    id: `base-${name}`,
    type: 'fill',
    ...getTileLayer('landuse'),
    filter: matchProperty('class', classes),
    paint,
  };
}

export function createPlaceLabelLayer(
  layerSource: LayerSource,
  colors: MapColors,
  labelFont: string[],
): SymbolLayerSpecification {
  return {
    id: `${layerSource.source}-placeLabel`,
    type: 'symbol',
    ...layerSource,
    filter: matchProperty('class', ['settlement', 'settlement_subdivision']),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': labelFont,
      'text-size': interpolateByZoom([
        [8, 11],
        [12, 13.5],
        [16, 17],
      ]),
      'text-padding': 10,
      'symbol-sort-key': ['coalesce', ['get', 'symbolrank'], 20],
    },
    paint: {
      'text-color': colors.label,
      'text-halo-color': colors.labelHalo,
      'text-halo-width': 1.5,
    },
  };
}

/** Everything from the vector tiles, bottom first. */
export function createBaseLayers(colors: MapColors, labelFont: string[]): LayerSpecification[] {
  return [
    createLandUseLayer('town', ['residential', 'industrial', 'commercial_area', 'facility'], {
      'fill-color': colors.town,
    }),
    createLandUseLayer('field', ['agriculture'], {
      'fill-color': colors.field,
      'fill-outline-color': colors.fieldBoundary,
    }),
    createLandUseLayer('meadow', ['grass', 'park', 'pitch', 'cemetery', 'scrub'], {
      'fill-color': colors.meadow,
    }),
    createLandUseLayer('wood', ['wood'], { 'fill-color': colors.wood }),
    ...createWaterwayLayers(getTileLayer('waterway'), colors),
    {
      id: 'base-water',
      type: 'fill',
      ...getTileLayer('water'),
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'base-building',
      type: 'fill',
      ...getTileLayer('building'),
      minzoom: 13,
      paint: { 'fill-color': colors.building },
    },
    ...createRoadLayers(getTileLayer('road'), colors),
    {
      id: 'base-border',
      type: 'line',
      ...getTileLayer('admin'),
      filter: [
        'all',
        ['==', ['get', 'admin_level'], 0],
        matchProperty('maritime', ['false']),
        matchProperty('worldview', ['all', 'US']),
      ],
      paint: { 'line-color': colors.railway, 'line-width': 1.2 },
    },
    {
      id: 'base-roadLabel',
      type: 'symbol',
      ...getTileLayer('road'),
      minzoom: 14.5,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['coalesce', ['get', 'name'], ['get', 'ref'], ''],
        'text-font': labelFont,
        'text-size': 11.5,
        'text-pitch-alignment': 'viewport',
        'text-padding': 8,
      },
      paint: {
        'text-color': colors.roadLabel,
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.2,
      },
    },
    createPlaceLabelLayer(getTileLayer('place_label'), colors, labelFont),
  ];
}
