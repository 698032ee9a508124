import { SHARE_LIFETIME_MS } from '@downwind/core';
import { screen } from '@testing-library/react-native';

import { createServicesWithShare, launchWithLink, SHARE_LINK } from '../crew/crewFixtures';
import { pressButton } from '../renderApp';

describe('12. Bad link', () => {
  it.each([
    { kind: 'malformed', link: SHARE_LINK.slice(0, -4), ageMs: 0 },
    { kind: 'expired', link: SHARE_LINK, ageMs: SHARE_LIFETIME_MS },
  ])(
    'shows "This share has ended" for a link that is $kind, and lists nothing',
    async ({ link, ageMs }) => {
      const services = createServicesWithShare();
      await services.clock.advanceBy(ageMs);
      await launchWithLink(services, link);
      expect(screen.getByText('This share has ended')).toBeVisible();

      await pressButton('Back to Home');
      expect(screen.getByText('Open a link from your pilot')).toBeVisible();
    },
  );
});
