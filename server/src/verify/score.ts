import {
  centroidAt,
  contactMinutes,
  courseOf,
  haversineKm,
  INTENSITY_DBZ,
  isInCoverage,
  MINUTE_MS,
  TRACK_MINUTES,
  type Point,
  type StormCell,
} from '@storm-alert/domain';

import { extrapolate } from '../nowcast/extrapolate.ts';
import type { Analysis } from '../nowcast/nowcast.ts';
import { encodeDbz, UNOBSERVED, type Field } from '../radar/field.ts';
import { forEachCase, MAIN_QUESTION, type Issue, type Replay } from './replay.ts';
import { Tally } from './tally.ts';

/** Motion has all its frames from this one on. */
const SETTLED_FRAME = 4;
const RAIN_CODE = encodeDbz(INTENSITY_DBZ[1]);

interface LeadScores {
  minutes: number;
  pixels: Tally;
  persistedPixels: Tally;
  trackErrorsKm: number[];
  persistedErrorsKm: number[];
}

export interface Scores {
  issues: number;
  alerts: { product: Tally; persistence: Tally; nearby: Tally };
  /** Forecast minus observed first contact, for each hit. */
  arrivalErrorsMinutes: number[];
  leads: LeadScores[];
  /** Over every cell of level 2 and up in every frame but the first. */
  steadiness: {
    cells: number;
    newIds: number;
    renamed: number;
    levelChanges: number;
    flickers: number;
    turnsDeg: number[];
  };
  strongCellsInCoverage: number;
}

const centroidOf = (cell: StormCell): Point => ({ lat: cell.centroidLat, lon: cell.centroidLon });

function tallyPixels(tally: Tally, area: Uint8Array, forecast: Field, observed: Field): void {
  for (let i = 0; i < observed.length; i++) {
    if (!area[i] || observed[i] === UNOBSERVED) continue;
    tally.add(forecast[i]! >= RAIN_CODE && forecast[i] !== UNOBSERVED, observed[i]! >= RAIN_CODE);
  }
}

function addSteadiness(counts: Scores['steadiness'], analyses: readonly Analysis[]): void {
  analyses.forEach(({ cells, ancestry }, index) => {
    for (const cell of index > 0 ? cells.filter(({ intensity }) => intensity > 1) : []) {
      const [before, earlier] = [1, 2].map((back) =>
        analyses[index - back]?.cells.find(({ id }) => id === cell.id),
      );
      counts.cells++;
      if (cell.trend === 'new') counts[ancestry[cell.id] ? 'renamed' : 'newIds']++;
      if (!before) continue;
      if (before.intensity !== cell.intensity) counts.levelChanges++;
      if (before.intensity !== cell.intensity && earlier?.intensity === cell.intensity)
        counts.flickers++;
      if (index >= SETTLED_FRAME)
        counts.turnsDeg.push(
          Math.abs(((cell.directionDeg - before.directionDeg + 540) % 360) - 180),
        );
    }
  });
}

function addAlerts({ alerts, arrivalErrorsMinutes }: Scores, issue: Issue): void {
  const { level, radiusKm } = MAIN_QUESTION;
  const courses = issue.cells
    .filter(({ intensity }) => intensity >= level)
    .map((cell) => courseOf(cell));
  forEachCase(issue, MAIN_QUESTION, (place, came) => {
    const { lat, lon } = issue.places[place]!;
    const contact = courses.reduce(
      (first, course) => Math.min(first, contactMinutes(course, lat, lon, radiusKm)),
      Infinity,
    );
    alerts.product.add(contact < Infinity, came);
    alerts.persistence.add(contact === 0, came);
    alerts.nearby.add(issue.nowKm[level][place]! <= 2 * radiusKm, came);
    if (came && contact < Infinity)
      arrivalErrorsMinutes.push(
        contact - issue.later.find(({ km }) => km[level][place]! <= radiusKm)!.minutes,
      );
  });
}

function addLeads({ leads }: Scores, { frames, analyses, area }: Replay, index: number): void {
  const [{ timeMs, field }, { cells, motion }] = [frames[index]!, analyses[index]!];
  for (const lead of leads) {
    const then = frames.findIndex((later) => later.timeMs === timeMs + lead.minutes * MINUTE_MS);
    if (then < 0) continue;
    tallyPixels(
      lead.pixels,
      area,
      extrapolate(field, motion, [lead.minutes])[0]!,
      frames[then]!.field,
    );
    tallyPixels(lead.persistedPixels, area, field, frames[then]!.field);
    for (const cell of cells.filter(({ intensity }) => intensity > 1)) {
      const later = analyses[then]!.cells.find(({ id }) => id === cell.id);
      if (!later) continue;
      lead.trackErrorsKm.push(haversineKm(centroidAt(cell, lead.minutes), centroidOf(later)));
      lead.persistedErrorsKm.push(haversineKm(centroidOf(cell), centroidOf(later)));
    }
  }
}

export function noScores(): Scores {
  return {
    issues: 0,
    alerts: { product: new Tally(), persistence: new Tally(), nearby: new Tally() },
    arrivalErrorsMinutes: [],
    leads: TRACK_MINUTES.map((minutes) => ({
      minutes,
      pixels: new Tally(),
      persistedPixels: new Tally(),
      trackErrorsKm: [],
      persistedErrorsKm: [],
    })),
    steadiness: { cells: 0, newIds: 0, renamed: 0, levelChanges: 0, flickers: 0, turnsDeg: [] },
    strongCellsInCoverage: 0,
  };
}

/** Adds how the alert rule, the forecast pictures and the tracks did on one sequence. */
export function addScores(scores: Scores, replayed: Replay): Scores {
  addSteadiness(scores.steadiness, replayed.analyses);
  scores.strongCellsInCoverage += replayed.analyses
    .flatMap(({ cells }) => cells)
    .filter(
      (cell) => cell.intensity >= MAIN_QUESTION.level && isInCoverage(centroidOf(cell)),
    ).length;
  for (const issue of replayed.issues) {
    scores.issues++;
    addAlerts(scores, issue);
    addLeads(scores, replayed, issue.index);
  }
  return scores;
}
