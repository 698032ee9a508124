import { buildTextMessageLink, SHARE_LIFETIME_MS } from '@downwind/core';

import { getFixAgeMs } from '../../src/features/receivedShares';
import { API_URL, restartProcess } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';
import { stallRequests } from '../sharing/simulatedFlight';
import { createServicesWithShare, FIELD_IN_HESSE, SHARE_ID, SHARE_LINK } from './crewFixtures';
import { launchFeatures, launchWatching } from './launchFeatures';

const LANDING_FIELD = { lat: 49.85, lon: 8.82 };

function createTextMessage(timeMs: number) {
  const fix = { ...LANDING_FIELD, shareId: SHARE_ID, altM: null, speedMs: null, courseDeg: null };
  const recordedAt = new Date(timeMs).toISOString();
  return `Landed. ${buildTextMessageLink(API_URL, { ...fix, accuracyM: 4, recordedAt, isLanded: true })}`;
}

describe('opening a link', () => {
  it.each([`Follow me: ${SHARE_LINK}.`, `${SHARE_LINK}/`, `${SHARE_LINK}?utm=chat`, SHARE_ID])(
    'opens %s',
    async (text) => {
      const { receivedShares } = await launchFeatures();
      expect(await receivedShares.openInput(text)).toEqual({
        outcome: 'opened',
        shareId: SHARE_ID,
      });
    },
  );

  it('lists a share once, however often it is opened', async () => {
    const { receivedShares, getShares } = await launchFeatures();
    await receivedShares.openInput(SHARE_LINK);
    await receivedShares.openInput(SHARE_LINK);
    expect(getShares()).toHaveLength(1);
  });

  it('reports a missing connection, not an ended share', async () => {
    const { receivedShares, fakeRelay } = await launchFeatures();
    fakeRelay.setOnline(false);
    expect(await receivedShares.openInput(SHARE_LINK)).toEqual({ outcome: 'unreachable' });
  });

  it('does not take the 404 of a captive portal for an ended share', async () => {
    const { receivedShares, fakeRelay } = await launchFeatures();
    fakeRelay.intercept = () => new Response('<html>Log in</html>', { status: 404 });
    expect(await receivedShares.openInput(SHARE_LINK)).toEqual({ outcome: 'unreachable' });
  });

  it('opens a known share without a connection', async () => {
    const { receivedShares, fakeRelay } = await launchFeatures();
    await receivedShares.openInput(SHARE_LINK);
    fakeRelay.setOnline(false);
    expect(await receivedShares.openInput(SHARE_LINK)).toMatchObject({ outcome: 'opened' });
  });

  it('keeps the 20 most recent entries', async () => {
    const { receivedShares, getShares } = await launchFeatures();
    for (let index = 0; index < 21; index++) await receivedShares.openInput(`${index}.500, 8.800`);
    expect(getShares().map((share) => share.lastFix?.lat)).toEqual(
      Array.from({ length: 20 }, (_, index) => 20.5 - index),
    );
  });
});

describe('watching a share', () => {
  it('receives each new fix', async () => {
    const { clock, fakeRelay, getShare } = await launchWatching();
    await clock.advanceBy(5_000);
    fakeRelay.publishFix(SHARE_ID, LANDING_FIELD);
    expect(getShare()?.lastFix).toMatchObject(LANDING_FIELD);
  });

  it('uses one socket for several watchers', async () => {
    const { receivedShares, fakeRelay } = await launchWatching();
    receivedShares.watchShare(SHARE_ID);
    expect(fakeRelay.sockets.size).toBe(1);
  });

  it('closes the socket after the last watcher', async () => {
    const { stopWatching, fakeRelay } = await launchWatching();
    stopWatching();
    expect(fakeRelay.sockets.size).toBe(0);
  });

  it('polls from location callbacks while timers are stopped', async () => {
    const { clock, fakeRelay, receivedShares, getShare } = await launchWatching();
    clock.areTimersStopped = true;
    fakeRelay.sockets.clear();
    await clock.advanceBy(10_000);
    fakeRelay.publishFix(SHARE_ID, LANDING_FIELD);
    await receivedShares.pollIfDue();
    expect(getShare()?.lastFix).toMatchObject(LANDING_FIELD);
  });

  it.each([600_000, -600_000])(
    'measures age on a relay clock that is %d ms ahead',
    async (offsetMs) => {
      const services = createServicesWithShare(null);
      services.fakeRelay.clockOffsetMs = offsetMs;
      services.fakeRelay.publishFix(SHARE_ID, FIELD_IN_HESSE);
      const { clock, getShare } = await launchWatching(services);
      await clock.advanceBy(12_000);
      expect(getFixAgeMs(getShare()!, clock.getTimeMs())).toBe(12_000);
    },
  );

  it('erases the stored fix when the share ends', async () => {
    const { fakeRelay, getStoredText } = await launchWatching();
    expect(getStoredText()).toContain('49.856');
    fakeRelay.endShare(SHARE_ID);
    expect(getStoredText()).not.toContain('49.856');
  });

  it('stores no fix from a response that the end of the share has overtaken', async () => {
    const { services, fakeRelay, receivedShares, getStoredText } = await launchWatching();
    const response = Response.json(fakeRelay.getSnapshot(SHARE_ID));
    const releaseRequests = stallRequests(services, SHARE_ID);
    const opening = receivedShares.openInput(SHARE_LINK);
    await flushPromises();
    fakeRelay.endShare(SHARE_ID);
    releaseRequests(response);
    await opening;
    expect(getStoredText()).not.toContain('49.856');
  });

  it('keeps the fix erased when a poll fails after the link has reported the end', async () => {
    const { clock, fakeRelay, receivedShares, getStoredText } = await launchWatching();
    fakeRelay.shares.clear();
    await receivedShares.openInput(SHARE_LINK);
    fakeRelay.setOnline(false);
    await clock.advanceBy(20_000);
    expect(getStoredText()).not.toContain('49.856');
  });

  it('follows a share again that a clock set forward had ended', async () => {
    const { clock, fakeRelay, receivedShares, getShare } = await launchWatching();
    fakeRelay.setOnline(false);
    fakeRelay.clockOffsetMs = -SHARE_LIFETIME_MS;
    await clock.jumpBy(SHARE_LIFETIME_MS + 5_000);
    fakeRelay.setOnline(true);
    await receivedShares.openInput(SHARE_LINK);
    receivedShares.watchShare(SHARE_ID);
    fakeRelay.publishFix(SHARE_ID, LANDING_FIELD);
    expect(getShare()?.lastFix).toMatchObject(LANDING_FIELD);
  });

  it('erases the trail when the share ends', async () => {
    const { fakeRelay, receivedShares } = await launchWatching();
    fakeRelay.endShare(SHARE_ID);
    expect(receivedShares.store.getState().watched).toEqual({});
  });

  it('ends an unwatched share at its expiry', async () => {
    const { clock, stopWatching, getShare } = await launchWatching();
    stopWatching();
    await clock.advanceBy(SHARE_LIFETIME_MS);
    expect(getShare()).toMatchObject({ isEnded: true, lastFix: null });
  });
});

describe('after a restart', () => {
  it('has the last fix without a connection', async () => {
    const { services } = await launchWatching();
    services.fakeRelay.setOnline(false);
    const { getShare } = await launchFeatures(restartProcess(services));
    expect(getShare()?.lastFix).toMatchObject(FIELD_IN_HESSE);
  });

  it('erases the stored fix of a share that expired meanwhile', async () => {
    const { services } = await launchWatching();
    const restarted = restartProcess(services);
    await restarted.clock.advanceBy(SHARE_LIFETIME_MS);
    const { getStoredText } = await launchFeatures(restarted);
    expect(getStoredText()).not.toContain('49.856');
  });
});

describe('a position by text message', () => {
  it('opens without a connection', async () => {
    const { receivedShares, fakeRelay, clock, getShare } = await launchFeatures();
    fakeRelay.setOnline(false);
    await receivedShares.openInput(createTextMessage(clock.getTimeMs()));
    expect(getShare()).toMatchObject({ fixSource: 'textMessage', lastFix: LANDING_FIELD });
  });

  it('is not replaced by an older live fix', async () => {
    const { receivedShares, clock, getShare } = await launchWatching();
    await clock.advanceBy(60_000);
    await receivedShares.openInput(createTextMessage(clock.getTimeMs()));
    await clock.advanceBy(20_000);
    expect(getShare()?.lastFix).toMatchObject(LANDING_FIELD);
  });

  it('is replaced by a newer live fix', async () => {
    const { receivedShares, clock, fakeRelay, getShare } = await launchWatching();
    await clock.advanceBy(60_000);
    await receivedShares.openInput(createTextMessage(clock.getTimeMs()));
    await clock.advanceBy(5_000);
    fakeRelay.publishFix(SHARE_ID, { lat: 49.9, lon: 8.9 });
    expect(getShare()).toMatchObject({ fixSource: 'live', lastFix: { lat: 49.9 } });
  });

  it('outlives the end of its share', async () => {
    const { receivedShares, clock, fakeRelay, getShare } = await launchWatching();
    await clock.advanceBy(60_000);
    await receivedShares.openInput(createTextMessage(clock.getTimeMs()));
    fakeRelay.endShare(SHARE_ID);
    expect(getShare()).toMatchObject({ isEnded: true, lastFix: LANDING_FIELD });
  });

  it('is ignored if its time is more than 4 hours ahead', async () => {
    const { receivedShares, clock, getShare } = await launchFeatures();
    await receivedShares.openInput(createTextMessage(clock.getTimeMs() + 5 * 3_600_000));
    expect(getShare()).toMatchObject({ fixSource: 'live', lastFix: FIELD_IN_HESSE });
  });

  it('is erased 4 hours after its time', async () => {
    const { receivedShares, clock, getShare } = await launchFeatures();
    await receivedShares.openInput(createTextMessage(clock.getTimeMs() - 3_600_000));
    await clock.advanceBy(SHARE_LIFETIME_MS - 3_600_000);
    expect(getShare()?.lastFix).toBeNull();
  });
});

describe('pasted coordinates', () => {
  it('never reach the relay', async () => {
    const { receivedShares, clock, fakeRelay, getShares } = await launchFeatures();
    await receivedShares.openInput('N49.856 E8.8135');
    receivedShares.watchShare(getShares()[0]!.shareId);
    await clock.advanceBy(20_000);
    expect(fakeRelay.requests).toEqual([]);
  });

  it('leave the list after 4 hours', async () => {
    const { receivedShares, clock, getShares } = await launchFeatures();
    await receivedShares.openInput('49,856 8,8135');
    expect(getShares()).toHaveLength(1);
    await clock.advanceBy(SHARE_LIFETIME_MS);
    expect(getShares()).toEqual([]);
  });
});
