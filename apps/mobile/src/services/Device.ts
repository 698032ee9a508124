export interface Device {
  readonly operatingSystem: 'ios' | 'android';
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** From a cryptographically secure source. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** An integer from 0 to 100, or null if unknown. */
  getBatteryPercent(): Promise<number | null>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  isInForeground(): boolean;
  /** Returns a function that unsubscribes. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void;
  hideSplashScreen(): void;
}
