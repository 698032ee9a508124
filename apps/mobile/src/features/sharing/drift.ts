import { estimateDrift, getFixTimeMs, type DriftEstimate } from '@downwind/core';

import { getCurrentFix, selectActiveShare, type SharingState } from './sharingState';

/** The pilot's own drift. Null while the position is missing, lost, landed or standing still. */
export function getOwnDrift(state: SharingState): DriftEstimate | null {
  const share = selectActiveShare(state);
  const fix = getCurrentFix(state);
  if (!share || !fix || state.isGpsLost) return null;
  const trail = state.instruments.recentSamples.map(({ lat, lon, timestampMs }) => ({
    lat,
    lon,
    recordedAt: new Date(timestampMs + share.clockOffsetMs).toISOString(),
  }));
  return estimateDrift(fix, trail, getFixTimeMs(fix));
}
