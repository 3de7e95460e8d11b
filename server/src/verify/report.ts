import type { Scores } from './score.ts';
import { mean, median } from './tally.ts';

const figure = (value: number, digits: number): string =>
  Number.isNaN(value) ? '–' : value.toFixed(digits);
const row = (name: string, ...values: string[]): string =>
  name.padEnd(34) + values.map((value) => value.padStart(8)).join('');

export function reportOf({
  issues,
  places,
  alerts,
  arrivalErrorsMinutes,
  leads,
  steadiness,
  strongCellsInCoverage,
}: Scores): string {
  const share = (count: number): string => `${figure((100 * count) / steadiness.cells, 1)}%`;
  return [
    `${issues} issue times, ${places} places; level 3, radius 10 km`,
    '',
    row('Alerts', 'POD', 'FAR', 'CSI'),
    ...Object.entries(alerts).map(([name, { pod, far, csi }]) =>
      row(`  ${name}`, figure(pod, 3), figure(far, 3), figure(csi, 3)),
    ),
    row('  arrival error, mean size (min)', figure(mean(arrivalErrorsMinutes.map(Math.abs)), 1)),
    row('  arrival bias, + is late (min)', figure(mean(arrivalErrorsMinutes), 1)),
    '',
    row('Lead', ...leads.map(({ minutes }) => `+${minutes}`)),
    row('  pixel CSI at 35 dBZ', ...leads.map(({ pixels }) => figure(pixels.csi, 3))),
    row('    persistence', ...leads.map(({ persistedPixels }) => figure(persistedPixels.csi, 3))),
    row(
      '  track error, median (km)',
      ...leads.map(({ trackErrorsKm }) => figure(median(trackErrorsKm), 1)),
    ),
    row(
      '    persistence',
      ...leads.map(({ persistedErrorsKm }) => figure(median(persistedErrorsKm), 1)),
    ),
    '',
    row('Cells of level 2 and up', String(steadiness.cells)),
    row('  new id, newly formed', share(steadiness.newIds)),
    row('  new id, split from another', share(steadiness.renamed)),
    row('  level changed', share(steadiness.levelChanges)),
    row('  level changed straight back', share(steadiness.flickers)),
    row('  arrow turned, mean (°)', figure(mean(steadiness.turnsDeg), 1)),
    row('Level 3 cells in the coverage', String(strongCellsInCoverage)),
  ].join('\n');
}
