import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { VIEWER_STATES } from './states';

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
}

/** The HTML of each text element that overflows its box or the window sideways. */
function findClippedElements(page: Page) {
  return page.locator('.panel, .panel :is(h1, p, a, div), .status p').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return element.scrollWidth > element.clientWidth + 1 || left < 0 || right > innerWidth;
      })
      .map((element) => element.outerHTML),
  );
}

for (const [name, openState] of Object.entries(VIEWER_STATES)) {
  test(`${name}: axe finds no violation on a phone by day or a desktop by night`, async ({
    page,
    share,
  }) => {
    await openState({ page, share });
    expect(await findViolations(page)).toEqual([]);
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await findViolations(page)).toEqual([]);
  });
}

for (const locale of ['de', 'fr', 'tr']) {
  test.describe(`${locale} at 320 × 568`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('nothing clips in the state with the most text', async ({ page, share, viewer }) => {
      await VIEWER_STATES.noRecentUpdate({ page, share });
      expect(await findClippedElements(page)).toEqual([]);
      await expect(viewer.navigateLink).toBeInViewport({ ratio: 1 });
    });
  });
}
