import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BalloonSheetSkeleton } from '../components/balloonMap/BalloonSheetSkeleton';
import { ShareEndedPage } from '../components/ShareEndedPage';
import type { OpenResult } from '../features/receivedShares';
import { useFeatures } from '../hooks';
import type { ScreenProps } from '../navigation/routes';
import { Button, EmptyState, IconDisc, MapHeader, MapPage, Page, StatusCapsule } from '../ui';

export function OpenLinkScreen({ navigation, route }: ScreenProps<'OpenLink'>): ReactElement {
  const { text } = route.params;
  const { t } = useTranslation(['crew', 'common', 'core']);
  const { receivedShares } = useFeatures();
  const [failure, setFailure] = useState<Exclude<OpenResult, { outcome: 'opened' }> | null>(null);
  const goBack = (): void => navigation.goBack();

  useEffect(() => {
    if (failure) return;
    let isCurrent = true;
    void receivedShares.openInput(text).then((result) => {
      if (!isCurrent) return;
      if (result.outcome !== 'opened') return setFailure(result);
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'BalloonMap', params: { shareId: result.shareId } }],
      });
    });
    return () => {
      isCurrent = false;
    };
  }, [receivedShares, navigation, text, failure]);

  switch (failure?.outcome) {
    case 'ended':
      return <ShareEndedPage title={t('open.endedTitle')} body={t('open.endedBody')} />;
    case 'invalid':
      return (
        <ShareEndedPage
          title={t('open.invalidTitle')}
          body={t(`core:invalidText.${failure.cause}`)}
        />
      );
    case 'unreachable':
      return (
        <Page
          onBack={goBack}
          footer={
            <Button icon={RefreshCw} label={t('common:retry')} onPress={() => setFailure(null)} />
          }
        >
          <EmptyState
            illustration={<IconDisc icon={WifiOff} tone="warning" size={104} />}
            title={t('open.unreachableTitle')}
            body={t('open.unreachableBody')}
          />
        </Page>
      );
    case undefined:
      return (
        <MapPage
          renderMap={() => null}
          header={
            <MapHeader onBack={goBack}>
              <StatusCapsule tone="neutral" label={t('open.loading')} />
            </MapHeader>
          }
        >
          <BalloonSheetSkeleton />
        </MapPage>
      );
  }
}
