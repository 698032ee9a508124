import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RouteIcon from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectDeletionStatus,
  selectHasFinishedFlight,
  type ActiveShare,
} from '../features/sharing';
import { useFeatures } from '../hooks';
import { IconButton, IconDisc } from '../ui';
import { DeletionNotice } from './pilot/DeletionNotice';
import { useCountdown } from './pilot/useCountdown';
import { useExpiryWarning } from './pilot/useExpiryWarning';
import { useFlightTimes } from './pilot/useFlightTimes';
import { useSharingState } from './pilot/useSharingState';
import { useUploadStatus } from './pilot/useUploadStatus';
import { StatusRow } from './StatusRow';

interface SharingStatusCardProps {
  onOpenShare: () => void;
  onOpenSummary: () => void;
}

/** On Home: the running share, or what the last one left behind. Empty if there is nothing. */
export function SharingStatusCard({
  onOpenShare,
  onOpenSummary,
}: SharingStatusCardProps): ReactElement {
  const { t } = useTranslation('pilot');
  const { sharing } = useFeatures();
  const share = useSharingState((state) => state.share);
  const isDeletionPending = useSharingState(selectDeletionStatus) === 'pending';
  const hasFlight = useSharingState(selectHasFinishedFlight);
  const dismissButton = (
    <IconButton
      variant="plain"
      icon={X}
      label={t('home.dismiss')}
      onPress={sharing.dismissOutcome}
    />
  );

  return (
    <>
      {share.status === 'active' && <ActiveShareRow share={share} onPress={onOpenShare} />}
      {share.status === 'creating' && (
        <StatusRow
          title={t('creating.title')}
          leading={<IconDisc icon={RadioTower} tone="info" />}
          onPress={onOpenShare}
        />
      )}
      {share.status === 'expired' && (
        <StatusRow
          title={t('ended.expired')}
          leading={<IconDisc icon={Hourglass} tone="danger" />}
          onPress={onOpenShare}
          action={dismissButton}
        />
      )}
      {share.status === 'failed' && (
        <StatusRow
          title={t('failed.title')}
          leading={<IconDisc icon={CloudOff} tone="warning" />}
          onPress={onOpenShare}
          action={dismissButton}
        />
      )}
      {isDeletionPending && <DeletionNotice />}
      {hasFlight && <LastFlightRow onPress={onOpenSummary} />}
    </>
  );
}

function ActiveShareRow({
  share,
  onPress,
}: {
  share: ActiveShare;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('pilot');
  const { label, tone } = useUploadStatus();
  const countdown = useCountdown(share);
  const expiryWarning = useExpiryWarning(share);
  return (
    <StatusRow
      title={expiryWarning ?? t('home.sharing')}
      subtitle={t('countdown.statusLine', { status: label, countdown })}
      leading={
        expiryWarning === null ? (
          <IconDisc icon={RadioTower} tone={tone} />
        ) : (
          <IconDisc icon={Hourglass} tone="warning" />
        )
      }
      onPress={onPress}
    />
  );
}

function LastFlightRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('pilot');
  const times = useFlightTimes(useSharingState((state) => state.flight));
  return (
    <StatusRow
      title={t('home.lastFlight')}
      subtitle={times}
      leading={<IconDisc icon={RouteIcon} />}
      onPress={onPress}
    />
  );
}
