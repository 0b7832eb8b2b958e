import Constants from 'expo-constants';

import { expoSdkServices } from './expo-sdk-services';
import type { Services } from './services';
import { storeBilling } from '../../modules/store-billing';

export const deviceServices: Services = {
  ...expoSdkServices,
  billing: storeBilling,
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
};
