import * as SecureStore from 'expo-secure-store';

export interface SecureStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

// By default, iOS refuses access while the phone is locked and restores items onto another phone.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  getItem: SecureStore.getItem,
  setItem: (key, value) => SecureStore.setItem(key, value, WRITE_OPTIONS),
  removeItem: SecureStore.deleteItemAsync,
};
