import { TRACK_MINUTES } from '@storm-alert/domain';

import { mean, quantile, type Scores } from './tally.ts';

type Measure = 'pod' | 'far' | 'csi' | 'brierSkill';

const FIGURES = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90];

const figure = (value: number, digits = 0): string =>
  Number.isNaN(value) ? '–' : value.toFixed(digits);
const percent = (outcomes: readonly number[]): string => figure(100 * mean(outcomes), 1);
const row = (name: string, ...values: (string | number)[]): string =>
  name.padEnd(48) + values.map((value) => String(value).padStart(10)).join('');

/** Each episode counts the same. One in which nothing happened has no score, and is left out. */
function meanScore(episodes: readonly Scores[], name: string, measure: Measure): string {
  const scores = episodes.map(({ tallies }) => tallies.of(name)[measure]);
  return figure(mean(scores.filter((score) => !Number.isNaN(score))), 3);
}

const pooled = (episodes: readonly Scores[], name: string): number[] =>
  episodes.flatMap(({ values }) => values.of(name));

function episodeTable(byEpisode: Map<string, Scores>): string[] {
  const rule = (some: readonly Scores[], name: string): string[] =>
    (['pod', 'far', 'csi'] as const).map((measure) => meanScore(some, name, measure));
  const line = (name: string, some: readonly Scores[]): string => {
    const skill = meanScore(some, 'hour', 'brierSkill');
    return row(`  ${name}`, pooled(some, 'forecasts').length, skill, ...rule(some, 'alerts'));
  };
  const all = [...byEpisode.values()];
  return [
    row('The chance, and the alert rule', 'forecasts', 'Brier', 'POD', 'FAR', 'CSI'),
    ...[...byEpisode].map(([name, scores]) => line(name, [scores])),
    line('mean', all),
    row('  alerting whenever a storm is within 20 km', '', '', ...rule(all, 'nearby')),
  ];
}

function wordsTable(all: readonly Scores[]): string[] {
  const share = (label: string, outcomes: number[]): string =>
    row(`  ${label}`, outcomes.length, percent(outcomes));
  const [waits, words] = [pooled(all, 'wait'), pooled(all, 'words')];
  const early = waits.map((minutes) => +(minutes < 0));
  return [
    row('The words at towns, read 8 minutes late', 'cases', '%'),
    ...FIGURES.map((shown) =>
      share(`hit after "${shown || 'under 10'}%"`, pooled(all, `shown ${shown}`)),
    ),
    share('hit in the hour after an all-clear', pooled(all, 'hit after clear')),
    share('hit later in the hour than "may ease"', pooled(all, 'hit after ease')),
    share('arrivals before the "from" time', early),
    share('"overhead" with a storm within 2 km', pooled(all, 'overhead true')),
    share('storms within 2 km that are called overhead', pooled(all, 'overhead told')),
    share('a chance from 25% up moves 20 points in 5 min', pooled(all, 'jump 5')),
    share('the same where frames are 10 minutes apart', pooled(all, 'jump 10')),
    row('Median wait after the "from" time, minutes', figure(quantile(waits, 0.5))),
    row('Words, in nine English forecasts of ten', figure(quantile(words, 0.9))),
    row(
      'Forecasts with more than one percentage',
      pooled(all, 'percentages').filter((count) => count > 1).length,
    ),
  ];
}

function leadTimeTable(all: readonly Scores[]): string[] {
  const line = (name: string, valueAt: (minutes: number) => string): string =>
    row(name, ...TRACK_MINUTES.map(valueAt));
  return [
    line('Minutes ahead', (at) => `+${at}`),
    line('  Brier skill of the chance at that stop', (at) =>
      meanScore(all, `at ${at}`, 'brierSkill'),
    ),
    line('  pixel CSI at 35 dBZ', (at) => meanScore(all, `pixels ${at}`, 'csi')),
    line('  median track error, km', (at) => figure(quantile(pooled(all, `track ${at}`), 0.5), 1)),
  ];
}

export function scoreTables(byEpisode: Map<string, Scores>, leftOut: boolean): string {
  const all = [...byEpisode.values()];
  const note = leftOut
    ? 'Each episode is scored by weights fitted without it.'
    : 'No episode is left out: all chances are by the shipped weights, which may have been fitted on these frames.';
  return [episodeTable(byEpisode), wordsTable(all), leadTimeTable(all), [note]]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
