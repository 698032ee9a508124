import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFixAgeMs, getShareStatus, type ReceivedShare } from '../../features/receivedShares';
import { useFormatter, useTimeMs } from '../../hooks';
import { StatusCapsule } from '../../ui';

export function BalloonAgeCapsule({ share }: { share: ReceivedShare }): ReactElement {
  const { t } = useTranslation(['crew', 'core']);
  const { formatAge } = useFormatter();
  const timeMs = useTimeMs();
  const updated = t('core:age.updated', { age: formatAge(getFixAgeMs(share, timeMs) ?? 0) });

  switch (getShareStatus(share, timeMs)) {
    case 'live':
      return <StatusCapsule tone="success" label={updated} />;
    case 'stale':
      return <StatusCapsule tone="warning" label={updated} />;
    case 'noRecentUpdate':
      return <StatusCapsule tone="danger" label={t('core:share.noRecentUpdate')} />;
    case 'coordinates':
      return <StatusCapsule tone="info" label={t('map.pastedPosition')} />;
    case 'waiting':
    case 'ended':
      return <StatusCapsule tone="neutral" label={t('map.waitingCapsule')} />;
  }
}
