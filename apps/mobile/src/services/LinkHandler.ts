export interface LinkHandler {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** URLs opened while the app runs. Returns a function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
  /** Rejects when no installed app handles the URL. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
