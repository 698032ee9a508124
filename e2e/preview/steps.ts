import { expect } from '@playwright/test';
import type { Phone } from '../support/Phone';
import { ViewerPage } from '../viewer/ViewerPage';

/** Taps Share position and returns the link that the pilot sends. */
export async function sharePosition(pilot: Phone) {
  await pilot.tap('Share position');
  await pilot.tap('Send link');
  return waitForSentLink(pilot, 'sharedText');
}

export async function waitForSentLink(pilot: Phone, channel: 'sharedText' | 'textMessage') {
  await expect.poll(() => pilot.getEventTexts(channel)).toHaveLength(1);
  const [message] = await pilot.getEventTexts(channel);
  const link = /http\S+/.exec(message)?.[0];
  if (!link) throw new Error(`The message has no link: ${message}`);
  return link;
}

export async function openViewer(phone: Phone, link: string) {
  const viewer = new ViewerPage(await phone.page.context().newPage());
  await viewer.openAndJoin(link);
  return viewer;
}

/** Lets the pilot's phone fly to the ground, and taps Landed. */
export async function landBalloon(pilot: Phone) {
  await pilot.runUntil(({ flight }) => flight?.isLanded === true);
  await pilot.tap('Pilot view');
  await pilot.tap(/^Landed$/);
}

export async function expectSpeech(crew: Phone, text: string) {
  await expect
    .poll(() => crew.getEventTexts('speech'))
    .toContainEqual(expect.stringContaining(text));
}

/** Drives to the end of the route and walks the rest, until the app says "Arrived". */
export async function travelToBalloon(crew: Phone) {
  await crew.simulator.drive();
  await crew.runUntil((state) => state.remainingRouteM === 0 || !state.isBackgroundLocationOn, 10);
  await crew.simulator.walk();
  await crew.runUntil((state) => !state.isBackgroundLocationOn, 10);
  await crew.waitForText('Arrived');
}
