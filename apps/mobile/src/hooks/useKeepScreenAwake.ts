import { useEffect } from 'react';

import { useServices } from './AppContext';
import { useIsVisible } from './useIsVisible';

/** Keeps the display on while this screen is visible. */
export function useKeepScreenAwake(isEnabled = true): void {
  const { device } = useServices();
  const isActive = useIsVisible() && isEnabled;
  useEffect(() => (isActive ? device.keepScreenAwake() : undefined), [device, isActive]);
}
