import * as SecureStore from 'expo-secure-store';

import { createSecureStorage, createStorage } from '@/services/device/native/storage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItem: jest.fn((key) => mockKeychain.get(key) ?? null),
  setItem: jest.fn((key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));
// Each instance starts empty, as in a new installation.
jest.mock('react-native-mmkv', () => ({
  createMMKV() {
    const items = new Map();
    return {
      getString: (key) => items.get(key),
      set: (key, value) => items.set(key, value),
      remove: (key) => items.delete(key),
    };
  },
}));

beforeEach(() => mockKeychain.clear());

describe('createStorage', () => {
  test('returns a stored value', () => {
    const storage = createStorage();

    storage.setItem('drafts', '[]');

    expect(storage.getItem('drafts')).toBe('[]');
  });

  test('returns null for a removed value', () => {
    const storage = createStorage();
    storage.setItem('drafts', '[]');

    storage.removeItem('drafts');

    expect(storage.getItem('drafts')).toBeNull();
  });
});

describe('createSecureStorage', () => {
  let storage;
  let secureStorage;

  beforeEach(() => {
    storage = createStorage();
    secureStorage = createSecureStorage(storage);
    secureStorage.setItem('authTokens', 'secret');
  });

  test('returns a stored value after a restart', () => {
    expect(createSecureStorage(storage).getItem('authTokens')).toBe('secret');
  });

  test('restricts a value to this device', () => {
    expect(SecureStore.setItem).toHaveBeenCalledWith('authTokens', 'secret', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  test('ignores a value from a previous installation', () => {
    expect(createSecureStorage(createStorage()).getItem('authTokens')).toBeNull();
  });

  test('deletes a removed value from the keychain', () => {
    secureStorage.removeItem('authTokens');

    expect(mockKeychain.size).toBe(0);
  });

  test('returns null while the deletion is pending', () => {
    SecureStore.deleteItemAsync.mockReturnValueOnce(new Promise(() => {}));

    secureStorage.removeItem('authTokens');

    expect(secureStorage.getItem('authTokens')).toBeNull();
  });

  test('returns null for a value that cannot be decrypted', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    SecureStore.getItem.mockImplementationOnce(() => {
      throw new Error('Could not decrypt the value');
    });

    expect(secureStorage.getItem('authTokens')).toBeNull();
  });
});
