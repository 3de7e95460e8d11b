import { CHANCE_WEIGHTS } from '@storm-alert/domain';
import { describe, expect, it } from 'vitest';

import { scoreChance } from '../../src/verify/chanceScore.ts';
import { readEvent } from '../../src/verify/readEvent.ts';
import { COVERAGE_BOX, MAIN_QUESTION, replay } from '../../src/verify/replay.ts';
import { addScores, noScores } from '../../src/verify/score.ts';
import { hasRealRadar, REAL_RADAR } from '../support/realRadar.ts';

async function score(event) {
  const replayed = replay(await readEvent(`${REAL_RADAR}/events/${event}`, console), COVERAGE_BOX);
  const chance = scoreChance(replayed.issues, MAIN_QUESTION, CHANCE_WEIGHTS);
  return { ...addScores(noScores(), replayed), chance };
}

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

describe.skipIf(!hasRealRadar)('on recorded radar (needs ../shared/radar)', () => {
  it(
    'alerts as well as pysteps, keeps up with its pictures, and gives a chance with skill',
    { timeout: 600_000 },
    async () => {
      const csis = [];
      for (const [event, reference] of Object.entries(REFERENCE)) {
        const { alerts, leads, chance } = await score(event);
        expect(chance.brierSkill).toBeGreaterThan(0.2);
        expect(Math.abs(alerts.nearby.csi - reference.nearbyCsi)).toBeLessThan(0.02);
        expect(alerts.product.pod).toBeGreaterThanOrEqual(reference.pod);
        expect(alerts.product.far).toBeLessThanOrEqual(reference.far + 0.1);
        for (const [minutes, csi] of Object.entries(reference.pixelCsi)) {
          expect(
            leads.find((lead) => lead.minutes === Number(minutes)).pixels.csi,
          ).toBeGreaterThanOrEqual(csi - 0.01);
        }
        csis.push(alerts.product.csi);
      }
      expect((csis[0] + csis[1]) / 2).toBeGreaterThanOrEqual(0.291);
    },
  );

  it('finds no strong cell in the coverage in winter rain', async () => {
    const { strongCellsInCoverage, steadiness } = await score('mch-20170131');
    expect(strongCellsInCoverage).toBe(0);
    expect(steadiness.cells).toBeGreaterThan(0);
  });
});
