import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** iOS offers more than 3, at which one word no longer fits in a line. */
export const MAX_FONT_SCALE = 2;
const MIN_FULL_SHEET_FRAME_HEIGHT = 640;

/** The limit for all text below its provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The factor by which body text follows the system's font size. */
export function useFontScale(): number {
  return Math.min(use(MaxFontScaleContext), useWindowDimensions().fontScale);
}

/** The screen's height over the font scale: a larger font fills it as if it were lower. */
export function useScaledFrameHeight(): number {
  return useSafeAreaFrame().height / useFontScale();
}

/** Whether a map's sheet must move content into its details, so that its buttons stay in view. */
export function useIsCompactSheet(): boolean {
  return useScaledFrameHeight() < MIN_FULL_SHEET_FRAME_HEIGHT;
}
