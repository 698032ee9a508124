import { toLatLon, type LatLon } from '@downwind/routing';
import { memo, useMemo, useState, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../hooks/AppContext';
import { useIsVisible } from '../../hooks/useIsVisible';
import type { MapPadding } from '../../services/MapRenderer';
import { useTheme } from '../../theme';
import { getCameraMove, getCorners, type CameraTarget, type MapSize } from './camera';
import { createMarkers, type MarkerContent } from './markers';
import { useOverlaySources, type OverlayContent } from './useOverlaySources';
import { useRegionSources } from './useRegionSources';
import { useStableValue } from './useStableValue';

export type FlightMapProps = MarkerContent &
  Omit<OverlayContent, keyof MarkerContent> & {
    accessibilityLabel: string;
    /** Null leaves the camera to the user. */
    camera: CameraTarget | null;
    /** The edges that the banner, the sheet and the safe area cover. */
    padding?: Partial<MapPadding>;
    onUserPan: () => void;
  };

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** A fit includes the rest of the route, and following on foot keeps the balloon in view. */
function resolveCameraTarget(
  { camera, balloon, isOnFoot }: FlightMapProps,
  routeCorners: LatLon[],
): CameraTarget | null {
  if (camera?.mode === 'fit') return { ...camera, points: [...camera.points, ...routeCorners] };
  if (camera?.mode === 'follow' && isOnFoot && balloon) {
    return {
      mode: 'walk',
      point: camera.point,
      headingDeg: camera.headingDeg,
      destination: balloon,
    };
  }
  return camera;
}

function MapContent(props: FlightMapProps & { isVisible: boolean }): ReactElement {
  const { accessibilityLabel, route, onUserPan } = props;
  const { MapView } = useServices().mapRenderer;
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<MapSize | null>(null);
  const overlaySources = useOverlaySources(props);
  const { regionSources, setViewport } = useRegionSources();
  const padding = useStableValue({ ...NO_PADDING, ...props.padding });

  const startIndex = props.camera?.mode === 'fit' ? (props.routeProgress?.segmentIndex ?? 0) : 0;
  const routeCorners = useMemo(
    () => getCorners(route?.geometry.slice(startIndex).map(toLatLon) ?? []),
    [route, startIndex],
  );
  const target = resolveCameraTarget(props, routeCorners);
  const move = target && getCameraMove(target, padding, measuredSize ?? windowSize);
  const cameraMove = useStableValue(move && isMotionReduced ? { ...move, durationMs: 0 } : move);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another one can be laid out with no size.
    if (layout.height > 0) setMeasuredSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
    >
      <MapView
        theme={theme.scheme}
        sources={{ ...overlaySources, ...regionSources }}
        markers={createMarkers(props, isMotionReduced)}
        camera={cameraMove}
        padding={padding}
        onUserPan={onUserPan}
        onViewportChange={setViewport}
      />
    </View>
  );
}

const MemoizedMapContent = memo(
  MapContent,
  (previousProps, nextProps) => !nextProps.isVisible || isEqual(previousProps, nextProps),
);

/**
 * The map of every screen. It renders only while it is visible and a prop changes in value. With
 * the screen locked, iOS runs animation frames without a pause and terminates an app that busy.
 */
export function FlightMap(props: FlightMapProps): ReactElement {
  return <MemoizedMapContent {...props} isVisible={useIsVisible()} />;
}
