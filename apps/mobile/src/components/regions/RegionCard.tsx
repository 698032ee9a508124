import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { RegionEntry } from '../../features/regions';
import { useFeatures, useServices } from '../../hooks';
import { useTheme } from '../../theme';
import { Card, ConfirmSheet, IconButton, IconDisc, ListRow, Notice } from '../../ui';
import { RegionDetails } from './RegionDetails';
import { useRegionTexts } from './useRegionTexts';

function StatusIcon({ entry }: { entry: RegionEntry }): ReactElement {
  const { installed, installation } = entry;
  if (installation && installation.status !== 'failed')
    return <IconDisc icon={Download} tone="info" />;
  if (installed?.isDamaged) return <IconDisc icon={TriangleAlert} tone="danger" />;
  return installed ? <IconDisc icon={Check} tone="success" /> : <IconDisc icon={MapIcon} />;
}

/** One region with its state and actions. */
export function RegionCard({ entry }: { entry: RegionEntry }): ReactElement {
  const { t } = useTranslation('regions');
  const { colors } = useTheme();
  const { regions } = useFeatures();
  const { logError } = useServices();
  const { name, status, formatSize } = useRegionTexts(entry);
  const [deletion, setDeletion] = useState<'idle' | 'confirming' | 'failed'>('idle');
  const { region, installed, installation, source } = entry;

  function deleteRegion(): void {
    setDeletion('idle');
    regions.deleteRegion(region).catch((error: unknown) => {
      logError(error);
      setDeletion('failed');
    });
  }

  function renderControl(): ReactElement | null {
    if (installation?.status === 'copying')
      return <ActivityIndicator aria-label={status} color={colors.textSecondary} />;
    if (installation?.status === 'downloading') {
      return (
        <IconButton
          icon={X}
          label={t('action.cancel', { name })}
          onPress={() => regions.cancelDownload(region)}
        />
      );
    }
    if (entry.isDeletable) {
      return (
        <IconButton
          icon={Trash}
          label={t('action.delete', { name })}
          onPress={() => setDeletion('confirming')}
        />
      );
    }
    if (source && !installed && !installation) {
      return (
        <IconButton
          icon={Download}
          label={t('action.download', { name })}
          onPress={() => void regions.installRegion(region)}
        />
      );
    }
    return null;
  }

  return (
    <Card>
      <ListRow
        title={name}
        subtitle={status}
        leading={<StatusIcon entry={entry} />}
        trailing={renderControl()}
      />
      <RegionDetails entry={entry} />
      {deletion === 'failed' && (
        <Notice tone="danger" icon={TriangleAlert} title={t('failure.deletion')} />
      )}
      {deletion === 'confirming' && installed && (
        <ConfirmSheet
          title={t('confirmDelete.title', { name })}
          body={t('confirmDelete.body', { size: formatSize(installed.sizeBytes) })}
          confirmLabel={t('confirmDelete.confirm')}
          cancelLabel={t('confirmDelete.cancel')}
          onConfirm={deleteRegion}
          onCancel={() => setDeletion('idle')}
        />
      )}
    </Card>
  );
}
