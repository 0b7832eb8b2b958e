import { openSettings } from 'expo-linking';

import { clearDeviceCaches } from './caches';
import { deviceCamera } from './camera';
import { deviceDatabaseFiles } from './database-files';
import { DeviceDatePicker } from './date-picker';
import { deviceLocation } from './location';
import { openDevicePhotoFiles } from './photo-files';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { createDeviceUploadPart } from './upload-part';

/** The services that need neither build configuration nor native code beyond the Expo SDK. */
export const expoSdkServices = {
  camera: deviceCamera,
  clearCaches: clearDeviceCaches,
  createUploadPart: createDeviceUploadPart,
  databaseFiles: deviceDatabaseFiles,
  DatePicker: DeviceDatePicker,
  location: deviceLocation,
  openPhotoFiles: openDevicePhotoFiles,
  openSystemSettings: openSettings,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
} satisfies Partial<Services>;
