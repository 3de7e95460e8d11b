import type { RawBuilder } from 'kysely';

import type { Db } from './tables.ts';

export interface Lock {
  lost: AbortSignal;
  release(): void | Promise<void>;
}

export type Dialect = 'sqlite' | 'postgres';

export interface Store {
  db: Db;
  dialect: Dialect;
  /** `column in (values)` with the list as one parameter, so that one statement serves any length. */
  isAmong(column: string, values: readonly (string | number)[]): RawBuilder<boolean>;
  migrate(): Promise<void>;
  /** A commit survives a kill. After this, or the next `scrub`, it survives a power cut too. */
  flush(): Promise<void>;
  /** The right to ingest and alert, or undefined while another server has it. */
  tryLock(): Promise<Lock | undefined>;
  /** Removes erased data from the files too, as far as the database allows. */
  scrub(): Promise<void>;
}

const PROMPT_MS = 2000;

/** For a reply that must not wait as long as a query may: it rejects after 2 s. */
export function promptly<T>(query: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The database does not answer')), PROMPT_MS);
    void query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
