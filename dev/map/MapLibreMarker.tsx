import { MarkerImage } from '@downwind/mobile/src/platform/mapbox/MarkerImage';
import { useGlidingPose } from '@downwind/mobile/src/platform/mapbox/useGlidingPose';
import type { MapMarker } from '@downwind/mobile/src/services/MapRenderer';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

interface MapLibreMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  zIndex: number;
}

/** The image, its pulse and its glide are the phone's own; MapLibre only positions them. */
export function MapLibreMarker({ map, marker, zIndex }: MapLibreMarkerProps): ReactElement {
  const { lat, lon, headingDeg } = useGlidingPose(marker);
  const alignment = marker.headingDeg === undefined ? 'viewport' : 'map';
  const [mapMarker] = useState(
    () => new Marker({ element: document.createElement('div'), subpixelPositioning: true }),
  );

  useLayoutEffect(() => {
    mapMarker.setLngLat([lon, lat]).setRotation(headingDeg);
    mapMarker.setRotationAlignment(alignment).setPitchAlignment(alignment);
    Object.assign(mapMarker.getElement().style, { zIndex, pointerEvents: 'none' });
  }, [mapMarker, lat, lon, headingDeg, alignment, zIndex]);

  useEffect(() => {
    mapMarker.addTo(map);
    return () => void mapMarker.remove();
  }, [map, mapMarker]);

  return createPortal(
    <div data-map-marker={marker.imageId}>
      <MarkerImage marker={marker} />
    </div>,
    mapMarker.getElement(),
  );
}
