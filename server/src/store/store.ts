import type { Db } from './tables.ts';

export interface Lock {
  lost: AbortSignal;
  release(): void | Promise<void>;
}

export interface Store {
  db: Db;
  /** The right to ingest and alert, or undefined while another server has it. */
  tryLock(): Promise<Lock | undefined>;
}

export type Dialect = 'sqlite' | 'postgres';
