import { RoutingError } from '@downwind/routing/route';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { performAction, pressButton } from '../renderApp';
import { createOffRouteFixes } from './guidanceFixtures';
import { BALLOON, goToBalloon } from './navigationFixtures';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function pressHardwareBack() {
  return performAction(() => addBackListener.mock.lastCall?.[1]());
}

describe('voice', () => {
  it('stops the current prompt when turned off', async () => {
    const { services } = await goToBalloon();
    await pressButton('Turn voice off');
    expect(services.speechOutput.stopCount).toBe(1);
  });

  it('speaks nothing while turned off', async () => {
    const { services, sendFixes } = await goToBalloon();
    await pressButton('Turn voice off');
    await sendFixes(...createOffRouteFixes(3));
    expect(services.speechOutput.spokenTexts).toHaveLength(1);
  });

  it('speaks again when turned on', async () => {
    const { services, sendFixes } = await goToBalloon();
    await pressButton('Turn voice off');
    await pressButton('Turn voice on');
    await sendFixes(...createOffRouteFixes(3));
    expect(services.speechOutput.spokenTexts).toContain('Rerouting');
  });
});

describe('camera', () => {
  it('shows the whole route from above in the overview', async () => {
    const { services } = await goToBalloon();
    await pressButton('Show whole route');
    expect(services.mapRenderer.props.camera?.pitchDeg).toBe(0);
  });

  it('stops following after a pan', async () => {
    const { services } = await goToBalloon();
    await performAction(() => services.mapRenderer.simulateUserPan());
    expect(services.mapRenderer.props.camera).toBeNull();
  });

  it('follows again after Recenter', async () => {
    const { services } = await goToBalloon();
    await performAction(() => services.mapRenderer.simulateUserPan());
    await pressButton('Recenter');
    expect(services.mapRenderer.props.camera?.pitchDeg).toBe(45);
  });
});

describe('detours', () => {
  it('marks a blocked road on the map', async () => {
    const { services } = await goToBalloon();
    await pressButton('Road blocked');
    expect(services.mapRenderer.getMarker('blocked-0')).toBeDefined();
  });

  it('shows that it is looking for another way', async () => {
    const { router } = await goToBalloon();
    router.stall();
    await pressButton('Road blocked');
    expect(screen.getByText('Looking for another way')).toBeVisible();
  });

  it('says so and keeps the route when there is no other way in', async () => {
    const { router } = await goToBalloon();
    router.failWith(new RoutingError('no_route', ''));
    await pressButton('Another way in');
    expect(screen.getByText('No other way found. Keeping this route')).toBeVisible();
    expect(screen.getByText('Turn right onto Church Road')).toBeVisible();
  });
});

describe('in landscape', () => {
  const useFrameMock = jest.mocked(useSafeAreaFrame);
  const usePortraitFrame = useFrameMock.getMockImplementation();
  beforeEach(() =>
    useFrameMock.mockImplementation(() => ({ x: 0, y: 0, width: 844, height: 390 })),
  );
  afterEach(() => useFrameMock.mockImplementation(usePortraitFrame));

  it('offers Another way in behind More options', async () => {
    const { router } = await goToBalloon();
    await pressButton('More options');
    await pressButton('Another way in');
    expect(router.requests.at(-1)?.excludedAccessPoints).toHaveLength(1);
  });
});

describe('leaving the screen', () => {
  it('ends the navigation with End', async () => {
    const { services } = await goToBalloon();
    await pressButton('End');
    expect(services.locationProvider.isBackgroundOn).toBe(false);
    expect(screen.getByRole('button', { name: 'Go to balloon' })).toBeVisible();
  });

  it("keeps guiding after Android's back button", async () => {
    const { services, sendFixes } = await goToBalloon();
    await pressHardwareBack();
    await sendFixes(...createOffRouteFixes(3));
    expect(screen.queryByRole('button', { name: 'End' })).toBeNull();
    expect(services.speechOutput.spokenTexts).toContain('Rerouting');
  });

  it('returns from Home to the running navigation', async () => {
    await goToBalloon();
    await pressButton('Home – guidance continues');
    await pressButton(/Navigating to the balloon/);
    expect(screen.getByText('Turn right onto Church Road')).toBeVisible();
  });

  it('shows on Home an arrival that happened there', async () => {
    const { sendFixes } = await goToBalloon();
    await pressButton('Home – guidance continues');
    await sendFixes(BALLOON);
    expect(screen.getByRole('button', { name: /Arrived/ })).toBeVisible();
  });

  it('forgets an arrived navigation on going back', async () => {
    const { features, sendFixes } = await goToBalloon();
    await sendFixes(BALLOON);
    await pressHardwareBack();
    expect(features.guidance.store.getState().session).toBeNull();
  });
});
