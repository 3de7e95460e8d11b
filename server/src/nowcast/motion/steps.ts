import KDBush from 'kdbush';

import { FASTEST_PX_A_MINUTE, nodeAt } from './motionField.ts';
import type { Peak } from './peaks.ts';
import type { Relief, Slopes } from './relief.ts';

/** Two frames in a row. */
export interface Pair {
  before: Relief;
  after: Relief;
  /** The time between the two scans, at each node. It is 0 where one scan was used for both. */
  minutesAt: Float32Array;
}

/** A peak's move from one frame to the next, in pixels a minute. */
export interface Step {
  from: Peak;
  to: Peak;
  east: number;
  south: number;
  still: boolean;
  /** How alike the two peaks are, from 0 to 1. */
  likeness: number;
  /** The likeness of all steps around it that agree with it, its own included. */
  support: number;
}

/** A peak this near to where one was has stayed. That is rarely chance, so it wins any tie, however it has grown. */
const STILL = { px: 1.3, leastLikeness: 0.5, bonus: 2 };
/** A peak that differs by more is another storm, unless it has stayed. */
const MOST_CHANGE_DB = 12;
const LEAST_LIKENESS = 0.4;
/** Steps support each other within about 50 km, if they differ by less than about 30 km/h. */
const AROUND_PX = 60;
const AGREEING_PX_A_MINUTE = 0.6;
/** A step is a mismatch if a moving peak within about 25 km, and hardly weaker, has twice its support. */
const STRAY = { px: 30, weakerDb: 4, share: 0.5 };
const PATCH_REACH = 4;

/** The mean cosine between the slopes around two peaks, where both have echo. */
function shapeLikeness(before: Slopes, from: Peak, after: Slopes, to: Peak): number {
  const { width, scale } = after;
  const [i, j] = [from, to].map(
    ({ col, row }) => ((row / scale) | 0) * width + ((col / scale) | 0),
  ) as [number, number];
  let [along, total] = [0, 0];
  for (let down = -PATCH_REACH; down <= PATCH_REACH; down++) {
    for (let k = down * width - PATCH_REACH; k <= down * width + PATCH_REACH; k++) {
      const ax = before.east[i + k] ?? 0;
      const ay = before.south[i + k] ?? 0;
      const bx = after.east[j + k] ?? 0;
      const by = after.south[j + k] ?? 0;
      along += ax * bx + ay * by;
      total += Math.sqrt((ax * ax + ay * ay) * (bx * bx + by * by));
    }
  }
  return along / total;
}

function indexOf(points: readonly Peak[]): KDBush {
  const index = new KDBush(points.length);
  for (const { col, row } of points) index.add(col, row);
  return index.finish();
}

function possibleSteps({ before, after, minutesAt }: Pair): Step[] {
  const earlier = indexOf(before.peaks);
  return after.peaks.flatMap((to) => {
    const minutes = minutesAt[nodeAt(to.col, to.row)]!;
    if (minutes === 0) return [];
    return earlier.within(to.col, to.row, FASTEST_PX_A_MINUTE * minutes).flatMap((at) => {
      const from = before.peaks[at]!;
      const [x, y] = [to.col - from.col, to.row - from.row];
      const still = Math.hypot(x, y) < STILL.px;
      const strength = Math.max(
        still ? STILL.leastLikeness : 0,
        1 - ((to.db - from.db) / MOST_CHANGE_DB) ** 2,
      );
      const likeness =
        strength > 0 ? strength * shapeLikeness(before.fine, from, after.fine, to) : 0;
      return likeness >= LEAST_LIKENESS
        ? [{ from, to, east: x / minutes, south: y / minutes, still, likeness, support: 0 }]
        : [];
    });
  });
}

/** 1 for the same velocity, falling to 0 and below. */
function agreement(a: Step, b: Step): number {
  return 1 - ((a.east - b.east) ** 2 + (a.south - b.south) ** 2) / AGREEING_PX_A_MINUTE ** 2;
}

/** Calls back for each step with those that end near it. */
function withNeighbours<T>(
  steps: readonly Step[],
  px: number,
  visit: (step: Step, near: Step[]) => T,
): T[] {
  const index = indexOf(steps.map(({ to }) => to));
  return steps.map((step) =>
    visit(
      step,
      index.within(step.to.col, step.to.row, px).map((at) => steps[at]!),
    ),
  );
}

/**
 * Matches peaks from frame to frame. A peak comes from one peak and goes to one, so a newborn
 * neighbour finds its would-be origin taken; and it keeps its velocity, so one that dies is not
 * taken to have leapt to a neighbour.
 */
export function stepsOf(pairs: readonly Pair[]): Step[] {
  const possible = pairs.flatMap(possibleSteps);
  withNeighbours(possible, AROUND_PX, (step, near) => {
    for (const other of near) step.support += other.likeness * Math.max(0, agreement(step, other));
  });
  const merit = ({ support, likeness, still }: Step): number =>
    Math.sqrt(support) * likeness * (still ? STILL.bonus : 1);
  const [leaving, arriving] = [new Map<Peak, Step>(), new Map<Peak, Step>()];
  for (const step of possible.sort((a, b) => merit(b) - merit(a))) {
    if (leaving.has(step.from) || arriving.has(step.to)) continue;
    if (
      [arriving.get(step.from), leaving.get(step.to)].some(
        (next) => next && agreement(step, next) < 0,
      )
    )
      continue;
    leaving.set(step.from, step);
    arriving.set(step.to, step);
  }
  return withNeighbours([...arriving.values()], STRAY.px, (step, near) =>
    near.some(
      (other) =>
        !other.still &&
        other.to.db > step.to.db - STRAY.weakerDb &&
        step.support < STRAY.share * other.support,
    )
      ? []
      : [step],
  ).flat();
}
