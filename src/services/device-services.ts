import Constants from 'expo-constants';

import { expoSdkServices } from './expo-sdk-services';
import type { Services } from './services';

export const deviceServices: Services = {
  ...expoSdkServices,
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
};
