import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { IconDisc, Text } from '../../ui';

/** Replaces the map until there is a position to center it on. */
export function GpsSearch({ padding }: { padding: EdgeInsets }): ReactElement {
  const { t } = useTranslation('pilot');
  return (
    <View aria-live="polite" style={[styles.area, padding]}>
      <IconDisc icon={Satellite} tone="info" size={64} />
      <Text variant="heading" maxFontSizeMultiplier={1.3} isCentered>
        {t('gps.waiting')}
      </Text>
      <Text color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
        {t('gps.advice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
