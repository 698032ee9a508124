import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayTheme, radii, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Label, Text, Touchable, type IconComponent } from '../ui';

interface HeroCardProps {
  audience: string;
  title: string;
  subtitle: ReactNode;
  icon: IconComponent;
  color: ColorName;
  minHeight: number;
  artwork?: ReactNode;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One of the two large buttons on Home. */
export function HeroCard({
  icon: Icon,
  color,
  minHeight,
  isDisabled = false,
  ...props
}: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isDisabled ? 'textSecondary' : 'onInk';
  return (
    <Touchable
      aria-label={props.title}
      disabled={isDisabled}
      onPress={props.onPress}
      style={[
        styles.card,
        { minHeight, backgroundColor: isDisabled ? colors.fill : colors[color] },
      ]}
    >
      {props.artwork}
      <Label color={textColor}>{props.audience}</Label>
      <View style={[styles.row, props.artwork !== undefined && styles.belowArtwork]}>
        <View style={styles.texts}>
          <Text variant="title" color={textColor} maxFontSizeMultiplier={1.3} style={styles.title}>
            {props.title}
          </Text>
          <Text color={textColor}>{props.subtitle}</Text>
        </View>
        <View style={[styles.disc, { backgroundColor: isDisabled ? colors.border : colors.onInk }]}>
          <Icon size={22} color={isDisabled ? colors.textSecondary : dayTheme.colors[color]} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  // Text that wraps makes the card taller instead of running into the white balloon.
  belowArtwork: { marginTop: 76 },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: 26, lineHeight: 31 },
  disc: {
    width: sizes.minimumControl,
    height: sizes.minimumControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
