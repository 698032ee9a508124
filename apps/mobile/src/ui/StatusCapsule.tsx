import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { indicatorColors, radii, shadows, spacing, useTheme, type Tone } from '../theme';
import { Text } from './Text';

/** The dark status line over a map. */
export function StatusCapsule({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const indicatorColor = indicatorColors[tone];
  return (
    <View style={[styles.capsule, { backgroundColor: colors.ink }]}>
      <View style={[styles.halo, { backgroundColor: `${indicatorColor}40` }]}>
        <View style={[styles.dot, { backgroundColor: indicatorColor }]} />
      </View>
      <Text variant="bodyStrong" color="onInk" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.xl,
    boxShadow: shadows.floating,
  },
  halo: { padding: spacing.xs, borderRadius: radii.pill },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
