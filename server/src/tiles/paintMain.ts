// The painting thread's entry. Each job comes with a port for its answer.
import { parentPort } from 'node:worker_threads';

import { paint } from './paint.ts';
import type { PaintJob } from './thread.ts';

parentPort!.on('message', async ({ stored, subject, answer }: PaintJob) =>
  answer.postMessage(await paint(stored, subject)),
);
