import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';
import { useScaledFrameHeight } from './useFontScale';

/** On a lower screen, the illustration would push the text out of view. */
const MIN_ILLUSTRATED_HEIGHTS = { alone: 480, aboveDetails: 640 };

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  /** One sentence that names the cause. */
  body: string;
  /** Set when a card follows it on the page. */
  hasDetails?: boolean;
}

/** Fills the free height of a `Page`; the next action belongs in the page's `footer`. */
export function EmptyState({
  illustration,
  title,
  body,
  hasDetails = false,
}: EmptyStateProps): ReactElement {
  const hasRoom =
    useScaledFrameHeight() >= MIN_ILLUSTRATED_HEIGHTS[hasDetails ? 'aboveDetails' : 'alone'];
  return (
    <View aria-live="polite" style={[styles.container, !hasRoom && styles.compact]}>
      {hasRoom && <View style={styles.illustration}>{illustration}</View>}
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
  compact: { paddingHorizontal: 0, paddingTop: 0 },
  illustration: { alignItems: 'center', marginBottom: spacing.lg },
});
