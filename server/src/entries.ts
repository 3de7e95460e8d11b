// Threads and helper processes. Each has an entry named `…Main.ts`, which the build finds by that name.
import { execFileSync, fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { basename, join } from 'node:path';
import { parentPort, Worker, type MessagePort, type WorkerOptions } from 'node:worker_threads';

import { createBirpc, type BirpcReturn } from 'birpc';

import { messageOf } from './log.ts';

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
export function builtPathOf(entry: string): string {
  folder ??= import.meta.url.endsWith('.ts') ? buildOfSource() : import.meta.dirname;
  return join(folder, `${basename(entry, '.ts')}.js`);
}

/** `entry` is a path from this folder, such as `leader/threadMain.ts`. */
export function startThread(entry: string, options: WorkerOptions = {}): Worker {
  return new Worker(builtPathOf(entry), { execArgv: [], ...options });
}

export function startProcess(entry: string, options: ForkOptions): ChildProcess {
  return fork(builtPathOf(entry), { execArgv: [], ...options });
}

type Functions = Record<string, (...args: unknown[]) => unknown>;

function callsOver(port: Worker | MessagePort, ours: object): BirpcReturn<Functions, object> {
  // The calls of one turn travel together, since waking a thread costs more than a call.
  const outbox: unknown[] = [];
  return createBirpc<Functions, object>(ours, {
    post(message: { e?: unknown }) {
      // The databases' own errors would arrive without their message.
      message.e &&= new Error(messageOf(message.e));
      if (outbox.push(message) === 1) setImmediate(() => port.postMessage(outbox.splice(0)));
    },
    on: (receive) =>
      void port.on('message', (batch: unknown[]) => batch.forEach((one) => receive(one))),
    bind: 'functions',
    timeout: -1,
  });
}

/**
 * The object that a thread gives to `answerCalls`. A call starts the thread if it is not running,
 * so one that dies fails only the calls that it had.
 */
export function callableThread<T extends object>(
  entry: string,
  options: WorkerOptions,
  host = {},
): T & { terminate(): Promise<unknown> } {
  let running: { worker: Worker; calls: Functions } | undefined;
  let terminated = false;
  function start(): NonNullable<typeof running> {
    if (terminated) throw new Error('The server is stopping');
    const worker = startThread(entry, options);
    const calls = callsOver(worker, host);
    let cause = new Error('its thread ended');
    worker.on('error', (error) => (cause = error));
    worker.on('exit', () => {
      running = undefined;
      calls.$close(cause);
    });
    return { worker, calls };
  }
  async function call(name: string, ...args: unknown[]): Promise<unknown> {
    if (name !== 'terminate') return (running ??= start()).calls[name]!(...args);
    terminated = true;
    return running?.worker.terminate();
  }
  return new Proxy({} as never, { get: (_, name: string) => call.bind(null, name) });
}

/** In a thread's entry: serves the object's methods, and gives the host's. */
export function answerCalls<Host>(ours: object): Host {
  return callsOver(parentPort!, ours) as Host;
}
