import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, sizes, useTheme } from '../theme';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is the 56-point button over a map. */
  variant?: 'filled' | 'plain' | 'floating';
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'filled',
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = { filled: colors.fill, plain: 'transparent', floating: colors.floating }[
    variant
  ];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, variant === 'floating' && styles.floating, { backgroundColor }]}
    >
      <Icon
        size={variant === 'floating' ? 24 : 22}
        color={variant === 'plain' ? colors.textSecondary : colors.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.minimumControl,
    height: sizes.minimumControl,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { width: sizes.control, height: sizes.control, boxShadow: shadows.floating },
});
