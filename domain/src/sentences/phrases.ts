import type { Intensity } from '../intensity.ts';
import type { CompassPoint } from '../outlook/gap.ts';

/** The three ways in which something ends: at a clock time, about now, or after the forecast. */
export interface Ending {
  at: (clock: string) => string;
  now: string;
  beyond: (clock: string) => string;
}

/**
 * One language's sentences. `storm` is a level's short name, `when` comes from `about` or `now`,
 * `where` from `gap`, and a `place` of null is the current position.
 */
export interface Phrases {
  fullName: Record<Intensity, string>;
  name: Record<Intensity, string>;
  another: string;
  hazards: Record<Intensity, string>;
  advice: Record<Exclude<Intensity, 1>, string>;
  here: string;

  about: (clock: string) => string;
  now: string;
  countdown: (minutes: number, clock: string) => string;
  gap: (km: number, side: CompassPoint) => string;
  percent: (percent: number) => string;
  /** Stands before a percentage. */
  under: string;
  motion: Record<'closing' | 'abreast' | 'leaving' | 'still', string>;

  overhead: (storm: string) => string;
  likely: (storm: string, when: string) => string;
  likelyNear: (storm: string, when: string) => string;
  possible: (storm: string, when: string) => string;
  mayPass: (storm: string, where: string) => string;
  approaching: (storm: string, side: CompassPoint) => string;
  mayArrive: (storm: string, where: string, when: string) => string;
  possibleWithin: (storm: string, km: number, when: string) => string;

  within: (km: number, when: string) => string;
  chance: (percent: string) => string;
  chanceWithin: (percent: string, km: number) => string;
  chanceFromNow: (percent: string, km: number) => string;
  nowAt: (where: string) => string;
  closest: (where: string, when: string) => string;
  overOrNear: string;
  clears: Ending;
  spellEnds: Omit<Ending, 'now'>;
  leaves: (km: number) => Ending;

  stormsNearby: string;
  stormsPossible: string;
  stormsLikely: string;
  risk: (percent: string, strong: boolean, km: number, clock: string) => string;
  strongOrWorse: (percent: string, km: number) => string;
  anyRisk: (percent: string) => string;
  strongRisk: (percent: string) => string;
  clear: string;
  noneUntil: (km: number, clock: string) => string;
  noStormUntil: (km: number, clock: string) => string;
  thenUnobserved: (side: CompassPoint) => string;
  noneSeen: string;
  unobservedSide: (side: CompassPoint) => string;
  unobservedPlace: string;
  notRuledOut: string;

  /** About one cell, with the place named. */
  cell: {
    over: (place: string | null) => string;
    onTrack: (place: string | null, when: string) => string;
    overOrNear: (place: string | null, when: string) => string;
    mayPass: (place: string | null, where: string) => string;
    lies: (place: string | null, where: string) => string;
    staysOut: (place: string | null, km: number) => string;
    heading: (side: CompassPoint, kmh: number) => string;
    wasHeading: (side: CompassPoint, kmh: number) => string;
    still: string;
    wasStill: string;
  };

  /** About the region, for someone with no place. */
  area: {
    over: (storm: string, town: string) => string;
    beside: (storm: string, town: string) => string;
    near: (storm: string, town: string, where: string) => string;
    towards: (town: string, when: string) => string;
    strongestOf: (count: number) => string;
    quiet: string;
    noneSeen: string;
    partlyUnobserved: string;
  };

  alert: {
    issued: (storm: string, clock: string) => string;
    already: (km: number) => string;
    was: (km: number, clock: string) => string;
    wasDue: (km: number, when: string) => string;
    /** The spec's sentence. Null minutes are fewer than five. */
    expected: (storm: string, place: string | null, minutes: number | null) => string;
    arrived: (storm: string, place: string | null, km: number) => string;
    earlier: (storm: string, place: string | null, clock: string) => string;
    testTitle: string;
    testBody: string;
  };
}
