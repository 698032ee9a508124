import { screen } from '@testing-library/react-native';

import { resources } from '../../src/locales';
import { createTestServices, performAction, renderApp } from '../renderApp';

function listTexts(translations: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

/** Languages differ in their plural forms, and a singular may spell out its count. */
function getPlaceholdersByKey(translations: object) {
  const texts = listTexts(translations).filter(([key]) => !/_(one|many)$/.test(key));
  return Object.fromEntries(texts.map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));
}

function renderWithLanguages(...languageTags: string[]) {
  const services = createTestServices();
  services.device.languageTags = languageTags;
  return renderApp(services);
}

it.each(['de', 'fr', 'tr'] as const)('has every English key in %s', (language) => {
  const keys = new Set(listTexts(resources[language]).map(([key]) => key));
  expect(listTexts(resources.en).filter(([key]) => !keys.has(key))).toEqual([]);
});

it.each(['de', 'fr', 'tr'] as const)('has the English placeholders in %s', (language) => {
  expect(getPlaceholdersByKey(resources[language])).toEqual(getPlaceholdersByKey(resources.en));
});

it('uses the first supported language of the device', async () => {
  await renderWithLanguages('nl-NL', 'de-CH', 'en-US');
  expect(screen.getByRole('button', { name: 'Position teilen' })).toBeVisible();
});

it('falls back to English', async () => {
  await renderWithLanguages('nl-NL');
  expect(screen.getByRole('button', { name: 'Share position' })).toBeVisible();
});

it('uppercases Turkish labels with a dotted İ', async () => {
  await renderWithLanguages('tr-TR');
  expect(screen.getByText('PİLOT')).toBeVisible();
});

it('follows a language change in the system settings', async () => {
  const { services } = await renderWithLanguages('en-GB');
  services.device.languageTags = ['fr-FR'];
  await performAction(() => services.device.setInForeground(true));
  expect(screen.getByRole('button', { name: 'Partager la position' })).toBeVisible();
});
