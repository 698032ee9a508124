import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteIcon from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  isBalloonLive,
  isCurrent,
  isOnRestrictedWay,
  isShareEnded,
  type NavSession,
} from '../../features/guidance';
import { useFormatter, useTimeSelector } from '../../hooks';
import { sizes, spacing } from '../../theme';
import { Notice, useScaledFrameHeight } from '../../ui';
import { LocationNotice } from '../LocationNotice';

/** In a shorter window, the column of floating buttons reaches up to the notices. */
const MIN_FULL_WIDTH_HEIGHT = 700;

const EVENT_NOTICES = {
  balloonMoved: { textKey: 'notice.balloonMoved', tone: 'info', icon: RefreshCw },
  landed: { textKey: 'status.landed', tone: 'success', icon: Flag },
  detourFound: { textKey: 'status.detourFound', tone: 'info', icon: RouteIcon },
  noAlternative: { textKey: 'status.noAlternative', tone: 'warning', icon: RouteOff },
  detourUnavailable: { textKey: 'status.detourUnavailable', tone: 'warning', icon: CloudOff },
} as const;

/** The most urgent lasting condition. More than one would cover the road ahead. */
function ConditionNotice({ session }: { session: NavSession }): ReactElement | null {
  const { t } = useTranslation(['guidance', 'core']);
  const { formatAge } = useFormatter();
  const { vehicle, balloon, failure } = session;
  const hasLostGps = useTimeSelector((timeMs) => vehicle !== null && !isCurrent(vehicle, timeMs));
  const staleAge = useTimeSelector((timeMs) => {
    const mayHaveMoved = !balloon.isLanded && !isBalloonLive(balloon, timeMs);
    return mayHaveMoved && balloon.recordedAtMs !== null
      ? formatAge(timeMs - balloon.recordedAtMs)
      : null;
  });

  if (hasLostGps)
    return <Notice isFloating tone="warning" icon={SatelliteDish} title={t('notice.noGps')} />;
  if (failure) {
    const icon = failure.cause === 'server_unavailable' ? CloudOff : RouteOff;
    return (
      <Notice
        isFloating
        tone="warning"
        icon={icon}
        title={t(`failure.${failure.cause}.title`)}
        body={t('notice.retrying')}
      />
    );
  }
  if (isOnRestrictedWay(session))
    return <Notice isFloating tone="warning" icon={Ban} title={t('notice.restricted')} />;
  if (isShareEnded(session)) {
    return (
      <Notice
        isFloating
        tone="warning"
        icon={History}
        title={t('core:share.ended')}
        body={t('notice.shareEnded')}
      />
    );
  }
  return staleAge === null ? null : (
    <Notice
      isFloating
      tone="warning"
      icon={History}
      title={t('notice.staleBalloon', { age: staleAge })}
    />
  );
}

export function NavigationNotices({ session }: { session: NavSession }): ReactElement {
  const { t } = useTranslation('guidance');
  const isShortWindow = useScaledFrameHeight() < MIN_FULL_WIDTH_HEIGHT;
  const eventNotice = session.notice && EVENT_NOTICES[session.notice.kind];
  return (
    <View pointerEvents="box-none" style={[styles.notices, isShortWindow && styles.besideControls]}>
      <LocationNotice />
      {eventNotice && (
        <Notice
          isFloating
          tone={eventNotice.tone}
          icon={eventNotice.icon}
          title={t(eventNotice.textKey)}
        />
      )}
      <ConditionNotice session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
  besideControls: { paddingRight: sizes.control + spacing.sm },
});
