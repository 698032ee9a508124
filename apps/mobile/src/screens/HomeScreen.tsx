import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CrewCard } from '../components/CrewCard';
import { NavigationStatusCard } from '../components/NavigationStatusCard';
import { PasteLinkButton } from '../components/PasteLinkButton';
import { PilotCard } from '../components/PilotCard';
import { RecentShares } from '../components/RecentShares';
import { SharingStatusCard } from '../components/SharingStatusCard';
import { selectIsSharing } from '../features/sharing';
import { useFeatures } from '../hooks';
import type { ScreenProps } from '../navigation/routes';
import { useLocationIntent } from '../navigation/useLocationIntent';
import { IconButton, Page, Section } from '../ui';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const isSharing = useStore(useFeatures().sharing.store, selectIsSharing);
  const runLocationIntent = useLocationIntent();

  function openBalloonMap(shareId: string): void {
    navigation.navigate('BalloonMap', { shareId });
  }

  return (
    <Page
      title={t('common:appName')}
      headerAction={
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <NavigationStatusCard onPress={() => navigation.navigate('Navigation')} />
      <SharingStatusCard
        onOpenShare={() => navigation.navigate('Share')}
        onOpenSummary={() => navigation.navigate('FlightSummary')}
      />
      <PilotCard
        isSharing={isSharing}
        onPress={() =>
          isSharing ? navigation.navigate('Share') : runLocationIntent({ type: 'share' })
        }
      />
      <CrewCard onOpenShare={openBalloonMap} />
      <Section
        title={t('recent')}
        action={
          <PasteLinkButton
            onPaste={(text) => navigation.navigate('OpenLink', { text })}
            onNothingToPaste={() => navigation.navigate('PasteLink')}
          />
        }
      >
        <RecentShares onOpenShare={openBalloonMap} />
      </Section>
    </Page>
  );
}
