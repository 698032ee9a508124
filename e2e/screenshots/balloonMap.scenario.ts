import { test } from './fixtures';

test('open link, without an answer', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.simulator.updatePhone({ relay: 'stalled' });
  await phone.openBalloon();
  await phone.waitForText(t('crew:open.loading'));
  await capture('open-link-loading');

  await phone.runUntil(phone.getText(t('crew:open.unreachableBody')));
  await capture('open-link-no-signal');
});

test('open link, malformed', async ({ phone, capture }) => {
  await phone.waitForText(phone.t('home:emptyTitle'));
  await phone.simulator.openUrl('downwind://s/k7Qm2x');
  await phone.waitForText(phone.t('crew:open.endedTitle'));
  await capture('open-link-ended');
});

test('waiting, then ended', async ({ phone, capture }) => {
  await phone.openBalloon({}, { hasGps: false });
  await phone.waitForText(phone.t('crew:map.waitingBody'));
  await phone.simulator.runFor(2);
  await capture('balloon-map-waiting');

  await phone.simulator.stopBalloon();
  await phone.waitForText(phone.t('crew:map.endedBody'));
  await capture('balloon-map-ended');
});

test('live, then out of signal', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.openBalloon({ progress: 0.45 });
  await phone.waitForText(t('core:balloon.flying'));
  await phone.simulator.runFor(300);
  await capture('balloon-map-live');

  await phone.simulator.updateBalloon({ hasSignal: false });
  await phone.simulator.skipTime(90);
  await capture('balloon-map-stale');

  await phone.simulator.skipTime(600);
  await phone.waitForText(t('core:share.noRecentUpdate'));
  await capture('balloon-map-no-recent-update');
});

test('route preview and hand-off', async ({ phone, capture }) => {
  const { t } = phone;
  await phone.openBalloon({ progress: 1 });
  for (const profile of ['off', 'firm', 'all']) {
    await phone.page.getByRole('radio', { name: t(`offRoad.${profile}`) }).click();
    await phone.simulator.runFor(2);
    await capture(`balloon-map-preview-${profile}`);
  }

  await phone.tap(t('crew:handOff.open'));
  await phone.waitForText(t('crew:handOff.body'));
  await capture('hand-off-requested');
});

test('text message in airplane mode', async ({ phone, capture }) => {
  const { textMessageLink } = await phone.simulator.launchBalloon({ progress: 1 });
  await phone.simulator.updatePhone({ isAirplaneMode: true });
  await phone.simulator.openUrl(textMessageLink!);
  await phone.waitForText(phone.t('crew:map.offline'));
  await phone.simulator.runFor(2);
  await capture('balloon-map-text-message');
});

test('outside the coverage', async ({ phone, capture }) => {
  await phone.openBalloon({ area: 'canada', progress: 1 });
  await phone.waitForText(phone.t('offRoad.description.firm'));
  await phone.tap(phone.t('goToBalloon'));
  await phone.waitForText(phone.t('crew:handOff.automaticTitle'));
  await capture('hand-off-automatic');
});

test.describe('without the location permission', () => {
  test.use({ phoneSettings: { foreground: 'undetermined' } });

  test('own position unknown', async ({ phone, capture }) => {
    await phone.openBalloon({ progress: 0.6 });
    await phone.waitForText(phone.t('crew:map.ownPositionUnknown'));
    await capture('balloon-map-own-position-unknown');
  });
});
