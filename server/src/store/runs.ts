import type { Db } from './tables.ts';

/** Oldest first. The JSON is the reader's to validate. */
export function loadRunsAfter(db: Db, after: number): Promise<{ serial: number; json: string }[]> {
  return db.selectFrom('runs').selectAll().where('serial', '>', after).orderBy('serial').execute();
}

export async function loadPart(db: Db, key: string): Promise<Uint8Array | undefined> {
  return (await db.selectFrom('parts').select('bytes').where('key', '=', key).executeTakeFirst())
    ?.bytes;
}

export function loadParts(db: Db): Promise<{ key: string; bytes: Uint8Array }[]> {
  return db.selectFrom('parts').selectAll().execute();
}

export async function deletePart(db: Db, key: string): Promise<void> {
  await db.deleteFrom('parts').where('key', '=', key).execute();
}

/**
 * Stores a run whole, keeps the one before it, and drops the rest. Resolves to its serial.
 * `keysIn` names the parts that a stored run needs.
 */
export function saveRun(
  db: Db,
  json: string,
  parts: ReadonlyMap<string, Uint8Array>,
  keysIn: (json: string) => string[],
): Promise<number> {
  return db.transaction().execute(async (trx) => {
    const previous = (await loadRunsAfter(trx, 0)).at(-1);
    await trx
      .deleteFrom('runs')
      .where('serial', '<', previous?.serial ?? 0)
      .execute();
    await trx
      .deleteFrom('parts')
      .where('key', 'not in', [...parts.keys(), ...(previous ? keysIn(previous.json) : [])])
      .execute();
    const stored = await trx.selectFrom('parts').select('key').execute();
    const fresh = [...parts].filter(([key]) => !stored.some((part) => part.key === key));
    if (fresh.length > 0)
      await trx
        .insertInto('parts')
        .values(fresh.map(([key, bytes]) => ({ key, bytes: Buffer.from(bytes) })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return (
      await trx.insertInto('runs').values({ json }).returning('serial').executeTakeFirstOrThrow()
    ).serial;
  });
}
