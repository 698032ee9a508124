import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DawnArtwork } from './DawnArtwork';
import { HeroCard } from './HeroCard';

interface PilotCardProps {
  isSharing: boolean;
  onPress: () => void;
}

export function PilotCard({ isSharing, onPress }: PilotCardProps): ReactElement {
  const { t } = useTranslation('home');
  return (
    <HeroCard
      audience={t('pilot')}
      title={t('sharePosition')}
      subtitle={t(isSharing ? 'sharingHint' : 'sharePositionHint')}
      icon={ArrowRight}
      color="primary"
      minHeight={228}
      artwork={<DawnArtwork />}
      onPress={onPress}
    />
  );
}
