import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flight } from '../../features/sharing';
import { useFormatter } from '../../hooks';

/** "12 Jun 2027 · 06:04–07:31". Empty for a flight without points. */
export function useFlightTimes({ firstPoint, lastPoint }: Flight): string {
  const { language } = useTranslation().i18n;
  const { formatClockTime } = useFormatter();
  const dateFormat = useMemo(
    () => new Intl.DateTimeFormat(language, { dateStyle: 'medium' }),
    [language],
  );
  if (!firstPoint || !lastPoint) return '';
  const date = dateFormat.format(firstPoint.timeMs);
  return `${date} · ${formatClockTime(firstPoint.timeMs)}–${formatClockTime(lastPoint.timeMs)}`;
}
