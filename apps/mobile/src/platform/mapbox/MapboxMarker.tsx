import { MarkerView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { MapMarker } from '../../services/MapRenderer';
import { MarkerImage } from './MarkerImage';
import { useGlidingPose } from './useGlidingPose';

interface MapboxMarkerProps {
  marker: MapMarker;
  isTopmost: boolean;
  mapOrientation: SharedValue<{ headingDeg: number; pitchDeg: number }>;
}

export function MapboxMarker({
  marker,
  isTopmost,
  mapOrientation,
}: MapboxMarkerProps): ReactElement {
  const { lat, lon, headingDeg } = useGlidingPose(marker);
  const isFlat = marker.headingDeg !== undefined;

  // A MarkerView always faces the screen, so a flat marker is turned and foreshortened here.
  const orientationStyle = useAnimatedStyle(() => {
    const map = mapOrientation.get();
    return {
      transform: [
        { scaleY: isFlat ? Math.cos((map.pitchDeg * Math.PI) / 180) : 1 },
        { rotate: `${isFlat ? headingDeg - map.headingDeg : 0}deg` },
      ],
    };
  });

  return (
    <MarkerView coordinate={[lon, lat]} allowOverlap isSelected={isTopmost} pointerEvents="none">
      <Animated.View style={orientationStyle}>
        <MarkerImage marker={marker} />
      </Animated.View>
    </MarkerView>
  );
}
