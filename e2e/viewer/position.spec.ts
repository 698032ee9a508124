import { devices } from '@playwright/test';
import { expect, test } from './fixtures';

test('waits for the first position', async ({ page, share, viewer }) => {
  await page.goto(share.link);
  await expect(viewer.title).toHaveText('Waiting for the first position');
});

test('shows altitude, speed and track', async ({ page, share }) => {
  await share.postFix({ altM: 412, speedMs: 4.5, courseDeg: 74 });
  await page.goto(share.link);
  await expect(page.getByRole('definition')).toHaveText(['412 m', '16 km/h', '074° E']);
});

test('shows the landed flag and the battery level', async ({ page, share, viewer }) => {
  await share.postFix({ isLanded: true, batteryPercent: 74 });
  await page.goto(share.link);
  await expect(viewer.title).toHaveText('Landed');
  await expect(page.getByText('Battery 74%')).toBeVisible();
});

test('greys the marker when no fix follows within 60 s', async ({ page, share, viewer }) => {
  await page.clock.install();
  await share.postFix();
  await viewer.interceptSockets();
  await page.goto(share.link);
  await expect(viewer.marker).toHaveAttribute('data-status', 'live');
  await viewer.blockRelay();
  await expect(viewer.reconnectingBanner).toBeVisible();
  await page.clock.fastForward(61_000);
  await expect(viewer.marker).toHaveAttribute('data-status', 'stale');
});

test('says that a stale balloon was last seen moving', async ({ page, share }) => {
  await share.postFix({ ageMs: 3 * 60_000 });
  await page.goto(share.link);
  await expect(page.getByText(/Last seen \d\smin ago, moving east at 16\skm\/h/)).toBeVisible();
});

test('shows "No recent update" after 10 min', async ({ page, share }) => {
  await share.postFix({ ageMs: 11 * 60_000 });
  await page.goto(share.link);
  await expect(page.getByText('No recent update')).toBeVisible();
});

for (const errorMs of [-3_600_000, 3_600_000]) {
  test(`shows the true age with a clock error of ${errorMs} ms`, async ({
    page,
    relay,
    share,
    viewer,
  }) => {
    await page.clock.setSystemTime(relay.getTimeMs() + errorMs);
    await share.postFix({ ageMs: 20 * 60_000 });
    await page.goto(share.link);
    await expect(viewer.age).toHaveText(/Updated 2\d\smin ago/);
  });
}

test('erases the position from the page when the share ends', async ({ page, share, viewer }) => {
  await share.postFix();
  await page.goto(share.link);
  await viewer.waitForMap();
  await share.stop();
  await viewer.waitForView('ended');
  expect(await page.content()).not.toContain('49.856');
  await expect(page.locator('canvas')).toHaveCount(0);
});

test('shows "Share ended" for a malformed link', async ({ page, relay, viewer }) => {
  await page.goto(`${relay.url}/s/short`);
  await expect(viewer.title).toHaveText('Share ended');
});

test('copies the coordinates', async ({ context, page, share }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await share.postFix();
  await page.goto(share.link);
  await page.getByRole('button', { name: 'Copy coordinates' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('49.85600, 8.81350');
});

test('links to the share in the app', async ({ page, share }) => {
  await page.goto(share.link);
  await expect(page.getByRole('link', { name: 'Open in app' })).toHaveAttribute(
    'href',
    `downwind://s/${share.id}`,
  );
});

for (const [deviceName, expectedUrl] of [
  ['iPhone 14', 'https://maps.apple.com/?daddr=49.85600,8.81350&dirflg=d'],
  ['Pixel 7', 'geo:49.85600,8.81350?q=49.85600,8.81350'],
  [
    'Desktop Chrome',
    'https://www.google.com/maps/dir/?api=1&destination=49.85600,8.81350&travelmode=driving',
  ],
]) {
  test.describe(deviceName, () => {
    test.use({ userAgent: devices[deviceName].userAgent });

    test("Navigate opens the device's map app", async ({ page, share, viewer }) => {
      await share.postFix();
      await page.goto(share.link);
      await expect(viewer.navigateLink).toHaveAttribute('href', expectedUrl);
    });
  });
}

for (const [locale, expectedText] of [
  ['de-AT', 'Navigieren'],
  ['fr-FR', 'Itinéraire'],
  ['tr-TR', 'Yol tarifi'],
  ['ja-JP', 'Navigate'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("uses the browser's language, or English", async ({ page, share, viewer }) => {
      await share.postFix();
      await page.goto(share.link);
      await expect(viewer.navigateLink).toHaveText(expectedText);
    });
  });
}
