import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectHasFinishedFlight } from '../../features/sharing';
import { useFeatures } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { Button, ConfirmSheet } from '../../ui';

type StopSharingButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'style'>;

/** Asks for confirmation, stops the share, and opens the summary if there is a flight to show. */
export function StopSharingButton(buttonProps: StopSharingButtonProps): ReactElement {
  const { t } = useTranslation('pilot');
  const { sharing } = useFeatures();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function stopSharing(): void {
    sharing.stopSharing();
    if (selectHasFinishedFlight(sharing.store.getState())) {
      navigation.popToTop();
      navigation.navigate('FlightSummary');
    }
  }

  return (
    <>
      <Button {...buttonProps} label={t('stop.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('stop.title')}
          body={t('stop.body')}
          confirmLabel={t('stop.confirm')}
          cancelLabel={t('stop.cancel')}
          onConfirm={stopSharing}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
