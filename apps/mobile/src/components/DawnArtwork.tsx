import type { BalloonPalette } from '@downwind/core/map';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { BalloonArtwork } from './map/BalloonArtwork';

const WHITE_PALETTE: BalloonPalette = {
  envelope: '#FFFFFF',
  gore: '#FFD5B0',
  centerGore: '#FFFFFF',
  basket: '#111111',
  outline: '#FFFFFF',
};

/** Balloons over hills at dawn. Fills its parent; the hills keep white text above 4.5:1. */
export function DawnArtwork(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 358 228" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor="#B01F1F" />
            <Stop offset="0.5" stopColor="#D62828" />
            <Stop offset="1" stopColor="#FF6A00" />
          </LinearGradient>
        </Defs>
        <Rect width="358" height="228" fill={`url(#${gradientId})`} />
        <Path
          d="M0 158C60 134 120 146 180 156S300 166 358 142V228H0Z"
          fill="#7A1405"
          opacity={0.38}
        />
        <Path
          d="M0 196C70 176 130 178 200 188S310 198 358 182V228H0Z"
          fill="#5C1002"
          opacity={0.5}
        />
      </Svg>
      <View style={styles.distantBalloon}>
        <BalloonArtwork height={30} palette={WHITE_PALETTE} />
      </View>
      <View style={styles.nearBalloon}>
        <BalloonArtwork height={108} palette={WHITE_PALETTE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  distantBalloon: { position: 'absolute', top: 38, right: 148, opacity: 0.5 },
  nearBalloon: { position: 'absolute', top: 18, right: 32 },
});
