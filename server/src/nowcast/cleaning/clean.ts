import { z } from 'zod';

import type { Field, Observation } from '../../radar/field.ts';
import { GRID, pixelKm } from '../../radar/grid.ts';
import type { Motion } from '../motion/motionField.ts';
import { learn, learntPixels, withoutFixedEcho, type FixedEcho } from './fixedEcho.ts';
import { withoutSpokes } from './spokes.ts';

/** The ground on which a frame's echo was lowered, and all that is learnt as fixed, showing or not. */
export const removedEchoSchema = z.object({
  interferenceKm2: z.number(),
  fixedKm2: z.number(),
  learntKm2: z.number(),
});

export interface Cleaned {
  frame: Observation;
  fixedEcho: FixedEcho;
  removedEcho: z.infer<typeof removedEchoSchema>;
}

const km2Of = (pixels: number): number => Math.round(pixels * pixelKm(GRID.height / 2) ** 2);

function changedKm2(before: Field, after: Field): number {
  if (Buffer.compare(before, after) === 0) return 0;
  let pixels = 0;
  for (let i = 0; i < GRID.size; i++) if (before[i] !== after[i]) pixels++;
  return km2Of(pixels);
}

/** Takes what is not weather out of a frame. `history` and `motion` are those of the frames before it. */
export function clean(
  { timeMs, field }: Observation,
  known: FixedEcho,
  history: readonly Observation[],
  motion: Motion | undefined,
): Cleaned {
  const spokeless = { timeMs, field: withoutSpokes(field) };
  const fixedEcho = learn(known, spokeless);
  const learnt = learntPixels(fixedEcho, timeMs);
  const cleaned = withoutFixedEcho(spokeless, learnt, history, motion);
  return {
    frame: { timeMs, field: cleaned },
    fixedEcho,
    removedEcho: {
      interferenceKm2: changedKm2(field, spokeless.field),
      fixedKm2: changedKm2(spokeless.field, cleaned),
      learntKm2: km2Of(learnt.length),
    },
  };
}
