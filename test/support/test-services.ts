import { expoSdkServices } from '@/services/expo-sdk-services';
import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';

import { API_URL } from './addresses';
import { createMemoryDatabaseFiles } from './memory-database-files';
import { createMemoryPhotoFiles } from './memory-photo-files';
import { createFakeBilling } from '../../dev/stand-ins/fake-billing';
import { createFakePush } from '../../dev/stand-ins/fake-push';
import { SchematicMapView } from '../../dev/stand-ins/map/schematic-map-view';

function createMemoryStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

export function createTestServices(): Services {
  const photoFiles = createMemoryPhotoFiles();
  return {
    ...expoSdkServices,
    apiUrl: API_URL,
    billing: createFakeBilling({
      store: 'app_store',
      apiUrl: API_URL,
      storage: createMemoryStorage(),
      showPaymentSheet: async () => 'Succeed',
    }),
    MapView: SchematicMapView,
    push: createFakePush(createMemoryStorage()),
    secureStorage: createMemoryStorage(),
    databaseFiles: createMemoryDatabaseFiles(),
    openPhotoFiles: () => photoFiles,
    clearCaches: jest.fn(),
    sharing: {
      shareText: jest.fn(),
      sharePdf: jest.fn(),
      shareTextFile: jest.fn(),
      shareDownload: jest.fn(),
    },
  };
}
