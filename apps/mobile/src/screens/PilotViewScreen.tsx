import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCameraFollow } from '../components/map/useCameraFollow';
import { PilotMap } from '../components/pilot/PilotMap';
import { PilotReadouts } from '../components/pilot/PilotReadouts';
import { SharingEndedPage } from '../components/pilot/SharingEndedPage';
import { ShareWarnings } from '../components/pilot/ShareWarnings';
import { StopSharingButton } from '../components/pilot/StopSharingButton';
import { TextMessageButton } from '../components/pilot/TextMessageButton';
import { useCountdown } from '../components/pilot/useCountdown';
import { useSharingState } from '../components/pilot/useSharingState';
import { useUploadStatus } from '../components/pilot/useUploadStatus';
import { WindTable } from '../components/pilot/WindTable';
import { selectActiveShare, selectOffersTextMessage, type ActiveShare } from '../features/sharing';
import { useFeatures, useKeepScreenAwake } from '../hooks';
import { useAppNavigation } from '../navigation/routes';
import { spacing } from '../theme';
import {
  Button,
  IconButton,
  MapHeader,
  MapPage,
  StatusCapsule,
  Text,
  useIsCompactSheet,
} from '../ui';

export function PilotViewScreen(): ReactElement {
  const share = useSharingState(selectActiveShare);
  return share ? <PilotView share={share} /> : <SharingEndedPage />;
}

function PilotView({ share }: { share: ActiveShare }): ReactElement {
  const { t } = useTranslation('pilot');
  const navigation = useAppNavigation();
  const cameraFollow = useCameraFollow();
  const offersTextMessage = useSharingState(selectOffersTextMessage);
  const isCompact = useIsCompactSheet();
  useKeepScreenAwake();

  const disclaimer = (
    <Text variant="caption" color="textSecondary" isCentered>
      {t('backupInstrument')}
    </Text>
  );

  return (
    <MapPage
      renderMap={(padding) => (
        <PilotMap share={share} padding={padding} cameraFollow={cameraFollow} />
      )}
      header={
        <MapHeader onBack={() => navigation.goBack()}>
          <ShareCapsule share={share} />
        </MapHeader>
      }
      notices={<ShareWarnings share={share} isFloating />}
      controls={
        !cameraFollow.isFollowing && (
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('map.recenter')}
            onPress={cameraFollow.resumeFollowing}
          />
        )
      }
      details={
        <>
          <WindTable />
          {isCompact && disclaimer}
        </>
      }
    >
      <PilotReadouts />
      {offersTextMessage && <TextMessageButton variant="primary" />}
      <PilotActions share={share} isCompact={isCompact} />
      {!offersTextMessage && !isCompact && disclaimer}
    </MapPage>
  );
}

function PilotActions({
  share,
  isCompact,
}: {
  share: ActiveShare;
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation('pilot');
  const { sharing } = useFeatures();
  const landingIcon = share.isLanded ? Undo : Flag;
  return (
    <View style={styles.actions}>
      <Button
        variant={share.isLanded ? 'secondary' : 'contrast'}
        icon={isCompact ? undefined : landingIcon}
        label={t(share.isLanded ? 'landing.undo' : 'landing.mark')}
        onPress={() => sharing.setLanded(!share.isLanded)}
        style={styles.action}
      />
      <StopSharingButton variant="danger" style={styles.action} />
    </View>
  );
}

function ShareCapsule({ share }: { share: ActiveShare }): ReactElement {
  const { t } = useTranslation('pilot');
  const { label, tone } = useUploadStatus();
  const countdown = useCountdown(share);
  return (
    <StatusCapsule tone={tone} label={t('countdown.statusLine', { status: label, countdown })} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.md },
});
