import type { PositionFix } from '@downwind/core';
import { getBearingDeg, getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks';
import { Tile, TileRow } from '../../ui';

interface BalloonTilesProps {
  fix: PositionFix;
  ownPosition: LatLon | null;
}

export function BalloonTiles({ fix, ownPosition }: BalloonTilesProps): ReactElement {
  const { t } = useTranslation(['crew', 'core']);
  const { formatDistance, formatBearing, formatAltitude } = useFormatter();
  return (
    <TileRow>
      <Tile
        label={t('map.distance')}
        {...formatDistance(ownPosition && getDistanceM(ownPosition, fix))}
      />
      <Tile
        label={t('map.bearing')}
        {...formatBearing(ownPosition && getBearingDeg(ownPosition, fix))}
      />
      <Tile label={t('core:readout.altitude')} {...formatAltitude(fix.altM)} />
    </TileRow>
  );
}
