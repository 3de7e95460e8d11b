import { setImmediate } from 'node:timers/promises';

let last: Promise<void> = Promise.resolve();

/** Long jobs wait here between their steps. One goes on at a time, and requests are served in between. */
export function nextTurn(): Promise<void> {
  return (last = last.then(() => setImmediate()));
}
