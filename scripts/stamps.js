// Tells whether a build is current. Plain JavaScript, so that a start can ask without a compiler.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const SHARED = ['package.json', 'package-lock.json', 'scripts', 'domain/src'];
const APP = [
  'app',
  'assets',
  'core',
  'state',
  'theme',
  'ui',
  'app.config.ts',
  'index.ts',
  'metro.config.js',
];

const BUILDS = {
  server: { output: 'dist/storm-alert.js', sources: [...SHARED, 'server/src'] },
  web: {
    output: 'dist/web/index.html',
    sources: [...SHARED, ...APP.map((name) => `mobile/${name}`)],
  },
};

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesAt(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesAt(`${path}/${name}`));
}

/**
 * Call it before building, and `save` after, so that an edit made meanwhile is not missed.
 * @param {keyof typeof BUILDS} name
 * @returns {{ digest: string, current: boolean, save: () => void }}
 */
export function stampOf(name) {
  const { output, sources } = BUILDS[name];
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesAt))
    hash.update(file).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  const stamp = join(ROOT, `dist/.${name}-sources`);
  return {
    digest,
    current:
      existsSync(join(ROOT, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest,
    save: () => writeFileSync(stamp, digest),
  };
}
