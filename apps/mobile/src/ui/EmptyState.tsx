import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  /** One sentence that names the cause. */
  body: string;
}

/** Fills the free height of a `Page`; the next action belongs in the page's `footer`. */
export function EmptyState({ illustration, title, body }: EmptyStateProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary" isCentered>
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  illustration: { alignItems: 'center', marginBottom: spacing.lg },
});
