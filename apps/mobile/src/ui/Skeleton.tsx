import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, useTheme, type ColorName } from '../theme';

const FADE_DURATION_MS = 700;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
  color?: ColorName;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = radii.md,
  color = 'fill',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fades = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: FADE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={{ height, width, borderRadius, opacity, backgroundColor: colors[color] }}
    />
  );
}
