import { chanceFrom, hazardOf, type ChanceWeights } from '@storm-alert/domain';

import { forEachCase, type Issue, type Question } from './replay.ts';

/** Where each band of the reliability table starts. */
export const BANDS = [0, 0.1, 0.3, 0.6];

/** Chances against what happened. */
export class ChanceTally {
  readonly bands = BANDS.map(() => ({ cases: 0, said: 0, came: 0 }));
  private squaredError = 0;

  add(chance: number, came: boolean): void {
    let at = BANDS.length - 1;
    while (chance < BANDS[at]!) at--;
    const band = this.bands[at]!;
    band.cases++;
    band.said += chance;
    band.came += Number(came);
    this.squaredError += (chance - Number(came)) ** 2;
  }

  get arrivals(): number {
    return this.bands.reduce((sum, { came }) => sum + came, 0);
  }

  /** 0 is as good as knowing how often storms came, and 1 is perfect. NaN if none came. */
  get brierSkill(): number {
    const cases = this.bands.reduce((sum, band) => sum + band.cases, 0);
    return this.arrivals === 0
      ? NaN
      : 1 - this.squaredError / (this.arrivals * (1 - this.arrivals / cases));
  }
}

export function scoreChance(
  issues: readonly Issue[],
  question: Question,
  weights: ChanceWeights,
): ChanceTally {
  const tally = new ChanceTally();
  for (const issue of issues) {
    const hazards = issue.cells.map((cell) => hazardOf(cell, weights));
    forEachCase(issue, question, (place, came) => {
      const { lat, lon } = issue.places[place]!;
      tally.add(
        chanceFrom(hazards, { lat, lon, radiusKm: question.radiusKm }, question.level, weights),
        came,
      );
    });
  }
  return tally;
}
