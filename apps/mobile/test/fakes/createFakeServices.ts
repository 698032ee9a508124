import type { Device } from '../../src/services/Device';
import { createHeadlessServices } from './createHeadlessServices';
import { FakeDevice } from './FakeDevice';
import { FakeMapRenderer } from './FakeMapRenderer';

export { API_URL } from './createHeadlessServices';

export function createFakeServices(operatingSystem?: Device['operatingSystem']) {
  return { ...createHeadlessServices(operatingSystem), mapRenderer: new FakeMapRenderer() };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The same phone and relay after the process was killed: stored data stays, timers do not. */
export function restartProcess(services: FakeServices): FakeServices {
  services.clock.cancelTimers();
  services.fakeRelay.sockets.clear();
  services.locationProvider.isWatching = false;
  return { ...services, device: new FakeDevice(services.device.operatingSystem) };
}
