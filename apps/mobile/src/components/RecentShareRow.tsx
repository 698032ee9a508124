import dayjs from 'dayjs';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { selectSessionFor } from '../features/guidance';
import { getShareStatus, type ReceivedShare, type ShareStatus } from '../features/receivedShares';
import {
  useFeatures,
  useFormatter,
  usePlaceTitle,
  useTimeSelector,
  useWatchedShare,
} from '../hooks';
import { sizes, spacing, type Tone } from '../theme';
import { Badge, Card, IconButton, Text, Touchable } from '../ui';
import { BalloonIllustration } from './BalloonIllustration';

const ID_PREFIX_LENGTH = 6;

const STATUS_BADGES = {
  live: { textKey: 'core:share.live', tone: 'success' },
  stale: { textKey: 'core:share.stale', tone: 'warning' },
  noRecentUpdate: { textKey: 'core:share.stale', tone: 'warning' },
  waiting: { textKey: 'status.waiting', tone: 'info' },
  coordinates: { textKey: 'status.coordinates', tone: 'info' },
  ended: { textKey: 'status.ended', tone: 'neutral' },
} as const satisfies Record<ShareStatus, { textKey: string; tone: Tone }>;

interface RecentShareRowProps {
  share: ReceivedShare;
  onOpen: () => void;
  onRemove: () => void;
}

function useOpenedText(openedAt: number): string {
  const { t } = useTranslation('home');
  const { formatClockTime } = useFormatter();
  const dayCount = useTimeSelector((timeMs) =>
    dayjs(timeMs).startOf('day').diff(dayjs(openedAt).startOf('day'), 'day'),
  );
  if (dayCount <= 0) return t('opened.today', { time: formatClockTime(openedAt) });
  return dayCount === 1 ? t('opened.yesterday') : t('opened.daysAgo', { count: dayCount });
}

export function RecentShareRow({ share, onOpen, onRemove }: RecentShareRowProps): ReactElement {
  const { t } = useTranslation(['home', 'core']);
  useWatchedShare(share.shareId);
  const status = useTimeSelector((timeMs) => getShareStatus(share, timeMs));
  const openedText = useOpenedText(share.openedAt);
  const title =
    usePlaceTitle(share.lastFix) ?? t(share.isEnded ? 'core:share.ended' : 'core:share.waiting');
  const idPrefix =
    status === 'coordinates' ? '' : `${share.shareId.slice(0, ID_PREFIX_LENGTH)}… · `;
  // Without its entry, guidance would no longer receive the balloon.
  const isDestination = useStore(
    useFeatures().guidance.store,
    (state) => selectSessionFor(state, share.shareId) !== null,
  );
  const badge = STATUS_BADGES[status];

  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.link}>
        <BalloonIllustration size={sizes.minimumControl} isLive={status === 'live'} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            <Badge label={t(badge.textKey)} tone={badge.tone} />
          </View>
          <Text variant="caption" color="textSecondary">
            {idPrefix + openedText}
          </Text>
        </View>
      </Touchable>
      {!isDestination && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('remove.label', { title })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
