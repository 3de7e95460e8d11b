import { contactMinutes, offsetByKm, courseOf } from '@storm-alert/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { roundCell, TURIN } from '../../../domain/tests/cells.ts';
import { matchTargets } from '../../src/alerts/check.ts';
import { isNight } from '../../src/alerts/rules.ts';

const NIGHT = {
  nightMode: 1,
  nightStart: '22:00',
  nightEnd: '07:00',
  timeZone: 'Europe/Rome',
  clockOffsetMs: 0,
};
const nights = (times, settings) =>
  times.map((time) => isNight({ ...NIGHT, ...settings }, Date.parse(time)));

it('counts the night from its start up to its end, across midnight and both clock changes', () => {
  expect(
    nights([
      '2026-07-11T19:59Z',
      '2026-07-11T20:00Z',
      '2026-07-11T22:30Z',
      '2026-07-12T04:59Z',
      '2026-07-12T05:00Z',
    ]),
  ).toEqual([false, true, true, true, false]);
  expect(
    nights(['2026-03-28T20:59Z', '2026-03-28T21:00Z', '2026-03-29T04:59Z', '2026-03-29T05:00Z']),
  ).toEqual([false, true, true, false]);
  expect(
    nights(['2026-10-24T19:59Z', '2026-10-24T20:00Z', '2026-10-25T05:59Z', '2026-10-25T06:00Z']),
  ).toEqual([false, true, true, false]);
});

it('follows the device’s own zone, hours and switch', () => {
  const at = ['2026-07-11T12:00Z', '2026-07-12T03:00Z', '2026-07-12T09:00Z'];
  expect(nights(at, { timeZone: 'America/New_York' })).toEqual([false, true, true]);
  expect(nights(at, { nightStart: '13:00', nightEnd: '15:00' })).toEqual([true, false, false]);
  expect(nights(at, { nightMode: 0 })).toEqual([false, false, false]);
});

it('matches by the storms’ boxes exactly as by trying every pair', () => {
  const point = fc
    .tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: -900, max: 900 }))
    .map(([east, north]) => offsetByKm(TURIN, east / 10, north / 10));
  const cell = fc.record({
    at: point,
    radiusKm: fc.integer({ min: 1, max: 25 }),
    intensity: fc.integer({ min: 2, max: 4 }),
    speedKmh: fc.nat(120),
    directionDeg: fc.nat(359),
  });
  const target = fc.record({
    point,
    radiusKm: fc.constantFrom(5, 10, 20),
    minIntensity: fc.integer({ min: 2, max: 4 }),
  });
  let matched = 0;
  fc.assert(
    fc.property(
      fc.array(cell, { maxLength: 8 }),
      fc.array(target, { maxLength: 300, size: 'max' }),
      (cells, rows) => {
        const courses = cells.map((options, id) => courseOf(roundCell({ ...options, id })));
        const targets = rows.map((row, serial) => ({
          ...row,
          ...row.point,
          serial,
          deviceId: serial,
        }));
        const found = matchTargets(targets, courses, 0).flatMap((device) =>
          [...device.courses].map(({ cell: { id } }) => `${device.deviceId} ${id}`),
        );
        const everyPair = targets.flatMap(({ serial, lat, lon, radiusKm, minIntensity }) =>
          courses
            .filter(
              (course) =>
                course.cell.intensity >= minIntensity &&
                contactMinutes(course, lat, lon, radiusKm) < Infinity,
            )
            .map((course) => `${serial} ${course.cell.id}`),
        );
        expect(found.sort()).toEqual(everyPair.sort());
        matched += found.length;
      },
    ),
  );
  expect(matched).toBeGreaterThan(1000);
});
