import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../types';

/** Keeps credentials off other devices, and readable when iOS starts the app on a locked phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const MARKER_KEY_PREFIX = 'hasSecureItem/';

export function createStorage(): KeyValueStorage {
  const mmkv = createMMKV();
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
  };
}

/**
 * The iOS keychain outlives an uninstall, and `storage` does not. An item is therefore readable
 * only while its marker is in `storage`, so that a reinstalled app starts signed out.
 */
export function createSecureStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => {
      if (storage.getItem(MARKER_KEY_PREFIX + key) === null) return null;
      try {
        return SecureStore.getItem(key, KEYCHAIN_OPTIONS);
      } catch (error) {
        // Android throws for an item that it cannot decrypt, which would stop every launch.
        console.warn(`Secure item (${key}) is unreadable`, error);
        return null;
      }
    },
    setItem: (key, value) => {
      SecureStore.setItem(key, value, KEYCHAIN_OPTIONS);
      storage.setItem(MARKER_KEY_PREFIX + key, 'true');
    },
    removeItem: (key) => {
      storage.removeItem(MARKER_KEY_PREFIX + key);
      void SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
    },
  };
}
