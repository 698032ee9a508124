import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Label } from './Label';
import { Readout, type ReadoutProps } from './Readout';

interface TileProps extends ReadoutProps {
  label: string;
}

/** A label over a readout. */
export function Tile({ label, ...readoutProps }: TileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${readoutProps.value} ${readoutProps.unit ?? ''}`.trim()}
      style={[styles.tile, { backgroundColor: colors.fill }]}
    >
      <Label>{label}</Label>
      <Readout {...readoutProps} />
    </View>
  );
}

/** Tiles share the row, and wrap when their content does not fit. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.lg,
  },
});
