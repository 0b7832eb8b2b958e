import type { Services } from '@/services/services';

import { API_URL_STORAGE_KEY, buildDevApiUrl } from './api-url';
import { createBrowserBilling } from './stand-ins/browser-billing';
import { browserCamera } from './stand-ins/browser-camera';
import { createBrowserDatabaseFiles } from './stand-ins/browser-database-files';
import { BrowserDatePicker } from './stand-ins/browser-date-picker';
import { browserLocation } from './stand-ins/browser-location';
import { openBrowserPhotoFiles } from './stand-ins/browser-photo-files';
import { browserSharing } from './stand-ins/browser-sharing';
import { createBrowserUploadPart } from './stand-ins/browser-upload-part';
import { createFakePush } from './stand-ins/fake-push';
import { SchematicMapView } from './stand-ins/map/schematic-map-view';

export function createBrowserServices(): Services {
  const apiUrl = localStorage.getItem(API_URL_STORAGE_KEY) ?? buildDevApiUrl(location.hostname);
  return {
    apiUrl,
    billing: createBrowserBilling(apiUrl),
    push: createFakePush(localStorage),
    secureStorage: localStorage,
    databaseFiles: createBrowserDatabaseFiles(),
    DatePicker: BrowserDatePicker,
    MapView: SchematicMapView,
    location: browserLocation,
    camera: browserCamera,
    sharing: browserSharing,
    openSystemSettings: () => alert('In the preview, use the site settings in the address bar.'),
    openPhotoFiles: openBrowserPhotoFiles,
    // The browser keeps picked and shared files only in memory.
    clearCaches: async () => {},
    createUploadPart: createBrowserUploadPart,
  };
}
