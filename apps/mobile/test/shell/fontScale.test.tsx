import { render, screen } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { TextVariant } from '../../src/theme';
import { MapPage, Page, Text } from '../../src/ui';

beforeAll(() => createInstance().use(initReactI18next).init({ lng: 'en', resources: {} }));

function getMaxMultiplier(text: string): number {
  return screen.getByText(text).props.maxFontSizeMultiplier;
}

it.each<[TextVariant, number]>([
  ['caption', 2],
  ['body', 2],
  ['title', 1.68],
  ['readoutLarge', 1.3],
])('lets %s text grow by a factor of %d', (variant, expectedMultiplier) => {
  render(<Text variant={variant}>Sample</Text>);
  expect(getMaxMultiplier('Sample')).toBeCloseTo(expectedMultiplier);
});

it('limits the growth on a page 320 points wide', () => {
  render(
    <Page>
      <Text>Sample</Text>
    </Page>,
  );
  expect(getMaxMultiplier('Sample')).toBeCloseTo(1.64);
});

it('limits the growth over a map 640 points high', () => {
  render(
    <MapPage renderMap={() => null} header={null}>
      <Text>Sample</Text>
    </MapPage>,
  );
  expect(getMaxMultiplier('Sample')).toBeCloseTo(1.23);
});
