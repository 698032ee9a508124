import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createFeatures } from '../src/features/createFeatures';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { flushPromises } from './fakes/FakeClock';

/** Fake services for the operating system of the running Jest project. */
export function createTestServices() {
  return createFakeServices(Platform.OS === 'android' ? 'android' : 'ios');
}

/** Runs `action` and everything that follows from it without a timer. */
export async function performAction(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects of the resulting render can start requests of their own.
  await act(flushPromises);
}

/** Presses the last button of that name, which is the one in an open sheet. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await performAction(() => fireEvent.press(buttons[buttons.length - 1]));
}

export async function renderApp(services: FakeServices = createTestServices()) {
  const features = createFeatures(services);
  render(<App services={services} features={features} />);
  await performAction(() => features.restoration);
  return {
    services,
    features,
    advanceBy: (durationMs: number) => performAction(() => services.clock.advanceBy(durationMs)),
    jumpBy: (durationMs: number) => performAction(() => services.clock.jumpBy(durationMs)),
  };
}
