import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { alertDetailSchema, HOUR_MS, offsetByKm } from '@storm-alert/domain';
import Database from 'better-sqlite3';
import { Migrator, sql } from 'kysely';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { firstRelease } from '../../src/store/migrations/001-first-release.ts';
import { erasableAlerts } from '../../src/store/migrations/002-erasable-alerts.ts';
import { openStore } from '../../src/store/openStore.ts';
import { openPostgres } from '../../src/store/postgres.ts';
import { purge } from '../../src/store/purge.ts';
import { DATABASE_FILE } from '../../src/store/sqlite.ts';
import { clientOf, frameTileUrl, getJson } from '../support/client.ts';
import { serveHere } from '../support/inProcess.ts';
import { scratchFolder } from '../support/scratch.ts';
import { onEachStore } from '../support/stores.ts';
import { tracesOf } from '../support/traces.ts';

const TABLES = ['runs', 'parts', 'notes', 'devices', 'targets', 'alerts', 'alertCells'];
const OWNER = {
  id: '5f0c2f0e-6f0b-4b53-9a55-0d6c8a1f7e21',
  secret: 'fixture-secret-of-at-least-32-characters',
};
const stormAt = (minutes, peakDbz) => [
  { ...offsetByKm(TURIN, -20 + 0.6 * minutes, 0), radiusKm: 5, peakDbz },
];

const MIGRATIONS = { 0.1: { '001-first-release': firstRelease('postgres') } };
MIGRATIONS[0.2] = { ...MIGRATIONS[0.1], '002-erasable-alerts': erasableAlerts('postgres') };

/**
 * Puts a fixture, after a change, into an empty store, and gives its rows. It is a database as that
 * release's server left it, and is never regenerated. PostgreSQL gets its rows in that release's tables.
 */
async function putRelease(release, { folder = scratchFolder(), databaseUrl }, change = '') {
  const path = join(folder, DATABASE_FILE);
  const packed = readFileSync(join(import.meta.dirname, `../fixtures/release-${release}.db.gz`));
  writeFileSync(path, gunzipSync(packed));
  const file = new Database(path).exec(change);
  const rows = Object.fromEntries(
    TABLES.map((table) => [table, file.prepare(`select * from ${table}`).all()]),
  );
  file.close();
  if (!databaseUrl) return rows;

  const { db } = openPostgres(databaseUrl);
  const getMigrations = async () => MIGRATIONS[release];
  await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  for (const table of TABLES.filter((name) => rows[name].length > 0))
    await db.insertInto(table).values(rows[table]).execute();
  for (const table of ['runs', 'alerts'])
    await sql`select setval(pg_get_serial_sequence(${table}, 'serial'), max(serial))
      from ${sql.table(table)}`.execute(db);
  await sql`analyze`.execute(db);
  await db.destroy();
  return rows;
}

onEachStore((emptyStore) => {
  async function serveRelease(release, change) {
    const address = await emptyStore();
    const rows = await putRelease(release, address, change);
    const server = await serveHere({ address, wallNow: () => rows.devices[0].heardMs });
    return { rows, server, device: clientOf(server, OWNER) };
  }

  it('opens release 0.1’s database whole, and carries on from it', async () => {
    const { rows, server, device } = await serveRelease('0.1');
    const all = (table) => server.db.selectFrom(table).selectAll().execute();
    expect(await all('devices')).toMatchObject(rows.devices);
    for (const table of ['targets', 'alerts']) {
      const kept = rows[table].map(({ serial: _, reportedMs: __, ...row }) => row);
      expect(await all(table)).toEqual(
        expect.arrayContaining(kept.map((row) => expect.objectContaining(row))),
      );
    }

    const { frames } = await getJson(`${server.url}/frames`);
    expect([
      frames.length,
      (await fetch(server.url + frameTileUrl(frames[0].tileUrlTemplate))).status,
    ]).toEqual([14, 200]);
    const alerts = await device.alerts();
    expect(alerts).toMatchObject([
      { placeName: 'Casa', intensity: 3, delivery: 'voice', quiet: false, outcome: 'recorded' },
      { target: 'current', delivery: 'silent', quiet: true },
    ]);
    expect((await device.call('GET', `/alerts/${alerts[0].id}`)).body).toMatchObject({
      place: TURIN,
      cell: { id: alerts[0].cellId },
    });

    await server.publish(10, stormAt(10, 50));
    expect(server.pushesTo(device)).toEqual([]);
    await server.publish(15, stormAt(15, 60));
    expect(server.pushesTo(device)).toMatchObject([
      { alert: { intensity: 4, cellId: alerts[0].cellId } },
    ]);
  });

  it('opens release 0.2’s database whole, sends what waited in it, and repeats nothing', async () => {
    const { rows, server, device } = await serveRelease('0.2');
    await server.allSent();
    const all = (table) => server.db.selectFrom(table).selectAll().execute();
    const expected = {
      devices: rows.devices.map(({ quietChannel: _, ...row }) => row),
      targets: rows.targets,
      alertCells: rows.alertCells,
      alerts: rows.alerts.map((row) => ({
        ...row,
        said: null,
        ...(row.outcome === 'waiting' && { outcome: 'recorded', platform: null }),
      })),
    };
    for (const [table, kept] of Object.entries(expected))
      expect(new Set(await all(table))).toEqual(new Set(kept));
    expect((await getJson(`${server.url}/frames`)).frames).toHaveLength(14);

    const [{ id, cellId }] = await device.alerts();
    const detail = alertDetailSchema.parse((await device.call('GET', `/alerts/${id}`)).body);
    expect(detail).toMatchObject({ placeName: 'Casa', place: TURIN, cell: { id: cellId } });
    expect(detail.said).toBeUndefined();

    await server.publish(10, stormAt(10, 50));
    expect(await all('alerts')).toHaveLength(rows.alerts.length);
    expect(server.pushesTo({ token: 'still-waiting' })).toMatchObject([
      { title: 'Farm', body: expect.stringContaining('Work'), alert: { delivery: 'sound' } },
    ]);
    await server.publish(15, stormAt(15, 60));
    expect(server.pushesTo(device)).toMatchObject([{ alert: { intensity: 4, cellId } }]);
  });

  it.each([
    ['was switched off', 'delete from targets where name is null'],
    ['has moved on', 'update targets set lat = 45.3 where name is null'],
  ])('erases from its rows a deleted place, and a position that %s', async (_, change) => {
    const [place, position, freed] = [{ lat: 45.0123456 }, { lat: 45.0654321 }, 'Via Segreta'];
    const { server, device } = await serveRelease(
      '0.1',
      `
      update alerts set lat = iif(placeName is null, ${position.lat}, ${place.lat});
      delete from targets where name is not null; ${change};
      insert into notes values ('old', '${freed.repeat(50_000)}'); delete from notes where name = 'old'`,
    );
    for (const secret of [place, position, 'Casa', freed])
      await expect.poll(() => tracesOf(server, secret)).toEqual([]);
    expect(await device.alerts()).toMatchObject([
      { target: 'place', intensity: 3, erased: true },
      { target: 'current', intensity: 3, erased: true },
    ]);
  });

  it('erases a live server’s old positions by the time of their report', async () => {
    const address = await emptyStore();
    const rows = await putRelease(
      '0.1',
      address,
      `insert into notes values ('served live', 'true')`,
    );
    const { reportedMs } = rows.targets.find(({ name }) => name === null);
    const { db } = await openStore(address);
    const located = async (hours) => {
      await purge(db, reportedMs + hours * HOUR_MS);
      const alerts = await db.selectFrom('alerts').select('lat').orderBy('serial').execute();
      return alerts.map(({ lat }) => lat !== null);
    };
    const found = [await located(1.9), await located(2.1), await located(170)];
    await db.destroy();
    expect(found).toEqual([[true, true], [true, false], []]);
  });
});

it('refuses a database that a newer release wrote', async () => {
  const address = { folder: scratchFolder() };
  const { db } = await openStore(address);
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(db);
  await db.destroy();
  await expect(openStore(address)).rejects.toThrow('written by a newer release');
});
