import type { LatLon } from '@downwind/routing/route';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { selectSessionFor } from '../../features/guidance';
import { selectLocationAccess } from '../../features/location';
import type { ReceivedShare } from '../../features/receivedShares';
import {
  useBalloonOverlay,
  useFeatures,
  useOwnLocation,
  useServices,
  useWatchedShare,
  type BalloonOverlay,
} from '../../hooks';
import { useLocationIntent } from '../../navigation/useLocationIntent';
import { Button, IconButton, MapHeader, MapPage, Text, useIsCompactSheet } from '../../ui';
import { HandOffSheet } from '../HandOffSheet';
import type { CameraTarget } from '../map/camera';
import { FlightMap } from '../map/FlightMap';
import { useCameraFollow } from '../map/useCameraFollow';
import { OffRoadSelector } from '../OffRoadSelector';
import { BalloonAgeCapsule } from './BalloonAgeCapsule';
import { BalloonNotices } from './BalloonNotices';
import { BalloonSummary } from './BalloonSummary';
import { BalloonTiles } from './BalloonTiles';
import { RoutePreviewCaption } from './RoutePreviewCaption';
import { useRoutePreview } from './useRoutePreview';

/** Shows about five minutes of drift on each side of the balloon. */
const OVERVIEW_ZOOM = 12;

function getOverviewCamera(
  { balloon, drift }: BalloonOverlay,
  ownPosition: LatLon | null,
): CameraTarget | null {
  if (balloon && ownPosition) {
    return { mode: 'fit', points: [balloon, ownPosition, drift?.in10Minutes ?? balloon] };
  }
  const point = drift?.in5Minutes ?? balloon ?? ownPosition;
  return point && { mode: 'center', point, zoom: OVERVIEW_ZOOM };
}

interface BalloonMapProps {
  share: ReceivedShare;
  onBack: () => void;
}

export function BalloonMap({ share, onBack }: BalloonMapProps): ReactElement {
  const { t } = useTranslation(['crew', 'common', 'core']);
  const { guidance, location, routing, settings } = useFeatures();
  const { logError } = useServices();
  const { shareId, lastFix: fix } = share;
  useWatchedShare(shareId);

  const [profile, setProfile] = useState(
    selectSessionFor(guidance.store.getState(), shareId)?.profile ??
      settings.store.getState().defaultProfile,
  );
  const [handOff, setHandOff] = useState<'automatic' | 'requested' | null>(null);
  const hasLocationAccess = useStore(location.store, selectLocationAccess) === 'available';
  const ownLocation = useOwnLocation();
  const ownPosition = ownLocation && { lat: ownLocation.lat, lon: ownLocation.lon };
  const overlay = useBalloonOverlay(share);
  const preview = useRoutePreview(ownPosition, fix, profile);
  const { isFollowing, suspendFollowing, resumeFollowing } = useCameraFollow();
  const runLocationIntent = useLocationIntent();
  const camera = getOverviewCamera(overlay, ownPosition);
  const isCompact = useIsCompactSheet();
  const tiles = fix ? <BalloonTiles fix={fix} ownPosition={ownPosition} /> : undefined;

  async function goToBalloon(target: LatLon): Promise<void> {
    const hasCoverage = await routing.hasCoverage(ownPosition, target);
    if (hasCoverage) runLocationIntent({ type: 'navigate', shareId, profile });
    else setHandOff('automatic');
  }

  return (
    <>
      <MapPage
        renderMap={(padding) => (
          <FlightMap
            {...overlay}
            accessibilityLabel={t('map.label')}
            ownPosition={ownPosition}
            route={preview?.status === 'ready' ? preview.route : null}
            camera={isFollowing ? camera : null}
            padding={padding}
            onUserPan={suspendFollowing}
          />
        )}
        header={
          <MapHeader onBack={onBack}>
            <BalloonAgeCapsule share={share} />
          </MapHeader>
        }
        details={isCompact ? tiles : undefined}
        notices={<BalloonNotices share={share} />}
        controls={
          <>
            {!isFollowing && (
              <IconButton
                variant="floating"
                icon={Scan}
                label={t('map.overview')}
                onPress={resumeFollowing}
              />
            )}
            {!hasLocationAccess && (
              <IconButton
                variant="floating"
                icon={LocateFixed}
                label={t('map.showMyPosition')}
                onPress={() => runLocationIntent({ type: 'showPosition' })}
              />
            )}
          </>
        }
      >
        {fix ? (
          <>
            <BalloonSummary share={share} fix={fix} onHandOff={() => setHandOff('requested')} />
            {!isCompact && tiles}
            <OffRoadSelector profile={profile} onChange={setProfile} />
            <RoutePreviewCaption profile={profile} preview={preview} />
          </>
        ) : (
          <>
            <Text variant="title" role="heading">
              {t('core:share.waiting')}
            </Text>
            <Text color="textSecondary">{t('map.waitingBody')}</Text>
          </>
        )}
        <Button
          icon={Navigation}
          label={t('common:goToBalloon')}
          isDisabled={!fix}
          onPress={() => void (fix && goToBalloon(fix).catch(logError))}
        />
      </MapPage>
      {fix && handOff && (
        <HandOffSheet
          target={fix}
          isAutomatic={handOff === 'automatic'}
          onClose={() => setHandOff(null)}
        />
      )}
    </>
  );
}
