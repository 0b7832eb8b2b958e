import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const BRAND_COLOR = '#1b2a45';
const APPLICATION_ID = 'de.radstand.app';

const environment = z
  .object({
    API_URL: z.url('API_URL must be a URL; see .env.example'),
    MAPBOX_ACCESS_TOKEN: z
      .string('MAPBOX_ACCESS_TOKEN must be set; see .env.example')
      .startsWith('pk.', 'MAPBOX_ACCESS_TOKEN must be a public token, which starts with "pk."'),
    EAS_PROJECT_ID: z.guid('EAS_PROJECT_ID must be a UUID; see .env.example'),
    GOOGLE_SERVICES_FILE: z.string().optional(),
  })
  .parse(process.env);

const config: ExpoConfig = {
  name: 'Radstand',
  slug: 'radstand',
  scheme: 'radstand',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    // The server in Germany is the only copy of user data outside the phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
    },
  },
  locales: { de: './assets/permissions/de.json', en: './assets/permissions/en.json' },
  plugins: [
    '@rnmapbox/maps',
    'expo-router',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { backgroundColor: BRAND_COLOR, image: './assets/icon-foreground.png', imageWidth: 240 },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    apiUrl: environment.API_URL,
    mapboxAccessToken: environment.MAPBOX_ACCESS_TOKEN,
    eas: { projectId: environment.EAS_PROJECT_ID },
  },
};

export default config;
