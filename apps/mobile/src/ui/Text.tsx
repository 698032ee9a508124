import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant, type Tone } from '../theme';
import { MAX_FONT_SCALE } from './useFontScale';

/** Large type is already legible, so it grows less with the system font size than body text. */
const LARGE_TYPE_SIZE = 22;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  isCentered = false,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const textStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={(textStyle.fontSize ?? 0) >= LARGE_TYPE_SIZE ? 1.3 : MAX_FONT_SCALE}
      style={[
        textStyle,
        { color: tone ? theme.tones[tone].text : theme.colors[color] },
        isCentered && { textAlign: 'center' },
        style,
        nativeProps.adjustsFontSizeToFit && styles.shrinking,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  // Shrinking leaves a fixed line height as it is. If pixel rounding makes that exceed the frame,
  // no size fits and iOS draws the text at 4 points.
  shrinking: { lineHeight: undefined, includeFontPadding: false },
});
