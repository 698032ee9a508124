import { createBaseStyle, type MapTheme } from '@downwind/core/map';
import type { StyleSpecification } from 'maplibre-gl';

export const MAX_TILE_ZOOM = 14;

/** Page fonts, in order of preference: the app's, then the viewer's. */
export const LABEL_FONT = ['Inter_600SemiBold', 'Inter', 'sans-serif'];

/** The phone's base map, over the tiles that `createBaseMapHandler` serves at `baseMapUrl`. */
export function createPreviewBaseStyle(
  theme: MapTheme,
  baseMapUrl: string,
  attribution: string,
): StyleSpecification {
  return createBaseStyle(theme, {
    tileUrl: `${baseMapUrl}/tiles/{z}/{x}/{y}.pbf`,
    maxZoom: MAX_TILE_ZOOM,
    attribution,
    labelFont: LABEL_FONT,
  });
}
