import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import englishPermissions from './assets/permissions/en.json';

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
  // In landscape, a phone's keyboard leaves no room for a form. An iPad still rotates.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The App Store requires the motion text, because expo-location links Core Motion.
    infoPlist: englishPermissions.ios,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    // The server in Germany is the only copy of user data outside the phone.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9, expo-image-picker requires it for the camera.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
    },
  },
  locales: { de: './assets/permissions/de.json', en: './assets/permissions/en.json' },
  plugins: [
    '@rnmapbox/maps',
    // The iOS 27 SDK requires the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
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
