// Prints the folder of a build of the server as its source now is. Programs that run the source share it.
import { existsSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { stampOf } from './stamps.js';

const BUILDS = join(import.meta.dirname, '../.cache/entries');
/** Longer than any test or tool that may still be using an earlier build. */
const KEPT_MS = 6 * 3_600_000;

const folder = join(BUILDS, stampOf('server').digest.slice(0, 16));
if (!existsSync(folder)) {
  const draft = `${folder}.${process.pid}`;
  const { buildServer } = await import('./buildServer.ts');
  await buildServer(draft);
  try {
    renameSync(draft, folder);
  } catch {
    // Another program built the same meanwhile.
    rmSync(draft, { recursive: true });
  }
  for (const old of readdirSync(BUILDS).map((name) => join(BUILDS, name))) {
    const builtMs = statSync(old, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (builtMs < Date.now() - KEPT_MS) rmSync(old, { recursive: true, force: true });
  }
}
process.stdout.write(folder);
