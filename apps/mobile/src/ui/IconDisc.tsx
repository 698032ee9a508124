import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../theme';
import type { IconComponent } from './IconComponent';

interface IconDiscProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a tinted circle. */
export function IconDisc({ icon: Icon, tone = 'neutral', size = 44 }: IconDiscProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon size={Math.round(size * 0.46)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
