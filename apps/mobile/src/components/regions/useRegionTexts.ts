import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getDataDate, type RegionEntry } from '../../features/regions';

interface RegionTexts {
  name: string;
  status: string;
  formatSize(sizeBytes: number): string;
}

/** "north_yorkshire" gives "North Yorkshire". The server lists no other name than the ID. */
function formatRegionId(region: string): string {
  return region.replaceAll('_', ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

export function useRegionTexts({
  region,
  installed,
  installation,
  source,
}: RegionEntry): RegionTexts {
  const { t, i18n } = useTranslation('regions');
  const numberFormat = useMemo(
    () => new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 1 }),
    [i18n.language],
  );

  /** In decimal units, like the phone's own storage settings. */
  function formatSize(sizeBytes: number): string {
    const megabytes = sizeBytes / 1_000_000;
    if (megabytes > 999)
      return t('size.gigabytes', { size: numberFormat.format(megabytes / 1_000) });
    const roundedMegabytes =
      megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.round(megabytes);
    return t('size.megabytes', { size: numberFormat.format(roundedMegabytes) });
  }

  function getStatus(): string {
    if (installation?.status === 'copying') return t('status.copying');
    if (installation?.status === 'downloading') {
      const { receivedBytes, sizeBytes } = installation;
      if (receivedBytes >= sizeBytes) return t('status.verifying');
      return t('status.downloading', {
        received: formatSize(receivedBytes),
        size: formatSize(sizeBytes),
      });
    }
    if (installed?.isDamaged) return t('status.damaged');
    if (installed) {
      return t('status.installed', {
        version: getDataDate(installed.dataVersion) ?? installed.dataVersion,
        size: formatSize(installed.sizeBytes),
      });
    }
    return source
      ? t('status.available', { size: formatSize(source.sizeBytes) })
      : t('status.notInstalled');
  }

  return {
    name: region === 'hesse' ? t('hesse') : formatRegionId(region),
    status: getStatus(),
    formatSize,
  };
}
