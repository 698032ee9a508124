import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme, type Theme } from '../theme';
import type { IconComponent } from './IconComponent';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'contrast' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** 44 points high instead of 56; not for use in flight or while driving. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
): { fill: string; text: string } {
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: { fill: colors.fill, text: colors.text },
    contrast: { fill: colors.contrast, text: colors.onContrast },
    danger: tones.danger,
    link: { fill: 'transparent', text: colors.primaryText },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { fill, text } = isDisabled ? theme.tones.neutral : getVariantColors(theme, variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: fill }, style]}
    >
      {isBusy && <ActivityIndicator color={text} />}
      {!isBusy && Icon && <Icon size={isCompact ? 18 : 20} color={text} strokeWidth={2.2} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        isCentered
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: sizes.control / 2,
  },
  compact: {
    minHeight: sizes.minimumControl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
