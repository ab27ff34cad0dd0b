import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins.js';

import app from './lib/domain/app-links.json' with { type: 'json' };

const BRAND = '#0B5563';
const APP_ID = process.env.APP_ID ?? app.id;

const server = process.env.EXPO_PUBLIC_API_URL;
/** The server's links open the app, once the server vouches for it. Phones ask only over https. */
const linkedHosts = server?.startsWith('https://') ? [new URL(server).hostname] : [];

const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

/** Without a key the map crashes the app, so Gradle is made to stop. The other platforms need none. */
const requireMapsKey: ConfigPlugin = (expo) =>
  withAppBuildGradle(expo, (gradle) => {
    const stop = "\nthrow new GradleException('Set GOOGLE_MAPS_API_KEY and run expo prebuild again.')\n";
    gradle.modResults.contents = gradle.modResults.contents.replace(stop, '') + (googleMapsKey ? '' : stop);
    return gradle;
  });

const config: ExpoConfig = {
  name: 'Forthway',
  slug: 'forthway',
  version: '0.2.0',
  scheme: app.scheme,
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkedHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Tickets and contact details stay on the device that signed in.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: linkedHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: app.paths.map((path) => ({ scheme: 'https', host, pathPattern: path.replace('*', '.*') })),
    })),
    adaptiveIcon: {
      foregroundImage: './assets/icons/mark.png',
      monochromeImage: './assets/icons/mark.png',
      backgroundColor: BRAND,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  // Without it there is no push token, and the app offers no notifications.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  web: { output: 'single', favicon: './assets/icons/icon.png', lang: 'en-GB', themeColor: BRAND },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Forthway starts your journey from where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/mark.png', color: BRAND }],
    ['expo-splash-screen', { image: './assets/icons/mark.png', imageWidth: 220, backgroundColor: BRAND }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

export default requireMapsKey(config);
