import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isShareEnded, type FailureCause, type NavSession } from '../../features/guidance';
import { useFeatures, useWatchedShare } from '../../hooks';
import { spacing } from '../../theme';
import { Button, IconDisc, Text } from '../../ui';
import { OffRoadSelector } from '../OffRoadSelector';

interface RouteFailureSheetProps {
  session: NavSession;
  cause: FailureCause;
  onHandOff: () => void;
}

/** Shown in place of the trip when the first route fails. */
export function RouteFailureSheet({
  session,
  cause,
  onHandOff,
}: RouteFailureSheetProps): ReactElement {
  const { t } = useTranslation(['guidance', 'common', 'crew']);
  const { guidance } = useFeatures();
  // Guidance has released the share, and the hand-off needs its newest position.
  useWatchedShare(session.shareId);
  const isUnavailable = cause === 'server_unavailable';
  return (
    <>
      <View role="alert" style={styles.message}>
        <IconDisc icon={isUnavailable ? CloudOff : RouteOff} tone="warning" />
        <View style={styles.texts}>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
            {t(`failure.${cause}.title`)}
          </Text>
          <Text color="textSecondary">{t(`failure.${cause}.body`)}</Text>
        </View>
      </View>
      {cause === 'no_route' && !isShareEnded(session) ? (
        <OffRoadSelector
          profile={session.profile}
          onChange={(profile) => guidance.startNavigation(session.shareId, profile)}
        />
      ) : (
        <Button
          variant={isUnavailable ? 'primary' : 'secondary'}
          label={t('common:retry')}
          onPress={guidance.retryRoute}
        />
      )}
      <Button
        variant={isUnavailable ? 'secondary' : 'primary'}
        icon={ExternalLink}
        label={t('crew:handOff.open')}
        onPress={onHandOff}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
