import { getBearingDeg, getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  getComingSteps,
  getManeuverText,
  getPhase,
  isBalloonLive,
  isDetour,
  isGuided,
  type GuidedSession,
  type NavSession,
} from '../../features/guidance';
import { useFormatter, useTimeSelector } from '../../hooks';
import { indicatorColors, useTheme } from '../../theme';
import { Readout, Text } from '../../ui';
import { BANNER_ICON_SIZE, BannerCard } from './BannerCard';
import { ManeuverArrow } from './ManeuverArrow';
import { getGlyph, getPointerGlyph } from './maneuverGlyphs';

const STATUS_ICON_SIZE = 48;
const THEN_ARROW_SIZE = 22;
const MIN_SHOWN_DISTANCE_M = 10;

function Title({ children }: { children: string }): ReactElement {
  return (
    <Text variant="title" color="onInk" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

function Headline({ children }: { children: string }): ReactElement {
  return (
    <Text variant="largeTitle" color="onInk" maxFontSizeMultiplier={1}>
      {children}
    </Text>
  );
}

function Distance({ distanceM }: { distanceM: number }): ReactElement {
  const { value, unit } = useFormatter().formatDistance(distanceM);
  return (
    <Readout variant="readoutLarge" color="onInk" unitColor="onInk" value={value} unit={unit} />
  );
}

function BusyBanner({ title }: { title: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <BannerCard
      icon={<ActivityIndicator aria-hidden size="large" color={colors.onInk} />}
      headline={<Title>{title}</Title>}
    />
  );
}

function ArrivalBanner({ session }: { session: NavSession }): ReactElement {
  const { t } = useTranslation('guidance');
  const placeKey =
    session.balloon.recordedAtMs === null ? 'banner.atCoordinates' : 'banner.atBalloon';
  return (
    <BannerCard
      icon={<CircleCheck size={STATUS_ICON_SIZE} color={indicatorColors.success} />}
      headline={<Headline>{t('status.arrived')}</Headline>}
      instruction={t(session.isArrivalStale ? 'banner.lastKnownPosition' : placeKey)}
    />
  );
}

function StepBanner({ session }: { session: GuidedSession }): ReactElement | null {
  const { t, i18n } = useTranslation('guidance');
  const comingSteps = getComingSteps(session);
  if (!comingSteps) return null;
  const { step, distanceM, thenStep } = comingSteps;
  const thenTab = thenStep && (
    <>
      <Text
        variant="bodyStrong"
        color="onInk"
        maxFontSizeMultiplier={1.3}
        aria-label={`${t('banner.then')}: ${getManeuverText(thenStep.maneuver, i18n)}`}
      >
        {t('banner.then')}
      </Text>
      <ManeuverArrow glyph={getGlyph(thenStep.maneuver)} size={THEN_ARROW_SIZE} />
    </>
  );
  return (
    <BannerCard
      icon={<ManeuverArrow glyph={getGlyph(step.maneuver)} size={BANNER_ICON_SIZE} />}
      headline={
        distanceM < MIN_SHOWN_DISTANCE_M ? (
          <Headline>{t('banner.now')}</Headline>
        ) : (
          <Distance distanceM={distanceM} />
        )
      }
      instruction={getManeuverText(step.maneuver, i18n)}
      tab={thenTab ?? undefined}
    />
  );
}

/** The arrow is relative to the direction of travel, like the map. */
function PointerBanner({
  session: { vehicle },
  target,
  instruction,
}: {
  session: GuidedSession;
  target: LatLon;
  instruction: string;
}): ReactElement {
  const angleDeg = getBearingDeg(vehicle, target) - (vehicle.headingDeg ?? 0);
  return (
    <BannerCard
      icon={<ManeuverArrow glyph={getPointerGlyph(angleDeg)} size={BANNER_ICON_SIZE} />}
      headline={<Distance distanceM={getDistanceM(vehicle, target)} />}
      instruction={instruction}
    />
  );
}

function PhaseBanner({ session }: { session: GuidedSession }): ReactElement {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const phase = useTimeSelector((timeMs) => getPhase(session, timeMs));
  const isLive = useTimeSelector((timeMs) => isBalloonLive(session.balloon, timeMs));
  const routePoint = session.guidance.progress.point;

  if (session.status === 'offRoute')
    return (
      <PointerBanner session={session} target={routePoint} instruction={t('banner.offRoute')} />
    );
  switch (phase) {
    case 'drive':
      return <StepBanner session={session} />;
    case 'approach':
      return (
        <PointerBanner session={session} target={routePoint} instruction={t('banner.approach')} />
      );
    case 'wait':
    case 'onFoot':
      return (
        <PointerBanner
          session={session}
          target={session.balloon}
          instruction={t(`banner.${phase}`)}
        />
      );
    case 'overhead':
      return (
        <BannerCard
          icon={<CircleArrowUp size={STATUS_ICON_SIZE} color={colors.onInk} />}
          headline={<Title>{t(isLive ? 'status.overhead' : 'status.lastSeenOverhead')}</Title>}
        />
      );
  }
}

/** Says what to do next. */
export function ManeuverBanner({ session }: { session: NavSession }): ReactElement {
  const { t } = useTranslation('guidance');
  if (session.status === 'arrived') return <ArrivalBanner session={session} />;
  if (!isGuided(session))
    return (
      <BusyBanner
        title={t(session.pendingRequest ? 'banner.routing' : 'banner.waitingForPosition')}
      />
    );
  if (session.status !== 'rerouting') return <PhaseBanner session={session} />;
  const reason = session.pendingRequest?.reason;
  return (
    <BusyBanner title={t(reason && isDetour(reason) ? 'banner.detour' : 'status.rerouting')} />
  );
}
