import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../services/KeyValueStorage';

/** The default is unreadable while the phone is locked, and moves to another phone in a backup. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Rejects a key with characters other than letters, digits, ".", "-" and "_". */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
