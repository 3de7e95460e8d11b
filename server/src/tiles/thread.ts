import { MessageChannel, type MessagePort, type Worker } from 'node:worker_threads';

import { startThread } from '../entries.ts';
import type { Subject } from './paint.ts';

export interface PaintJob {
  stored: Uint8Array;
  subject: Subject;
  answer: MessagePort;
}

/** Without a limit V8 lets garbage pile up in proportion to the machine's memory. */
const HEAP = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 };

/** Paints on a thread of its own, which starts with the first job and again after a fault. */
export class PaintThread {
  private running: { worker: Worker; fault?: Error } | undefined;

  paint(stored: Uint8Array, subject: Subject): Promise<Uint8Array> {
    const running = (this.running ??= this.start());
    const { port1: heard, port2: answer } = new MessageChannel();
    return new Promise((resolve, reject) => {
      const fail = (): void => reject(running.fault ?? new Error('The painting thread ended'));
      running.worker.once('exit', fail);
      heard.once('message', (bytes: Uint8Array) => {
        running.worker.off('exit', fail);
        heard.close();
        resolve(bytes);
      });
      running.worker.postMessage({ stored, subject, answer } satisfies PaintJob, [answer]);
    });
  }

  async stop(): Promise<void> {
    await this.running?.worker.terminate();
  }

  private start(): NonNullable<PaintThread['running']> {
    const worker = startThread('tiles/paintMain.ts', { resourceLimits: HEAP });
    const running: PaintThread['running'] = { worker };
    worker.on('error', (fault) => (running.fault = fault));
    worker.on('exit', () => (this.running = undefined));
    // Jobs that were waiting at a stop start it again, and must not keep the process alive.
    worker.unref();
    return running;
  }
}
