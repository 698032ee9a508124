import type { Phone } from '../support/Phone';
import { expect, test } from '../support/previewFixtures';

async function openBalloonInFrance(phone: Phone) {
  await phone.simulator.movePhone('france');
  await phone.openBalloon({ area: 'france', progress: 1 });
  await phone.waitForText('Landed');
}

test('routes in France on the server', async ({ phone }) => {
  await openBalloonInFrance(phone);

  await phone.tap(/^Go to balloon$/);

  await expect(phone.getText(/^Server$/)).toBeVisible();
});

test('routes in France without signal once its region is downloaded', async ({ phone }) => {
  await phone.tap('Settings');
  await phone.tap('Download France');
  await expect(phone.getControl('Delete France')).toBeVisible();
  await openBalloonInFrance(phone);
  await phone.simulator.updatePhone({ isAirplaneMode: true });

  await phone.tap(/^Go to balloon$/);

  await expect(phone.getText('On device')).toBeVisible();
});
