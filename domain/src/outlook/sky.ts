import { courseOf, type Course } from '../reach.ts';
import { HORIZON_MINUTES, MINUTE_MS } from '../time.ts';
import type { Polygon, StormCell } from '../weather.ts';
import { groundOf, type Ground } from './ground.ts';

/** A course, and the same run backwards: the last contact is the first one of the way back. */
export interface RoundTrip {
  ahead: Course;
  back: Course;
}

/** One observation, prepared once for the outlooks of any number of places. */
export interface Sky {
  observedMs: number;
  /** Where the forecast ends. */
  horizonMs: number;
  cells: readonly StormCell[];
  trips: readonly RoundTrip[];
  unobserved: Ground;
}

function roundTripOf(cell: StormCell): RoundTrip {
  const ahead = courseOf(cell);
  const lastMinute = ahead.path.at(-3)!;
  const path = ahead.path.map((_, index) => {
    const mirrored = ahead.path[ahead.path.length - 3 - index + 2 * (index % 3)]!;
    return index % 3 === 0 ? lastMinute - mirrored : mirrored;
  });
  return { ahead, back: { ...ahead, path } };
}

export function skyOf(
  cells: readonly StormCell[],
  observedMs: number,
  unobserved: readonly Polygon[] = [],
): Sky {
  return {
    observedMs,
    horizonMs: observedMs + HORIZON_MINUTES * MINUTE_MS,
    cells,
    trips: cells.map(roundTripOf),
    unobserved: groundOf(unobserved),
  };
}
