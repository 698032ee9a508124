import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../hooks';
import type { RootStackParamList } from './routes';

/** Other URLs, such as the development client's launch URL, are not for the app. */
const SHARE_PATH_PATTERN = /\/s(\/|$)/;

/** Opens the link that launched the app, and each later one, on top of Home. */
export function useIncomingLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const { linkHandler, logError } = useServices();

  useEffect(() => {
    if (!isNavigationReady) return;
    function openUrl(url: string | null): void {
      if (url === null || !SHARE_PATH_PATTERN.test(url)) return;
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'OpenLink', params: { text: url } }],
      });
    }
    linkHandler.getInitialUrl().then(openUrl).catch(logError);
    return linkHandler.subscribeToUrls(openUrl);
  }, [navigation, isNavigationReady, linkHandler, logError]);
}
