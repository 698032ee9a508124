import {
  type DriftEstimate,
  estimateDrift,
  type Freshness,
  getFixAgeMs,
  getFreshness,
  getLastSeenMovement,
  isTextMessageFixExpired,
  type Movement,
  type PositionFix,
  selectNewestFix,
  type ShareState,
} from '@downwind/core';

export interface PositionView {
  kind: 'position';
  fix: PositionFix;
  source: 'relay' | 'textMessage';
  ageMs: number;
  freshness: Freshness;
  lastSeenMovement: Movement | null;
  drift: DriftEstimate | null;
  share: ShareState;
}

export type ShareView = PositionView | { kind: 'loading' | 'unreachable' | 'waiting' | 'ended' };

/**
 * What the page shows at `relayTimeMs`. `textMessageFix` comes from the link, not from the relay,
 * so it is shown without a connection and after the share has ended.
 */
export function selectView(
  share: ShareState,
  textMessageFix: PositionFix | null,
  relayTimeMs: number,
): ShareView {
  const isCurrent = textMessageFix && !isTextMessageFixExpired(textMessageFix, relayTimeMs);
  const fix = selectNewestFix(share.fix, isCurrent ? textMessageFix : null);
  if (fix) {
    const ageMs = getFixAgeMs(fix, relayTimeMs);
    const isFromRelay = fix === share.fix;
    return {
      kind: 'position',
      fix,
      source: isFromRelay ? 'relay' : 'textMessage',
      ageMs,
      freshness: getFreshness(ageMs),
      lastSeenMovement: getLastSeenMovement(fix, relayTimeMs),
      drift: isFromRelay ? estimateDrift(fix, share.trail, relayTimeMs) : null,
      share,
    };
  }
  if (share.status === 'ended') return { kind: 'ended' };
  if (share.connection === 'offline') return { kind: 'unreachable' };
  return { kind: share.status === 'loading' ? 'loading' : 'waiting' };
}
