import { buildTextMessageLink, SHARE_LIFETIME_MS } from '@downwind/core';

import { createFeatures } from '../../src/features/createFeatures';
import { SHARE_ID, SHARE_LINK } from '../crew/crewFixtures';
import { API_URL, restartProcess, type FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';
import { createOffRouteFixes, getPoint, START } from './guidanceFixtures';
import { BALLOON, createNavigationServices } from './navigationFixtures';

async function launchFeatures(services: FakeServices) {
  const features = createFeatures(services);
  await features.restoration;
  await flushPromises();
  return { features, getSession: () => features.guidance.store.getState().session };
}

/** Navigates with no component mounted. */
async function startNavigation(
  { services, router } = createNavigationServices(),
  input = SHARE_LINK,
) {
  const { features, getSession } = await launchFeatures(services);
  await features.receivedShares.openInput(input);
  features.guidance.startNavigation(
    features.receivedShares.store.getState().shares[0].shareId,
    'all',
  );
  await flushPromises();
  await services.locationProvider.emit(START);

  async function sendFix(point = START, delayMs = 1000) {
    await services.clock.advanceBy(delayMs);
    await services.locationProvider.emit(point);
  }
  return { services, router, features, getSession, sendFix };
}

describe('background location', () => {
  it('is on while guiding', async () => {
    const { services } = await startNavigation();
    expect(services.locationProvider.isBackgroundOn).toBe(true);
  });

  it('stops on arrival', async () => {
    const { services, sendFix } = await startNavigation();
    await sendFix(BALLOON);
    expect(services.locationProvider.isBackgroundOn).toBe(false);
  });

  it('stops when the first route fails', async () => {
    const setup = createNavigationServices();
    setup.router.failWith(new Error('down'));
    const { services } = await startNavigation(setup);
    expect(services.locationProvider.isBackgroundOn).toBe(false);
  });

  it('stays on while rerouting', async () => {
    const { services, router, getSession } = await startNavigation();
    router.stall();
    for (const fix of createOffRouteFixes(3)) {
      await services.clock.advanceBy(1000);
      void services.locationProvider.emit(fix);
    }
    await flushPromises();
    expect(getSession()?.status).toBe('rerouting');
    expect(services.locationProvider.isBackgroundOn).toBe(true);
  });

  it('stays on while off the route', async () => {
    const { services, router, getSession, sendFix } = await startNavigation();
    router.failWith(new Error('down'));
    for (const fix of createOffRouteFixes(3)) await sendFix(fix);
    expect(getSession()?.status).toBe('offRoute');
    expect(services.locationProvider.isBackgroundOn).toBe(true);
  });
});

describe('the runner', () => {
  it('polls the balloon and re-targets within a location callback while timers are stopped', async () => {
    const { services, getSession, sendFix } = await startNavigation();
    services.clock.areTimersStopped = true;
    services.fakeRelay.sockets.clear();
    await services.clock.advanceBy(1000);
    services.fakeRelay.publishFix(SHARE_ID, getPoint(1300, 1000));
    await sendFix(START, 10_000);
    expect(getSession()?.notice?.kind).toBe('balloonMoved');
  });

  it('re-targets from a timer when no fix arrives', async () => {
    const { services, router } = await startNavigation();
    router.route = null;
    for (const eastM of [1300, 1600]) {
      await services.clock.advanceBy(10_000);
      services.fakeRelay.publishFix(SHARE_ID, getPoint(eastM, 1000));
    }
    await services.clock.advanceBy(21_000);
    expect(router.requests.at(-1)?.to).toEqual(getPoint(1600, 1000));
  });

  it('starts no route at a cached position', async () => {
    const { services, router } = createNavigationServices();
    const { features } = await launchFeatures(services);
    await features.receivedShares.openInput(SHARE_LINK);
    features.guidance.startNavigation(SHARE_ID, 'all');
    const timestampMs = services.clock.getTimeMs() - 3_600_000;
    await services.locationProvider.emit({ ...getPoint(-9000, 0), timestampMs });
    await services.locationProvider.emit(START);
    expect(router.requests.map(({ from }) => from)).toEqual([START]);
  });

  it('keeps the blocked roads when another off-road level follows a failure', async () => {
    const { router, features, getSession, sendFix } = await startNavigation();
    features.guidance.reportRoadBlocked();
    await flushPromises();
    router.failWith(new Error('down'));
    features.guidance.startNavigation(SHARE_ID, 'off');
    await sendFix();
    features.guidance.startNavigation(SHARE_ID, 'firm');
    expect(getSession()?.blockedPoints).toHaveLength(1);
  });

  it('releases the share on End', async () => {
    const { services, features } = await startNavigation();
    features.guidance.endNavigation();
    expect(services.fakeRelay.sockets.size).toBe(0);
  });

  it('stops the speech on End', async () => {
    const { services, features } = await startNavigation();
    features.guidance.endNavigation();
    expect(services.speechOutput.stopCount).toBe(1);
  });

  it("ignores the response to an earlier navigation's request", async () => {
    const { services, router, features, getSession } = await startNavigation();
    router.stall();
    features.guidance.startNavigation(SHARE_ID, 'firm');
    await flushPromises();
    services.fakeRelay.intercept = () => new Promise(() => undefined);
    features.guidance.startNavigation(SHARE_ID, 'off');
    router.recover();
    await flushPromises();
    expect(getSession()?.status).toBe('routing');
  });

  it('keeps the running navigation when it is started again', async () => {
    const { features, getSession } = await startNavigation();
    const session = getSession();
    features.guidance.startNavigation(SHARE_ID, 'all');
    expect(getSession()).toBe(session);
  });

  it("speaks in the phone's language", async () => {
    const setup = createNavigationServices();
    setup.services.device.languageTags = ['de-AT'];
    const { services } = await startNavigation(setup);
    expect(services.speechOutput).toMatchObject({
      languageTag: 'de-AT',
      spokenTexts: [
        'Auf Mill Lane nach Norden fahren. In einem Kilometer rechts abbiegen auf Church Road',
      ],
    });
  });

  it("measures the balloon's age on the relay's clock", async () => {
    const setup = createNavigationServices();
    setup.services.fakeRelay.clockOffsetMs = 90 * 60_000;
    setup.services.fakeRelay.publishFix(SHARE_ID, BALLOON);
    const { getSession, sendFix } = await startNavigation(setup);
    await sendFix(BALLOON, 61_000);
    expect(getSession()?.isArrivalStale).toBe(true);
  });
});

describe('when the share ends while the crew drives', () => {
  async function endShareWhileDriving() {
    const navigation = await startNavigation();
    await navigation.sendFix(START, 10_000);
    navigation.services.fakeRelay.endShare(SHARE_ID);
    await flushPromises();
    return navigation;
  }

  it('says so', async () => {
    const { services } = await endShareWhileDriving();
    expect(services.speechOutput.spokenTexts.at(-1)).toBe(
      'The share has ended. Guiding to the last known position',
    );
  });

  it('still leads to the destination', async () => {
    const { getSession, sendFix } = await endShareWhileDriving();
    await sendFix(BALLOON);
    expect(getSession()?.status).toBe('arrived');
  });

  it('keeps no position in storage, blocked roads included', async () => {
    const { services, features } = await startNavigation();
    features.guidance.reportRoadBlocked();
    await flushPromises();
    services.fakeRelay.endShare(SHARE_ID);
    await flushPromises();
    expect([...services.storage.items.values()].join()).not.toContain('"lat"');
  });

  it('keeps guiding for 4 h', async () => {
    const { services, getSession } = await endShareWhileDriving();
    await services.clock.jumpBy(SHARE_LIFETIME_MS - 1000);
    expect(getSession()?.status).toBe('guiding');
  });

  it('ends a forgotten navigation after 4 h', async () => {
    const { services, getSession } = await endShareWhileDriving();
    await services.clock.jumpBy(SHARE_LIFETIME_MS);
    expect(getSession()).toBeNull();
    expect(services.locationProvider.isBackgroundOn).toBe(false);
  });

  it('does not resume after process death', async () => {
    const { services } = await endShareWhileDriving();
    expect((await launchFeatures(restartProcess(services))).getSession()).toBeNull();
  });
});

describe('after process death', () => {
  it('resumes with its off-road level and blocked roads', async () => {
    const { services, router, features, getSession } = await startNavigation();
    features.guidance.reportRoadBlocked();
    await flushPromises();
    const blockedPoints = getSession()?.blockedPoints;
    const restarted = await launchFeatures(restartProcess(services));
    await services.locationProvider.emit(getPoint(0, 5));
    expect(restarted.getSession()?.status).toBe('guiding');
    expect(router.requests[2]).toMatchObject({ profile: 'all', blockedPoints });
  });

  it('does not resume a navigation that the user ended', async () => {
    const { services, features } = await startNavigation();
    features.guidance.endNavigation();
    expect((await launchFeatures(restartProcess(services))).getSession()).toBeNull();
  });

  it('stops background location if the share has expired meanwhile', async () => {
    const { services } = await startNavigation();
    const restartedServices = restartProcess(services);
    await services.clock.jumpBy(SHARE_LIFETIME_MS);
    await launchFeatures(restartedServices);
    expect(services.locationProvider.isBackgroundOn).toBe(false);
  });
});

describe('other destinations', () => {
  it('never calls pasted coordinates a last known position', async () => {
    const { getSession, sendFix } = await startNavigation(
      createNavigationServices(),
      `${BALLOON.lat.toFixed(5)}, ${BALLOON.lon.toFixed(5)}`,
    );
    await sendFix(BALLOON, 120_000);
    expect(getSession()).toMatchObject({ status: 'arrived', isArrivalStale: false });
  });

  it('moves to the position in a text message that arrives without data', async () => {
    const { services, features, getSession } = await startNavigation();
    services.fakeRelay.setOnline(false);
    await services.clock.advanceBy(60_000);
    const fix = services.fakeRelay.publishFix(SHARE_ID, { lat: 45.82, lon: 1.33, isLanded: true });
    await features.receivedShares.openInput(buildTextMessageLink(API_URL, fix));
    expect(getSession()?.balloon).toMatchObject({ lat: 45.82, lon: 1.33, isLanded: true });
  });
});
