import type { MapMarker } from '@downwind/mobile/src/services/MapRenderer';
import { MARKER_PULSE } from '@downwind/core/map';
import { getTurnAngleDeg } from '@downwind/routing';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

interface MapLibreMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  zIndex: number;
}

function startPulse(element: HTMLDivElement | null): void {
  element?.animate(
    { scale: [0, 1], opacity: [MARKER_PULSE.opacity, 0] },
    { duration: MARKER_PULSE.durationMs, iterations: Infinity, easing: 'ease-out' },
  );
}

/** Moves the marker at a constant speed. Returns a function that stops it where it is. */
function startGlide(
  mapMarker: Marker,
  target: { lat: number; lon: number; headingDeg: number },
  durationMs: number,
): () => void {
  const start = mapMarker.getLngLat();
  const startHeadingDeg = mapMarker.getRotation();
  const startTimeMs = performance.now();
  let frameId = 0;
  function drawFrame(): void {
    const elapsedMs = performance.now() - startTimeMs;
    const progress = elapsedMs < durationMs ? elapsedMs / durationMs : 1;
    mapMarker
      .setLngLat([
        start.lng + (target.lon - start.lng) * progress,
        start.lat + (target.lat - start.lat) * progress,
      ])
      .setRotation(
        startHeadingDeg + getTurnAngleDeg(startHeadingDeg, target.headingDeg) * progress,
      );
    if (progress < 1) frameId = requestAnimationFrame(drawFrame);
  }
  drawFrame();
  return () => cancelAnimationFrame(frameId);
}

function configureMarker(mapMarker: Marker, isFlat: boolean, zIndex: number): void {
  const alignment = isFlat ? 'map' : 'viewport';
  mapMarker.setRotationAlignment(alignment).setPitchAlignment(alignment);
  Object.assign(mapMarker.getElement().style, { zIndex, pointerEvents: 'none' });
}

export function MapLibreMarker({ map, marker, zIndex }: MapLibreMarkerProps): ReactElement {
  const { point, headingDeg, glideMs, width, height, anchor, pulseColor } = marker;
  const { lat, lon } = point;
  const isFlat = headingDeg !== undefined;
  const [mapMarker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      anchor,
      rotation: headingDeg,
      subpixelPositioning: true,
    }).setLngLat(point),
  );

  useEffect(() => {
    mapMarker.addTo(map);
    return () => void mapMarker.remove();
  }, [map, mapMarker]);
  useEffect(() => configureMarker(mapMarker, isFlat, zIndex), [mapMarker, isFlat, zIndex]);
  useEffect(
    () => startGlide(mapMarker, { lat, lon, headingDeg: headingDeg ?? 0 }, glideMs),
    [mapMarker, lat, lon, headingDeg, glideMs],
  );

  const { radius } = MARKER_PULSE;
  return createPortal(
    <div aria-hidden data-map-marker={marker.imageId} style={{ display: 'flex', width, height }}>
      {pulseColor && (
        <div
          ref={startPulse}
          style={{
            position: 'absolute',
            zIndex: -1,
            left: width / 2 - radius,
            top: (anchor === 'bottom' ? height : height / 2) - radius,
            width: 2 * radius,
            height: 2 * radius,
            borderRadius: radius,
            background: pulseColor,
          }}
        />
      )}
      {marker.image}
    </div>,
    mapMarker.getElement(),
  );
}
