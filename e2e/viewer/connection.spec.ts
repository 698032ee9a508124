import { expect, test } from './fixtures';

const MOVED_FIX = { lat: 49.9, lon: 8.9 };
const MOVED_COORDINATES = '49.90000, 8.90000';

test('receives a fix over the socket alone', async ({ share, viewer }) => {
  await viewer.blockPolls();
  await viewer.openAndJoin(share.link);
  await share.postFix(MOVED_FIX);
  await expect(viewer.coordinates).toHaveText(MOVED_COORDINATES);
});

test('receives the end over the socket alone', async ({ share, viewer }) => {
  await viewer.blockPolls();
  await viewer.openAndJoin(share.link);
  await share.stop();
  await expect(viewer.title).toHaveText('Share ended');
});

test('learns from the join that the share has ended', async ({ page, share, viewer }) => {
  await share.stop();
  await viewer.blockPolls();
  await page.goto(share.link);
  await expect(viewer.title).toHaveText('Share ended');
});

test('receives a fix by polling if Socket.IO fails to download', async ({
  page,
  share,
  viewer,
}) => {
  await page.route('**/assets/socketIo*', (route) => route.abort());
  await page.goto(share.link);
  await viewer.waitForView('waiting');
  await share.postFix(MOVED_FIX);
  await expect(viewer.coordinates).toHaveText(MOVED_COORDINATES);
});

test.describe('after the connection drops', () => {
  test.beforeEach(async ({ page, share, viewer }) => {
    await page.clock.install();
    await share.postFix();
    await viewer.interceptSockets();
    await page.goto(share.link);
    await expect(viewer.marker).toBeVisible();
    await viewer.blockRelay();
    await expect(viewer.reconnectingBanner).toHaveText('Reconnecting…');
  });

  test('keeps the last fix', async ({ viewer }) => {
    await expect(viewer.coordinates).toHaveText('49.85600, 8.81350');
  });

  test('rejoins and receives the missed fix', async ({ page, share, viewer }) => {
    await share.postFix(MOVED_FIX);
    await viewer.setSocketBlocked(false);
    await page.clock.fastForward(30_000);
    await expect(viewer.coordinates).toHaveText(MOVED_COORDINATES);
  });

  test('ends at the expiry time', async ({ page, viewer }) => {
    await page.clock.fastForward('04:00:00');
    await expect(viewer.title).toHaveText('Share ended');
  });
});

test.describe('opened with no connection', () => {
  test.beforeEach(async ({ viewer }) => {
    await viewer.interceptSockets();
    await viewer.blockRelay();
  });

  test("does not take a proxy's 404 for the end", async ({ page, share, viewer }) => {
    await page.route('**/shares/*', (route) =>
      route.fulfill({ status: 404, body: '<h1>404</h1>' }),
    );
    await page.goto(share.link);
    await expect(viewer.title).toHaveText('No connection');
  });

  test('loads the share on Retry', async ({ page, share, viewer }) => {
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(3_600_000);
    await page.goto(share.link);
    await viewer.waitForView('unreachable');
    await viewer.unblockPolls();
    await page.getByRole('button', { name: 'Retry' }).click();
    await viewer.waitForView('waiting');
  });
});
