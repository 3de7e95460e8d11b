import { MINUTE_MS } from '@storm-alert/domain';

import type { Observation } from '../../radar/field.ts';
import { Evidence } from './evidence.ts';
import { bilinear, nodeAt, speedAt, stillMotion, type Motion } from './motionField.ts';
import { reliefOf, type Relief, type Slopes } from './relief.ts';
import { scanAges } from './repeats.ts';
import { stepsOf, type Pair, type Step } from './steps.ts';

/** Three pairs average out one frame's noise and still follow a storm that turns. */
const PAIRS = 3;
/** Cells change beyond recognition in a longer gap. */
const LONGEST_GAP_MINUTES = 20;
const COARSE_PASSES = 3;
/** How much evidence it takes to leave the wider window's motion: of matched peaks, and of slopes. */
const PULL = { peaks: 0.05, slopes: 0.1 };
/** A peak that stays put within about 50 km of one that moves is tied to the ground, and says little of the wind. */
const GROUNDED = { px: 60, weight: 0.001 };
/** So is a slope that fits its own place this much better than the moved one, in motion of over 10 km/h. */
const GROUNDED_SLOPE = { shareOfMisfit: 0.15, leastPxAMinute: 0.2 };

function roughMotion(steps: readonly Step[], start: Motion): Motion {
  const evidence = new Evidence();
  const moving = steps.filter(({ still }) => !still);
  for (const { to, east, south, still, likeness } of steps) {
    const grounded =
      still &&
      moving.some(
        (other) => Math.hypot(other.to.col - to.col, other.to.row - to.row) < GROUNDED.px,
      );
    // A storm's core outweighs the bumps in the rain around it.
    const weight = grounded ? GROUNDED.weight : likeness * (to.db / 20) ** 4;
    evidence.add(to.col, to.row, 1, 0, east, weight);
    evidence.add(to.col, to.row, 0, 1, south, weight);
  }
  return evidence.solve(start, PULL.peaks);
}

/** Lucas–Kanade on the direction of the slope, linear around `motion`. */
function compare(
  evidence: Evidence,
  before: Slopes,
  after: Slopes,
  minutesAt: Float32Array,
  motion: Motion,
): void {
  const { scale, width, height, east, south } = after;
  for (let row = 1; row < height - 1; row++) {
    const y = (row + 0.5) * scale;
    for (let col = 1, i = row * width + 1; col < width - 1; col++, i++) {
      const ax = east[i]!;
      const ay = south[i]!;
      const now = ax * ax + ay * ay;
      if (now === 0) continue;
      const x = (col + 0.5) * scale;
      const reach = minutesAt[nodeAt(x, y)]! / scale;
      if (reach === 0) continue;
      const speedX = speedAt(motion.east, x, y);
      const speedY = speedAt(motion.south, x, y);
      const fromX = col - speedX * reach;
      const fromY = row - speedY * reach;
      if (!(fromX >= 0 && fromX < width - 1 && fromY >= 0 && fromY < height - 1)) continue;
      const bx = bilinear(before.east, width, fromX, fromY);
      const by = bilinear(before.south, width, fromX, fromY);
      const along = ax * bx + ay * by;
      // Echo that is in one frame only, or slopes the other way, has formed or died there.
      if (along <= 0) continue;
      const misfitInPlace = (ax - before.east[i]!) ** 2 + (ay - before.south[i]!) ** 2;
      if (
        speedX * speedX + speedY * speedY > GROUNDED_SLOPE.leastPxAMinute ** 2 &&
        misfitInPlace < GROUNDED_SLOPE.shareOfMisfit * ((ax - bx) ** 2 + (ay - by) ** 2)
      )
        continue;
      // The angle left between the two slopes, and how the slope's angle changes eastwards and southwards.
      const turn = (ax * by - ay * bx) / along;
      const bendX =
        (ax * (south[i + 1]! - south[i - 1]!) - ay * (east[i + 1]! - east[i - 1]!)) / (2 * now);
      const bendY =
        (ax * (south[i + width]! - south[i - width]!) -
          ay * (east[i + width]! - east[i - width]!)) /
        (2 * now);
      // Each level has the same say over the same ground. A wide angle or a sharp bend is not linear.
      const weight =
        ((scale / 2) ** 2 * along) / (1 + 2 * turn * turn) / (1 + bendX * bendX + bendY * bendY);
      evidence.add(x, y, bendX, bendY, bendX * speedX + bendY * speedY + turn / reach, weight);
    }
  }
}

/** The last few pairs of frames, newest first. */
export function pairsOf(history: readonly Observation[]): Pair[] {
  const pairs: Pair[] = [];
  const ages = scanAges(history, PAIRS + 1);
  for (let i = history.length - 1; i > 0 && pairs.length < PAIRS; i--) {
    const minutes = (history[i]!.timeMs - history[i - 1]!.timeMs) / MINUTE_MS;
    if (minutes > LONGEST_GAP_MINUTES) break;
    const [ageBefore, ageAfter] = [ages.at(-2 - pairs.length)!, ages.at(-1 - pairs.length)!];
    pairs.push({
      minutesAt: ageAfter.map((age, node) => minutes + ageBefore[node]! - age),
      before: reliefOf(history[i - 1]!.field),
      after: reliefOf(history[i]!.field),
    });
  }
  return pairs;
}

function refine(
  motion: Motion,
  pairs: readonly Pair[],
  levelsOf: (relief: Relief) => Slopes[],
): Motion {
  const evidence = new Evidence();
  for (const { before, after, minutesAt } of pairs) {
    const earlier = levelsOf(before);
    levelsOf(after).forEach((level, at) =>
      compare(evidence, earlier[at]!, level, minutesAt, motion),
    );
  }
  return evidence.solve(motion, PULL.slopes);
}

/**
 * Matched peaks give the rough motion, and slopes refine it. Growth and decay move neither.
 * If no peak can be matched, nothing is `measured` and the motion stays at `start`.
 */
export function estimateMotion(
  pairs: readonly Pair[],
  start: Motion = stillMotion(),
): Motion & { measured: boolean } {
  const steps = stepsOf(pairs);
  let motion = roughMotion(steps, start);
  for (let pass = 0; pass < COARSE_PASSES; pass++)
    motion = refine(motion, pairs, ({ coarser }) => coarser);
  return { ...refine(motion, pairs, ({ fine }) => [fine]), measured: steps.length > 0 };
}
