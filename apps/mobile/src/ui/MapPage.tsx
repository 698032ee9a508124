import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

import { radii, shadows, spacing, useTheme } from '../theme';
import { MapSheet } from './MapSheet';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './useFontScale';

const MAX_SIDE_PANEL_WIDTH = 380;
const MAX_SIDE_PANEL_FRACTION = 0.52;
/** Text grows only until banner and sheet are as crowded as on a screen of this height. */
const MIN_SCALED_FRAME_HEIGHT = 520;
const MIN_FONT_SCALE_LIMIT = 1.2;

interface MapPageProps {
  /** `padding` is the part of the map that the header, the notices and the sheet cover. */
  renderMap: (padding: EdgeInsets) => ReactNode;
  header: ReactNode;
  /** Under the header. */
  notices?: ReactNode;
  /** Floating buttons at the lower right. */
  controls?: ReactNode;
  /** The sheet's content. */
  children: ReactNode;
  details?: ReactNode;
}

function getMaxFontScale(frameHeight: number): number {
  return Math.min(
    MAX_FONT_SCALE,
    Math.max(MIN_FONT_SCALE_LIMIT, frameHeight / MIN_SCALED_FRAME_HEIGHT),
  );
}

/** A full-bleed map with a header and a sheet; in landscape both form a panel on the left. */
export function MapPage({
  renderMap,
  header,
  notices,
  controls,
  children,
  details,
}: MapPageProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const isLandscape = frame.width > frame.height;
  const panelWidth = Math.min(MAX_SIDE_PANEL_WIDTH, frame.width * MAX_SIDE_PANEL_FRACTION);
  const overlayInsets = useMemo<EdgeInsets>(
    () =>
      isLandscape
        ? { ...insets, left: insets.left + panelWidth }
        : { ...insets, top: insets.top + headerHeight, bottom: sheetHeight },
    [isLandscape, insets, panelWidth, headerHeight, sheetHeight],
  );
  const padding = useMemo(
    () => ({ ...overlayInsets, top: overlayInsets.top + noticesHeight }),
    [overlayInsets, noticesHeight],
  );

  return (
    <MaxFontScaleContext value={getMaxFontScale(frame.height)}>
      <View style={[styles.page, { backgroundColor: colors.fill }]}>
        <View style={StyleSheet.absoluteFill}>{renderMap(padding)}</View>
        <View pointerEvents="box-none" style={[styles.overlay, overlayInsets]}>
          <View
            pointerEvents="box-none"
            onLayout={(event) => setNoticesHeight(event.nativeEvent.layout.height)}
            style={styles.notices}
          >
            {notices}
          </View>
          <View pointerEvents="box-none" style={styles.controls}>
            {controls}
          </View>
        </View>
        {isLandscape ? (
          <View
            pointerEvents="box-none"
            style={[
              styles.panel,
              { top: insets.top, bottom: insets.bottom, left: insets.left, width: panelWidth },
            ]}
          >
            {header}
            <View style={[styles.panelCard, { backgroundColor: colors.surface }]}>
              <ScrollView contentContainerStyle={styles.panelContent}>
                {children}
                {details}
              </ScrollView>
            </View>
          </View>
        ) : (
          <>
            <View
              pointerEvents="box-none"
              onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
              style={[styles.header, { top: insets.top }]}
            >
              {header}
            </View>
            <MapSheet details={details} onCollapsedHeightChange={setSheetHeight}>
              {children}
            </MapSheet>
          </>
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  overlay: { position: 'absolute', padding: spacing.md },
  notices: { gap: spacing.sm },
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    gap: spacing.md,
    alignItems: 'flex-end',
  },
  panel: {
    position: 'absolute',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  panelCard: { flexShrink: 1, borderRadius: radii.xl, boxShadow: shadows.floating },
  panelContent: { gap: spacing.sm, padding: spacing.md },
});
