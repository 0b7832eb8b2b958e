import type { Services } from '@/services/services';

import { API_URL_STORAGE_KEY, buildDevApiUrl } from './api-url';
import { createBrowserBilling } from './stand-ins/browser-billing';
import { browserCamera } from './stand-ins/browser-camera';
import { createBrowserDatabaseFiles } from './stand-ins/browser-database-files';
import { BrowserDatePicker } from './stand-ins/browser-date-picker';
import { openBrowserPhotoFiles } from './stand-ins/browser-photo-files';
import { browserSharing } from './stand-ins/browser-sharing';
import { createBrowserUploadPart } from './stand-ins/browser-upload-part';

export function createBrowserServices(): Services {
  const apiUrl = localStorage.getItem(API_URL_STORAGE_KEY) ?? buildDevApiUrl(location.hostname);
  return {
    apiUrl,
    billing: createBrowserBilling(apiUrl),
    secureStorage: localStorage,
    databaseFiles: createBrowserDatabaseFiles(),
    DatePicker: BrowserDatePicker,
    camera: browserCamera,
    sharing: browserSharing,
    openPhotoFiles: openBrowserPhotoFiles,
    createUploadPart: createBrowserUploadPart,
  };
}
