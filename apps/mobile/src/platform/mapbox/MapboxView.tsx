import { MAP_SOURCE_IDS } from '@downwind/core/map';
import { toPosition } from '@downwind/routing';
import { Camera, MapView, ShapeSource, type CameraStop, type MapState } from '@rnmapbox/maps';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { CameraMove, MapViewProps } from '../../services/MapRenderer';
import { MapboxMarker } from './MapboxMarker';
import { createMapboxStyle } from './mapboxStyle';

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

function toCameraStop(move: CameraMove): CameraStop {
  return {
    centerCoordinate: toPosition(move.center),
    zoomLevel: move.zoom,
    heading: move.headingDeg,
    pitch: move.pitchDeg,
    padding: {
      paddingTop: move.padding.top,
      paddingRight: move.padding.right,
      paddingBottom: move.padding.bottom,
      paddingLeft: move.padding.left,
    },
    animationDuration: move.durationMs,
    animationMode: move.easing === 'linear' ? 'linearTo' : 'easeTo',
  };
}

interface MapboxCameraProps {
  move: CameraMove | null;
  /** Applied without animation when the camera is added to a map. */
  initialMove: CameraMove;
}

const MapboxCamera = memo(function MapboxCamera({ move, initialMove }: MapboxCameraProps) {
  return <Camera defaultSettings={toCameraStop(initialMove)} {...(move && toCameraStop(move))} />;
});

export function MapboxView(props: MapViewProps): ReactElement {
  const { theme, sources, markers, camera, padding, onUserPan, onViewportChange } = props;
  const { styleJson, layerElements } = useMemo(() => createMapboxStyle(theme), [theme]);
  const mapOrientation = useSharedValue({ headingDeg: 0, pitchDeg: 0 });
  const [lastMove, setLastMove] = useState(camera);
  if (camera && camera !== lastMove) setLastMove(camera);

  const handleCameraChange = useCallback(
    ({ properties, gestures }: MapState) => {
      const [lon = 0, lat = 0] = properties.center;
      mapOrientation.set({ headingDeg: properties.heading, pitchDeg: properties.pitch });
      if (gestures.isGestureActive) onUserPan();
      onViewportChange({ center: { lat, lon }, zoom: properties.zoom });
    },
    [mapOrientation, onUserPan, onViewportChange],
  );

  const bottom = padding.bottom + ORNAMENT_MARGIN;
  const left = padding.left + ORNAMENT_MARGIN;
  return (
    <MapView
      // A new map for each theme: on Android, a shape that changes during a style load crashes.
      key={theme}
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      projection="mercator"
      scaleBarEnabled={false}
      logoPosition={{ bottom, left }}
      attributionPosition={{ bottom, left: left + LOGO_WIDTH }}
      onCameraChanged={handleCameraChange}
    >
      {lastMove && <MapboxCamera move={camera} initialMove={lastMove} />}
      {MAP_SOURCE_IDS.map((id) => (
        // With no children, a ShapeSource serializes its shape only when that object changes.
        <ShapeSource key={id} id={id} shape={sources[id]} />
      ))}
      {layerElements}
      {markers.map((marker, index) => (
        <MapboxMarker
          key={marker.id}
          marker={marker}
          isTopmost={index === markers.length - 1}
          mapOrientation={mapOrientation}
        />
      ))}
    </MapView>
  );
}
