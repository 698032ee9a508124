import { formatCoordinates } from '@downwind/core';
import { getDistanceM } from '@downwind/routing/geometry';
import { expect, test } from '@playwright/test';
import type { Phone } from '../support/Phone';
import { landBalloon, openViewer, sharePosition, travelToBalloon } from './steps';

const ARRIVAL_RADIUS_M = 50;

/** A pilot shares and lands, a browser follows, and the crew is guided to the basket. */
export async function playRetrieve(pilot: Phone, crew: Phone) {
  await pilot.simulator.fly({ progress: 0.97 });
  const link = await sharePosition(pilot);

  await test.step('the browser follows the balloon to its landing', async () => {
    const viewer = await openViewer(pilot, link);
    await expect(viewer.marker).toBeVisible();
    await landBalloon(pilot);
    const { position } = await pilot.simulator.getState();
    await expect(viewer.coordinates).toHaveText(formatCoordinates(position));
    await viewer.page.close();
  });

  await test.step('the crew gets a route on the device', async () => {
    await crew.simulator.openUrl(link);
    await crew.tap(/^Go to balloon$/);
    await expect(crew.getText('On device')).toBeVisible();
  });

  await test.step('the crew follows the voice to the balloon', async () => {
    await travelToBalloon(crew);
    const spokenTexts = await crew.getEventTexts('speech');
    expect(spokenTexts).toContainEqual(expect.stringMatching(/turn (left|right)/i));
    expect(spokenTexts).not.toContain('Rerouting');
    expect(spokenTexts.at(-1)).toBe('Arrived');
    const [crewState, pilotState] = await Promise.all(
      [crew, pilot].map((phone) => phone.simulator.getState()),
    );
    expect(getDistanceM(crewState.position, pilotState.position)).toBeLessThan(ARRIVAL_RADIUS_M);
  });
}
