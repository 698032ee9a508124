import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFlightDurationS } from '../../features/sharing';
import { useFormatter } from '../../hooks';
import { Tile, TileRow } from '../../ui';
import { useSharingState } from './useSharingState';

export function FlightTotals(): ReactElement {
  const { t } = useTranslation('pilot');
  const formatter = useFormatter();
  const flight = useSharingState((state) => state.flight);
  return (
    <TileRow>
      <Tile
        label={t('summary.duration')}
        {...formatter.formatDuration(getFlightDurationS(flight))}
      />
      <Tile label={t('summary.distance')} {...formatter.formatDistance(flight.distanceM)} />
      <Tile label={t('summary.maxAltitude')} {...formatter.formatAltitude(flight.maxAltitudeM)} />
    </TileRow>
  );
}
