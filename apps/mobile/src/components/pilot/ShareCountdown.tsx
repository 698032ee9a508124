import { SHARE_LIFETIME_MS } from '@downwind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRemainingMs, type ActiveShare } from '../../features/sharing';
import { useFormatter, useTimeMs } from '../../hooks';
import { spacing } from '../../theme';
import { Badge, Card, Label, ProgressBar, Skeleton, Text } from '../../ui';
import { useCountdown } from './useCountdown';
import { useSharingState } from './useSharingState';
import { useUploadStatus } from './useUploadStatus';

export function ShareCountdown({ share }: { share: ActiveShare }): ReactElement {
  const { t } = useTranslation('pilot');
  const { formatClockTime } = useFormatter();
  const status = useUploadStatus();
  const countdown = useCountdown(share);
  const remainingFraction = getRemainingMs(share, useTimeMs()) / SHARE_LIFETIME_MS;
  const lastUploadTimeMs = useSharingState((state) => state.upload.lastUploadTimeMs);

  const lastUpload =
    lastUploadTimeMs === null
      ? t('countdown.noUpload')
      : t('countdown.lastUpload', { time: formatClockTime(lastUploadTimeMs, 'seconds') });
  const deletion = t('countdown.deletedAt', { time: formatClockTime(share.expiresAtMs) });

  return (
    <Card variant="ink" style={styles.card}>
      <View>
        <View style={styles.header}>
          <Label color="onInkSecondary">{t('countdown.endsIn')}</Label>
          <Badge {...status} />
        </View>
        <Text
          role="timer"
          variant="countdown"
          color="onInk"
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {countdown}
        </Text>
      </View>
      <ProgressBar
        label={t('countdown.timeLeft')}
        fraction={remainingFraction}
        trackColor="inkRaised"
      />
      <Text variant="caption" color="onInkSecondary">{`${lastUpload} · ${deletion}`}</Text>
    </Card>
  );
}

export function ShareCountdownSkeleton(): ReactElement {
  return (
    <Card variant="ink" style={styles.card}>
      <Skeleton color="inkRaised" height={20} width="25%" />
      <Skeleton color="inkRaised" height={60} width="65%" />
      <Skeleton color="inkRaised" height={5} />
      <Skeleton color="inkRaised" height={18} width="75%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
