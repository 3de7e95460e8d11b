import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { describe, onTestFinished } from 'vitest';

import { scratchFolder } from './scratch.ts';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function emptyPostgres() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return { databaseUrl: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href };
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

/** The command's arguments and settings for a store. */
export const commandFor = ({ folder, databaseUrl }) => ({
  args: folder ? ['--data', folder] : [],
  env: { DATABASE_URL: databaseUrl },
});
