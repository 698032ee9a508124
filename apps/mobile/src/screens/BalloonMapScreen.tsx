import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BalloonMap } from '../components/balloonMap/BalloonMap';
import { ShareEndedPage } from '../components/ShareEndedPage';
import { isShareUsable, selectShare } from '../features/receivedShares';
import { useFeatures } from '../hooks';
import type { ScreenProps } from '../navigation/routes';

export function BalloonMapScreen({ navigation, route }: ScreenProps<'BalloonMap'>): ReactElement {
  const { t } = useTranslation('crew');
  const share = useStore(useFeatures().receivedShares.store, (state) =>
    selectShare(state, route.params.shareId),
  );

  if (!share || !isShareUsable(share)) {
    return <ShareEndedPage title={t('open.endedTitle')} body={t('map.endedBody')} />;
  }
  return <BalloonMap share={share} onBack={() => navigation.goBack()} />;
}
