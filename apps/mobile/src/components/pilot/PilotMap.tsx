import type { DriftEstimate } from '@downwind/core';
import { getDestination } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { getBestSample, getOwnDrift, type ActiveShare } from '../../features/sharing';
import { FlightMap } from '../map/FlightMap';
import type { CameraFollow } from '../map/useCameraFollow';
import { GpsSearch } from './GpsSearch';
import { useSharingState } from './useSharingState';

/** Shows ten minutes of drift at a typical 15 km/h. */
const ZOOM = 11.5;
const LOOK_AHEAD_S = 120;
const MAX_LOOK_AHEAD_M = 600;

interface PilotMapProps {
  share: ActiveShare;
  padding: EdgeInsets;
  cameraFollow: CameraFollow;
}

/** Leaves more of the map ahead of the balloon than behind it. */
function getPointAhead({ origin, courseDeg, speedMs }: DriftEstimate): LatLon {
  return getDestination(origin, courseDeg, Math.min(MAX_LOOK_AHEAD_M, speedMs * LOOK_AHEAD_S));
}

export function PilotMap({ share, padding, cameraFollow }: PilotMapProps): ReactElement {
  const { t } = useTranslation('pilot');
  const state = useSharingState((sharingState) => sharingState);
  // After a restart, the end of the recorded path stands in until the first sample.
  const sample = getBestSample(state.instruments);
  const position = sample ?? state.flight.lastPoint;
  if (!position) return <GpsSearch padding={padding} />;

  const point = { lat: position.lat, lon: position.lon };
  const flyingStatus = sample && !state.isGpsLost ? 'live' : 'stale';
  const drift = getOwnDrift(state);
  const center = drift ? getPointAhead(drift) : point;
  return (
    <FlightMap
      accessibilityLabel={t('map.label')}
      balloon={{ ...point, status: share.isLanded ? 'landed' : flyingStatus }}
      flightPath={state.flight.displayPath}
      drift={drift}
      camera={cameraFollow.isFollowing ? { mode: 'center', point: center, zoom: ZOOM } : null}
      padding={padding}
      onUserPan={cameraFollow.suspendFollowing}
    />
  );
}
