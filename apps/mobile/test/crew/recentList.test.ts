import { FIX_WRITE_DELAY_MS } from '../../src/features/receivedShares/recentList';
import { START_TIME_MS } from '../fakes/FakeClock';
import { createServicesWithShare, SHARE_ID } from './crewFixtures';
import { launchFeatures, launchWatching } from './launchFeatures';

const NEXT_POSITION = { lat: 49.8123, lon: 8.82 };

async function receiveNextFix(fields = {}) {
  const app = await launchWatching();
  await app.clock.advanceBy(5_000);
  app.fakeRelay.publishFix(SHARE_ID, { ...NEXT_POSITION, ...fields });
  return app;
}

it('writes twice for a minute of fixes and polls', async () => {
  const { clock, fakeRelay, storage } = await launchWatching();
  const setItem = jest.spyOn(storage, 'setItem');
  for (let fixCount = 0; fixCount <= 12; fixCount += 1) {
    await clock.advanceBy(5_000);
    fakeRelay.publishFix(SHARE_ID, NEXT_POSITION);
  }
  expect(setItem).toHaveBeenCalledTimes(2);
});

it('stores the last fix before the signal was lost', async () => {
  const { clock, fakeRelay, getStoredText } = await receiveNextFix();
  fakeRelay.setOnline(false);
  await clock.advanceBy(FIX_WRITE_DELAY_MS);
  expect(getStoredText()).toContain('49.8123');
});

it('stores the last fix when the app leaves the foreground', async () => {
  const { device, getStoredText } = await receiveNextFix();
  device.setInForeground(false);
  expect(getStoredText()).toContain('49.8123');
});

it('stores a landing at once', async () => {
  const { getStoredText } = await receiveNextFix({ isLanded: true });
  expect(getStoredText()).toContain('49.8123');
});

it('does not store a delayed fix after its share has ended', async () => {
  const { clock, fakeRelay, getStoredText } = await receiveNextFix();
  fakeRelay.endShare(SHARE_ID);
  await clock.advanceBy(FIX_WRITE_DELAY_MS);
  expect(getStoredText()).not.toContain('49.8123');
});

it('opens a list of format version 1', async () => {
  const services = createServicesWithShare();
  const share = {
    shareId: SHARE_ID,
    openedAt: START_TIME_MS,
    lastFix: services.fakeRelay.publishFix(SHARE_ID, NEXT_POSITION),
    fixSource: 'live',
    isEnded: false,
    expiresAtMs: START_TIME_MS + 3_600_000,
    clockOffsetMs: 0,
  };
  services.storage.items.set(
    'receivedShares',
    JSON.stringify({ formatVersion: 1, shares: [share] }),
  );
  const { getShares } = await launchFeatures(services);
  expect(getShares()).toEqual([share]);
});
