import type { Phone } from '../support/Phone';
import { test } from './fixtures';

const REGION = { name: 'France' };

async function openSettings(phone: Phone) {
  await phone.tap(phone.t('home:settings'));
  await phone.waitForText(phone.t('regions:title'));
}

async function scrollToRegions(phone: Phone, expectedText: string | RegExp) {
  await phone.waitForText(expectedText);
  await phone.getText(phone.t('regions:title')).evaluate((heading) => heading.scrollIntoView());
}

/** The part of a text before its first placeholder. */
function getTextStart(phone: Phone, key: string) {
  return new RegExp(`^${phone.t(key, { size: '|', version: '|', received: '|' }).split('|')[0]}`);
}

test('regions, from download to deletion', async ({ phone, capture }) => {
  await openSettings(phone);
  await scrollToRegions(phone, REGION.name);
  await capture('regions-available');

  await phone.simulator.updatePhone({ isDiskFull: true });
  await phone.tap(phone.t('regions:action.download', REGION));
  await scrollToRegions(phone, getTextStart(phone, 'regions:failure.diskFull'));
  await capture('regions-disk-full');

  await phone.simulator.updatePhone({ isDiskFull: false, regionTransfer: 'stalled' });
  await phone.tap(phone.t('regions:action.retry'));
  await scrollToRegions(phone, getTextStart(phone, 'regions:status.downloading'));
  await capture('regions-downloading');

  await phone.simulator.updatePhone({ regionTransfer: 'down' });
  await scrollToRegions(phone, phone.t('regions:failure.network'));
  await capture('regions-download-failed');

  await phone.simulator.updatePhone({ regionTransfer: 'up' });
  await phone.tap(phone.t('regions:action.retry'));
  await phone.tap(phone.t('regions:action.delete', REGION));
  await capture('regions-confirm-deletion');

  await phone.simulator.corruptRegionFiles();
  await phone.restartApp();
  await openSettings(phone);
  await scrollToRegions(phone, phone.t('regions:status.damaged'));
  await capture('regions-damaged');
});

test('regions, an update and an incompatible offer', async ({ phone, capture }) => {
  await phone.page.route('**/regions', async (route) => {
    const response = await route.fetch();
    const [offer] = (await response.json()).regions;
    const regions = [
      { ...offer, region: 'hesse', dataVersion: '2099-01-01' },
      { ...offer, formatVersion: offer.formatVersion + 1 },
    ];
    await route.fulfill({ response, json: { regions } });
  });
  await openSettings(phone);
  await scrollToRegions(phone, phone.t('regions:note.incompatible'));
  await capture('regions-update');
});

test.describe(() => {
  test.use({ phoneSettings: { regionTransfer: 'stalled', relay: 'stalled' } });

  test('regions, on first launch', async ({ phone, capture }) => {
    await openSettings(phone);
    await scrollToRegions(phone, phone.t('regions:status.copying'));
    await capture('regions-installing');
  });
});

test.describe(() => {
  test.use({ phoneSettings: { hasBundledPackage: false, isAirplaneMode: true } });

  test('regions, with no package and no signal', async ({ phone, capture }) => {
    await openSettings(phone);
    await scrollToRegions(phone, phone.t('regions:offers.failed'));
    await capture('regions-offline');
  });
});
