import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectHasFinishedFlight } from '../../features/sharing';
import { useAppNavigation } from '../../navigation/routes';
import { useLocationIntent } from '../../navigation/useLocationIntent';
import { Button, EmptyState, Page, Text } from '../../ui';
import { BalloonIllustration } from '../BalloonIllustration';
import { DeletionNotice } from './DeletionNotice';
import { useSharingState } from './useSharingState';

/** Replaces the Share screen and the pilot view once the share has stopped or expired. */
export function SharingEndedPage(): ReactElement {
  const { t } = useTranslation('pilot');
  const navigation = useAppNavigation();
  const runIntent = useLocationIntent();
  const cause = useSharingState(({ share }) =>
    share.status === 'expired' ? 'expired' : 'stopped',
  );
  const hasFlight = useSharingState(selectHasFinishedFlight);

  function startNewShare(): void {
    navigation.popToTop();
    runIntent({ type: 'share' });
  }

  return (
    <Page
      onBack={() => navigation.popToTop()}
      footer={
        <>
          {hasFlight && (
            <Text variant="caption" color="textSecondary" isCentered>
              {t('ended.replacesFlight')}
            </Text>
          )}
          <Button label={t('ended.startNew')} onPress={startNewShare} />
          {hasFlight && (
            <Button
              variant="secondary"
              icon={RouteIcon}
              label={t('summary.title')}
              onPress={() => navigation.navigate('FlightSummary')}
            />
          )}
        </>
      }
    >
      <EmptyState
        illustration={<BalloonIllustration size={96} isLive={false} />}
        title={t(`ended.${cause}`)}
        body={t(`ended.${cause}Body`)}
      />
      <DeletionNotice />
    </Page>
  );
}
