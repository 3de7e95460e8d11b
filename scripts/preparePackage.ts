// npm runs this before `npm pack` and when it installs from a git URL, and also after `npm ci`.
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './expo.ts';

if (!process.env.SKIP_PACKAGE_BUILD) {
  // Chunks are named by their contents, so those of earlier builds would pile up.
  rmSync(join(ROOT, 'dist/chunks'), { recursive: true, force: true });
  await import('./build.ts');
  await import('./licences.ts');
}
