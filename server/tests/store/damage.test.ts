import { frameTileUrl, MINUTE_MS, offsetByKm, toIso } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { keyOf } from '../../src/runs/run.ts';
import { openStore } from '../../src/store/openStore.ts';
import { getJson } from '../support/client.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';

const stormsAt = (minutes) =>
  [0, 40].map((northKm) => ({
    ...offsetByKm(TURIN, -20 + 0.6 * minutes, northKm),
    radiusKm: 5,
    peakDbz: 50,
  }));

const setRun = (db, serial, json) =>
  db.updateTable('runs').set({ json }).where('serial', '=', serial).execute();
const spoil = (db, key) =>
  db
    .updateTable('parts')
    .set({ bytes: Buffer.from('noise') })
    .where('key', '=', key)
    .execute();

const DAMAGE = {
  nothing: async () => undefined,
  'a run of an unknown version': (db, { serial, run }) =>
    setRun(db, serial, JSON.stringify({ ...run, version: 99 })),
  'a run that is not JSON': (db, { serial }) => setRun(db, serial, '{"mo'),
  'damaged planes': (db, { run }) => spoil(db, run.chance),
  'a damaged field': (db, { run }) => spoil(db, run.observed[1].field),
  'a damaged tracker state': (db, { run }) => spoil(db, run.tracker),
  'a tracker state of an unknown version': async (db, { serial, run }) => {
    const bytes = Buffer.from('{"version":99}');
    await db
      .insertInto('parts')
      .values({ key: keyOf(bytes), bytes })
      .execute();
    await setRun(db, serial, JSON.stringify({ ...run, tracker: keyOf(bytes) }));
  },
};

it.each(Object.keys(DAMAGE))('carries on, with the same cells, after %s', async (damage) => {
  const first = await serveHere();
  for (const minutes of [0, 5, 10, 15]) await first.publish(minutes, stormsAt(minutes));
  const idsAt = async ({ url }) => (await getJson(`${url}/cells`)).cells.map(({ id }) => id).sort();
  const ids = await idsAt(first);
  await first.stop();
  const { db } = await openStore(first.address);
  const { serial, json } = (await db.selectFrom('runs').selectAll().orderBy('serial').execute()).at(
    -1,
  );
  await DAMAGE[damage](db, { serial, run: JSON.parse(json) });
  await db.destroy();

  const second = await serveHere({ address: first.address });
  await second.publish(20, stormsAt(20));
  expect(second.log.warnings).toEqual(
    damage === 'nothing' ? [] : [expect.stringContaining('is rebuilt from')],
  );
  expect([ids.length, await idsAt(second)]).toEqual([2, ids]);
  const { frames } = await getJson(`${second.url}/frames`);
  expect(frames[0].time).toBe(toIso(START_MS));
  expect(frames.at(-1).time).toBe(toIso(START_MS + 80 * MINUTE_MS));
  for (const { tileUrlTemplate } of frames) {
    const picture = await (await fetch(second.url + frameTileUrl(tileUrlTemplate))).text();
    expect(picture.slice(1, 4)).toBe('PNG');
  }
});
