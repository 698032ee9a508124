import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeatures } from '../../hooks';
import { ActionButton } from './ActionButton';

export function TextMessageButton({ variant }: { variant: 'primary' | 'contrast' }): ReactElement {
  const { t } = useTranslation('pilot');
  const { sharing } = useFeatures();
  return (
    <ActionButton
      variant={variant}
      icon={MessageSquareText}
      label={t('textMessage.send')}
      action={sharing.sendPositionByTextMessage}
    />
  );
}
