import { App } from '@downwind/mobile/src/App';
import { createFeatures } from '@downwind/mobile/src/features/createFeatures';
import { registerRootComponent } from 'expo';

import { createServices, createStandIns } from './createServices';
import { createSimulator } from './createSimulator';
import { emulateFontScale } from './emulateFontScale';
import { moveAutomatically } from './moveAutomatically';
import './phone.css';
import { SimulatedMotion } from './SimulatedMotion';
import { PHONE_READY_EVENT } from './Simulator';

/** The `settings` query parameter holds the JSON of the initial `PhoneSettings`. */
export async function startPhone(): Promise<void> {
  const settingsJson = new URLSearchParams(location.search).get('settings') ?? '{}';
  const standIns = await createStandIns(JSON.parse(settingsJson));
  const { store } = standIns;
  const { fontScale } = store.getState().settings;
  if (fontScale !== 1) emulateFontScale(fontScale);

  const services = createServices(standIns, () => {
    window.phone = { simulator, store };
    parent.dispatchEvent(new Event(PHONE_READY_EVENT));
  });
  const features = createFeatures(services);
  const motion = new SimulatedMotion(store, () => features.guidance.store.getState().session);
  const simulator = createSimulator(standIns, motion);
  moveAutomatically(simulator, store, features);

  registerRootComponent(() => <App services={services} features={features} />);
}
