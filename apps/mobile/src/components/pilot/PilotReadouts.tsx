import { isAccurateFix, type UnitSystem } from '@downwind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, type Rect } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useFeatures, useFormatter } from '../../hooks';
import { spacing, type Tone } from '../../theme';
import { Tile, TileRow, type ReadoutProps } from '../../ui';
import { useSharingState } from './useSharingState';

/** Below this, a vertical speed is level flight within the GPS's noise. */
const MIN_COLORED_VERTICAL_SPEED_MS = 0.2;
/** The screen widths from which altitude and vertical speed share a row. Feet need more digits. */
const MIN_WIDTHS: Record<UnitSystem, { large: number; medium: number }> = {
  metric: { large: 375, medium: 320 },
  aviation: { large: 430, medium: 360 },
};

function getPrimaryVariant(frame: Rect, units: UnitSystem): ReadoutProps['variant'] {
  const isPortrait = frame.height > frame.width;
  if (isPortrait && frame.width >= MIN_WIDTHS[units].large) return 'readoutLarge';
  return frame.width >= MIN_WIDTHS[units].medium ? 'readoutMedium' : 'readout';
}

function getVerticalSpeedTone(verticalSpeedMs: number | null): Tone | undefined {
  if (verticalSpeedMs === null || Math.abs(verticalSpeedMs) < MIN_COLORED_VERTICAL_SPEED_MS)
    return undefined;
  return verticalSpeedMs > 0 ? 'success' : 'danger';
}

/** The five instruments. They go blank when the GPS is lost, rather than show old values. */
export function PilotReadouts(): ReactElement {
  const { t } = useTranslation(['pilot', 'core']);
  const formatter = useFormatter();
  const frame = useSafeAreaFrame();
  const units = useStore(useFeatures().settings.store, (state) => state.units);
  const instruments = useSharingState((state) => (state.isGpsLost ? null : state.instruments));
  const sample = instruments?.latestSample;
  const verticalSpeedMs = instruments?.verticalSpeedMs ?? null;
  const primaryVariant = getPrimaryVariant(frame, units);

  return (
    <View style={styles.rows}>
      <TileRow>
        <Tile
          label={t('core:readout.altitude')}
          variant={primaryVariant}
          {...formatter.formatAltitude(sample?.altM ?? null)}
        />
        <Tile
          label={t('readout.verticalSpeed')}
          variant={primaryVariant}
          tone={getVerticalSpeedTone(verticalSpeedMs)}
          {...formatter.formatVerticalSpeed(verticalSpeedMs)}
        />
      </TileRow>
      <TileRow>
        <Tile label={t('core:readout.speed')} {...formatter.formatSpeed(sample?.speedMs ?? null)} />
        <Tile
          label={t('core:readout.track')}
          value={formatter.formatBearing(instruments?.trackDeg ?? null).value}
        />
        <Tile
          label={t('readout.gps')}
          tone={sample && !isAccurateFix(sample) ? 'warning' : undefined}
          {...formatter.formatAccuracy(sample?.accuracyM ?? null)}
        />
      </TileRow>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
