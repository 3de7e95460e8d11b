import { MINUTE_MS, toIso } from '@storm-alert/domain';
import { expect, it, onTestFinished } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { openStore } from '../../src/store/openStore.ts';
import { deviceWith, getJson } from '../support/client.ts';
import { commandFor } from '../support/databases.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';
import { writeStormFrame } from '../support/radarFiles.ts';
import { scratchFolder } from '../support/scratch.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { onEachStore } from '../support/stores.ts';

const stormOf = (peakDbz) => [{ ...TURIN, radiusKm: 5, peakDbz }];

async function start(address, folder) {
  const { args, env } = commandFor(address);
  const server = await startServerProcess(['--feed', folder, ...args], env);
  onTestFinished(() => server.kill());
  return server;
}

async function rowsIn(address, table) {
  const { db } = await openStore(address);
  return db
    .selectFrom(table)
    .selectAll()
    .execute()
    .finally(() => db.destroy());
}

onEachStore((emptyStore) => {
  it('loses no acknowledged place and stores no alert twice, wherever a kill falls', async () => {
    const [address, folder] = [await emptyStore(), scratchFolder()];
    const acknowledged = [];
    for (const [round, waitMs] of [300, 600, 750, 900, 1200].entries()) {
      const server = await start(address, folder);
      const adding = (async () => {
        for (;;) acknowledged.push(...(await deviceWith(server, [TURIN, TURIN])).placeIds);
      })().catch(() => {});
      await writeStormFrame(folder, START_MS + round * 5 * MINUTE_MS, stormOf(50));
      await new Promise((resolve) => setTimeout(resolve, waitMs));
      await server.kill();
      await adding;
    }

    const server = await start(address, folder);
    await writeStormFrame(folder, START_MS + 25 * MINUTE_MS, stormOf(50));
    await expect.poll(server.output).toContain(`Published ${toIso(START_MS + 25 * MINUTE_MS)}`);
    await expect
      .poll(async () =>
        (await rowsIn(address, 'alerts')).filter(({ outcome }) => outcome === 'waiting'),
      )
      .toEqual([]);
    const places = (await rowsIn(address, 'targets')).map(({ id }) => id).sort();
    expect(acknowledged.length).toBeGreaterThan(0);
    expect(places).toEqual(expect.arrayContaining(acknowledged));
    expect((await rowsIn(address, 'alerts')).map(({ targetId }) => targetId).sort()).toEqual(
      places,
    );
  });

  it.each([
    ['a timely alert again under the same collapse id', 0, 1],
    ['no alert that is too late', 21, 0],
  ])('after a restart, sends %s', async (_, ageMinutes, count) => {
    const first = await serveHere({ address: await emptyStore() });
    const device = await deviceWith(first, [TURIN]);
    await first.publish(0, stormOf(50));
    // As a kill between the sending and the marking leaves it.
    await first.db
      .updateTable('alerts')
      .set({ outcome: 'waiting', platform: 'ios', issuedMs: START_MS - ageMinutes * MINUTE_MS })
      .execute();
    await first.stop();

    const second = await serveHere({ address: first.address });
    await second.allSent();
    const [{ collapseId, alert }] = first.pushesTo(device);
    expect(second.pushesTo(device)).toMatchObject(
      Array(count).fill({ collapseId, alert: { id: alert.id } }),
    );
  });

  it('lets two servers share it: one ingests, both serve, and the other takes over', async () => {
    const [address, folder] = [await emptyStore(), scratchFolder()];
    const leader = await start(address, folder);
    const standby = await start(address, folder);
    const device = await deviceWith(standby, [TURIN]);
    await writeStormFrame(folder, START_MS, stormOf(50));
    await expect.poll(device.alerts).toHaveLength(1);

    const { frames } = await getJson(`${leader.url}/frames`);
    expect((await getJson(`${standby.url}/frames`)).frames).toEqual(frames);
    expect(
      (await fetch(standby.url + frames[0].tileUrlTemplate.replace('{z}/{x}/{y}', '6/33/22')))
        .status,
    ).toBe(200);
    expect([leader, standby].map((server) => server.output().includes('Published'))).toEqual([
      true,
      false,
    ]);

    await leader.kill();
    for (const [minutes, peakDbz] of [
      [5, 50],
      [10, 60],
    ]) {
      await writeStormFrame(folder, START_MS + minutes * MINUTE_MS, stormOf(peakDbz));
      await expect
        .poll(standby.output)
        .toContain(`Published ${toIso(START_MS + minutes * MINUTE_MS)}`);
    }
    expect((await device.alerts()).map(({ intensity }) => intensity)).toEqual([4, 3]);
  });
});
