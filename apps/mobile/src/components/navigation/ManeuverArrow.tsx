import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { GLYPH_SIZE, type Glyph } from './maneuverGlyphs';

const MIRROR_TRANSFORM = `matrix(-1 0 0 1 ${GLYPH_SIZE} 0)`;

/** Drawn for a dark background. Decorative: the text beside it says the same. */
export function ManeuverArrow({ glyph, size }: { glyph: Glyph; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`}>
        <G
          fill="none"
          stroke={colors.onInk}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={glyph.isMirrored ? MIRROR_TRANSFORM : undefined}
        >
          {glyph.contextPath && <Path d={glyph.contextPath} strokeOpacity={0.35} />}
          <Path d={glyph.path} />
        </G>
      </Svg>
    </View>
  );
}
