import { execFileSync } from 'node:child_process';

import { sql } from 'kysely';

function bytesOf(secret) {
  const bytes = Buffer.alloc(8);
  if (typeof secret === 'string') return Buffer.from(secret);
  bytes.writeDoubleBE(secret.lat);
  return bytes;
}

/** Where a text or a spot's latitude is found: in which tables, and whether in SQLite's files. */
export async function tracesOf({ db, address: { folder } }, secret) {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  const found = [];
  for (const table of folder ? tables : [...tables, 'pg_stats']) {
    const { rows } = await sql`select * from ${sql.table(table)}`.execute(db);
    if (JSON.stringify(rows).includes(secret.lat ?? secret)) found.push(table);
  }
  // Closing the file in this process would drop the locks that SQLite holds on it.
  const files = () => execFileSync('sh', ['-c', 'cat "$0"/*.db*', folder], { maxBuffer: 2 ** 30 });
  return folder && files().includes(bytesOf(secret)) ? [...found, 'files'] : found;
}
