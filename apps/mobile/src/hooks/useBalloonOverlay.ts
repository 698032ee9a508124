import { estimateDrift, getFixTimeMs, type DriftEstimate, type PositionFix } from '@downwind/core';
import type { LatLon } from '@downwind/routing/route';
import { useStore } from 'zustand';

import { getShareStatus, type ReceivedShare } from '../features/receivedShares';
import { useFeatures } from './AppContext';
import { useTimeSelector } from './useTimeMs';

const EMPTY_TRAIL: readonly PositionFix[] = [];

export interface BalloonOverlay {
  balloon: (LatLon & { status: 'live' | 'stale' | 'landed' }) | null;
  trail: readonly LatLon[];
  drift: DriftEstimate | null;
}

/** The `FlightMap` props that draw a received share. Renders when the fix turns stale. */
export function useBalloonOverlay(share: ReceivedShare): BalloonOverlay {
  const trail = useStore(
    useFeatures().receivedShares.store,
    (state) => state.watched[share.shareId]?.trail ?? EMPTY_TRAIL,
  );
  const status = useTimeSelector((timeMs) => getShareStatus(share, timeMs));
  const fix = share.lastFix;
  if (!fix) return { balloon: null, trail, drift: null };

  const isStale = status === 'stale' || status === 'noRecentUpdate';
  const drift = isStale ? null : estimateDrift(fix, trail, getFixTimeMs(fix));
  return {
    balloon: {
      lat: fix.lat,
      lon: fix.lon,
      status: isStale ? 'stale' : fix.isLanded ? 'landed' : 'live',
    },
    trail,
    drift,
  };
}
