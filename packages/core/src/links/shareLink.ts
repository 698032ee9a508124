import type { LatLon } from '@downwind/routing/route';
import { formatLatLonParameter } from '../format/coordinates';
import type { PositionFix } from '../relay/types';
import { getFixTimeMs, SHARE_LIFETIME_MS } from '../share/fix';
import { isShareId } from './shareId';

export const APP_URL_SCHEME = 'downwind';

/** Captures the ID and the fragment. Allows a trailing slash and a query between them. */
const LINK_PATTERN = /\/s\/([0-9A-Za-z]+)\/?(?:\?[^\s#]*)?(?:#(\S*))?/g;
/** `<lat>,<lon>,<Unix time in s>,<accuracy in m>,<L: landed, F: flying>` */
const FRAGMENT_PATTERN = /^(-?\d{1,2}\.\d+),(-?\d{1,3}\.\d+),(\d{1,11}),(\d{1,7}),([LF])/;

export interface ShareLink {
  shareId: string;
  /** The position in the fragment of a text-message link. Null if absent or truncated. */
  textMessageFix: PositionFix | null;
}

export function buildShareLink(baseUrl: string, shareId: string): string {
  return new URL(`/s/${shareId}`, baseUrl).href;
}

/** The share link with `fix` in its fragment. All added characters are in the GSM 7-bit set. */
export function buildTextMessageLink(baseUrl: string, fix: PositionFix): string {
  return buildShareLink(baseUrl, fix.shareId) + buildFragment(fix);
}

export function buildAppLink({ shareId, textMessageFix }: ShareLink): string {
  return `${APP_URL_SCHEME}://s/${shareId}${textMessageFix ? buildFragment(textMessageFix) : ''}`;
}

/** The well-formed web and app links in `text`, in order. */
export function findShareLinks(text: string): ShareLink[] {
  return [...text.matchAll(LINK_PATTERN)].flatMap(([, shareId = '', fragment = '']) =>
    isShareId(shareId) ? [{ shareId, textMessageFix: parseFragment(shareId, fragment) }] : [],
  );
}

/** Also true for a time 4 h or more ahead, which no live fix would replace. */
export function isTextMessageFixExpired(fix: PositionFix, relayTimeMs: number): boolean {
  return Math.abs(relayTimeMs - getFixTimeMs(fix)) >= SHARE_LIFETIME_MS;
}

export function isInCoordinateRange({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Ends in a letter, which messengers keep and whose absence reveals a truncated link. */
function buildFragment(fix: PositionFix): string {
  const timeS = Math.floor(getFixTimeMs(fix) / 1000);
  const flag = fix.isLanded ? 'L' : 'F';
  return `#${formatLatLonParameter(fix)},${timeS},${Math.round(fix.accuracyM)},${flag}`;
}

function parseFragment(shareId: string, fragment: string): PositionFix | null {
  const match = FRAGMENT_PATTERN.exec(fragment.replace(/%2C/gi, ','));
  if (!match) return null;
  const [, lat, lon, timeS, accuracyM, flag] = match;
  const fix: PositionFix = {
    shareId,
    lat: Number(lat),
    lon: Number(lon),
    altM: null,
    speedMs: null,
    courseDeg: null,
    accuracyM: Number(accuracyM),
    recordedAt: new Date(Number(timeS) * 1000).toISOString(),
    isLanded: flag === 'L',
  };
  return isInCoordinateRange(fix) ? fix : null;
}
