import { useTranslation } from 'react-i18next';

import { getRemainingMs, type ActiveShare } from '../../features/sharing';
import { useTimeSelector } from '../../hooks';

const EXPIRY_WARNING_MINUTES = 30;

/** "Share expires in 12 min". Null while more than 30 min remain. */
export function useExpiryWarning(share: ActiveShare): string | null {
  const { t } = useTranslation('pilot');
  const minutes = useTimeSelector((timeMs) => Math.ceil(getRemainingMs(share, timeMs) / 60_000));
  return minutes <= EXPIRY_WARNING_MINUTES ? t('expiring.title', { minutes }) : null;
}
