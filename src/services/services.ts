import { type ComponentType, createContext, use } from 'react';

import type { Billing } from './billing';
import type { Camera } from './camera';
import type { DatabaseFiles } from './database-files';
import type { DatePickerProps } from './date-picker';
import type { LocationService } from './location';
import type { MapViewProps } from './map-view';
import type { PhotoFiles } from './photo-files';
import type { Push } from './push';
import type { SecureStorage } from './secure-storage';
import type { Sharing } from './sharing';
import type { LocalFile } from './upload-part';

/** Everything that differs by device or needs an account. The entry point passes it to Root. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  camera: Camera;
  clearCaches(): Promise<void>;
  createUploadPart(file: LocalFile): Promise<Blob>;
  databaseFiles: DatabaseFiles;
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  openPhotoFiles(accountId: string): PhotoFiles;
  openSystemSettings(): void;
  push: Push;
  secureStorage: SecureStorage;
  sharing: Sharing;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
