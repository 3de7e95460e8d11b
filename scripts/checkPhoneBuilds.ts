import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';

import { MOBILE, ROOT, runExpo } from './expo.ts';

const NOT_SOURCE = ['android', 'ios', 'dist', 'node_modules', '.expo'];

/** What the generated native projects must declare for alerts to reach a closed app. */
const DECLARED = {
  'android/app/src/main/AndroidManifest.xml': [
    'ACCESS_BACKGROUND_LOCATION',
    'android:scheme="stormalert"',
  ],
  'ios/StormAlert/Info.plist': [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    '<string>location</string>',
  ],
  'ios/StormAlert/StormAlert.entitlements': ['aps-environment', 'usernotifications.time-sensitive'],
};

/** Bundles the app for both phones, which catches imports that only the web accepts. */
export function exportPhoneBundles(): Promise<void> {
  // Hermes's compiler ships no Linux binary for Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  return runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    'dist/phone',
    ...bytecode,
  ]);
}

/** Generates the native projects in a copy, since prebuild rewrites the folder that it runs in. */
export async function checkPrebuild(): Promise<void> {
  const copy = join(ROOT, '.cache/prebuild');
  rmSync(copy, { recursive: true, force: true });
  cpSync(MOBILE, copy, {
    recursive: true,
    filter: (path) => !NOT_SOURCE.includes(relative(MOBILE, path)),
  });
  await runExpo(['prebuild', copy, '--no-install']);
  for (const [file, entries] of Object.entries(DECLARED)) {
    const text = readFileSync(join(copy, file), 'utf8');
    const missing = entries.filter((entry) => !text.includes(entry));
    if (missing.length > 0) throw new Error(`${file} lacks ${missing.join(', ')}`);
  }
  rmSync(copy, { recursive: true });
}
