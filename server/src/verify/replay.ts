import {
  HOUR_MS,
  MINUTE_MS,
  RADII_KM,
  type Bounds,
  type Point,
  type StormCell,
} from '@storm-alert/domain';

import { analyseAll, type Analysis } from '../nowcast/nowcast.ts';
import type { Observation } from '../radar/field.ts';
import { GRID_BOUNDS } from '../radar/grid.ts';
import { FAR_KM, Truth } from './truth.ts';

export const LEVELS = [2, 3, 4] as const;
export type Level = (typeof LEVELS)[number];

/** Where forecasts are scored, and from how long after a sequence begins. */
export interface Scope {
  bounds: Bounds;
  warmUpMinutes: number;
}
export const WHOLE_GRID: Scope = { bounds: GRID_BOUNDS, warmUpMinutes: 10 };
/** The cases on which pysteps was measured. */
export const COVERAGE_BOX: Scope = { bounds: [6.3, 43.2, 10.6, 46.6], warmUpMinutes: 15 };

/** One forecast and what came of it. Distances are from each place to the nearest storm of each level. */
export interface Issue {
  /** The frame's place in its sequence. */
  index: number;
  cells: StormCell[];
  places: readonly Point[];
  nowKm: Record<Level, Uint8Array>;
  /** The least of the next hour. */
  soonKm: Record<Level, Uint8Array>;
  /** Each frame of that hour. */
  later: { minutes: number; km: Record<Level, Uint8Array> }[];
}

export interface Replay {
  frames: readonly Observation[];
  analyses: Analysis[];
  /** 1 for each pixel that is scored. */
  area: Uint8Array;
  issues: Issue[];
}

const byLevel = (make: (level: Level) => Uint8Array): Record<Level, Uint8Array> => ({
  2: make(2),
  3: make(3),
  4: make(4),
});

/** Runs frames through the product's own analysis, which never sees a later frame. */
export function replay(frames: readonly Observation[], { bounds, warmUpMinutes }: Scope): Replay {
  const analyses = [...analyseAll(frames)];
  const truth = new Truth(
    frames.map(({ field }) => field),
    bounds,
  );
  const seen = frames.map(({ timeMs, field }) => ({
    timeMs,
    km: byLevel((level) => truth.distancesKm(field, level)),
  }));
  const issues = seen.flatMap(({ timeMs, km: nowKm }, index): Issue[] => {
    const warm = timeMs - frames[0]!.timeMs >= warmUpMinutes * MINUTE_MS;
    if (!warm || timeMs + HOUR_MS > frames.at(-1)!.timeMs) return [];
    const later = seen
      .filter((frame) => frame.timeMs > timeMs && frame.timeMs <= timeMs + HOUR_MS)
      .map((frame) => ({ minutes: (frame.timeMs - timeMs) / MINUTE_MS, km: frame.km }));
    const soonKm = byLevel((level) =>
      later
        .map(({ km }) => km[level])
        .reduce(
          (least, km) => least.map((value, i) => Math.min(value, km[i]!)),
          nowKm[level].map(() => FAR_KM),
        ),
    );
    return [{ index, cells: analyses[index]!.cells, places: truth.places, nowKm, soonKm, later }];
  });
  return { frames, analyses, area: truth.area, issues };
}

/** A level and a radius to forecast for. */
export interface Question {
  level: Level;
  radiusKm: number;
}
/** The app's defaults. */
export const MAIN_QUESTION: Question = { level: 3, radiusKm: 10 };
export const QUESTIONS: readonly Question[] = LEVELS.flatMap((level) =>
  RADII_KM.map((radiusKm) =>
    level === MAIN_QUESTION.level && radiusKm === MAIN_QUESTION.radiusKm
      ? MAIN_QUESTION
      : { level, radiusKm },
  ),
);

/** A case is a place with no storm of the level within the radius yet. `came` is whether one did in the hour. */
export function forEachCase(
  { places, nowKm, soonKm }: Issue,
  { level, radiusKm }: Question,
  visit: (place: number, came: boolean) => void,
): void {
  const [now, soon] = [nowKm[level], soonKm[level]];
  for (let place = 0; place < places.length; place++)
    if (now[place]! > radiusKm) visit(place, soon[place]! <= radiusKm);
}
