import { alertDetailSchema, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { deviceWith } from '../support/client.ts';
import { storeCrowd } from '../support/crowd.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';
import { writeStormFrame } from '../support/radarFiles.ts';
import { onEachStore } from '../support/stores.ts';
import { tracesOf } from '../support/traces.ts';
import { serveWithPush } from '../support/withPush.ts';

const spot = (km) => offsetByKm(TURIN, km, km / 7);
const STORM = [{ ...offsetByKm(TURIN, -8, 0), radiusKm: 5, peakDbz: 50 }];

onEachStore((emptyStore) => {
  async function serve() {
    const later = { ms: 0 };
    const server = await serveHere({
      address: await emptyStore(),
      wallNow: () => Date.now() + later.ms,
    });
    const following = async (position) => {
      const device = await deviceWith(server, [], { currentPosEnabled: true });
      await device.call('POST', '/position', position);
      return device;
    };
    const traces = (secret) => expect.poll(() => tracesOf(server, secret));
    return { server, later, following, traces };
  }

  async function expectOnlyLevelAndTime(server, device, { id, issuedAt, target }) {
    const { body } = await device.call('GET', `/alerts/${id}`);
    expect(alertDetailSchema.parse(body)).toMatchObject({
      intensity: 3,
      issuedAt,
      target,
      erased: true,
      place: null,
      cell: null,
    });
    const row = await server.db.selectFrom('alerts').selectAll().where('id', '=', id).execute();
    expect(
      Object.keys(row[0])
        .filter((column) => row[0][column] !== null)
        .sort()
        .join(' '),
    ).toBe(
      'delivery deviceId frameMs id intensity issuedMs outcome quiet radiusKm serial storedMs targetId',
    );
  }

  it('erases a deleted place everywhere, with the spot that it had before a move', async () => {
    const { server, traces } = await serve();
    const [first, second, kept] = [1.1, 4.2, 2.3].map(spot);
    const device = await deviceWith(server, [{ ...first, name: 'Via Segreta 1' }, kept]);
    const [placeId] = device.placeIds;
    await server.publish(0, STORM);
    await device.putPlace({ id: placeId, ...second, name: 'Via Segreta 2' });
    await server.publish(5, STORM);
    const alerts = (await device.alerts()).filter((alert) => alert.placeId === placeId);
    expect(alerts).toHaveLength(2);
    await sql`analyze`.execute(server.db);
    await traces(first).toContain('alerts');

    await device.call('DELETE', `/places/${placeId}`);
    for (const secret of [first, second, 'Via Segreta']) await traces(secret).toEqual([]);
    for (const alert of alerts) await expectOnlyLevelAndTime(server, device, alert);
    await traces(kept).toEqual(expect.arrayContaining(['targets', 'alerts']));
  });

  it('erases every position when the toggle goes off or the device is deleted', async () => {
    const { server, following, traces } = await serve();
    const [alerted, latest, other, kept] = [1.1, 1.2, 1.3, 1.4].map(spot);
    const [off, deleted] = [await following(alerted), await following(other)];
    await following(kept);
    await server.publish(0, STORM);
    await off.call('POST', '/position', latest);
    const [alert] = await off.alerts();

    await off.register({ currentPosEnabled: false });
    await deleted.call('DELETE', '/devices');
    for (const secret of [alerted, latest, other, deleted.id, deleted.token])
      await traces(secret).toEqual([]);
    await expectOnlyLevelAndTime(server, off, alert);
    await traces(kept).toContain('alerts');
  });

  it('erases each position 2 hours after its report, with no radar coming in', async () => {
    const { server, later, following, traces } = await serve();
    const [first, second] = [1.1, 1.2].map(spot);
    const device = await following(first);
    later.ms = 50 * MINUTE_MS;
    await server.publish(0, STORM);
    const [alert] = await device.alerts();
    await device.call('POST', '/position', second);

    later.ms = 121 * MINUTE_MS;
    await traces(first).toEqual([]);
    await expectOnlyLevelAndTime(server, device, alert);
    await traces(second).toContain('targets');
    later.ms = 171 * MINUTE_MS;
    await traces(second).toEqual([]);
  });

  it('purges nothing for a frame dated a year ahead', async () => {
    const { server, later, following, traces } = await serve();
    const witness = spot(1.1);
    await following(witness);
    later.ms = 100 * MINUTE_MS;
    const device = await following(spot(1.2));
    await server.publish(0, STORM);
    await writeStormFrame(server.folder, START_MS + 365 * 24 * 60 * MINUTE_MS, []);
    await expect.poll(() => server.log.lines.join()).toContain('2027');

    later.ms = 121 * MINUTE_MS;
    await traces(witness).toEqual([]);
    expect(await device.alerts()).toMatchObject([{ erased: false }]);
    await traces(spot(1.2)).toContain('targets');
  });

  it('stores no alert with the spot of a place that is deleted during the check', async () => {
    const { server, traces } = await serve();
    await storeCrowd(server.db, 1500, TURIN);
    const secret = spot(1.1);
    const devices = [];
    for (let i = 0; i < 30; i++) devices.push(await deviceWith(server, [secret]));
    const published = server.publish(0, STORM);
    await expect
      .poll(() => server.db.selectFrom('alertCells').select('cellId').execute(), { interval: 1 })
      .toHaveLength(1);
    await Promise.all(devices.map((one) => one.call('DELETE', `/places/${one.placeIds[0]}`)));
    await published;
    await traces(secret).toEqual([]);
  });
});

it('takes a deleted place and what was said of it out of the command’s files', async () => {
  const server = await serveWithPush();
  const device = await deviceWith(server, [{ ...spot(1.1), name: 'Via Segreta' }]);
  await server.publish(0, STORM);
  const { said } = await server.db.selectFrom('alerts').select('said').executeTakeFirst();
  expect(await tracesOf(server, said)).toContain('files');
  await device.call('DELETE', `/places/${device.placeIds[0]}`);
  for (const secret of [spot(1.1), 'Via Segreta', said])
    await expect.poll(() => tracesOf(server, secret)).toEqual([]);
});
