/** One plain line for each event. Coordinates, secrets and tokens never go in. */
export interface Log {
  info(line: string): void;
  warn(line: string): void;
}
