import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.rotorbook';
const BUILD_NUMBER = 1;

// The app refuses such an address too, but only once it is installed.
if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('A store build needs EXPO_PUBLIC_API_URL set to an https:// address.');
}

const config: ExpoConfig = {
  name: 'Rotorbook',
  description: 'A flight logbook and readiness tracker for Army helicopter pilots.',
  slug: 'rotorbook',
  scheme: 'rotorbook',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: '#2456D6',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // The logbook belongs on the pilot's own server, not in a device backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0D1B2A',
    },
    // Files come through the system's picker and leave through its share sheet.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // An app built with the iOS 27 SDK does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-localization',
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F4F6F8',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#080E16' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2456D6' }],
    // Listed before the plugin whose style it changes, since the last one listed runs first.
    './plugins/withDarkDatePicker',
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: '#2456D6', dark: '#8FB0FF' } } } },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG ?? '', project: process.env.SENTRY_PROJECT ?? '' },
    ],
    './plugins/withStorageLimit',
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
};

export default config;
