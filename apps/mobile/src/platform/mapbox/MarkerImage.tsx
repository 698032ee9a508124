import { MARKER_PULSE } from '@downwind/core/map';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import type { MapMarker } from '../../services/MapRenderer';

const PULSE_SIZE = 2 * MARKER_PULSE.radius;
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: MARKER_PULSE.opacity, transform: [{ scale: 0.1 }] },
    to: { opacity: 0, transform: [{ scale: 1 }] },
  },
  animationDuration: MARKER_PULSE.durationMs,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
};

/** A box that is centered on the marker's position and contains its image and its pulse. */
export const MarkerImage = memo(function MarkerImage({
  marker,
}: {
  marker: MapMarker;
}): ReactElement {
  const { image, width, height, anchor, pulseColor } = marker;
  const anchorPadding = anchor === 'bottom' ? height : 0;
  const boxSize = {
    width: Math.max(width, PULSE_SIZE),
    height: Math.max(height + anchorPadding, PULSE_SIZE),
  };
  return (
    <View aria-hidden collapsable={false} style={[styles.box, boxSize]}>
      {pulseColor && (
        <Animated.View style={[styles.pulse, PULSE_ANIMATION, { backgroundColor: pulseColor }]} />
      )}
      <View style={{ paddingBottom: anchorPadding }}>{image}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },

  pulse: {
    position: 'absolute',
    width: PULSE_SIZE,
    height: PULSE_SIZE,
    borderRadius: MARKER_PULSE.radius,
  },
});
