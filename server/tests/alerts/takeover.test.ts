import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { openStore } from '../../src/store/openStore.ts';
import { openPostgres } from '../../src/store/postgres.ts';
import { deviceWith } from '../support/client.ts';
import { storeCrowd } from '../support/crowd.ts';
import { serveHere } from '../support/inProcess.ts';
import { onEachStore, onPostgres } from '../support/stores.ts';
import { serveWithPush } from '../support/withPush.ts';

const STORM = [{ ...TURIN, radiusKm: 5, peakDbz: 50 }];

onEachStore((emptyStore) => {
  it('repeats after a kill only the push that had no answer, over TLS', async () => {
    const first = await serveWithPush({ address: await emptyStore() });
    const apple = first.services.ios;
    const tokens = await storeCrowd(first.db, 600, TURIN);
    let count = 0;
    apple.answer = () => (count++ === 50 ? 'hang' : undefined);
    await first.publish(0, STORM, { sent: false });
    await expect.poll(first.waiting).toHaveLength(1);
    await first.kill();

    await (await serveWithPush(first)).allSent();
    expect(apple.accepted.map(({ token }) => token).sort()).toEqual(tokens);
    expect(apple.seen.slice(tokens.length)).toMatchObject([
      { token: apple.seen[50].token, collapseId: apple.seen[50].collapseId },
    ]);
  });
});

onPostgres((emptyStore) => {
  it('frees the rows of a server that stalls inside a transaction', async () => {
    const server = await serveHere({ address: await emptyStore() });
    const device = await deviceWith(server, [TURIN]);
    const stalled = openPostgres(server.address.databaseUrl, 500);
    const trx = await stalled.db.startTransaction().execute();
    await sql`lock table runs, alerts`.execute(trx);

    await server.publish(0, STORM);
    expect([server.pushesTo(device).length, server.log.warnings]).toEqual([1, []]);
    await expect(trx.commit().execute()).rejects.toThrow();
  });

  it('reports no old fault on /health once another server leads', async () => {
    const old = await serveHere({ address: await emptyStore() });
    await deviceWith(old, [TURIN]);
    await old.publish(0, []);
    const status = async () => (await fetch(`${old.url}/health`)).status;
    const tables = ['runs', 'alerts'].map(sql.table);
    for (const table of tables)
      await sql`alter table ${table} add constraint refuse check (false) not valid`.execute(old.db);
    await old.publish(5, STORM);
    expect(await status()).toBe(503);

    for (const table of tables)
      await sql`alter table ${table} drop constraint refuse`.execute(old.db);
    // As the database ends the lock's session after a stall, and another server takes the lock.
    await sql`select pg_terminate_backend(pid) from pg_locks where locktype = 'advisory'
      and database = (select oid from pg_database where datname = current_database())`.execute(
      old.db,
    );
    const next = await openStore(old.address);
    let lock;
    await expect.poll(async () => (lock = await next.tryLock())).toBeDefined();
    onTestFinished(() => Promise.all([lock.release(), next.db.destroy()]));
    await expect.poll(status).toBe(200);
  });
});
