import type { Contours } from '../contours.ts';
import { STORM_LEVEL, type Intensity } from '../intensity.ts';
import { courseOf, type Course } from '../reach.ts';
import type { Point, Polygon, StormCell } from '../weather.ts';
import { gapToGround, groundOf, groundOfContour, patchKm2, type Ground } from './ground.ts';

/** A storm is this much ground with 40 dBZ or more, and it is over a place when it is this near. */
const STORM = { leastKm2: 4, overKm: 2 };

/** The ground under storms, then its parts that are strong, and very strong. */
export type StormGround = readonly Ground[];

export function stormGroundOf({ levels }: Contours): StormGround {
  const [moderate = [], ...stronger] = levels.slice(STORM_LEVEL - 1).map(groundOfContour);
  return [moderate.filter((patch) => patchKm2(patch) >= STORM.leastKm2), ...stronger];
}

/** The level measured at a place that has a storm over it. A cell's core may be far away. */
export function levelOver(stormGround: StormGround, point: Point): Intensity | undefined {
  let found = 0;
  while (stormGround[found] && gapToGround(stormGround[found]!, point, STORM.overKm)) found++;
  return found > 0 ? ((STORM_LEVEL - 1 + found) as Intensity) : undefined;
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
  contours: Contours | null = null,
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
