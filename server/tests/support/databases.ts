import { randomUUID } from 'node:crypto';

import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the server at TEST_DATABASE_URL. */
export async function createPostgres() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return {
    address: { databaseUrl: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** The command's arguments and settings for a store. */
export const commandFor = ({ folder, databaseUrl }) => ({
  args: folder ? ['--data', folder] : [],
  env: { DATABASE_URL: databaseUrl },
});
