import { chanceAt, isInCoverage, isInside, shownPercent, ZONE_PERCENTS } from '@storm-alert/domain';
import { beforeAll, describe, expect, it } from 'vitest';

import { chancePlanesOf } from '../../src/chance/planes.ts';
import { analyseAll } from '../../src/nowcast/nowcast.ts';
import { traceZones } from '../../src/tiles/traceZones.ts';
import { weightsWithoutEach } from '../../src/verify/fit.ts';
import { COVERAGE_BOX, replay } from '../../src/verify/replay.ts';
import { samplesOf } from '../../src/verify/sample.ts';
import { addScores, scoreAlerts, scoreMotion } from '../../src/verify/score.ts';
import { mean, Scores } from '../../src/verify/tally.ts';
import { readEvent } from '../support/readEvent.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';

const read = (event) => readEvent(`${REAL_RADAR}/events/${event}`, console);

/** pysteps 1.21.3 on the same events: its best alert scores, and its extrapolation's pixel CSI. */
const REFERENCE = {
  'dpc-20250416': {
    pod: 0.32,
    far: 0.59,
    nearbyCsi: 0.158,
    pixelCsi: { 15: 0.28, 30: 0.17, 60: 0.09 },
  },
  'mch-20160711': {
    pod: 0.5,
    far: 0.44,
    nearbyCsi: 0.231,
    pixelCsi: { 15: 0.37, 30: 0.2, 60: 0.1 },
  },
};
const EVENTS = Object.keys(REFERENCE);

describe.skipIf(!hasRealRadar)('on recorded radar (needs ../shared/radar)', () => {
  const [wholes, replays, scores] = [new Map(), new Map(), new Map()];

  // Every third forecast of each evening is scored, by weights fitted on the other evening alone.
  beforeAll(async () => {
    for (const event of EVENTS) {
      const whole = replay(await read(event), COVERAGE_BOX);
      wholes.set(event, whole);
      replays.set(event, { ...whole, forecasts: whole.forecasts.filter((_, i) => i % 3 === 0) });
    }
    const weights = weightsWithoutEach(await samplesOf(replays));
    for (const [event, replayed] of replays)
      scores.set(event, addScores(new Scores(), replayed, weights.get(event)));
  }, 300_000);

  it('alerts as well as pysteps, and keeps up with its pictures', () => {
    const csis = [...wholes].map(([event, whole]) => {
      const all = new Scores();
      for (const forecast of whole.forecasts) {
        scoreAlerts(all, whole, forecast);
        scoreMotion(all, whole, forecast);
      }
      const [{ tallies }, { pod, far, nearbyCsi, pixelCsi }] = [all, REFERENCE[event]];
      expect(Math.abs(tallies.get('nearby').csi - nearbyCsi)).toBeLessThan(0.02);
      expect(tallies.get('alerts').pod).toBeGreaterThanOrEqual(pod);
      expect(tallies.get('alerts').far).toBeLessThanOrEqual(far + 0.1);
      for (const [minutes, csi] of Object.entries(pixelCsi))
        expect(tallies.get(`pixels ${minutes}`).csi).toBeGreaterThanOrEqual(csi - 0.01);
      return tallies.get('alerts').csi;
    });
    expect(mean(csis)).toBeGreaterThanOrEqual(0.291);
  });

  it('gives a chance with skill on an evening that it was not fitted on', () => {
    const skills = [...scores.values()].map(({ tallies }) => tallies.get('hour').brierSkill);
    expect(Math.min(...skills)).toBeGreaterThan(0.25);
    expect(mean(skills)).toBeGreaterThan(0.3);
  });

  it('says words that come true', () => {
    const all = (name) => [...scores.values()].flatMap(({ values }) => values.of(name));
    expect(mean(all('overhead true'))).toBeGreaterThan(0.9);
    expect(mean(all('hit after clear'))).toBeLessThan(0.01);
    expect(mean(all('wait').map((minutes) => +(minutes < 0)))).toBeLessThan(0.1);
  });

  it.each(EVENTS)('draws zones on %s that agree with the panel’s figure', (event) => {
    const { forecasts, towns } = replays.get(event);
    const [wrong, seen] = [[], new Set()];
    for (const { history, motion } of forecasts.filter((_, i) => i % 2 === 0)) {
      const planes = chancePlanesOf(history, motion);
      const shownAt = (point) => shownPercent(chanceAt(planes, point).by[11]);
      const zones = traceZones(planes).features;
      for (const { geometry, properties } of zones) {
        for (const [lon, lat] of geometry.coordinates.flat())
          if (isInCoverage({ lat, lon }) && shownAt({ lat, lon }) < properties.percent)
            wrong.push({ lat, lon, line: properties.percent });
      }
      for (const town of towns.points) {
        const zone =
          zones.findLast(({ geometry }) => isInside(geometry, town))?.properties.percent ?? 0;
        seen.add(zone);
        if (shownAt(town) < zone || (zone < 60 && shownAt(town) > zone + 20))
          wrong.push({ town: town.name, zone });
      }
    }
    expect(wrong).toEqual([]);
    expect(seen).toEqual(new Set([0, ...ZONE_PERCENTS]));
  });

  it('finds no strong cell in the coverage in winter rain', async () => {
    const cells = [...analyseAll(await read('mch-20170131'))].flatMap((frame) => frame.cells);
    const inCoverage = (cell) => isInCoverage({ lat: cell.centroidLat, lon: cell.centroidLon });
    expect(cells.length).toBeGreaterThan(0);
    expect(cells.filter((cell) => cell.intensity >= 3 && inCoverage(cell))).toEqual([]);
  });
});
