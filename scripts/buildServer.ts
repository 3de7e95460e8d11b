import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { build, type BuildOptions } from 'esbuild';

import { dependencies } from '../package.json';
import { ROOT } from './expo.ts';

const SOURCE = join(ROOT, 'server/src');

export const BUNDLING: BuildOptions = {
  absWorkingDir: ROOT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...Object.keys(dependencies), 'pg-native'],
  // Bundled CommonJS libraries still call require for Node's own modules.
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
  },
  logLevel: 'error',
};

/** The command and every `…Main.ts`, with all libraries inside but the package's dependencies. */
export async function buildServer(outdir: string): Promise<void> {
  mkdirSync(outdir, { recursive: true });
  // Chunks are named by their contents, so those of earlier builds would pile up.
  for (const name of readdirSync(outdir)) if (name.endsWith('.js')) rmSync(join(outdir, name));
  await build({
    ...BUNDLING,
    entryPoints: [
      { in: join(SOURCE, 'cli/main.ts'), out: 'storm-alert' },
      ...readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('Main.ts'))
        .map((file) => ({ in: join(SOURCE, file), out: basename(file, '.ts') })),
    ],
    outdir,
    splitting: true,
    // Beside the entries, so that `entries.ts` finds them from whichever chunk holds it.
    chunkNames: '[name]-[hash]',
  });
}
