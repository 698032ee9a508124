import type { LatLon } from '@downwind/routing/route';
import { selectNewestFix } from '../share/fix';
import { parseCoordinates } from './parseCoordinates';
import { isShareId } from './shareId';
import { findShareLinks, type ShareLink } from './shareLink';

export const MAX_SHARED_TEXT_LENGTH = 2_000;

/** Each cause has a message at `core:invalidText.<cause>`. */
export type InvalidTextCause =
  | 'empty'
  | 'tooLong'
  | 'malformedLink'
  | 'multipleShares'
  | 'ambiguousCoordinates'
  | 'coordinatesOutOfRange'
  | 'unrecognized';

export type SharedText =
  | ({ kind: 'share' } & ShareLink)
  | { kind: 'coordinates'; point: LatLon }
  | { kind: 'invalid'; cause: InvalidTextCause };

/** Zero-width characters and direction marks, which messengers add to copied text. */
const INVISIBLE_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const SURROUNDING_PUNCTUATION_PATTERN = /^[\s"'“„«(<]+|[\s"'”“»)>.,!]+$/g;

/** Parses an opened URL or pasted text. A share link takes precedence over coordinates. */
export function parseSharedText(input: string): SharedText {
  if (input.length > MAX_SHARED_TEXT_LENGTH) return { kind: 'invalid', cause: 'tooLong' };
  const text = input.replace(INVISIBLE_PATTERN, '').trim();
  if (text === '') return { kind: 'invalid', cause: 'empty' };

  const bareId = text.replace(SURROUNDING_PUNCTUATION_PATTERN, '');
  if (isShareId(bareId)) return { kind: 'share', shareId: bareId, textMessageFix: null };

  const cause = text.includes('/s/') ? 'malformedLink' : 'unrecognized';
  return parseLinks(text) ?? parseCoordinates(text) ?? { kind: 'invalid', cause };
}

/** Of several text messages for one share, the newest position counts. */
function parseLinks(text: string): SharedText | null {
  const links = findShareLinks(text);
  const shareId = links[0]?.shareId;
  if (shareId === undefined) return null;
  if (links.some((link) => link.shareId !== shareId)) {
    return { kind: 'invalid', cause: 'multipleShares' };
  }
  const textMessageFix = links.map((link) => link.textMessageFix).reduce(selectNewestFix);
  return { kind: 'share', shareId, textMessageFix };
}
