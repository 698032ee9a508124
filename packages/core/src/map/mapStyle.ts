import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { BASE_SOURCE_ID, createBaseLayers, createPlaceLabelLayer } from './baseLayers';
import { MAP_COLORS, type MapTheme } from './colors';
import { createOverlayLayers } from './overlayLayers';
import { EMPTY_COLLECTION, OVERLAY_SOURCE_IDS } from './overlaySources';
import { REGION_SOURCE_IDS } from './regionSources';
import { createRoadLayers, createWaterwayLayers } from './wayLayers';

export const MAP_SOURCE_IDS = [...REGION_SOURCE_IDS, ...OVERLAY_SOURCE_IDS] as const;
export type MapSourceId = (typeof MAP_SOURCE_IDS)[number];

export type MapLayer = LayerSpecification;

export interface TileProvider {
  /** URL template of vector tiles in the schema of Mapbox Streets v8. */
  tileUrl: string;
  maxZoom: number;
  attribution: string;
  /** Without it, MapLibre draws `labelFont` from the page's own fonts. */
  glyphsUrl?: string;
  labelFont: string[];
}

export const MAPBOX_STREETS_METADATA: Pick<TileProvider, 'maxZoom' | 'attribution'> = {
  maxZoom: 16,
  // The three links that Mapbox's terms require.
  attribution: [
    ['https://www.mapbox.com/about/maps/', '© Mapbox'],
    ['https://www.openstreetmap.org/copyright', '© OpenStreetMap'],
    ['https://www.mapbox.com/map-feedback/', 'Improve this map'],
  ]
    .map(([url, text]) => `<a href="${url}" target="_blank" rel="noreferrer">${text}</a>`)
    .join(' '),
};

function createEmptySources(
  sourceIds: readonly MapSourceId[],
): Record<string, SourceSpecification> {
  return Object.fromEntries(
    sourceIds.map((id) => [id, { type: 'geojson', data: EMPTY_COLLECTION }]),
  );
}

/**
 * The base map. It names its tiles directly, with no TileJSON or sprite, so it loads with no
 * network. The offline map lies under the tiles' layers and shows wherever a tile is missing.
 */
export function createBaseStyle(theme: MapTheme, provider: TileProvider): StyleSpecification {
  const colors = MAP_COLORS[theme];
  return {
    version: 8,
    ...(provider.glyphsUrl && { glyphs: provider.glyphsUrl }),
    sources: {
      [BASE_SOURCE_ID]: {
        type: 'vector',
        tiles: [provider.tileUrl],
        maxzoom: provider.maxZoom,
        attribution: provider.attribution,
      },
      ...createEmptySources(REGION_SOURCE_IDS),
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      ...createWaterwayLayers({ source: 'regionLines' }, colors),
      ...createRoadLayers({ source: 'regionLines' }, colors),
      createPlaceLabelLayer({ source: 'regionPlaces' }, colors, provider.labelFont),
      ...createBaseLayers(colors, provider.labelFont),
    ],
  };
}

/** Adds the sources of `OVERLAY_SOURCE_IDS`, empty, and their layers to any style. */
export function addOverlays(
  style: StyleSpecification,
  theme: MapTheme,
  labelFont: string[],
): StyleSpecification {
  return {
    ...style,
    sources: { ...style.sources, ...createEmptySources(OVERLAY_SOURCE_IDS) },
    layers: [...style.layers, ...createOverlayLayers(MAP_COLORS[theme], labelFont)],
  };
}
