import type { LinkHandler } from '../../src/services/LinkHandler';

export class FakeLinkHandler implements LinkHandler {
  initialUrl: string | null = null;
  /** `openUrl` rejects these, as when no installed app handles them. */
  unsupportedUrlPattern: RegExp | null = null;
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;
  private readonly listeners = new Set<(url: string) => void>();

  /** The user taps a link while the app runs. */
  receiveUrl(url: string) {
    this.listeners.forEach((listener) => listener(url));
  }

  async getInitialUrl() {
    return this.initialUrl;
  }

  subscribeToUrls(listener: (url: string) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async openUrl(url: string) {
    if (this.unsupportedUrlPattern?.test(url)) throw new Error('No app handles the URL');
    this.openedUrls.push(url);
  }

  async openSystemSettings() {
    this.systemSettingsOpenCount += 1;
  }
}
