// Weather rises by slopes. Echo from a mast, a wind farm or a transmitter rises by a sheer step.
import { encodeDbz, NO_ECHO, UNOBSERVED, type Field } from './field.ts';
import { GRID } from './grid.ts';

/** 12 dB from one pixel to the next, in a field's codes. */
export const SHEER_STEP = 24;
const WEAKEST = encodeDbz(10);

/** A pixel's code, where unobserved ground and all that is weaker count as 10 dBZ. */
export function strengthAt(field: Field, pixel: number): number {
  const code = field[pixel]!;
  return code > WEAKEST && code !== UNOBSERVED ? code : WEAKEST;
}

const STEPS = [-3, -2, -1, 0, 1, 2, 3];

/**
 * What to add to a pixel's index to reach each pixel of a disc around it. It is about 6 km across:
 * wider than a wind farm, and narrower than a storm with its rain.
 */
export const DISC = STEPS.flatMap((down) =>
  STEPS.filter((across) => Math.hypot(across, down) < 4).map(
    (across) => down * GRID.width + across,
  ),
);

/**
 * What is left at a pixel once all that is narrower than the disc is shaved off: the highest level that
 * any disc over it is filled to. This is a grey-scale opening.
 */
export function broadEchoAt(field: Field, pixel: number): number {
  let highest = WEAKEST;
  for (const centre of DISC) {
    let filledTo = UNOBSERVED;
    for (let k = 0; k < DISC.length && filledTo > highest; k++)
      filledTo = Math.min(filledTo, strengthAt(field, pixel + centre + DISC[k]!));
    highest = Math.max(highest, filledTo);
  }
  return highest > WEAKEST ? highest : NO_ECHO;
}

/** Whether a pixel stands a sheer step above the broad echo around it. */
export function isSpike(field: Field, pixel: number): boolean {
  return strengthAt(field, pixel) - broadEchoAt(field, pixel) >= SHEER_STEP;
}
