import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, sizes, spacing } from '../theme';
import { HANDLE_HEIGHT, SheetBackground, SheetHandle } from './sheetParts';

const MAX_COLLAPSED_FRACTION = 0.62;

interface MapSheetProps {
  children: ReactNode;
  /** Below `children`, revealed by dragging the sheet up or tapping its handle. */
  details?: ReactNode;
  onCollapsedHeightChange: (height: number) => void;
}

/** The persistent sheet under a map. Its snap points follow the measured content. */
export function MapSheet({
  children,
  details,
  onCollapsedHeightChange,
}: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const sheetRef = useRef<BottomSheet>(null);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);

  const collapsedHeight =
    HANDLE_HEIGHT + Math.min(summaryHeight, frame.height * MAX_COLLAPSED_FRACTION);
  const expandedHeight = Math.min(
    HANDLE_HEIGHT + contentHeight,
    frame.height - insets.top - spacing.xs,
  );
  const isExpandable = expandedHeight > collapsedHeight + 1;
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const marginHorizontal = Math.max(0, (frame.width - sizes.maxContentWidth) / 2);

  useEffect(
    () => onCollapsedHeightChange(collapsedHeight),
    [collapsedHeight, onCollapsedHeightChange],
  );

  useEffect(() => {
    // The library leaves the sheet where it is when its current snap point disappears.
    if (isExpanded && !isExpandable) sheetRef.current?.snapToIndex(0);
  }, [isExpanded, isExpandable]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={isExpandable ? [collapsedHeight, expandedHeight] : [collapsedHeight]}
      onChange={(index) => setIsExpanded(index > 0)}
      handleComponent={null}
      containerStyle={{ marginHorizontal }}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
    >
      {isExpandable ? (
        <Pressable
          role="button"
          aria-label={t(isExpanded ? 'showLess' : 'showMore')}
          hitSlop={{ bottom: sizes.minimumControl - HANDLE_HEIGHT }}
          onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
        >
          <SheetHandle />
        </Pressable>
      ) : (
        <SheetHandle />
      )}
      <BottomSheetScrollView>
        <View onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>
          <View
            onLayout={(event) => setSummaryHeight(event.nativeEvent.layout.height)}
            style={[styles.content, bottomPadding]}
          >
            {children}
          </View>
          {details !== undefined && <View style={[styles.content, bottomPadding]}>{details}</View>}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { boxShadow: shadows.floating },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
