import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Card, ListRow } from '../ui';

/** A card on Home that leads to something running or just finished. */
export function StatusRow({
  action,
  ...rowProps
}: ComponentProps<typeof ListRow> & { action?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <ListRow
        {...rowProps}
        trailing={!action && <ChevronRight size={20} color={colors.textSecondary} />}
      />
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
});
