import { expect, test } from './fixtures';
import { VIEWER_STATES } from './states';

const MAX_INITIAL_TRANSFER_BYTES = 50_000;

test('shows the position and Navigate from at most 50 KB', async ({ page, share, viewer }) => {
  await share.postFix();
  await page.route(/\/assets\/(?!index-)/, () => {});
  await page.goto(share.link, { waitUntil: 'commit' });
  await expect(viewer.coordinates).toHaveText('49.85600, 8.81350');
  await expect(viewer.navigateLink).toBeVisible();
  const transferBytes = await page.evaluate(() =>
    performance.getEntries().reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0),
  );
  expect(transferBytes).toBeLessThanOrEqual(MAX_INITIAL_TRANSFER_BYTES);
});

test('stores nothing in the browser', async ({ context, page, share }) => {
  await VIEWER_STATES.live({ page, share });
  expect(await context.storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
});

test('runs without an error or a violation of its content security policy', async ({
  page,
  share,
}) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await VIEWER_STATES.live({ page, share });
  expect(errors).toEqual([]);
});
