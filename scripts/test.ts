// `npm test`: three series of checks, side by side. No check starts after one has failed.
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkPrebuild, exportPhoneBundles } from './checkPhoneBuilds.ts';
import { provideChromium } from './chromium.ts';
import { MOBILE, ROOT } from './expo.ts';
import { outputOf } from './outputOf.ts';
import { skippedIn } from './skipped.ts';

/** npm puts the tools on PATH, and the shell finds them there on every system. */
const run = (command: string, cwd = ROOT): Promise<string> =>
  outputOf(command, spawn(command, { cwd, shell: true }));

const skipped: string[] = [];

async function vitest(project: string, flags = ''): Promise<string> {
  const report = `.cache/${project}-tests.json`;
  const output = await run(
    `vitest run --project ${project} --reporter default --reporter json --outputFile ${report} ${flags}`,
  );
  skipped.push(...skippedIn(JSON.parse(readFileSync(join(ROOT, report), 'utf8'))));
  return output;
}

type Series = Record<string, () => unknown>;

const SERIES: Series[] = [
  {
    'Looking for Chromium': provideChromium,
    // Software WebGL takes about two cores for each page.
    'Testing in Chromium': () => vitest('browser', '--maxWorkers 50%'),
  },
  { 'Testing the domain, the server and the app’s logic': () => vitest('unit') },
  {
    'Checking the format': () => run('prettier --check --log-level warn .'),
    Linting: () => run('eslint --max-warnings 0 .'),
    'Checking types': () => run('tsc && tsc -p mobile'),
    'Generating the native projects': checkPrebuild,
    'Bundling for iOS and Android': exportPhoneBundles,
    'Testing the phone’s modules': () => run('jest', MOBILE),
  },
];

async function runInTurn(series: Series): Promise<void> {
  for (const [title, check] of Object.entries(series)) {
    if (process.exitCode) return;
    console.log(`${title}…`);
    const startMs = performance.now();
    try {
      const output = await check();
      const seconds = Math.round((performance.now() - startMs) / 1000);
      console.log(`${output ?? ''}${title}: done in ${seconds} s.`);
    } catch (error) {
      console.error((error as Error).message);
      process.exitCode = 1;
    }
  }
}

await Promise.all(SERIES.map(runInTurn));
if (process.exitCode) console.error('\nA check failed; see above.');
else if (skipped.length === 0) console.log('\nEvery check passed, and none was skipped.');
else console.log(['\nThe checks that ran passed. These did not run:', ...skipped].join('\n  '));
