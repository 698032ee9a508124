import nativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { secureStorage } from '../../src/platform/secureStorage';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    setValueWithKeyAsync: jest.fn(async (value, key) => void items.set(key, value)),
    getValueWithKeyAsync: jest.fn(async (key) => items.get(key) ?? null),
    deleteValueWithKeyAsync: async (key: string) => void items.delete(key),
  };
});

it('stores a value that is readable while locked and never leaves the device', async () => {
  await secureStorage.setItem('token', 'secret');
  expect(nativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'token', {
    keychainAccessible: 1,
  });
});

it('returns a stored value', async () => {
  await secureStorage.setItem('token', 'secret');
  expect(await secureStorage.getItem('token')).toBe('secret');
});

it('returns null after removal', async () => {
  await secureStorage.setItem('token', 'secret');
  await secureStorage.removeItem('token');
  expect(await secureStorage.getItem('token')).toBeNull();
});

it('rejects a failed read instead of reporting a missing value', async () => {
  nativeSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(
    new Error('User interaction is not allowed'),
  );
  await expect(secureStorage.getItem('token')).rejects.toThrow('not allowed');
});
