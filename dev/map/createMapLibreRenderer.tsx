import { addOverlays, BASE_SOURCE_ID, type MapTheme } from '@downwind/core/map';
import type { MapRenderer, MapViewProps } from '@downwind/mobile/src/services/MapRenderer';
import { setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useMemo, useSyncExternalStore, type ReactElement } from 'react';

import { MapLibreView } from './MapLibreView';
import { createPreviewBaseStyle, LABEL_FONT } from './previewStyle';

export interface MapLibreRendererOptions {
  /** The absolute URL at which `createBaseMapHandler` is mounted. */
  baseMapUrl: string;
  workerUrl: string;
  isOnline(): boolean;
  subscribeToNetwork(listener: () => void): () => void;
}

/** With no network the style has no tiles, like a phone whose tile cache is empty. */
function createStyle(theme: MapTheme, baseMapUrl: string, isOnline: boolean): StyleSpecification {
  const style = addOverlays(createPreviewBaseStyle(theme, baseMapUrl), theme, LABEL_FONT);
  if (isOnline) return style;
  const layers = style.layers.filter(
    (layer) => layer.type === 'background' || layer.source !== BASE_SOURCE_ID,
  );
  return { ...style, layers };
}

/** Stands in for the Mapbox SDK in the browser. */
export function createMapLibreRenderer(options: MapLibreRendererOptions): MapRenderer {
  setWorkerUrl(options.workerUrl);

  function MapView({ theme, ...props }: MapViewProps): ReactElement {
    const isOnline = useSyncExternalStore(options.subscribeToNetwork, options.isOnline);
    const style = useMemo(
      () => createStyle(theme, options.baseMapUrl, isOnline),
      [theme, isOnline],
    );
    return <MapLibreView {...props} theme={theme} mapStyle={style} />;
  }

  return { MapView };
}
