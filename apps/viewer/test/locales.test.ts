import { expect, it } from 'vitest';
import { listPlaceholders } from '../../../packages/core/test/listPlaceholders';
import { viewerResources } from '../src/locales';

it.each(['de', 'fr', 'tr'])('%s has every English key and placeholder', (language) => {
  expect(listPlaceholders(viewerResources[language])).toEqual(listPlaceholders(viewerResources.en));
});
