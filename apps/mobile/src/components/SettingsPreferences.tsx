import { UNIT_SYSTEMS } from '@downwind/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { useStore } from 'zustand';

import { EXTERNAL_APPS } from '../features/settings';
import { useExternalMaps, useFeatures } from '../hooks';
import { dayTheme, indicatorColors, spacing } from '../theme';
import { Card, ListRow, Notice, SegmentedControl, Text } from '../ui';
import { OffRoadSelector } from './OffRoadSelector';

interface PreferenceProps {
  title: string;
  description?: string;
  children: ReactNode;
}

function Preference({ title, description, children }: PreferenceProps): ReactElement {
  return (
    <View style={styles.preference}>
      <Text variant="bodyStrong">{title}</Text>
      {children}
      {description !== undefined && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

export function SettingsPreferences(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { settings } = useFeatures();
  const { getAppName } = useExternalMaps();
  const { units, defaultProfile, externalApp, voice, hasSaveFailed } = useStore(settings.store);

  return (
    <>
      {hasSaveFailed && <Notice tone="danger" icon={TriangleAlert} title={t('saveFailed')} />}
      <Card style={styles.card}>
        <Preference title={t('units.title')} description={t(`units.description.${units}`)}>
          <SegmentedControl
            label={t('units.title')}
            options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={units}
            onChange={(value) => settings.updateSettings({ units: value })}
          />
        </Preference>
        <Preference
          title={t('defaultProfile')}
          description={t(`common:offRoad.description.${defaultProfile}`)}
        >
          <OffRoadSelector
            profile={defaultProfile}
            onChange={(value) => settings.updateSettings({ defaultProfile: value })}
          />
        </Preference>
        <Preference title={t('externalApp')}>
          <SegmentedControl
            label={t('externalApp')}
            options={EXTERNAL_APPS.map((value) => ({ value, label: getAppName(value) }))}
            value={externalApp}
            onChange={(value) => settings.updateSettings({ externalApp: value })}
          />
        </Preference>
        <ListRow
          title={t('voice.title')}
          subtitle={t('voice.description')}
          trailing={
            <Switch
              accessible
              aria-label={t('voice.title')}
              hitSlop={spacing.md}
              thumbColor={dayTheme.colors.surface}
              trackColor={{ false: indicatorColors.neutral, true: indicatorColors.success }}
              value={voice}
              onValueChange={(value) => settings.updateSettings({ voice: value })}
            />
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  preference: { gap: spacing.sm },
});
