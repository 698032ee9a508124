import { useCallback, useState, type ReactElement } from 'react';

import { isActive, type NavSession } from '../../features/guidance';
import { useKeepScreenAwake } from '../../hooks';
import { MapHeader, MapPage } from '../../ui';
import { HandOffSheet } from '../HandOffSheet';
import { ManeuverBanner } from './ManeuverBanner';
import { NavigationControls } from './NavigationControls';
import { NavigationMap, type CameraMode } from './NavigationMap';
import { NavigationNotices } from './NavigationNotices';
import { NavigationDetails, NavigationSheet } from './NavigationSheet';
import { RouteFailureSheet } from './RouteFailureSheet';

interface NavigationViewProps {
  session: NavSession;
  onEnd: () => void;
  /** Leaves the screen while the navigation continues. */
  onLeave: () => void;
}

export function NavigationView({ session, onEnd, onLeave }: NavigationViewProps): ReactElement {
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [isHandOffOpen, setIsHandOffOpen] = useState(false);
  const releaseCamera = useCallback(() => setCameraMode('free'), []);
  const openHandOff = (): void => setIsHandOffOpen(true);
  const isRunning = isActive(session);
  const failureCause = session.status === 'failed' ? session.failure?.cause : undefined;
  useKeepScreenAwake(isRunning);

  return (
    <>
      <MapPage
        renderMap={(padding) => (
          <NavigationMap
            session={session}
            cameraMode={cameraMode}
            padding={padding}
            onUserPan={releaseCamera}
          />
        )}
        header={
          failureCause ? (
            <MapHeader onBack={onEnd}>{null}</MapHeader>
          ) : (
            <ManeuverBanner session={session} />
          )
        }
        notices={isRunning && <NavigationNotices session={session} />}
        controls={
          <NavigationControls
            session={session}
            cameraMode={cameraMode}
            onCameraModeChange={setCameraMode}
          />
        }
        details={
          isRunning ? (
            <NavigationDetails session={session} onHandOff={openHandOff} onLeave={onLeave} />
          ) : undefined
        }
      >
        {failureCause ? (
          <RouteFailureSheet session={session} cause={failureCause} onHandOff={openHandOff} />
        ) : (
          <NavigationSheet session={session} onEnd={onEnd} />
        )}
      </MapPage>
      {isHandOffOpen && (
        <HandOffSheet target={session.balloon} onClose={() => setIsHandOffOpen(false)} />
      )}
    </>
  );
}
