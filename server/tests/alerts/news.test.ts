import { join } from 'node:path';

import { courseOf, HOUR_MS, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import { TOWNS } from '@storm-alert/domain/towns';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { roundCell, TURIN } from '../../../domain/tests/cells.ts';
import { alertsFor } from '../../src/alerts/issue.ts';
import { analyse } from '../../src/nowcast/nowcast.ts';
import { readEvent } from '../../src/verify/readEvent.ts';
import { deviceWith } from '../support/client.ts';
import { deviceRow, placeRow } from '../support/crowd.ts';
import { serveHere, START_MS } from '../support/inProcess.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';
import { recordingLog } from '../support/scratch.ts';

/** A device that remembers its alerts as the store would. */
function subscriber(spots, settings) {
  const device = deviceRow({ minIntensity: 2, ...settings });
  const targets = spots.map((spot) => placeRow(device, spot));
  const all = [];
  function check(frameMs, courses, ancestry = {}) {
    const past = all.filter((alert) => alert.frameMs > frameMs - HOUR_MS);
    const moment = { frameMs, ancestry, nowMs: frameMs, wallMs: frameMs };
    const alerts = alertsFor({ ...device, targets, past }, courses, moment);
    all.push(...alerts);
    return alerts;
  }
  const at = (minutes, ...cells) =>
    check(START_MS + minutes * MINUTE_MS, cells.map(courseOf)).map(
      ({ cellId, delivery, quiet }) => `${cellId} ${quiet ? 'quiet' : delivery}`,
    );
  return { all, check, at };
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
    at(65, cell('e', 3)),
    at(70, cell('f', 3)),
  ]).toEqual([['a sound'], ['b quiet', 'c quiet'], ['d sound'], ['e quiet'], ['f sound']]);
});

it('sounds for a storm due within 15 minutes if none that sounded was', () => {
  const { at } = subscriber([TURIN]);
  expect([
    at(0, cell('a', 3, 50)),
    at(5, cell('b', 3, 25)),
    at(10, cell('c', 2, 10)),
    at(15, cell('d', 2, 0)),
  ]).toEqual([['a sound'], ['b quiet'], ['c sound'], ['d quiet']]);
});

it('gives a frame’s one sound to the strongest news, not the nearest', () => {
  const { at } = subscriber([TURIN, offsetByKm(TURIN, 0, 2)], { deliveryMode: 'voice' });
  expect(at(0, cell('near', 2), cell('worst', 4, 40))).toEqual([
    'worst voice',
    'worst quiet',
    'near quiet',
    'near quiet',
  ]);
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
  at(0, cell('a', 3), cell('b', 2));
  [all[0].outcome, all[1].outcome] = [outcome, 'delivered'];
  expect([at(0, cell('a', 3), cell('b', 2)), at(5, cell('b', 2))]).toEqual([[], expected]);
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

it('lets a place’s quiet alerts replace each other, and never the one that sounded', async () => {
  const server = await serveHere();
  const device = await deviceWith(server, [{ ...TURIN, radiusKm: 20 }], { quietChannel: true });
  const storms = [-15, 0, 15].map((km) => ({
    ...offsetByKm(TURIN, km, 0),
    radiusKm: 3,
    peakDbz: 50,
  }));
  await server.publish(0, storms);
  const [loud, ...quiet] = server.pushesTo(device);
  expect(loud.alert).toMatchObject({ quiet: false, delivery: 'sound' });
  const { collapseId } = quiet[0];
  expect(quiet).toMatchObject(
    Array(2).fill({ collapseId, quietChannel: true, alert: { quiet: true, delivery: 'silent' } }),
  );
  expect(loud.collapseId).not.toBe(collapseId);
});

/** For each alert, the sounds of the hour up to it, one of which must be of its level or higher. */
const soundsBeforeEach = (alerts) =>
  alerts.map((alert) => {
    const sounds = alerts.filter(
      ({ quiet, frameMs }) =>
        !quiet && frameMs <= alert.frameMs && frameMs > alert.frameMs - HOUR_MS,
    );
    expect(sounds.some(({ intensity }) => intensity >= alert.intensity)).toBe(true);
    return sounds.length;
  });

it('rings a place at most 4 times in an hour, whatever storms come', () => {
  const storm = fc.tuple(fc.constantFrom(2, 2, 2, 3, 3, 4), fc.constantFrom(0, 40));
  let most = 0;
  fc.assert(
    fc.property(fc.array(storm, { minLength: 30, maxLength: 30 }), (storms) => {
      const { all, at } = subscriber([TURIN]);
      storms.forEach(([level, minutes], index) => at(5 * index, cell(`${index}`, level, minutes)));
      most = Math.max(most, ...soundsBeforeEach(all));
    }),
    { numRuns: 500 },
  );
  expect(most).toBe(4);
});

it.skipIf(!hasRealRadar)(
  'rings no town over 4 times in an hour on 16 April 2025, and leaves no alert without a sound (needs recorded radar)',
  async () => {
    const frames = await readEvent(join(REAL_RADAR, 'events/dpc-20250416'), recordingLog());
    const homes = TOWNS.filter((_, index) => index % 10 === 0).flatMap((town) => [
      subscriber([{ ...town, radiusKm: 20 }]),
      subscriber([town], { minIntensity: 3 }),
    ]);
    let tracker = null;
    for (const [index, { timeMs }] of frames.entries()) {
      const analysis = analyse(frames.slice(Math.max(0, index - 12), index + 1), tracker);
      tracker = analysis.tracker;
      const courses = analysis.cells.map((storm) => courseOf(storm));
      for (const home of homes) home.check(timeMs, courses, analysis.ancestry);
    }

    const counts = homes.flatMap(({ all }) => soundsBeforeEach(all));
    expect(counts.length).toBeGreaterThan(1000);
    expect(Math.max(...counts)).toBeLessThanOrEqual(4);
  },
);
