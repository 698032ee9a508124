import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getBandMovement, isInBand, selectIsSharing, type WindBand } from '../../features/sharing';
import { useFeatures, useFormatter } from '../../hooks';
import { radii, spacing, useTheme } from '../../theme';
import { Readout, Text, useFontScale } from '../../ui';
import { useSharingState } from './useSharingState';

const MIN_RANGE_WIDTH = 76;

/** The wind in each altitude band that the flight has passed through, highest first. */
export function WindTable(): ReactElement {
  const { t } = useTranslation('pilot');
  const units = useStore(useFeatures().settings.store, (state) => state.units);
  const bands = useSharingState((state) => state.flight.windBands[units]);
  const altitudeM = useSharingState((state) =>
    selectIsSharing(state) && !state.isGpsLost
      ? (state.instruments.latestSample?.altM ?? null)
      : null,
  );

  return (
    <View style={styles.table}>
      <View>
        <Text variant="heading" role="heading">
          {t('wind.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(bands.length === 0 ? 'wind.empty' : 'wind.explanation')}
        </Text>
      </View>
      {bands.map((band) => (
        <WindRow
          key={band.lowerAltitudeM}
          band={band}
          isCurrent={altitudeM !== null && isInBand(band, altitudeM)}
        />
      ))}
    </View>
  );
}

const WindRow = memo(function WindRow({
  band,
  isCurrent,
}: {
  band: WindBand;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation('pilot');
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const formatter = useFormatter();
  const { speedMs, courseDeg } = getBandMovement(band);
  const range = `${formatter.formatAltitude(band.lowerAltitudeM).value}–${formatter.formatAltitude(band.upperAltitudeM).text}`;
  const speed = formatter.formatSpeed(speedMs);
  const track = formatter.formatBearing(courseDeg).value;
  const time = isCurrent ? t('wind.current') : formatter.formatClockTime(band.measuredAtMs);
  const color = isCurrent ? 'onContrast' : 'text';
  const secondaryColor = isCurrent ? 'onContrast' : 'textSecondary';

  return (
    <View
      accessible
      role="group"
      aria-label={t('wind.row', { range, speed: speed.text, track, time })}
      style={[styles.row, { backgroundColor: isCurrent ? colors.contrast : colors.fill }]}
    >
      <View style={[styles.range, { flexBasis: MIN_RANGE_WIDTH * fontScale }]}>
        <Text variant="bodyStrong" color={color}>
          {range}
        </Text>
        <Text variant="caption" color={secondaryColor}>
          {time}
        </Text>
      </View>
      <View style={styles.movement}>
        <View style={styles.track}>
          <View style={{ transform: [{ rotate: `${courseDeg}deg` }] }}>
            <ArrowUp size={22} strokeWidth={2.6} color={colors.accent} />
          </View>
          <Readout value={track} color={color} />
        </View>
        <View style={styles.speed}>
          <Readout {...speed} color={color} unitColor={secondaryColor} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  range: { flexGrow: 1 },
  movement: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  speed: { minWidth: 72, alignItems: 'flex-end' },
});
