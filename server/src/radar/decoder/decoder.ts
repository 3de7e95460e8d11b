import type { ChildProcess } from 'node:child_process';
import type { Socket } from 'node:net';

import pLimit from 'p-limit';

import { startProcess } from '../../entries.ts';
import type { Jobs } from '../formats/jobs.ts';
import { DECODER_LIMITS, type DecoderLimits } from '../limits.ts';
import type { Reply, Request } from './decoderMain.ts';

interface Running {
  child: ChildProcess;
  /** Resolves when the process has gone: to what its guard says, if that ended it. */
  ended: Promise<{ byGuard: boolean; cause: string }>;
}

function start(limits: DecoderLimits): Running {
  const child = startProcess('radar/decoder/decoderMain.ts', {
    // Left alone, V8 and glibc let garbage pile up in proportion to the machine's memory.
    execArgv: ['--max-semi-space-size=1', '--max-old-space-size=128'],
    env: {
      LIMITS: JSON.stringify(limits),
      MALLOC_ARENA_MAX: '1',
      MALLOC_MMAP_THRESHOLD_: '131072',
    },
    stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'ipc'],
    serialization: 'advanced',
  });
  let lastWords = '';
  child.stdio[3]?.on('data', (chunk) => (lastWords += chunk));
  const ended: Running['ended'] = new Promise((resolve) => {
    const end = (cause: string): void =>
      resolve({ byGuard: lastWords !== '', cause: lastWords || cause });
    child.on('error', ({ message }) => end(`its decoder could not run (${message})`));
    child.on('close', (code, signal) =>
      // That is how V8 ends when its heap is full.
      end(
        signal === 'SIGABRT'
          ? 'it needs more than the decoder’s heap'
          : `it ended its decoder (${signal ?? code})`,
      ),
    );
  });
  return { child, ended };
}

/** Undefined if the process ends first. */
function replyOf(child: ChildProcess): Promise<Reply | undefined> {
  return new Promise((resolve) => {
    const settle = (reply?: Reply): void => {
      child.off('message', settle).off('close', gone).off('error', gone);
      resolve(reply);
    };
    const gone = (): void => settle();
    child.on('message', settle).on('close', gone).on('error', gone);
  });
}

/** An idle decoder keeps no program from ending, and ends with it. */
function hold(child: ChildProcess, held: boolean): void {
  for (const handle of [child, child.channel, child.stdio[3] as Socket | null])
    handle?.[held ? 'ref' : 'unref']();
}

/**
 * Reads and writes radar files in a process of its own, one at a time, so that a file that hangs
 * a library or eats memory costs only itself. A thread would not do: its limits leave out array
 * buffers and WebAssembly's memory, and one large allocation in it aborts the whole program.
 */
export class Decoder {
  private running: Running | undefined;
  private readonly inTurn = pLimit(1);

  constructor(private readonly limits = DECODER_LIMITS) {}

  /** Starts the process now, so that the next file does not wait for it. */
  warm(): Running {
    if (this.running) return this.running;
    const running = (this.running = start(this.limits));
    void running.ended.then(() => this.running === running && (this.running = undefined));
    hold(running.child, false);
    return running;
  }

  /** Rejects with the cause, in words that follow the file's name. */
  run<Name extends keyof Jobs>(
    name: Name,
    ...args: Parameters<Jobs[Name]>
  ): Promise<Awaited<ReturnType<Jobs[Name]>>> {
    return this.inTurn(async () => {
      const reply = await this.ask({ name, args });
      if ('fault' in reply) throw new Error(reply.fault);
      return reply.result as never;
    });
  }

  private async ask(request: Request, isRepeat = false): Promise<Reply> {
    const { child, ended } = this.warm();
    hold(child, true);
    child.send(request, () => undefined);
    const reply = await replyOf(child);
    if (!reply) {
      const { byGuard, cause } = await ended;
      // Something else may have killed it, and the file be sound.
      return byGuard || isRepeat ? { fault: cause, spent: true } : this.ask(request, true);
    }
    hold(child, false);
    if (reply.spent) {
      child.kill('SIGKILL');
      this.running = undefined;
      this.warm();
    }
    return reply;
  }
}
