import { getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { selectCurrentShare } from '../features/receivedShares';
import { useFeatures, useFormatter, useOwnLocation, usePlaceTitle } from '../hooks';
import { HeroCard } from './HeroCard';

/** A separate component, so that Home uses the position only while there is a balloon. */
function BalloonWhereabouts({ balloon }: { balloon: LatLon }): string {
  const { formatDistance } = useFormatter();
  const placeTitle = usePlaceTitle(balloon);
  const ownLocation = useOwnLocation();
  const distance = ownLocation && formatDistance(getDistanceM(ownLocation, balloon)).text;
  return [placeTitle, distance].filter(Boolean).join(' · ');
}

export function CrewCard({
  onOpenShare,
}: {
  onOpenShare: (shareId: string) => void;
}): ReactElement {
  const { t } = useTranslation(['home', 'common', 'core']);
  const share = useStore(useFeatures().receivedShares.store, selectCurrentShare);
  const hint = share ? t('core:share.waiting') : t('noLinkHint');
  return (
    <HeroCard
      audience={t('crew')}
      title={t('common:goToBalloon')}
      subtitle={share?.lastFix ? <BalloonWhereabouts balloon={share.lastFix} /> : hint}
      icon={Navigation}
      color="ink"
      minHeight={124}
      isDisabled={!share}
      onPress={() => share && onOpenShare(share.shareId)}
    />
  );
}
