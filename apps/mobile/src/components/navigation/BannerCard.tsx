import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../../ui';

export const BANNER_ICON_SIZE = 56;

interface BannerCardProps {
  icon: ReactNode;
  /** A distance readout or a title. */
  headline: ReactNode;
  instruction?: string;
  /** A tab under the card's left edge. */
  tab?: ReactNode;
}

/** The dark card at the top of the navigation screen. */
export function BannerCard({ icon, headline, instruction, tab }: BannerCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View pointerEvents="none" style={styles.banner}>
      <View
        accessible
        role="summary"
        style={[
          styles.card,
          tab !== undefined && styles.cardWithTab,
          { backgroundColor: colors.ink },
        ]}
      >
        <View style={styles.icon}>{icon}</View>
        <View style={styles.texts}>
          {headline}
          {instruction !== undefined && (
            <Text variant="instruction" color="onInk" maxFontSizeMultiplier={1.3}>
              {instruction}
            </Text>
          )}
        </View>
      </View>
      {tab !== undefined && (
        <View style={[styles.tab, { backgroundColor: colors.inkRaised }]}>{tab}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  card: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    boxShadow: shadows.floating,
  },
  cardWithTab: { borderBottomLeftRadius: 0 },
  icon: { width: BANNER_ICON_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
  tab: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
