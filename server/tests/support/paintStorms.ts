import {
  paintAround,
  reachKmOf,
  stormDbz,
  type PaintedStorm,
} from '../../src/feeds/standIn/paint.ts';
import type { Field } from '../../src/radar/field.ts';
import { GRID } from '../../src/radar/grid.ts';

/** Round storms under a sky that is observed everywhere. */
export function paintStorms(storms: readonly PaintedStorm[]): Field {
  const field = new Uint8Array(GRID.size);
  for (const storm of storms)
    paintAround(field, storm, reachKmOf(storm), (east, north) =>
      stormDbz(storm, Math.hypot(east, north)),
    );
  return field;
}
