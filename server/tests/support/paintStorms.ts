import type { Point } from '@storm-alert/domain';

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

/** Adds a fixed echo: 57 dBZ, 4 km across, with no rain around it. */
export function withWindFarm(field: Field, site: Point): Field {
  paintAround(field, site, 2, (east, north) => (Math.hypot(east, north) < 2 ? 57 : 0));
  return field;
}
