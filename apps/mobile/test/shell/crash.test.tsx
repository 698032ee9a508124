import { screen } from '@testing-library/react-native';

import {
  createServicesWithShare,
  launchWithLink,
  SHARE_ID,
  SHARE_LINK,
} from '../crew/crewFixtures';
import { pressButton } from '../renderApp';

async function crashTheMap() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createServicesWithShare();
  services.mapRenderer.MapView = () => {
    throw new Error(`Cannot draw [8.8135, 49.856] for ${SHARE_ID} from ${SHARE_LINK}`);
  };
  return launchWithLink(services);
}

afterEach(() => jest.restoreAllMocks());

it('sends a report without coordinates, links or share IDs', async () => {
  const { services } = await crashTheMap();
  await pressButton('Send report');
  expect(services.shareSheet.sharedTexts[0]?.split('\n')[1]).toBe(
    'Error: Cannot draw [#.#, #.#] for <id> from <url>',
  );
});

it('returns to Home without reopening the link that crashed', async () => {
  await crashTheMap();
  await pressButton('Back to Home');
  expect(screen.getByRole('button', { name: 'Share position' })).toBeVisible();
});
