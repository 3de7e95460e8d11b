import { MINUTE_MS, type Signs } from '@storm-alert/domain';

import { encodeDbz, type Observation } from '../radar/field.ts';
import { pixelKm } from '../radar/grid.ts';
import { coverOf, measure, type Window } from './cover.ts';
import type { Tracked } from './tracking/trackerState.ts';

const CORE_CODE = encodeDbz(42);
const LOOK_BACK_MS = 20 * MINUTE_MS;
const BEHIND_MINUTES = 30;
const [AROUND_KM, REGION_KM] = [10, 40];
/** A share of the region, about 10 km², below which growth means little. */
const TRACE = 0.001;

const rounded = (value: number, digits: number): number => Number(value.toFixed(digits)) + 0;

/** The signs of a cell in the last frame. Earlier frames are looked at where its air was then. */
export function signsOf(
  { pixels, sightings, col, row, east, south }: Tracked,
  history: readonly Observation[],
): Signs {
  const { timeMs, field } = history.at(-1)!;
  const isRecent = (earlier: { timeMs: number }): boolean =>
    earlier.timeMs >= timeMs - LOOK_BACK_MS;
  const past = history.find(isRecent)!;
  const minutes = (timeMs - past.timeMs) / MINUTE_MS;
  const [now, then] = [coverOf(field), coverOf(past.field)];
  const upwind = (by: number, sigmaKm: number): Window => ({
    col: col - east * by,
    row: row - south * by,
    sigmaKm,
  });
  const here = upwind(0, AROUND_KM);
  const [near, nearThen] = [
    measure(now, 'heavy', here),
    measure(then, 'heavy', upwind(minutes, AROUND_KM)),
  ];
  const [wide, wideThen] = [
    measure(now, 'heavy', upwind(0, REGION_KM)),
    measure(then, 'heavy', upwind(minutes, REGION_KM)),
  ];
  return {
    coreKm2: rounded(pixels.filter((i) => field[i]! >= CORE_CODE).length * pixelKm(row) ** 2, 1),
    peakChangeDb: sightings.at(-1)!.maxDbz - sightings.find(isRecent)!.maxDbz,
    rainAround: rounded(measure(now, 'rain', here).share, 2),
    rainBehind: rounded(measure(now, 'rain', upwind(BEHIND_MINUTES, AROUND_KM)).share, 2),
    strongAround: rounded(measure(now, 'strong', here).share, 3),
    growth: rounded(Math.log((wide.share + TRACE) / (wideThen.share + TRACE)), 2),
    buildingKm: [
      rounded(near.eastKm - nearThen.eastKm, 1),
      rounded(near.northKm - nearThen.northKm, 1),
    ],
  };
}
