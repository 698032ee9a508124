import { parseSharedText } from '@downwind/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../hooks';
import { spacing } from '../theme';
import { Button } from '../ui';

interface PasteLinkButtonProps {
  onPaste: (text: string) => void;
  /** The clipboard holds no link or coordinates, or the user denied the paste. */
  onNothingToPaste: () => void;
}

export function PasteLinkButton({ onPaste, onNothingToPaste }: PasteLinkButtonProps): ReactElement {
  const { t } = useTranslation('home');
  const { clipboard, logError } = useServices();

  function handleText(text: string): void {
    const parsed = parseSharedText(text);
    const isUnrelated =
      parsed.kind === 'invalid' && ['empty', 'unrecognized', 'tooLong'].includes(parsed.cause);
    if (isUnrelated) onNothingToPaste();
    else onPaste(text);
  }

  function handleError(error: unknown): void {
    logError(error);
    onNothingToPaste();
  }

  return (
    <Button
      isCompact
      variant="link"
      icon={ClipboardPaste}
      label={t('pasteLink')}
      onPress={() => void clipboard.getText().then(handleText, handleError)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
