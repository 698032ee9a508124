import { expect, it } from 'vitest';
import { coreResources, resolveLanguage } from '../src';
import { listPlaceholders } from './listPlaceholders';

it.each(['de', 'fr', 'tr'])('%s has every English key and placeholder', (language) => {
  expect(listPlaceholders(coreResources[language])).toEqual(listPlaceholders(coreResources.en));
});

it.each([
  [['de-CH', 'en'], 'de'],
  [['nl-BE', 'fr-BE', 'en'], 'fr'],
  [['ja'], 'en'],
])('resolves %j to %s', (locales, expected) => {
  expect(resolveLanguage(locales)).toBe(expected);
});
