import { HORIZON_SLOTS, packChance } from '@storm-alert/domain';

import type { EchoMotion } from '../nowcast/motion/motionField.ts';
import type { Observation } from '../radar/field.ts';
import { emptyPlane, PLANE } from './blocks.ts';
import { visitTerms } from './terms.ts';
import fitted from './weights.json';

/** One weight for each of `TERMS`: for the chance at a stop, and for that of the whole hour. */
export type Weights = Record<'at' | 'hour', number[]>;

/** Written by `npm run fit`. */
export const SHIPPED_WEIGHTS: Weights = fitted.weights;

/** The number of storms to expect at one block and stop. */
export function rateOf(terms: ArrayLike<number>, weights: readonly number[]): number {
  let sum = 0;
  for (let i = 0; i < weights.length; i++) sum += weights[i]! * terms[i]!;
  return Math.exp(sum);
}

export const chanceOfRate = (rate: number): number => 1 - Math.exp(-rate);

/** The chance of a storm in the hour after the last frame of `history`, as `chanceAt` reads it. */
export function chancePlanesOf(
  history: readonly Observation[],
  motion: EchoMotion,
  weights = SHIPPED_WEIGHTS,
): Uint8Array {
  const at = Array.from({ length: HORIZON_SLOTS }, emptyPlane);
  const squaredRates = emptyPlane();
  visitTerms(history, motion, (block, stop, terms) => {
    at[stop]![block] = chanceOfRate(rateOf(terms, weights.at));
    squaredRates[block]! += rateOf(terms, weights.hour) ** 2;
  });
  const hour = squaredRates.map((sum) => chanceOfRate(Math.sqrt(sum)));
  // The two are fitted apart, but no stop can be likelier than the hour that holds it.
  for (const plane of at)
    for (let i = 0; i < PLANE.size; i++) if (plane[i]! > hour[i]!) plane[i] = hour[i]!;
  return packChance({ ...PLANE, at, hour });
}
