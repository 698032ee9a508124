export const DEVICES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
};
export const THEMES = { day: 'light', night: 'dark' } as const;
export const LOCALES = { en: 'en-GB', de: 'de-DE', fr: 'fr-FR', tr: 'tr-TR' };

/** Passed from the command to Playwright's configuration, as JSON in `SCREENSHOT_OPTIONS`. */
export interface ScreenshotOptions {
  outputDirectory: string;
  devices: (keyof typeof DEVICES)[];
  themes: (keyof typeof THEMES)[];
  languages: (keyof typeof LOCALES)[];
  fontScale: number;
  scale: number;
}
