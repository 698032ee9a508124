import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures, useServices } from '../hooks';
import type { ScreenProps } from '../navigation/routes';
import { Button, Card, EmptyState, IconDisc, ListRow, Page } from '../ui';

export function BackgroundPermissionScreen({
  navigation,
  route,
}: ScreenProps<'BackgroundPermission'>): ReactElement {
  const { t } = useTranslation('permission');
  const { location } = useFeatures();
  const { operatingSystem } = useServices().device;

  function requestPermission(): void {
    navigation.goBack();
    void location.requestBackgroundPermission();
  }

  return (
    <Page
      footer={
        <>
          <Button label={t('continue')} onPress={requestPermission} />
          <Button variant="secondary" label={t('notNow')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <EmptyState
        illustration={<IconDisc icon={Smartphone} tone="danger" size={104} />}
        hasDetails
        title={t('background.title')}
        body={t(`background.${route.params.purpose}`)}
      />
      <Card>
        <ListRow
          leading={<IconDisc icon={Check} />}
          title={t(`background.choice.${operatingSystem}`)}
          subtitle={t('background.choiceBody')}
        />
        <ListRow
          leading={<IconDisc icon={ShieldCheck} />}
          title={t('explanation.backgroundTitle')}
          subtitle={t('explanation.backgroundBody')}
        />
      </Card>
    </Page>
  );
}
