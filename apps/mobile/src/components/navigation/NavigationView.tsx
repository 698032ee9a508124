import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { isActive, type NavSession } from '../../features/guidance';
import { useKeepScreenAwake } from '../../hooks';
import { IconButton, MapHeader, MapPage, ModalSheet } from '../../ui';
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
  const { t } = useTranslation('guidance');
  const frame = useSafeAreaFrame();
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [openSheet, setOpenSheet] = useState<'details' | 'handOff' | null>(null);
  const releaseCamera = useCallback(() => setCameraMode('free'), []);
  const openHandOff = (): void => setOpenSheet('handOff');
  const closeSheet = (): void => setOpenSheet(null);
  const isRunning = isActive(session);
  const failureCause = session.status === 'failed' ? session.failure?.cause : undefined;
  useKeepScreenAwake(isRunning);

  // Under the banner, the landscape panel has no room for the details.
  const hasDetailsButton = isRunning && frame.width > frame.height;
  const details = (
    <NavigationDetails
      session={session}
      onHandOff={openHandOff}
      onLeave={onLeave}
      onDetour={closeSheet}
    />
  );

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
          <>
            {hasDetailsButton && (
              <IconButton
                variant="floating"
                icon={Ellipsis}
                label={t('control.more')}
                onPress={() => setOpenSheet('details')}
              />
            )}
            <NavigationControls
              session={session}
              cameraMode={cameraMode}
              onCameraModeChange={setCameraMode}
            />
          </>
        }
        details={isRunning && !hasDetailsButton ? details : undefined}
      >
        {failureCause ? (
          <RouteFailureSheet session={session} cause={failureCause} onHandOff={openHandOff} />
        ) : (
          <NavigationSheet session={session} onEnd={onEnd} />
        )}
      </MapPage>
      {openSheet === 'details' && hasDetailsButton && (
        <ModalSheet title={t('control.more')} onClose={closeSheet}>
          {details}
        </ModalSheet>
      )}
      {openSheet === 'handOff' && <HandOffSheet target={session.balloon} onClose={closeSheet} />}
    </>
  );
}
