import { toIso } from '@storm-alert/domain';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { saveNote } from '../../src/store/notes.ts';
import { openStore } from '../../src/store/openStore.ts';
import { openPostgres } from '../../src/store/postgres.ts';
import { deviceWith, getJson } from '../support/client.ts';
import { storeCrowd } from '../support/crowd.ts';
import { START_MS } from '../support/inProcess.ts';
import { relayTo } from '../support/loopback.ts';
import { onEachStore, onPostgres } from '../support/stores.ts';
import { serveWithPush } from '../support/withPush.ts';

const STORM = [{ ...TURIN, radiusKm: 5, peakDbz: 50 }];

onEachStore((emptyStore) => {
  it('repeats a check that failed half way, without waiting for the next frame', async () => {
    const server = await serveWithPush({ address: await emptyStore() });
    const tokens = await storeCrowd(server.db, 1600, TURIN);
    const [refuse, allow] = server.address.folder
      ? [
          `create trigger refuse before insert on alerts when new."deviceId" > '8'
            begin select raise(fail, 'locked'); end`,
          'drop trigger refuse',
        ]
      : [
          `alter table alerts add constraint locked check ("deviceId" < '8')`,
          'alter table alerts drop constraint locked',
        ];
    await sql.raw(refuse).execute(server.db);
    await server.publish(0, STORM);
    expect(server.told().length).toSatisfy((count) => count > 0 && count < tokens.length);
    expect((await server.health()).storeError).toContain('locked');

    await sql.raw(allow).execute(server.db);
    await expect.poll(server.told).toEqual(tokens);
    await expect.poll(server.health).toMatchObject({ status: 200 });
  });
});

it('serves the radar while SQLite is locked, and takes a change as soon as it is free', async () => {
  const server = await serveWithPush();
  const device = await deviceWith(server, []);
  await server.publish(0, STORM);
  const lock = await server.db.startTransaction().execute();
  const saving = device.putPlace(TURIN);
  for (let i = 0; i < 10; i++) expect((await getJson(`${server.url}/cells`)).cells).toHaveLength(1);
  await lock.rollback().execute();
  expect((await saving).status).toBe(200);
});

onPostgres((emptyStore) => {
  it('drops connections that have gone silent, as in a failover, and frees their lock', async () => {
    const relay = await relayTo((await emptyStore()).databaseUrl);
    const { db, tryLock } = openPostgres(relay.url, 500);
    onTestFinished(() => db.destroy());
    const ask = () => sql`select 1`.execute(db);
    const lock = await tryLock();
    await Promise.all(Array.from(Array(5), ask));

    relay.silence();
    const caught = await Promise.allSettled([ask(), db.transaction().execute(ask)]);
    expect(caught).toMatchObject(Array(2).fill({ status: 'rejected' }));
    await Promise.all(Array.from(Array(5), ask));
    let next;
    await expect.poll(async () => (next = await tryLock())).toBeDefined();
    expect(lock.lost.aborted).toBe(true);
    await Promise.all([lock.release(), next.release()]);
  });

  it('serves the run from memory while the database is down, and alerts once it is back', async () => {
    const address = await emptyStore();
    const { db } = await openStore(address);
    await saveNote(db, 'replay stations', [{ name: 'Turin', observedAt: toIso(START_MS) }]);
    await db.destroy();
    const relay = await relayTo(address.databaseUrl);
    const env = { DATABASE_URL: relay.url };
    const leader = await serveWithPush({ address, env });
    const device = await deviceWith(leader, [TURIN], { minIntensity: 4 });
    await leader.publish(0, STORM);
    const standby = await serveWithPush({ ...leader, env });

    relay.goDown();
    await expect.poll(leader.output).toContain('The ingest stopped');
    for (const { url, health } of [leader, standby]) {
      const { frames } = await getJson(`${url}/frames`);
      expect((await fetch(url + frames.at(-1).smooth.contoursUrl)).status).toBe(200);
      expect((await getJson(`${url}/cells`)).cells).toHaveLength(1);
      expect((await getJson(`${url}/stations`)).stations).toHaveLength(1);
      expect(await health()).toMatchObject({
        status: 503,
        latestFrame: toIso(START_MS),
        storeError: expect.stringContaining('ECONNREFUSED'),
      });
    }

    await standby.kill();
    await relay.comeBack();
    await leader.publish(5, [{ ...STORM[0], peakDbz: 60 }]);
    expect(leader.told()).toEqual([device.token]);
  });
});
