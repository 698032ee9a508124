import nativeBattery from 'expo-battery/build/ExpoBattery';
import nativeCrypto from 'expo-crypto/build/ExpoCrypto';
import nativeLocalization from 'expo-localization/build/ExpoLocalization';
import { AppState } from 'react-native';

import { createExpoDevice } from '../../src/platform/expoDevice';
import { requireNativeMock } from './platformTests';

const nativeKeepAwake = requireNativeMock('expo-keep-awake', 'ExpoKeepAwake');
const device = createExpoDevice(jest.fn());

it('takes random bytes from the native generator, in a development build too', () => {
  nativeCrypto.getRandomValues.mockImplementationOnce((bytes: Uint8Array) => bytes.fill(7));
  expect([...device.getRandomBytes(3)]).toEqual([7, 7, 7]);
});

it('reports the battery level as a whole percentage', async () => {
  nativeBattery.getBatteryLevelAsync.mockResolvedValueOnce(0.7399999);
  expect(await device.getBatteryPercent()).toBe(74);
});

it('reports an unknown battery level as null', async () => {
  nativeBattery.getBatteryLevelAsync.mockResolvedValueOnce(-1);
  expect(await device.getBatteryPercent()).toBeNull();
});

it('lists the language tags in the order of preference', () => {
  nativeLocalization.getLocales.mockReturnValueOnce([
    { languageTag: 'tr-TR' },
    { languageTag: 'de-DE' },
  ]);
  expect(device.getLanguageTags()).toEqual(['tr-TR', 'de-DE']);
});

it('keeps the screen awake for one caller after another has released it', () => {
  const activeTags = new Set();
  nativeKeepAwake.activate.mockImplementation(async (tag: string) => activeTags.add(tag));
  nativeKeepAwake.deactivate.mockImplementation(async (tag: string) => activeTags.delete(tag));
  const releaseFirst = device.keepScreenAwake();
  device.keepScreenAwake();
  releaseFirst();
  expect(activeTags.size).toBe(1);
});

it('counts the app as in the foreground under a system dialog', () => {
  AppState.currentState = 'inactive';
  expect(device.isInForeground()).toBe(true);
});

it('reports leaving and returning, but not the inactive state between them', () => {
  const listener = jest.fn();
  device.subscribeToForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];
  for (const state of ['inactive', 'background', 'active'] as const) emitState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
