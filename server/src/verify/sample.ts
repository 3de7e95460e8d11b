import {
  chanceFrom,
  hazardOf,
  type ChanceWeights,
  type Ring,
  type StormCell,
} from '@storm-alert/domain';

import { forEachCase, MAIN_QUESTION, QUESTIONS, type Issue, type Level } from './replay.ts';

/** Cases kept from an episode for the main question, and its share of the loss. The others split as many again, and half the share. */
const MAIN = { cases: 8000, weight: 0.5 };
const OTHER = {
  cases: MAIN.cases / (QUESTIONS.length - 1),
  weight: MAIN.weight / 2 / (QUESTIONS.length - 1),
};
/** An episode in which a level hardly occurs counts as if it did this often. */
const LEAST_VARIANCE = 0.003;
/** A case far from any cell is kept this much more rarely than one that a storm reached. */
const RAREST = 0.01;

export interface Case {
  ring: Ring;
  level: Level;
  came: boolean;
  /** The weighted squared errors of an episode add up to about 1 − its Brier skill. */
  weight: number;
}

/** The cases kept from one forecast. */
export interface Batch {
  cells: readonly StormCell[];
  cases: Case[];
}

/**
 * An even sample of an episode's cases, weighted to stand for all. Most cases are clear skies that
 * teach little, so those that `rough` finds doubtful, or that a storm reached, are kept more often.
 */
export function sampleOf(issues: readonly Issue[], rough: ChanceWeights): Batch[] {
  const batches = issues.map(({ cells }): Batch => ({ cells, cases: [] }));
  const doubts = issues.map(({ cells, places }) => {
    const hazards = cells.map((cell) => hazardOf(cell, rough));
    return Float32Array.from(places, ({ lat, lon }) =>
      Math.max(RAREST, chanceFrom(hazards, { lat, lon, radiusKm: 20 }, 3, rough)),
    );
  });
  for (const question of QUESTIONS) {
    const forAll = (
      visit: (at: number, place: number, came: boolean, worth: number) => void,
    ): void =>
      issues.forEach((issue, at) =>
        forEachCase(issue, question, (place, came) =>
          visit(at, place, came, came ? 1 : doubts[at]![place]!),
        ),
      );
    let [count, storms, totalWorth] = [0, 0, 0];
    forAll((_at, _place, came, worth) => {
      count++;
      storms += Number(came);
      totalWorth += worth;
    });
    const { cases, weight } = question === MAIN_QUESTION ? MAIN : OTHER;
    const variance = Math.max(LEAST_VARIANCE, (storms / count) * (1 - storms / count));
    let due = 0.5;
    forAll((at, place, came, worth) => {
      const share = Math.min(1, (worth * cases) / totalWorth);
      due += share;
      if (due < 1) return;
      due--;
      const { lat, lon } = issues[at]!.places[place]!;
      batches[at]!.cases.push({
        ring: { lat, lon, radiusKm: question.radiusKm },
        level: question.level,
        came,
        weight: weight / (share * count * variance),
      });
    });
  }
  return batches;
}
