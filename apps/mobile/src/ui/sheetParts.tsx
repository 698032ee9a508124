// These replace the sheet library's own parts, which screen readers announce as English sliders.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';

export const HANDLE_HEIGHT = 24;

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      pointerEvents="none"
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.handle }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 44, height: 4, borderRadius: radii.pill },
});
