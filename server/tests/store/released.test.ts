import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { frameTileUrl, offsetByKm } from '@storm-alert/domain';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { openStore } from '../../src/store/openStore.ts';
import { DATABASE_FILE } from '../../src/store/sqlite.ts';
import { clientOf, getJson } from '../support/client.ts';
import { serveHere } from '../support/inProcess.ts';
import { scratchFolder } from '../support/scratch.ts';

const stormAt = (minutes, peakDbz) => [
  { ...offsetByKm(TURIN, -20 + 0.6 * minutes, 0), radiusKm: 5, peakDbz },
];

// The fixture is a database as that release left it, and is never regenerated.
it('opens release 0.1’s database whole, and carries on from it', async () => {
  const folder = scratchFolder();
  writeFileSync(
    join(folder, DATABASE_FILE),
    gunzipSync(readFileSync(join(import.meta.dirname, '../fixtures/release-0.1.db.gz'))),
  );
  const server = await serveHere({ address: { folder } });
  const device = clientOf(server, {
    id: '5f0c2f0e-6f0b-4b53-9a55-0d6c8a1f7e21',
    secret: 'fixture-secret-of-at-least-32-characters',
  });

  const { frames } = await getJson(`${server.url}/frames`);
  expect([
    frames.length,
    (await fetch(server.url + frameTileUrl(frames[0].tileUrlTemplate))).status,
  ]).toEqual([14, 200]);
  const alerts = await device.alerts();
  expect(alerts).toMatchObject([
    { placeName: 'Casa', intensity: 3, delivery: 'voice' },
    { target: 'current', delivery: 'silent' },
  ]);
  expect((await device.call('GET', `/alerts/${alerts[0].id}`)).body).toMatchObject({
    place: TURIN,
    cell: { id: alerts[0].cellId },
  });

  await server.publish(10, stormAt(10, 50));
  expect(server.pushesTo(device)).toEqual([]);
  await server.publish(15, stormAt(15, 60));
  expect(server.pushesTo(device)).toMatchObject(
    Array(2).fill({ title: 'Temporale molto forte', alert: { cellId: alerts[0].cellId } }),
  );
});

it('refuses a database that a newer release wrote', async () => {
  const address = { folder: scratchFolder() };
  const { db } = await openStore(address);
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(db);
  await db.destroy();
  await expect(openStore(address)).rejects.toThrow('written by a newer release');
});
