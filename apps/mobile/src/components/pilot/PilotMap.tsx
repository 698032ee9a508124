import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { getBestSample, getOwnDrift, type ActiveShare } from '../../features/sharing';
import { FlightMap } from '../map/FlightMap';
import type { CameraFollow } from '../map/useCameraFollow';
import { useSharingState } from './useSharingState';

/** Shows ten minutes of drift at a typical 15 km/h. */
const ZOOM = 11.5;

interface PilotMapProps {
  share: ActiveShare;
  padding: EdgeInsets;
  cameraFollow: CameraFollow;
}

export function PilotMap({ share, padding, cameraFollow }: PilotMapProps): ReactElement {
  const { t } = useTranslation('pilot');
  const state = useSharingState((sharingState) => sharingState);
  // After a restart, the end of the recorded path stands in until the first sample.
  const sample = getBestSample(state.instruments);
  const position = sample ?? state.flight.lastPoint;
  const point = position && { lat: position.lat, lon: position.lon };
  const flyingStatus = sample && !state.isGpsLost ? 'live' : 'stale';

  return (
    <FlightMap
      accessibilityLabel={t('map.label')}
      balloon={point && { ...point, status: share.isLanded ? 'landed' : flyingStatus }}
      flightPath={state.flight.displayPath}
      drift={getOwnDrift(state)}
      camera={point && cameraFollow.isFollowing ? { mode: 'center', point, zoom: ZOOM } : null}
      padding={padding}
      onUserPan={cameraFollow.suspendFollowing}
    />
  );
}
