import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';

import { MOBILE, ROOT, runExpo } from './expo.ts';

const NOT_SOURCE = ['android', 'ios', 'dist', 'node_modules', '.expo'];

const { version } = JSON.parse(readFileSync(join(MOBILE, 'package.json'), 'utf8'));
const BUILD = '7';

/** What the generated native projects must hold, for alerts to arrive and for the stores. */
const DECLARED: Record<string, (string | RegExp)[]> = {
  'android/app/build.gradle': [`versionName "${version}"`, `versionCode ${BUILD}`],
  'android/app/src/main/AndroidManifest.xml': [
    'ACCESS_BACKGROUND_LOCATION',
    'android:scheme="stormalert"',
    'SYSTEM_ALERT_WINDOW" tools:node="remove"',
  ],
  'android/app/src/main/java/app/stormalert/MainActivity.kt': [
    /removeExtra\("google\.message_id"\).*super\.onCreate/s,
  ],
  'ios/StormAlert/AppDelegate.swift': [
    'ExpoReactNativeFactoryProvider',
    /reactNativeFactory = factory.*initializeReactHost/s,
  ],
  'ios/StormAlert/Info.plist': [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    '<string>location</string>',
    'EXExpoAppSceneDelegate',
    `<string>${version}</string>`,
    new RegExp(`CFBundleVersion</key>\\s*<string>${BUILD}<`),
  ],
  'ios/StormAlert/PrivacyInfo.xcprivacy': ['TypePreciseLocation', 'TypeDeviceID'],
  'ios/StormAlert/StormAlert.entitlements': ['aps-environment', 'usernotifications.time-sensitive'],
};

const USED_FONTS = /Figtree|Ionicons/;

/** Bundles the app for both phones, which catches imports that only the web accepts. */
export async function exportPhoneBundles(): Promise<void> {
  // Hermes's compiler ships no Linux binary for Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    'dist/phone',
    '--dump-assetmap',
    '--no-minify',
    ...bytecode,
  ]);
  const assets: Record<string, { name: string; type: string }> = JSON.parse(
    readFileSync(join(MOBILE, 'dist/phone/assetmap.json'), 'utf8'),
  );
  const unused = Object.values(assets).find(
    ({ name, type }) => type === 'ttf' && !USED_FONTS.test(name),
  );
  if (unused) throw new Error(`The phone bundles carry a font that is never drawn: ${unused.name}`);
}

/** Generates the native projects in a copy, since prebuild rewrites the folder that it runs in. */
export async function checkPrebuild(): Promise<void> {
  const copy = join(ROOT, '.cache/prebuild');
  rmSync(copy, { recursive: true, force: true });
  cpSync(MOBILE, copy, {
    recursive: true,
    filter: (path) => !NOT_SOURCE.includes(relative(MOBILE, path)),
  });
  await runExpo(['prebuild', copy, '--no-install'], {
    STORM_ALERT_APP_ID: 'app.stormalert',
    STORM_ALERT_BUILD: BUILD,
  });
  for (const [file, entries] of Object.entries(DECLARED)) {
    const text = readFileSync(join(copy, file), 'utf8');
    const missing = entries.filter((entry) =>
      typeof entry === 'string' ? !text.includes(entry) : !entry.test(text),
    );
    if (missing.length > 0) throw new Error(`${file} lacks ${missing.join(', ')}`);
  }
  rmSync(copy, { recursive: true });
}
