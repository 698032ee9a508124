import { useEffect } from 'react';

import { useFeatures } from './AppContext';
import { useIsVisible } from './useIsVisible';

/** Follows the share on the relay while this screen is visible. */
export function useWatchedShare(shareId: string): void {
  const { receivedShares } = useFeatures();
  const isVisible = useIsVisible();
  useEffect(
    () => (isVisible ? receivedShares.watchShare(shareId) : undefined),
    [receivedShares, isVisible, shareId],
  );
}
