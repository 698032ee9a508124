import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { fonts, type ColorName, type Tone } from '../theme';
import { Text } from './Text';

/** On a narrower screen, a row of small readouts fits only at the default font size. */
const MIN_SCALING_FRAME_WIDTH = 360;

export interface ReadoutProps {
  value: string;
  unit?: string;
  variant?: 'readout' | 'readoutMedium' | 'readoutLarge';
  color?: ColorName;
  unitColor?: ColorName;
  tone?: Tone;
}

/** Tabular digits followed by a small unit. */
export function Readout({
  value,
  unit,
  variant = 'readout',
  color,
  unitColor = 'textSecondary',
  tone,
}: ReadoutProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const isFixedSize = variant === 'readout' && width < MIN_SCALING_FRAME_WIDTH;
  return (
    <Text
      variant={variant}
      color={color}
      tone={tone}
      maxFontSizeMultiplier={isFixedSize ? 1 : undefined}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
      {unit !== undefined && (
        <Text
          color={unitColor}
          maxFontSizeMultiplier={isFixedSize ? 1 : 1.3}
          style={[styles.unit, variant !== 'readout' && styles.largeUnit]}
        >
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Nested text must not set a line height of its own: iOS would apply it to the whole line.
  unit: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: undefined, letterSpacing: 0 },
  largeUnit: { fontSize: 16 },
});
