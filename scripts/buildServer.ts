import { join } from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../package.json';
import { ROOT } from './expo.ts';

/** The command and its ingest thread, with every library inside but the package's dependencies. */
export async function buildServer(outdir: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      'storm-alert': join(ROOT, 'server/src/cli/main.ts'),
      ingest: join(ROOT, 'server/src/leader/threadMain.ts'),
    },
    outdir,
    bundle: true,
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: [...Object.keys(dependencies), 'pg-native'],
    // Bundled CommonJS libraries still call require for Node's own modules.
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  });
}
