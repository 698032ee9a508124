import { formatCoordinates } from '@downwind/core';
import type { LatLon } from '@downwind/routing/route';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EXTERNAL_APPS, type ExternalApp } from '../features/settings';
import { useExternalMaps, useFeatures, useServices } from '../hooks';
import { spacing } from '../theme';
import { Button, Card, IconButton, ListRow, ModalSheet, Notice } from '../ui';

interface HandOffSheetProps {
  target: LatLon;
  /** The balloon is outside the coverage: the preferred app opens without a tap. */
  isAutomatic?: boolean;
  onClose: () => void;
}

export function HandOffSheet({
  target,
  isAutomatic = false,
  onClose,
}: HandOffSheetProps): ReactElement {
  const { t } = useTranslation('crew');
  const { clipboard, logError } = useServices();
  const preferredApp = useStore(useFeatures().settings.store, (state) => state.externalApp);
  const { getAppName, openApp } = useExternalMaps();
  const [hasFailed, setHasFailed] = useState(false);
  const [isCopied, setIsCopied] = useState(false);
  const coordinates = formatCoordinates(target);
  const apps = [preferredApp, ...EXTERNAL_APPS.filter((app) => app !== preferredApp)];

  function openInMapApp(app: ExternalApp): void {
    openApp(app, target).catch(() => setHasFailed(true));
  }

  const handOffToPreferredApp = useEffectEvent(() => openInMapApp(preferredApp));
  useEffect(() => {
    if (isAutomatic) handOffToPreferredApp();
  }, [isAutomatic]);

  return (
    <ModalSheet
      title={t(isAutomatic ? 'handOff.automaticTitle' : 'handOff.open')}
      body={t(isAutomatic ? 'handOff.automaticBody' : 'handOff.body')}
      onClose={onClose}
    >
      <Card style={styles.coordinates}>
        <ListRow
          title={coordinates}
          subtitle={isCopied ? t('handOff.copied') : undefined}
          trailing={
            <IconButton
              icon={isCopied ? Check : Copy}
              label={t('handOff.copy')}
              onPress={() =>
                void clipboard.setText(coordinates).then(() => setIsCopied(true), logError)
              }
            />
          }
        />
      </Card>
      {hasFailed && <Notice tone="danger" icon={TriangleAlert} title={t('handOff.failed')} />}
      {apps.map((app) => (
        <Button
          key={app}
          variant={app === preferredApp ? 'primary' : 'secondary'}
          icon={ExternalLink}
          label={getAppName(app)}
          onPress={() => openInMapApp(app)}
        />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  coordinates: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
