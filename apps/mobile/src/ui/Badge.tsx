import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
