import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { Phone } from '../support/Phone';
import { test as previewTest } from '../support/previewFixtures';
import { findClippedText } from './findClippedText';

const DAY_MS = 24 * 3_600_000;
/** A morning flight, in UTC. */
const START_TIME_OF_DAY_MS = 6 * 3_600_000;
const TRANSITION_DURATION_MS = 500;

interface CaptureOptions {
  /** Text that is shortened on purpose. */
  allowClipping?: RegExp;
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

async function setTimeScale(page: Page, timeScale: number) {
  await page.evaluate((timeScale) => window.phone?.simulator.updatePhone({ timeScale }), timeScale);
}

async function waitForStillPicture(page: Page) {
  await page.waitForFunction(() => !window.phone?.store.getState().isFastForwarding);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() => document.fonts.ready);
  await expect(page.locator('[data-map-state="busy"]').filter({ visible: true })).toHaveCount(0);
}

export const test = previewTest.extend<{ capture: Capture }, { morningClock: void }>({
  morningClock: [
    async ({ world }, use) => {
      const durationMs = DAY_MS - ((world.clock.getTimeMs() - START_TIME_OF_DAY_MS) % DAY_MS);
      await world.execute({ type: 'advanceClock', durationMs });
      await use();
    },
    { scope: 'worker', auto: true },
  ],

  phone: async ({ page, locale, phoneSettings }, use, { project }) => {
    const { fontScale } = project.metadata;
    const phone = await Phone.open(page, locale, { ...phoneSettings, fontScale });
    await use(phone);
    phone.assertNoPageErrors();
  },

  /** Writes `<name>.<variant>.png` with the phone's clock stopped, and fails on clipped text. */
  capture: ({ page }, use, { project }) =>
    use(async (name, { allowClipping } = {}) => {
      await setTimeScale(page, 0);
      await page.mouse.move(0, 0);
      await waitForStillPicture(page);
      const path = join(project.metadata.outputDirectory, `${name}.${project.name}.png`);
      await page.screenshot({ path, animations: 'disabled' });
      const problems = (await page.evaluate(findClippedText))
        .filter(({ text }) => !allowClipping?.test(text))
        .map(({ text, problem }) => `"${text}" ${problem}`);
      expect.soft(problems, `Clipped text in ${path}`).toEqual([]);
      await setTimeScale(page, 1);
    }),
});
