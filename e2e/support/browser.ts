import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of ${CHROMIUM_COMMANDS.join(', ')}`,
    );
  }
  return executablePath;
}

/** A phone-sized Chromium with software WebGL that can reach only this computer. */
export const BROWSER_OPTIONS: PlaywrightTestConfig['use'] = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  reducedMotion: 'reduce',
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--enable-unsafe-swiftshader',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  },
};
