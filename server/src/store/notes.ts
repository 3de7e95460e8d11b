import type { Db } from './tables.ts';

export async function saveNote(db: Db, name: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  await db
    .insertInto('notes')
    .values({ name, json })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ json }).where('notes.json', '<>', json),
    )
    .execute();
}

export async function loadNote<T>(db: Db, name: string): Promise<T | undefined> {
  const row = await db
    .selectFrom('notes')
    .select('json')
    .where('name', '=', name)
    .executeTakeFirst();
  return row && (JSON.parse(row.json) as T);
}
