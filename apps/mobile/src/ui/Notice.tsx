import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useTheme, type Tone } from '../theme';
import type { IconComponent } from './IconComponent';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  body?: string;
  /** A centered pill with a shadow, for use over a map. */
  isFloating?: boolean;
  /** Actions, below the text. */
  children?: ReactNode;
}

export function Notice({
  tone,
  icon: Icon,
  title,
  body,
  isFloating = false,
  children,
}: NoticeProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, isFloating && styles.floating, { backgroundColor: fill }]}
    >
      <View style={styles.row}>
        <View>
          <Icon size={20} color={text} />
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
          {body !== undefined && (
            <Text variant="caption" tone={tone}>
              {body}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.lg },
  floating: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.xl,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flexShrink: 1, gap: 2 },
});
