import { HORIZON_MINUTES, HORIZON_SLOTS, SLOT_MINUTES } from '@storm-alert/domain';

import { bilinear, type EchoMotion } from '../nowcast/motion/motionField.ts';
import type { Observation } from '../radar/field.ts';
import { BLOCK_KM, blur, emptyPlane, PLANE } from './blocks.ts';
import { coverOf, stormCoverOf } from './cover.ts';
import { pastHourOf } from './pastHour.ts';
import { isOnPlane, nearestBlock, windOf } from './wind.ts';

/** What speaks for a storm at one block and stop. docs/forecast.md gives each one's reason. */
export const TERMS = [
  'base',
  'timeAhead',
  'storm',
  'groundGrowth',
  'regionGrowth',
  'activity',
  'speed',
] as const;

const { width, height } = PLANE;
/** How far a storm strays from its forecast position. With no known motion it may go any way. */
const SPREAD = { km: 1.3, kmh: 6.5, unknownKmh: 25 };
/** In an hour, new storms add this share of the past hour's activity. */
const NEWBORN = 0.04;
/** Less storm cover than this gives a chance of about 1% at most. */
const LEAST_STORM = 3e-4;

/** Leaves small values as they are and never passes ±1, so no fault of the radar rules the chance. */
const limited = (growth: number): number => growth / Math.sqrt(1 + growth * growth);

/** Visits each block and stop that a storm could reach. `terms` is in the order of `TERMS`, and is reused. */
export function visitTerms(
  history: readonly Observation[],
  motion: EchoMotion,
  visit: (block: number, stop: number, terms: Float64Array) => void,
): void {
  const { field } = history.at(-1)!;
  const wind = windOf(motion);
  const { activity, groundGrowth, regionGrowth } = pastHourOf(history, wind);
  const standing = stormCoverOf(field, motion.standing.flat());
  const moving = coverOf(field).storm.map((cover, i) => cover - standing[i]!);
  const logActivity = activity.map((cover) => Math.log(cover + 0.001));
  const logSpeed = wind.east.map((east, i) =>
    Math.log(0.5 + (60 * BLOCK_KM * Math.sqrt(east ** 2 + wind.south[i]! ** 2)) / 40),
  );
  // Each stop looks upwind for a block's air, using the wind at the spot that the stop before found.
  const [east, south, growthOnPath] = [wind.east.slice(), wind.south.slice(), emptyPlane()];
  const terms = new Float64Array(TERMS.length).fill(1);

  for (let stop = 0; stop < HORIZON_SLOTS; stop++) {
    const minutes = (stop + 1) * SLOT_MINUTES;
    const [hours, midMinutes] = [minutes / 60, minutes - SLOT_MINUTES / 2];
    const spreadKm = SPREAD.km + hours * (motion.known ? SPREAD.kmh : SPREAD.unknownKmh);
    const comes = blur(moving, spreadKm);
    const stays = motion.standing.length > 0 ? blur(standing, spreadKm) : standing;
    terms[1] = Math.log(hours);
    for (let row = 0, i = 0; row < height; row++) {
      for (let col = 0; col < width; col++, i++) {
        let storm = stays[i]! + NEWBORN * hours * activity[i]!;
        const x = col - minutes * east[i]!;
        const y = row - minutes * south[i]!;
        if (isOnPlane(x, y)) {
          const from = nearestBlock(x, y);
          const midStep = nearestBlock(col - midMinutes * east[i]!, row - midMinutes * south[i]!);
          storm += bilinear(comes, width, x, y);
          growthOnPath[i]! += groundGrowth[midStep]! * SLOT_MINUTES;
          east[i] = wind.east[from]!;
          south[i] = wind.south[from]!;
        }
        if (storm < LEAST_STORM) continue;
        terms[2] = Math.log(storm);
        terms[3] = limited(growthOnPath[i]!);
        terms[4] = limited(regionGrowth[i]! * HORIZON_MINUTES);
        terms[5] = logActivity[i]!;
        terms[6] = logSpeed[i]!;
        visit(i, stop, terms);
      }
    }
  }
}
