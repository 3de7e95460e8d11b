import { describe, onTestFinished } from 'vitest';

import { createPostgres } from './databases.ts';
import { scratchFolder } from './scratch.ts';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function emptyPostgres() {
  const { address, drop } = await createPostgres();
  onTestFinished(drop);
  return address;
}

export function onPostgres(suite) {
  describe.skipIf(!TEST_DATABASE_URL)('on PostgreSQL (needs TEST_DATABASE_URL)', () =>
    suite(emptyPostgres),
  );
}

/** Runs a suite on each database. It is given a function that makes an empty store's address. */
export function onEachStore(suite) {
  describe('on SQLite', () => suite(async () => ({ folder: scratchFolder() })));
  onPostgres(suite);
}
