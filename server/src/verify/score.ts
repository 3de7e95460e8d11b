import {
  centroidAt,
  contactMinutes,
  haversineKm,
  HOUR_MS,
  INTENSITY_DBZ,
  isInCoverage,
  MINUTE_MS,
  SLOT_MINUTES,
  courseOf,
  TRACK_MINUTES,
  type Point,
  type StormCell,
} from '@storm-alert/domain';

import { extrapolate } from '../nowcast/extrapolate.ts';
import { analyse, type Analysis } from '../nowcast/nowcast.ts';
import { encodeDbz, UNOBSERVED, type Field, type Observation } from '../radar/field.ts';
import { Tally } from './tally.ts';
import { IN_AREA, pixelsWithin, RADIUS_KM, scoredPlaces, stormMask } from './truth.ts';

const FRAMES_BEFORE_ISSUE = 3;
const ALERT_LEVEL = 3;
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
  places: number;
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

function tallyPixels(tally: Tally, forecast: Field, observed: Field): void {
  for (let i = 0; i < observed.length; i++) {
    if (!IN_AREA[i] || observed[i] === UNOBSERVED) continue;
    tally.add(forecast[i]! >= RAIN_CODE && forecast[i] !== UNOBSERVED, observed[i]! >= RAIN_CODE);
  }
}

function steadinessOf(analyses: readonly Analysis[]): Scores['steadiness'] {
  const counts = {
    cells: 0,
    newIds: 0,
    renamed: 0,
    levelChanges: 0,
    flickers: 0,
    turnsDeg: [] as number[],
  };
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
      if (index > FRAMES_BEFORE_ISSUE)
        counts.turnsDeg.push(
          Math.abs(((cell.directionDeg - before.directionDeg + 540) % 360) - 180),
        );
    }
  });
  return counts;
}

/** Replays frames through the product's own analysis and alert rule. No forecast sees a later frame. */
export function scoreEvent(
  frames: readonly Observation[],
  onProgress: (done: number, total: number) => void,
): Scores {
  const analyses: Analysis[] = [];
  for (const index of frames.keys()) {
    analyses.push(analyse(frames.slice(0, index + 1), analyses.at(-1)?.tracker ?? null));
    onProgress(index + 1, 2 * frames.length);
  }
  const places = scoredPlaces(frames.map(({ field }) => field));
  const masks = frames.map(({ field }) => stormMask(field));
  const [stormNear, stormNearby] = [RADIUS_KM, 2 * RADIUS_KM].map((km) =>
    places.map((place) => {
      const disc = pixelsWithin(place, km);
      return masks.map((mask) => disc.some((i) => mask[i]));
    }),
  ) as [boolean[][], boolean[][]];

  const scores: Scores = {
    issues: 0,
    places: places.length,
    alerts: { product: new Tally(), persistence: new Tally(), nearby: new Tally() },
    arrivalErrorsMinutes: [],
    leads: TRACK_MINUTES.map((minutes) => ({
      minutes,
      pixels: new Tally(),
      persistedPixels: new Tally(),
      trackErrorsKm: [],
      persistedErrorsKm: [],
    })),
    steadiness: steadinessOf(analyses),
    strongCellsInCoverage: analyses
      .flatMap(({ cells }) => cells)
      .filter((cell) => cell.intensity >= ALERT_LEVEL && isInCoverage(centroidOf(cell))).length,
  };

  frames.forEach(({ timeMs, field }, index) => {
    onProgress(frames.length + index + 1, 2 * frames.length);
    if (index < FRAMES_BEFORE_ISSUE || timeMs + HOUR_MS > frames.at(-1)!.timeMs) return;
    scores.issues++;
    const { cells, motion } = analyses[index]!;
    const courses = cells
      .filter(({ intensity }) => intensity >= ALERT_LEVEL)
      .map((cell) => courseOf(cell));
    places.forEach(({ lat, lon }, place) => {
      if (stormNear[place]![index]) return;
      const arrival = frames.find(
        (later, at) => at > index && later.timeMs <= timeMs + HOUR_MS && stormNear[place]![at],
      );
      const contact = Math.min(
        ...courses.map((course) => contactMinutes(course, lat, lon, RADIUS_KM)),
      );
      scores.alerts.product.add(contact < Infinity, !!arrival);
      scores.alerts.persistence.add(contact === 0, !!arrival);
      scores.alerts.nearby.add(stormNearby[place]![index]!, !!arrival);
      if (arrival && contact < Infinity)
        scores.arrivalErrorsMinutes.push(contact - (arrival.timeMs - timeMs) / MINUTE_MS);
    });

    const forecast = extrapolate(field, motion);
    for (const lead of scores.leads) {
      const then = frames.findIndex((later) => later.timeMs === timeMs + lead.minutes * MINUTE_MS);
      if (then < 0) continue;
      tallyPixels(lead.pixels, forecast[lead.minutes / SLOT_MINUTES - 1]!, frames[then]!.field);
      tallyPixels(lead.persistedPixels, field, frames[then]!.field);
      for (const cell of cells.filter(({ intensity }) => intensity > 1)) {
        const later = analyses[then]!.cells.find(({ id }) => id === cell.id);
        if (!later) continue;
        lead.trackErrorsKm.push(haversineKm(centroidAt(cell, lead.minutes), centroidOf(later)));
        lead.persistedErrorsKm.push(haversineKm(centroidOf(cell), centroidOf(later)));
      }
    }
  });
  return scores;
}
