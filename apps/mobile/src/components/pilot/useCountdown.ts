import { formatCountdown } from '@downwind/core';

import { getRemainingMs, type ActiveShare } from '../../features/sharing';
import { useTimeSelector } from '../../hooks';

/** "3:58:41". It renders each second, so call it in leaf components only. */
export function useCountdown(share: ActiveShare): string {
  return useTimeSelector((timeMs) => formatCountdown(getRemainingMs(share, timeMs)));
}
