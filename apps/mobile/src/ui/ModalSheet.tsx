import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../theme';
import { SheetBackground, SheetHandle } from './sheetParts';
import { Text } from './Text';

interface ModalSheetProps {
  title: string;
  body?: string;
  /** Called for the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A sheet over the whole screen. Render it while it is open. */
export function ModalSheet({ title, body, onClose, children }: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const marginHorizontal = Math.max(0, (frame.width - sizes.maxContentWidth) / 2);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A Modal is a separate native root on Android and needs its own gesture root. */}
      <GestureHandlerRootView>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          onClose={onClose}
          maxDynamicContentSize={frame.height - insets.top - spacing.lg}
          containerStyle={{ marginHorizontal }}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView
            contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
          >
            <Text variant="title" role="heading">
              {title}
            </Text>
            {body !== undefined && <Text color="textSecondary">{body}</Text>}
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
