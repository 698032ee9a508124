import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { NavigationView } from '../components/navigation/NavigationView';
import { ShareEndedPage } from '../components/ShareEndedPage';
import { selectIsNavigating } from '../features/guidance';
import { useFeatures } from '../hooks';
import type { ScreenProps } from '../navigation/routes';

export function NavigationScreen({ navigation }: ScreenProps<'Navigation'>): ReactElement {
  const { t } = useTranslation('crew');
  const { guidance } = useFeatures();
  const session = useStore(guidance.store, (state) => state.session);

  // Going back leaves a running navigation running, and dismisses one that is over.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!selectIsNavigating(guidance.store.getState())) guidance.endNavigation();
      }),
    [navigation, guidance],
  );

  function endNavigation(): void {
    navigation.goBack();
    guidance.endNavigation();
  }

  // The share ended before the navigation could start, or 4 h ago.
  if (!session) return <ShareEndedPage title={t('open.endedTitle')} body={t('map.endedBody')} />;
  return (
    <NavigationView session={session} onEnd={endNavigation} onLeave={() => navigation.popToTop()} />
  );
}
