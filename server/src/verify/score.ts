import {
  centroidAt,
  chanceAt,
  contactMinutes,
  courseOf,
  haversineKm,
  INTENSITY_DBZ,
  MINUTE_MS,
  SLOT_MINUTES,
  STORM_LEVEL,
  TRACK_MINUTES,
} from '@storm-alert/domain';

import { chancePlanesOf, type Weights } from '../chance/planes.ts';
import { extrapolate } from '../nowcast/extrapolate.ts';
import { encodeDbz, UNOBSERVED } from '../radar/field.ts';
import { ALERT_RULE, type Forecast, type Replay } from './replay.ts';
import { scoreWords, type Figures } from './scoreWords.ts';
import type { Scores } from './tally.ts';

const HEAVY = encodeDbz(INTENSITY_DBZ[1]);
const isHeavy = (code: number): boolean => code >= HEAVY && code !== UNOBSERVED;

/** The hour's chance is scored only where no storm is overhead yet. */
function scoreChance(
  { tallies }: Scores,
  { lattice }: Replay,
  { timeMs, over, later }: Forecast,
  planes: Uint8Array,
): void {
  const stops = later.map((frame) => {
    const minutes = (frame.timeMs - timeMs) / MINUTE_MS;
    return { stop: minutes / SLOT_MINUTES - 1, tally: tallies.of(`at ${minutes}`), frame };
  });
  lattice.points.forEach((point, place) => {
    const { at, by } = chanceAt(planes, point)!;
    for (const { stop, tally, frame } of stops) tally.add(at[stop]!, frame.over.lattice[place]!);
    const came = later.some((frame) => frame.over.lattice[place]);
    if (!over.lattice[place]) tallies.of('hour').add(by.at(-1)!, came);
  });
}

export function scoreAlerts({ tallies }: Scores, { lattice }: Replay, forecast: Forecast): void {
  const { level, radiusKm } = ALERT_RULE;
  const courses = forecast.cells.flatMap((cell) => (cell.intensity >= level ? courseOf(cell) : []));
  lattice.points.forEach(({ lat, lon }, place) => {
    if (forecast.inRadius[place]) return;
    const came = forecast.later.some(({ inRadius }) => inRadius[place]);
    const fires = courses.some((course) => contactMinutes(course, lat, lon, radiusKm) < Infinity);
    tallies.of('alerts').add(fires, came);
    tallies.of('nearby').add(forecast.nearby[place]!, came);
  });
}

/** The forecast pictures and the cells' tracks. */
export function scoreMotion(scores: Scores, { area }: Replay, forecast: Forecast): void {
  const { timeMs, field, motion, cells, later } = forecast;
  for (const minutes of TRACK_MINUTES) {
    const then = later.find((frame) => frame.timeMs === timeMs + minutes * MINUTE_MS);
    if (!then) continue;
    const picture = extrapolate(field, motion, [minutes])[0]!;
    const pixels = scores.tallies.of(`pixels ${minutes}`);
    for (let i = 0; i < area.length; i++)
      if (area[i] && then.field[i] !== UNOBSERVED)
        pixels.add(isHeavy(picture[i]!), isHeavy(then.field[i]!));
    for (const cell of cells.filter(({ intensity }) => intensity >= STORM_LEVEL)) {
      const found = then.cells.find(({ id }) => id === cell.id);
      if (found)
        scores.note(
          `track ${minutes}`,
          haversineKm(centroidAt(cell, minutes), centroidAt(found, 0)),
        );
    }
  }
}

/** Adds how every forecast of one sequence did. */
export function addScores(scores: Scores, replayed: Replay, weights: Weights): Scores {
  let figures: Figures | undefined;
  for (const forecast of replayed.forecasts) {
    const planes = chancePlanesOf(forecast.history, forecast.motion, weights);
    scores.note('forecasts', 1);
    scoreChance(scores, replayed, forecast, planes);
    scoreAlerts(scores, replayed, forecast);
    scoreMotion(scores, replayed, forecast);
    figures = scoreWords(scores, replayed.towns.points, forecast, planes, figures);
  }
  return scores;
}
