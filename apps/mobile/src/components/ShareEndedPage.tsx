import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/routes';
import { Button, EmptyState, Page } from '../ui';
import { BalloonIllustration } from './BalloonIllustration';

/** The end of a link that leads to no balloon. */
export function ShareEndedPage({ title, body }: { title: string; body: string }): ReactElement {
  const { t } = useTranslation(['crew', 'common']);
  const navigation = useAppNavigation();
  return (
    <Page
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Button label={t('common:backToHome')} onPress={() => navigation.popToTop()} />
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label={t('open.pasteAnother')}
            onPress={() => navigation.popTo('PasteLink')}
          />
        </>
      }
    >
      <EmptyState
        illustration={<BalloonIllustration size={128} isLive={false} />}
        title={title}
        body={body}
      />
    </Page>
  );
}
