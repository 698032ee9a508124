import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isShareUsable, type ReceivedShare } from '../features/receivedShares';
import { useFeatures } from '../hooks';
import { Card, ConfirmSheet, IconDisc, ListRow } from '../ui';
import { RecentShareRow } from './RecentShareRow';

export function RecentShares({
  onOpenShare,
}: {
  onOpenShare: (shareId: string) => void;
}): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { receivedShares } = useFeatures();
  const shares = useStore(receivedShares.store, (state) => state.shares);
  const [shareIdToRemove, setShareIdToRemove] = useState<string | null>(null);

  function requestRemoval(share: ReceivedShare): void {
    if (isShareUsable(share)) setShareIdToRemove(share.shareId);
    else receivedShares.removeShare(share.shareId);
  }

  return (
    <>
      {shares.length === 0 && (
        <Card>
          <ListRow
            leading={<IconDisc icon={Link} tone="danger" />}
            title={t('emptyTitle')}
            subtitle={t('emptyBody')}
          />
        </Card>
      )}
      {shares.map((share) => (
        <RecentShareRow
          key={share.shareId}
          share={share}
          onOpen={() => onOpenShare(share.shareId)}
          onRemove={() => requestRemoval(share)}
        />
      ))}
      {shareIdToRemove !== null && (
        <ConfirmSheet
          title={t('remove.title')}
          body={t('remove.body')}
          confirmLabel={t('remove.confirm')}
          cancelLabel={t('common:cancel')}
          onConfirm={() => {
            receivedShares.removeShare(shareIdToRemove);
            setShareIdToRemove(null);
          }}
          onCancel={() => setShareIdToRemove(null)}
        />
      )}
    </>
  );
}
