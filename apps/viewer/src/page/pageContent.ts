import {
  formatCoordinates,
  getFixTimeMs,
  getMovement,
  isAccurateFix,
  MIN_MOVING_SPEED_MS,
  type Readout,
} from '@downwind/core';
import type { Localization } from '../localization';
import type { PositionView, ShareView } from '../shareView';

const LOW_BATTERY_PERCENT = 20;
const FRESHNESS_TONES = { live: 'success', stale: 'warning', noRecentUpdate: 'danger' } as const;

type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

interface TonedText {
  text: string;
  tone: Tone;
}

export interface Tile extends Pick<Readout, 'value' | 'unit'> {
  label: string;
}

/** Every text that depends on the view. The page hides the element of an absent field. */
export interface PageContent {
  title: string;
  description?: string;
  coordinates?: string;
  footnote?: string;
  capsule?: TonedText;
  banner?: TonedText;
  badge?: TonedText;
  battery?: TonedText;
  notice?: TonedText;
  tiles?: Tile[];
}

export function getPageContent(view: ShareView, localization: Localization): PageContent {
  const { t } = localization;
  if (view.kind === 'position') return getPositionContent(view, localization);
  if (view.kind === 'loading') {
    return { title: t('title.loading'), capsule: { text: t('title.loading'), tone: 'neutral' } };
  }
  return {
    title: view.kind === 'unreachable' ? t('title.unreachable') : t(`core:share.${view.kind}`),
    description: t(`description.${view.kind}`),
    footnote: t('footnote.privacy'),
  };
}

function getPositionContent(view: PositionView, localization: Localization): PageContent {
  const { t, formatter } = localization;
  const { fix, share, source } = view;
  const age = formatter.formatAge(view.ageMs);
  const isReconnecting = share.connection === 'offline' && share.status !== 'ended';
  return {
    title: getTitle(view, localization),
    coordinates: formatCoordinates(fix),
    footnote:
      source === 'relay' && share.expiresAtMs !== null
        ? t('footnote.expiry', { time: formatter.formatClockTime(share.expiresAtMs) })
        : t('footnote.privacy'),
    capsule:
      source === 'relay'
        ? { text: t('core:age.updated', { age }), tone: FRESHNESS_TONES[view.freshness] }
        : { text: t('status.sent', { age }), tone: 'info' },
    banner: isReconnecting ? { text: t('core:share.reconnecting'), tone: 'warning' } : undefined,
    badge: getBadge(view, localization),
    battery: getBattery(fix.batteryPercent, localization),
    notice: getNotice(view, localization),
    tiles: getTiles(view, localization),
  };
}

function getTitle({ fix, source, freshness }: PositionView, { t }: Localization): string {
  if (fix.isLanded) return t('core:balloon.landed');
  if (source === 'textMessage' || freshness !== 'live') return t('title.lastKnown');
  const isStationary = fix.speedMs !== null && fix.speedMs < MIN_MOVING_SPEED_MS;
  return isStationary ? t('title.stationary') : t('core:balloon.flying');
}

function getBadge({ source, freshness }: PositionView, { t }: Localization): TonedText {
  if (source === 'textMessage') return { text: t('status.textMessage'), tone: 'info' };
  return { text: t(`core:share.${freshness}`), tone: FRESHNESS_TONES[freshness] };
}

function getBattery(percent: number | undefined, { t }: Localization): TonedText | undefined {
  if (percent === undefined) return undefined;
  const tone = percent <= LOW_BATTERY_PERCENT ? 'danger' : 'neutral';
  return { text: t('core:balloon.battery', { percent }), tone };
}

function getNotice(view: PositionView, { t, formatter }: Localization): TonedText | undefined {
  if (view.source === 'textMessage') {
    const key = view.share.status === 'ended' ? 'textMessageAfterEnd' : 'textMessage';
    return { text: t(`notice.${key}`), tone: 'info' };
  }
  if (view.lastSeenMovement) {
    const text = t('core:balloon.lastSeenMoving', {
      age: formatter.formatAge(view.ageMs),
      direction: formatter.formatDirection(view.lastSeenMovement.courseDeg),
      speed: formatter.formatSpeed(view.lastSeenMovement.speedMs).text,
    });
    return { text, tone: 'warning' };
  }
  if (isAccurateFix(view.fix)) return undefined;
  const accuracy = formatter.formatAccuracy(view.fix.accuracyM).text;
  return { text: t('notice.poorAccuracy', { accuracy }), tone: 'warning' };
}

function getTiles({ fix, source }: PositionView, { t, formatter }: Localization): Tile[] {
  const accuracy = { label: t('readout.accuracy'), ...formatter.formatAccuracy(fix.accuracyM) };
  if (source === 'textMessage') {
    const time = formatter.formatClockTime(getFixTimeMs(fix));
    return [{ label: t('readout.time'), value: time, unit: '' }, accuracy];
  }
  const altitude = { label: t('core:readout.altitude'), ...formatter.formatAltitude(fix.altM) };
  if (fix.isLanded) return [altitude, accuracy];
  const courseDeg = getMovement(fix)?.courseDeg ?? null;
  return [
    altitude,
    { label: t('core:readout.speed'), ...formatter.formatSpeed(fix.speedMs) },
    { label: t('core:readout.track'), ...formatter.formatBearing(courseDeg) },
  ];
}
