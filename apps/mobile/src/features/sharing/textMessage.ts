import {
  buildTextMessageLink,
  formatCoordinates,
  getFixTimeMs,
  type PositionFix,
} from '@downwind/core';
import dayjs from 'dayjs';
import type { i18n as I18n } from 'i18next';

/**
 * Fits one SMS of 160 GSM 7-bit characters while `apiUrl` has at most 50. One character outside
 * that set cuts the limit to 70, which rules out `Intl` times: they can contain U+202F.
 */
export function formatTextMessage(fix: PositionFix, apiUrl: string, i18n: I18n): string {
  const position = i18n.t(fix.isLanded ? 'pilot:textMessage.landed' : 'pilot:textMessage.flying', {
    time: dayjs(getFixTimeMs(fix)).format('HH:mm'),
    coordinates: formatCoordinates(fix),
  });
  return `${position}\n${buildTextMessageLink(apiUrl, fix)}`;
}
