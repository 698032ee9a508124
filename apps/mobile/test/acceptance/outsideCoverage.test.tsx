import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createServicesWithShare, FIELD_IN_CANADA, launchWithLink } from '../crew/crewFixtures';
import { performAction, pressButton } from '../renderApp';

describe('7. Outside coverage', () => {
  it('opens the system map app with the coordinates of a balloon in Canada', async () => {
    const { services } = await launchWithLink(createServicesWithShare(FIELD_IN_CANADA));
    await pressButton('Go to balloon');
    const expectedUrl = Platform.select({
      ios: 'https://maps.apple.com/?daddr=45.30720,-73.26250&dirflg=d',
      android: 'geo:45.30720,-73.26250?q=45.30720,-73.26250',
    });
    expect(services.linkHandler.openedUrls).toEqual([expectedUrl]);
  });

  it('opens Google Maps when that is the preferred app', async () => {
    const { services, features } = await launchWithLink(createServicesWithShare(FIELD_IN_CANADA));
    await performAction(() => features.settings.updateSettings({ externalApp: 'google' }));
    await pressButton('Go to balloon');
    expect(services.linkHandler.openedUrls).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=45.30720,-73.26250&travelmode=driving',
    ]);
  });

  it('explains the hand-off for when the user returns', async () => {
    await launchWithLink(createServicesWithShare(FIELD_IN_CANADA));
    await pressButton('Go to balloon');
    expect(screen.getByText('Continue in your map app')).toBeVisible();
  });
});
