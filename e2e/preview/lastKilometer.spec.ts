import { getDistanceM } from '@downwind/routing/geometry';
import { expect, test } from '../support/previewFixtures';
import {
  expectSpeech,
  landBalloon,
  sharePosition,
  travelToBalloon,
  waitForSentLink,
} from './steps';

const SIGNAL_LOSS_HEIGHT_M = 100;
/** The last stretch of the sample area's route is a farm track. */
const BLOCKED_TRACK_REMAINING_M = 400;

test('a crew without signal reaches a balloon that landed without signal', async ({
  phone: crew,
  secondPhone: pilot,
}) => {
  await test.step('the balloon loses signal at 100 m and lands', async () => {
    await pilot.simulator.fly({ progress: 0.88 });
    await sharePosition(pilot);
    await pilot.runUntil(({ flight }) => flight!.heightM <= SIGNAL_LOSS_HEIGHT_M);
    await pilot.simulator.updatePhone({ isAirplaneMode: true });
    await landBalloon(pilot);
  });

  await test.step('the crew in airplane mode opens the pilot’s text message', async () => {
    await pilot.tap('Send position by SMS');
    const link = await waitForSentLink(pilot, 'textMessage');
    await crew.simulator.updatePhone({ isAirplaneMode: true });
    await crew.simulator.openUrl(link);
    await crew.tap(/^Go to balloon$/);
    await expect(crew.getText('On device')).toBeVisible();
  });

  await test.step('the crew marks a track as blocked and gets another way', async () => {
    await crew.driveUntilRemaining(BLOCKED_TRACK_REMAINING_M);
    await crew.simulator.park();
    expect(await crew.getEventTexts('speech')).toContainEqual(
      expect.stringContaining('farm track'),
    );
    await crew.tap('Road blocked');
    await expectSpeech(crew, 'Found another way');
    await crew.simulator.drive();
    await crew.simulator.runFor(1);
    const { remainingRouteM } = await crew.simulator.getState();
    expect(remainingRouteM).toBeGreaterThan(BLOCKED_TRACK_REMAINING_M);
  });

  await test.step('the crew takes that way and walks the rest', async () => {
    await travelToBalloon(crew);
    await expectSpeech(crew, 'on foot');
    await expectSpeech(crew, 'Arrived');
    const crewState = await crew.simulator.getState();
    const pilotState = await pilot.simulator.getState();
    expect(getDistanceM(crewState.position, pilotState.position)).toBeLessThan(50);
  });
});
