import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { outputOf } from './outputOf.ts';

export const ROOT = join(import.meta.dirname, '..');
export const MOBILE = join(ROOT, 'mobile');

const CLI = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');

/** Runs Expo's command line without a network or a prompt. Its output shows only if it fails. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const child = spawn(process.execPath, [CLI, ...args], {
    cwd: MOBILE,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
  await outputOf(`expo ${args.join(' ')}`, child);
}
