// The door to every npm script. It runs before anything is installed, so it is plain JavaScript.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { stampOf } from './stamps.js';

const ROOT = join(import.meta.dirname, '..');

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(file) {
  const path = join(ROOT, file);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** @returns {boolean} */
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules') ||
      optional ||
      (installed[path] && installed[path].version === version),
  );
}

/**
 * @param {string[]} args
 * @returns {void}
 */
function node(...args) {
  const { status } = spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

if (!isInstalled()) {
  console.log('Installing packages (1 GB); the first time takes a few minutes…');
  // Each task builds only what it needs, so the install need not build the whole package.
  process.env.SKIP_PACKAGE_BUILD = '1';
  node(
    String(process.env.npm_execpath),
    'ci',
    '--include=dev',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  );
}

const [task = '', ...args] = process.argv.slice(2);
if (task === 'start') {
  if (!stampOf('server').current || !stampOf('web').current)
    node('--import', 'tsx', 'scripts/build.ts');
  // In this process, so that signals reach the server itself.
  process.argv.splice(2, 1);
  process.chdir(process.env.INIT_CWD ?? '.');
  await import(pathToFileURL(join(ROOT, 'dist/storm-alert.js')).href);
} else {
  node('--import', 'tsx', task, ...args);
}
