import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';

interface MapHeaderProps {
  onBack: () => void;
  /** A `StatusCapsule`. */
  children: ReactNode;
}

export function MapHeader({ onBack, children }: MapHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" style={styles.header}>
      <IconButton variant="floating" icon={ChevronLeft} label={t('back')} onPress={onBack} />
      <View pointerEvents="none" style={styles.status}>
        {children}
      </View>
      <View pointerEvents="none" style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', justifyContent: 'center' },
  // Centers the capsule, with the width that the capsule leaves.
  spacer: { flexGrow: 1000, maxWidth: sizes.control },
});
