import { Matrix, solve } from 'ml-matrix';

import { chanceOfRate, rateOf, type Weights } from '../chance/planes.ts';
import { TERMS } from '../chance/terms.ts';
import type { Tally } from './tally.ts';

/** One place in one forecast: the terms of each stop that counts, and whether a storm came. */
export interface Case {
  stops: number[][];
  came: boolean;
  /** How many cases like it there were. */
  standsFor: number;
}

/** Some of an episode's cases, and the outcomes of all. */
export type Sample = Record<keyof Weights, Case[]> & { outcomes: Tally };

/** Where every fit starts: the rate is the storm cover itself. */
export const FIRST_GUESS = TERMS.map((term): number => (term === 'storm' ? 1 : 0));
/** Holds a weight near the guess where the episodes say little of it, as one day does of speed. */
const RIDGE = 0.004;
/** Half steps, since a whole one can overshoot while the guess is far off. */
const HALF_STEPS = 16;

/** A Gauss–Newton step towards the best mean Brier skill. */
function stepFrom(weights: number[], samples: readonly Sample[], kind: keyof Weights): number[] {
  const curvature = Matrix.eye(TERMS.length).mul(RIDGE).to2DArray();
  const downhill = weights.map((weight, i) => RIDGE * (FIRST_GUESS[i]! - weight));
  for (const sample of samples) {
    for (const { stops, came, standsFor } of sample[kind]) {
      const slopes = weights.map(() => 0);
      let squares = 1e-12;
      for (const terms of stops) {
        const square = rateOf(terms, weights) ** 2;
        squares += square;
        for (let i = 0; i < slopes.length; i++) slopes[i]! += square * terms[i]!;
      }
      const chance = chanceOfRate(Math.sqrt(squares));
      const scale = (1 - chance) / Math.sqrt(squares);
      slopes.forEach((slope, i) => {
        const pull = (scale * slope * standsFor) / sample.outcomes.baseError;
        downhill[i]! += pull * (+came - chance);
        for (let j = 0; j < slopes.length; j++) curvature[i]![j]! += pull * scale * slopes[j]!;
      });
    }
  }
  return solve(new Matrix(curvature), Matrix.columnVector(downhill)).to1DArray();
}

/** The same samples give the same weights. */
export function fitWeights(samples: readonly Sample[]): Weights {
  const fit = (kind: keyof Weights): number[] => {
    let weights = FIRST_GUESS;
    for (let done = 0; done < HALF_STEPS; done++)
      weights = stepFrom(weights, samples, kind).map((step, i) => weights[i]! + step / 2);
    return weights.map((weight) => Number(weight.toFixed(3)));
  };
  return { at: fit('at'), hour: fit('hour') };
}

/** For each episode, the weights fitted on all the others. */
export function weightsWithoutEach(samples: Map<string, Sample>): Map<string, Weights> {
  const all = [...samples.values()];
  return new Map([...samples.keys()].map((name, out) => [name, fitWeights(all.toSpliced(out, 1))]));
}
