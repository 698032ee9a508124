import { expect, test } from '../support/previewFixtures';
import { openViewer, sharePosition } from './steps';

test.describe('check 1: share link created', () => {
  test('shows a link and a countdown from 4:00:00', async ({ phone }) => {
    await phone.simulator.updatePhone({ timeScale: 0 });

    await phone.tap('Share position');

    await expect(phone.getText(/\/s\/[0-9A-Za-z]{21}/)).toBeVisible();
    await expect(phone.getText('4:00:00')).toBeVisible();
  });

  test('shows the pilot’s position in a browser that opens the link', async ({ phone }) => {
    await phone.simulator.movePhone({ lat: 50.9412, lon: 9.6081 });
    await phone.simulator.runFor(1);

    const viewer = await openViewer(phone, await sharePosition(phone));

    await expect(viewer.marker).toBeVisible();
    await expect(viewer.coordinates).toHaveText('50.94120, 9.60810');
  });
});

test('check 2: stop ends the share in the browser and on the relay', async ({ phone, request }) => {
  const link = await sharePosition(phone);
  const viewer = await openViewer(phone, link);

  await phone.tap('Stop sharing');
  await phone.tap('Stop and delete link');

  await expect(viewer.title).toHaveText('Share ended');
  expect((await request.get(link.replace('/s/', '/shares/'))).status()).toBe(404);
});

test('check 3: the share expires after four hours for pilot and viewer', async ({ phone }) => {
  const viewer = await openViewer(phone, await sharePosition(phone));
  expect((await phone.simulator.getState()).isBackgroundLocationOn).toBe(true);

  await phone.simulator.skipTime(4 * 3600);

  await expect(phone.getText('Share expired – start a new one')).toBeVisible();
  await expect(viewer.title).toHaveText('Share ended');
  expect((await phone.simulator.getState()).isBackgroundLocationOn).toBe(false);
});
