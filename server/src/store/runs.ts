import { partsOf, type Publication, type Run } from '../ingest/run.ts';
import type { Db } from './tables.ts';

export async function loadRunsAfter(
  db: Db,
  after: number,
): Promise<{ serial: number; run: Run }[]> {
  const rows = await db
    .selectFrom('runs')
    .selectAll()
    .where('serial', '>', after)
    .orderBy('serial')
    .execute();
  return rows.map(({ serial, json }) => ({ serial, run: JSON.parse(json) as Run }));
}

export async function loadPart(db: Db, key: string): Promise<Uint8Array | undefined> {
  return (await db.selectFrom('parts').select('bytes').where('key', '=', key).executeTakeFirst())
    ?.bytes;
}

/** Stores a run whole, keeps the one before it, and drops the rest. Resolves to its serial. */
export function saveRun(db: Db, { run, parts }: Publication): Promise<number> {
  return db.transaction().execute(async (trx) => {
    const previous = (await loadRunsAfter(trx, 0)).at(-1);
    await trx
      .deleteFrom('runs')
      .where('serial', '<', previous?.serial ?? 0)
      .execute();
    await trx
      .deleteFrom('parts')
      .where('key', 'not in', [...partsOf(run), ...(previous ? partsOf(previous.run) : [])])
      .execute();
    const stored = new Set(
      (await trx.selectFrom('parts').select('key').execute()).map(({ key }) => key),
    );
    for (const [key, bytes] of parts) {
      if (!stored.has(key))
        await trx
          .insertInto('parts')
          .values({ key, bytes: Buffer.from(bytes) })
          .execute();
    }
    return (
      await trx
        .insertInto('runs')
        .values({ json: JSON.stringify(run) })
        .returning('serial')
        .executeTakeFirstOrThrow()
    ).serial;
  });
}
