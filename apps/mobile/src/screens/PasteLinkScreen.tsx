import { parseSharedText, type InvalidTextCause } from '@downwind/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/routes';
import { Button, Page, TextField } from '../ui';

export function PasteLinkScreen({ navigation }: ScreenProps<'PasteLink'>): ReactElement {
  const { t } = useTranslation(['crew', 'core']);
  const [text, setText] = useState('');
  const [cause, setCause] = useState<InvalidTextCause | null>(null);

  function submitText(): void {
    const parsed = parseSharedText(text);
    if (parsed.kind === 'invalid') setCause(parsed.cause);
    else navigation.navigate('OpenLink', { text });
  }

  return (
    <Page title={t('paste.title')} onBack={() => navigation.goBack()}>
      <TextField
        autoFocus
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        label={t('paste.label')}
        hint={t('paste.hint')}
        error={cause ? t(`core:invalidText.${cause}`) : undefined}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setCause(null);
        }}
        onSubmitEditing={submitText}
      />
      <Button label={t('paste.open')} onPress={submitText} />
    </Page>
  );
}
