import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './useFontScale';

/** On a lower screen, a pinned footer would leave no room for the content. */
const MIN_PINNED_FOOTER_FRAME_HEIGHT = 500;
/** Text grows only until its lines are as short as on a screen of this width. */
const MIN_SCALED_FRAME_WIDTH = 195;

interface PageProps {
  title?: string;
  /** Shows the back button. A page without one has a large title. */
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Actions that stay in view at the bottom; in landscape they follow the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen inside the safe area, as one centered column. */
export function Page({ title, onBack, headerAction, footer, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  const frame = useSafeAreaFrame();
  const maxFontScale = Math.min(MAX_FONT_SCALE, frame.width / MIN_SCALED_FRAME_WIDTH);
  const canPinFooter = frame.height >= MIN_PINNED_FOOTER_FRAME_HEIGHT;
  const isFooterPinned = footer !== undefined && canPinFooter;
  return (
    <MaxFontScaleContext value={maxFontScale}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.page, safeArea, { backgroundColor: colors.background }]}
      >
        <View style={[styles.column, styles.header]}>
          {onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
          <View style={styles.title}>
            {title !== undefined && (
              <Text
                variant={onBack ? 'title' : 'largeTitle'}
                role="heading"
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            )}
          </View>
          {headerAction}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, !isFooterPinned && bottomPadding]}
        >
          {children}
          {footer !== undefined && !isFooterPinned && <View style={styles.footer}>{footer}</View>}
        </ScrollView>
        {isFooterPinned && (
          <View style={[styles.column, styles.footer, styles.pinnedFooter, bottomPadding]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  pinnedFooter: { paddingTop: spacing.md },
  footer: { marginTop: 'auto', gap: spacing.md },
});
