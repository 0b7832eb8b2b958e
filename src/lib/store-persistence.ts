import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

import type { SecureStorage } from '@/services/secure-storage';

// Stores are created on import, before the entry point has passed its services in.
let secureStorage: SecureStorage;

export function setStoreStorage(storage: SecureStorage): void {
  secureStorage = storage;
}

/** Options for a persisted store, which initializeApp rehydrates. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return {
    name,
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: (key) => secureStorage.getItem(key),
      setItem: (key, value) => secureStorage.setItem(key, value),
      removeItem: (key) => secureStorage.removeItem(key),
    })),
  };
}
