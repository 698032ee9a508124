import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { getVehiclePose, isActive, isPastRoute, type NavSession } from '../../features/guidance';
import { createReceivedShare, selectShare } from '../../features/receivedShares';
import { useBalloonOverlay, useFeatures, useOwnLocation } from '../../hooks';
import { sizes } from '../../theme';
import type { CameraTarget } from '../map/camera';
import { FlightMap } from '../map/FlightMap';

/** `free` leaves the camera where the user has panned it. */
export type CameraMode = 'follow' | 'overview' | 'free';

interface NavigationMapProps {
  session: NavSession;
  cameraMode: CameraMode;
  padding: EdgeInsets;
  onUserPan: () => void;
}

const ARRIVAL_ZOOM = 16.5;

function getCamera(session: NavSession, cameraMode: CameraMode): CameraTarget | null {
  if (cameraMode === 'free') return null;
  const pose = getVehiclePose(session);
  const balloon = { lat: session.balloon.lat, lon: session.balloon.lon };
  if (session.status === 'arrived') return { mode: 'center', point: balloon, zoom: ARRIVAL_ZOOM };
  if (cameraMode === 'overview' || !pose || !session.guidance) {
    return { mode: 'fit', points: pose ? [pose, balloon] : [balloon] };
  }
  return {
    mode: 'follow',
    point: pose,
    headingDeg: pose.headingDeg,
    speedMs: session.vehicle?.speedMs ?? null,
  };
}

export function NavigationMap({
  session,
  cameraMode,
  padding,
  onUserPan,
}: NavigationMapProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { shareId, balloon, guidance } = session;
  const share = useStore(useFeatures().receivedShares.store, (state) =>
    selectShare(state, shareId),
  );
  // A session stops following the vehicle when it arrives or fails; the map does not.
  const ownLocation = useOwnLocation();
  // The destination outlasts a share that has ended or was removed from the recent list.
  const overlay = useBalloonOverlay(share ?? createReceivedShare(shareId, session.startedAtMs));
  const isWalking = isActive(session) && guidance !== null && isPastRoute(guidance.deviation);
  const needsRoomForControls = cameraMode === 'overview' || isWalking;
  return (
    <FlightMap
      {...overlay}
      accessibilityLabel={t('map')}
      balloon={{ lat: balloon.lat, lon: balloon.lon, status: overlay.balloon?.status ?? 'stale' }}
      ownPosition={isActive(session) ? getVehiclePose(session) : ownLocation}
      ownMarker={guidance && isActive(session) ? 'vehicle' : 'dot'}
      route={isActive(session) ? guidance?.guidedRoute.route : null}
      routeProgress={
        guidance && {
          segmentIndex: guidance.progress.segment.index,
          point: guidance.progress.point,
        }
      }
      isOnFoot={session.status === 'arrived' || isWalking}
      blockedPoints={session.blockedPoints}
      camera={getCamera(session, cameraMode)}
      padding={
        needsRoomForControls ? { ...padding, right: padding.right + sizes.control } : padding
      }
      onUserPan={onUserPan}
    />
  );
}
