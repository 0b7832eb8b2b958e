import * as SecureStore from 'expo-secure-store';

export interface SecureStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export const deviceSecureStorage: SecureStorage = {
  getItem: SecureStore.getItem,
  setItem: SecureStore.setItem,
  removeItem: SecureStore.deleteItemAsync,
};
