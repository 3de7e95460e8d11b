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
