import type { Intensity } from '../intensity.ts';
import type { CompassPoint } from '../outlook/gap.ts';
import type { Approach } from '../outlook/schema.ts';

/**
 * One language's sentences. `storm` is a level's name and `where` comes from `gap`. A `place` of
 * null is the current position, and a `clock` of null is a time that has come.
 */
export interface Phrases {
  fullName: Record<Intensity, string>;
  name: Record<Intensity, string>;
  here: string;
  gap: (km: number, side: CompassPoint) => string;
  motion: Record<Exclude<Approach['motion'], 'unknown'>, string>;
  percent: (percent: number) => string;
  underTen: string;

  /** The first line. */
  seen: {
    overhead: (storm: string) => string;
    overheadBrief: string;
    edge: (storm: string) => string;
    veryClose: (storm: string) => string;
    possible: string;
    limited: string;
    none: string;
    clear: string;
    loading: string;
    noRadar: string;
  };
  /** The second. */
  forecast: {
    here: (percent: string, when?: string) => string;
    from: (clock: string) => string;
    fromNow: string;
    anyMinute: string;
    eases: (clock: string | null) => string;
    lasts: (clock: string) => string;
    noneUntil: (clock: string) => string;
  };
  /** The third, and the same when it is about a worse storm than the first. */
  hazards: Record<Intensity, string>;
  worse: Record<3 | 4, string>;

  limit: {
    motion: string;
    noForecast: string;
    blindSide: (side: CompassPoint) => string;
    blindHere: string;
    notRuledOut: string;
    asOf: (clock: string) => string;
    cutOff: string;
  };
  eta: {
    already: (km: number) => string;
    another: (km: number) => string;
    anyMinute: (km: number) => string;
    inMinutes: (km: number, minutes: number) => string;
    about: (km: number, clock: string) => string;
  };
  shelter: Record<Exclude<Intensity, 1>, string>;
  beReady: string;

  /** About one cell. */
  cell: {
    covers: (place: string | null) => string;
    lies: (place: string | null, where: string) => string;
    staysOut: (km: number) => string;
    heading: (side: CompassPoint, kmh: number) => string;
    wasHeading: (side: CompassPoint, kmh: number) => string;
    still: string;
    wasStill: string;
  };

  /** About the region, for someone with no place. */
  area: {
    beside: (storm: string, town: string) => string;
    near: (storm: string, town: string, where: string) => string;
    strongestOf: (count: number) => string;
    quiet: string;
    partlyUnobserved: string;
  };

  alert: {
    /** The spec's sentence, then the radius that it means. 0 minutes are fewer than five. */
    expected: (storm: string, place: string | null, minutes: number, km: number) => string;
    arrived: (storm: string, place: string | null, km: number) => string;
    overhead: string;
    chance: (percent: string) => string;
    earlier: (storm: string, place: string | null, clock: string) => string;
    others: (places: string) => string;
    hail: string;
    testTitle: string;
    testBody: string;
  };
}
