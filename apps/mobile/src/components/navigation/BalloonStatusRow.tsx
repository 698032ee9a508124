import { formatCoordinates } from '@downwind/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBalloonLive, isFlying, isShareEnded, type NavSession } from '../../features/guidance';
import { useFormatter, useTimeSelector } from '../../hooks';
import { spacing } from '../../theme';
import { Badge, Text } from '../../ui';

function FreshnessBadge({ session }: { session: NavSession }): ReactElement | null {
  const { t } = useTranslation('core');
  const { formatAge } = useFormatter();
  const { balloon } = session;
  const staleAge = useTimeSelector((timeMs) =>
    balloon.recordedAtMs === null || isBalloonLive(balloon, timeMs)
      ? null
      : formatAge(timeMs - balloon.recordedAtMs),
  );
  if (isShareEnded(session)) return <Badge tone="neutral" label={t('share.ended')} />;
  if (staleAge !== null) return <Badge tone="warning" label={t('age.ago', { age: staleAge })} />;
  return balloon.recordedAtMs === null ? null : <Badge tone="success" label={t('share.live')} />;
}

interface BalloonStatusRowProps {
  session: NavSession;
  /** Beside the coordinates. */
  children?: ReactNode;
}

/** What the balloon is doing, and its coordinates to read out over the radio. */
export function BalloonStatusRow({ session, children }: BalloonStatusRowProps): ReactElement {
  const { t } = useTranslation(['guidance', 'core', 'crew']);
  const { formatAge } = useFormatter();
  const { balloon, landedAtMs } = session;
  const title = useTimeSelector((timeMs): string => {
    if (balloon.recordedAtMs === null) return t('crew:map.pastedPosition');
    if (landedAtMs !== null)
      return t('sheet.landedAgo', { age: formatAge(Math.max(0, timeMs - landedAtMs)) });
    if (balloon.isLanded) return t('core:balloon.landed');
    return isFlying(session, timeMs) ? t('core:balloon.flying') : t('sheet.balloon');
  });
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <Text variant="title" role="heading" style={styles.text}>
          {title}
        </Text>
        {/* Fixes stop with the navigation, so their age says nothing afterward. */}
        {session.status !== 'arrived' && <FreshnessBadge session={session} />}
      </View>
      <View style={styles.row}>
        <Text selectable color="textSecondary" style={styles.text}>
          {formatCoordinates(balloon)}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
