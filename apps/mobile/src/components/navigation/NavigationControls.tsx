import Construction from 'lucide-react-native/icons/construction';
import Navigation from 'lucide-react-native/icons/navigation-2';
import Scan from 'lucide-react-native/icons/scan';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { isActive, type NavSession } from '../../features/guidance';
import { useFeatures } from '../../hooks';
import { sizes, spacing } from '../../theme';
import { IconButton, useScaledFrameHeight } from '../../ui';
import type { CameraMode } from './NavigationMap';

/** Window height over font scale. Below it, banner and sheet leave no room for a column. */
const MIN_COLUMN_HEIGHT = 500;

interface NavigationControlsProps {
  session: NavSession;
  cameraMode: CameraMode;
  onCameraModeChange: (cameraMode: CameraMode) => void;
}

export function NavigationControls({
  session,
  cameraMode,
  onCameraModeChange,
}: NavigationControlsProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { guidance, settings } = useFeatures();
  const isVoiceOn = useStore(settings.store, (state) => state.voice);
  const isRunning = isActive(session);
  const frame = useSafeAreaFrame();
  const scaledHeight = useScaledFrameHeight();
  const isGrid = frame.height > frame.width && scaledHeight < MIN_COLUMN_HEIGHT;
  return (
    <View pointerEvents="box-none" style={[styles.controls, isGrid && styles.grid]}>
      {cameraMode !== 'follow' && (
        <IconButton
          variant="floating"
          icon={Navigation}
          label={t('control.recenter')}
          onPress={() => onCameraModeChange('follow')}
        />
      )}
      {cameraMode === 'follow' && isRunning && session.guidance && (
        <IconButton
          variant="floating"
          icon={Scan}
          label={t('control.overview')}
          onPress={() => onCameraModeChange('overview')}
        />
      )}
      {isRunning && (
        <IconButton
          variant="floating"
          icon={isVoiceOn ? Volume2 : VolumeX}
          label={t(isVoiceOn ? 'control.mute' : 'control.unmute')}
          onPress={() => settings.updateSettings({ voice: !isVoiceOn })}
        />
      )}
      {isRunning && session.guidance?.deviation.state === 'onRoute' && (
        <IconButton
          variant="floating"
          icon={Construction}
          label={t('control.roadBlocked')}
          onPress={guidance.reportRoadBlocked}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  // Two abreast stay clear of the vehicle in the middle of the screen.
  grid: {
    width: 2 * sizes.control + spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
