import { buildTextMessageLink } from '@downwind/core';
import { RoutingError } from '@downwind/routing/route';
import { fireEvent, screen } from '@testing-library/react-native';

import { SHARE_ID, SHARE_LINK } from '../crew/crewFixtures';
import { API_URL } from '../fakes/createFakeServices';
import { performAction, pressButton } from '../renderApp';
import { START } from './guidanceFixtures';
import { createNavigationServices, goToBalloon, openBalloonMap } from './navigationFixtures';

const LANDING_FIELD = { lat: 45.82, lon: 1.33 };

function selectLevel(name: string) {
  return performAction(() => fireEvent.press(screen.getByRole('radio', { name })));
}

describe('while the first route has failed', () => {
  function goToBalloonWithFailure(error = new Error('The router is down')) {
    const setup = createNavigationServices();
    setup.router.failWith(error);
    return goToBalloon(setup);
  }

  it('says that the navigation has stopped', async () => {
    const { services } = await goToBalloonWithFailure();
    expect(services.speechOutput.spokenTexts).toEqual(['No route. Navigation has stopped']);
  });

  it("hands the balloon's newest position to a map app", async () => {
    const { services, advanceBy, publishBalloon } = await goToBalloonWithFailure();
    await advanceBy(5_000);
    await publishBalloon(LANDING_FIELD);
    await pressButton('Open in another map app');
    await pressButton('Google Maps');
    expect(services.linkHandler.openedUrls).toEqual([
      expect.stringContaining('destination=45.82000,1.33000'),
    ]);
  });

  it('offers Retry in place of the off-road levels once the share has ended', async () => {
    const { services } = await goToBalloonWithFailure(new RoutingError('no_route', ''));
    await performAction(() => services.fakeRelay.endShare(SHARE_ID));
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

describe('while navigating', () => {
  it('offers no removal of the recent entry that guidance follows', async () => {
    await goToBalloon();
    await pressButton('Home – guidance continues');
    expect(screen.queryByRole('button', { name: /^Remove / })).toBeNull();
  });

  it('keeps the off-road level when the link is opened again', async () => {
    const { services, features, sendFixes } = await openBalloonMap();
    await sendFixes(START);
    await selectLevel('Off');
    await pressButton('Go to balloon');
    await performAction(() => services.linkHandler.receiveUrl(SHARE_LINK));
    await pressButton('Go to balloon');
    expect(features.guidance.store.getState().session?.profile).toBe('off');
  });

  it('keeps the destination when another link is opened', async () => {
    const { services, features } = await goToBalloon();
    const { balloon } = features.guidance.store.getState().session!;
    const otherShareId = 'B'.repeat(21);
    services.fakeRelay.createShare(otherShareId);
    services.fakeRelay.publishFix(otherShareId, LANDING_FIELD);
    await performAction(() => services.linkHandler.receiveUrl(`${API_URL}/s/${otherShareId}`));
    expect(features.guidance.store.getState().session).toMatchObject({
      status: 'guiding',
      balloon,
    });
  });

  it('drops the notice of the ended share for a position by text message', async () => {
    const { services, features } = await goToBalloon();
    const fix = { ...services.fakeRelay.getSnapshot(SHARE_ID)!.fix!, ...LANDING_FIELD };
    await performAction(() => services.fakeRelay.endShare(SHARE_ID));
    await performAction(() =>
      features.receivedShares.openInput(buildTextMessageLink(API_URL, fix)),
    );
    expect(screen.queryByText('Guiding to the last known position')).toBeNull();
  });
});
