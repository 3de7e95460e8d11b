import { LRUCache } from 'lru-cache';

/** One plain line for each event. Coordinates, secrets and tokens never go in. */
export interface Log {
  info(line: string): void;
  warn(line: string): void;
}

/** What went wrong, in one line. */
export function messageOf(error: unknown): string {
  const message =
    error instanceof Error ? error.message || (error as NodeJS.ErrnoException).code : error;
  return String(message).trim().split('\n')[0]!;
}

/** For work that is tried again and again: the same line is written once a minute at most. */
export function withoutRepeats(write: (line: string) => void): (line: string) => void {
  const written = new LRUCache<string, true>({ max: 100, ttl: 60_000 });
  return (line) => {
    if (written.has(line)) return;
    written.set(line, true);
    write(line);
  };
}
