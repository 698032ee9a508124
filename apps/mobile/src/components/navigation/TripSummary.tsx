import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRemaining, type GuidedSession } from '../../features/guidance';
import { useFormatter, useTimeSelector } from '../../hooks';
import { spacing } from '../../theme';
import { Readout, Text } from '../../ui';

/** "1.4 km · arrive 07:21". */
function useRemainingText(session: GuidedSession): string {
  const { t } = useTranslation('guidance');
  const { formatDistance, formatClockTime } = useFormatter();
  const { distanceM, durationS } = getRemaining(session);
  const time = useTimeSelector((timeMs) => formatClockTime(timeMs + durationS * 1000));
  return t('sheet.remaining', { distance: formatDistance(distanceM).text, time });
}

export function TripSummary({
  session,
  badge,
}: {
  session: GuidedSession;
  badge: ReactNode;
}): ReactElement {
  const { value, unit } = useFormatter().formatDuration(getRemaining(session).durationS);
  const remainingText = useRemainingText(session);
  return (
    <>
      <View style={styles.row}>
        <Readout variant="readoutMedium" tone="success" value={value} unit={unit} />
        {badge}
      </View>
      <Text variant="bodyLarge" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {remainingText}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
