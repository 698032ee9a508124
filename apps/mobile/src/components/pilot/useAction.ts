import { useState } from 'react';

import { useServices } from '../../hooks';

/** Runs an action that the system can refuse, such as opening the share sheet. */
export function useAction(action: () => Promise<void>): {
  runAction: () => void;
  hasFailed: boolean;
} {
  const { logError } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function runAction(): void {
    setHasFailed(false);
    action().catch((error: unknown) => {
      logError(error);
      setHasFailed(true);
    });
  }

  return { runAction, hasFailed };
}
