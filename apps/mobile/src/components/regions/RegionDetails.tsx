import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RESERVED_BYTES, type RegionEntry } from '../../features/regions';
import { useFeatures } from '../../hooks';
import { Button, Notice, ProgressBar, Text } from '../../ui';
import { useRegionTexts } from './useRegionTexts';

/** The lower part of a region's card: progress, a failure, or what can be done next. */
export function RegionDetails({ entry }: { entry: RegionEntry }): ReactElement | null {
  const { t } = useTranslation('regions');
  const { regions } = useFeatures();
  const { name, formatSize } = useRegionTexts(entry);
  const { region, installed, installation, source, isOfferIncompatible } = entry;
  const isUsable = installed !== undefined && !installed.isDamaged;
  const installRegion = (): void => void regions.installRegion(region);

  if (installation?.status === 'copying') return null;
  if (installation?.status === 'downloading') {
    const fraction = Math.min(1, installation.receivedBytes / installation.sizeBytes);
    return <ProgressBar label={name} fraction={fraction} />;
  }
  if (installation && source) {
    const size = formatSize(source.sizeBytes + RESERVED_BYTES);
    return (
      <>
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t(`failure.${installation.failure}`, { size })}
          body={isUsable ? t('note.unchanged') : undefined}
        />
        <Button
          isCompact
          variant="secondary"
          icon={RefreshCw}
          label={t('action.retry')}
          onPress={installRegion}
        />
      </>
    );
  }

  const isDownloadable = !installed && source !== undefined;
  return (
    <>
      {!isUsable && !isDownloadable && (
        <Text variant="caption" color="textSecondary">
          {t('note.serverRoutes')}
        </Text>
      )}
      {isOfferIncompatible && (
        <Text variant="caption" tone="warning">
          {t('note.incompatible')}
        </Text>
      )}
      {installed && source && (
        <Button
          isCompact
          variant="secondary"
          icon={RefreshCw}
          label={t(isUsable ? 'action.update' : 'action.repair', {
            size: formatSize(source.sizeBytes),
          })}
          onPress={installRegion}
        />
      )}
    </>
  );
}
