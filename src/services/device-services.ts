import Constants from 'expo-constants';

import { devicePush } from './device-push';
import { expoSdkServices } from './expo-sdk-services';
import { MapboxMapView } from './mapbox-map-view';
import type { Services } from './services';
import { storeBilling } from '../../modules/store-billing';

export const deviceServices: Services = {
  ...expoSdkServices,
  MapView: MapboxMapView,
  billing: storeBilling,
  push: devicePush,
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
};
