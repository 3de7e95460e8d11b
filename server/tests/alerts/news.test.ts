import { HOUR_MS, MINUTE_MS, offsetByKm, skyOf, toIso } from '@storm-alert/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { roundCell, TURIN } from '../../../domain/tests/cells.ts';
import { alertsFor } from '../../src/alerts/issue.ts';
import { deviceWith } from '../support/client.ts';
import { deviceRow, placeRow } from '../support/crowd.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';

/** A device that remembers its alerts as the store would. */
function subscriber(spots, { radarAgeMinutes = 0, ...settings } = {}) {
  const device = deviceRow({ minIntensity: 2, ...settings });
  const targets = spots.map((spot) => placeRow(device, spot));
  const all = [];
  function at(minutes, ...cells) {
    const frameMs = START_MS + minutes * MINUTE_MS;
    const past = all.filter((alert) => alert.frameMs > frameMs - HOUR_MS);
    const sky = skyOf(
      cells.map((one) => ({ ...one, frameTime: toIso(frameMs) })),
      frameMs,
    );
    const nowMs = frameMs + radarAgeMinutes * MINUTE_MS;
    const moment = { sky, frameMs, ancestry: {}, nowMs, wallMs: nowMs };
    const alerts = alertsFor({ ...device, targets, past }, sky.courses, moment);
    all.push(...alerts);
    return alerts.map(({ cellId, delivery, quiet }) => `${cellId} ${quiet ? 'quiet' : delivery}`);
  }
  return { all, at };
}

/** A cell that comes from the west at a kilometre a minute, and is `minutes` from a 10 km ring. */
const cell = (id, intensity, minutes = 0) =>
  roundCell({
    id,
    intensity,
    at: offsetByKm(TURIN, -(minutes + 12), 0),
    radiusKm: 3,
    speedKmh: 60,
    directionDeg: 90,
  });

it('sounds for a target’s first storm, for a stronger one, and again after an hour', () => {
  const { at } = subscriber([TURIN]);
  expect([
    at(0, cell('a', 3)),
    at(5, cell('b', 3), cell('c', 2)),
    at(10, cell('d', 4)),
    at(65, cell('e', 3, 40)),
    at(70, cell('f', 3, 40)),
  ]).toEqual([['a sound'], ['b quiet', 'c quiet'], ['d sound'], ['e quiet'], ['f sound']]);
});

it('sounds for a storm due within 15 minutes, unless one as strong and as close did in the last 30', () => {
  const { at } = subscriber([TURIN]);
  expect(
    [
      at(0, cell('a', 3, 50)),
      at(5, cell('b', 3, 25)),
      at(10, cell('c', 2, 10)),
      at(15, cell('d', 2, 0)),
      at(20, cell('e', 3, 0)),
      at(45, cell('f', 3, 0)),
      at(50, cell('g', 3, 0)),
    ].flat(),
  ).toEqual(['a sound', 'b quiet', 'c sound', 'd quiet', 'e sound', 'f quiet', 'g sound']);
});

it('spares a fifth sound in the hour to someone just told to shelter, unless it is for level 4', () => {
  const { at } = subscriber([TURIN]);
  for (const level of [2, 3, 4]) at(5 * level, cell(`far ${level}`, level, 50));
  expect([at(40, cell('a', 2)), at(50, cell('b', 3)), at(55, cell('c', 4))].flat()).toEqual([
    'a sound',
    'b quiet',
    'c sound',
  ]);
});

it('counts those 15 minutes from now, not from radar that is 10 minutes old', () => {
  const { at } = subscriber([TURIN], { radarAgeMinutes: 10 });
  expect([at(0, cell('a', 3, 50)), at(5, cell('b', 3, 24))]).toEqual([['a sound'], ['b sound']]);
});

it('sounds for every new level 4 at night', () => {
  const { at } = subscriber([TURIN], { nightMode: 1, nightStart: '15:00', deliveryMode: 'silent' });
  expect([at(0, cell('a', 4)), at(5, cell('a', 4), cell('b', 4))]).toEqual([
    ['a sound'],
    ['b sound'],
  ]);
});

it.each([
  ['failed', ['b sound']],
  ['too_late', ['b sound']],
  ['delivered', []],
])('raises a quiet alert’s storm again only if the sound was lost: %s', (outcome, expected) => {
  const { all, at } = subscriber([TURIN]);
  expect([at(0, cell('a', 3)), at(5, cell('b', 2))]).toEqual([['a sound'], ['b quiet']]);
  [all[0].outcome, all[1].outcome] = [outcome, 'delivered'];
  expect([at(5, cell('b', 2)), at(10, cell('b', 2))]).toEqual([[], expected]);
});

it('sounds for a place that is moved along the same storm’s path, not for a nudge', async () => {
  const server = await serveHere();
  const [moved, nudged] = [await deviceWith(server, [TURIN]), await deviceWith(server, [TURIN])];
  const storm = [{ ...offsetByKm(TURIN, 8, 0), radiusKm: 5, peakDbz: 50 }];
  await server.publish(0, storm);
  await moved.putPlace({ id: moved.placeIds[0], ...offsetByKm(TURIN, 15, 0) });
  await nudged.putPlace({ id: nudged.placeIds[0], ...offsetByKm(TURIN, 0.5, 0) });
  for (const minutes of [5, 10]) await server.publish(minutes, storm);
  expect(
    [moved, nudged].map((device) => server.pushesTo(device).map(({ alert }) => alert.delivery)),
  ).toEqual([['sound', 'sound'], ['sound']]);
});

async function following(server) {
  const device = await deviceWith(server, [], { currentPosEnabled: true });
  await device.call('POST', '/position', TURIN);
  const sounds = () => server.pushesTo(device).map(({ alert }) => !alert.quiet);
  return { ...device, sounds, moveTo: (spot) => device.call('POST', '/position', spot) };
}
const over = (spot) => ({ ...spot, radiusKm: 3, peakDbz: 50 });

it('sounds for a position that has moved 60 km under another storm, not for one that stayed', async () => {
  const server = await serveHere();
  const [moved, stayed] = [await following(server), await following(server)];
  await server.publish(0, [over(TURIN)]);
  const far = offsetByKm(TURIN, 60, 0);
  await moved.moveTo(far);
  await stayed.moveTo(offsetByKm(TURIN, 0, 6));
  await server.publish(5, [TURIN, far, offsetByKm(TURIN, 0, 16)].map(over));
  expect([moved.sounds(), stayed.sounds()]).toEqual([
    [true, true],
    [true, false],
  ]);
});

it('does not sound again for a storm when the position that it was raised on is erased', async () => {
  let laterMs = 0;
  const server = await serveHere({ wallNow: () => Date.now() + laterMs });
  const device = await following(server);
  laterMs = 110 * MINUTE_MS;
  await server.publish(0, [over(TURIN)]);
  await device.moveTo(offsetByKm(TURIN, 0, 1));
  laterMs = 121 * MINUTE_MS;
  await expect.poll(device.alerts).toMatchObject([{ erased: true, cellId: '' }]);
  await server.publish(10, [over(TURIN)]);
  expect(device.sounds()).toEqual([true]);

  const kept = () => server.db.selectFrom('alerts').selectAll().executeTakeFirst();
  expect(await kept()).toMatchObject({ lat: null, lon: null, distanceKm: null, said: null });
  laterMs = 171 * MINUTE_MS;
  await expect.poll(kept).toMatchObject({ cellId: null });
});

it('leaves no alert without a sound of its level in the hour, nor an urgent one without any in 30 minutes', () => {
  const storm = fc.tuple(fc.constantFrom(2, 2, 2, 3, 3, 4), fc.constantFrom(0, 40));
  fc.assert(
    fc.property(fc.array(storm, { minLength: 30, maxLength: 30 }), (storms) => {
      const { all, at } = subscriber([TURIN]);
      storms.forEach(([level, minutes], index) => at(5 * index, cell(`${index}`, level, minutes)));
      const soundsBefore = ({ frameMs: endMs }, spanMs) =>
        all.filter(({ quiet, frameMs }) => !quiet && frameMs <= endMs && frameMs > endMs - spanMs);
      const isCovered = (alert) =>
        soundsBefore(alert, HOUR_MS).some(({ intensity }) => intensity >= alert.intensity) &&
        (alert.etaMinutes > 0 || soundsBefore(alert, HOUR_MS / 2).length > 0);
      expect(all.some(({ quiet }) => quiet)).toBe(true);
      expect(all.filter((alert) => !isCovered(alert))).toEqual([]);
    }),
  );
});
