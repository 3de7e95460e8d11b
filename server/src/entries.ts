// Threads and helper processes. Each has an entry named `…Main.ts`, which the build finds by that name.
import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Tests and the checkout's tools run the source itself. */
const FROM_SOURCE = import.meta.url.endsWith('.ts');

/** The build puts every entry beside this code. */
function urlOf(entry: string): URL {
  return new URL(FROM_SOURCE ? entry : entry.replace(/^.*\/(.*)\.ts$/, '$1.js'), import.meta.url);
}

/** `entry` is a path from this folder, such as `leader/threadMain.ts`. */
export function startThread(entry: string, options: WorkerOptions = {}): Worker {
  if (!FROM_SOURCE) return new Worker(urlOf(entry), options);
  // Node 20 does not apply `--import tsx` to a thread.
  const load = `import { register } from 'tsx/esm/api'; register(); await import(${JSON.stringify(urlOf(entry))});`;
  return new Worker(load, { ...options, eval: true, execArgv: ['--input-type=module'] });
}

export function startProcess(
  entry: string,
  { execArgv = [], ...options }: ForkOptions,
): ChildProcess {
  return fork(urlOf(entry), {
    ...options,
    ...(FROM_SOURCE
      ? { cwd: import.meta.dirname, execArgv: [...execArgv, '--import', 'tsx'] }
      : { execArgv }),
  });
}
