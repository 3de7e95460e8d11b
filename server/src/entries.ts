// Threads and helper processes. Each has an entry named `…Main.ts`, which the build finds by that name.
import { execFileSync, fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { basename, join } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

let folder: string | undefined;

/** Tests and the checkout's tools run the source itself, and take their entries from a build of it. */
function buildOfSource(): string {
  const root = join(import.meta.dirname, '../..');
  const script = join(root, 'scripts/buildEntries.ts');
  return execFileSync(process.execPath, ['--import', 'tsx', script], {
    cwd: root,
    encoding: 'utf8',
  });
}

/** The build puts every entry beside this code. */
function pathOf(entry: string): string {
  folder ??= import.meta.url.endsWith('.ts') ? buildOfSource() : import.meta.dirname;
  return join(folder, `${basename(entry, '.ts')}.js`);
}

/** `entry` is a path from this folder, such as `leader/threadMain.ts`. */
export function startThread(entry: string, options: WorkerOptions = {}): Worker {
  return new Worker(pathOf(entry), { execArgv: [], ...options });
}

export function startProcess(entry: string, options: ForkOptions): ChildProcess {
  return fork(pathOf(entry), { execArgv: [], ...options });
}
