import type { AlertIntensity } from '../api/subscription.ts';
import type { Point, Polygon, StormCell } from '../api/weather.ts';
import { STORM_LEVEL } from '../cells/intensity.ts';
import { courseOf, type Course } from '../cells/reach.ts';
import type { Contours } from '../radar/contours.ts';
import { gapToGround, groundOf, groundOfContour, patchKm2, type Ground } from './ground.ts';

/** A storm is this much ground with 40 dBZ or more. */
const STORM_KM2 = 4;
/** "Over" is within 2 km of a storm pixel's centre, and the contour lies about 0.2 km outside those. */
const OVER_KM = 1.8;

/** The ground under storms, then its parts that are strong, and very strong. */
export type StormGround = readonly Ground[];

export function stormGroundOf({ levels }: Pick<Contours, 'levels'>): StormGround {
  const [moderate = [], ...stronger] = levels.slice(STORM_LEVEL - 1).map(groundOfContour);
  return [moderate.filter((patch) => patchKm2(patch) >= STORM_KM2), ...stronger];
}

/** The level measured at a place that has a storm over it. A cell's core may be far away. */
export function levelOver(stormGround: StormGround, point: Point): AlertIntensity | undefined {
  let found = 0;
  while (stormGround[found] && gapToGround(stormGround[found]!, point, OVER_KM)) found++;
  return found > 0 ? ((STORM_LEVEL - 1 + found) as AlertIntensity) : undefined;
}

/** One observation, prepared once for the outlooks of any number of places. */
export interface Sky {
  observedMs: number;
  cells: readonly StormCell[];
  courses: readonly Course[];
  unobserved: Ground;
  stormGround: StormGround | null;
  chance: Uint8Array | null;
}

/** Takes each part as the API serves it. The contours and the chance are null while missing. */
export function skyOf(
  cells: readonly StormCell[],
  observedMs: number,
  unobserved: readonly Polygon[] = [],
  contours: Pick<Contours, 'levels'> | null = null,
  chance: Uint8Array | null = null,
): Sky {
  return {
    observedMs,
    cells,
    courses: cells.map(courseOf),
    unobserved: groundOf(unobserved),
    stormGround: contours && stormGroundOf(contours),
    chance,
  };
}
