import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radii, spacing, typography, useTheme } from '../theme';
import { Text } from './Text';
import { MAX_FONT_SCALE } from './useFontScale';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint: string;
  /** Replaces the hint. */
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const { colors, tones } = useTheme();
  const borderColor = error === undefined ? colors.handle : tones.danger.text;
  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{label}</Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { borderColor, color: colors.text }]}
        {...inputProps}
      />
      <Text
        variant="caption"
        aria-live="polite"
        color="textSecondary"
        tone={error === undefined ? undefined : 'danger'}
      >
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...typography.bodyLarge,
    minHeight: 104,
    maxHeight: 200,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.lg,
    textAlignVertical: 'top',
  },
});
