import { test } from './fixtures';

test('home, first run', async ({ phone, capture }) => {
  await phone.waitForText(phone.t('home:emptyTitle'));
  await capture('home-first-run');
});

test('home, recent entries', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.openBalloon({ progress: 0.3 });
  await phone.waitForText(t('offRoad.description.firm'));
  await phone.simulator.stopBalloon();
  await phone.tap(t('backToHome'));
  await phone.openBalloon({ progress: 0.6 });
  await phone.waitForText(t('offRoad.description.firm'));
  await phone.tap(t('back'));
  await phone.waitForText(t('core:share.live'));
  await phone.simulator.runFor(2);
  await capture('home-recent');

  await phone.simulator.updateBalloon({ hasSignal: false });
  await phone.simulator.skipTime(90);
  await phone.waitForText(t('core:share.stale'));
  await capture('home-recent-stale');

  const removeLabel = t('home:remove.label', { title: '' }).trim();
  await phone.page.getByRole('button', { name: removeLabel }).first().click();
  await phone.waitForText(t('home:remove.title'));
  await capture('home-remove');
});

test('paste a link', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.page.evaluate(() => navigator.clipboard.writeText(''));
  await phone.tap(t('home:pasteLink'));
  await phone.waitForText(t('crew:paste.hint'));
  await capture('paste-empty');

  await phone.page.getByRole('textbox').fill('99.856, 8.8135');
  await phone.tap(t('crew:paste.open'));
  await phone.waitForText(t('core:invalidText.coordinatesOutOfRange'));
  await capture('paste-invalid');
});

test('settings', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.tap(t('home:settings'));
  await phone.waitForText(t('settings:units.title'));
  await capture('settings');

  await phone.getText(t('settings:disclaimer.title')).evaluate((title) => title.scrollIntoView());
  await capture('settings-disclaimer-and-privacy');
  await phone.getText(/ \d+\.\d+\.\d+$/).scrollIntoViewIfNeeded();
  await capture('settings-credits');
});

test('error boundary', async ({ phone, capture }) => {
  await phone.page.route('**/route', (route) =>
    route.fulfill({ json: { maneuvers: [] }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.simulator.movePhone('france');
  await phone.openBalloon({ area: 'france', progress: 1 });
  await phone.runUntil(phone.getText(phone.t('crash.title')));
  await capture('crash');
});
