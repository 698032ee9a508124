import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { selectLocationAccess } from '../features/location';
import { useFeatures } from '../hooks';
import { Notice } from '../ui';
import { SystemSettingsButton } from './SystemSettingsButton';

/** Says why a running share or navigation gets no position. Renders nothing while it does. */
export function LocationNotice(): ReactElement | null {
  const { t } = useTranslation('permission');
  const { location } = useFeatures();
  const access = useStore(location.store, selectLocationAccess);
  const hasBackgroundFailed = useStore(location.store, (state) => state.hasBackgroundFailed);

  if (access !== 'available') {
    // A one-time permission returns to `undetermined` when it lapses.
    const cause = access === 'undetermined' ? 'denied' : access;
    return (
      <Notice tone="danger" icon={MapPinOff} title={t('needed.title')} body={t(`needed.${cause}`)}>
        <SystemSettingsButton isCompact />
      </Notice>
    );
  }
  if (!hasBackgroundFailed) return null;
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      title={t('background.failedTitle')}
      body={t('background.failedBody')}
    />
  );
}
