// Ends the decoder's process when a job takes too long or too much memory, of whatever kind.
import { writeSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

import type { DecoderLimits } from '../limits.ts';

export interface GuardData {
  /** Counts up as each job starts and as it ends, so it is odd during one. */
  turn: Int32Array;
  limits: DecoderLimits;
}

const LOOK_EVERY_MS = 10;
const LAST_WORDS_FD = 3;

const { turn, limits } = workerData as GuardData;

function end(cause: string): void {
  try {
    writeSync(LAST_WORDS_FD, cause);
  } finally {
    process.kill(process.pid, 'SIGKILL');
  }
}

parentPort!.postMessage('guarding');
for (;;) {
  const now = Atomics.load(turn, 0);
  const lookMs = now % 2 === 1 ? LOOK_EVERY_MS : Infinity;
  // Looks are counted, not timed, so that a machine that was paused loses no file by it.
  for (let looks = 1; Atomics.wait(turn, 0, now, lookMs) === 'timed-out'; looks++) {
    if (process.memoryUsage.rss() > limits.memoryMb * 2 ** 20)
      end(`it needs more than the limit of ${limits.memoryMb} MB of memory`);
    if (looks * LOOK_EVERY_MS > limits.seconds * 1000)
      end(`it needs more than the limit of ${limits.seconds} s to read`);
  }
}
