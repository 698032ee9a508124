import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { selectRegionEntries } from '../features/regions';
import { useFeatures } from '../hooks';
import { radii } from '../theme';
import { Button, Notice, Section, Skeleton, Text } from '../ui';
import { RegionCard } from './regions/RegionCard';

const CARD_HEIGHT = 78;

/** The offline section of Settings. */
export function RegionSettings(): ReactElement {
  const { t } = useTranslation('regions');
  const { regions } = useFeatures();
  const state = useStore(regions.store);
  const entries = selectRegionEntries(state);

  useEffect(() => void regions.loadOffers(), [regions]);

  return (
    <Section title={t('title')}>
      <Text variant="caption" color="textSecondary">
        {t('description')}
      </Text>
      {entries.map((entry) => (
        <RegionCard key={entry.region} entry={entry} />
      ))}
      {state.offerStatus === 'loading' && state.offers.length === 0 && (
        <View accessible aria-busy aria-label={t('offers.loading')}>
          <Skeleton height={CARD_HEIGHT} borderRadius={radii.xl} />
        </View>
      )}
      {state.offerStatus === 'loaded' && entries.length === 1 && (
        <Text variant="caption" color="textSecondary">
          {t('offers.empty')}
        </Text>
      )}
      {state.offerStatus === 'failed' && (
        <Notice
          tone="neutral"
          icon={CloudOff}
          title={t('offers.failed')}
          body={t('offers.failedBody')}
        >
          <Button
            isCompact
            variant="contrast"
            label={t('action.retry')}
            onPress={() => void regions.loadOffers()}
          />
        </Notice>
      )}
    </Section>
  );
}
