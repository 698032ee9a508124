import { isAccurateFix } from '@downwind/core';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { selectLocationAccess } from '../../features/location';
import type { ActiveShare, SharingState } from '../../features/sharing';
import { useFeatures } from '../../hooks';
import { Notice } from '../../ui';
import { LocationNotice } from '../LocationNotice';
import { useExpiryWarning } from './useExpiryWarning';
import { useSharingState } from './useSharingState';

const LOW_BATTERY_PERCENT = 15;

interface ShareWarningsProps {
  share: ActiveShare;
  /** Over a map, a warning has no explanation. */
  isFloating?: boolean;
}

function selectGpsProblem({ instruments, isGpsLost }: SharingState): 'lost' | 'inaccurate' | null {
  if (isGpsLost) return 'lost';
  return instruments.latestSample && !isAccurateFix(instruments.latestSample) ? 'inaccurate' : null;
}

/** Everything that threatens the active share. Empty while all is well. */
export function ShareWarnings({ share, isFloating = false }: ShareWarningsProps): ReactElement {
  const { t } = useTranslation('pilot');
  const hasLocationAccess =
    useStore(useFeatures().location.store, selectLocationAccess) === 'available';
  const gpsProblem = useSharingState(selectGpsProblem);
  const batteryPercent = useSharingState((state) => state.batteryPercent);
  const expiryWarning = useExpiryWarning(share);

  return (
    <>
      <LocationNotice />
      {hasLocationAccess && gpsProblem && (
        <Notice
          tone="warning"
          icon={LocateOff}
          title={t(`gps.${gpsProblem}`)}
          body={isFloating ? undefined : t('gps.advice')}
          isFloating={isFloating}
        />
      )}
      {expiryWarning !== null && (
        <Notice
          tone="warning"
          icon={Hourglass}
          title={expiryWarning}
          body={isFloating ? undefined : t('expiring.body')}
          isFloating={isFloating}
        />
      )}
      {batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT && (
        <Notice
          tone="danger"
          icon={BatteryLow}
          title={t('lowBattery.title', { percent: batteryPercent })}
          body={isFloating ? undefined : t('lowBattery.body')}
          isFloating={isFloating}
        />
      )}
    </>
  );
}
