import type { ExpoConfig } from 'expo/config';

import prompts from './core/i18n/permissionPrompts.json';
import { version } from './package.json';

const APP_ID = process.env.STORM_ALERT_APP_ID ?? 'app.stormalert';
/** Each store wants a higher one with every upload. */
const BUILD = process.env.STORM_ALERT_BUILD ?? '1';
if (!/^[1-9]\d{0,8}$/.test(BUILD))
  throw new Error(`STORM_ALERT_BUILD must be a whole number from 1, not "${BUILD}"`);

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

/** What the server keeps: places and the position, the device's id and token, and place names. */
const NSPrivacyCollectedDataTypes = ['PreciseLocation', 'DeviceID', 'OtherUserContent'].map(
  (type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  }),
);

const config: ExpoConfig = {
  name: 'Storm Alert',
  slug: 'storm-alert',
  version,
  scheme: 'stormalert',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would restore the places without the keystore's secret that owns them.
    allowBackup: false,
    // expo-task-manager's jobs outlive a restart of the phone, which needs this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    // Built with Xcode 27, an app without scenes crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withBackgroundStart.ts',
    './plugins/withFreshTaps.ts',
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
