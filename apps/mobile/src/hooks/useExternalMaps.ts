import { buildGoogleMapsUrl, buildSystemMapUrl } from '@downwind/core';
import type { LatLon } from '@downwind/routing/route';
import { useTranslation } from 'react-i18next';

import type { ExternalApp } from '../features/settings';
import { useServices } from './AppContext';

interface ExternalMaps {
  getAppName: (app: ExternalApp) => string;
  /** Opens the website if the app is not installed. Rejects if that fails too. */
  openApp: (app: ExternalApp, destination: LatLon) => Promise<void>;
}

export function useExternalMaps(): ExternalMaps {
  const { t } = useTranslation();
  const { linkHandler, device } = useServices();
  return {
    getAppName: (app) => t(`mapApp.${app === 'system' ? device.operatingSystem : app}`),
    openApp(app, destination) {
      const webUrl = buildGoogleMapsUrl(destination);
      if (app === 'google') return linkHandler.openUrl(webUrl);
      return linkHandler
        .openUrl(buildSystemMapUrl(destination, device.operatingSystem))
        .catch(() => linkHandler.openUrl(webUrl));
    },
  };
}
