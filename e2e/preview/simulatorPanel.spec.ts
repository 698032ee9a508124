import { expect, test } from '../support/previewFixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('a newcomer navigates to the demo balloon from the simulator page', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.goto('/');

  await page.getByRole('button', { name: 'Launch a balloon' }).click();
  await page.getByRole('button', { name: 'Open its link in the app' }).click();
  await app.getByRole('button', { name: 'Go to balloon', exact: true }).click();
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByRole('button', { name: 'Not now' }).click();

  await expect(app.getByText('On device').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Driving the route')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Spoken' }).first()).toBeVisible();
});
