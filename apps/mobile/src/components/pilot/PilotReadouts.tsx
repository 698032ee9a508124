import { isAccurateFix } from '@downwind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFormatter } from '../../hooks';
import { spacing, type Tone } from '../../theme';
import { Tile, TileRow } from '../../ui';
import { useSharingState } from './useSharingState';

/** Below this, a vertical speed is level flight within the GPS's noise. */
const MIN_COLORED_VERTICAL_SPEED_MS = 0.2;
const MIN_WIDTH_FOR_LARGE_READOUTS = 360;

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
  const instruments = useSharingState((state) => (state.isGpsLost ? null : state.instruments));
  const sample = instruments?.latestSample;
  const verticalSpeedMs = instruments?.verticalSpeedMs ?? null;
  const hasRoom = frame.width >= MIN_WIDTH_FOR_LARGE_READOUTS && frame.height > frame.width;
  const primaryVariant = hasRoom ? 'readoutLarge' : 'readoutMedium';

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
