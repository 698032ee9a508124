import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './AppContext';

/** Whether the screen is on top of the stack and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { device } = useServices();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => device.subscribeToForeground(onChange),
    [device],
  );
  const isInForeground = useSyncExternalStore(subscribe, () => device.isInForeground());
  return isFocused && isInForeground;
}
