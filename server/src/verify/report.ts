import { BANDS, type ChanceTally } from './chanceScore.ts';
import { MAIN_QUESTION, QUESTIONS } from './replay.ts';
import type { Scores } from './score.ts';
import { mean, median, type Tally } from './tally.ts';

export interface EpisodeResult {
  name: string;
  scores: Scores;
  /** For each of `QUESTIONS`. */
  chances: ChanceTally[];
  /** For the main question, by the weights that the app has. */
  shipped: ChanceTally;
}

/** Fewer cases in a band say nothing of its reliability. */
const LEAST_CASES = 50;

const figure = (value: number, digits: number): string =>
  Number.isNaN(value) ? '–' : value.toFixed(digits);
const row = (name: string, ...values: string[]): string =>
  name.padEnd(34) + values.map((value) => value.padStart(9)).join('');
/** An episode in which nothing happened has no score, and is left out of the mean. */
const meanOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  mean(items.map(valueOf).filter((value) => !Number.isNaN(value)));

function episodeTable(episodes: readonly EpisodeResult[]): string[] {
  const columns = (some: readonly EpisodeResult[], rule: keyof Scores['alerts']): string[] =>
    (['pod', 'far', 'csi'] satisfies (keyof Tally)[]).map((score) =>
      figure(
        meanOf(some, ({ scores }) => scores.alerts[rule][score]),
        3,
      ),
    );
  const line = (name: string, some: readonly EpisodeResult[]): string =>
    row(
      `  ${name}`,
      String(some.reduce((sum, { scores }) => sum + scores.issues, 0)),
      ...columns(some, 'product'),
      figure(
        meanOf(some, ({ chances }) => chances[QUESTIONS.indexOf(MAIN_QUESTION)]!.brierSkill),
        3,
      ),
      figure(
        meanOf(some, ({ shipped }) => shipped.brierSkill),
        3,
      ),
    );
  return [
    row(
      `Level ${MAIN_QUESTION.level} within ${MAIN_QUESTION.radiusKm} km`,
      'issues',
      'POD',
      'FAR',
      'CSI',
      'Brier',
      'shipped',
    ),
    ...episodes.map((episode) => line(episode.name, [episode])),
    line('mean', episodes),
    ...(['persistence', 'nearby'] as const).map((rule) =>
      row(`    ${rule}`, '', ...columns(episodes, rule)),
    ),
  ];
}

function chanceTable(episodes: readonly EpisodeResult[]): string[] {
  return [
    row(
      'Chance; said / came in %',
      'Brier',
      'worst',
      'episodes',
      ...BANDS.map((from) => `${100 * from}+`),
    ),
    ...QUESTIONS.map(({ level, radiusKm }, at) => {
      const tallies = episodes.map(({ chances }) => chances[at]!);
      const skills = tallies
        .map(({ brierSkill }) => brierSkill)
        .filter((skill) => !Number.isNaN(skill));
      const bands = BANDS.map((_, band) => {
        const [cases, said, came] = (['cases', 'said', 'came'] as const).map((count) =>
          tallies.reduce((sum, { bands }) => sum + bands[band]![count], 0),
        ) as [number, number, number];
        return cases < LEAST_CASES
          ? '–'
          : `${figure((100 * said) / cases, 0)} / ${figure((100 * came) / cases, 0)}`;
      });
      const worst = skills.length > 0 ? Math.min(...skills) : NaN;
      return row(
        `  level ${level} within ${radiusKm} km`,
        figure(mean(skills), 3),
        figure(worst, 3),
        String(skills.length),
        ...bands,
      );
    }),
  ];
}

function trackTable(all: readonly Scores[]): string[] {
  const line = (
    name: string,
    digits: number,
    valueOf: (leads: Scores['leads']) => number,
  ): string =>
    row(
      name,
      ...all[0]!.leads.map((_, at) => figure(valueOf(all.map(({ leads }) => leads[at]!)), digits)),
    );
  const arrivals = all.flatMap(({ arrivalErrorsMinutes }) => arrivalErrorsMinutes);
  return [
    row('Lead', ...all[0]!.leads.map(({ minutes }) => `+${minutes}`)),
    line('  pixel CSI at 35 dBZ', 3, (leads) => meanOf(leads, ({ pixels }) => pixels.csi)),
    line('    persistence', 3, (leads) =>
      meanOf(leads, ({ persistedPixels }) => persistedPixels.csi),
    ),
    line('  track error, median (km)', 1, (leads) =>
      median(leads.flatMap((lead) => lead.trackErrorsKm)),
    ),
    line('    persistence', 1, (leads) => median(leads.flatMap((lead) => lead.persistedErrorsKm))),
    row('Arrival error, mean size (min)', figure(mean(arrivals.map(Math.abs)), 1)),
    row('Arrival bias, + is late (min)', figure(mean(arrivals), 1)),
  ];
}

function steadinessTable(all: readonly Scores[]): string[] {
  const total = (countOf: (scores: Scores) => number): number =>
    all.reduce((sum, scores) => sum + countOf(scores), 0);
  const cells = total(({ steadiness }) => steadiness.cells);
  const share = (count: 'newIds' | 'renamed' | 'levelChanges' | 'flickers'): string =>
    `${figure((100 * total(({ steadiness }) => steadiness[count])) / cells, 1)}%`;
  return [
    row('Cells of level 2 and up', String(cells)),
    row('  new id, newly formed', share('newIds')),
    row('  new id, split from another', share('renamed')),
    row('  level changed', share('levelChanges')),
    row('  level changed straight back', share('flickers')),
    row(
      '  arrow turned, mean (°)',
      figure(mean(all.flatMap(({ steadiness }) => steadiness.turnsDeg)), 1),
    ),
    row('Level 3 cells in the coverage', String(total((scores) => scores.strongCellsInCoverage))),
  ];
}

export function reportOf(episodes: readonly EpisodeResult[], leftOut: boolean): string {
  const all = episodes.map(({ scores }) => scores);
  const note = leftOut
    ? 'Brier skill and reliability are by weights fitted without the episode. "Shipped" is by the app’s own, which may have seen it.'
    : 'No episode is left out: all chances are by the app’s own weights, which may have been fitted on these frames.';
  return [
    episodeTable(episodes),
    chanceTable(episodes),
    [note],
    trackTable(all),
    steadinessTable(all),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
