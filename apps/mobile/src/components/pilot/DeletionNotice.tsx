import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDeletionStatus } from '../../features/sharing';
import { Notice } from '../../ui';
import { useSharingState } from './useSharingState';

/** Whether the relay still holds the position of a stopped share. */
export function DeletionNotice({
  isFloating = false,
}: {
  isFloating?: boolean;
}): ReactElement | null {
  const { t } = useTranslation('pilot');
  switch (useSharingState(selectDeletionStatus)) {
    case 'deleting':
      return (
        <Notice
          tone="info"
          icon={Hourglass}
          title={t('deletion.deleting')}
          isFloating={isFloating}
        />
      );
    case 'pending':
      return (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('deletion.pending')}
          body={isFloating ? undefined : t('deletion.pendingBody')}
          isFloating={isFloating}
        />
      );
    case 'deleted':
      return (
        <Notice
          tone="success"
          icon={ShieldCheck}
          title={t('deletion.deleted')}
          isFloating={isFloating}
        />
      );
    case null:
      return null;
  }
}
