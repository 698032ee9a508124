import type { MapRenderer, MapViewProps } from '@downwind/mobile/src/services/MapRenderer';
import { setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useSyncExternalStore, type ReactElement } from 'react';

import { MapLibreView } from './MapLibreView';

export interface MapLibreRendererOptions {
  /** The absolute URL at which `createBaseMapHandler` is mounted. */
  baseMapUrl: string;
  workerUrl: string;
  isOnline(): boolean;
  subscribeToNetwork(listener: () => void): () => void;
}

/** Stands in for the Mapbox SDK in the browser. */
export function createMapLibreRenderer(options: MapLibreRendererOptions): MapRenderer {
  setWorkerUrl(options.workerUrl);

  function MapView(props: MapViewProps): ReactElement {
    const isOnline = useSyncExternalStore(options.subscribeToNetwork, options.isOnline);

    return <MapLibreView {...props} baseMapUrl={options.baseMapUrl} isOnline={isOnline} />;
  }

  return { MapView };
}
