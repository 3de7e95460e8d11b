import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { lock } from 'proper-lockfile';

import { MOBILE, ROOT, runExpo } from './expo.ts';
import { stampOf } from './stamps.js';

export const WEB_DIR = join(ROOT, 'dist/web');

const WORKER = 'maplibre-gl-worker.mjs';

/** Once here, rather than by the server at every request. */
function precompress(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (/\.(m?js|css|ttf)$/.test(name))
      writeFileSync(
        join(folder, `${name}.gz`),
        gzipSync(readFileSync(join(folder, name)), { level: 9 }),
      );
  }
}

/** Builds the app for the browser into dist/web, unless that is current. */
export async function buildWeb(): Promise<void> {
  // MapLibre loads its worker by address; Expo serves and exports what is in public/.
  cpSync(
    createRequire(join(MOBILE, 'package.json')).resolve(`maplibre-gl/dist/${WORKER}`),
    join(MOBILE, 'public', WORKER),
  );
  mkdirSync(WEB_DIR, { recursive: true });
  const unlock = await lock(WEB_DIR, { retries: { retries: 600, factor: 1 } });
  try {
    const stamp = stampOf('web');
    if (stamp.current) return;
    console.log('Building the app for the browser; the first time takes about a minute…');
    const draft = join(MOBILE, 'dist/web');
    // This build is served by the server that it talks to.
    await runExpo(['export', '--platform', 'web', '--output-dir', draft], {
      EXPO_PUBLIC_SERVER_URL: '',
      EXPO_NO_DOTENV: '1',
    });
    precompress(draft);
    rmSync(WEB_DIR, { recursive: true });
    renameSync(draft, WEB_DIR);
    stamp.save();
  } finally {
    await unlock();
  }
}
