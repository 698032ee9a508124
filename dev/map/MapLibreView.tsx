import {
  addOverlays,
  BASE_SOURCE_ID,
  MAP_COLORS,
  MAP_SOURCE_IDS,
  type MapSourceId,
} from '@downwind/core/map';
import type { CameraMove, MapViewProps } from '@downwind/mobile/src/services/MapRenderer';
import type { FeatureCollection } from 'geojson';
import {
  Map as MapLibreMap,
  type GeoJSONSource,
  type StyleSpecification,
  type VectorTileSource,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { MapLibreMarker } from './MapLibreMarker';
import { LABEL_FONT } from './previewStyle';

interface MapLibreViewProps extends MapViewProps {
  baseMapUrl: string;
  isOnline: boolean;
}

const LINEAR_EASING = { easing: (progress: number): number => progress };

function moveCamera(map: MapLibreMap, move: CameraMove, isAnimated: boolean): void {
  map.easeTo({
    center: move.center,
    zoom: move.zoom,
    bearing: move.headingDeg,
    pitch: move.pitchDeg,
    padding: move.padding,
    duration: isAnimated ? move.durationMs : 0,
    ...(move.easing === 'linear' && LINEAR_EASING),
  });
}

/** With no network there are no tiles, as on a phone whose tile cache is empty. */
function removeTileLayers(style: StyleSpecification): StyleSpecification {
  const layers = style.layers.filter(
    (layer) => layer.type === 'background' || layer.source !== BASE_SOURCE_ID,
  );
  return { ...style, layers };
}

/** Screenshots wait for `data-map-state="idle"`. */
function setMapState(map: MapLibreMap, state: 'busy' | 'idle'): void {
  map.getContainer().dataset.mapState = state;
}

interface SourceDataProps {
  map: MapLibreMap;
  sourceId: MapSourceId;
  data: FeatureCollection;
}

function SourceData({ map, sourceId, data }: SourceDataProps): null {
  useEffect(() => {
    void map.getSource<GeoJSONSource>(sourceId)?.setData(data);
  }, [map, sourceId, data]);
  return null;
}

export function MapLibreView(props: MapLibreViewProps): ReactElement {
  const { baseMapUrl, isOnline, theme, sources, markers, camera, padding } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const hasCameraRef = useRef(false);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [styleLoadCount, setStyleLoadCount] = useState(0);
  const [attribution, setAttribution] = useState<string>();
  const reportUserPan = useEffectEvent(props.onUserPan);
  const reportViewport = useEffectEvent(props.onViewportChange);

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = new MapLibreMap({ container: containerRef.current, attributionControl: false });
    newMap.on('style.load', () => {
      setAttribution(newMap.getSource<VectorTileSource>(BASE_SOURCE_ID)?.serialize().attribution);
      setStyleLoadCount((count) => count + 1);
    });
    newMap.on('dataloading', () => setMapState(newMap, 'busy'));
    newMap.on('idle', () => setMapState(newMap, 'idle'));
    newMap.on('move', (event) => {
      setMapState(newMap, 'busy');
      if (event.originalEvent) reportUserPan();
      const { lat, lng } = newMap.getCenter();
      reportViewport({ center: { lat, lon: lng }, zoom: newMap.getZoom() });
    });
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(`${baseMapUrl}/style.json?theme=${theme}`, {
      diff: false,
      transformStyle: (_, style) =>
        addOverlays(isOnline ? style : removeTileLayers(style), theme, LABEL_FONT),
    });
  }, [map, baseMapUrl, theme, isOnline]);

  useEffect(() => {
    if (!map || !camera) return;
    moveCamera(map, camera, hasCameraRef.current);
    hasCameraRef.current = true;
  }, [map, camera]);

  return (
    <div style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      <div ref={containerRef} data-map-state="busy" style={{ width: '100%', height: '100%' }} />
      {map &&
        MAP_SOURCE_IDS.map((id) => (
          // A new style starts with empty sources, so each load sends the data again.
          <SourceData key={`${id}-${styleLoadCount}`} map={map} sourceId={id} data={sources[id]} />
        ))}
      {map &&
        markers.map((marker, index) => (
          <MapLibreMarker key={marker.id} map={map} marker={marker} zIndex={index} />
        ))}
      <div
        style={{
          position: 'absolute',
          left: padding.left + 12,
          bottom: padding.bottom + 8,
          font: '10px Inter_400Regular, sans-serif',
          color: MAP_COLORS[theme].roadLabel,
          textShadow: `0 0 3px ${MAP_COLORS[theme].labelHalo}`,
        }}
      >
        {attribution}
      </div>
    </div>
  );
}
