import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks';
import { Button } from '../ui';

export function SystemSettingsButton({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation('permission');
  const { linkHandler, logError } = useServices();
  return (
    <Button
      isCompact={isCompact}
      icon={Settings}
      label={t('openSettings')}
      onPress={() => void linkHandler.openSystemSettings().catch(logError)}
    />
  );
}
