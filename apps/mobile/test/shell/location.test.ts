import { createLocationFeature } from '../../src/features/location';
import { createFakeServices } from '../fakes/createFakeServices';

const POINT = { lat: 49.856, lon: 8.8135 };

async function startWatching() {
  const services = createFakeServices();
  const location = createLocationFeature(services);
  services.locationProvider.setListener(location.handleSamples);
  await location.restore();
  const stopWatching = location.watchPosition();
  const receivedOffsetsS: number[] = [];
  const nowMs = services.clock.getTimeMs();
  location.addListener(async (samples) => {
    receivedOffsetsS.push(...samples.map((sample) => (sample.timestampMs - nowMs) / 1000));
  });
  const emitAt = (...offsetsS: number[]) =>
    services.locationProvider.emit(
      ...offsetsS.map((offsetS) => ({ ...POINT, timestampMs: nowMs + offsetS * 1000 })),
    );
  return { location, stopWatching, receivedOffsetsS, emitAt };
}

it('delivers a sample once when watcher and task both report it', async () => {
  const { emitAt, receivedOffsetsS } = await startWatching();
  await emitAt(-2);
  await emitAt(-2, -1, -1);
  expect(receivedOffsetsS).toEqual([-2, -1]);
});

it('sorts a batch by time', async () => {
  const { emitAt, receivedOffsetsS } = await startWatching();
  await emitAt(-1, -3, -2);
  expect(receivedOffsetsS).toEqual([-3, -2, -1]);
});

it('drops a late batch from the task', async () => {
  const { emitAt, receivedOffsetsS } = await startWatching();
  await emitAt(0);
  await emitAt(-300, -299);
  expect(receivedOffsetsS).toEqual([0]);
});

it('continues after the device clock was set back', async () => {
  const { emitAt, receivedOffsetsS } = await startWatching();
  await emitAt(3600);
  await emitAt(0);
  expect(receivedOffsetsS).toEqual([3600, 0]);
});

it('serves the other listeners when one rejects', async () => {
  const { location, emitAt, receivedOffsetsS } = await startWatching();
  location.addListener(() => Promise.reject(new Error('Listener failure')));
  await emitAt(0);
  expect(receivedOffsetsS).toEqual([0]);
});

it('forgets the position when updates stop', async () => {
  const { location, stopWatching, emitAt } = await startWatching();
  await emitAt(0);
  stopWatching();
  expect(location.store.getState().latestSample).toBeNull();
});
