import { getLastSeenMovement } from '@downwind/core';
import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getFixAgeMs, getShareStatus, type ReceivedShare } from '../../features/receivedShares';
import { useFeatures, useFormatter, useTimeMs } from '../../hooks';
import { Notice } from '../../ui';

function LastSeenNotice({ share }: { share: ReceivedShare }): ReactElement | null {
  const { t } = useTranslation(['crew', 'core']);
  const formatter = useFormatter();
  const timeMs = useTimeMs();
  const age = formatter.formatAge(getFixAgeMs(share, timeMs) ?? 0);
  const movement =
    share.lastFix && getLastSeenMovement(share.lastFix, timeMs + share.clockOffsetMs);

  if (movement) {
    const direction = formatter.formatDirection(movement.courseDeg);
    const speed = formatter.formatSpeed(movement.speedMs).text;
    return (
      <Notice
        isFloating
        tone="warning"
        icon={Wind}
        title={t('core:balloon.lastSeenMoving', { age, direction, speed })}
      />
    );
  }
  if (getShareStatus(share, timeMs) !== 'noRecentUpdate') return null;
  return <Notice isFloating tone="warning" icon={History} title={t('map.lastPosition', { age })} />;
}

/** Says why the marker may not be where the balloon is. */
export function BalloonNotices({ share }: { share: ReceivedShare }): ReactElement {
  const { t } = useTranslation('crew');
  const isOffline = useStore(
    useFeatures().receivedShares.store,
    (state) => state.watched[share.shareId]?.isConnected === false,
  );
  return (
    <>
      {isOffline && <Notice isFloating tone="info" icon={WifiOff} title={t('map.offline')} />}
      <LastSeenNotice share={share} />
    </>
  );
}
