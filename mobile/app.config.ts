import type { ExpoConfig } from 'expo/config';

import prompts from './core/i18n/permissionPrompts.json';

const APP_ID = process.env.STORM_ALERT_APP_ID ?? 'app.stormalert';
const NAVY = '#0C2547';

const locales = Object.fromEntries(
  Object.entries(prompts).map(([language, { whileUsing, always }]) => [
    language,
    {
      ios: {
        NSLocationWhenInUseUsageDescription: whileUsing,
        NSLocationAlwaysAndWhenInUseUsageDescription: always,
        NSLocationAlwaysUsageDescription: always,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Storm Alert',
  slug: 'storm-alert',
  version: '0.1.0',
  scheme: 'stormalert',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would restore the places without the keystore's secret that owns them.
    allowBackup: false,
    // expo-task-manager's jobs outlive a restart of the phone, which needs this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    '@rnmapbox/maps',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: NAVY, sounds: ['./assets/silence.wav'] },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.en.whileUsing,
        locationAlwaysAndWhenInUsePermission: prompts.en.always,
        locationAlwaysPermission: prompts.en.always,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
  ],
};

export default config;
