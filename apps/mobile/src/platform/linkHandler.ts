import * as Linking from 'expo-linking';

import type { LinkHandler } from '../services/LinkHandler';

export const linkHandler: LinkHandler = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch {
      // The native error quotes the URL, whose coordinates must not reach a log.
      throw new Error(`No installed app opens a URL with scheme ${url.split(':')[0]}`);
    }
  },

  openSystemSettings: () => Linking.openSettings(),
};
