import { chanceFrom, hazardOf, type ChanceWeights } from '@storm-alert/domain';
import { Matrix, solve } from 'ml-matrix';

import type { Batch } from './sample.ts';

/** Where every fit starts: a plain guess in round figures. */
export const FIRST_GUESS: ChanceWeights = {
  base: -2,
  area: 0.5,
  core: 0.5,
  weak: 0,
  peakChange: 0,
  growth: 0,
  rainAround: 0,
  rainBehind: 0,
  moderate: 1,
  moderateArea: 0,
  moderateRain: 0,
  severe: -1,
  severeCore: 0.5,
  startKm: 0,
  travel: 1,
  veer: 0,
  building: 0,
  outline: 1,
  edge: 2,
  edgeSpeed: 0,
  edgeStrong: 0,
  steepness: 1,
  background: -5,
  backgroundLevel: -1,
};
const NAMES = Object.keys(FIRST_GUESS) as (keyof ChanceWeights)[];

/** Holds a weight near the guess where the episodes say nothing of it. */
const RIDGE = 2e-4;
const NUDGE = 1e-4;
/** A step that gains less Brier skill than this is the last. */
const SETTLED = 2e-5;
const MOST_STEPS = 40;

const weightsOf = (values: readonly number[]): ChanceWeights =>
  Object.fromEntries(NAMES.map((name, i) => [name, values[i]!])) as ChanceWeights;

function chancesOf({ cells, cases }: Batch, weights: ChanceWeights): number[] {
  const hazards = cells.map((cell) => hazardOf(cell, weights));
  return cases.map(({ ring, level }) => chanceFrom(hazards, ring, level, weights));
}

function lossOf(batches: readonly Batch[], values: readonly number[]): number {
  const weights = weightsOf(values);
  let loss = NAMES.reduce((sum, name) => sum + RIDGE * (weights[name] - FIRST_GUESS[name]) ** 2, 0);
  for (const batch of batches) {
    const chances = chancesOf(batch, weights);
    batch.cases.forEach(
      ({ came, weight }, i) => (loss += weight * (chances[i]! - Number(came)) ** 2),
    );
  }
  return loss;
}

/** A Gauss–Newton step. Slopes come from nudging the product's own model, so none is written twice. */
function stepFrom(batches: readonly Batch[], values: readonly number[]): number[] {
  const tried = [values, ...values.map((value, i) => values.with(i, value + NUDGE))].map(weightsOf);
  const curvature = NAMES.map((_, i) => NAMES.map((_, j) => (i === j ? RIDGE : 0)));
  const downhill = NAMES.map((name, i) => RIDGE * (FIRST_GUESS[name] - values[i]!));
  for (const batch of batches) {
    const [chances, ...nudged] = tried.map((weights) => chancesOf(batch, weights));
    batch.cases.forEach(({ came, weight }, at) => {
      const chance = chances![at]!;
      const slopes = nudged.map((other) => (other[at]! - chance) / NUDGE);
      slopes.forEach((slope, i) => {
        downhill[i]! += weight * slope * (Number(came) - chance);
        const row = curvature[i]!;
        for (let j = 0; j < slopes.length; j++) row[j]! += weight * slope * slopes[j]!;
      });
    });
  }
  return solve(new Matrix(curvature), Matrix.columnVector(downhill)).to1DArray();
}

/** The weights with the best mean Brier skill over the episodes. The same cases give the same weights. */
export function fitWeights(
  episodes: readonly (readonly Batch[])[],
  start = FIRST_GUESS,
): ChanceWeights {
  const batches = episodes.flat();
  let values = NAMES.map((name) => start[name]);
  let loss = lossOf(batches, values);
  for (
    let steps = 0, gain = Infinity;
    steps < MOST_STEPS && gain > SETTLED * episodes.length;
    steps++
  ) {
    const step = stepFrom(batches, values);
    gain = 0;
    for (let share = 1; gain === 0 && share > 0.001; share /= 2) {
      const next = values.map((value, i) => value + share * step[i]!);
      const nextLoss = lossOf(batches, next);
      if (nextLoss < loss) [values, gain, loss] = [next, loss - nextLoss, nextLoss];
    }
  }
  return weightsOf(values.map((value) => Number(value.toFixed(3))));
}
