import { expect } from 'vitest';

/** A clock that moves only when told. `loops` is how many sleepers there are when all is idle. */
export function manualClock(startMs) {
  let nowMs = startMs;
  const sleepers = new Set();
  return {
    now: () => nowMs,
    sleep: (ms, signal) =>
      new Promise((resolve) => {
        const wake = () => {
          sleepers.delete(sleeper);
          signal.removeEventListener('abort', wake);
          resolve();
        };
        const sleeper = { dueMs: nowMs + ms, wake };
        sleepers.add(sleeper);
        if (signal.aborted) wake();
        else signal.addEventListener('abort', wake);
      }),
    async runTo(endMs, loops) {
      for (;;) {
        await expect
          .poll(() => sleepers.size, { interval: 2, timeout: 100_000 })
          .toBeGreaterThanOrEqual(loops);
        if (nowMs === endMs) return;
        nowMs = Math.min(endMs, ...[...sleepers].map(({ dueMs }) => dueMs));
        for (const sleeper of sleepers) if (sleeper.dueMs <= nowMs) sleeper.wake();
      }
    },
  };
}
