import { expect, test } from './fixtures';

const FOUR_HOURS_MS = 4 * 3_600_000;

test('check 1, share link created: a browser opening the link shows the marker', async ({
  page,
  share,
  viewer,
}) => {
  await share.postFix();
  await page.goto(share.link);
  await expect(viewer.marker).toBeInViewport();
});

test('check 2, stop ends the share: the browser shows "Share ended" and the relay returns not-found', async ({
  relay,
  share,
  viewer,
}) => {
  await share.postFix();
  await viewer.openAndJoin(share.link);
  await share.stop();
  await expect(viewer.title).toHaveText('Share ended');
  await expect(relay.client.getShare(share.id)).rejects.toMatchObject({ code: 'share_not_found' });
});

test('check 3, four-hour expiry: the viewer shows ended', async ({ relay, share, viewer }) => {
  await share.postFix();
  await viewer.openAndJoin(share.link);
  await relay.advanceClock(FOUR_HOURS_MS);
  await expect(viewer.title).toHaveText('Share ended');
});
