import { formatCoordinates, getMovement, type PositionFix } from '@downwind/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getShareStatus, type ReceivedShare } from '../../features/receivedShares';
import { useFormatter, usePlaceTitle, useTimeSelector } from '../../hooks';
import { spacing } from '../../theme';
import { IconButton, Text } from '../../ui';

interface BalloonSummaryProps {
  share: ReceivedShare;
  fix: PositionFix;
  onHandOff: () => void;
}

export function BalloonSummary({ share, fix, onHandOff }: BalloonSummaryProps): ReactElement {
  const { t } = useTranslation(['crew', 'core']);
  const { formatSpeed } = useFormatter();
  const title = usePlaceTitle(fix);
  const isLive = useTimeSelector((timeMs) => getShareStatus(share, timeMs) === 'live');
  const movement = isLive ? getMovement(fix) : null;
  const coordinates = formatCoordinates(fix);

  const facts = [
    share.isEnded && t('core:share.ended'),
    fix.isLanded && t('core:balloon.landed'),
    movement && `${t('core:balloon.flying')} · ${formatSpeed(movement.speedMs).text}`,
    share.fixSource === 'textMessage' && t('core:share.textMessagePosition'),
    !movement && share.fixSource !== 'textMessage' && title !== coordinates && coordinates,
    fix.batteryPercent !== undefined && t('core:balloon.battery', { percent: fix.batteryPercent }),
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {facts.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {facts.join(' · ')}
          </Text>
        )}
      </View>
      <IconButton icon={ExternalLink} label={t('handOff.open')} onPress={onHandOff} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
