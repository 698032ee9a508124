import type { Phone } from '../support/Phone';
import { test } from './fixtures';

const SHORTENED_LINK = { allowClipping: /\/s\// };
const SHARE_LIFETIME_S = 4 * 3600;

async function startSharing(phone: Phone) {
  await phone.simulator.fly();
  await phone.tap(phone.t('home:sharePosition'));
  await phone.waitForText(phone.t('pilot:link.title'));
  await phone.simulator.runFor(10);
}

async function openPilotView(phone: Phone) {
  await startSharing(phone);
  await phone.tap(phone.t('pilot:pilotView'));
}

async function stopSharing(phone: Phone) {
  await phone.tap(phone.t('pilot:stop.action'));
  await phone.tap(phone.t('pilot:stop.confirm'));
}

test('share, creating then failed', async ({ phone, capture }) => {
  await phone.simulator.updatePhone({ relay: 'stalled' });
  await phone.tap(phone.t('home:sharePosition'));
  await capture('share-creating');
  await phone.runUntil(phone.getText(phone.t('pilot:failed.title')));
  await capture('share-failed');
  await phone.tap(phone.t('back'));
  await capture('home-share-failed');
});

test('share, sending then queued', async ({ phone, capture }) => {
  await startSharing(phone);
  await capture('share-sending', SHORTENED_LINK);
  await phone.tap(phone.t('pilot:link.copy'));
  await capture('share-link-copied');
  await phone.simulator.updatePhone({ isAirplaneMode: true });
  await phone.simulator.runFor(10);
  await phone.page.getByRole('timer').scrollIntoViewIfNeeded();
  await capture('share-queued', SHORTENED_LINK);
  await phone.tap(phone.t('pilot:stop.action'));
  await capture('share-stop-confirmation', SHORTENED_LINK);
  await phone.tap(phone.t('pilot:stop.confirm'));
  await capture('flight-summary-deletion-pending');
  await phone.tap(phone.t('back'));
  await capture('home-deletion-pending');
});

test('share, stopped offline before the first position', async ({ phone, capture }) => {
  await phone.simulator.updatePhone({ hasGps: false });
  await startSharing(phone);
  await phone.tap(phone.t('pilot:pilotView'));
  await capture('pilot-view-no-gps');
  await phone.simulator.updatePhone({ isAirplaneMode: true });
  await stopSharing(phone);
  await capture('share-deletion-pending');
});

test('share, location revoked', async ({ phone, capture }) => {
  await startSharing(phone);
  await phone.simulator.updatePhone({ foreground: 'denied' });
  await phone.restartApp();
  await phone.tap(phone.t('home:sharePosition'));
  await phone.waitForText(phone.t('permission:needed.denied'));
  await capture('share-location-revoked', SHORTENED_LINK);
});

test('share, expiring then expired', async ({ phone, capture }) => {
  await startSharing(phone);
  await phone.simulator.skipTime(SHARE_LIFETIME_S - 25 * 60);
  await phone.simulator.runFor(10);
  await capture('share-expiring-soon', SHORTENED_LINK);
  await phone.tap(phone.t('back'));
  await capture('home-share-expiring-soon');
  await phone.tap(phone.t('home:sharePosition'));
  await phone.simulator.skipTime(25 * 60);
  await capture('share-expired');
  await phone.tap(phone.t('back'));
  await capture('home-share-expired');
});

test('pilot view, a whole flight', async ({ phone, capture }) => {
  await openPilotView(phone);
  await phone.simulator.runFor(330);
  await phone.simulator.setClimbRate(1.4);
  await phone.simulator.runFor(30);
  await capture('pilot-view-climbing');

  // In landscape the sheet is a panel that scrolls.
  const hasSheet = await phone.getControl(phone.t('showMore')).isVisible();
  if (hasSheet) await phone.tap(phone.t('showMore'));
  await phone.getText(phone.t('pilot:wind.current')).scrollIntoViewIfNeeded();
  await capture('pilot-view-wind');
  if (hasSheet) await phone.tap(phone.t('showLess'));
  await phone.getText(phone.t('pilot:readout.gps')).scrollIntoViewIfNeeded();

  await phone.simulator.setClimbRate(-2.5);
  await phone.simulator.runFor(30);
  await capture('pilot-view-descending');
  await phone.simulator.runFor(210);
  await phone.tap(phone.t('pilot:landing.mark'));
  await capture('pilot-view-landed');

  await stopSharing(phone);
  await capture('flight-summary');
  await phone.tap(phone.t('pilot:deleteFlight.action'));
  await capture('flight-summary-delete-confirmation');
});

test('pilot view, GPS and signal problems', async ({ phone, capture }) => {
  await openPilotView(phone);
  await phone.simulator.updatePhone({ hasAltitude: false });
  await phone.simulator.runFor(60);
  await capture('pilot-view-missing-altitude');
  await phone.simulator.updatePhone({ hasAltitude: true, accuracyM: 240 });
  await phone.simulator.runFor(10);
  await capture('pilot-view-poor-accuracy');
  await phone.simulator.updatePhone({ accuracyM: 5, isAirplaneMode: true, batteryPercent: 12 });
  await phone.simulator.runFor(10);
  await capture('pilot-view-queued');
  await phone.simulator.updatePhone({ isAirplaneMode: false, batteryPercent: 60, hasGps: false });
  await phone.simulator.runFor(30);
  await capture('pilot-view-gps-lost');
});

test('pilot view, aviation units', async ({ phone, capture }) => {
  await phone.tap(phone.t('home:settings'));
  await phone.tap(phone.t('settings:units.aviation'));
  await phone.tap(phone.t('back'));
  await openPilotView(phone);
  await phone.simulator.setClimbRate(5.5);
  await phone.simulator.runFor(90);
  await capture('pilot-view-aviation-units');
  await phone.tap(phone.t('back'));
  await phone.tap(phone.t('back'));
  await capture('home-sharing');
});
