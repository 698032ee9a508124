import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, useTheme } from '../theme';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'filled' | 'ink';
}

export function Card({ variant = 'outlined', style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    filled: { backgroundColor: colors.fill },
    ink: { backgroundColor: colors.ink },
  }[variant];
  return <View style={[styles.card, variantStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.xl },
});
