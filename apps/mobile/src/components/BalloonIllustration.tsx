import { BALLOON_PALETTES } from '@downwind/core/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import { BalloonArtwork } from './map/BalloonArtwork';

interface BalloonIllustrationProps {
  size: number;
  isLive: boolean;
}

/** The balloon on a tinted square, in color or in grey. */
export function BalloonIllustration({ size, isLive }: BalloonIllustrationProps): ReactElement {
  const { tones } = useTheme();
  const backgroundColor = tones[isLive ? 'danger' : 'neutral'].fill;
  const borderRadius = Math.max(radii.md, size / 4);
  return (
    <View
      aria-hidden
      style={[styles.square, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      <BalloonArtwork height={size * 0.68} palette={BALLOON_PALETTES[isLive ? 'live' : 'stale']} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
