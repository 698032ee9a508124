import { useWindowDimensions } from 'react-native';

/** iOS offers more than 3, at which one word no longer fits in a line. */
export const MAX_FONT_SCALE = 2;

/** The factor by which body text follows the system's font size. */
export function useFontScale(): number {
  return Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
}
