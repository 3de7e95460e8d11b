// `npm test`: every check in turn, the quickest first. It stops at the first that fails.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkPrebuild, exportPhoneBundles } from './checkPhoneBuilds.ts';
import { provideChromium } from './chromium.ts';
import { MOBILE, ROOT } from './expo.ts';
import { skippedIn } from './skipped.ts';

/** npm puts the tools on PATH, and the shell finds them there on every system. */
function run(command: string, cwd = ROOT): void {
  if (spawnSync(command, { cwd, shell: true, stdio: 'inherit' }).status !== 0)
    throw new Error(`${command} failed`);
}

const skipped: string[] = [];

function vitest(project: string, flags = ''): void {
  const report = `.cache/${project}-tests.json`;
  run(
    `vitest run --project ${project} --reporter default --reporter json --outputFile ${report} ${flags}`,
  );
  skipped.push(...skippedIn(JSON.parse(readFileSync(join(ROOT, report), 'utf8'))));
}

const CHECKS: Record<string, () => unknown> = {
  'Looking for Chromium': provideChromium,
  'Checking the format': () => run('prettier --check --log-level warn .'),
  Linting: () => run('eslint --max-warnings 0 .'),
  'Checking types': () => run('tsc && tsc -p mobile'),
  'Testing the domain, the server and the app’s logic': () => vitest('unit'),
  'Testing the phone’s modules': () => run('jest', MOBILE),
  'Generating the native projects': checkPrebuild,
  'Bundling for iOS and Android': exportPhoneBundles,
  // One file at a time: software WebGL takes every core.
  'Testing in Chromium': () => vitest('browser', '--no-file-parallelism'),
};

try {
  for (const [title, check] of Object.entries(CHECKS)) {
    console.log(`\n${title}…`);
    await check();
  }
  console.log(
    skipped.length === 0
      ? '\nEvery check passed, and none was skipped.'
      : ['\nThe checks that ran passed. These did not run:', ...skipped].join('\n  '),
  );
} catch (error) {
  console.error(`\n${(error as Error).message}`);
  process.exitCode = 1;
}
