import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SystemSettingsButton } from '../components/SystemSettingsButton';
import { selectLocationAccess } from '../features/location';
import { useFeatures, useIsVisible } from '../hooks';
import type { ScreenProps } from '../navigation/routes';
import { useLocationIntent } from '../navigation/useLocationIntent';
import { Button, Card, EmptyState, IconDisc, ListRow, Page } from '../ui';

const EXPLANATION_ROWS = [
  { key: 'foreground', icon: LocateFixed },
  { key: 'background', icon: Smartphone },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function PermissionScreen({ navigation, route }: ScreenProps<'Permission'>): ReactElement {
  const { intent } = route.params;
  const { t } = useTranslation('permission');
  const { location } = useFeatures();
  const access = useStore(location.store, selectLocationAccess);
  const runLocationIntent = useLocationIntent();
  const goBack = (): void => navigation.goBack();

  // Waits for the foreground too: Android starts background updates only from there.
  const canContinue = useIsVisible() && access === 'available';
  const continueWithIntent = useEffectEvent(() => {
    goBack();
    runLocationIntent(intent);
  });
  useEffect(() => {
    if (canContinue) continueWithIntent();
  }, [canContinue]);

  if (access !== 'undetermined' && access !== 'available') {
    return (
      <Page onBack={goBack} footer={<SystemSettingsButton />}>
        <EmptyState
          illustration={<IconDisc icon={MapPinOff} tone="warning" size={104} />}
          title={t('needed.title')}
          body={t(`needed.${access}`)}
        />
      </Page>
    );
  }

  return (
    <Page
      onBack={goBack}
      footer={
        <Button label={t('continue')} onPress={() => void location.requestForegroundPermission()} />
      }
    >
      <EmptyState
        illustration={<IconDisc icon={MapPin} tone="danger" size={104} />}
        hasDetails
        title={t('explanation.title')}
        body={t(`explanation.${intent.type}`)}
      />
      <Card>
        {EXPLANATION_ROWS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconDisc icon={icon} />}
            title={t(`explanation.${key}Title`)}
            subtitle={t(`explanation.${key}Body`)}
          />
        ))}
      </Card>
    </Page>
  );
}
