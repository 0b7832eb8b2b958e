import { expoSdkServices } from '@/services/expo-sdk-services';
import { deviceSecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';
import Constants from 'expo-constants';

import { buildDevApiUrl } from './api-url';
import { createExpoGoBilling } from './stand-ins/expo-go-billing';
import { expoGoSharing } from './stand-ins/expo-go-sharing';
import { createFakePush } from './stand-ins/fake-push';
import { SchematicMapView } from './stand-ins/map/schematic-map-view';

/** Keeps every real implementation that Expo Go can run. */
export function createExpoGoServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const apiUrl = buildDevApiUrl(hostname);
  return {
    ...expoSdkServices,
    apiUrl,
    MapView: SchematicMapView,
    sharing: expoGoSharing,
    billing: createExpoGoBilling(apiUrl),
    push: createFakePush(deviceSecureStorage),
  };
}
