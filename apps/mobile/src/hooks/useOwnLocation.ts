import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LocationSample } from '../services/LocationProvider';
import { useFeatures } from './AppContext';
import { useIsVisible } from './useIsVisible';

/** The device's position, updated while this screen is visible. Never asks for permission. */
export function useOwnLocation(): LocationSample | null {
  const { location } = useFeatures();
  const isVisible = useIsVisible();
  useEffect(() => (isVisible ? location.watchPosition() : undefined), [location, isVisible]);
  return useStore(location.store, (state) => state.latestSample);
}
