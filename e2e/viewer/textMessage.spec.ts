import { buildTextMessageLink } from '@downwind/core';
import type { TestShare } from '../support/startShare';
import { expect, test } from './fixtures';

const TEXT_COORDINATES = '49.70000, 8.70000';

function createLink(share: TestShare, ageMs = 20 * 60_000, lat = 49.7) {
  return buildTextMessageLink(share.link, share.createFix({ lat, lon: 8.7, ageMs }));
}

test('shows the position as a fixed point with its age', async ({ page, share, viewer }) => {
  await page.goto(createLink(share));
  await expect(viewer.coordinates).toHaveText(TEXT_COORDINATES);
  await expect(viewer.age).toHaveText(/Position from 2\d\smin ago/);
  await expect(viewer.marker).toHaveAttribute('data-status', 'fixed');
});

test('replaces the position with a newer live fix', async ({ page, share, viewer }) => {
  await page.goto(createLink(share));
  await share.postFix();
  await expect(viewer.coordinates).toHaveText('49.85600, 8.81350');
});

test('does not return to a replaced position when the share ends', async ({
  page,
  share,
  viewer,
}) => {
  await share.postFix();
  await page.goto(createLink(share));
  await expect(viewer.coordinates).toHaveText('49.85600, 8.81350');
  await share.stop();
  await expect(viewer.title).toHaveText('Share ended');
});

test('shows a later message that is opened in the same tab', async ({ page, share, viewer }) => {
  await page.goto(createLink(share));
  await page.evaluate((link) => location.assign(link), createLink(share, 60_000, 49.8));
  await expect(viewer.coordinates).toHaveText('49.80000, 8.70000');
});

test('passes the position on to the app', async ({ page, share }) => {
  const link = createLink(share);
  await page.goto(link);
  await expect(page.getByRole('link', { name: 'Open in app' })).toHaveAttribute(
    'href',
    `downwind://s/${share.id}${new URL(link).hash}`,
  );
});
