import { use, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant, type Tone } from '../theme';
import { MaxFontScaleContext } from './useFontScale';

/** Large type is already legible, so it grows less with the system font size than body text. */
const LARGE_TYPE_SIZE = 24;
const MAX_LARGE_TYPE_SCALE = 1.3;
/** Other text grows by at most this many points, so that a title stays larger than its body. */
const MAX_FONT_SIZE_GROWTH = 15;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

function getMaxScale(fontSize = LARGE_TYPE_SIZE): number {
  return fontSize >= LARGE_TYPE_SIZE ? MAX_LARGE_TYPE_SCALE : 1 + MAX_FONT_SIZE_GROWTH / fontSize;
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  isCentered = false,
  maxFontSizeMultiplier,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const maxContextScale = use(MaxFontScaleContext);
  const textStyle = typography[variant];
  const maxScale = maxFontSizeMultiplier ?? getMaxScale(textStyle.fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxScale, maxContextScale)}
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
