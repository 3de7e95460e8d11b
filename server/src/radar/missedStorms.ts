import { INTENSITY_DBZ } from '@storm-alert/domain';

import { encodeDbz, higher, isEcho, type Field } from './field.ts';
import { GRID } from './grid.ts';

const STORM = encodeDbz(INTENSITY_DBZ[1]);
/** The composite calls anything weaker "no echo" or drizzle. */
const RAIN = encodeDbz(20);
/** About 5 km: how far apart two radars put one storm, when their scans are minutes apart. */
const SAME_STORM_PX = 6;
/** 10 dB: how much weaker the composite may show it. */
const SAME_STORM_CODES = 20;
/** How far from a missed storm its weaker rain is taken with it. */
const SKIRT_PX = 8;

/** Whether the test holds for any pixel of the square around one. */
function anyAround(centre: number, reachPx: number, test: (i: number) => boolean): boolean {
  for (let down = -reachPx; down <= reachPx; down++) {
    for (let across = -reachPx; across <= reachPx; across++)
      if (test(centre + down * GRID.width + across)) return true;
  }
  return false;
}

/**
 * Adds to `field` each storm that a volume confirms over ground that the composite calls dry. It must
 * be 3 pixels (2.6 km) wide each way, as a mast, an aircraft or a spoke of interference is not.
 */
export function addMissedStorms(field: Field, composite: Field, confirmed: Field): void {
  const isMissed = (i: number): boolean =>
    confirmed[i]! >= STORM &&
    composite[i]! < RAIN &&
    !anyAround(i, 1, (near) => !(confirmed[near]! >= STORM)) &&
    !anyAround(
      i,
      SAME_STORM_PX,
      (near) =>
        isEcho(composite[near] ?? 0) && composite[near]! >= confirmed[i]! - SAME_STORM_CODES,
    );
  let edge: number[] = [];
  for (let i = 0; i < GRID.size; i++) if (isMissed(i)) edge.push(i);

  const taken = new Set(edge);
  for (let step = 0; step <= SKIRT_PX; step++) {
    for (const i of edge) field[i] = higher(field[i]!, confirmed[i]!);
    edge = edge
      .flatMap((i) => [i - 1, i + 1, i - GRID.width, i + GRID.width])
      .filter((i) => confirmed[i] && !taken.has(i) && taken.add(i));
  }
}
