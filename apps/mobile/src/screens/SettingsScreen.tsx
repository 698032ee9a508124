import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionSettings } from '../components/RegionSettings';
import { SettingsAbout } from '../components/SettingsAbout';
import { SettingsPreferences } from '../components/SettingsPreferences';
import type { ScreenProps } from '../navigation/routes';
import { Page } from '../ui';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Page title={t('title')} onBack={() => navigation.goBack()}>
      <SettingsPreferences />
      <RegionSettings />
      <SettingsAbout />
    </Page>
  );
}
