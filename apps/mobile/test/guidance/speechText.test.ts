import { LANGUAGES } from '@downwind/core';
import { MANEUVER_TYPES, TURN_DIRECTIONS, type Maneuver } from '@downwind/routing/route';

import { getManeuverText } from '../../src/features/guidance';
import { createGuidedRoute } from '../../src/features/guidance/session/guidedRoute';
import { getSpeechText } from '../../src/features/guidance/speechText';
import { createI18n } from '../../src/i18n/createI18n';
import { FakeDevice } from '../fakes/FakeDevice';
import { RIGHT_TURN_ROUTE } from './guidanceFixtures';

const [RIGHT_TURN] = createGuidedRoute(RIGHT_TURN_ROUTE).steps;

function createTestI18n(languageTag: string) {
  const device = new FakeDevice();
  device.languageTags = [languageTag];
  return createI18n(device);
}

function getPromptText(languageTag: string, distanceM: number, fields: Partial<Maneuver> = {}) {
  const step = { ...RIGHT_TURN, maneuver: { ...RIGHT_TURN.maneuver, ...fields } };
  return getSpeechText(
    [{ kind: 'step', step, distanceM, isWayNamed: true, thenStep: null }],
    createTestI18n(languageTag),
  );
}

it.each([
  ['en', 'In 1.5 kilometers, turn right onto Church Road'],
  ['de', 'In 1,5 Kilometern rechts abbiegen auf Church Road'],
  ['fr', 'Dans 1,5 kilomètres, tournez à droite sur Church Road'],
  ['tr', '1,5 kilometre sonra Church Road yönünde sağa dönün'],
])('speaks a turn in %s', (language, text) => {
  expect(getPromptText(language, 1480)).toBe(text);
});

it.each([
  ['en', 'In 200 meters, take the third exit at the roundabout'],
  ['de', 'In 200 Metern im Kreisverkehr die dritte Ausfahrt nehmen'],
  ['fr', 'Dans 200 mètres, au rond-point, prenez la troisième sortie'],
  ['tr', '200 metre sonra dönel kavşakta üçüncü çıkıştan çıkın'],
])('speaks a roundabout in %s', (language, text) => {
  expect(
    getPromptText(language, 210, { type: 'roundabout', exitNumber: 3, wayName: undefined }),
  ).toBe(text);
});

it.each([
  [3, '10 meters'],
  [84, '80 meters'],
  [270, '250 meters'],
  [760, '800 meters'],
  [960, '1 kilometer'],
  [12_400, '12 kilometers'],
])('rounds %d m to %s', (distanceM, text) => {
  expect(getPromptText('en', distanceM)).toContain(`In ${text},`);
});

it('numbers a roundabout exit that has no ordinal', () => {
  expect(getPromptText('en', 200, { type: 'roundabout', exitNumber: 9 })).toContain('take exit 9');
});

it("leaves a way's name as it is", () => {
  const wayName = "L'Étang & {{action}} $t(banner.then)";
  expect(getPromptText('en', 200, { wayName })).toBe(`In 200 meters, turn right onto ${wayName}`);
});

it.each(LANGUAGES)('has a text for every maneuver type and direction in %s', (language) => {
  const i18n = createTestI18n(language);
  const texts = MANEUVER_TYPES.flatMap((type) =>
    TURN_DIRECTIONS.map((direction) =>
      getManeuverText({ ...RIGHT_TURN.maneuver, type, direction }, i18n),
    ),
  );
  expect(texts.filter((text) => /\w\.\w|{{/.test(text))).toEqual([]);
});
