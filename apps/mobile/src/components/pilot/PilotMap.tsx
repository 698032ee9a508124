import type { DriftEstimate } from '@downwind/core';
import { getDestination } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame, type EdgeInsets } from 'react-native-safe-area-context';

import { getBestSample, getOwnDrift, type ActiveShare } from '../../features/sharing';
import { FlightMap } from '../map/FlightMap';
import type { CameraFollow } from '../map/useCameraFollow';
import { GpsSearch } from './GpsSearch';
import { useSharingState } from './useSharingState';

const MAX_ZOOM = 13;
const MIN_ZOOM = 11.5;
/** Ten minutes of drift at this speed fit in `REFERENCE_WIDTH` at `MIN_ZOOM`. */
const MIN_ZOOM_SPEED_MS = 5;
const REFERENCE_WIDTH = 390;
/** The balloon's marker extends upward from its position. */
const MARKER_CLEARANCE = 56;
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

/** Zooms out as the balloon speeds up, which keeps the drift line within `width`. */
function getZoom(drift: DriftEstimate | null, width: number): number {
  if (!drift) return MAX_ZOOM;
  const zoom = MIN_ZOOM + Math.log2(MIN_ZOOM_SPEED_MS / drift.speedMs);
  const widthOffset = Math.log2(width / REFERENCE_WIDTH);
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom) + widthOffset);
}

export function PilotMap({ share, padding, cameraFollow }: PilotMapProps): ReactElement {
  const { t } = useTranslation('pilot');
  const frame = useSafeAreaFrame();
  const state = useSharingState((sharingState) => sharingState);
  // After a restart, the end of the recorded path stands in until the first sample.
  const sample = getBestSample(state.instruments);
  const position = sample ?? state.flight.lastPoint;
  if (!position) return <GpsSearch padding={padding} />;

  const point = { lat: position.lat, lon: position.lon };
  const flyingStatus = sample && !state.isGpsLost ? 'live' : 'stale';
  const drift = getOwnDrift(state);
  const center = drift ? getPointAhead(drift) : point;
  const zoom = getZoom(drift, frame.width - padding.left - padding.right);
  return (
    <FlightMap
      accessibilityLabel={t('map.label')}
      balloon={{ ...point, status: share.isLanded ? 'landed' : flyingStatus }}
      flightPath={state.flight.displayPath}
      drift={drift}
      camera={cameraFollow.isFollowing ? { mode: 'center', point: center, zoom } : null}
      padding={{ ...padding, top: padding.top + MARKER_CLEARANCE }}
      onUserPan={cameraFollow.suspendFollowing}
    />
  );
}
