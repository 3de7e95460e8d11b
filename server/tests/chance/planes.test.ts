import { chanceAt, MINUTE_MS, offsetByKm } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { NOON, TURIN } from '../../../domain/tests/cells.ts';
import { chancePlanesOf } from '../../src/chance/planes.ts';
import { stillMotion } from '../../src/nowcast/motion/motionField.ts';
import { UNOBSERVED } from '../../src/radar/field.ts';
import { GRID, pixelKm, rowOf } from '../../src/radar/grid.ts';
import { moving, storm } from '../nowcast/skies.ts';
import { paintStorms } from '../support/paintStorms.ts';

const SPEED_KMH = 40;

/** The curve so many km east and north of Turin, in a wind of 40 km/h. */
function forecast(skyAt, { directionDeg = 90, times = [-30, -20, -10, 0], ...more } = {}) {
  const history = times.map((minutes) => {
    const sky = skyAt(minutes);
    return {
      timeMs: NOON + minutes * MINUTE_MS,
      field: Array.isArray(sky) ? paintStorms(sky) : sky,
    };
  });
  const [speed, angle] = [
    SPEED_KMH / 60 / pixelKm(rowOf(TURIN.lat)),
    (directionDeg * Math.PI) / 180,
  ];
  const { east, south } = stillMotion();
  const planes = chancePlanesOf(history, {
    east: east.fill(speed * Math.sin(angle)),
    south: south.fill(-speed * Math.cos(angle)),
    known: true,
    standing: [],
    ...more,
  });
  return (eastKm, northKm = 0) => {
    const { at, by } = chanceAt(planes, offsetByKm(TURIN, eastKm, northKm));
    return { at, hour: by[11], peakMinutes: 5 * (1 + at.indexOf(Math.max(...at))) };
  };
}

const eastward = (minutes, more) => [moving(minutes, SPEED_KMH, 90, [0, 0], more)];

it.each([0, 90, 225])(
  'follows a storm that heads %i°, and peaks when it is due',
  (directionDeg) => {
    const curveAt = forecast((minutes) => [moving(minutes, SPEED_KMH, directionDeg)], {
      directionDeg,
    });
    const towards = (turnDeg, km) => {
      const angle = ((directionDeg + turnDeg) * Math.PI) / 180;
      return curveAt(km * Math.sin(angle), km * Math.cos(angle));
    };
    expect(towards(0, 10).hour).toBeGreaterThan(0.6);
    expect(towards(0, 30).hour).toBeLessThan(towards(0, 10).hour - 0.15);
    expect(Math.abs(towards(0, 20).peakMinutes - 30)).toBeLessThanOrEqual(5);
    expect(Math.max(...towards(0, 4).at)).toBeLessThanOrEqual(towards(0, 4).hour);
    for (const turnDeg of [90, 180, 270]) expect(towards(turnDeg, 30).hour).toBeLessThan(0.03);
  },
);

it('gives more to a storm that has been growing than to the same one dying', () => {
  const [dying, steady, growing] = [-0.1, 0, 0.1].map(
    (kmAMinute) => forecast((at) => eastward(at, { radiusKm: 6 + kmAMinute * at }))(15).hour,
  );
  expect(growing).toBeGreaterThan(steady + 0.05);
  expect(dying).toBeLessThan(steady - 0.05);
});

it('does not take a radar that comes back for storms growing', () => {
  const after = (past) => forecast((at) => (at < 0 ? past : eastward(0)))(20).hour;
  const firstFrame = forecast(eastward, { times: [0] })(20).hour;
  expect(after(new Uint8Array(GRID.size).fill(UNOBSERVED))).toBeCloseTo(firstFrame, 1.5);
  expect(after([])).toBeGreaterThan(firstFrame + 0.05);
});

it('leaves a standing storm where it is, whatever the wind', () => {
  const pixels = [...paintStorms([storm(0)])].flatMap((code, i) => (code ? [i] : []));
  const lastStop = (standing) => forecast(() => [storm(0)], { standing })(0).at[11];
  expect(lastStop([pixels])).toBeGreaterThan(0.2);
  expect(lastStop([])).toBeLessThan(0.1);
});

it('spreads a storm in all directions while no motion is known', () => {
  const around = (known) => {
    const curveAt = forecast(eastward, { times: [0], ...stillMotion(), known });
    return [curveAt(22), curveAt(-22), curveAt(0, 22), curveAt(0, -22)].map(({ hour }) => hour);
  };
  expect(Math.min(...around(false))).toBeGreaterThan(Math.max(0.03, ...around(true)) * 1.5);
});
