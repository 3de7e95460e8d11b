// Threads and helper processes. Each has an entry named `…Main.ts`, which the build finds by that name.
import { execFileSync, fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { basename, join } from 'node:path';
import { parentPort, Worker, type MessagePort, type WorkerOptions } from 'node:worker_threads';

import { createBirpc, type BirpcReturn } from 'birpc';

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

type Functions = Record<string, (...args: unknown[]) => unknown>;

function callsOver(port: Worker | MessagePort, ours: object): BirpcReturn<Functions, object> {
  return createBirpc<Functions, object>(ours, {
    post: (message) => port.postMessage(message),
    on: (receive) => void port.on('message', receive),
    bind: 'functions',
    timeout: -1,
  });
}

/**
 * The object that a thread gives to `answerCalls`. A call starts the thread if it is not running,
 * so one that dies fails only the calls that it had.
 */
export function callableThread<T extends object>(entry: string, workerData: unknown, host = {}): T {
  let running: Functions | undefined;
  function start(): Functions {
    const worker = startThread(entry, { workerData });
    const calls = callsOver(worker, host);
    let cause = new Error('its thread ended');
    worker.on('error', (error) => (cause = error));
    worker.on('exit', () => {
      running = undefined;
      calls.$close(cause);
    });
    return calls;
  }
  const method =
    (name: string) =>
    (...args: unknown[]) =>
      (running ??= start())[name]!(...args);
  return new Proxy({} as T, { get: (_, name: string) => method(name) });
}

/** In a thread's entry: serves the object's methods, and gives the host's. */
export function answerCalls<Host>(ours: object): Host {
  return callsOver(parentPort!, ours) as Host;
}
