import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import { DEVICES, LOCALES, THEMES, type ScreenshotOptions } from './variants';

const options: ScreenshotOptions = JSON.parse(process.env.SCREENSHOT_OPTIONS!);

export default defineConfig({
  ...baseConfig,
  testMatch: '*.scenario.ts',
  globalSetup: '../support/preparePreview.ts',
  fullyParallel: true,
  outputDir: join(options.outputDirectory, 'failures'),
  use: { ...baseConfig.use, screenshot: 'only-on-failure' },
  projects: options.devices.flatMap((device) =>
    options.themes.flatMap((theme) =>
      options.languages.map((language) => ({
        name: `${device}-${theme}-${language}`,
        metadata: { outputDirectory: options.outputDirectory, fontScale: options.fontScale },
        use: {
          viewport: DEVICES[device],
          colorScheme: THEMES[theme],
          locale: LOCALES[language],
          deviceScaleFactor: options.scale,
        },
      })),
    ),
  ),
});
