import type { Device } from '../../src/services/Device';

export class FakeDevice implements Device {
  languageTags = ['en-GB'];
  batteryPercent: number | null = 74;
  keepAwakeCount = 0;
  isSplashScreenVisible = true;
  private isForeground = true;
  private readonly foregroundListeners = new Set<(isInForeground: boolean) => void>();

  constructor(readonly operatingSystem: Device['operatingSystem'] = 'ios') {}

  setInForeground(isInForeground: boolean) {
    this.isForeground = isInForeground;
    [...this.foregroundListeners].forEach((listener) => listener(isInForeground));
  }

  getLanguageTags = () => this.languageTags;
  getRandomBytes = (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));
  getBatteryPercent = async () => this.batteryPercent;
  isInForeground = () => this.isForeground;

  keepScreenAwake = () => {
    this.keepAwakeCount += 1;
    return () => void (this.keepAwakeCount -= 1);
  };

  subscribeToForeground = (listener: (isInForeground: boolean) => void) => {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  };

  hideSplashScreen = () => {
    this.isSplashScreenVisible = false;
  };
}
