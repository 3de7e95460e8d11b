import type { Db } from './tables.ts';

export interface Lock {
  lost: AbortSignal;
  release(): void | Promise<void>;
}

export type Dialect = 'sqlite' | 'postgres';

export interface Store {
  db: Db;
  dialect: Dialect;
  migrate(): Promise<void>;
  /** A transaction that survives a kill, but may wait for the next `scrub` to survive a power cut. */
  writeInBulk<T>(work: (trx: Db) => Promise<T>): Promise<T>;
  /** The right to ingest and alert, or undefined while another server has it. */
  tryLock(): Promise<Lock | undefined>;
  /** Removes erased data from the files too, as far as the database allows. */
  scrub(): Promise<void>;
}
