import type { ViewerConfig } from '@downwind/core';
import { createBaseStyle, MAPBOX_STREETS_METADATA, type MapTheme } from '@downwind/core/map';
import type { StyleSpecification } from 'maplibre-gl';

/** MapLibre takes the weight from the first name, and draws with the first available family. */
export const LABEL_FONT = ['Inter SemiBold', 'Inter Variable'];

const MAPBOX_TILE_URL = 'https://api.mapbox.com/v4/mapbox.mapbox-streets-v8/{z}/{x}/{y}.vector.pbf';

export interface BaseStyle {
  style: StyleSpecification;
  provider: 'mapbox' | 'custom' | 'none';
}

/** Transparent, so the container's background shows under the marker. */
export const PLAIN_STYLE: BaseStyle = {
  style: { version: 8, sources: {}, layers: [] },
  provider: 'none',
};

/**
 * Mapbox's hosted styles use `mapbox://` URLs and properties that MapLibre rejects, so Mapbox's
 * vector tiles are drawn with the app's own layers.
 */
export async function fetchBaseStyle(theme: MapTheme): Promise<BaseStyle> {
  const { styleUrl, mapboxAccessToken } = await fetchJson<ViewerConfig>('/viewer-config');
  if (styleUrl) {
    const url = new URL(styleUrl);
    if (theme === 'night') url.searchParams.set('theme', theme);
    return { style: await fetchJson<StyleSpecification>(url.href), provider: 'custom' };
  }
  if (!mapboxAccessToken) return PLAIN_STYLE;
  const style = createBaseStyle(theme, {
    tileUrl: `${MAPBOX_TILE_URL}?access_token=${encodeURIComponent(mapboxAccessToken)}`,
    ...MAPBOX_STREETS_METADATA,
    labelFont: LABEL_FONT,
  });
  return { style, provider: 'mapbox' };
}

async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return (await response.json()) as Body;
}
